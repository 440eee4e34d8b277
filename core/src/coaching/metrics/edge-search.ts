import type { PixelBounds } from './pixel-bounds'
import type { Thumbnail } from './thumbnail'

/** One pixel step. */
export interface ScanDirection {
  x: number
  y: number
}

export interface EdgeCandidate {
  /** Thumbnail index of the sample before the edge. */
  index: number
  contrast: number
}

/**
 * Finds the largest luma step along `direction` in each cell of a grid over `bounds`, strongest
 * first. The grid keeps one high-contrast object from supplying every edge. `bounds` must leave a
 * margin of one sample inside the thumbnail.
 */
export function findEdgeCandidates(
  { luma, width }: Thumbnail,
  bounds: PixelBounds,
  direction: ScanDirection,
  cellSize: number
): EdgeCandidate[] {
  const step = direction.y * width + direction.x
  const candidates: EdgeCandidate[] = []
  for (let top = bounds.top; top < bounds.bottom; top += cellSize) {
    const bottom = Math.min(top + cellSize, bounds.bottom)
    for (let left = bounds.left; left < bounds.right; left += cellSize) {
      const cellWidth = Math.min(cellSize, bounds.right - left)
      let contrast = -1
      let edgeIndex = 0
      for (let row = top; row < bottom; row++) {
        for (let index = row * width + left, end = index + cellWidth; index < end; index++) {
          let difference = luma[index + step] - luma[index]
          if (difference < 0) difference = -difference
          if (difference > contrast) {
            contrast = difference
            edgeIndex = index
          }
        }
      }
      candidates.push({ index: edgeIndex, contrast })
    }
  }
  return candidates.sort((first, second) => second.contrast - first.contrast)
}
