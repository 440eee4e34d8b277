import {
  clipRectToFrame,
  getBoundingRect,
  getFrameMargins,
  getRectCenter,
} from '../../geometry/rect'
import type { FrameEdge, NormalizedRect } from '../../geometry/types'
import { clampNumber } from '../../math'
import { estimateSubjectExtent } from '../subject-extent'
import { findKeypoint, getHeadBox, listSubjectFaces } from './body-geometry'
import type { CueContext } from './cue-context'
import { getFramingTarget, isWideView, type FramingTarget } from './framing-targets'
import { findHorizon } from './level-rule'
import { listCompanionBoxes } from './pet-companions'

/** All distances are fractions of the frame. */
const TARGET_MARGIN = 0.08
const HEADROOM = { min: -0.015, afterCut: 0.1, afterExcess: 0.18, max: 0.36 }
/** A close-up may crop the hair, so a face that is this far down is not lowered for headroom. */
const MAX_CUT_FACE_CENTER_Y = 0.3
/** In face heights. A taller visible body is framed whole, and a shorter one by its head. */
const MIN_FULL_LENGTH = 6
/** The pose model puts a joint that is outside the frame on its edge. */
const MAX_VISIBLE_JOINT_Y = 0.93

export interface AxisPlacement {
  /** How far the subject must move to its target; positive is right or down. */
  shift: number
  /** False for a subject that is off its target but placed well enough to be left alone. */
  isFaulty: boolean
  isCutOff: boolean
}

export interface SubjectPlacement {
  /** The part of the picture that the guide marks. */
  box: NormalizedRect
  x: AxisPlacement
  y: AxisPlacement
  /** Whether the subject is cut off and no change of aim would fit it in. */
  isOversized: boolean
}

const ON_TARGET: AxisPlacement = { shift: 0, isFaulty: false, isCutOff: false }

/** Null when the frame has neither a subject nor a horizon to place. */
export function measureSubjectPlacement(context: CueContext): SubjectPlacement | null {
  const { subject, subjectExtent, sceneType } = context
  const target = getFramingTarget(sceneType)
  if (isWideView(sceneType)) return measureHorizonPlacement(context, target)
  if (!subject) return measurePeripheralPetPlacement(context)
  // A tap is the only way to locate an unrecognised object. In another scene it only sets focus.
  if (!subjectExtent) return sceneType === 'other' ? measureBoxPlacement(subject.box, target) : null
  if (subject.label === 'person' || subject.label === 'group') {
    return measurePeoplePlacement(context, subjectExtent, target)
  }
  const cutEdgeCount = Object.values(getFrameMargins(subjectExtent)).filter(
    (margin) => margin < 0
  ).length
  // A page is located by its brightness, and a region that reaches three edges is often just light.
  if (subject.label === 'document' && cutEdgeCount >= 3) return null
  // The same box around food is the plate or the table, so the main dish is placed instead.
  const extent =
    subject.label === 'food' && cutEdgeCount >= 3
      ? estimateSubjectExtent(subject.focusBox)
      : subjectExtent
  const companionExtents = listCompanionBoxes(context).map((box) => estimateSubjectExtent(box))
  const placement = measureBoxPlacement(getBoundingRect([extent, ...companionExtents]), target)
  // A close-up of a pet, a dish or an object is a style. A page without its edges loses text.
  return { ...placement, isOversized: placement.isOversized && subject.label === 'document' }
}

/** A pet at the frame's edge is detected, but is too small a part of it to decide the scene type. */
function measurePeripheralPetPlacement({ sceneAnalysis }: CueContext): SubjectPlacement | null {
  const pet = sceneAnalysis?.candidateSubjects.find(
    ({ label }) => label === 'dog' || label === 'cat'
  )
  return pet ? measureBoxPlacement(estimateSubjectExtent(pet.box), getFramingTarget('pet')) : null
}

function measureHorizonPlacement(
  context: CueContext,
  { maxOffset, targetOffset }: FramingTarget
): SubjectPlacement | null {
  const horizon = findHorizon(context)
  if (!horizon) return null
  const offset = horizon.centerY - 0.5
  const shift = clampNumber(offset, -targetOffset, targetOffset) - offset
  return {
    box: { x: 0, y: horizon.centerY, width: 1, height: 0 },
    x: ON_TARGET,
    y: { shift, isFaulty: Math.abs(offset) > maxOffset, isCutOff: false },
    isOversized: false,
  }
}

function measurePeoplePlacement(
  context: CueContext,
  extent: NormalizedRect,
  target: FramingTarget
): SubjectPlacement {
  const body = measureBoxPlacement(extent, target)
  const margins = getFrameMargins(extent)
  const faceBoxes = listSubjectFaces(context).map(({ box }) => box)
  // A portrait may end anywhere above the knees. Below them the feet look cut off.
  const hasLegs = (['leftKnee', 'rightKnee'] as const).every(
    (name) => (findKeypoint(context, name)?.y ?? Infinity) < MAX_VISIBLE_JOINT_Y
  )
  const bodyY = hasLegs || margins.bottom >= 0 ? body.y : measureExcessHeadroom(margins.top)
  if (faceBoxes.length === 0) return { ...body, y: bodyY, isOversized: false }

  const headsBox = getBoundingRect(faceBoxes.map(getHeadBox))
  const headMargins = getFrameMargins(headsBox)
  const isPortrait =
    faceBoxes.length === 1 && clipRectToFrame(extent).height < MIN_FULL_LENGTH * faceBoxes[0].height
  // Arms may leave a portrait. The body's centre is included for someone who leans or reclines.
  const portraitBox = getBoundingRect([headsBox, { ...getRectCenter(extent), width: 0, height: 0 }])
  const headroom = margins.top < 0 ? measureMissingHeadroom(faceBoxes) : ON_TARGET
  const isGroupTooWide =
    faceBoxes.length > 1 &&
    Math.min(headMargins.left, headMargins.right) < 0 &&
    Math.max(margins.left, margins.right) < TARGET_MARGIN
  return {
    box: isPortrait ? faceBoxes[0] : extent,
    x: isPortrait ? measureAxisPlacement(portraitBox, ['left', 'right'], target) : body.x,
    y: headroom.shift > Math.max(0, bodyY.isFaulty ? bodyY.shift : 0) ? headroom : bodyY,
    isOversized: isGroupTooWide || (hasLegs && margins.bottom < 0 && headMargins.top < 0),
  }
}

function measureMissingHeadroom(faceBoxes: readonly NormalizedRect[]): AxisPlacement {
  const topFaceBox = faceBoxes.reduce((first, second) => (second.y < first.y ? second : first))
  const headroom = getHeadBox(topFaceBox).y
  return {
    shift: Math.max(0, HEADROOM.afterCut - headroom),
    isFaulty: headroom < HEADROOM.min && getRectCenter(topFaceBox).y < MAX_CUT_FACE_CENTER_Y,
    isCutOff: headroom < 0,
  }
}

function measureExcessHeadroom(headroom: number): AxisPlacement {
  const shift = Math.min(0, HEADROOM.afterExcess - headroom)
  return { shift, isFaulty: headroom > HEADROOM.max, isCutOff: false }
}

function measureBoxPlacement(box: NormalizedRect, target: FramingTarget): SubjectPlacement {
  const { left, top, right, bottom } = getFrameMargins(box)
  return {
    box,
    x: measureAxisPlacement(box, ['left', 'right'], target),
    y: measureAxisPlacement(box, ['top', 'bottom'], target),
    isOversized:
      (Math.max(left, right) < 0 && Math.min(top, bottom) > TARGET_MARGIN) ||
      (Math.max(top, bottom) < 0 && Math.min(left, right) > TARGET_MARGIN),
  }
}

function measureAxisPlacement(
  box: NormalizedRect,
  [startEdge, endEdge]: readonly [FrameEdge, FrameEdge],
  { maxOffset, targetOffset, maxFreeSpace }: FramingTarget
): AxisPlacement {
  const margins = getFrameMargins(box)
  const nearEdge = margins[startEdge] < margins[endEdge] ? startEdge : endEdge
  const nearMargin = margins[nearEdge]
  const freeSpace = Math.max(margins[startEdge], margins[endEdge])
  const offset = (freeSpace - nearMargin) / 2
  const idealDistance = Math.max(offset - targetOffset, TARGET_MARGIN - nearMargin)
  // The size of a hidden part is an estimate, so the visible side limits the distance too.
  const distance = Math.max(0, Math.min(idealDistance, offset, freeSpace - TARGET_MARGIN))
  const isCutOff = nearMargin < 0
  return {
    shift: nearEdge === startEdge ? distance : -distance,
    isFaulty: isCutOff ? freeSpace > maxFreeSpace[nearEdge] : offset > maxOffset,
    isCutOff,
  }
}
