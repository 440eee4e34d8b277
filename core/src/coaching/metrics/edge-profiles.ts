import { getPixelBounds } from '../../geometry/rect'
import type { NormalizedRect, PixelSize, RgbaImage } from '../../geometry/types'
import { clampNumber } from '../../math'
import { getLuma, getPackedPixels, type Thumbnail } from './thumbnail'

/** The luma along a short line across one edge. Every value is in luma levels. */
export interface EdgeProfile {
  minLevel: number
  amplitude: number
  /** The largest first difference. Over `amplitude` it is the inverse of the edge's width. */
  slope: number
  /** The largest second difference, which a slight blur lowers more than `slope`. */
  curvature: number
  /** Between the two ends: near `amplitude` for an outline, and near 0 for a wire or a hair. */
  endDifference: number
}

export interface EdgeSearch {
  region: NormalizedRect
  /** Cells on each axis. A cell supplies one edge, so that no single object supplies them all. */
  gridSize: number
  /** In each direction, the strongest of this many cells are measured. */
  maxEdgeCount: number
}

/** Thumbnail indices of each cell's top left corner, and of its samples relative to that. */
interface SearchGrid {
  cellIndices: number[]
  sampleOffsets: number[]
}

/** The offset to the next pixel. */
interface ScanDirection {
  x: number
  y: number
}

const SCAN_DIRECTIONS: readonly ScanDirection[] = [
  { x: 1, y: 0 },
  { x: 0, y: 1 },
  { x: 1, y: 1 },
  { x: -1, y: 1 },
]
const PROFILE_RADIUS_PX = 6
/** The slope is taken near the center only, where the profile contains both sides of the edge. */
const SLOPE_RADIUS_PX = 4
const MAX_SAMPLES_PER_CELL = 13
const GOLDEN_RATIO = (1 + Math.sqrt(5)) / 2
/** A candidate packs a squared difference above a thumbnail index, and so sorts as a number. */
const INDEX_BIT_COUNT = 14
const INDEX_MASK = (1 << INDEX_BIT_COUNT) - 1
/** Clipping hides most of a lamp's rise, so even its blurred disc or trail has a narrow edge. */
export const MIN_CLIPPED_LEVEL = 235

/**
 * Returns the profiles along the two axes and then the two diagonals, each list of one length. Edges
 * are located on `thumbnail`, so that only a few percent of the pixels of `frame` are read.
 */
export function measureEdgeProfiles(
  frame: RgbaImage,
  thumbnail: Thumbnail,
  search: EdgeSearch
): EdgeProfile[][] {
  const { width, height } = frame
  const pixels = getPackedPixels(frame)
  const strideX = width / thumbnail.width
  const strideY = height / thumbnail.height
  const margin = Math.ceil(PROFILE_RADIUS_PX / Math.min(strideX, strideY)) + 2
  const grid = createSearchGrid(thumbnail, search, margin)

  return findEdgeCandidates(thumbnail, grid).map((candidates, directionIndex) => {
    const direction = SCAN_DIRECTIONS[directionIndex]
    return Array.from(candidates.sort().subarray(-search.maxEdgeCount), (candidate) => {
      const index = candidate & INDEX_MASK
      const x = ((index % thumbnail.width) + (1 + direction.x) / 2) * strideX
      const y = (((index / thumbnail.width) | 0) + (1 + direction.y) / 2) * strideY
      return measureEdgeProfile(pixels, width, (y | 0) * width + (x | 0), direction)
    })
  })
}

function createSearchGrid(
  size: PixelSize,
  { region, gridSize }: EdgeSearch,
  margin: number
): SearchGrid {
  const divideSpan = (start: number, end: number, limit: number): [number[], number] => {
    const first = Math.max(start, margin)
    const length = Math.min(end, limit - margin) - first
    const cellCount = clampNumber(length, 0, gridSize)
    const starts = Array.from(
      { length: cellCount },
      (_, index) => first + Math.floor((index * length) / cellCount)
    )
    return [starts, Math.floor(length / Math.max(1, cellCount))]
  }
  const { left, top, right, bottom } = getPixelBounds(region, size)
  const [columns, cellWidth] = divideSpan(left, right, size.width)
  const [rows, cellHeight] = divideSpan(top, bottom, size.height)
  const sampleCount = Math.min(MAX_SAMPLES_PER_CELL, cellWidth * cellHeight)
  return {
    cellIndices: rows.flatMap((row) => columns.map((column) => row * size.width + column)),
    // In a Fibonacci lattice, a straight edge at any angle passes near a sample.
    sampleOffsets: Array.from({ length: sampleCount }, (_, index) => {
      const row = Math.floor((index / sampleCount) * cellHeight)
      return row * size.width + Math.floor(((index * GOLDEN_RATIO) % 1) * cellWidth)
    }),
  }
}

/** For each of `SCAN_DIRECTIONS` and each cell, the largest luma difference and where it starts. */
function findEdgeCandidates(
  { luma, maxChannel, width }: Thumbnail,
  { cellIndices, sampleOffsets }: SearchGrid
): Int32Array[] {
  const candidates = SCAN_DIRECTIONS.map(() => new Int32Array(cellIndices.length))
  // Without a JIT, local variables and unrolled directions make this loop much faster.
  const shift = INDEX_BIT_COUNT
  const clippedLevel = MIN_CLIPPED_LEVEL
  cellIndices.forEach((cellIndex, position) => {
    let horizontal = 0
    let vertical = 0
    let falling = 0
    let rising = 0
    let isClipped = false
    for (let sampleIndex = sampleOffsets.length; sampleIndex-- > 0;) {
      const index = cellIndex + sampleOffsets[sampleIndex]
      if (maxChannel[index] > clippedLevel) isClipped = true
      const level = luma[index]
      const right = luma[index + 1] - level
      const down = luma[index + width] - level
      const diagonal = luma[index + width + 1] - level
      let candidate = ((right * right) << shift) | index
      if (candidate > horizontal) horizontal = candidate
      candidate = ((down * down) << shift) | index
      if (candidate > vertical) vertical = candidate
      candidate = ((diagonal * diagonal) << shift) | index
      if (candidate > falling) falling = candidate
      candidate = (((down - right) * (down - right)) << shift) | (index + 1)
      if (candidate > rising) rising = candidate
    }
    candidates[0][position] = isClipped ? demoteCandidate(horizontal) : horizontal
    candidates[1][position] = isClipped ? demoteCandidate(vertical) : vertical
    candidates[2][position] = isClipped ? demoteCandidate(falling) : falling
    candidates[3][position] = isClipped ? demoteCandidate(rising) : rising
  })
  return candidates
}

/** Quarters the difference, so that at night the lamps do not supply every measured edge. */
function demoteCandidate(candidate: number): number {
  return ((candidate >> 4) & ~INDEX_MASK) | (candidate & INDEX_MASK)
}

/** `pixels` are packed, so red and blue add in one operation. */
function measureEdgeProfile(
  pixels: Int32Array,
  width: number,
  centerIndex: number,
  direction: ScanDirection
): EdgeProfile {
  const stride = direction.y * width + direction.x
  const lateralStride = direction.x * width - direction.y
  const slopeRadius = SLOPE_RADIUS_PX
  const slopeStart = -slopeRadius
  const radius = PROFILE_RADIUS_PX
  let firstLevel = -1
  let minimum = 4 * 255
  let maximum = 0
  let squaredSlope = 0
  let squaredCurvature = 0
  let previousLevel = 0
  let previousDifference = 0
  let index = centerIndex - radius * stride
  for (let position = -radius; position <= radius; ++position, index += stride) {
    // A [1, 2, 1] filter along the edge lowers noise without widening the edge.
    const before = pixels[index - lateralStride]
    const pixel = pixels[index]
    const after = pixels[index + lateralStride]
    const redBlue = (before & 0xff00ff) + (pixel & 0xff00ff) * 2 + (after & 0xff00ff)
    const green = (before & 0xff00) + (pixel & 0xff00) * 2 + (after & 0xff00)
    const level = getLuma(redBlue & 0xffff, green >> 8, redBlue >> 16)
    if (level < minimum) minimum = level
    if (level > maximum) maximum = level
    const difference = level - previousLevel
    if (position > slopeStart && position <= slopeRadius) {
      const change = difference - previousDifference
      if (difference * difference > squaredSlope) squaredSlope = difference * difference
      if (change * change > squaredCurvature) squaredCurvature = change * change
    } else if (firstLevel < 0) firstLevel = level
    previousLevel = level
    previousDifference = difference
  }
  return {
    minLevel: minimum / 4,
    amplitude: (maximum - minimum) / 4,
    slope: Math.sqrt(squaredSlope) / 4,
    curvature: Math.sqrt(squaredCurvature) / 4,
    endDifference: Math.abs(previousLevel - firstLevel) / 4,
  }
}
