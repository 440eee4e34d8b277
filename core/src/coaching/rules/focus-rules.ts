import { getRectArea } from '../../geometry/rect'
import type { Cue, CueId } from '../cue'
import { isFeaturelessFrame } from '../metrics/featureless-frame'
import { getClippedFraction } from '../metrics/histogram'
import { isAnimateSubject } from '../metrics/sharpness'
import { isWideSceneType } from '../scene-analysis'
import { type CueContext, selectThreshold } from './cue-context'
import { createFocusCorrection, isSubjectTapped } from './focus-target'

/** `unmeasured` supports neither an instruction nor praise. */
type FocusStatus = 'sharp' | 'blurred' | 'unmeasured'

const BLUR_CUE_IDS: CueId[] = ['subject_motion', 'subject_defocus', 'min_focus_distance']
/** A small region has few edges, so its estimate is less precise than that of the whole frame. */
const MAX_BLUR_SIGMA_PX = { smallRegion: 1.08, wholeFrame: 0.68 }
const HYSTERESIS_FACTORS = { entry: 1, exit: 0.93 }
/** Up to this blur ratio, blur that remains after a tap is attributed to the subject's texture. */
const MAX_SOFTNESS_RATIO = { animate: 1.2, inanimate: 1.08 }
/** Beyond this error, noise or clipping raises `blurSigmaPx` for a subject that is in focus. */
const MAX_RELIABLE_ERROR_EV = 0.8
const MAX_CLIPPED_FRACTION = 0.5
/** Fainter edges, as on black fur, must be proportionally wider to count as blurred. */
const MIN_RELIABLE_EDGE_CONTRAST = 60
const MIN_SHARP_EDGE_CONTRAST = 15
const MIN_BLURRED_EDGE_DENSITY = 0.1
const MIN_STREAK_ANISOTROPY = { entry: 1.5, exit: 1.35 }
/** The limits are lower when `hasStreakedEdges` has already measured motion blur. */
const MAX_ANGULAR_SPEED_RAD_PER_S = {
  unstreaked: { entry: 0.35, exit: 0.2 },
  streaked: { entry: 0.15, exit: 0.1 },
}
/** Zoom magnifies shake. Beyond this factor even a steady hand would exceed the thresholds. */
const MAX_SHAKE_MAGNIFICATION = 2
const MAX_SUBJECT_SPEED_PER_S = { entry: 0.2, exit: 0.1 }
/** The part of the unzoomed frame that a near subject's head covers. A body counts at a fraction. */
const MIN_CLOSE_AREA = { entry: 0.18, exit: 0.12 }
const BODY_AREA_WEIGHT = 0.42
const MIN_CLOSE_BLUR_RATIO = { entry: 1.5, exit: 1 }

/** Of the subject's `focusBox`, or of the frame when there is no subject. */
export function getFocusStatus(context: CueContext): FocusStatus {
  const { metrics, subject, cameraState } = context
  const edges = metrics.subjectSharpness
  if (!edges || isFeaturelessFrame(metrics)) return 'unmeasured'
  const blurRatio = getBlurRatio(context)
  const isAnimate = subject !== null && isAnimateSubject(subject)
  const isBlurSlight = blurRatio <= MAX_SOFTNESS_RATIO[isAnimate ? 'animate' : 'inanimate']
  // Any tap counts, because focusBox can move to another head after it.
  const canRefocus = cameraState.capabilities.supportsFocusPoint && !cameraState.focusPoint
  if (blurRatio <= 1 || (isBlurSlight && !canRefocus)) {
    return edges.edgeContrast >= MIN_SHARP_EDGE_CONTRAST ? 'sharp' : 'unmeasured'
  }
  const needsExposure =
    (isAnimate && isBlurSlight) ||
    getClippedFraction(metrics.subjectTone.maxChannel) > MAX_CLIPPED_FRACTION
  const isReliable =
    !(needsExposure && Math.abs(metrics.exposureErrorEv) > MAX_RELIABLE_ERROR_EV) &&
    edges.edgeDensity >= MIN_BLURRED_EDGE_DENSITY &&
    blurRatio * edges.edgeContrast >= MIN_RELIABLE_EDGE_CONTRAST
  return isReliable ? 'blurred' : 'unmeasured'
}

/** Attributes a blur to one cause: the phone, the subject's movement, or the focus. */
export function evaluateFocusCues(context: CueContext): Cue[] {
  if (isFeaturelessFrame(context.metrics)) return []
  const { motion, subject, cameraState, latchedCueIds } = context
  const isBlurred = getFocusStatus(context) === 'blurred'
  const fault = { errorMagnitude: context.metrics.blurSigmaPx ?? 0, correction: null }
  const isStreaked = isBlurred && hasStreakedEdges(context)
  if (isCameraShaking(context, isStreaked)) {
    const errorMagnitude = motion?.angularSpeedRadPerS ?? fault.errorMagnitude
    return [{ ...fault, id: 'camera_shake', errorMagnitude }]
  }
  if (!isBlurred) return []
  if (isSubjectMoving(context)) return [{ ...fault, id: 'subject_motion' }]

  const threshold = selectThreshold(latchedCueIds, 'min_focus_distance')
  const isTooClose =
    !isStreaked &&
    getBlurRatio(context) > MIN_CLOSE_BLUR_RATIO[threshold] &&
    getUnzoomedSubjectArea(context) >= MIN_CLOSE_AREA[threshold]
  if (!cameraState.capabilities.supportsFocusPoint) {
    return [{ ...fault, id: isTooClose ? 'min_focus_distance' : 'subject_defocus' }]
  }
  const tapCue: Cue = {
    ...fault,
    id: 'subject_defocus',
    correction: createFocusCorrection(subject),
  }
  if (!isTooClose || !isSubjectTapped(context, 'box')) return [tapCue]
  // The tap may predate the blur, so `tapCue` precedes `min_focus_distance`.
  return [tapCue, { ...fault, id: 'min_focus_distance' }]
}

/** The estimated blur over the most that counts as sharp. */
function getBlurRatio({ metrics, subject, cameraState, latchedCueIds }: CueContext): number {
  const { smallRegion, wholeFrame } = MAX_BLUR_SIGMA_PX
  const area = subject ? getRectArea(subject.focusBox) : 1
  // Digital zoom magnifies the softness of a focused picture, and refocusing cannot reduce it.
  const zoomRatio = cameraState.zoomFactor / cameraState.capabilities.maxOpticalZoomFactor
  const maxSigmaPx =
    (smallRegion + area * (wholeFrame - smallRegion)) *
    Math.max(1, zoomRatio) *
    HYSTERESIS_FACTORS[selectThreshold(latchedCueIds, ...BLUR_CUE_IDS)]
  return (metrics.blurSigmaPx ?? 0) / maxSigmaPx
}

/** Whether `anisotropy` is high in both the subject and the frame, which indicates camera shake. */
function hasStreakedEdges({ metrics, latchedCueIds }: CueContext): boolean {
  const { subjectSharpness, frameSharpness } = metrics
  if (!subjectSharpness || !frameSharpness) return false
  const anisotropy = Math.sqrt(subjectSharpness.anisotropy * frameSharpness.anisotropy)
  return anisotropy > MIN_STREAK_ANISOTROPY[selectThreshold(latchedCueIds, 'camera_shake')]
}

function isCameraShaking(
  { motion, cameraState, latchedCueIds }: CueContext,
  isStreaked: boolean
): boolean {
  if (!motion) return isStreaked
  const magnification = Math.min(cameraState.zoomFactor, MAX_SHAKE_MAGNIFICATION)
  const maxSpeeds = MAX_ANGULAR_SPEED_RAD_PER_S[isStreaked ? 'streaked' : 'unstreaked']
  const maxSpeedRadPerS = maxSpeeds[selectThreshold(latchedCueIds, 'camera_shake')]
  return motion.angularSpeedRadPerS * magnification > maxSpeedRadPerS
}

function isSubjectMoving({ subject, subjectSpeedPerS, latchedCueIds }: CueContext): boolean {
  const maxSpeedPerS = MAX_SUBJECT_SPEED_PER_S[selectThreshold(latchedCueIds, 'subject_motion')]
  return subject !== null && isAnimateSubject(subject) && subjectSpeedPerS > maxSpeedPerS
}

function getUnzoomedSubjectArea({ subject, sceneType, cameraState }: CueContext): number {
  if (isWideSceneType(sceneType) && !(subject && isAnimateSubject(subject))) return 0
  // Without `subject` the area is 1, because a very near object is often undetected.
  const area = subject
    ? Math.max(
        getRectArea(subject.focusBox),
        (BODY_AREA_WEIGHT * getRectArea(subject.box)) / (subject.memberCount ?? 1)
      )
    : 1
  return area / cameraState.zoomFactor ** 2
}
