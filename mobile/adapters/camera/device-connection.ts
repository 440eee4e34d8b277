import { noop } from '@tanstack/react-query'
import type {
  CameraSession,
  CameraSessionViewProps,
  LivePhotoRecorder,
} from '@/lib/services/camera'
import type { MotionSensor } from '@/lib/services/device'
import type { CameraControls, NativeCameraInfo } from '@/modules/camera-controls/types'
import { getCapabilities } from './control-units'
import { createLensControls, type LensControls } from './lens-controls'
import { openPreviewTexture } from './preview-texture'
import { createValidatedSession } from './validated-session'
import { watchReframing } from './watch-reframing'

export interface DeviceConnectionOptions extends CameraSessionViewProps {
  nativeControls: CameraControls
  motionSensor: MotionSensor
  viewTag: number
  captureStill: CameraSession['captureStill']
  openLiveRecorder(info: NativeCameraInfo): Promise<LivePhotoRecorder | null>
}

export interface DeviceConnection {
  /**
   * Reports the session once the view has bound `lens`. Each later call restores the settings,
   * which Android discards whenever it reopens the camera.
   */
  handleCameraBound(): Promise<void>
  close(): void
}

/** Follows one lens of a mounted `CameraView`. */
export function openDeviceConnection(options: DeviceConnectionOptions): DeviceConnection {
  const { lens, nativeControls, viewTag } = options
  const abortController = new AbortController()
  const { signal } = abortController
  let lensControls: LensControls | undefined

  async function synchronizeSession(): Promise<void> {
    const info = await nativeControls.getCameraInfo(viewTag)
    if (signal.aborted || info?.lens !== lens) return
    if (lensControls) return lensControls.restoreSettings()

    lensControls = createLensControls(nativeControls, viewTag, info)
    const { restoreSettings, repeatFocus } = lensControls
    // CameraX locks focus at a tapped distance, whereas iOS keeps focusing on the tapped point.
    if (info.platform === 'android') {
      const unsubscribe = watchReframing(options.motionSensor, () => void repeatFocus().catch(noop))
      signal.addEventListener('abort', unsubscribe)
    }
    // An iOS device keeps the bias and focus point of its previous session.
    await restoreSettings()
    const session: CameraSession = {
      ...lensControls,
      lens,
      capabilities: getCapabilities(info),
      livePhotoRecorder: await options.openLiveRecorder(info),
      async openTexture(glView, gl) {
        const texture = await openPreviewTexture({ glView, gl, viewTag, info, signal })
        // Opening a texture reconfigures the camera, which can discard values set meanwhile.
        await restoreSettings()
        return texture
      },
      captureStill: options.captureStill,
    }
    if (!signal.aborted) options.onSessionChange(createValidatedSession(session, signal))
  }

  return {
    handleCameraBound: () =>
      synchronizeSession().catch((error: Error) => {
        if (!signal.aborted) options.onError(error)
      }),
    close() {
      abortController.abort()
      options.onSessionChange(null)
    },
  }
}
