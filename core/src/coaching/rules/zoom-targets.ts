import type { CameraState, Lens } from '../../camera/camera-state'
import {
  containsPoint,
  expandRect,
  FULL_FRAME_RECT,
  getFrameMargins,
  getRectCenter,
} from '../../geometry/rect'
import type { FrameEdge } from '../../geometry/types'
import type { Subject, SubjectLabel } from '../scene-analysis'
import type { Threshold } from './hysteresis'

/** A size is the larger of the subject's width and height, as a fraction of the frame's. */
interface ZoomTarget {
  minSize: number
  targetSize: number
  /** Edges that must not cut the subject. A portrait may end at the chest or the shoulders. */
  protectedEdges: readonly FrameEdge[]
}

export const ALL_EDGES = ['left', 'top', 'right', 'bottom'] as const
const UPPER_EDGES = ['left', 'top', 'right'] as const
const PET_TARGET: ZoomTarget = { minSize: 0.39, targetSize: 0.62, protectedEdges: ALL_EDGES }

export const ZOOM_TARGETS: Record<SubjectLabel, ZoomTarget> = {
  person: { minSize: 0.39, targetSize: 0.62, protectedEdges: ['top'] },
  group: { minSize: 0.42, targetSize: 0.65, protectedEdges: UPPER_EDGES },
  dog: PET_TARGET,
  cat: PET_TARGET,
  pet: PET_TARGET,
  animal: PET_TARGET,
  food: { minSize: 0.42, targetSize: 0.68, protectedEdges: ALL_EDGES },
  document: { minSize: 0.48, targetSize: 0.76, protectedEdges: ALL_EDGES },
  object: { minSize: 0.35, targetSize: 0.6, protectedEdges: ALL_EDGES },
}

/** Shoulders are under three faces wide, so a wider body has its arms or legs spread. */
const MAX_SHOULDER_TO_FACE_RATIO = 3
const MIN_FACE_MARGIN = 0.03
const AIM_TOLERANCE = 0.08
/** Ratios of the zoom factor to the widest standard one. */
const ZOOMED_RATIO = { entry: 1.2, exit: 1.1 }

export function getProtectedEdges(
  { label, box, focusBox }: Subject,
  lens: Lens
): readonly FrameEdge[] {
  const { protectedEdges } = ZOOM_TARGETS[label]
  if (label !== 'person') return protectedEdges
  const { left, right } = getFrameMargins(focusBox)
  const isFaceAtSide = Math.min(left, right) < MIN_FACE_MARGIN
  // The arm that holds the phone always leaves a selfie.
  const hasSpreadLimbs = lens === 'back' && box.width > MAX_SHOULDER_TO_FACE_RATIO * focusBox.width
  return isFaceAtSide || hasSpreadLimbs ? UPPER_EDGES : protectedEdges
}

/** An object that the camera is not aimed at, such as a lamp in a room, is part of the scene. */
export function isAimedAt(subject: Subject | null): boolean {
  return (
    subject?.label !== 'object' ||
    containsPoint(expandRect(subject.box, AIM_TOLERANCE), getRectCenter(FULL_FRAME_RECT))
  )
}

/** An ultra-wide lens distorts a subject that is close enough to be cut off at 1×. */
export function getWidestZoomFactor({ capabilities }: CameraState): number {
  return Math.max(1, capabilities.minZoomFactor)
}

export function isZoomed(cameraState: CameraState, threshold: Threshold): boolean {
  return cameraState.zoomFactor >= getWidestZoomFactor(cameraState) * ZOOMED_RATIO[threshold]
}
