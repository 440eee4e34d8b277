import type { NormalizedRect } from '../../geometry/types'
import type { Thumbnail } from './thumbnail'

const EMPTY_RECT: NormalizedRect = { x: -1, y: -1, width: 0, height: 0 }

/**
 * Indices into the planes of `thumbnail`, on a grid of `gridSize` × `gridSize` points over `region`.
 * Points outside the frame or inside `excludedBox` are omitted, so the result may be empty.
 */
export function listSampleIndices(
  { width, height }: Thumbnail,
  region: NormalizedRect,
  gridSize: number,
  excludedBox = EMPTY_RECT
): number[] {
  const indices: number[] = []
  for (let row = 0.5; row < gridSize; row++) {
    const y = region.y + (region.height * row) / gridSize
    if (y < 0 || y >= 1) continue
    const isRowExcluded = y >= excludedBox.y && y <= excludedBox.y + excludedBox.height
    const rowStart = ((y * height) | 0) * width
    for (let column = 0.5; column < gridSize; column++) {
      const x = region.x + (region.width * column) / gridSize
      const isExcluded =
        isRowExcluded && x >= excludedBox.x && x <= excludedBox.x + excludedBox.width
      if (x >= 0 && x < 1 && !isExcluded) indices.push(rowStart + ((x * width) | 0))
    }
  }
  return indices
}

/** The level of `plane` at each of `fractions`; NaN for empty `indices`, which fails every limit. */
export function getSampleQuantiles(
  plane: Uint8Array,
  indices: readonly number[],
  ...fractions: number[]
): number[] {
  const levels = new Uint8Array(indices.length)
  for (let index = 0; index < indices.length; index++) levels[index] = plane[indices[index]]
  levels.sort()
  return fractions.map((fraction) => levels[Math.floor(fraction * levels.length)] ?? NaN)
}
