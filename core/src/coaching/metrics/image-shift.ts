import type { NormalizedPoint, NormalizedRect } from '../../geometry/types'
import { clampNumber } from '../../math'
import type { Thumbnail } from './thumbnail'

/** As a fraction of the frame. */
const MAX_SHIFT = 0.4
const MIN_OVERLAP_FRACTION = 0.6
/** The search runs outward from 0 and ends at a peak this high, so stripes cannot alias. */
const EARLY_EXIT_CORRELATION = 0.95
const MIN_CORRELATION = 0.7
/** Local contrasts of two unrelated pictures correlate far less than their levels do. */
const MIN_CONTRAST_CORRELATION = 0.5
/** In samples. Smaller shifts are interpolation error, which would accumulate. */
const MIN_SHIFT = 0.1
const PROFILE_STRIDE = 2
const VERIFICATION_STRIDE = 6
/** Blocks are compared, because a shift of half a sample changes every sample of a fine texture. */
const BLOCK_SIZE = 4
/** A true shift aligns the frames at least this much better than its reverse does. */
const MAX_MISMATCH_RATIO = 0.85

type Axis = 'x' | 'y'
/** Sample indices; the end is exclusive. */
type Span = readonly [start: number, end: number]
type Bounds = Record<Axis, Span>

interface Match {
  shift: number
  correlation: number
}

/**
 * How far the content of `region` moved between two thumbnails of one size, in frame fractions.
 * It aligns their row and column sums, which costs far less than a search in two dimensions.
 * Null when `current` does not show that content.
 */
export function estimateImageShift(
  previous: Thumbnail,
  current: Thumbnail,
  region: NormalizedRect
): NormalizedPoint | null {
  const { width, height } = current
  const bounds: Bounds = {
    x: getSpan(region.x, region.width, width),
    y: getSpan(region.y, region.height, height),
  }
  const matchAxis = (axis: Axis, crossShift: number): Match => {
    const offset = Math.round(crossShift)
    const [start, end] =
      axis === 'x' ? getOverlap(bounds.y, offset, height) : getOverlap(bounds.x, offset, width)
    return matchProfiles(
      readGradientProfile(previous, axis, [start, end]),
      readGradientProfile(current, axis, [start + offset, end + offset]),
      bounds[axis]
    )
  }

  const initialMatch = matchAxis('x', 0)
  const initialX = initialMatch.correlation < MIN_CORRELATION ? 0 : initialMatch.shift
  const y = matchAxis('y', initialX).shift
  let shift = { x: (Math.abs(y) < PROFILE_STRIDE ? initialMatch : matchAxis('x', y)).shift, y }
  // Rolling-shutter banding shifts the sums of a static frame, so each axis is verified.
  if (!isContentShifted(previous, current, bounds, shift, 'y')) shift = { x: initialX, y: 0 }
  if (!isContentShifted(previous, current, bounds, shift, 'x')) shift.x = 0
  const isMatch = isSameContent(previous, current, bounds, Math.round(shift.x), Math.round(shift.y))
  return isMatch ? { x: shift.x / width, y: shift.y / height } : null
}

function getSpan(start: number, size: number, length: number): Span {
  const getIndex = (fraction: number): number => Math.round(clampNumber(fraction, 0, 1) * length)
  return [getIndex(start), getIndex(start + size)]
}

/** The part of a span that is still inside [0, length) after `shift`. */
function getOverlap([start, end]: Span, shift: number, length: number): Span {
  return [Math.max(start, -shift), Math.min(end, length - shift)]
}

/** The derivative along `axis` of the luma summed over a band. Shading has almost none. */
function readGradientProfile(thumbnail: Thumbnail, axis: Axis, [start, end]: Span): Int32Array {
  const { width, height, luma } = thumbnail
  const [length, stride, crossStride] = axis === 'x' ? [width, 1, width] : [height, width, 1]
  const sums = new Int32Array(length)
  for (let index = 0; index < length; index++) {
    const endOffset = index * stride + end * crossStride
    const sampleStride = PROFILE_STRIDE * crossStride
    let sum = 0
    for (
      let offset = index * stride + start * crossStride;
      offset < endOffset;
      offset += sampleStride
    ) {
      sum += luma[offset]
    }
    sums[index] = sum
  }
  return sums.map((sum, index) => (sums[index + 1] ?? sum) - (sums[index - 1] ?? sum))
}

function matchProfiles(previous: Int32Array, current: Int32Array, span: Span): Match {
  const correlateAt = (shift: number): number => correlateProfiles(previous, current, span, shift)
  let best: Match = { shift: 0, correlation: correlateAt(0) }
  for (let distance = 1; distance <= MAX_SHIFT * current.length; distance++) {
    if (best.correlation >= EARLY_EXIT_CORRELATION && distance > Math.abs(best.shift) + 1) break
    for (const shift of [-distance, distance]) {
      const correlation = correlateAt(shift)
      if (correlation > best.correlation) best = { shift, correlation }
    }
  }

  // The vertex of the parabola through the peak and its neighbors.
  const [before, after] = [correlateAt(best.shift - 1), correlateAt(best.shift + 1)]
  const curvature = before - 2 * best.correlation + after
  const fraction = curvature < 0 ? clampNumber((before - after) / (2 * curvature), -0.5, 0.5) : 0
  const shift = best.shift + fraction
  return { ...best, shift: Math.abs(shift) < MIN_SHIFT ? 0 : shift }
}

function correlateProfiles(
  previous: Int32Array,
  current: Int32Array,
  span: Span,
  shift: number
): number {
  const [start, end] = getOverlap(span, shift, current.length)
  if (end - start < MIN_OVERLAP_FRACTION * (span[1] - span[0])) return 0
  let productSum = 0
  let previousEnergy = 0
  let currentEnergy = 0
  for (let index = start; index < end; index++) {
    const previousValue = previous[index]
    const currentValue = current[index + shift]
    productSum += previousValue * currentValue
    previousEnergy += previousValue * previousValue
    currentEnergy += currentValue * currentValue
  }
  return productSum === 0 ? 0 : productSum / Math.sqrt(previousEnergy * currentEnergy)
}

/** Compares `shift` with its reverse along `axis`. Both fit a still picture equally well. */
function isContentShifted(
  previous: Thumbnail,
  { width, height, luma }: Thumbnail,
  bounds: Bounds,
  shift: Record<Axis, number>,
  axis: Axis
): boolean {
  if (shift[axis] === 0) return false
  const rounded = { x: Math.round(shift.x), y: Math.round(shift.y) }
  rounded[axis] ||= Math.sign(shift[axis])
  const shiftOffset = rounded.y * width + rounded.x
  const axisOffset = axis === 'x' ? rounded.x : rounded.y * width
  const down = BLOCK_SIZE * width
  const readContrast = (plane: Uint8Array, index: number): number =>
    getDiagonalContrast(plane, index, BLOCK_SIZE, down)
  let [mismatch, reverseMismatch] = [0, 0]
  for (const index of listBlockIndices(width, height, bounds, rounded.x, rounded.y).flat()) {
    const shiftedIndex = index + shiftOffset
    mismatch += Math.abs(readContrast(previous.luma, index) - readContrast(luma, shiftedIndex))
    reverseMismatch += Math.abs(
      readContrast(previous.luma, index + axisOffset) -
        readContrast(luma, shiftedIndex - axisOffset)
    )
  }
  return mismatch < MAX_MISMATCH_RATIO * reverseMismatch
}

function isSameContent(
  previous: Thumbnail,
  { width, height, luma }: Thumbnail,
  bounds: Bounds,
  shiftX: number,
  shiftY: number
): boolean {
  const rows = listBlockIndices(width, height, bounds, shiftX, shiftY)
  const indices = rows.flat()
  const previousSums = indices.map((index) => sumBlock(previous.luma, index, width))
  const currentSums = indices.map((index) => sumBlock(luma, index + shiftY * width + shiftX, width))
  if (correlateValues(previousSums, currentSums) >= MIN_CORRELATION) return true
  // Diagonal contrasts are compared, because rolling-shutter banding does not affect them.
  const columnCount = rows.at(0)?.length ?? 0
  const listContrasts = (sums: number[]): number[] =>
    sums
      .slice(columnCount)
      .map((_, index) =>
        (index + 1) % columnCount === 0 ? 0 : getDiagonalContrast(sums, index, 1, columnCount)
      )
  return (
    correlateValues(listContrasts(previousSums), listContrasts(currentSums)) >=
    MIN_CONTRAST_CORRELATION
  )
}

/** By row, the first sample of each block of `bounds` that stays in the frame after the shift. */
function listBlockIndices(
  width: number,
  height: number,
  bounds: Bounds,
  shiftX: number,
  shiftY: number
): number[][] {
  const listStarts = ([start, end]: Span): number[] =>
    Array.from(
      { length: Math.ceil((end - BLOCK_SIZE - start) / VERIFICATION_STRIDE) },
      (_, index) => start + index * VERIFICATION_STRIDE
    )
  const columns = listStarts(getOverlap(bounds.x, shiftX, width))
  const rows = listStarts(getOverlap(bounds.y, shiftY, height))
  return rows.map((row) => columns.map((column) => row * width + column))
}

/** Contrast between the two diagonals of a square. No gain of a whole row or column affects it. */
function getDiagonalContrast(
  values: ArrayLike<number>,
  index: number,
  rightOffset: number,
  downOffset: number
): number {
  const falling = values[index] * values[index + rightOffset + downOffset]
  const rising = values[index + rightOffset] * values[index + downOffset]
  return (falling - rising) / (falling + rising + 1)
}

/** Pearson's coefficient, which a change of brightness does not affect; 0 for uniform values. */
function correlateValues(first: readonly number[], second: readonly number[]): number {
  const count = first.length
  let [firstSum, secondSum, productSum, firstEnergy, secondEnergy] = [0, 0, 0, 0, 0]
  for (let index = 0; index < count; index++) {
    firstSum += first[index]
    secondSum += second[index]
    productSum += first[index] * second[index]
    firstEnergy += first[index] * first[index]
    secondEnergy += second[index] * second[index]
  }
  const covariance = count * productSum - firstSum * secondSum
  const varianceProduct =
    (count * firstEnergy - firstSum ** 2) * (count * secondEnergy - secondSum ** 2)
  return varianceProduct <= 0 ? 0 : covariance / Math.sqrt(varianceProduct)
}

function sumBlock(luma: Uint8Array, startOffset: number, width: number): number {
  let sum = 0
  // Each row of `BLOCK_SIZE` samples is unrolled, which is much faster without a JIT.
  for (let row = 0, offset = startOffset; row < BLOCK_SIZE; row++, offset += width) {
    sum += luma[offset] + luma[offset + 1] + luma[offset + 2] + luma[offset + 3]
  }
  return sum
}
