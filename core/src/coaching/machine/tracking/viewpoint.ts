import { projectPoint, projectRect, type FrameScale } from '../../../camera/frame-projection'
import type { Vector3 } from '../../../camera/motion'
import type { NormalizedPoint, NormalizedRect } from '../../../geometry/types'

/** About a quarter of the field of view at 1×. */
const MAX_UNTRACKED_PAN_RAD = 0.26
const MAX_TRACKED_PAN_RAD = 0.7
/** Most of the field of view at 1×. */
const MAX_SCENE_PAN_RAD = 0.8

/** The movement of the picture, measured between consecutive frames. */
export interface ImageTracking {
  /** Sum of the subject's shifts, as fractions of the unzoomed and uncropped image. */
  offset: NormalizedPoint
  /** The last time at which the whole picture moved. */
  pannedAtMs: number
  /** The last time at which the subject's region moved or changed. */
  subjectMovedAtMs: number
  /** The last time at which no shift could be measured, so that `offset` may be incomplete. */
  lostAtMs: number
  /** The last time at which a frame with features did not match the one before it. */
  replacedAtMs: number
}

/** How the camera was aimed and zoomed at `timeMs`. */
export interface Viewpoint {
  timeMs: number
  /** Increments at each flip and each device rotation. */
  generation: number
  orientationRad: Vector3
  scale: FrameScale
  tracking: ImageTracking
}

/** Whether boxes seen from `first` can be projected into the frame of `second`. */
export function isSameView(first: Viewpoint, second: Viewpoint): boolean {
  const isTracked = second.tracking.lostAtMs <= first.timeMs
  const maxPanRad = isTracked ? MAX_TRACKED_PAN_RAD : MAX_UNTRACKED_PAN_RAD
  return first.generation === second.generation && getPanAngleRad(first, second) < maxPanRad
}

/** Whether the frames of the two viewpoints have almost nothing in common. */
export function hasPannedAway(first: Viewpoint, second: Viewpoint): boolean {
  // Rotation about z turns the phone on its side without changing what it points at.
  const getDistance = (start: NormalizedPoint, end: NormalizedPoint): number =>
    Math.hypot(end.x - start.x, end.y - start.y)
  return (
    getDistance(first.orientationRad, second.orientationRad) >= MAX_SCENE_PAN_RAD ||
    getDistance(first.tracking.offset, second.tracking.offset) * second.scale.x >= 1
  )
}

/** Applies the zoom, crop and movement between two viewpoints. The result is not clipped. */
export function reprojectPoint(
  point: NormalizedPoint,
  source: Viewpoint,
  target: Viewpoint
): NormalizedPoint {
  const { x, y } = projectPoint(point, source.scale, target.scale)
  return {
    x: x + (target.tracking.offset.x - source.tracking.offset.x) * target.scale.x,
    y: y + (target.tracking.offset.y - source.tracking.offset.y) * target.scale.y,
  }
}

export function reprojectRect(
  rect: NormalizedRect,
  source: Viewpoint,
  target: Viewpoint
): NormalizedRect {
  return {
    ...projectRect(rect, source.scale, target.scale),
    ...reprojectPoint(rect, source, target),
  }
}

export function getPanAngleRad(
  { orientationRad: first }: Viewpoint,
  { orientationRad: second }: Viewpoint
): number {
  return Math.hypot(second.x - first.x, second.y - first.y, second.z - first.z)
}
