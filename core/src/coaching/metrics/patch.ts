import type { NormalizedRect, PixelSize, RgbaImage } from '../../geometry/types'
import { clampNumber } from '../../math'
import type { FrameSampler } from './frame-sampler'

/** An exact copy of part of a frame. */
export interface Patch extends RgbaImage {
  bounds: PixelBounds
  frameSize: PixelSize
}

export function readPatch(sampler: FrameSampler, region: NormalizedRect): Patch {
  const { frameSize } = sampler
  const bounds = getPixelBounds(region, frameSize)
  const size = { width: bounds.right - bounds.left, height: bounds.bottom - bounds.top }
  const alignedRegion = {
    x: bounds.left / frameSize.width,
    y: bounds.top / frameSize.height,
    width: size.width / frameSize.width,
    height: size.height / frameSize.height,
  }
  return { ...sampler.readRegion(alignedRegion, size), bounds, frameSize }
}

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
