import { expect, it, vi } from 'vitest'
import { createCaptureFixture, setUpFakeTimers } from './capture-fixture'

setUpFakeTimers()

type CaptureFixture = ReturnType<typeof createCaptureFixture>

it.each([3, 5, 10] as const)('speaks %d seconds and then captures once', async (timerSeconds) => {
  const { controller, session, getSpokenTexts } = createCaptureFixture({ timerSeconds })
  controller.pressShutter()
  await vi.advanceTimersByTimeAsync(timerSeconds * 1_000 - 1)
  expect(controller.store.getState().remainingSeconds).toBe(1)
  expect(session.captureStill).not.toHaveBeenCalled()

  await vi.advanceTimersByTimeAsync(1)
  expect(controller.store.getState()).toMatchObject({ remainingSeconds: null, captureCount: 1 })
  await vi.runAllTimersAsync()
  expect(session.captureStill).toHaveBeenCalledOnce()
  expect(getSpokenTexts()).toEqual(
    Array.from({ length: timerSeconds }, (_, index) => String(timerSeconds - index))
  )
})

it.each<[string, (fixture: CaptureFixture) => void]>([
  ['a second press', ({ controller }) => controller.pressShutter()],
  ['cancelCountdown', ({ controller }) => expect(controller.cancelCountdown()).toBe(true)],
  ['leaving Camera', ({ cameraController }) => cameraController.setEnabled(false)],
  [
    'leaving the app',
    ({ foregroundMonitor }) => foregroundMonitor.setState({ isForeground: false }),
  ],
  ['a camera failure', ({ cameraController }) => cameraController.reportFailure()],
  ['a new timerSeconds', ({ settingsStore }) => settingsStore.setState({ timerSeconds: 0 })],
])('is canceled by %s', async (_, triggerCancellation) => {
  const fixture = createCaptureFixture({ timerSeconds: 5 })
  fixture.controller.pressShutter()
  await vi.advanceTimersByTimeAsync(1_500)
  triggerCancellation(fixture)
  void fixture.speechOutput.speakText('A later tip')
  await vi.runAllTimersAsync()

  expect(fixture.controller.store.getState()).toMatchObject({
    remainingSeconds: null,
    captureCount: 0,
  })
  expect(fixture.controller.cancelCountdown()).toBe(false)
  expect(fixture.getSpokenTexts()).toEqual(['5', '4', 'A later tip'])
})

it('continues through a flip and captures with the new lens', async () => {
  const fixture = createCaptureFixture({ timerSeconds: 3 })
  fixture.controller.pressShutter()
  fixture.cameraController.flipLens()
  await vi.advanceTimersByTimeAsync(6_000)
  fixture.startSession()
  await vi.runAllTimersAsync()
  expect(fixture.savedPhotos).toMatchObject([{ metadata: { lens: 'front' } }])
})

it('speaks no tip between two numbers', async () => {
  const { controller, speechOutput, getSpokenTexts } = createCaptureFixture({ timerSeconds: 3 })
  controller.pressShutter()
  await vi.advanceTimersByTimeAsync(500)
  void speechOutput.speakText('Tap your dog')
  await vi.runAllTimersAsync()
  expect(getSpokenTexts()).toEqual(['3', '2', '1'])
})
