import type { CaptureMode } from '@smidge/core/camera/camera-state'
import type { CameraStill } from '@/lib/services/camera'
import { replaceExif } from '@/lib/stills/exif'
import { JPEG_QUALITY_BY_MODE } from '@/lib/stills/still-edit'
import { createWorkerEncoder } from '../fakes/worker-image-services'
import { cameraSimulatorStore, type CameraSimulatorState } from './camera-simulator-store'
import { createWorkerRenderer } from './worker-renderer'

export const STILL_SCALE_BY_MODE: Record<CaptureMode, number> = { quality: 1, balanced: 0.5 }
/** The type of a file that holds an `Exposure`. The file store renders it when it is first read. */
export const EXPOSURE_MIME_TYPE = 'application/x.smidge-exposure+json'

const EXIF_TAGS = { make: 0x010f, model: 0x0110, exposureBias: 0x9204 }

/** The optics are deterministic, so these fields determine every pixel of a still. */
interface Exposure {
  state: CameraSimulatorState
  timeMs: number
  captureMode: CaptureMode
}

// Stills have their own workers, so that the preview keeps running while one renders.
export const renderStill = createWorkerRenderer()
const encodeImageData = createWorkerEncoder()
let lastRendering: Promise<Blob> | undefined

/** A phone delivers a still at once, but the optics take seconds, so rendering is deferred. */
export async function captureSimulatedStill(captureMode: CaptureMode): Promise<CameraStill> {
  const state = cameraSimulatorStore.getState()
  const exposure: Exposure = { state, timeMs: performance.now(), captureMode }
  const file = new Blob([JSON.stringify(exposure)], { type: EXPOSURE_MIME_TYPE })
  if (state.source.kind !== 'file') return createBlobStill(file)
  // The URL of a chosen file does not survive a restart, so its stills render now, in call order.
  lastRendering = Promise.allSettled([lastRendering]).then(() => renderExposureFile(file))
  return createBlobStill(await lastRendering)
}

export async function renderExposureFile(file: Blob): Promise<Blob> {
  const { state, timeMs, captureMode }: Exposure = JSON.parse(await file.text())
  const longEdgePx = Math.round(state.sensorLongEdgePx * STILL_SCALE_BY_MODE[captureMode])
  const image = await renderStill(state, timeMs, longEdgePx)
  return encodeStill(image, captureMode, state.exposureBiasEv)
}

/** Encodes a sensor-space image as a phone's camera does: as a JPEG with EXIF. */
export async function encodeStill(
  image: ImageData,
  captureMode: CaptureMode,
  exposureBiasEv: number
): Promise<Blob> {
  const blob = await encodeImageData(image, JPEG_QUALITY_BY_MODE[captureMode])
  const jpegBytes = replaceExif(new Uint8Array(await blob.arrayBuffer()), {
    '0th': { [EXIF_TAGS.make]: 'Smidge', [EXIF_TAGS.model]: 'Development camera' },
    Exif: { [EXIF_TAGS.exposureBias]: [Math.round(exposureBiasEv * 100), 100] },
  })
  return new Blob([jpegBytes], { type: 'image/jpeg' })
}

export function createBlobStill(file: Blob): CameraStill {
  const uri = URL.createObjectURL(file)
  return { uri, rotationDegrees: 0, release: () => URL.revokeObjectURL(uri) }
}
