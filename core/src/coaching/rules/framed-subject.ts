import type { CameraState } from '../../camera/camera-state'
import {
  containsPoint,
  expandRect,
  FULL_FRAME_RECT,
  getBoundingRect,
  getFrameMargins,
  getRectArea,
  getRectCenter,
  intersectRects,
} from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import { DETAIL_FRACTION, measureDetailFraction } from '../metrics/region-detail'
import { isPetLabel, isWideSceneType, type Subject, type SubjectLabel } from '../scene-analysis'
import { countCutEdges, getSubjectSize } from '../subject-extent'
import { isFullLength, isPeopleLabel, findHeadBox } from './body-geometry'
import type { CueContext, Threshold } from './cue-context'

/** The `getSubjectSize` that raises `zoom_in`, and the one that it aims for. */
const DEFAULT_SIZES = { minSize: 0.45, targetSize: 0.64 }
const SIZE_OVERRIDES: Partial<Record<SubjectLabel, typeof DEFAULT_SIZES>> = {
  document: { minSize: 0.48, targetSize: 0.76 },
  object: { minSize: 0.42, targetSize: 0.64 },
}
/** Ratios of `zoomFactor` to `getWidestZoomFactor`. */
const ZOOMED_RATIO = { entry: 1.2, exit: 1.1 }

/** Distances and sizes are fractions of the frame. */
const MAX_COMPANION_DISTANCE = 0.05
const MAX_AIM_ERROR = 0.05
const MAX_CENTERED_OFFSET = 0.13
const MAX_INCIDENTAL_SIZE = 0.18
/** Thresholds of `sceneryScore`. An off-center subject is evidence of scenery, so it needs less. */
const MIN_SCENERY_SCORE = { centered: 0.85, offCenter: 0.3 }
const HIGH_CONFIDENCE = 0.65

export function getTargetSizes(label: SubjectLabel): typeof DEFAULT_SIZES {
  return SIZE_OVERRIDES[label] ?? DEFAULT_SIZES
}

/** Not below 1, because an ultra-wide lens distorts a subject that is cut off at 1×. */
export function getWidestZoomFactor({ capabilities }: CameraState): number {
  return Math.max(1, capabilities.minZoomFactor)
}

export function isZoomed(cameraState: CameraState, threshold: Threshold): boolean {
  return cameraState.zoomFactor >= getWidestZoomFactor(cameraState) * ZOOMED_RATIO[threshold]
}

/** What the zoom and framing rules keep in the picture. The boxes extend past a cutting edge. */
export interface FramedSubject {
  label: SubjectLabel
  /** The subject and its companions. */
  extent: NormalizedRect
  /** The part of `extent` that no edge should cut. */
  protectedBox: NormalizedRect
  /** Bounds every head. Null for an inanimate subject. */
  headBox: NormalizedRect | null
  /** Whether the bottom edge cuts people above their knees, or an animal whose top is whole. */
  isPortrait: boolean
}

/** Null when the picture is of a scene, or the subject's box is too uncertain to act on. */
export function findFramedSubject(context: CueContext): FramedSubject | null {
  const { subject, subjectExtent } = context
  if (!subject || !subjectExtent || isIncidental(context, subject)) return null
  const { label } = subject
  const extent = getBoundingRect([subjectExtent, ...listCompanionBoxes(context, subject)])
  // Unzoomed, a `document` or `food` box that three edges cut is usually the table, and is ignored.
  const isLensZoomed = isZoomed(context.cameraState, 'exit')
  if (isTabletopLabel(label) && countCutEdges(extent) >= 3 && !isLensZoomed) return null
  const headBox = findHeadBox(context)
  const isUpperBody = isPeopleLabel(label) ? !isFullLength(context) : extent.y >= 0
  const isPortrait = !!headBox && isUpperBody && getFrameMargins(extent).bottom < 0
  if (!isPortrait) return { label, extent, protectedBox: extent, headBox, isPortrait }

  // For `person`, `protectedBox` spans only the head and the body's center, and excludes the arms.
  const { x, width } = label === 'person' ? { ...getRectCenter(subject.box), width: 0 } : extent
  const y = extent.y < 0 ? headBox.y : extent.y
  const protectedBox = getBoundingRect([headBox, { x, y, width, height: 0 }])
  return { label, extent, protectedBox, headBox, isPortrait }
}

/**
 * False without a subject, except in a wide scene, and for a small, centered one with no `zoom_in`.
 */
export function isFramingMeasurable(context: CueContext): boolean {
  const { sceneType, subject, cameraState } = context
  if (!subject || isIncidental(context, subject)) return isWideSceneType(sceneType)
  const framedSubject = findFramedSubject(context)
  if (!framedSubject || !isCentered(framedSubject) || isZoomed(cameraState, 'exit')) return true
  return !isBelowMinSize(framedSubject) || isSurroundCroppable(context, framedSubject)
}

export function isBelowMinSize({
  label,
  extent,
}: Pick<FramedSubject, 'label' | 'extent'>): boolean {
  return getSubjectSize(extent) < getTargetSizes(label).minSize
}

/** Whether the backdrop is scenery, in which case the subject's size and position are accepted. */
export function hasSceneryBackdrop(context: CueContext, subject: FramedSubject): boolean {
  if (isPetLabel(subject.label)) return false
  const sceneryScore = context.sceneAnalysis?.sceneryScore ?? 0
  // The user does not choose the position of an `animal`, so it gets the `centered` threshold.
  if (isCentered(subject) || subject.label === 'animal')
    return sceneryScore >= MIN_SCENERY_SCORE.centered
  return isWideSceneType(context.sceneType) || sceneryScore >= MIN_SCENERY_SCORE.offCenter
}

/**
 * Whether zoom may crop the surround. From `DETAIL_FRACTION.minBusy`, that requires a pet, an
 * `animal` in a wide scene or a centered subject. An `object` needs more `confidence` with `detail`.
 */
export function isSurroundCroppable(context: CueContext, subject: FramedSubject): boolean {
  const { label, extent } = subject
  if (hasSceneryBackdrop(context, subject)) return label === 'animal' && isCentered(subject)
  const detail = measureDetailFraction(context.metrics.thumbnail, FULL_FRAME_RECT, extent) ?? 0
  if (label === 'animal' && isWideSceneType(context.sceneType)) return true
  if (label === 'object' && isWideSceneType(context.sceneType))
    return detail < DETAIL_FRACTION.maxEmpty
  if (detail < DETAIL_FRACTION.minBusy || isPetLabel(label)) return true
  const minConfidence = label === 'object' ? Math.min(detail, HIGH_CONFIDENCE) : 0
  return isCentered(subject) && (context.subject?.confidence ?? 0) >= minConfidence
}

function isTabletopLabel(label: SubjectLabel): boolean {
  return label === 'food' || label === 'document'
}

function isCentered({ extent }: FramedSubject): boolean {
  const { x, y } = getRectCenter(extent)
  return Math.hypot(x - 0.5, y - 0.5) <= MAX_CENTERED_OFFSET
}

/** An off-center `object` that is not dominant, or a subject below `MAX_INCIDENTAL_SIZE` in scenery. */
function isIncidental({ sceneType, sceneAnalysis }: CueContext, subject: Subject): boolean {
  const { label, box, confidence } = subject
  const isAimedAt = containsPoint(expandRect(box, MAX_AIM_ERROR), getRectCenter(FULL_FRAME_RECT))
  const isDominant = confidence >= HIGH_CONFIDENCE && !isBelowMinSize({ label, extent: box })
  if (label === 'object' && !isAimedAt && !isDominant) return true
  const isScenery =
    isWideSceneType(sceneType) || (sceneAnalysis?.sceneryScore ?? 0) >= MIN_SCENERY_SCORE.centered
  return isScenery && getSubjectSize(box) < MAX_INCIDENTAL_SIZE
}

/** Candidates within `MAX_COMPANION_DISTANCE`. A pet and a person are companions unless cut off. */
function listCompanionBoxes({ sceneAnalysis }: CueContext, subject: Subject): NormalizedRect[] {
  const vicinity = expandRect(subject.box, MAX_COMPANION_DISTANCE)
  return (sceneAnalysis?.candidateSubjects ?? [])
    .filter(({ label, box }) => {
      if (getRectArea(intersectRects(box, vicinity)) === 0) return false
      // A box that contains the subject's center: the plate of a dish, or the rest of a page.
      if (isTabletopLabel(subject.label)) return containsPoint(box, getRectCenter(subject.box))
      const labels = [label, subject.label]
      return labels.some(isPetLabel) && labels.some(isPeopleLabel) && countCutEdges(box) === 0
    })
    .map(({ box }) => box)
}
