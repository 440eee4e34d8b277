import { containsPoint, getRectCenter } from '../../geometry/rect'
import { clampNumber } from '../../math'
import type { Cue, CueId } from '../cue'
import {
  getHighlightErrorEv,
  getSubjectWeight,
  hasIsolatedLight,
  MIN_DULL_MEDIAN_LEVEL,
  predictBrightenedMetrics,
  type ExposureMetrics,
} from '../metrics/exposure-error'
import { isFeaturelessFrame } from '../metrics/featureless-frame'
import { getLevelEv, getQuantile, getQuantileEv } from '../metrics/histogram'
import { type CueContext, selectThreshold } from './cue-context'
import { createExposureCorrection, evaluateClippingCues } from './exposure-clipping-rules'
import { createFocusCorrection, isSubjectTapped } from './focus-target'

const MAX_ERROR_EV = { entry: 0.85, exit: 0.45 }
/** Brightening aims this far below an error of 0, at which the subject's highlights may clip. */
const HIGHLIGHT_MARGIN_EV = 0.2
/** Clipping hides how bright an area is. If it only just clips, a larger step turns it gray. */
const MAX_DIMMING_STEP_EV = 1.2
/** The unused range that is tolerated after dimming, so that a whole step is not reversed. */
const DIMMED_HEADROOM_EV = 0.4
/** Level of the brightest hundredth of the frame. */
const MAX_OCCLUDED_LEVEL = { entry: 32, exit: 40 }
/** A weaker detection is often a helmet or glasses, whose glints are not highlights of skin. */
const MIN_FACE_CONFIDENCE = 0.7
const MAX_NOISE_SIGMA = { entry: 4, exit: 3 }
/** Level of the brightest twentieth of the surround. A pale wall stays below it. */
const MIN_BACKLIGHT_LEVEL = 228
/**
 * Levels of the subject's 0.9 quantile. At or below `dark` it is underexposed, and from `lit` it is
 * out of shadow. Lit dark skin and black fur exceed them too.
 */
const SUBJECT_HIGHLIGHT_LEVELS = { dark: 45, lit: 120 }
/**
 * The part of an error that is ignored after the user has exposed for the subject. `dark` is below
 * the gap between the two thresholds, so that a tap that changes nothing cannot clear the cue.
 */
const BACKLIGHT_TOLERANCE_EV = { dark: 0.35, bright: 0.8 }

/** At most one fault, and a background cue for each clipping check in another direction. */
export function evaluateExposureCues(context: CueContext): Cue[] {
  const clippingCues = evaluateClippingCues(context)
  const { metrics, subject } = context
  const isFeatureless = isFeaturelessFrame(metrics) && !hasIsolatedLight(metrics, subject)
  const occlusionCue = isFeatureless && evaluateLensOcclusion(context)
  if (occlusionCue) return [occlusionCue]
  // `exposureErrorEv` is undefined for a featureless frame, so only `clippingCues` apply.
  const fault =
    isFeatureless && !subject
      ? clippingCues.at(0)
      : (evaluateExposureError(context) ?? evaluateNoise(context))
  const remarks = clippingCues
    .filter(({ id }) => !fault || (id === 'overexposure') !== (fault.id === 'overexposure'))
    .map(({ id, errorMagnitude }): Cue => ({
      id: id === 'overexposure' ? 'bright_background' : 'dark_background',
      errorMagnitude,
      correction: null,
    }))
  if (!fault) return remarks
  const isBiasExhausted = fault.id === 'underexposure' && !fault.correction
  return [isBiasExhausted ? { ...fault, id: 'low_light' } : fault, ...remarks]
}

function evaluateExposureError(context: CueContext): Cue | null {
  const { subject, cameraState, latchedCueIds } = context
  const measuredErrorEv = getFaceBoundedErrorEv(context.metrics, context)
  const errorEv = (measuredErrorEv < 0 ? limitDarkErrorEv : limitBrightErrorEv)(
    measuredErrorEv,
    context
  )
  const id = errorEv > 0 ? 'overexposure' : selectDarkCueId(context)
  const changeEv =
    errorEv < 0 ? -errorEv - HIGHLIGHT_MARGIN_EV : -Math.min(errorEv, MAX_DIMMING_STEP_EV)
  const correction =
    id === 'backlight' &&
    cameraState.capabilities.supportsMeteringPoint &&
    !isSubjectTapped(context)
      ? createFocusCorrection(subject)
      : createExposureCorrection(cameraState, changeEv)
  // Without a `correction` the cue escalates to `low_light`, so that cue's threshold applies.
  const threshold = selectThreshold(latchedCueIds, correction ? id : 'low_light')
  if (Math.abs(errorEv) <= MAX_ERROR_EV[threshold]) return null
  return {
    id,
    errorMagnitude: Math.abs(errorEv) - MAX_ERROR_EV.exit,
    correction,
    exposureCause: selectCause(context),
  }
}

/** Negative `errorEv`, reduced where brightening would undo a correction or is no longer needed. */
function limitDarkErrorEv(errorEv: number, context: CueContext): number {
  const biasEv = context.cameraState.exposureBiasEv
  if (biasEv < 0 && errorEv < -MAX_ERROR_EV.exit) {
    return clampNumber(getDimmedErrorEv(context), errorEv, 0)
  }
  // The exit condition of `backlight`: the user has acted, and the subject is out of shadow.
  if (!isBacklit(context) || (biasEv <= 0 && !isSubjectMetered(context))) return errorEv
  const shadowErrorEv = Math.min(0, getSubjectMarginEv(context, SUBJECT_HIGHLIGHT_LEVELS.lit))
  return clampNumber(shadowErrorEv, errorEv, errorEv + BACKLIGHT_TOLERANCE_EV.dark)
}

/** Areas that clip without a negative bias measure as dark, so this judges the unbiased frame. */
function getDimmedErrorEv(context: CueContext): number {
  const { metrics, subject, cameraState } = context
  const gainEv = HIGHLIGHT_MARGIN_EV - cameraState.exposureBiasEv
  const unbiasedMetrics = predictBrightenedMetrics(metrics, subject, gainEv)
  const errorEv = getFaceBoundedErrorEv(unbiasedMetrics, context) - gainEv
  if (hasIsolatedLight(unbiasedMetrics, subject)) return errorEv
  return Math.min(errorEv, getQuantileEv(metrics.frameTone.maxChannel, 0.998) + DIMMED_HEADROOM_EV)
}

/** Positive `errorEv`, reduced where dimming would give up the subject for its background. */
function limitBrightErrorEv(errorEv: number, context: CueContext): number {
  const { metrics, subject, cameraState, latchedCueIds, shownCueIds = [] } = context
  const wasShown = (cueId: CueId): boolean => [...shownCueIds, ...latchedCueIds].includes(cueId)
  // `underexposure` implies no backlight, so a background that clips after it is an overshoot.
  const isDeliberate =
    (cameraState.exposureBiasEv > 0 || isSubjectMetered(context)) &&
    (!subject || (getHighlightErrorEv(metrics.bodyTone) < 0 && !wasShown('underexposure')))
  const limitsEv = [errorEv - (isDeliberate ? BACKLIGHT_TOLERANCE_EV.bright : 0)]
  if (!subject) return Math.max(0, ...limitsEv)
  if (wasShown('backlight')) limitsEv.push(0)
  if (getSubjectWeight(subject) === 1)
    limitsEv.push(getSubjectMarginEv(context, SUBJECT_HIGHLIGHT_LEVELS.dark))
  const subjectExcessEv = getHighlightErrorEv(metrics.subjectTone)
  return clampNumber(Math.max(Math.min(...limitsEv), subjectExcessEv), 0, errorEv)
}

/** Bounds the error by `subjectTone` only for a detected face; otherwise it may contain background. */
function getFaceBoundedErrorEv(
  { exposureErrorEv, subjectTone }: ExposureMetrics,
  { subject, sceneAnalysis }: CueContext
): number {
  const isFace =
    subject &&
    sceneAnalysis?.faces.some(
      ({ box, confidence }) =>
        confidence >= MIN_FACE_CONFIDENCE && containsPoint(subject.focusBox, getRectCenter(box))
    )
  return isFace ? Math.max(exposureErrorEv, getHighlightErrorEv(subjectTone)) : exposureErrorEv
}

function getSubjectMarginEv({ metrics }: CueContext, level: number): number {
  return getQuantileEv(metrics.subjectTone.maxChannel, 0.9) - getLevelEv(level)
}

function isSubjectMetered(context: CueContext): boolean {
  const { subject, cameraState } = context
  return (
    subject !== null &&
    cameraState.capabilities.supportsMeteringPoint &&
    isSubjectTapped(context, 'box')
  )
}

/** A latched cue keeps its id, because following it brightens the surround too. */
function selectDarkCueId(context: CueContext): CueId {
  const latchedCueId = context.latchedCueIds.find(
    (id) => id === 'backlight' || id === 'underexposure'
  )
  return latchedCueId ?? (isBacklit(context) ? 'backlight' : 'underexposure')
}

function selectCause({ metrics, subject }: CueContext): Cue['exposureCause'] {
  const { luma } = metrics.frameTone
  if (hasIsolatedLight(metrics, subject)) return 'isolated_light'
  if (getQuantile(luma, 0.95) >= MIN_BACKLIGHT_LEVEL) return 'contrast'
  return getQuantile(luma, 0.5) >= MIN_DULL_MEDIAN_LEVEL ? 'dull' : undefined
}

function isBacklit({ metrics, subject }: CueContext): boolean {
  return subject !== null && getQuantile(metrics.surroundLevels, 0.95) >= MIN_BACKLIGHT_LEVEL
}

function evaluateLensOcclusion({ metrics, latchedCueIds }: CueContext): Cue | null {
  const { luma } = metrics.frameTone
  const maxLevel = MAX_OCCLUDED_LEVEL[selectThreshold(latchedCueIds, 'lens_occlusion')]
  if (getQuantile(luma, 0.99) >= maxLevel) return null
  const errorMagnitude = getLevelEv(MAX_OCCLUDED_LEVEL.exit) - getQuantileEv(luma, 0.99)
  return { id: 'lens_occlusion', errorMagnitude, correction: null }
}

function evaluateNoise({ metrics, cameraState, latchedCueIds }: CueContext): Cue | null {
  const canBrighten = createExposureCorrection(cameraState, Infinity) !== null
  const maxNoiseSigma = MAX_NOISE_SIGMA[selectThreshold(latchedCueIds, 'low_light')]
  if (canBrighten || metrics.noiseSigma <= maxNoiseSigma) return null
  // Shot noise halves with every 2 EV of additional light.
  const errorMagnitude = 2 * Math.log2(metrics.noiseSigma / MAX_NOISE_SIGMA.exit)
  return { id: 'low_light', errorMagnitude, correction: null }
}
