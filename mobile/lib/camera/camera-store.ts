import type { CameraCapabilities, CameraState } from '@smidge/core/camera/camera-state'
import {
  getFrameToSensorTransform,
  type CameraGeometry,
  type PreviewLayout,
} from '@smidge/core/camera/coordinate-spaces'
import {
  createCenteredScale,
  invertTransform,
  transformPoint,
} from '@smidge/core/geometry/affine-transform'
import type { NormalizedPoint } from '@smidge/core/geometry/types'
import type { CameraSession } from '@/lib/services/camera'

/** `starting` lasts until the session's first frame, and returns during an interruption. */
type CameraStatus = 'stopped' | 'starting' | 'running' | 'failed'

/** One tap. The zoom at that time lets the point follow the subject through later zooming. */
interface FocusTarget {
  sensorPoint: NormalizedPoint
  zoomFactor: number
}

export interface CameraStoreState extends CameraGeometry, PreviewLayout {
  status: CameraStatus
  /** Whether Camera is the focused screen. */
  isEnabled: boolean
  /** Distinguishes two runs whose stop and start reach React in one batch. */
  stopCount: number
  /** Set after GL has failed. The camera then shows its own preview, and no frame can be read. */
  isFallback: boolean
  /** Exposures that the session has not finished. A flip or a stop waits for them. */
  pendingExposureCount: number
  session: CameraSession | null
  /** The session's capabilities within the app's own limits for the lens. */
  capabilities: CameraCapabilities
  zoomFactor: number
  exposureBiasEv: number
  focusTarget: FocusTarget | null
}

export function selectCameraState(state: CameraStoreState): CameraState {
  const { lens, zoomFactor, exposureBiasEv, capabilities } = state
  return { lens, zoomFactor, exposureBiasEv, capabilities, focusPoint: selectFocusPoint(state) }
}

/** In frame space. */
export function selectFocusPoint(state: CameraStoreState): NormalizedPoint | null {
  const sensorPoint = selectSensorFocusPoint(state)
  const sensorToFrame = invertTransform(getFrameToSensorTransform(state))
  return sensorPoint && transformPoint(sensorToFrame, sensorPoint)
}

export function selectSensorFocusPoint({
  focusTarget,
  zoomFactor,
}: CameraStoreState): NormalizedPoint | null {
  if (!focusTarget) return null
  const scale = zoomFactor / focusTarget.zoomFactor
  return transformPoint(createCenteredScale(scale, scale), focusTarget.sensorPoint)
}

export function selectIsSessionRequested({ status }: CameraStoreState): boolean {
  return status === 'starting' || status === 'running'
}

export function selectIsCoachingAvailable(state: CameraStoreState): boolean {
  return selectIsSessionRequested(state) && !state.isFallback
}
