import type { NormalizedPoint, NormalizedRect } from '../../geometry/types'
import { clampNumber } from '../../math'
import type { Thumbnail } from './thumbnail'

/** As a fraction of the frame. */
const MAX_SHIFT = 0.4
const MIN_OVERLAP_FRACTION = 0.6
/** The search runs outwards from 0 and ends at a peak this high, so stripes cannot alias. */
const DECISIVE_CORRELATION = 0.95
const MIN_CORRELATION = 0.7
/** In samples. Smaller shifts are interpolation error, which would accumulate. */
const MIN_SHIFT = 0.1
const PROFILE_STRIDE = 2
const VERIFICATION_STRIDE = 6
/** Blocks are compared, because a shift of half a sample changes every sample of a fine texture. */
const BLOCK_SIZE = 4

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
  const y = matchAxis(
    'y',
    initialMatch.correlation < MIN_CORRELATION ? 0 : initialMatch.shift
  ).shift
  const x = (Math.abs(y) < PROFILE_STRIDE ? initialMatch : matchAxis('x', y)).shift
  const correlation = correlateRegions(previous, current, bounds, Math.round(x), Math.round(y))
  return correlation >= MIN_CORRELATION ? { x: x / width, y: y / height } : null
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
    const step = PROFILE_STRIDE * crossStride
    let sum = 0
    for (let offset = index * stride + start * crossStride; offset < endOffset; offset += step) {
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
    if (best.correlation >= DECISIVE_CORRELATION && distance > Math.abs(best.shift) + 1) break
    for (const shift of [-distance, distance]) {
      const correlation = correlateAt(shift)
      if (correlation > best.correlation) best = { shift, correlation }
    }
  }

  // The vertex of the parabola through the peak and its neighbours.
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

/** Pearson's coefficient, which a change of brightness does not affect; 0 for a uniform region. */
function correlateRegions(
  previous: Thumbnail,
  { width, height, luma }: Thumbnail,
  bounds: Bounds,
  shiftX: number,
  shiftY: number
): number {
  const [left, right] = getOverlap(bounds.x, shiftX, width)
  const [top, bottom] = getOverlap(bounds.y, shiftY, height)
  let [count, previousSum, currentSum] = [0, 0, 0]
  let [productSum, previousEnergy, currentEnergy] = [0, 0, 0]
  for (let row = top; row + BLOCK_SIZE <= bottom; row += VERIFICATION_STRIDE) {
    for (let column = left; column + BLOCK_SIZE <= right; column += VERIFICATION_STRIDE, count++) {
      const previousValue = sumBlock(previous.luma, row * width + column, width)
      const currentValue = sumBlock(luma, (row + shiftY) * width + column + shiftX, width)
      previousSum += previousValue
      currentSum += currentValue
      productSum += previousValue * currentValue
      previousEnergy += previousValue * previousValue
      currentEnergy += currentValue * currentValue
    }
  }
  const covariance = count * productSum - previousSum * currentSum
  const varianceProduct =
    (count * previousEnergy - previousSum ** 2) * (count * currentEnergy - currentSum ** 2)
  return varianceProduct === 0 ? 0 : covariance / Math.sqrt(varianceProduct)
}

function sumBlock(luma: Uint8Array, startOffset: number, width: number): number {
  let sum = 0
  // Each row of `BLOCK_SIZE` samples is unrolled, which is much faster without a JIT.
  for (let row = 0, offset = startOffset; row < BLOCK_SIZE; row++, offset += width) {
    sum += luma[offset] + luma[offset + 1] + luma[offset + 2] + luma[offset + 3]
  }
  return sum
}
