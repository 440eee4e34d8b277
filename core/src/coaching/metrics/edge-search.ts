import type { PixelBounds } from './patch'
import type { Thumbnail } from './thumbnail'

/** One pixel step. */
export interface ScanDirection {
  x: number
  y: number
}

/** A candidate is packed as contrast above index, which sorts without a comparison function. */
const INDEX_BIT_COUNT = 16

/**
 * Finds the largest luma step along `direction` in each cell of a grid over `bounds`, and returns
 * the thumbnail index of the sample before each of the `maxCount` largest. The grid keeps one
 * high-contrast object from supplying every edge. `bounds` must leave a margin of one sample.
 */
export function findEdgeIndices(
  { luma, width }: Thumbnail,
  bounds: PixelBounds,
  direction: ScanDirection,
  cellSize: number,
  maxCount: number
): number[] {
  const step = direction.y * width + direction.x
  const candidates: number[] = []
  for (let top = bounds.top; top < bounds.bottom; top += cellSize) {
    const bottom = Math.min(top + cellSize, bounds.bottom)
    for (let left = bounds.left; left < bounds.right; left += cellSize) {
      const cellWidth = Math.min(cellSize, bounds.right - left)
      let contrast = -1
      let edgeIndex = 0
      for (let row = top; row < bottom; row++) {
        const start = row * width + left
        const end = start + cellWidth
        // An edge spans several samples, so a checkerboard finds it at half the cost.
        for (let index = start + ((row - top) % 2); index < end; index += 2) {
          const difference = luma[index + step] - luma[index]
          if (difference > contrast || difference + contrast < 0) {
            contrast = difference < 0 ? -difference : difference
            edgeIndex = index
          }
        }
      }
      candidates.push((contrast << INDEX_BIT_COUNT) | edgeIndex)
    }
  }
  const strongestCandidates = new Int32Array(candidates).sort().subarray(-maxCount)
  return Array.from(strongestCandidates, (candidate) => candidate & ((1 << INDEX_BIT_COUNT) - 1))
}
