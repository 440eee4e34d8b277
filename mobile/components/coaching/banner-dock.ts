import type { PreviewLayout } from '@smidge/core/camera/coordinate-spaces'
import type { BannerView } from '@smidge/core/coaching/output/banner-view'
import { getRectCenter } from '@smidge/core/geometry/rect'
import type { NormalizedRect } from '@smidge/core/geometry/types'
import {
  getPreviewTop,
  getUprightPreviewSize,
  getUprightViewfinderSize,
  VIEWFINDER_BAR_HEIGHT_PX,
} from '@/components/ui/viewfinder-layout'
import { AIM_BOX_HALF_SIZE_PX, AIM_DOT_RADIUS_PX, getAimLayout } from './markers/guide-layout'
import { getDockInset, getRingLayout, type BannerDock } from './markers/marker-layout'
import { getTrackLayout } from './markers/track-layout'

/** In order of preference. */
const DOCKS: readonly BannerDock[] = ['bottom', 'top', 'outer-bottom', 'outer-top']
/** Of the pinch arrows, the level line and the distance arrows, which are all centered. */
const CENTERED_MARKER_HALF_HEIGHT_PX = 44

/** The heights of the top bar and the filter strip, in layout points. */
export interface ViewfinderInsets {
  top: number
  bottom: number
}

interface BannerGeometry {
  height: number
  viewfinderInsets: ViewfinderInsets
}

/** In layout points from the viewfinder's top edge. */
interface VerticalSpan {
  top: number
  bottom: number
}

/** How far the outer docks extend past the viewfinder. A rotated banner stays inside it. */
export function getOuterDockInsets(
  viewfinderInsets: ViewfinderInsets,
  { rotationDegrees }: PreviewLayout
): ViewfinderInsets {
  return rotationDegrees === 0 ? viewfinderInsets : { top: 0, bottom: 0 }
}

/** Keeps `currentDock` unless the banner covers the marker there and less of it at another dock. */
export function selectBannerDock(
  currentDock: BannerDock,
  marker: VerticalSpan,
  banner: BannerGeometry,
  layout: PreviewLayout
): BannerDock {
  const getOverlap = (dock: BannerDock): number => measureOverlap(dock, marker, banner, layout)
  return DOCKS.reduce(
    (bestDock, dock) => (getOverlap(dock) < getOverlap(bestDock) ? dock : bestDock),
    currentDock
  )
}

/**
 * For a banner without a marker: `top` if only `bottom` covers `focusBox`. The outer docks are
 * excluded, because a verdict would hide their controls indefinitely.
 */
export function selectSubjectDock(
  currentDock: BannerDock,
  focusBox: NormalizedRect,
  banner: BannerGeometry,
  layout: PreviewLayout
): BannerDock {
  const { height } = getUprightPreviewSize(layout)
  const centerY = getPreviewTop(layout) + getRectCenter(focusBox).y * height
  function isCovering(dock: BannerDock): boolean {
    // Hysteresis: only the middle half of `focusBox` counts against `currentDock`.
    const halfHeight = (focusBox.height * height) / (dock === currentDock ? 4 : 2)
    return measureOverlap(dock, createSpan(centerY, halfHeight), banner, layout) > 0
  }
  return isCovering('bottom') && !isCovering('top') ? 'top' : 'bottom'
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
    const { top, length } = getTrackLayout(layout, bannerHeight)
    return createSpan(offsetY + top + length / 2, length / 2)
  }
  if (guide?.type === 'aim') {
    const { dotY, boxY } = getAimLayout(guide, layout)
    return {
      top: offsetY + Math.min(dotY - AIM_DOT_RADIUS_PX, boxY - AIM_BOX_HALF_SIZE_PX),
      bottom: offsetY + Math.max(dotY + AIM_DOT_RADIUS_PX, boxY + AIM_BOX_HALF_SIZE_PX),
    }
  }
  if (!correction && !guide) return null
  return createSpan(getUprightViewfinderSize(layout).height / 2, CENTERED_MARKER_HALF_HEIGHT_PX)
}

/** Spans the countdown, which is in the filter strip's slot, and an open drawer with its readouts. */
export function getBottomOverlaySpan(layout: PreviewLayout, drawerInset: number): VerticalSpan {
  const inset = drawerInset > 0 ? drawerInset + VIEWFINDER_BAR_HEIGHT_PX : 0
  return { top: getUprightViewfinderSize(layout).height - inset, bottom: Infinity }
}

function measureOverlap(
  dock: BannerDock,
  span: VerticalSpan,
  { height, viewfinderInsets }: BannerGeometry,
  layout: PreviewLayout
): number {
  const viewfinderHeight = getUprightViewfinderSize(layout).height
  const outerInsets = getOuterDockInsets(viewfinderInsets, layout)
  const topByDock: Record<BannerDock, number> = {
    bottom: viewfinderHeight - getDockInset(layout) - height,
    top: getDockInset(layout),
    'outer-bottom': viewfinderHeight + outerInsets.bottom - height,
    'outer-top': -outerInsets.top,
  }
  const top = topByDock[dock]
  return Math.max(0, Math.round(Math.min(top + height, span.bottom) - Math.max(top, span.top)))
}

function createSpan(centerY: number, halfHeight: number): VerticalSpan {
  return { top: centerY - halfHeight, bottom: centerY + halfHeight }
}
