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

/** Square roots of the box's area: a passer-by has no weight against the frame, a portrait all. */
const WEIGHTED_SUBJECT_SIZES = { min: 0.15, max: 0.35 }
/** An unnamed object is often furniture in a room, and not what the user photographs. */
const MAX_OBJECT_WEIGHT = 0.5
/** Clipping hides how bright a pixel is, so the excess is estimated from the clipped fraction. */
const FULLY_CLIPPED_EXCESS_EV = 2.2
/** An excess beyond 1 EV is mostly extrapolated, and dimming too far turns white fur gray. */
const LARGE_EXCESS_WEIGHT = 0.7
/** The brightest 3% of a subject are glints and teeth, which may clip. */
const HIGHLIGHT_QUANTILE = 0.97
/** `minContrast` is in levels over the surround. An undetected subject may be a window. */
const LIT_SUBJECT = { minContrast: { detected: 20, undetected: 70 }, evPerLevel: 0.2 }
/** A few lamps or glints count as the white point with this discount. */
const SMALL_LIGHT_DISCOUNT_EV = 0.7
const LOST_SHADOWS = { maxLevel: 60, evPerFraction: 0.85, maxGroundToSurroundRatio: 1.5 }
const LOST_HIGHLIGHTS = { minFraction: 0.15, maxFraction: 0.5, evPerFraction: 1.5 }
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
 * The networks estimate the error and the measured highlights bound it, so that a picture unlike
 * the training photos still loses no detail.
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
    getLostDetailEv(tones)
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
  const { min, max } = WEIGHTED_SUBJECT_SIZES
  const sizeWeight = clampNumber((Math.sqrt(getRectArea(box)) - min) / (max - min), 0, 1)
  return label === 'object' ? MAX_OBJECT_WEIGHT * sizeWeight : sizeWeight
}

function evaluateNetworks(tones: FrameTones, subject: Subject | null): number {
  const { monotonicFeatures, contextFeatures } = extractExposureFeatures(tones, subject)
  return evaluateEnsemble(exposureNetworks, [...monotonicFeatures, ...contextFeatures])
}

/** The networks learn the gain that was applied, but a viewer also minds the area that it cost. */
function getLostDetailEv({ frameTone, groundLevels, surroundLevels }: FrameTones): number {
  const { maxLevel, maxGroundToSurroundRatio } = LOST_SHADOWS
  const { minFraction, maxFraction } = LOST_HIGHLIGHTS
  // Black fur or a dark suit also darkens the lower frame, but not the surround.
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
    LOST_HIGHLIGHTS.evPerFraction * (whiteFraction - minFraction) -
    LOST_SHADOWS.evPerFraction * shadowFraction
  )
}

/** A frame is too bright only as far as it clips, and too dark by at least its unused range. */
function getMaxErrorEv(tones: FrameTones, subject: Subject | null): number {
  const { frameTone, subjectTone, bodyTone } = tones
  const whitePointEv = Math.max(
    getQuantileEv(frameTone.maxChannel, 0.98),
    getQuantileEv(frameTone.maxChannel, 0.998) - SMALL_LIGHT_DISCOUNT_EV,
    getQuantileEv(subjectTone.maxChannel, 0.5)
  )
  if (subject && isOnWhiteBackdrop(tones, subject)) return whitePointEv
  // Vivid yellow and orange clip in one channel at the right exposure too. Skin does not.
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

/** A backdrop clips in all channels, whereas an overexposed color clips in one channel first. */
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

/** Highlights in a box belong to the subject only if nothing around the box is as bright. */
function getMinErrorEv(tones: FrameTones, subject: Subject | null): number {
  const { frameTone, bodyTone, surroundLevels } = tones
  if (hasIsolatedLight(tones, subject)) {
    const litFraction = getFractionAbove(frameTone.luma, MAX_UNLIT_LEVEL)
    const medianEv = getQuantileEv(frameTone.luma, 1 - litFraction / 2)
    return medianEv + getExcessEv(getClippedFraction(frameTone.luma) / litFraction)
  }
  const contrast = getQuantile(bodyTone.maxChannel, 0.9) - getQuantile(surroundLevels, 0.99)
  // The bound fades out, so that a small movement of the phone cannot toggle a cue.
  const missingContrast = LIT_SUBJECT.minContrast[subject ? 'detected' : 'undetected'] - contrast
  const boundEv =
    getHighlightErrorEv(bodyTone) - LIT_SUBJECT.evPerLevel * Math.max(0, missingContrast)
  // What clips without a subject may be a flame, so it is neither brightened nor dimmed.
  return subject ? boundEv : Math.min(0, boundEv)
}

function getExcessEv(clippedFraction: number): number {
  return FULLY_CLIPPED_EXCESS_EV * Math.sqrt(clippedFraction)
}
