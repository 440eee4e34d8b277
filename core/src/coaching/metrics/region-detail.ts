import { containsPoint, getFrameMargins } from '../../geometry/rect'
import type { FrameEdge, NormalizedRect } from '../../geometry/types'
import type { Thumbnail } from './thumbnail'

/** In thumbnail samples. Grass, gravel, carpet and noise average out within a cell of this size. */
const CELL_SIZE = 8
/** Luma difference between adjacent cells, relative to the frame's mean so that gain cancels out. */
const MIN_EDGE_CONTRAST = 0.12
/** In a darker frame, `MIN_EDGE_CONTRAST` of the mean would be within the noise. */
const MIN_REFERENCE_LUMA = 40

/** A wall, a lawn or a clear sky is under `maxEmpty`. A street or a mountain range is over `minBusy`. */
export const DETAIL_FRACTION = { maxEmpty: 0.25, minBusy: 0.45 }

interface CellGrid {
  columnCount: number
  rowCount: number
  meanLumas: number[]
  minEdgeDifference: number
}

/** Several rules measure regions of one thumbnail, and again on each event until the next. */
const gridCache = new WeakMap<Thumbnail, CellGrid>()

/**
 * The fraction of `region`, outside `excludedBox`, that contains the outline of something.
 * Returns null when the region is too small to measure.
 */
export function measureDetailFraction(
  thumbnail: Thumbnail,
  region: NormalizedRect,
  excludedBox: NormalizedRect | null = null
): number | null {
  const grid = gridCache.get(thumbnail) ?? createCellGrid(thumbnail)
  gridCache.set(thumbnail, grid)
  const { columnCount, rowCount, meanLumas, minEdgeDifference } = grid
  const isIncluded = meanLumas.map((_, index) => {
    const x = ((index % columnCount) + 0.5) / columnCount
    const y = (Math.floor(index / columnCount) + 0.5) / rowCount
    return containsPoint(region, { x, y }) && !(excludedBox && containsPoint(excludedBox, { x, y }))
  })
  let cellCount = 0
  let edgeCount = 0
  for (let row = 0; row < rowCount - 1; row++) {
    for (let index = row * columnCount; index < (row + 1) * columnCount - 1; index++) {
      if (!isIncluded[index] || !isIncluded[index + 1] || !isIncluded[index + columnCount]) continue
      const differenceX = Math.abs(meanLumas[index + 1] - meanLumas[index])
      const differenceY = Math.abs(meanLumas[index + columnCount] - meanLumas[index])
      cellCount++
      if (differenceX > minEdgeDifference || differenceY > minEdgeDifference) edgeCount++
    }
  }
  return cellCount === 0 ? null : edgeCount / cellCount
}

/** The detail fraction of the strip between `box` and `edge`; 0 when it is too thin to measure. */
export function measureMarginDetail(
  thumbnail: Thumbnail,
  box: NormalizedRect,
  edge: FrameEdge
): number {
  const margin = getFrameMargins(box)[edge]
  const start = edge === 'left' || edge === 'top' ? 0 : 1 - margin
  const strip =
    edge === 'left' || edge === 'right'
      ? { x: start, y: 0, width: margin, height: 1 }
      : { x: 0, y: start, width: 1, height: margin }
  return measureDetailFraction(thumbnail, strip) ?? 0
}

function createCellGrid({ width, height, luma }: Thumbnail): CellGrid {
  const columnCount = Math.floor(width / CELL_SIZE)
  const rowCount = Math.floor(height / CELL_SIZE)
  const meanLumas: number[] = []
  for (let top = 0; top < rowCount * CELL_SIZE; top += CELL_SIZE) {
    for (let left = 0; left < columnCount * CELL_SIZE; left += CELL_SIZE) {
      let sum = 0
      // A checkerboard of samples halves the cost.
      for (let y = top; y < top + CELL_SIZE; y++) {
        const rowEnd = y * width + left + CELL_SIZE
        for (let index = rowEnd - CELL_SIZE + (y & 1); index < rowEnd; index += 2)
          sum += luma[index]
      }
      meanLumas.push((2 * sum) / (CELL_SIZE * CELL_SIZE))
    }
  }
  const frameLuma = meanLumas.reduce((sum, value) => sum + value, 0) / meanLumas.length
  const minEdgeDifference = MIN_EDGE_CONTRAST * Math.max(frameLuma, MIN_REFERENCE_LUMA)
  return { columnCount, rowCount, meanLumas, minEdgeDifference }
}
