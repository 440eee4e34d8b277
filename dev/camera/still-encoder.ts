import type { CaptureMode } from '@smidge/core/camera/camera-state'
import type { CameraStill } from '@/lib/services/camera'
import { replaceExif } from '@/lib/stills/exif'
import { JPEG_QUALITY_BY_MODE, scaleSize } from '@/lib/stills/still-edit'
import { createWorkerEncoder } from '../fakes/worker-image-services'

export const STILL_SCALE_BY_MODE: Record<CaptureMode, number> = { quality: 1, balanced: 0.5 }

const EXIF_TAGS = { make: 0x010f, model: 0x0110, exposureBias: 0x9204 }

const encodeImageData = createWorkerEncoder()

/** Delivers a sensor-space image as a phone's camera does: as a JPEG file with EXIF. */
export async function encodeStill(
  image: ImageData,
  captureMode: CaptureMode,
  { longEdgePx, exposureBiasEv = 0 }: { longEdgePx?: number; exposureBiasEv?: number } = {}
): Promise<CameraStill> {
  const scale = longEdgePx ? longEdgePx / Math.max(image.width, image.height) : 1
  const outputSize = scale === 1 ? undefined : scaleSize(image, scale)
  const blob = await encodeImageData(image, JPEG_QUALITY_BY_MODE[captureMode], outputSize)
  const jpegBytes = replaceExif(new Uint8Array(await blob.arrayBuffer()), {
    '0th': { [EXIF_TAGS.make]: 'Smidge', [EXIF_TAGS.model]: 'Development camera' },
    Exif: { [EXIF_TAGS.exposureBias]: [Math.round(exposureBiasEv * 100), 100] },
  })
  const uri = URL.createObjectURL(new Blob([jpegBytes], { type: 'image/jpeg' }))
  return { uri, rotationDegrees: 0, release: () => URL.revokeObjectURL(uri) }
}
