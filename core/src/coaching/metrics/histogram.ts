export const LEVEL_COUNT = 256

/** Distribution of 8-bit levels. */
export interface Histogram {
  /** Element `level` is the number of samples at or below that level. */
  cumulativeCounts: Uint32Array
  sampleCount: number
}

export function createHistogram(levelCounts: ArrayLike<number>): Histogram {
  const cumulativeCounts = new Uint32Array(LEVEL_COUNT)
  let sampleCount = 0
  for (let level = 0; level < LEVEL_COUNT; level++) {
    sampleCount += levelCounts[level]
    cumulativeCounts[level] = sampleCount
  }
  return { cumulativeCounts, sampleCount }
}

/** Fraction of samples strictly below `level`, an integer in [1, 255]. */
export function getFractionBelow(histogram: Histogram, level: number): number {
  return histogram.cumulativeCounts[level - 1] / histogram.sampleCount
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
