import { describe, expect, it, vi } from 'vitest'
import { recognitionStore } from '../../../dev/fakes/fake-recognizer'
import { createListeningFixture, createVoiceFixture } from './voice-fixture'

describe('listening', () => {
  it('reports `listening` only while the microphone is open', async () => {
    const { controller, getState } = await createVoiceFixture()
    expect(getState().status).toBe('off')
    await controller.toggleListening()
    expect(getState().status).toBe('starting')
    await vi.advanceTimersByTimeAsync(100)
    expect(getState().status).toBe('listening')
    recognitionStore.setState({ failureReason: 'interrupted' })
    expect(getState().status).toBe('starting')
  })

  it('runs a command after five minutes of silence', async () => {
    const { sayPhrase, recognizer, filterController } = await createListeningFixture()
    await sayPhrase('next filter')
    await vi.advanceTimersByTimeAsync(5 * 60_000)
    expect(recognizer.startRecognition.mock.calls.length).toBeGreaterThan(5)
    await sayPhrase('next filter')
    expect(filterController.selectNextFilter).toHaveBeenCalledTimes(2)
  })

  it('recovers from each of several 8 s interruptions', async () => {
    const { getState } = await createListeningFixture()
    for (let count = 0; count < 3; count++) {
      recognitionStore.setState({ failureReason: 'interrupted' })
      await vi.advanceTimersByTimeAsync(8_000)
      recognitionStore.setState({ failureReason: null })
      await vi.advanceTimersByTimeAsync(5_000)
      expect(getState().status).toBe('listening')
    }
  })

  it('reports a microphone that stays busy, and listens again at the next tap', async () => {
    const { recognizer, getState, getSpokenTexts, toggleListening } = await createListeningFixture()
    recognitionStore.setState({ failureReason: 'interrupted' })
    await vi.advanceTimersByTimeAsync(12_000)
    expect(getState()).toMatchObject({ failureReason: 'microphone_busy', dialog: 'failure' })
    await vi.advanceTimersByTimeAsync(600_000)
    expect(recognizer.startRecognition.mock.calls.length).toBeLessThanOrEqual(10)
    expect(getSpokenTexts()).toEqual(['The microphone is busy, so voice commands are off.'])

    recognitionStore.setState({ failureReason: null })
    await toggleListening()
    expect(getState()).toMatchObject({ status: 'listening', failureReason: null })
  })

  it.each([
    ['never starts', () => {}],
    [
      'throws',
      () => {
        throw new Error('audio session is unavailable')
      },
    ],
    [
      'ends as it starts',
      ({ onStart, onEnd }) => {
        setTimeout(onStart, 10)
        setTimeout(onEnd, 20, 'completed')
      },
    ],
  ])('stops with a message if every session %s', async (_, runSession) => {
    const { recognizer, toggleListening, getState } = await createVoiceFixture()
    recognizer.startRecognition.mockImplementation((_locale, listener) => {
      runSession(listener)
      return vi.fn()
    })
    await toggleListening()
    await vi.advanceTimersByTimeAsync(13_000)
    expect(getState()).toMatchObject({ status: 'off', failureReason: 'microphone_busy' })
  })

  it('aborts and replaces a session that never starts', async () => {
    const { recognizer, toggleListening, getState } = await createVoiceFixture()
    const abortSession = vi.fn()
    recognizer.startRecognition.mockReturnValueOnce(abortSession)
    await toggleListening()
    await vi.advanceTimersByTimeAsync(6_000)
    expect(abortSession).toHaveBeenCalledOnce()
    expect(getState().status).toBe('listening')
  })

  it('opens no session if it is turned off during the support check', async () => {
    const { recognizer, controller } = await createVoiceFixture()
    const support = { status: 'available', locale: 'en-US' }
    recognizer.getSupport.mockReturnValue(
      new Promise((resolve) => setTimeout(resolve, 50, support))
    )
    await controller.toggleListening()
    await controller.toggleListening()
    await vi.advanceTimersByTimeAsync(60_000)
    expect(recognizer.startRecognition).not.toHaveBeenCalled()
  })

  it.each([
    ['Camera loses the focus', (fixture, value) => fixture.cameraController.setEnabled(value)],
    [
      'the app is left',
      (fixture, isForeground) => fixture.services.foregroundMonitor.setState({ isForeground }),
    ],
    [
      'voice is turned off',
      (fixture, voiceEnabled) => fixture.settingsStore.setState({ voiceEnabled }),
    ],
    [
      'permission is revoked',
      (fixture, value) =>
        fixture.permissions.store.setState({ speech: value ? 'granted' : 'denied' }),
    ],
  ])('ends, and does not resume by itself, when %s', async (_, setCondition) => {
    const fixture = await createListeningFixture()
    setCondition(fixture, false)
    expect(fixture.isMicrophoneOpen()).toBe(false)
    setCondition(fixture, true)
    await vi.advanceTimersByTimeAsync(10_000)
    expect(fixture.getState()).toMatchObject({ status: 'off', isEnabled: true })
    expect(fixture.isMicrophoneOpen()).toBe(false)
  })

  it('continues through a lens flip', async () => {
    const { cameraController, getState } = await createListeningFixture()
    cameraController.flipLens()
    expect(getState().status).toBe('listening')
  })

  it.each(['not_allowed', 'service_disabled'])('does not restart after %s', async (reason) => {
    const { recognizer, getState } = await createListeningFixture()
    recognitionStore.setState({ failureReason: reason })
    await vi.advanceTimersByTimeAsync(60_000)
    expect(recognizer.startRecognition).toHaveBeenCalledOnce()
    expect(getState()).toMatchObject({ status: 'off', failureReason: reason, dialog: 'failure' })
  })
})

describe('permissions', () => {
  const createUndecidedStatuses = () => ({ microphone: 'undetermined', speech: 'undetermined' })

  it('requests both at first use, then listens', async () => {
    const fixture = await createVoiceFixture({ statuses: createUndecidedStatuses() })
    const { requestPermission } = fixture.services.permissionService
    expect(requestPermission).not.toHaveBeenCalled()
    await fixture.toggleListening()
    expect(requestPermission.mock.calls).toEqual([['microphone'], ['speech']])
    expect(fixture.getState().status).toBe('listening')
  })

  it('requests no further permission after a denial, and shows a toast', async () => {
    const statuses = createUndecidedStatuses()
    const fixture = await createVoiceFixture({ statuses, promptAnswer: 'denied' })
    await fixture.toggleListening()
    expect(statuses).toEqual({ microphone: 'denied', speech: 'undetermined' })
    expect(fixture.getState()).toMatchObject({ isEnabled: false, status: 'off' })
    expect(fixture.toastStore.getState().toast.text).toBe('Voice commands need the microphone.')
  })

  it.each(['microphone', 'speech'])('is disabled at launch if %s is denied', async (name) => {
    const { getState } = await createVoiceFixture({ statuses: { [name]: 'denied' } })
    expect(getState().isEnabled).toBe(false)
  })
})

describe('on-device support', () => {
  it.each(['unsupported', 'download_required'])('opens no session if %s', async (support) => {
    const { recognizer, toggleListening, getState } = await createVoiceFixture()
    recognitionStore.setState({ support })
    await toggleListening()
    expect(recognizer.startRecognition).not.toHaveBeenCalled()
    expect(getState()).toMatchObject({ status: 'off', failureReason: support, dialog: 'failure' })
  })

  describe.each([
    ['rejects', () => Promise.reject(new Error('error_14'))],
    ['never settles', () => new Promise(() => {})],
  ])('when the check %s', (_, getSupport) => {
    it('retries it, then listens', async () => {
      const { recognizer, toggleListening, getState } = await createVoiceFixture()
      recognizer.getSupport.mockImplementationOnce(getSupport)
      await toggleListening()
      await vi.advanceTimersByTimeAsync(4_500)
      expect(getState()).toMatchObject({ status: 'listening', dialog: null })
    })

    it('reports service_disabled if every retry does too', async () => {
      const { recognizer, toggleListening, getState } = await createVoiceFixture()
      recognizer.getSupport.mockImplementation(getSupport)
      await toggleListening()
      await vi.advanceTimersByTimeAsync(13_000)
      expect(recognizer.startRecognition).not.toHaveBeenCalled()
      expect(getState()).toMatchObject({ failureReason: 'service_disabled', dialog: 'failure' })
    })
  })

  it('reports a failed download, and listens after a successful one', async () => {
    const { recognizer, controller, toggleListening, toastStore, getState } =
      await createVoiceFixture()
    recognitionStore.setState({ support: 'download_required' })
    recognizer.downloadLanguage.mockRejectedValueOnce(new Error('error_2'))
    await controller.downloadLanguage()
    expect(toastStore.getState().toast.tone).toBe('error')
    await controller.downloadLanguage()
    expect(toastStore.getState().toast.tone).toBe('success')
    await toggleListening()
    expect(getState().status).toBe('listening')
  })
})

describe('while the phone is locked', () => {
  it.each([
    { status: 'granted', isUnlockAccepted: false, expectedIsOpen: true },
    { status: 'undetermined', isUnlockAccepted: false, expectedIsOpen: false },
    { status: 'undetermined', isUnlockAccepted: true, expectedIsOpen: true },
  ])(
    'requires an unlock only for a permission prompt: %o',
    async ({ status, isUnlockAccepted, expectedIsOpen }) => {
      const fixture = await createVoiceFixture({ statuses: { microphone: status } })
      fixture.services.lockStateMonitor.setState({ isLocked: true })
      fixture.services.lockStateMonitor.requestUnlock.mockResolvedValue(isUnlockAccepted)

      await fixture.toggleListening()

      expect(fixture.isMicrophoneOpen()).toBe(expectedIsOpen)
    }
  )
})
