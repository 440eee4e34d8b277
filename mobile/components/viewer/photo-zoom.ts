import type { PixelSize } from '@smidge/core/geometry/types'

/** At this scale a 12 MP photo shows about one of its pixels in each pixel of a 3× screen. */
export const DETAIL_SCALE = 3
export const MAX_SCALE = 8

/** In layout points from the center of the viewport. */
export interface ViewportPoint {
  x: number
  y: number
}

/** The photo is scaled about its center, which is then at `x`, `y`. */
export interface ZoomTransform extends ViewportPoint {
  scale: number
}

export interface ZoomLayout {
  viewportSize: PixelSize
  photoSize: PixelSize
}

/** How far the photo's center can move before an edge of the photo enters the viewport. */
export function getMaxOffset(
  scale: number,
  { viewportSize, photoSize }: ZoomLayout
): ViewportPoint {
  'worklet'
  const { width, height } = viewportSize
  const pointsPerPixel = scale * Math.min(width / photoSize.width, height / photoSize.height)
  return {
    x: Math.max(0, (photoSize.width * pointsPerPixel - width) / 2),
    y: Math.max(0, (photoSize.height * pointsPerPixel - height) / 2),
  }
}

export function clampTransform({ scale, x, y }: ZoomTransform, layout: ZoomLayout): ZoomTransform {
  'worklet'
  const maxOffset = getMaxOffset(scale, layout)
  return {
    scale,
    x: Math.max(-maxOffset.x, Math.min(x, maxOffset.x)),
    y: Math.max(-maxOffset.y, Math.min(y, maxOffset.y)),
  }
}

/** The part of the photo at `point` stays there, as far as the photo's edges allow. */
export function zoomAboutPoint(
  transform: ZoomTransform,
  requestedScale: number,
  point: ViewportPoint,
  layout: ZoomLayout
): ZoomTransform {
  'worklet'
  const scale = Math.max(1, Math.min(requestedScale, MAX_SCALE))
  const scaleChange = scale / transform.scale
  const x = point.x + (transform.x - point.x) * scaleChange
  const y = point.y + (transform.y - point.y) * scaleChange
  return clampTransform({ scale, x, y }, layout)
}
