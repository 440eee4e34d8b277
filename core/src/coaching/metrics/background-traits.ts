import {
  createCenteredRect,
  expandRect,
  FULL_FRAME_RECT,
  getRectArea,
  getRectCenter,
} from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import { clampNumber } from '../../math'
import { measureDetailFraction } from './region-detail'
import { getSampleQuantiles, listSampleIndices } from './region-samples'
import type { Thumbnail } from './thumbnail'

/**
 * Fractions of the frame. Below `min` a subject is incidental; above `max` too little surrounds it.
 */
const SUBJECT_AREA_RANGE = { min: 0.03, max: 0.6 }
/** As a fraction of the frame: how far around a subject's box its background is sampled. */
const SURROUND_MARGIN = 0.2
const GRID_SIZE = { frame: 14, surround: 18, subject: 7 }
const SUBJECT_CENTER_SCALE = 0.6
/** Sum of the horizontal and vertical luma differences. Noise and shading stay below it. */
const MIN_EDGE_DIFFERENCE = 18
const BAND_ROW_COUNT = 24
/** In luma levels: between adjacent points of a plain row, and summed over the row. */
const MAX_PLAIN_DIFFERENCE = { adjacent: 8, total: 65 }

interface Background {
  /** Coarse outlines, as `measureDetailFraction` counts them. Defocus does not remove them. */
  detailFraction: number
  /** Fine edges. Grass has many of these and few outlines. */
  edgeFraction: number
  /** How far the subject's median luma is above most of the background; negative when below. */
  separation: number
  lowLuma: number
  highLuma: number
}

const UNMEASURED_BACKGROUND: Background = {
  detailFraction: NaN,
  edgeFraction: NaN,
  separation: NaN,
  lowLuma: NaN,
  highLuma: NaN,
}

/** Every value is NaN without a `box`, or when its area is outside `SUBJECT_AREA_RANGE`. */
export function measureBackground(thumbnail: Thumbnail, box?: NormalizedRect | null): Background {
  if (
    !box ||
    getRectArea(box) < SUBJECT_AREA_RANGE.min ||
    getRectArea(box) > SUBJECT_AREA_RANGE.max
  )
    return UNMEASURED_BACKGROUND
  const detailFraction = measureDetailFraction(thumbnail, FULL_FRAME_RECT, box) ?? NaN
  const { luma } = thumbnail
  const indices = listSampleIndices(
    thumbnail,
    expandRect(box, SURROUND_MARGIN),
    GRID_SIZE.surround,
    box
  )
  const center = createCenteredRect(
    getRectCenter(box),
    SUBJECT_CENTER_SCALE * box.width,
    SUBJECT_CENTER_SCALE * box.height
  )
  const [subjectLuma] = getSampleQuantiles(
    luma,
    listSampleIndices(thumbnail, center, GRID_SIZE.subject),
    0.5
  )
  const [lowLuma, highLuma] = getSampleQuantiles(luma, indices, 0.15, 0.85)
  const separation = subjectLuma - clampNumber(subjectLuma, lowLuma, highLuma)
  const edgeFraction = measureEdgeFraction(thumbnail, indices)
  return { detailFraction, edgeFraction, separation, lowLuma, highLuma }
}

/** The fraction of `indices`, by default spread over the frame, that lie on a fine edge. */
export function measureEdgeFraction(
  thumbnail: Thumbnail,
  indices = listSampleIndices(thumbnail, FULL_FRAME_RECT, GRID_SIZE.frame)
): number {
  const { luma, width } = thumbnail
  let edgeCount = 0
  for (const index of indices) {
    const differenceX = luma[index] - luma[index % width > 0 ? index - 1 : index + 1]
    const differenceY = luma[index] - luma[index >= width ? index - width : index + width]
    if (Math.abs(differenceX) + Math.abs(differenceY) > MIN_EDGE_DIFFERENCE) edgeCount++
  }
  return edgeCount / indices.length
}

/** The fraction of the frame's height, from `edge`, before the first row that has a feature. */
export function measurePlainBand(thumbnail: Thumbnail, edge: 'top' | 'bottom'): number {
  for (let rowIndex = 0; rowIndex < BAND_ROW_COUNT; rowIndex++) {
    const offset = Math.floor(((rowIndex + 0.5) / BAND_ROW_COUNT) * thumbnail.height)
    const row = edge === 'top' ? offset : thumbnail.height - 1 - offset
    if (!isPlainRow(thumbnail, row)) return rowIndex / BAND_ROW_COUNT
  }
  return 1
}

/** Each point is the mean of two samples, which reduces noise. */
function isPlainRow({ luma, width }: Thumbnail, row: number): boolean {
  let totalDifference = 0
  for (let index = row * width + 6; index < (row + 1) * width - 2; index += 4) {
    const difference =
      Math.abs(luma[index] + luma[index + 1] - luma[index - 4] - luma[index - 3]) / 2
    if (difference > MAX_PLAIN_DIFFERENCE.adjacent) return false
    totalDifference += difference
  }
  return totalDifference <= MAX_PLAIN_DIFFERENCE.total
}
