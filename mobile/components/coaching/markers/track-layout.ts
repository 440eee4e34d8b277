import type { CameraCapabilities } from '@smidge/core/camera/camera-state'
import { getPreviewSize, type PreviewLayout } from '@smidge/core/camera/coordinate-spaces'
import { clampNumber } from '@smidge/core/math'
import { getBannerTop, getChipBarInset } from './marker-layout'

export const TRACK_WIDTH = 36

const EDGE_MARGIN = 12
const BANNER_MARGIN = 4
const MIN_LENGTH = 84
/** Clears a banner of default text size, so that the length is constant as the tip changes. */
const VIEWFINDER_HEIGHT_FRACTION = 0.42

/** A vertical box in the preview's layout points, which is then rotated about its center. */
export interface TrackLayout {
  left: number
  top: number
  length: number
  rotationDegrees: number
}

/** Places the brightness track below the chip bar, along the upright frame's vertical. */
export function getTrackLayout(layout: PreviewLayout, bannerHeight: number): TrackLayout {
  const { width, height } = getPreviewSize(layout)
  const inset = Math.max(EDGE_MARGIN, getChipBarInset(layout))
  const isSideways = layout.rotationDegrees % 180 !== 0
  const lengthAboveBanner = getBannerTop(layout, bannerHeight) - BANNER_MARGIN - inset
  const maxLength = isSideways
    ? width - 2 * EDGE_MARGIN
    : Math.min(height - inset - EDGE_MARGIN, Math.max(MIN_LENGTH, lengthAboveBanner))
  const length = Math.min(VIEWFINDER_HEIGHT_FRACTION * layout.viewfinderSize.height, maxLength)
  const position = isSideways
    ? { left: (width - TRACK_WIDTH) / 2, top: inset + (TRACK_WIDTH - length) / 2 }
    : { left: width - EDGE_MARGIN - TRACK_WIDTH, top: inset }
  return { ...position, length, rotationDegrees: -layout.rotationDegrees }
}

/** Distance of `biasEv` from the track's top. A value outside the lens's range maps to an end. */
export function getTrackOffset(
  biasEv: number,
  { minExposureBiasEv, maxExposureBiasEv }: CameraCapabilities,
  length: number
): number {
  const rangeEv = maxExposureBiasEv - minExposureBiasEv
  const fraction = rangeEv === 0 ? 0.5 : clampNumber((maxExposureBiasEv - biasEv) / rangeEv, 0, 1)
  return TRACK_WIDTH / 2 + fraction * (length - TRACK_WIDTH)
}
