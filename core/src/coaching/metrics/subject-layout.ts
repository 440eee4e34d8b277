import { getFrameMargins, getRectArea, intersectRects } from '../../geometry/rect'
import type { FrameEdge, NormalizedRect } from '../../geometry/types'

/** Fractions of the frame, except `maxOverlap`, which is a fraction of the intruding box. */
const INTRUSION = { maxMargin: 0.01, maxWidth: 0.25, minArea: 0.02, maxOverlap: 0.25 }

/** The largest horizontal gap in widths of the narrower neighbor; NaN for fewer than two boxes. */
export function measureLargestGap(unsortedBoxes: readonly NormalizedRect[]): number {
  const boxes = [...unsortedBoxes].sort((first, second) => first.x - second.x)
  const gaps = boxes.slice(1).map((box, index) => {
    const occupiedRight = Math.max(...boxes.slice(0, index + 1).map(({ x, width }) => x + width))
    return (box.x - occupiedRight) / Math.min(box.width, boxes[index].width)
  })
  return gaps.length > 0 ? Math.max(...gaps) : NaN
}

/** Whether `edge` cuts `box`, which is clear of `subjectBox` and small enough to crop away. */
export function isEdgeIntrusion(
  box: NormalizedRect,
  subjectBox: NormalizedRect,
  edge: FrameEdge
): boolean {
  const area = getRectArea(box)
  return (
    Math.abs(getFrameMargins(box)[edge]) < INTRUSION.maxMargin &&
    box.width < INTRUSION.maxWidth &&
    area > INTRUSION.minArea &&
    getRectArea(intersectRects(box, subjectBox)) < INTRUSION.maxOverlap * area
  )
}
