import type { CameraState } from '../../camera/camera-state'
import type { MotionState } from '../../camera/motion'
import { getFrameMargins, getRectArea, intersectRects } from '../../geometry/rect'
import type { FrameEdge, NormalizedRect } from '../../geometry/types'
import type { Face, SceneAnalysis } from '../scene-analysis'

/** Fractions of the frame, except `maxOverlap`, which is a fraction of the intruding box. */
const INTRUSION_LIMITS = { maxMargin: 0.01, maxWidth: 0.25, minArea: 0.02, maxOverlap: 0.25 }
/** The face mesh reports a frontal pose for many weaker detections, whatever they show. */
const MIN_POSING_FACE_CONFIDENCE = 0.7
const MIN_SCENIC_SCORE = 0.15

/** Whether `face` is turned less than `maxDegrees` from the camera. */
export function isPosing({ confidence, headAngles }: Face, maxDegrees: number): boolean {
  if (!headAngles || confidence < MIN_POSING_FACE_CONFIDENCE) return false
  return Math.hypot(headAngles.yawDegrees, headAngles.pitchDegrees) < maxDegrees
}

/** Whether the background may be a view, whose detail is not clutter and whose light is not a lamp. */
export function isScenic(sceneAnalysis: SceneAnalysis | null): boolean {
  return (sceneAnalysis?.sceneryScore ?? 0) >= MIN_SCENIC_SCORE
}

/** Elevation of the active lens, at which -90 points at the ground; NaN without `motion`. */
export function getElevationDegrees(device: {
  motion: MotionState | null
  cameraState: CameraState
}): number {
  return (device.motion?.pitchDegrees ?? NaN) * (device.cameraState.lens === 'back' ? 1 : -1)
}

/** The largest horizontal gap in widths of the narrower neighbor; NaN for fewer than two boxes. */
export function measureLargestGap(unsortedBoxes: readonly NormalizedRect[]): number {
  const boxes = [...unsortedBoxes].sort((first, second) => first.x - second.x)
  const gaps = boxes.slice(1).map((box, index) => {
    const occupiedRight = Math.max(...boxes.slice(0, index + 1).map(({ x, width }) => x + width))
    return (box.x - occupiedRight) / Math.min(box.width, boxes[index].width)
  })
  return gaps.length > 0 ? Math.max(...gaps) : NaN
}

/** Whether `edge` cuts `box`, which is clear of `subjectBox` and small enough to crop away. */
export function isEdgeIntrusion(
  box: NormalizedRect,
  subjectBox: NormalizedRect,
  edge: FrameEdge
): boolean {
  const area = getRectArea(box)
  return (
    Math.abs(getFrameMargins(box)[edge]) < INTRUSION_LIMITS.maxMargin &&
    box.width < INTRUSION_LIMITS.maxWidth &&
    area > INTRUSION_LIMITS.minArea &&
    getRectArea(intersectRects(box, subjectBox)) < INTRUSION_LIMITS.maxOverlap * area
  )
}
