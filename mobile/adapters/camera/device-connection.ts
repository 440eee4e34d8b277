import type { PixelSize } from '@smidge/core/geometry/types'
import type { GLView, WebGLObject } from 'expo-gl'
import type {
  CameraSession,
  CameraSessionViewProps,
  CameraTexture,
  LivePhotoRecorder,
} from '@/lib/services/camera'
import type { CameraControls, NativeCameraInfo } from '@/modules/camera-controls/types'
import { getCapabilities } from './control-units'
import { createLensControls, type LensControls } from './lens-controls'
import { isPreviewTextureMirrored } from './sensor-orientation'
import { createValidatedSession } from './validated-session'

/** The 4:3 preview in sensor space. iOS chooses its own resolution, near the screen's. */
export const PREVIEW_SIZE: PixelSize = { width: 1080, height: 1440 }

export interface DeviceConnectionOptions extends CameraSessionViewProps {
  nativeControls: CameraControls
  viewTag: number
  captureStill: CameraSession['captureStill']
  openLiveRecorder(info: NativeCameraInfo): Promise<LivePhotoRecorder | null>
}

export interface DeviceConnection {
  /**
   * Reports the session once the view has bound `lens`. Each later call restores the settings,
   * which Android discards when a texture opens and when the app returns to the foreground.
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
    // An iOS device keeps the bias and focus point of its previous session.
    await lensControls.restoreSettings()
    const session: CameraSession = {
      ...lensControls,
      lens,
      capabilities: getCapabilities(info),
      livePhotoRecorder: await options.openLiveRecorder(info),
      openTexture: (glView) => openPreviewTexture(glView, viewTag, info),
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

async function openPreviewTexture(
  glView: GLView,
  viewTag: number,
  info: NativeCameraInfo
): Promise<CameraTexture> {
  const texture = await glView.createCameraTextureAsync(viewTag)
  return {
    texture,
    size: PREVIEW_SIZE,
    isFlippedX: isPreviewTextureMirrored(info),
    isFlippedY: false,
    // expo-gl replaces the content natively and sends no event, so every frame counts as new.
    updateFrame: () => true,
    release: () => void glView.destroyObjectAsync(texture as WebGLObject),
  }
}
