import type { NormalizedRect, PixelSize } from '../../geometry/types'
import { clampNumber } from '../../math'

/** Pixel indices; `right` and `bottom` are exclusive. */
export interface PixelBounds {
  left: number
  top: number
  right: number
  bottom: number
}

/** The pixels of `region`, clipped to the image and never empty. */
export function getPixelBounds(region: NormalizedRect, { width, height }: PixelSize): PixelBounds {
  const left = clampNumber(Math.round(region.x * width), 0, width - 1)
  const top = clampNumber(Math.round(region.y * height), 0, height - 1)
  return {
    left,
    top,
    right: clampNumber(Math.round((region.x + region.width) * width), left + 1, width),
    bottom: clampNumber(Math.round((region.y + region.height) * height), top + 1, height),
  }
}
