import { getRectArea } from '../../geometry/rect'
import { clampNumber } from '../../math'
import { evaluateNetwork } from '../../neural-network'
import type { Subject } from '../scene-analysis'
import { extractExposureFeatures } from './exposure-features'
import exposureNetworks from './exposure-network.json'
import {
  CLIPPING_LEVEL,
  getNearWhiteFraction,
  getFractionAbove,
  getFractionBelow,
  getQuantile,
  getQuantileEv,
  type Histogram,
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
/** The brightest 3% of a subject are glints and teeth, which may clip. */
const HIGHLIGHT_QUANTILE = 0.97
/** By how many levels an undetected subject must outshine its surround, as a window does not. */
const MIN_SPOTLIGHT_CONTRAST = 60
/** A few lamps or glints count as the white point with this discount. */
const SMALL_LIGHT_DISCOUNT_EV = 0.7
/** Real backlit scenes lose more of their ground to shadow than the relit training photos do. */
const DARK_GROUND_PENALTY_EV = 0.7
const MAX_SHADOW_LEVEL = 60
/** Level of the darkest fifth of the surround, and clipped fractions of the subject. */
const WHITE_BACKDROP = { minLevel: 200, maxClippedFocus: 0.1, maxClippedColor: 0.05 }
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
  return getQuantileEv(maxChannel, HIGHLIGHT_QUANTILE) + getClippingExcessEv(luma)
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
    (tonesWithoutSubject ? (1 - weight) * evaluateNetworks(tonesWithoutSubject, null) : 0) -
    DARK_GROUND_PENALTY_EV * getFractionBelow(tones.groundLevels, MAX_SHADOW_LEVEL)
  return Math.max(Math.min(errorEv, getMaxErrorEv(tones, subject)), getMinErrorEv(tones, subject))
}

function getSubjectWeight(subject: Subject | null): number {
  if (!subject) return 1
  const { box, label } = subject
  const { min, max } = WEIGHTED_SUBJECT_SIZES
  const sizeWeight = clampNumber((Math.sqrt(getRectArea(box)) - min) / (max - min), 0, 1)
  return label === 'object' ? MAX_OBJECT_WEIGHT * sizeWeight : sizeWeight
}

function evaluateNetworks(tones: FrameTones, subject: Subject | null): number {
  const { monotonicFeatures, contextFeatures } = extractExposureFeatures(tones, subject)
  const features = [...monotonicFeatures, ...contextFeatures]
  const sumEv = exposureNetworks.reduce(
    (sum, network) => sum + evaluateNetwork(network, features),
    0
  )
  return sumEv / exposureNetworks.length
}

/** A frame is too bright only as far as it clips, and too dark by at least its unused range. */
function getMaxErrorEv(tones: FrameTones, subject: Subject | null): number {
  const { frameTone, subjectTone, bodyTone } = tones
  const whitePointEv = Math.max(
    getQuantileEv(frameTone.maxChannel, 0.98),
    getQuantileEv(frameTone.maxChannel, 0.998) - SMALL_LIGHT_DISCOUNT_EV,
    getQuantileEv(subjectTone.maxChannel, 0.5)
  )
  // A vivid color clips in one channel at the right exposure too.
  const channelWeight = 1 - tones.highlights.saturation
  const excessEv = Math.max(
    getClippingExcessEv(frameTone.luma) + channelWeight * getClippingExcessEv(frameTone.maxChannel),
    getClippingExcessEv(subjectTone.maxChannel),
    getClippingExcessEv(bodyTone.maxChannel)
  )
  return whitePointEv + (subject && isOnWhiteBackdrop(tones) ? 0 : excessEv)
}

/** A backdrop clips in all channels, whereas an overexposed subject clips in one channel first. */
function isOnWhiteBackdrop({ surroundLevels, subjectTone, bodyTone }: FrameTones): boolean {
  const { minLevel, maxClippedFocus, maxClippedColor } = WHITE_BACKDROP
  return (
    getQuantile(surroundLevels, 0.2) >= minLevel &&
    getNearWhiteFraction(subjectTone.maxChannel) < maxClippedFocus &&
    getNearWhiteFraction(bodyTone.maxChannel) - getNearWhiteFraction(bodyTone.luma) <
      maxClippedColor
  )
}

/** Highlights in a box belong to the subject only if nothing around the box is as bright. */
function getMinErrorEv(tones: FrameTones, subject: Subject | null): number {
  const { frameTone, bodyTone, surroundLevels } = tones
  if (hasIsolatedLight(tones, subject)) {
    const litFraction = getFractionAbove(frameTone.luma, MAX_UNLIT_LEVEL)
    const medianEv = getQuantileEv(frameTone.luma, 1 - litFraction / 2)
    return medianEv + getClippingExcessEv(frameTone.luma, litFraction)
  }
  const contrast = getQuantile(bodyTone.maxChannel, 0.9) - getQuantile(surroundLevels, 0.995)
  if (subject) return contrast > 0 ? getHighlightErrorEv(bodyTone) : -Infinity
  // What clips without a subject may be a flame, so it is neither brightened nor dimmed.
  return contrast > MIN_SPOTLIGHT_CONTRAST ? Math.min(0, getHighlightErrorEv(bodyTone)) : -Infinity
}

/** `areaFraction` is the part of the samples that is judged, which includes every clipped one. */
function getClippingExcessEv(levels: Histogram, areaFraction = 1): number {
  return (
    FULLY_CLIPPED_EXCESS_EV * Math.sqrt(getFractionAbove(levels, CLIPPING_LEVEL) / areaFraction)
  )
}
