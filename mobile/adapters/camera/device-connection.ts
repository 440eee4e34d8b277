import { noop } from '@tanstack/react-query'
import type {
  CameraSession,
  CameraSessionViewProps,
  LivePhotoRecorder,
} from '@/lib/services/camera'
import type { MotionSensor, Unsubscribe } from '@/lib/services/device'
import type { CameraControls, NativeCameraInfo } from '@/modules/camera-controls'
import { getCapabilities } from './control-units'
import { createLensControls, type LensControls } from './lens-controls'
import { openPreviewTexture } from './preview-texture'
import { createValidatedSession } from './validated-session'

/** expo-camera sends no event when a camera stalls. Polling also covers a missing ready event. */
const STATE_POLL_INTERVAL_MS = 500

/** About 10°, or a fifth of the frame's width at 1× zoom. */
const MIN_PAN_RAD = 0.17
const MAX_STATIONARY_SPEED_RAD_PER_S = 0.1

interface DeviceConnectionOptions extends Omit<CameraSessionViewProps, 'isPreviewVisible'> {
  nativeControls: CameraControls
  motionSensor: MotionSensor
  viewTag: number
  captureStill: CameraSession['captureStill']
  openLiveRecorder(): Promise<LivePhotoRecorder | null>
}

export interface DeviceConnection {
  /** Reads the camera's state and restores the settings, which Android discards at each bind. */
  handleCameraBound(): Promise<void>
  close(): void
}

/** Reports a session for as long as a mounted `CameraView` streams from `lens`. */
export function openDeviceConnection(options: DeviceConnectionOptions): DeviceConnection {
  const { lens, nativeControls, viewTag } = options
  const abortController = new AbortController()
  const { signal } = abortController
  let lensControls: LensControls | undefined
  let session: CameraSession | null = null
  let reportedSession: CameraSession | null = null
  let pendingTextureCount = 0

  async function openSession(info: NativeCameraInfo): Promise<CameraSession> {
    lensControls = createLensControls(nativeControls, viewTag, info)
    const { restoreSettings, repeatFocus } = lensControls
    if (info.platform === 'android') {
      // CameraX locks focus at a tapped distance, whereas iOS keeps focusing on the tapped point.
      const unsubscribe = watchReframing(options.motionSensor, () => void repeatFocus().catch(noop))
      signal.addEventListener('abort', unsubscribe)
    } else {
      const subscription = nativeControls.addListener('onCaptureEvent', options.onShutterPress)
      signal.addEventListener('abort', () => subscription.remove())
      // The on-screen shutter works without the interaction, so its failure does not end the session.
      nativeControls.installCaptureInteraction(viewTag).catch(console.error)
    }
    // An iOS device keeps the bias and focus point of its previous session.
    await restoreSettings()
    return {
      ...lensControls,
      lens,
      capabilities: getCapabilities(info),
      livePhotoRecorder: await options.openLiveRecorder(),
      async openTexture(glView, gl) {
        const request = { glView, gl, viewTag, info, nativeControls, signal }
        pendingTextureCount++
        const texture = await openPreviewTexture(request).finally(() => pendingTextureCount--)
        // Opening a texture reconfigures the camera, which can discard values set meanwhile.
        if (!signal.aborted) await restoreSettings()
        return texture
      },
      captureStill: options.captureStill,
    }
  }

  async function applyCameraInfo(info: NativeCameraInfo | null): Promise<void> {
    const isStreaming = info?.lens === lens && info.isStreaming
    if (isStreaming && !lensControls && !signal.aborted) {
      session = createValidatedSession(await openSession(info), signal)
    }
    const nextSession = isStreaming ? session : null
    // A stall that the texture causes must end in the texture's timeout, which selects the fallback.
    if (signal.aborted || pendingTextureCount > 0 || nextSession === reportedSession) return
    reportedSession = nextSession
    options.onSessionChange(nextSession)
  }

  function reportError(error: Error): void {
    if (!signal.aborted) options.onError(error)
  }

  const intervalId = setInterval(() => {
    // Android rejects the tag of a view that is not mounted yet.
    nativeControls.getCameraInfo(viewTag).then(applyCameraInfo, noop).catch(reportError)
  }, STATE_POLL_INTERVAL_MS)

  return {
    async handleCameraBound() {
      try {
        const info = await nativeControls.getCameraInfo(viewTag)
        if (info?.lens === lens && !signal.aborted) await lensControls?.restoreSettings()
        await applyCameraInfo(info)
      } catch (error) {
        reportError(error as Error)
      }
    },
    close() {
      clearInterval(intervalId)
      abortController.abort()
      options.onSessionChange(null)
    },
  }
}

/** Calls `listener` each time the phone stops in a new direction. Hand tremor cancels out. */
function watchReframing(motionSensor: MotionSensor, listener: () => void): Unsubscribe {
  let panRad = { x: 0, y: 0 }
  let previousTimeMs = performance.now()

  return motionSensor.subscribe(({ rotationRateRadPerS: { x, y } }) => {
    const timeMs = performance.now()
    const elapsedSeconds = (timeMs - previousTimeMs) / 1000
    previousTimeMs = timeMs
    panRad = { x: panRad.x + x * elapsedSeconds, y: panRad.y + y * elapsedSeconds }

    const isStationary = Math.hypot(x, y) <= MAX_STATIONARY_SPEED_RAD_PER_S
    if (!isStationary || Math.hypot(panRad.x, panRad.y) < MIN_PAN_RAD) return
    panRad = { x: 0, y: 0 }
    listener()
  })
}
