import type { Cue } from '../cue'
import { isFeaturelessFrame } from '../metrics/featureless-frame'
import type { CueContext } from './cue-context'
import { evaluateBacklight, getBacklightDeficitEv } from './exposure-backlight-rule'
import { evaluateBiasRule } from './exposure-clipping-rules'
import {
  createExposureCorrection,
  getClippedFraction,
  getClippingExcessEv,
  getClippingHeadroomEv,
  getGainToLevelEv,
  getHighlightExcessEv,
  getHighlightHeadroomEv,
  getShadowDeficitEv,
  MIN_EXPOSURE_STEP_EV,
  type ExposureThreshold,
} from './exposure-levels'
import { isSubjectTapped } from './focus-target'
import { selectThreshold } from './hysteresis'

/** Levels of the brightest hundredth of the frame. 175 leaves over half the linear range unused. */
const OCCLUSION_LEVEL = { entry: 32, exit: 40 }
const WHITE_POINT_LEVEL = { entry: 175, exit: 198, target: 228 }
/** The lights of a night view cover far less than a hundredth of it. */
const WHITE_POINT_QUANTILE = { day: 0.99, night: 0.998 }
/** A frame that is below all of these is dark apart from a lamp or a small window. */
const DIM_FRAME_LEVELS = {
  median: { entry: 60, exit: 66, target: 85 },
  highlights: { entry: 145, exit: 155, target: 185 },
  nightLights: { entry: 210, exit: 225, target: 245 },
  subjectHighlights: { entry: 100, exit: 120, target: 150 },
}
const MAX_SUBJECT_CLIPPED_FRACTION = { entry: 0.2, exit: 0.12, target: 0.05 }
/** A saturated colour clips in one channel, and loses its texture, long before its luma does. */
const MAX_CHANNEL_CLIPPED_FRACTION = { entry: 0.35, exit: 0.2, target: 0.08 }
/** Metering lifts a night view towards mid-grey, which greys its sky and burns out its lights. */
const MAX_NIGHT_MEDIAN_LEVEL = { entry: 150, exit: 140, target: 115 }
const MIN_NIGHT_CLIPPED_FRACTION = { entry: 0.025, exit: 0.01, target: 0.01 }
const HIDDEN_RANGE_EV_PER_CLIPPED_FRAME = 1
const MAX_NOISE_SIGMA = { entry: 4, exit: 3 }
const MAX_NIGHT_STEP_EV = 0.7
/** Distance that a correction keeps from the entry threshold of the opposite cue. */
const OPPOSITE_CUE_MARGIN_EV = 0.1

export function evaluateExposureCues(context: CueContext): Cue[] {
  return [
    evaluateLensOcclusion(context),
    evaluateBacklight(context),
    evaluateOverexposure(context),
    evaluateUnderexposure(context) ?? evaluateNoise(context),
  ].filter((cue) => cue !== null)
}

function evaluateLensOcclusion({ metrics, latchedCueIds }: CueContext): Cue | null {
  const getDeficitEv = (level: number): number =>
    getGainToLevelEv(metrics.frameTone.luma, 0.99, level)
  const threshold = selectThreshold(latchedCueIds, 'lens_occlusion')
  if (!isFeaturelessFrame(metrics) || getDeficitEv(OCCLUSION_LEVEL[threshold]) <= 0) return null
  const errorMagnitude = getDeficitEv(OCCLUSION_LEVEL.exit)
  return { id: 'lens_occlusion', errorMagnitude, correction: null }
}

function evaluateOverexposure(context: CueContext): Cue | null {
  const { exposureBiasEv } = context.cameraState
  // Dimming far below the metered exposure would put a backlit subject back in shadow.
  const meteringLimitEv = isSubjectMetered(context)
    ? exposureBiasEv + MIN_EXPOSURE_STEP_EV
    : Infinity
  const cue = evaluateBiasRule(context, {
    id: 'overexposure',
    getErrorEv: (threshold) => getOverexposureEv(context, threshold),
    maxChangeEv: Math.min(getDimmingLimitEv(context), meteringLimitEv),
  })
  if (!cue || exposureBiasEv > MIN_EXPOSURE_STEP_EV) return cue
  return cue.errorMagnitude > meteringLimitEv ? { ...cue, correction: null } : cue
}

function isSubjectMetered(context: CueContext): boolean {
  const { metrics, subject, cameraState } = context
  return (
    subject !== null &&
    cameraState.capabilities.supportsMeteringPoint &&
    isSubjectTapped(context, 'box') &&
    getClippedFraction(metrics.subjectTone.luma) <= MAX_SUBJECT_CLIPPED_FRACTION.target &&
    getClippedFraction(metrics.subjectTone.maxChannel) <= MAX_CHANNEL_CLIPPED_FRACTION.exit
  )
}

/** How far the frame can be dimmed while `underexposure` and `backlight` stay clear. */
function getDimmingLimitEv(context: CueContext): number {
  // The more of a scene is clipped, the further its white point is above 255. Paper is uniform.
  const hiddenRangeEv =
    context.sceneType === 'document'
      ? 0
      : HIDDEN_RANGE_EV_PER_CLIPPED_FRAME * getClippedFraction(context.metrics.frameTone.luma)
  const limitEv = Math.min(
    hiddenRangeEv - getUnusedRangeEv(context, 'entry'),
    -getShadowDeficitEv(context.metrics, 'entry'),
    -getDimFrameDeficitEv(context, 'entry'),
    -getBacklightDeficitEv(context, 'entry')
  )
  return limitEv - OPPOSITE_CUE_MARGIN_EV
}

function evaluateUnderexposure(context: CueContext): Cue | null {
  // Night keeps its shadows: it is brightened by one step, or until its lights fill the range.
  const sceneLimitEv =
    context.sceneType === 'night'
      ? Math.max(MAX_NIGHT_STEP_EV, getUnusedRangeEv(context, 'target'))
      : Infinity
  const subjectHeadroomEv = context.subject
    ? getClippingHeadroomEv(context.metrics.subjectTone.luma, MAX_SUBJECT_CLIPPED_FRACTION.exit)
    : Infinity
  return evaluateBiasRule(context, {
    id: 'underexposure',
    escalationCueId: 'low_light',
    getErrorEv: (threshold) => getUnderexposureEv(context, threshold),
    maxChangeEv: Math.min(getHighlightHeadroomEv(context.metrics), subjectHeadroomEv, sceneLimitEv),
  })
}

function evaluateNoise({ metrics, cameraState, latchedCueIds }: CueContext): Cue | null {
  const canBrighten = createExposureCorrection(cameraState, MIN_EXPOSURE_STEP_EV) !== null
  const maxNoiseSigma = MAX_NOISE_SIGMA[selectThreshold(latchedCueIds, 'low_light')]
  if (canBrighten || metrics.noiseSigma <= maxNoiseSigma) return null
  // Shot noise halves with every 2 EV of additional light.
  const errorMagnitude = 2 * Math.log2(metrics.noiseSigma / MAX_NOISE_SIGMA.exit)
  return { id: 'low_light', errorMagnitude, correction: null }
}

function getOverexposureEv(
  { metrics, subject, sceneType }: CueContext,
  threshold: ExposureThreshold
): number {
  const { frameTone, subjectTone } = metrics
  const hasClippedNightLights =
    sceneType === 'night' &&
    getClippedFraction(frameTone.maxChannel) > MIN_NIGHT_CLIPPED_FRACTION[threshold]
  return Math.max(
    hasClippedNightLights
      ? -getGainToLevelEv(frameTone.maxChannel, 0.5, MAX_NIGHT_MEDIAN_LEVEL[threshold])
      : -Infinity,
    getHighlightExcessEv(metrics, threshold),
    getClippingExcessEv(frameTone.maxChannel, MAX_CHANNEL_CLIPPED_FRACTION[threshold]),
    subject
      ? getClippingExcessEv(subjectTone.luma, MAX_SUBJECT_CLIPPED_FRACTION[threshold])
      : -Infinity
  )
}

function getUnderexposureEv(context: CueContext, threshold: ExposureThreshold): number {
  const shadowDeficitEv = getShadowDeficitEv(context.metrics, threshold)
  // A blank wall has no detail to lose, and its true brightness is unknown.
  if (isFeaturelessFrame(context.metrics)) return shadowDeficitEv
  return Math.max(
    shadowDeficitEv,
    getUnusedRangeEv(context, threshold),
    getDimFrameDeficitEv(context, threshold)
  )
}

/** A small, well-lit subject on a dark background supplies the white point itself. */
function getUnusedRangeEv(
  { metrics, subject, sceneType }: CueContext,
  threshold: ExposureThreshold
): number {
  const level = WHITE_POINT_LEVEL[threshold]
  const quantile = WHITE_POINT_QUANTILE[sceneType === 'night' ? 'night' : 'day']
  return Math.min(
    getGainToLevelEv(metrics.frameTone.maxChannel, quantile, level),
    subject ? getGainToLevelEv(metrics.subjectTone.maxChannel, 0.95, level) : Infinity
  )
}

function getDimFrameDeficitEv(context: CueContext, threshold: ExposureThreshold): number {
  const { frameTone, subjectTone } = context.metrics
  const { median, highlights, nightLights, subjectHighlights } = DIM_FRAME_LEVELS
  return Math.min(
    getGainToLevelEv(frameTone.maxChannel, 0.5, median[threshold]),
    getGainToLevelEv(frameTone.maxChannel, 0.9, highlights[threshold]),
    // An underexposed frame can be classified as night, but has no lights that fill the range.
    context.sceneType === 'night'
      ? getGainToLevelEv(frameTone.maxChannel, WHITE_POINT_QUANTILE.night, nightLights[threshold])
      : Infinity,
    context.subject
      ? getGainToLevelEv(subjectTone.maxChannel, 0.95, subjectHighlights[threshold])
      : Infinity
  )
}
