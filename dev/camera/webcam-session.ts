import type { CameraCapabilities, CaptureMode, Lens } from '@smidge/core/camera/camera-state'
import type { PixelSize } from '@smidge/core/geometry/types'
import { createSensorTexture, uploadTexture } from '@/adapters/camera/sensor-texture'
import type { CameraSession, CameraStill } from '@/lib/services/camera'
import { CLIP_LONG_EDGE_PX, createClipRecorder, type ClipFrame } from './clip-recorder'
import { createBlobStill, encodeStill, STILL_SCALE_BY_MODE } from './simulated-still'

const WEBCAM_CAPABILITIES: CameraCapabilities = {
  minZoomFactor: 1,
  maxZoomFactor: 4,
  maxOpticalZoomFactor: 1,
  minExposureBiasEv: 0,
  maxExposureBiasEv: 0,
  supportsFocusPoint: false,
  supportsMeteringPoint: false,
}
const MIN_FRAME_INTERVAL_MS = 1000 / 30
/** Without a GPU, copying a frame is slow enough to occupy the main thread entirely. */
const MAX_COPY_DUTY_CYCLE = 1 / 3

/** `video` has a current frame. Zoom is a digital crop. */
export function createWebcamSession(
  lens: Lens,
  video: HTMLVideoElement,
  videoSize: PixelSize,
  signal: AbortSignal
): CameraSession {
  const videoLongEdgePx = Math.max(videoSize.width, videoSize.height)
  const previewCanvas = drawZoomed(video, createCanvas(videoSize, 1), 1)
  let currentZoomFactor = 1

  function captureStill(captureMode: CaptureMode): Promise<CameraStill> {
    const canvas = createCanvas(videoSize, STILL_SCALE_BY_MODE[captureMode])
    const context = drawZoomed(video, canvas, currentZoomFactor).getContext('2d')!
    const image = context.getImageData(0, 0, canvas.width, canvas.height)
    return encodeStill(image, captureMode, 0).then(createBlobStill)
  }

  function sampleClipFrame(): ClipFrame {
    const canvas = createCanvas(videoSize, CLIP_LONG_EDGE_PX / videoLongEdgePx)
    drawZoomed(previewCanvas, canvas, 1)
    return async () => canvas
  }

  return {
    lens,
    capabilities: WEBCAM_CAPABILITIES,
    livePhotoRecorder: createClipRecorder(lens, signal, sampleClipFrame, captureStill),
    async openTexture(_glView, gl) {
      const sensorTexture = createSensorTexture(gl, previewCanvas, previewCanvas)
      let nextFrameTimeMs = 0
      return {
        ...sensorTexture,
        updateFrame() {
          const startTimeMs = performance.now()
          if (startTimeMs < nextFrameTimeMs) return false
          drawZoomed(video, previewCanvas, currentZoomFactor)
          uploadTexture(gl, sensorTexture.texture, previewCanvas)
          const copyIntervalMs = (performance.now() - startTimeMs) / MAX_COPY_DUTY_CYCLE
          nextFrameTimeMs = startTimeMs + Math.max(MIN_FRAME_INTERVAL_MS, copyIntervalMs)
          return true
        },
      }
    },
    async setZoomFactor(zoomFactor) {
      currentZoomFactor = zoomFactor
    },
    // The capabilities admit only a bias of 0, and no focus or metering point.
    setExposureBias: async () => {},
    setFocusPoint: async () => {},
    captureStill,
  }
}

function createCanvas({ width, height }: PixelSize, scale: number): OffscreenCanvas {
  return new OffscreenCanvas(Math.round(width * scale), Math.round(height * scale))
}

function drawZoomed(
  source: CanvasImageSource,
  canvas: OffscreenCanvas,
  zoomFactor: number
): OffscreenCanvas {
  const { width, height } = canvas
  const inset = (1 - zoomFactor) / 2
  canvas
    .getContext('2d', { willReadFrequently: true })!
    .drawImage(source, width * inset, height * inset, width * zoomFactor, height * zoomFactor)
  return canvas
}
