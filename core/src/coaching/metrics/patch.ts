import type { NormalizedRect, PixelSize, RgbaImage } from '../../geometry/types'
import type { FrameSampler } from './frame-sampler'
import { getPixelBounds, type PixelBounds } from './pixel-bounds'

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
