import { getFrameMargins } from '../geometry/rect'
import type { FrameEdge, NormalizedRect } from '../geometry/types'

/** A detector's box for a truncated subject ends within this distance of the frame's edge. */
const TRUNCATION_MARGIN = 0.015
/**
 * Assumed size of the hidden part at a truncated side, as a fraction of the visible size. One cut
 * is usually an error of aim, and several mean that the subject is much larger than the frame.
 */
const HIDDEN_SIZE_FRACTION = { oneEdge: 0.15, severalEdges: 0.55 }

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
  const hiddenFraction = HIDDEN_SIZE_FRACTION[countCutEdges(box) > 1 ? 'severalEdges' : 'oneEdge']
  const estimateMargin = (edge: FrameEdge, visibleSize: number): number => {
    if (margins[edge] > TRUNCATION_MARGIN) return margins[edge]
    if (knownMargins && knownMargins[edge] < 0) return knownMargins[edge]
    return -hiddenFraction * visibleSize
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
  return countCutEdges(box) > 0
}

export function countCutEdges(box: NormalizedRect): number {
  return Object.values(getFrameMargins(box)).filter((margin) => margin <= TRUNCATION_MARGIN).length
}

/** The larger of the width and the height, each as a fraction of the frame's. */
export function getSubjectSize({ width, height }: NormalizedRect): number {
  return Math.max(width, height)
}
