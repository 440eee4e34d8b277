import * as coachSelectors from '@smidge/core/coaching/machine/selectors'
import { expect, it, vi } from 'vitest'
import { MAX_PENDING_CAPTURE_COUNT } from '@/lib/capture/capture-controller'
import { STALE_OPERATION_TIMEOUT_MS } from '@/lib/capture/session-timeout'
import {
  createCaptureFixture,
  EXPOSURE_DURATION_MS,
  resolveAfter,
  STILL_FILES,
} from './capture-fixture'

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
  expect(fixture.savedPhotos).toMatchObject([{ metadata, files: STILL_FILES }])
  expect(fixture.stillRenderer.renderStill.mock.calls[0][0]).toMatchObject({
    captureMode: 'balanced',
    previewInput: { geometry: { lens: 'back', aspect: '16:9', rotationDegrees: 90 } },
  })
  expect(fixture.coachRunner.notifyCapture).toHaveBeenCalledOnce()
  expect(fixture.services.haptics.playPattern).toHaveBeenCalledExactlyOnceWith('impact')
})

it('stores the draft without waiting for the exposure', async () => {
  const { controller, savedPhotos, stillRenderer } = createCaptureFixture()
  controller.pressShutter()
  await vi.advanceTimersByTimeAsync(0)
  expect(savedPhotos).toMatchObject([{ draftJpegBytes: Uint8Array.of(0) }])
  expect(stillRenderer.renderStill).not.toHaveBeenCalled()
})

it('stores twenty fast presses in order and renders one still at a time', async () => {
  const { controller, savedPhotos, stillRenderer, still } = createCaptureFixture()
  const pressIndexes = Array.from({ length: 20 }, (_, index) => index)
  let openStillCount = 0
  let maxOpenStillCount = 0
  stillRenderer.renderStill.mockImplementation(() => {
    maxOpenStillCount = Math.max(maxOpenStillCount, ++openStillCount)
    return resolveAfter(500, STILL_FILES).finally(() => openStillCount--)
  })

  for (const index of pressIndexes) {
    // Each draft finishes encoding before the previous one.
    stillRenderer.renderDraft.mockReturnValueOnce(resolveAfter(100 - index, Uint8Array.of(index)))
    controller.pressShutter()
  }
  await vi.runAllTimersAsync()

  expect(savedPhotos.map((photo) => photo.files && photo.draftJpegBytes?.[0])).toEqual(pressIndexes)
  expect(maxOpenStillCount).toBe(1)
  expect(still.release).toHaveBeenCalledTimes(20)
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
  expect(savedPhotos).toMatchObject([{ files: STILL_FILES }])
})

it('captures a press made during a flip with the first frame of the new lens', async () => {
  const { controller, cameraController, startSession, savedPhotos } = createCaptureFixture()
  cameraController.flipLens()
  controller.pressShutter()
  startSession()
  await vi.runAllTimersAsync()
  expect(savedPhotos).toMatchObject([{ metadata: { lens: 'front' } }])
})

it('passes a failed exposure to storage, and captures again afterwards', async () => {
  const { controller, session, savedPhotos, getState } = createCaptureFixture()
  session.captureStill.mockRejectedValueOnce(new Error('ImageCaptureFailed'))
  controller.pressShutter()
  controller.pressShutter()
  await vi.runAllTimersAsync()
  await expect(savedPhotos[0].loadFiles()).rejects.toThrow('ImageCaptureFailed')
  expect(savedPhotos[1].files).toEqual(STILL_FILES)
  expect(getState().pendingExposureCount).toBe(0)
})

it('stores the still when its draft cannot be encoded', async () => {
  const { controller, stillRenderer, savedPhotos } = createCaptureFixture()
  vi.spyOn(console, 'error').mockImplementation(() => {})
  stillRenderer.renderDraft.mockRejectedValueOnce(new Error('The GL context was lost'))
  controller.pressShutter()
  await vi.runAllTimersAsync()
  expect(savedPhotos).toMatchObject([{ draftJpegBytes: undefined, files: STILL_FILES }])
})

it('stores every still when a draft of an ended session never settles', async () => {
  vi.spyOn(console, 'error').mockImplementation(() => {})
  const fixture = createCaptureFixture()
  fixture.stillRenderer.renderDraft.mockReturnValueOnce(new Promise(() => {}))
  fixture.controller.pressShutter()
  fixture.foregroundMonitor.setState({ isForeground: false })
  fixture.foregroundMonitor.setState({ isForeground: true })
  fixture.startSession()
  fixture.controller.pressShutter()
  await vi.runAllTimersAsync()

  expect(fixture.savedPhotos.map((photo) => photo.files)).toEqual([STILL_FILES, STILL_FILES])
})

it('stores a draft that settles after a long time in the background', async () => {
  const { controller, stillRenderer, foregroundMonitor, savedPhotos } = createCaptureFixture()
  const draftJpegBytes = Uint8Array.of(7)
  stillRenderer.renderDraft.mockReturnValueOnce(
    resolveAfter(2 * STALE_OPERATION_TIMEOUT_MS, draftJpegBytes)
  )
  controller.pressShutter()
  foregroundMonitor.setState({ isForeground: false })
  await vi.runAllTimersAsync()
  expect(savedPhotos).toMatchObject([{ draftJpegBytes }])
})

it('shows an error and keeps the coaching session when there is no frame', () => {
  const { controller, cameraRenderer, coachRunner, getToastText } = createCaptureFixture()
  cameraRenderer.getFrameInput.mockReturnValue(null as never)
  controller.pressShutter()
  expect(getToastText()).toMatch(/^No photo was taken/)
  expect(coachRunner.notifyCapture).not.toHaveBeenCalled()
})
