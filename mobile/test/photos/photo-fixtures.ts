import sharp from 'sharp'
import { vi } from 'vitest'
import { getPhotoPaths } from '@/lib/photos/photo'
import { readImageSize } from '@/lib/stills/still-edit'
import { flushPromises } from '../support/flush-promises'
import { createTestDevice, launchApp } from './test-device'

export const DRAFT_JPEG = await createJpeg(30, 40)
export const STILL_JPEG = await createJpeg(300, 400)

export function createMetadata(id: string, createdAt = new Date()) {
  const settings = { filterId: 'biscuit', aspect: '3:4', lens: 'front', sceneType: 'pet' }
  return { id, createdAt, utcOffsetMinutes: 330, ...settings }
}

/** Writes a still to the device's cache, as its camera does. */
export function createStill(device, { jpegBytes = STILL_JPEG, isLive = false } = {}) {
  const uri = `file:///cache/${crypto.randomUUID()}.jpg`
  device.cacheBytesByUri.set(uri, jpegBytes)
  const renderLivePair = vi.fn(async (request) => ({
    jpegBytes: request.jpegBytes,
    movieBytes: Uint8Array.of(1, 2, 3),
  }))
  return {
    uri,
    rotationDegrees: 90,
    release: () => void device.cacheBytesByUri.delete(uri),
    ...(isLive && { renderLivePair }),
  }
}

export function capturePhoto(app, id: string, { createdAt, isLive = false, ...overrides } = {}) {
  return app.savePhoto({
    manifest: {
      metadata: createMetadata(id, createdAt),
      capture: { captureMode: 'quality', rotationDegrees: 270, isLive },
    },
    draft: overrides.draft ?? Promise.resolve(DRAFT_JPEG),
    exposure: overrides.exposure ?? flushPromises().then(() => createStill(app.device, { isLive })),
  })
}

/** Resolves once the still is being rendered, to the function that lets the save finish. */
export async function startSlowSave(app, id: string) {
  const resumeRendering = blockNextCall(app.stillRenderer.renderStill)
  const outcome = capturePhoto(app, id)
  await vi.waitUntil(() => resumeRendering.isBlocked, { interval: 1 })
  return () => resumeRendering().then(() => outcome)
}

/** Delays the next call of `mock` until the returned function is called. */
export function blockNextCall(mock) {
  const implementation = mock.getMockImplementation()
  let unblock
  const resumeCall = () => (unblock(), flushPromises())
  mock.mockImplementationOnce(async (...parameters) => {
    resumeCall.isBlocked = true
    await new Promise((resolve) => (unblock = resolve))
    return implementation(...parameters)
  })
  return resumeCall
}

export async function launchWithPhotos(ids: string[], deviceOverrides = {}, captureOptions = {}) {
  const app = await launchApp(createTestDevice(deviceOverrides))
  for (const id of ids) await capturePhoto(app, id, captureOptions)
  await flushPromises()
  return app
}

/** A device with the originals of `photo-0` (the newest) and older photos, and no index. */
export function createDeviceWithFiles(photoCount: number, overrides = {}) {
  const device = createTestDevice(overrides)
  for (let index = 0; index < photoCount; index++) {
    const file = { bytes: STILL_JPEG, modifiedAtMs: 1_000_000 - index }
    device.fileByPath.set(getPhotoPaths(`photo-${index}`).original, file)
  }
  return device
}

export function readWidthAtUri(device, uri: string) {
  return readImageSize(device.readUri(uri)).width
}

export function listAssetFileNames(device) {
  return [...device.assetById.values()].map(({ fileName }) => fileName)
}

export function createJpeg(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer()
}
