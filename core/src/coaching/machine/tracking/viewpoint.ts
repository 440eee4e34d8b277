import type { Vector3 } from '../../../camera/motion'
import type { FrameScale } from '../../../geometry/frame-projection'

/** About a quarter of the field of view at 1×. */
const MAX_PAN_RAD = 0.26

/** How the camera was aimed and zoomed at `timeMs`. */
export interface Viewpoint {
  timeMs: number
  /** Increments at each flip and each device rotation. */
  generation: number
  orientationRad: Vector3
  scale: FrameScale
}

/** Whether boxes seen from `first` can be projected into the frame of `second`. */
export function isSameView(first: Viewpoint, second: Viewpoint): boolean {
  return first.generation === second.generation && getPanAngleRad(first, second) < MAX_PAN_RAD
}

export function getPanAngleRad(
  { orientationRad: first }: Viewpoint,
  { orientationRad: second }: Viewpoint
): number {
  return Math.hypot(second.x - first.x, second.y - first.y, second.z - first.z)
}
