import * as coachSelectors from '@smidge/core/coaching/machine/selectors'
import { expect, it, vi } from 'vitest'
import { MAX_PENDING_CAPTURE_COUNT } from '@/lib/capture/capture-controller'
import {
  createCaptureFixture,
  EXPOSURE_DURATION_MS,
  resolveAfter,
  setUpFakeTimers,
} from './capture-fixture'

setUpFakeTimers()

it('records the scene type, filter, lens, ratio and rotation of the press', async () => {
  const fixture = createCaptureFixture({ aspect: '16:9', captureMode: 'balanced' })
  const selectSceneType = vi.spyOn(coachSelectors, 'selectSceneType').mockReturnValue('pet')
  fixture.filterController.store.setState({ selectedFilterId: 'biscuit' })
  fixture.setGravity({ x: 1, y: 0, z: 0 })

  fixture.controller.pressShutter()
  selectSceneType.mockReturnValue(null)
  fixture.filterController.store.setState({ selectedFilterId: null })
  fixture.settingsStore.setState({ aspect: '1:1', captureMode: 'quality' })
  fixture.setGravity({ x: 0, y: -1, z: 0 })
  fixture.cameraController.flipLens()
  await vi.runAllTimersAsync()

  const metadata = { sceneType: 'pet', filterId: 'biscuit', lens: 'back', aspect: '16:9' }
  const capture = { captureMode: 'balanced', rotationDegrees: 90, isLive: false }
  expect(fixture.savedPhotos).toMatchObject([{ metadata, capture, draft: Uint8Array.of(0) }])
  expect(fixture.coachRunner.notifyCapture).toHaveBeenCalledOnce()
  expect(fixture.services.haptics.playPattern).toHaveBeenCalledExactlyOnceWith('impact')
})

it('refuses a press beyond MAX_PENDING_CAPTURE_COUNT until a photo is stored', async () => {
  const { controller, session, getToastText } = createCaptureFixture()
  for (let index = 0; index <= MAX_PENDING_CAPTURE_COUNT; index++) controller.pressShutter()
  expect(session.captureStill).toHaveBeenCalledTimes(MAX_PENDING_CAPTURE_COUNT)
  expect(getToastText()).toMatch(/^Still saving/)

  await vi.runAllTimersAsync()
  controller.pressShutter()
  expect(session.captureStill).toHaveBeenCalledTimes(MAX_PENDING_CAPTURE_COUNT + 1)
})

it('delays a flip until the exposure has ended', async () => {
  const { controller, cameraController, session, getState } = createCaptureFixture()
  controller.pressShutter()
  cameraController.flipLens()
  expect(getState()).toMatchObject({ lens: 'back', session })
  await vi.advanceTimersByTimeAsync(EXPOSURE_DURATION_MS)
  expect(getState()).toMatchObject({ lens: 'front', status: 'starting' })
})

it('finishes an exposure after Camera is left, and accepts no new press', async () => {
  const { controller, cameraController, savedPhotos, getState } = createCaptureFixture()
  controller.pressShutter()
  cameraController.setEnabled(false)
  controller.pressShutter()
  expect(getState().status).toBe('running')
  await vi.runAllTimersAsync()
  expect(getState().status).toBe('stopped')
  expect(savedPhotos).toHaveLength(1)
})

it('captures a press made during a flip with the first frame of the new lens', async () => {
  const { controller, cameraController, startSession, savedPhotos } = createCaptureFixture()
  cameraController.flipLens()
  controller.pressShutter()
  startSession()
  await vi.runAllTimersAsync()
  expect(savedPhotos).toMatchObject([{ metadata: { lens: 'front' } }])
})

it('captures without a draft when the camera has no preview frame', async () => {
  const { controller, cameraRenderer, savedPhotos, still } = createCaptureFixture({ aspect: '1:1' })
  cameraRenderer.getFrameInput.mockReturnValue(null as never)
  controller.pressShutter()
  await vi.runAllTimersAsync()
  expect(savedPhotos).toMatchObject([{ metadata: { aspect: '1:1' }, draft: null, still }])
})

it('captures without a draft when the draft cannot be encoded', async () => {
  const { controller, stillRenderer, savedPhotos, still } = createCaptureFixture()
  vi.spyOn(console, 'error').mockImplementation(() => {})
  stillRenderer.renderDraft.mockRejectedValueOnce(new Error('The GL context was lost'))
  controller.pressShutter()
  await vi.runAllTimersAsync()
  expect(savedPhotos).toMatchObject([{ draft: null, still }])
})

it.each([
  ['saved', undefined],
  ['skipped', undefined],
  ['saved_without_movie', 'That photo was saved without motion.'],
  ['saved_without_filter', 'That photo was saved without the filter, which couldn’t be applied.'],
  ['draft_only', 'That photo was only saved at a small size. Please try again.'],
  ['failed', 'That photo wasn’t saved. Please try again.'],
])('reports the outcome %s', async (outcome, expectedText) => {
  const { controller, photoStorage, getToastText } = createCaptureFixture()
  photoStorage.savePhoto.mockResolvedValueOnce(outcome)
  controller.pressShutter()
  await vi.runAllTimersAsync()
  expect(getToastText()).toBe(expectedText)
})

it('keeps a failure through the rest of its burst, and clears it on a retry', async () => {
  const { controller, photoStorage, getToastText } = createCaptureFixture()
  photoStorage.savePhoto.mockResolvedValueOnce('failed')
  controller.pressShutter()
  controller.pressShutter()
  await vi.runAllTimersAsync()
  expect(getToastText()).toMatch(/^That photo wasn’t saved/)

  controller.pressShutter()
  await vi.runAllTimersAsync()
  expect(getToastText()).toBeUndefined()
})

it('speaks a failed save after a countdown, and not after a later direct press', async () => {
  const fixture = createCaptureFixture({ timerSeconds: 3 })
  fixture.services.photoFileStore.getAvailableBytes.mockReturnValue(0)
  fixture.photoStorage.savePhoto.mockImplementation(() => resolveAfter(2_000, 'failed'))
  fixture.controller.pressShutter()
  await vi.runAllTimersAsync()
  fixture.settingsStore.setState({ timerSeconds: 0 })
  fixture.controller.pressShutter()
  await vi.runAllTimersAsync()

  const failureText = 'That photo wasn’t saved. Your phone’s storage is full. Free up some space.'
  expect(fixture.getSpokenTexts()).toEqual(['3', '2', '1', failureText])
})
