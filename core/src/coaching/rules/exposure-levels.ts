import type { CameraState } from '../../camera/camera-state'
import { clampNumber, decodeSrgb } from '../../math'
import type { Correction } from '../cue'
import type { FrameMetrics } from '../metrics/frame-metrics'
import { getFractionAbove, getQuantile, type Histogram } from '../metrics/histogram'
import type { Threshold } from './hysteresis'

/** A correction aims at `target`, which lies past `exit` so that an imprecise drag still clears. */
export type ExposureThreshold = Threshold | 'target'

export const MIN_EXPOSURE_STEP_EV = 0.3

const CLIPPING_LEVEL = 250
const NOISE_MARGIN_LEVELS = 3
const MAX_CLIPPED_FRACTION = { entry: 0.05, exit: 0.04, target: 0.02 }
const MAX_SHADOW_FRACTION = { entry: 0.4, exit: 0.38, target: 0.36 }
const SHADOW_LEVEL = { entry: 20, exit: 22, target: 30 }
/** Clipping hides how bright a pixel is, so the histogram's tail is assumed to be exponential. */
const EV_PER_HALVING_OF_CLIPPED_FRACTION = 1 / 3
const MIN_BIAS_CHANGE_EV = 0.05

/** At `entry`, positive exactly when more than 5% of pixels are above luma 250. */
export function getHighlightExcessEv(metrics: FrameMetrics, threshold: ExposureThreshold): number {
  return getClippingExcessEv(metrics.frameTone.luma, MAX_CLIPPED_FRACTION[threshold])
}

/** At `entry`, positive exactly when more than 40% of pixels are below luma 20. */
export function getShadowDeficitEv(metrics: FrameMetrics, threshold: ExposureThreshold): number {
  const { luma } = metrics.frameTone
  return getGainToLevelEv(luma, MAX_SHADOW_FRACTION[threshold], SHADOW_LEVEL[threshold])
}

/** How far the frame can be brightened while `overexposure` stays clear. */
export function getHighlightHeadroomEv({ frameTone }: FrameMetrics): number {
  return getClippingHeadroomEv(frameTone.luma, MAX_CLIPPED_FRACTION.exit)
}

/** The largest gain that leaves at most `maxFraction` of the samples clipped. */
export function getClippingHeadroomEv(histogram: Histogram, maxFraction: number): number {
  return getGainToLevelEv(histogram, 1 - maxFraction, CLIPPING_LEVEL - NOISE_MARGIN_LEVELS)
}

/** The change of exposure that moves a quantile to `level`; negative when it is already above. */
export function getGainToLevelEv(histogram: Histogram, fraction: number, level: number): number {
  const currentLevel = Math.max(0.5, getQuantile(histogram, fraction))
  return Math.log2(decodeSrgb(level / 255) / decodeSrgb(currentLevel / 255))
}

export function getClippedFraction(histogram: Histogram): number {
  return getFractionAbove(histogram, CLIPPING_LEVEL)
}

/** The estimated reduction of exposure that leaves `maxFraction` of the samples clipped. */
export function getClippingExcessEv(histogram: Histogram, maxFraction: number): number {
  const clippedFraction = getClippedFraction(histogram)
  return EV_PER_HALVING_OF_CLIPPED_FRACTION * Math.log2(clippedFraction / maxFraction)
}

/** Null when the lens has no exposure bias left in the direction of `changeEv`. */
export function createExposureCorrection(
  cameraState: CameraState,
  changeEv: number
): Correction | null {
  const exposureBiasEv = clampNumber(
    cameraState.exposureBiasEv + changeEv,
    cameraState.capabilities.minExposureBiasEv,
    cameraState.capabilities.maxExposureBiasEv
  )
  if (Math.abs(exposureBiasEv - cameraState.exposureBiasEv) < MIN_BIAS_CHANGE_EV) return null
  return { control: 'exposure', exposureBiasEv }
}
