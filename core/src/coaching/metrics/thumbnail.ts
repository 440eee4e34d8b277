import { FULL_FRAME_RECT } from '../../geometry/rect'
import type { PixelSize } from '../../geometry/types'
import type { FrameSampler } from './frame-sampler'
import { getLuma } from './luma'

/** Frame pixels per thumbnail pixel, on each axis. */
const THUMBNAIL_STRIDE_PX = 4

/** Point samples of the whole frame, in row-major planes. */
export interface Thumbnail extends PixelSize {
  luma: Uint8Array
  /** The largest of red, green and blue, which is high for a saturated colour of low luma. */
  maxChannel: Uint8Array
}

export function readThumbnail(sampler: FrameSampler): Thumbnail {
  const width = Math.ceil(sampler.frameSize.width / THUMBNAIL_STRIDE_PX)
  const height = Math.ceil(sampler.frameSize.height / THUMBNAIL_STRIDE_PX)
  const { data } = sampler.readRegion(FULL_FRAME_RECT, { width, height })
  const pixelCount = width * height
  const luma = new Uint8Array(pixelCount)
  const maxChannel = new Uint8Array(pixelCount)
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    luma[index] = getLuma(data, offset)
    let level = data[offset]
    if (data[offset + 1] > level) level = data[offset + 1]
    if (data[offset + 2] > level) level = data[offset + 2]
    maxChannel[index] = level
  }
  return { width, height, luma, maxChannel }
}
