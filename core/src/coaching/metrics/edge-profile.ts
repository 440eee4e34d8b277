import type { RgbaImage } from '../../geometry/types'
import type { ScanDirection } from './edge-search'
import { getLuma } from './luma'

export const PROFILE_RADIUS_PX = 6
/** The slope is taken near the centre only, where the profile contains both sides of the edge. */
const SLOPE_RADIUS_PX = 4

/** An edge from darkness into clipping belongs to a lamp. */
const LAMP_EDGE_LEVELS = { maxDark: 60, minBright: 245 }
/** Clipping hides most of a lamp's rise, so even its blurred disc or trail has a narrow edge. */
const LAMP_SLOPE_FACTOR = 2 / 3

/** Both values are in luma levels. Their ratio is the edge's width, whatever its contrast. */
export interface EdgeProfile {
  amplitude: number
  /** Largest change between adjacent pixels. */
  slope: number
}

/** The centre must be more than `PROFILE_RADIUS_PX` from each side of `patch`. */
export function measureEdgeProfile(
  { data, width }: RgbaImage,
  centerX: number,
  centerY: number,
  direction: ScanDirection
): EdgeProfile {
  const step = 4 * (direction.y * width + direction.x)
  const lateralStep = 4 * (direction.x * width - direction.y)
  let offset = 4 * (centerY * width + centerX) - PROFILE_RADIUS_PX * step
  let minimum = 4 * 255
  let maximum = 0
  let slope = 0
  let previous = 0
  for (let position = -PROFILE_RADIUS_PX; position <= PROFILE_RADIUS_PX; position++) {
    // A [1, 2, 1] filter along the edge lowers noise without widening the edge.
    const before = offset - lateralStep
    const after = offset + lateralStep
    const level = getLuma(
      data[before] + 2 * data[offset] + data[after],
      data[before + 1] + 2 * data[offset + 1] + data[after + 1],
      data[before + 2] + 2 * data[offset + 2] + data[after + 2]
    )
    if (level < minimum) minimum = level
    if (level > maximum) maximum = level
    if (position > -SLOPE_RADIUS_PX && position <= SLOPE_RADIUS_PX) {
      const difference = level > previous ? level - previous : previous - level
      if (difference > slope) slope = difference
    }
    previous = level
    offset += step
  }
  const isLamp = minimum < 4 * LAMP_EDGE_LEVELS.maxDark && maximum > 4 * LAMP_EDGE_LEVELS.minBright
  return {
    amplitude: (maximum - minimum) / 4,
    slope: ((isLamp ? LAMP_SLOPE_FACTOR : 1) * slope) / 4,
  }
}
