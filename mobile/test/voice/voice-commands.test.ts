import { listSpokenTexts } from '../../../core/test/fixtures/spoken-texts'
import { findMentionedCommands } from '@smidge/core/voice/command-grammar'
import { COMMAND_PHRASES } from '@smidge/core/voice/command-phrases'
import { PAUSE_DURATION_MS } from '@smidge/core/voice/utterance-segmentation'
import { describe, expect, it, vi } from 'vitest'
import { FILTERS } from '@/lib/filter-catalog/catalog'
import { OUTCOME_TEXTS } from '@/lib/voice/outcome-texts'
import { recognitionStore } from '../../../dev/fakes/fake-recognizer'
import { createListeningFixture, SPEECH_DURATION_MS } from './voice-fixture'

function sendResult(transcript: string, isFinal = false) {
  recognitionStore.setState({ result: { transcript, isFinal } })
}

describe('commands', () => {
  it('moves the exposure bias by 0.3 EV for each phrase', async () => {
    const { sayPhrase, cameraController } = await createListeningFixture()
    await sayPhrase('lower brightness')
    await sayPhrase('lower brightness')
    expect(cameraController.store.getState().exposureBiasEv).toBeCloseTo(-0.6)
    cameraController.setExposureBias(0.5)
    await sayPhrase('raise brightness')
    expect(cameraController.store.getState().exposureBiasEv).toBeCloseTo(0.8)
  })

  it('starts no session on the fallback camera', async () => {
    const { sayPhrase, cameraController, coachRunner } = await createListeningFixture()
    cameraController.reportRenderFailure()
    await sayPhrase('start analyzing')
    expect(coachRunner.startSession).not.toHaveBeenCalled()
    cameraController.retrySession()
    await vi.advanceTimersByTimeAsync(SPEECH_DURATION_MS + PAUSE_DURATION_MS)
    await sayPhrase('start analyzing')
    expect(coachRunner.startSession).toHaveBeenCalledOnce()
  })

  it('shows the transcript, then the command, then nothing', async () => {
    const { sayPhrase, captions, getState, coachRunner } = await createListeningFixture()
    await sayPhrase('Check my composition please')
    expect(coachRunner.requestTip).toHaveBeenCalledOnce()
    expect(captions).toEqual([
      { kind: 'transcript', text: 'Check' },
      { kind: 'transcript', text: 'Check my' },
      { kind: 'transcript', text: 'Check my composition' },
      { kind: 'command', command: 'request_tip' },
    ])
    await vi.advanceTimersByTimeAsync(3_000)
    expect(getState().caption).toBeNull()
  })

  it('keeps the countdown on a second "take photo", and cancels it before the session', async () => {
    const { sayPhrase, settingsStore, captureController, coachRunner } =
      await createListeningFixture()
    settingsStore.setState({ timerSeconds: 10 })
    await sayPhrase('take photo')
    await vi.advanceTimersByTimeAsync(2_000)
    await sayPhrase('take photo')
    expect(captureController.store.getState().remainingSeconds).toBe(8)

    await sayPhrase('eight stop seven')
    expect(captureController.store.getState().remainingSeconds).toBeNull()
    expect(coachRunner.stopSession).not.toHaveBeenCalled()
    await sayPhrase('stop')
    expect(coachRunner.stopSession).toHaveBeenCalledOnce()
  })

  it('runs an interim "stop" after a pause, unless listening ends first', async () => {
    const { coachRunner, toggleListening } = await createListeningFixture()
    sendResult('stop')
    await vi.advanceTimersByTimeAsync(PAUSE_DURATION_MS)
    expect(coachRunner.stopSession).toHaveBeenCalledOnce()

    sendResult('stop stop')
    await toggleListening()
    await vi.advanceTimersByTimeAsync(PAUSE_DURATION_MS)
    expect(coachRunner.stopSession).toHaveBeenCalledOnce()
  })

  it('drops the rest of a result when a command leaves Camera', async () => {
    const { coachRunner, cameraController, filterController } = await createListeningFixture()
    coachRunner.startSession.mockImplementation(() => cameraController.setEnabled(false))
    sendResult('start analyzing next filter')
    expect(coachRunner.startSession).toHaveBeenCalledOnce()
    expect(filterController.selectNextFilter).not.toHaveBeenCalled()
  })

  it('announces a new filter or brightness to a screen reader', async () => {
    const { sayPhrase, services } = await createListeningFixture()
    services.screenReader.setState({ isEnabled: true })
    await sayPhrase('next filter')
    await sayPhrase('raise brightness')
    expect(services.screenReader.announceText.mock.calls).toEqual([['Linen'], ['Plus 0.3']])
    expect(services.voice.speakText).not.toHaveBeenCalled()
  })
})

describe('spoken outcomes', () => {
  it.each([
    ['next filter', 'idle', ['Linen']],
    ['previous filter', 'idle', ['Original']],
    ['lower brightness', 'idle', ['Minus 0.3']],
    ['start analyzing', 'active', ['The coach is already on.']],
    ['okay stop', 'active', ['Coaching ended.']],
    ['stop', 'idle', []],
  ])('answers "%s" in session status %s with %j', async (phrase, status, expectedTexts) => {
    const { sayPhrase, coachRunner, getSpokenTexts } = await createListeningFixture()
    coachRunner.store.setState({ session: { status } })
    await sayPhrase(phrase)
    expect(getSpokenTexts()).toEqual(expectedTexts)
  })

  it('holds hands-free mode only while the microphone is on', async () => {
    const { speechOutput, toggleListening, getSpokenTexts } = await createListeningFixture()
    speechOutput.speakOutcome('First outcome')
    await toggleListening()
    speechOutput.speakOutcome('Second outcome')
    await vi.advanceTimersByTimeAsync(5_000)
    expect(getSpokenTexts()).toEqual(['First outcome'])
  })

  it('says that the exposure bias is at its limit', async () => {
    const { sayPhrase, cameraController, getSpokenTexts } = await createListeningFixture()
    cameraController.setExposureBias(100)
    await sayPhrase('raise brightness')
    expect(getSpokenTexts()).toEqual(['That’s as bright as it goes.'])
  })

  it('says that the countdown was canceled', async () => {
    const { sayPhrase, settingsStore, getSpokenTexts } = await createListeningFixture()
    settingsStore.setState({ timerSeconds: 10 })
    await sayPhrase('take a picture')
    await sayPhrase('stop the timer')
    await vi.advanceTimersByTimeAsync(15_000)
    expect(getSpokenTexts()).toEqual(['10', 'Timer cancelled.'])
  })
})

describe('the app’s own speech', () => {
  const appTexts = [
    ...listSpokenTexts(),
    ...Array.from({ length: 10 }, (_, index) => String(10 - index)),
    ...FILTERS.map((filter) => filter.name),
    ...Object.values(OUTCOME_TEXTS),
    'Minus 0.3',
  ]
  // The app speaks no phrase; including them proves that the guard does not depend on its wording.
  const texts = [...appTexts, ...Object.values(COMMAND_PHRASES)]

  it('contains no phrase, within one text or across two', () => {
    const endings = new Set(appTexts.map((text) => text.split(' ').at(-1)))
    const beginnings = new Set(appTexts.map((text) => text.split(' ', 2).join(' ')))
    const junctions = [...endings].flatMap((ending) =>
      [...beginnings].map((beginning) => `${ending} ${beginning}`)
    )
    const hasPhrase = (text) => findMentionedCommands(text).length > 0
    expect([...appTexts, ...junctions].filter(hasPhrase)).toEqual([])
  })

  it.each([-300, 0, 500, 1_000])(
    'runs and shows nothing when each text is recognized %i ms after its end',
    async (delayMs) => {
      const { speechOutput, captions, sayPhrase } = await createListeningFixture()
      for (const text of texts) {
        void speechOutput.speakText(text, { isUrgent: true })
        await vi.advanceTimersByTimeAsync(SPEECH_DURATION_MS + delayMs)
        const words = text.split(' ')
        words.forEach((_, index) => sendResult(words.slice(0, index + 1).join(' ')))
        sendResult(text, true)
      }
      await vi.advanceTimersByTimeAsync(2_000)
      expect(captions).toEqual([])

      await sayPhrase('stop')
      expect(captions.at(-1)).toEqual({ kind: 'command', command: 'stop' })
    }
  )

  it('closes the microphone while a screen reader can read the command list', async () => {
    const { controller, services, isMicrophoneOpen } = await createListeningFixture()
    services.screenReader.setState({ isEnabled: true })
    controller.openCommandList()
    await vi.advanceTimersByTimeAsync(10_000)
    expect(isMicrophoneOpen()).toBe(false)
    controller.closeDialog()
    await vi.advanceTimersByTimeAsync(100)
    expect(isMicrophoneOpen()).toBe(true)
  })
})
