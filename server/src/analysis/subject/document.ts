import { createImageSampler } from '@smidge/core/coaching/metrics/image-sampler'
import { readThumbnail } from '@smidge/core/coaching/metrics/thumbnail'
import type { NormalizedRect, RgbaImage } from '@smidge/core/geometry/types'

/** Of the bright pixels, the fraction on each side that may lie outside the page, such as glare. */
const OUTLIER_FRACTION = 0.01

/** Bounds the pixels whose luma is above the midpoint of the 0.1 and 0.95 quantiles. */
export function locateDocument(image: RgbaImage): NormalizedRect {
  const { luma, width, height } = readThumbnail(createImageSampler(image))
  const sortedLuma = luma.toSorted()
  const getQuantile = (fraction: number): number => sortedLuma[Math.floor(fraction * luma.length)]
  const threshold = (getQuantile(0.1) + getQuantile(0.95)) / 2
  const columnCounts = new Uint32Array(width)
  const rowCounts = new Uint32Array(height)
  for (let index = 0; index < luma.length; index++) {
    if (luma[index] < threshold) continue
    columnCounts[index % width]++
    rowCounts[Math.floor(index / width)]++
  }
  const [x, right] = [columnCounts, columnCounts.toReversed()].map(measureMargin)
  const [y, bottom] = [rowCounts, rowCounts.toReversed()].map(measureMargin)
  return { x, y, width: 1 - x - right, height: 1 - y - bottom }
}

/** The leading fraction of `counts` that holds only outliers. */
function measureMargin(counts: Uint32Array): number {
  let remainingCount = OUTLIER_FRACTION * counts.reduce((sum, count) => sum + count, 0)
  return counts.findIndex((count) => (remainingCount -= count) <= 0) / counts.length
}
