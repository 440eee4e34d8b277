import type { NormalizedRect, PixelSize } from '../../geometry/types'
import { getPixelBounds } from './patch'

const LEVEL_COUNT = 256

/** Distribution of 8-bit levels. */
export interface Histogram {
  /** Element `level` is the number of samples at or below that level. */
  cumulativeCounts: Uint32Array
  sampleCount: number
}

export function measureHistogram(
  plane: Uint8Array,
  planeSize: PixelSize,
  region: NormalizedRect
): Histogram {
  const { left, top, right, bottom } = getPixelBounds(region, planeSize)
  const counts = new Uint32Array(LEVEL_COUNT)
  for (let row = top; row < bottom; row++) {
    const end = row * planeSize.width + right
    for (let index = row * planeSize.width + left; index < end; index++) counts[plane[index]]++
  }
  for (let level = 1; level < LEVEL_COUNT; level++) counts[level] += counts[level - 1]
  return { cumulativeCounts: counts, sampleCount: counts[LEVEL_COUNT - 1] }
}

/** Fraction of samples strictly above `level`, an integer in [0, 255]. */
export function getFractionAbove(histogram: Histogram, level: number): number {
  return (histogram.sampleCount - histogram.cumulativeCounts[level]) / histogram.sampleCount
}

/** The lowest level with more than `fraction` of the samples at or below it. */
export function getQuantile(histogram: Histogram, fraction: number): number {
  const rank = fraction * histogram.sampleCount
  let level = 0
  while (level < LEVEL_COUNT - 1 && histogram.cumulativeCounts[level] <= rank) level++
  return level
}
