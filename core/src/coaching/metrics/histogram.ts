import { getPixelBounds } from '../../geometry/rect'
import type { NormalizedRect, PixelSize } from '../../geometry/types'

export const LEVEL_COUNT = 256
/** Levels above this one have lost their detail. */
const CLIPPING_LEVEL = 250
/** JPEG ringing and noise spread clipped pixels over the levels above this one. */
const NEAR_WHITE_LEVEL = 245

/** Distribution of 8-bit levels. */
export interface Histogram {
  /** Element `level` is the number of samples at or below that level. */
  cumulativeCounts: Uint32Array
  sampleCount: number
}

/** Skips rows and columns evenly, so that about `maxSampleCount` samples at most are read. */
export function measureHistogram(
  plane: Uint8Array,
  planeSize: PixelSize,
  region: NormalizedRect,
  maxSampleCount = plane.length
): Histogram {
  const { left, top, right, bottom } = getPixelBounds(region, planeSize)
  const counts = new Uint32Array(LEVEL_COUNT)
  const stride = Math.ceil(Math.sqrt(((right - left) * (bottom - top)) / maxSampleCount))
  for (let row = top; row < bottom; row += stride) {
    const end = row * planeSize.width + right
    for (let index = row * planeSize.width + left; index < end; index += stride)
      counts[plane[index]]++
  }
  return createHistogram(counts)
}

/** Accumulates `counts`, which holds the number of samples at each level, in place. */
export function createHistogram(counts: Uint32Array): Histogram {
  for (let level = 1; level < LEVEL_COUNT; level++) counts[level] += counts[level - 1]
  return { cumulativeCounts: counts, sampleCount: counts[LEVEL_COUNT - 1] }
}

/** Fraction of samples strictly above `level`, an integer in [0, 255]. */
export function getFractionAbove(histogram: Histogram, level: number): number {
  return (histogram.sampleCount - histogram.cumulativeCounts[level]) / histogram.sampleCount
}

/** Fraction of samples strictly below `level`, an integer in [1, 255]. */
export function getFractionBelow(histogram: Histogram, level: number): number {
  return histogram.cumulativeCounts[level - 1] / histogram.sampleCount
}

export function getClippedFraction(histogram: Histogram): number {
  return getFractionAbove(histogram, CLIPPING_LEVEL)
}

export function getNearWhiteFraction(histogram: Histogram): number {
  return getFractionAbove(histogram, NEAR_WHITE_LEVEL)
}

/** The lowest level with more than `fraction` of the samples at or below it. */
export function getQuantile(histogram: Histogram, fraction: number): number {
  const rank = fraction * histogram.sampleCount
  let level = 0
  for (let stride = LEVEL_COUNT / 2; stride >= 1; stride /= 2) {
    if (histogram.cumulativeCounts[level + stride - 1] <= rank) level += stride
  }
  return level
}

export function getQuantileEv(histogram: Histogram, fraction: number): number {
  return getLevelEv(getQuantile(histogram, fraction))
}

/** Light relative to white. Extending sRGB's power law to level 0 keeps the result finite. */
export function getLevelEv(level: number): number {
  return 2.4 * Math.log2((level / 255 + 0.055) / 1.055)
}
