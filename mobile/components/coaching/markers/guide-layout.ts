import type { PreviewLayout } from '@smidge/core/camera/coordinate-spaces'
import type { FramingGuide } from '@smidge/core/coaching/cue'
import type { NormalizedPoint } from '@smidge/core/geometry/types'
import { clampNumber, DEGREES_PER_RADIAN } from '@smidge/core/math'
import { getUprightPreviewSize } from '@/components/ui/viewfinder-layout'

export const AIM_BOX_HALF_SIZE_PX = 28
export const AIM_DOT_RADIUS_PX = 8

const EDGE_MARGIN_PX = 4

export type AimFramingGuide = Extract<FramingGuide, { type: 'aim' }>

/** In layout points from the upright preview's top left corner. */
interface AimLayout {
  dotX: number
  dotY: number
  boxX: number
  boxY: number
  /** Clockwise from the frame's right. It points from the box to the dot, as the phone must move. */
  arrowDegrees: number
}

export function getAimLayout(guide: AimFramingGuide, layout: PreviewLayout): AimLayout {
  const { width, height } = getUprightPreviewSize(layout)
  const getPosition = ({ x, y }: NormalizedPoint, inset: number): [x: number, y: number] => [
    clampNumber(x * width, inset, width - inset),
    clampNumber(y * height, inset, height - inset),
  ]
  const [dotX, dotY] = getPosition(guide.subjectPoint, AIM_DOT_RADIUS_PX + EDGE_MARGIN_PX)
  const [boxX, boxY] = getPosition(guide.targetPoint, AIM_BOX_HALF_SIZE_PX + EDGE_MARGIN_PX)
  const arrowDegrees = Math.atan2(dotY - boxY, dotX - boxX) * DEGREES_PER_RADIAN
  return { dotX, dotY, boxX, boxY, arrowDegrees }
}
