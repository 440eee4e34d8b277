import type { Lens } from '@smidge/core/camera/camera-state'
import { createSensorTexture, uploadTexture } from '@/adapters/camera/sensor-texture'
import { createValidatedSession } from '@/adapters/camera/validated-session'
import type { CameraSession, CameraSessionViewProps } from '@/lib/services/camera'
import { cameraSimulatorStore, getScene } from './camera-simulator-store'
import { CLIP_LONG_EDGE_PX, createClipRecorder, type ClipFrame } from './clip-recorder'
import { applyFocusPoint } from './optics/lens-response'
import { DEFAULT_LENS_CONTROLS, LENS_CAPABILITIES } from './optics/optics-state'
import { startPreviewFeed } from './preview-feed'
import { captureSimulatedStill, renderStill } from './simulated-still'
import { createWorkerRenderer } from './worker-renderer'

/** Twice a coaching frame, so that the GL downscale averages whole pixels. */
const PREVIEW_LONG_EDGE_PX = 1024
/** Nothing moves in a photo, so a clip drifts sideways as a handheld phone does. */
const CLIP_DRIFT_PER_MS = 0.00002

const renderPreview = createWorkerRenderer()

interface SimulatedSessionOptions extends Pick<
  CameraSessionViewProps,
  'lens' | 'onSessionChange' | 'onError'
> {
  onFrame(frame: ImageData): void
}

/** Reports a session once its first frame exists. Returns the function that ends the session. */
export function startSimulatedSession(options: SimulatedSessionOptions): () => void {
  const { lens, onSessionChange, onError } = options
  const abortController = new AbortController()
  const { signal } = abortController
  let newestFrame: ImageData | undefined

  cameraSimulatorStore.setState({ ...DEFAULT_LENS_CONTROLS, lens })
  // The feed must stop before it sees the webcam source, which is sooner than React unmounts it.
  const unsubscribe = cameraSimulatorStore.subscribe(({ source }) => {
    if (source.kind === 'webcam') abortController.abort()
  })
  startPreviewFeed({
    store: cameraSimulatorStore,
    signal,
    renderFrame: (state, timeMs) => renderPreview(state, timeMs, PREVIEW_LONG_EDGE_PX),
    onFrame(frame) {
      const isFirstFrame = !newestFrame
      newestFrame = frame
      options.onFrame(frame)
      if (!isFirstFrame) return
      const session = createSession(lens, signal, () => newestFrame ?? frame)
      onSessionChange(createValidatedSession(session, signal))
    },
    onError,
  })

  return () => {
    unsubscribe()
    abortController.abort()
    onSessionChange(null)
  }
}

function createSession(lens: Lens, signal: AbortSignal, getFrame: () => ImageData): CameraSession {
  return {
    lens,
    capabilities: LENS_CAPABILITIES[lens],
    livePhotoRecorder: createClipRecorder(lens, signal, sampleClipFrame, captureSimulatedStill),
    async openTexture(_glView, gl) {
      let uploadedFrame = getFrame()
      const sensorTexture = createSensorTexture(gl, uploadedFrame, uploadedFrame)
      return {
        ...sensorTexture,
        updateFrame() {
          if (getFrame() === uploadedFrame) return false
          uploadedFrame = getFrame()
          uploadTexture(gl, sensorTexture.texture, uploadedFrame)
          return true
        },
      }
    },
    setZoomFactor: async (zoomFactor) => cameraSimulatorStore.setState({ zoomFactor }),
    setExposureBias: async (exposureBiasEv) => cameraSimulatorStore.setState({ exposureBiasEv }),
    async setFocusPoint(sensorPoint) {
      const { source, ...state } = cameraSimulatorStore.getState()
      if (source.kind === 'webcam') return
      cameraSimulatorStore.setState(
        applyFocusPoint(getScene(source, state), state, sensorPoint, performance.now(), 'sensor')
      )
    },
    captureStill: captureSimulatedStill,
  }
}

function sampleClipFrame(): ClipFrame {
  const state = cameraSimulatorStore.getState()
  const timeMs = performance.now()
  return (stillTimeMs) => {
    const offsetRight = state.offsetRight + (timeMs - stillTimeMs) * CLIP_DRIFT_PER_MS
    return renderStill({ ...state, offsetRight }, timeMs, CLIP_LONG_EDGE_PX)
  }
}
