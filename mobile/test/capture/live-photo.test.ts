import { expect, it, vi } from 'vitest'
import { createCaptureFixture, MOVIE_DURATION_MS, setUpFakeTimers } from './capture-fixture'

setUpFakeTimers()

const LIVE_SETTINGS = { livePhotoEnabled: true }

it('reads support for each mode and lens, and keeps the setting meanwhile', () => {
  const fixture = createCaptureFixture(LIVE_SETTINGS)
  const getStatus = () => fixture.controller.store.getState().livePhotoStatus

  fixture.settingsStore.setState({ captureMode: 'balanced' })
  expect(getStatus()).toBe('unavailable')
  fixture.settingsStore.setState({ captureMode: 'quality' })
  expect(fixture.recorder.setEnabled.mock.calls.flat()).toEqual([true, false, true])

  fixture.cameraController.flipLens()
  expect(getStatus()).toBe('on')
  fixture.startSession(null)
  expect(getStatus()).toBe('unavailable')

  fixture.cameraController.flipLens()
  expect(fixture.startSession().recorder.setEnabled).toHaveBeenCalledExactlyOnceWith(true)
  expect(getStatus()).toBe('on')
})

it('captures a plain still where Live Photos are unavailable', async () => {
  const fixture = createCaptureFixture({ ...LIVE_SETTINGS, captureMode: 'balanced' })
  fixture.controller.pressShutter()
  await vi.runAllTimersAsync()
  expect(fixture.savedPhotos[0].still).toBe(fixture.still)
})

it('saves the recorder’s still as a Live Photo', async () => {
  const fixture = createCaptureFixture(LIVE_SETTINGS)
  fixture.controller.pressShutter()
  await vi.runAllTimersAsync()
  expect(fixture.savedPhotos).toMatchObject([
    { capture: { isLive: true }, still: fixture.liveStill },
  ])
})

it('suspends speech until the last of two overlapping movies has ended', async () => {
  const { controller, speechOutput, getSpokenTexts } = createCaptureFixture(LIVE_SETTINGS)
  controller.pressShutter()
  void speechOutput.speakText('Too bright')
  await vi.advanceTimersByTimeAsync(MOVIE_DURATION_MS / 2)
  controller.pressShutter()
  await vi.advanceTimersByTimeAsync(MOVIE_DURATION_MS - 1)
  expect(getSpokenTexts()).toEqual([])
  await vi.advanceTimersByTimeAsync(1)
  expect(getSpokenTexts()).toEqual(['Too bright'])
})

it('disables the recorder only after its movie has ended', async () => {
  const { controller, settingsStore, recorder } = createCaptureFixture(LIVE_SETTINGS)
  controller.pressShutter()
  settingsStore.setState({ livePhotoEnabled: false })
  expect(recorder.setEnabled).toHaveBeenLastCalledWith(true)
  await vi.advanceTimersByTimeAsync(MOVIE_DURATION_MS)
  expect(recorder.setEnabled).toHaveBeenLastCalledWith(false)
})

it('turns the setting off and shows an error when the recorder does not start', async () => {
  const { controller, settingsStore, recorder, getToastText } = createCaptureFixture()
  recorder.setEnabled.mockRejectedValueOnce(new Error('The view has no photo output'))
  settingsStore.setState(LIVE_SETTINGS)
  await vi.runAllTimersAsync()
  expect(controller.store.getState().livePhotoStatus).toBe('off')
  expect(getToastText()).toMatch(/^Live Photo couldn’t start/)
})
