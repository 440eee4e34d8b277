import { getFrameMargins } from '../geometry/rect'
import type { FrameEdge, NormalizedRect } from '../geometry/types'

/** A detector's box for a truncated subject ends within this distance of the frame's edge. */
const TRUNCATION_MARGIN = 0.015
/** Assumed size of the hidden part at a truncated side, as a fraction of the visible size. */
const HIDDEN_SIZE_FRACTION = 0.3

/**
 * Extends `box` past each frame edge that truncates it. `knownExtent`, from an earlier and
 * wider view, gives the hidden size where it is known.
 */
export function estimateSubjectExtent(
  box: NormalizedRect,
  knownExtent: NormalizedRect | null = null
): NormalizedRect {
  const margins = getFrameMargins(box)
  const knownMargins = knownExtent && getFrameMargins(knownExtent)
  const estimateMargin = (edge: FrameEdge, visibleSize: number): number => {
    if (margins[edge] > TRUNCATION_MARGIN) return margins[edge]
    if (knownMargins && knownMargins[edge] < 0) return knownMargins[edge]
    return -HIDDEN_SIZE_FRACTION * visibleSize
  }
  const x = estimateMargin('left', box.width)
  const y = estimateMargin('top', box.height)
  return {
    x,
    y,
    width: 1 - x - estimateMargin('right', box.width),
    height: 1 - y - estimateMargin('bottom', box.height),
  }
}

export function isTruncated(box: NormalizedRect): boolean {
  return Object.values(getFrameMargins(box)).some((margin) => margin <= TRUNCATION_MARGIN)
}
