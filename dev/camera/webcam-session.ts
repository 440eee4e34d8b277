import type { CameraCapabilities, Lens } from '@smidge/core/camera/camera-state'
import type { CaptureMode } from '@smidge/core/camera/capture-options'
import type { PixelSize } from '@smidge/core/geometry/types'
import { createSensorTexture, uploadTexture } from '@/adapters/camera/sensor-texture'
import { getStillLongEdgePx } from '@/adapters/camera/still-size'
import type { CameraSession, CameraStill } from '@/lib/services/camera'
import { CLIP_LONG_EDGE_PX, createClipRecorder, type ClipFrame } from './clip-recorder'

const WEBCAM_CAPABILITIES: CameraCapabilities = {
  minZoomFactor: 1,
  maxZoomFactor: 4,
  maxOpticalZoomFactor: 1,
  minExposureBiasEv: 0,
  maxExposureBiasEv: 0,
  supportsFocusPoint: false,
  supportsMeteringPoint: false,
}
const MAX_FRAMES_PER_SECOND = 24

/** `video` has a current frame. Zoom is a digital crop. */
export function createWebcamSession(
  lens: Lens,
  video: HTMLVideoElement,
  videoSize: PixelSize,
  signal: AbortSignal
): CameraSession {
  const videoLongEdgePx = Math.max(videoSize.width, videoSize.height)
  let currentZoomFactor = 1

  async function captureStill(captureMode: CaptureMode): Promise<CameraStill> {
    const canvas = createCanvas(videoSize, 1)
    const bitmap = drawZoomed(video, canvas, currentZoomFactor).transferToImageBitmap()
    return {
      async openTexture(gl) {
        const scale = getStillLongEdgePx(gl, captureMode, videoLongEdgePx) / videoLongEdgePx
        const image = drawZoomed(bitmap, createCanvas(bitmap, scale), 1)
        return createSensorTexture(gl, image, image)
      },
      release: () => bitmap.close(),
    }
  }

  function sampleClipFrame(): ClipFrame {
    const canvas = createCanvas(videoSize, CLIP_LONG_EDGE_PX / videoLongEdgePx)
    drawZoomed(video, canvas, currentZoomFactor)
    return async () => canvas
  }

  return {
    lens,
    capabilities: WEBCAM_CAPABILITIES,
    livePhotoRecorder: createClipRecorder(lens, signal, sampleClipFrame, captureStill),
    async openTexture(_glView, gl) {
      const canvas = drawZoomed(video, createCanvas(videoSize, 1), currentZoomFactor)
      const sensorTexture = createSensorTexture(gl, canvas, canvas)
      let uploadedFrameIndex = -1
      return {
        ...sensorTexture,
        updateFrame() {
          const frameIndex = Math.floor(video.currentTime * MAX_FRAMES_PER_SECOND)
          if (frameIndex === uploadedFrameIndex) return false
          uploadedFrameIndex = frameIndex
          uploadTexture(gl, sensorTexture.texture, drawZoomed(video, canvas, currentZoomFactor))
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
