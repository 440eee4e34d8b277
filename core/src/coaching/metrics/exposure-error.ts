import { getRectArea } from '../../geometry/rect'
import { clampNumber } from '../../math'
import { evaluateEnsemble } from '../../neural-network'
import type { Subject } from '../scene-analysis'
import { extractExposureFeatures } from './exposure-features'
import exposureNetworks from './exposure-network.json'
import {
  getClippedFraction,
  getNearWhiteFraction,
  getFractionAbove,
  getFractionBelow,
  getQuantile,
  getQuantileEv,
} from './histogram'
import type { Thumbnail } from './thumbnail'
import {
  brightenTones,
  measureSubjectTones,
  measureTones,
  type FrameTones,
  type ToneMetrics,
} from './tones'

/** The square root of the box's area, over which the subject's weight rises from 0 to 1. */
const SUBJECT_WEIGHT_SIZE_RANGE = { min: 0.15, max: 0.35 }
/** Weight limit for the label `object`, which is often furniture and not the intended subject. */
const MAX_OBJECT_WEIGHT = 0.5
/** Clipping hides how bright a pixel is, so the excess is estimated from the clipped fraction. */
const FULLY_CLIPPED_EXCESS_EV = 2.2
/** Scales the part of an error above 1 EV, which is extrapolated and would cause overcorrection. */
const LARGE_EXCESS_WEIGHT = 0.7
/** Samples above this quantile of the subject, such as specular highlights, may clip. */
const HIGHLIGHT_QUANTILE = 0.97
/** `minContrast` is in levels over the surround. It is higher for `undetected`, to exclude windows. */
const LIT_SUBJECT = { minContrast: { detected: 20, undetected: 70 }, evPerLevel: 0.2 }
/** Metering renders snow and sand at about this level. */
export const MIN_DULL_MEDIAN_LEVEL = 118
/** Below that median, a few lamps count as the white point with this discount. */
const SMALL_LIGHT_DISCOUNT_EV = 0.7
const SHADOW_PENALTY = { maxLevel: 60, evPerFraction: 0.85, maxGroundToSurroundRatio: 1.5 }
const HIGHLIGHT_PENALTY = { minFraction: 0.15, maxFraction: 0.5, evPerFraction: 1.5 }
const VIVID_COLOR = { minLevel: 170, saturation: 0.75 }
/** Level of the darkest 30% of the surround, and clipped fractions of the subject. */
const WHITE_BACKDROP = { minLevel: 200, maxClippedFocus: 0.1, maxClippedColor: 0.03 }
const MAX_UNLIT_LEVEL = 40
/** Areas are fractions of the frame. The halo is lit, but below half of the light's peak level. */
const ISOLATED_LIGHT = { minPeakLevel: 128, minArea: 0.0003, maxArea: 0.25, maxHaloArea: 0.015 }

export interface ExposureMetrics extends FrameTones {
  /** Exposure relative to the right one for the face, else the subject, else the frame. */
  exposureErrorEv: number
  /** Measured as if no subject were detected. Null when the subject has the whole weight. */
  tonesWithoutSubject: FrameTones | null
}

export function measureExposure(thumbnail: Thumbnail, subject: Subject | null): ExposureMetrics {
  const tones = measureTones(thumbnail, subject)
  const tonesWithoutSubject =
    getSubjectWeight(subject) < 1 ? { ...tones, ...measureSubjectTones(thumbnail, null) } : null
  const exposureErrorEv = estimateErrorEv(tones, tonesWithoutSubject, subject)
  return { ...tones, tonesWithoutSubject, exposureErrorEv }
}

/** The metrics that the frame would have if it were brighter by `gainEv`. */
export function predictBrightenedMetrics(
  metrics: ExposureMetrics,
  subject: Subject | null,
  gainEv: number
): ExposureMetrics {
  const tones = brightenTones(metrics, gainEv)
  const tonesWithoutSubject =
    metrics.tonesWithoutSubject && brightenTones(metrics.tonesWithoutSubject, gainEv)
  const exposureErrorEv = estimateErrorEv(tones, tonesWithoutSubject, subject)
  return { ...tones, tonesWithoutSubject, exposureErrorEv }
}

/** Negative: the gain that is left before a color channel of `tone` clips. Positive: the excess. */
export function getHighlightErrorEv({ luma, maxChannel }: ToneMetrics): number {
  return getQuantileEv(maxChannel, HIGHLIGHT_QUANTILE) + getExcessEv(getClippedFraction(luma))
}

/** Whether the frame is black apart from something like the moon, which no detector recognizes. */
export function hasIsolatedLight({ frameTone }: FrameTones, subject: Subject | null): boolean {
  const { minPeakLevel, minArea, maxArea, maxHaloArea } = ISOLATED_LIGHT
  const peakLevel = getQuantile(frameTone.luma, 1 - minArea)
  const litFraction = getFractionAbove(frameTone.luma, MAX_UNLIT_LEVEL)
  return (
    (subject?.label ?? 'object') === 'object' &&
    peakLevel >= minPeakLevel &&
    litFraction <= maxArea &&
    litFraction - getFractionAbove(frameTone.luma, peakLevel >> 1) <= maxHaloArea
  )
}

/**
 * The networks' estimate, bounded by `getMinErrorEv` and `getMaxErrorEv` so that a frame outside
 * the training distribution does not clip.
 */
function estimateErrorEv(
  tones: FrameTones,
  tonesWithoutSubject: FrameTones | null,
  subject: Subject | null
): number {
  const weight = getSubjectWeight(subject)
  const errorEv =
    weight * evaluateNetworks(tones, subject) +
    (tonesWithoutSubject ? (1 - weight) * evaluateNetworks(tonesWithoutSubject, null) : 0) +
    getClippingPenaltyEv(tones)
  const dampedErrorEv = errorEv > 1 ? 1 + LARGE_EXCESS_WEIGHT * (errorEv - 1) : errorEv
  return Math.max(
    Math.min(dampedErrorEv, getMaxErrorEv(tones, subject)),
    getMinErrorEv(tones, subject)
  )
}

/** In [0, 1]: how far the subject, and not the whole frame, decides the exposure. */
export function getSubjectWeight(subject: Subject | null): number {
  if (!subject) return 1
  const { box, label } = subject
  const { min, max } = SUBJECT_WEIGHT_SIZE_RANGE
  const sizeWeight = clampNumber((Math.sqrt(getRectArea(box)) - min) / (max - min), 0, 1)
  return label === 'object' ? MAX_OBJECT_WEIGHT * sizeWeight : sizeWeight
}

function evaluateNetworks(tones: FrameTones, subject: Subject | null): number {
  const { monotonicFeatures, contextFeatures } = extractExposureFeatures(tones, subject)
  return evaluateEnsemble(exposureNetworks, [...monotonicFeatures, ...contextFeatures])
}

/** An offset to the networks' estimate, in proportion to the near-white and the shadow areas. */
function getClippingPenaltyEv({ frameTone, groundLevels, surroundLevels }: FrameTones): number {
  const { maxLevel, maxGroundToSurroundRatio } = SHADOW_PENALTY
  const { minFraction, maxFraction } = HIGHLIGHT_PENALTY
  // `surroundLevels` bounds this fraction, because a dark subject also lowers `groundLevels`.
  const shadowFraction = Math.min(
    getFractionBelow(groundLevels, maxLevel),
    maxGroundToSurroundRatio * getFractionBelow(surroundLevels, maxLevel)
  )
  const whiteFraction = clampNumber(
    getNearWhiteFraction(frameTone.maxChannel),
    minFraction,
    maxFraction
  )
  return (
    HIGHLIGHT_PENALTY.evPerFraction * (whiteFraction - minFraction) -
    SHADOW_PENALTY.evPerFraction * shadowFraction
  )
}

/** Upper bound of the error: the clipping excess if any, and otherwise the white point's deficit. */
function getMaxErrorEv(tones: FrameTones, subject: Subject | null): number {
  const { frameTone, subjectTone, bodyTone } = tones
  const isDaylit = getQuantile(frameTone.luma, 0.5) >= MIN_DULL_MEDIAN_LEVEL
  const whitePointEv = Math.max(
    getQuantileEv(frameTone.maxChannel, 0.98),
    isDaylit ? -Infinity : getQuantileEv(frameTone.maxChannel, 0.998) - SMALL_LIGHT_DISCOUNT_EV,
    getQuantileEv(subjectTone.maxChannel, 0.5)
  )
  if (subject && isOnWhiteBackdrop(tones, subject)) return whitePointEv
  // Saturated colors clip one channel at the correct exposure, so `vividness` discounts that.
  const hasSkinOrFur = subject && !['food', 'object', 'document'].includes(subject.label)
  const vividness = hasSkinOrFur
    ? 0
    : Math.min(1, (tones.highlights.saturation / VIVID_COLOR.saturation) ** 2)
  const listExcessesEv = ({ luma, maxChannel }: ToneMetrics): number[] =>
    [
      getClippedFraction(luma),
      getClippedFraction(maxChannel) - vividness * getFractionAbove(luma, VIVID_COLOR.minLevel),
    ].map((fraction) => getExcessEv(Math.max(0, fraction)))
  const [lumaExcessEv, channelExcessEv] = listExcessesEv(frameTone)
  const subjectExcessesEv = [subjectTone, bodyTone].flatMap(listExcessesEv)
  return whitePointEv + Math.max(lumaExcessEv + channelExcessEv, ...subjectExcessesEv)
}

/** Whether the surround clips in all channels. Clipping in one channel indicates overexposure. */
function isOnWhiteBackdrop(tones: FrameTones, subject: Subject): boolean {
  const { minLevel, maxClippedFocus, maxClippedColor } = WHITE_BACKDROP
  return (
    getSubjectWeight(subject) >= MAX_OBJECT_WEIGHT &&
    getQuantile(tones.surroundLevels, 0.3) >= minLevel &&
    getClippedFraction(tones.subjectTone.maxChannel) < maxClippedFocus &&
    [tones.frameTone, tones.bodyTone].every(
      ({ luma, maxChannel }) =>
        getClippedFraction(maxChannel) - getNearWhiteFraction(luma) < maxClippedColor
    )
  )
}

/** Lower bound of the error, from highlights of `bodyTone` that exceed `surroundLevels`. */
function getMinErrorEv(tones: FrameTones, subject: Subject | null): number {
  const { frameTone, bodyTone, surroundLevels } = tones
  if (hasIsolatedLight(tones, subject)) {
    const litFraction = getFractionAbove(frameTone.luma, MAX_UNLIT_LEVEL)
    const medianEv = getQuantileEv(frameTone.luma, 1 - litFraction / 2)
    return medianEv + getExcessEv(getClippedFraction(frameTone.luma) / litFraction)
  }
  const contrast = getQuantile(bodyTone.maxChannel, 0.9) - getQuantile(surroundLevels, 0.99)
  // `boundEv` falls linearly with `missingContrast`, so that a small pan cannot toggle a cue.
  const missingContrast = LIT_SUBJECT.minContrast[subject ? 'detected' : 'undetected'] - contrast
  const boundEv =
    getHighlightErrorEv(bodyTone) - LIT_SUBJECT.evPerLevel * Math.max(0, missingContrast)
  // Without `subject` the clipped area may be a light source, so the bound is at most 0.
  return subject ? boundEv : Math.min(0, boundEv)
}

function getExcessEv(clippedFraction: number): number {
  return FULLY_CLIPPED_EXCESS_EV * Math.sqrt(clippedFraction)
}
