import { fileURLToPath } from 'node:url'
import { createImageSampler } from '@smidge/core/coaching/metrics/image-sampler'
import sharp from 'sharp'
import { vi } from 'vitest'
import type { CameraStoreState } from '@/lib/camera/camera-store'
import { createOpticsRenderer } from '../../../dev/camera/optics/optics-renderer'
import { NEUTRAL_OPTICS_STATE } from '../../../dev/camera/optics/optics-state'
import { SAMPLE_SCENES } from '../../../dev/camera/optics/scenes'

const PHOTO_URL = new URL('../../../dev/sample-photos/pet-dog.jpg', import.meta.url)
const { data, info } = await sharp(fileURLToPath(PHOTO_URL))
  .ensureAlpha()
  .raw()
  .toBuffer({ resolveWithObject: true })
const renderer = createOpticsRenderer(SAMPLE_SCENES['pet-dog'], { ...info, data })
const jpegBytes = new Uint8Array(
  await sharp(fileURLToPath(PHOTO_URL)).resize(384, 512).jpeg().toBuffer()
)
const imageByExposureEv = new Map()

/** Shows the dog photo with `lightErrorEv`, which the camera's exposure bias offsets. */
export function createTestFrameReader(
  getCameraState: () => CameraStoreState,
  lightErrorEv: number
) {
  return {
    sampleFrame: vi.fn(() =>
      createImageSampler(getImage(lightErrorEv + getCameraState().exposureBiasEv))
    ),
    encodeFrame: async () => jpegBytes,
  }
}

function getImage(lightErrorEv: number) {
  if (!imageByExposureEv.has(lightErrorEv)) {
    imageByExposureEv.set(
      lightErrorEv,
      renderer.renderImage({ ...NEUTRAL_OPTICS_STATE, lightErrorEv }, 0)
    )
  }
  return imageByExposureEv.get(lightErrorEv)
}
