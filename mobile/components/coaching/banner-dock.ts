import type { PreviewLayout } from '@smidge/core/camera/coordinate-spaces'
import type { BannerView } from '@smidge/core/coaching/output/banner-view'
import { getPreviewTop } from '@/components/ui/viewfinder-layout'
import { AIM_BOX_HALF_SIZE, AIM_DOT_RADIUS, getAimLayout } from './markers/guide-layout'
import { getDockInset, getRingLayout, type BannerDock } from './markers/marker-layout'
import { getTrackLayout, TRACK_WIDTH } from './markers/track-layout'

/** In order of preference. */
const DOCKS: readonly BannerDock[] = ['bottom', 'top', 'outer-bottom', 'outer-top']
/** Of the pinch arrows, the level line and the distance arrows, which are all centered. */
const CENTERED_MARKER_HALF_HEIGHT = 44
/** The self-timer's countdown lies within this upper fraction of the viewfinder. */
const COUNTDOWN_FRACTION = 0.6

/** The heights of the top bar and the filter strip, in layout points. */
export interface ViewfinderInsets {
  top: number
  bottom: number
}

/** In layout points from the viewfinder's top edge. */
export interface VerticalSpan {
  top: number
  bottom: number
}

/** Keeps `currentDock` unless the banner covers the marker there and less of it at another dock. */
export function selectBannerDock(
  currentDock: BannerDock,
  marker: VerticalSpan,
  { height, viewfinderInsets }: { height: number; viewfinderInsets: ViewfinderInsets },
  layout: PreviewLayout
): BannerDock {
  const viewfinderHeight = layout.viewfinderSize.height
  const topByDock: Record<BannerDock, number> = {
    bottom: viewfinderHeight - getDockInset(layout) - height,
    top: getDockInset(layout),
    'outer-bottom': viewfinderHeight + viewfinderInsets.bottom - height,
    'outer-top': -viewfinderInsets.top,
  }
  const getOverlap = (dock: BannerDock): number => {
    const top = topByDock[dock]
    const overlap = Math.min(top + height, marker.bottom) - Math.max(top, marker.top)
    return Math.max(0, Math.round(overlap))
  }
  return DOCKS.reduce(
    (bestDock, dock) => (getOverlap(dock) < getOverlap(bestDock) ? dock : bestDock),
    currentDock
  )
}

/** Null when the cue draws no marker. */
export function getMarkerSpan(
  { correction, guide }: Pick<BannerView, 'correction' | 'guide'>,
  bannerHeight: number,
  layout: PreviewLayout
): VerticalSpan | null {
  const offsetY = getPreviewTop(layout)
  if (correction?.control === 'focus') {
    const { centerY, radius } = getRingLayout(correction, layout)
    return createSpan(offsetY + centerY, radius)
  }
  if (correction?.control === 'exposure') {
    const { top, length, rotationDegrees } = getTrackLayout(layout, bannerHeight)
    const height = rotationDegrees % 180 === 0 ? length : TRACK_WIDTH
    return createSpan(offsetY + top + length / 2, height / 2)
  }
  if (guide?.type === 'aim') {
    const { dotY, boxY } = getAimLayout(guide, layout)
    return {
      top: offsetY + Math.min(dotY - AIM_DOT_RADIUS, boxY - AIM_BOX_HALF_SIZE),
      bottom: offsetY + Math.max(dotY + AIM_DOT_RADIUS, boxY + AIM_BOX_HALF_SIZE),
    }
  }
  if (!correction && !guide) return null
  return createSpan(layout.viewfinderSize.height / 2, CENTERED_MARKER_HALF_HEIGHT)
}

export function getCountdownSpan(layout: PreviewLayout): VerticalSpan {
  return { top: 0, bottom: COUNTDOWN_FRACTION * layout.viewfinderSize.height }
}

function createSpan(centerY: number, halfHeight: number): VerticalSpan {
  return { top: centerY - halfHeight, bottom: centerY + halfHeight }
}
