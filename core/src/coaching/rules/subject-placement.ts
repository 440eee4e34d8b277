import { clipRectToFrame, getFrameMargins, getRectCenter } from '../../geometry/rect'
import type { FrameEdge, NormalizedPoint } from '../../geometry/types'
import { clampNumber } from '../../math'
import { DETAIL_FRACTION, measureMarginDetail } from '../metrics/region-detail'
import { isPetLabel } from '../scene-analysis'
import type { CueContext } from './cue-context'
import { findFramedSubject, hasSceneryBackdrop, type FramedSubject } from './framed-subject'
import { findHorizon } from './level-rule'

/** Distances are fractions of the frame. This one is from its center to the preview's grid lines. */
const GRID_OFFSET = 1 / 6
const TARGET_MARGIN = 0.08
/** With less free space opposite a cut, a change of aim only moves the cut to that edge. */
const MIN_AIM_SPACE = 0.16
/** A portrait is guided to at least `min`, and to `belowLimit` under its `headroom` limit. */
const TARGET_HEADROOM = { min: 0.1, belowLimit: 0.18 }
/**
 * By the content of the larger margin, which a change of aim would remove: the largest offset from
 * the frame's center on each axis, a portrait's headroom and the free space opposite a cut.
 */
const PLACEMENT_LIMITS = {
  empty: { x: 0.25, y: GRID_OFFSET, headroom: 0.34, freeSpace: 0.22, targetOffset: 0.08 },
  clutter: { x: 0.26, y: 0.21, headroom: 0.38, freeSpace: 0.27, targetOffset: 0.12 },
  detailed: { x: 0.33, y: 0.33, headroom: 0.62, freeSpace: 0.42, targetOffset: GRID_OFFSET },
  scenery: { x: Infinity, y: Infinity, headroom: Infinity, freeSpace: 0.55, targetOffset: 0.2 },
}
const MAX_HORIZON_OFFSET = 0.38
const AXIS_EDGES = { x: ['left', 'right'], y: ['top', 'bottom'] } as const

export interface AxisPlacement {
  /** How far the subject must move to its target; positive is right or down. */
  shift: number
  /** The larger of the subject's two margins. */
  freeSpace: number
  /** `oversized` is a cut that no change of aim removes. Null within the limits, at any `shift`. */
  fault: 'excess_space' | 'head_cut' | 'oversized' | null
  isCutOff: boolean
}

interface SubjectPlacement {
  /** The point that the guide marks. */
  anchorPoint: NormalizedPoint
  x: AxisPlacement
  y: AxisPlacement
}

/** Null when the frame has neither a subject nor a horizon to place. */
export function measureSubjectPlacement(context: CueContext): SubjectPlacement | null {
  const subject = findFramedSubject(context)
  if (!subject) return measureHorizonPlacement(context)
  return {
    anchorPoint: getRectCenter(clipRectToFrame(subject.protectedBox)),
    x: measureAxisPlacement(context, subject, 'x'),
    y: subject.isPortrait
      ? measureHeadroom(context, subject)
      : measureAxisPlacement(context, subject, 'y'),
  }
}

function measureHorizonPlacement(context: CueContext): SubjectPlacement | null {
  const horizon = findHorizon(context)
  if (!horizon) return null
  const offset = horizon.centerY - 0.5
  const freeSpace = 0.5 + Math.abs(offset)
  const line = { x: 0, y: horizon.centerY, width: 1, height: 0 }
  const isExcessive =
    Math.abs(offset) > MAX_HORIZON_OFFSET &&
    measureMarginDetail(context.metrics.thumbnail, line, offset > 0 ? 'top' : 'bottom') <
      DETAIL_FRACTION.maxEmpty
  const shift = clampNumber(offset, -GRID_OFFSET, GRID_OFFSET) - offset
  return {
    anchorPoint: getRectCenter(line),
    x: { shift: 0, freeSpace: 0, fault: null, isCutOff: false },
    y: { shift, freeSpace, fault: isExcessive ? 'excess_space' : null, isCutOff: false },
  }
}

function measureHeadroom(context: CueContext, subject: FramedSubject): AxisPlacement {
  const { top, bottom } = getFrameMargins(subject.protectedBox)
  const freeSpace = Math.max(top, bottom)
  const { headroom } = PLACEMENT_LIMITS[classifyMargin(context, subject, 'top')]
  const targetTop = clampNumber(top, TARGET_HEADROOM.min, headroom - TARGET_HEADROOM.belowLimit)
  const shift = Math.min(targetTop - top, bottom - TARGET_MARGIN)
  const isCutOff = Math.min(top, bottom) < 0
  if (isCutOff) return { shift, freeSpace, fault: classifyHeadCut(freeSpace), isCutOff }
  return { shift, freeSpace, fault: subject.extent.y > headroom ? 'excess_space' : null, isCutOff }
}

function measureAxisPlacement(
  context: CueContext,
  subject: FramedSubject,
  axis: keyof typeof AXIS_EDGES
): AxisPlacement {
  const { label, protectedBox, headBox } = subject
  const margins = getFrameMargins(protectedBox)
  const [nearEdge, farEdge] = [...AXIS_EDGES[axis]].sort(
    (first, second) => margins[first] - margins[second]
  )
  const freeSpace = margins[farEdge]
  const offset = (freeSpace - margins[nearEdge]) / 2
  const limits = PLACEMENT_LIMITS[classifyMargin(context, subject, farEdge)]
  const idealDistance = Math.max(offset - limits.targetOffset, TARGET_MARGIN - margins[nearEdge])
  // The size of a hidden part is an estimate, so `freeSpace` limits the distance too.
  const distance = Math.max(0, Math.min(idealDistance, offset, freeSpace - TARGET_MARGIN))
  const shift = nearEdge === AXIS_EDGES[axis][0] ? distance : -distance
  const isCutOff = margins[nearEdge] < 0

  if (headBox && AXIS_EDGES[axis].some((edge) => getFrameMargins(headBox)[edge] < 0)) {
    return { shift, freeSpace, fault: classifyHeadCut(freeSpace), isCutOff }
  }
  // Only a `document` can be oversized here, because any other subject may be a deliberate
  // close-up.
  const isOversized = label === 'document' && freeSpace < 0
  if (isOversized) return { shift, freeSpace, fault: 'oversized', isCutOff }
  const isExcessive = isCutOff ? freeSpace > limits.freeSpace : offset > limits[axis]
  return { shift, freeSpace, fault: isExcessive ? 'excess_space' : null, isCutOff }
}

function classifyHeadCut(freeSpace: number): AxisPlacement['fault'] {
  return freeSpace < MIN_AIM_SPACE ? 'oversized' : 'head_cut'
}

/** Classifies the area between `subject` and `edge`. For a pet, the result is never `detailed`. */
function classifyMargin(
  context: CueContext,
  subject: FramedSubject,
  edge: FrameEdge
): keyof typeof PLACEMENT_LIMITS {
  if (hasSceneryBackdrop(context, subject)) return 'scenery'
  const detailFraction = measureMarginDetail(context.metrics.thumbnail, subject.extent, edge)
  if (detailFraction < DETAIL_FRACTION.maxEmpty) return 'empty'
  // An `object` is often one of many in the frame, so it gets the widest limits.
  if (subject.label === 'object') return 'scenery'
  const isDetailed = !isPetLabel(subject.label) && detailFraction >= DETAIL_FRACTION.minBusy
  return isDetailed ? 'detailed' : 'clutter'
}
