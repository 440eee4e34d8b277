import type { CameraCapabilities } from '@smidge/core/camera/camera-state'
import type { PreviewLayout } from '@smidge/core/camera/coordinate-spaces'
import { clampNumber } from '@smidge/core/math'
import { getUprightPreviewSize, getUprightViewfinderSize } from '@/components/ui/viewfinder-layout'
import { getBannerTop, getChipBarInset } from './marker-layout'

export const TRACK_WIDTH_PX = 36

const EDGE_MARGIN_PX = 12
const BANNER_MARGIN_PX = 4
const MIN_LENGTH_PX = 84
/** Clears a banner of default text size, so that the length is constant as the tip changes. */
const VIEWFINDER_HEIGHT_FRACTION = 0.42

/** In layout points from the upright preview's top left corner. */
interface TrackLayout {
  left: number
  top: number
  length: number
}

/** Positions the brightness track below the chip bar, at the preview's right edge. */
export function getTrackLayout(layout: PreviewLayout, bannerHeight: number): TrackLayout {
  const { width, height } = getUprightPreviewSize(layout)
  const top = Math.max(EDGE_MARGIN_PX, getChipBarInset(layout))
  const lengthAboveBanner = getBannerTop(layout, bannerHeight) - BANNER_MARGIN_PX - top
  const length = Math.min(
    VIEWFINDER_HEIGHT_FRACTION * getUprightViewfinderSize(layout).height,
    height - top - EDGE_MARGIN_PX,
    Math.max(MIN_LENGTH_PX, lengthAboveBanner)
  )
  return { left: width - EDGE_MARGIN_PX - TRACK_WIDTH_PX, top, length }
}

/** Distance of `biasEv` from the track's top. A value outside the lens's range maps to an end. */
export function getTrackOffset(
  biasEv: number,
  { minExposureBiasEv, maxExposureBiasEv }: CameraCapabilities,
  length: number
): number {
  const rangeEv = maxExposureBiasEv - minExposureBiasEv
  const fraction = rangeEv === 0 ? 0.5 : clampNumber((maxExposureBiasEv - biasEv) / rangeEv, 0, 1)
  return TRACK_WIDTH_PX / 2 + fraction * (length - TRACK_WIDTH_PX)
}
