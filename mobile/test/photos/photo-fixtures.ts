import sharp from 'sharp'
import { vi } from 'vitest'
import { getPhotoPaths } from '@/lib/photos/photo-paths'
import { flushPromises } from '../support/flush-promises'
import { createTestDevice, launchApp } from './test-device'

export const DRAFT_JPEG = await createJpeg(30, 40)
export const ORIGINAL_JPEG = await createJpeg(300, 400)
export const PHOTO_FILES = { jpegBytes: ORIGINAL_JPEG, thumbnailJpegBytes: await createJpeg(9, 12) }

/** A save without a draft, as the Lock Screen import makes. */
export function createImportRequest(id: string, { createdAt = new Date(), isLive = false } = {}) {
  const movieBytes = isLive ? new Uint8Array([1, 2, 3]) : undefined
  return {
    metadata: {
      id,
      createdAt,
      filterId: 'biscuit',
      aspect: '3:4',
      lens: 'front',
      sceneType: 'pet',
    },
    loadFiles: vi.fn(async () => ({ ...PHOTO_FILES, movieBytes })),
  }
}

export function createCaptureRequest(id: string, options = {}) {
  return { ...createImportRequest(id, options), draftJpegBytes: DRAFT_JPEG }
}

export async function launchWithPhotos(ids: string[], deviceOverrides = {}, requestOptions = {}) {
  const app = await launchApp(createTestDevice(deviceOverrides))
  for (const id of ids) await app.savePhoto(createCaptureRequest(id, requestOptions))
  await flushPromises()
  return app
}

/** A device with the originals of `photo-0` (the newest) and older photos, and no index. */
export function createDeviceWithFiles(photoCount: number, overrides = {}) {
  const device = createTestDevice(overrides)
  for (let index = 0; index < photoCount; index++) {
    const file = { bytes: ORIGINAL_JPEG, modifiedAtMs: 1_000_000 - index }
    device.fileByPath.set(getPhotoPaths(`photo-${index}`).original, file)
  }
  return device
}

export function readFileAtUri(device, uri: string) {
  return device.fileByPath.get(uri.replace(`${device.documentsUri}/`, ''))?.bytes
}

function createJpeg(width: number, height: number) {
  return sharp({ create: { width, height, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer()
}
