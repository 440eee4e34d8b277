import type { PreviewLayout } from '@smidge/core/camera/coordinate-spaces'
import type { Correction } from '@smidge/core/coaching/cue'
import {
  getBarInset,
  getPreviewTop,
  getUprightPreviewSize,
  getUprightViewfinderSize,
  VIEWFINDER_BAR_HEIGHT_PX,
} from '@/components/ui/viewfinder-layout'

const MIN_RING_RADIUS_PX = 26
const MAX_RING_RADIUS_FRACTION = 0.13

export type FocusCorrection = Extract<Correction, { control: 'focus' }>
/** An outer dock covers the top bar or the filter strip, when the viewfinder has no room. */
export type BannerDock = 'top' | 'bottom' | 'outer-top' | 'outer-bottom'

/** In layout points from the upright preview's top left corner. */
interface RingLayout {
  centerX: number
  centerY: number
  radius: number
}

/** The ring is inscribed in `targetBox` where that is large enough, so a tap inside it hits. */
export function getRingLayout(
  { focusPoint, targetBox }: FocusCorrection,
  layout: PreviewLayout
): RingLayout {
  const { width, height } = getUprightPreviewSize(layout)
  const inscribedRadius = Math.min(targetBox.width * width, targetBox.height * height) / 2
  const maxRadius = MAX_RING_RADIUS_FRACTION * Math.min(width, height)
  return {
    centerX: focusPoint.x * width,
    centerY: focusPoint.y * height,
    radius: Math.max(MIN_RING_RADIUS_PX, Math.min(inscribedRadius, maxRadius)),
  }
}

/** Distance from the viewfinder's top or bottom edge to the inner edge of the bar there. */
export function getDockInset(layout: PreviewLayout): number {
  return getBarInset(layout) + VIEWFINDER_BAR_HEIGHT_PX
}

/** Distance from the preview's top edge to the lower edge of the chip bar; 0 if that is above it. */
export function getChipBarInset(layout: PreviewLayout): number {
  return Math.max(0, getDockInset(layout) - getPreviewTop(layout))
}

/** Distance from the preview's top edge to the top edge of a banner at the bottom dock. */
export function getBannerTop(layout: PreviewLayout, bannerHeight: number): number {
  const bannerBottom = getUprightViewfinderSize(layout).height - getDockInset(layout)
  return bannerBottom - bannerHeight - getPreviewTop(layout)
}
