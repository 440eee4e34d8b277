import type { NormalizedRect, PixelSize, RgbaImage } from '../../geometry/types'
import { clampNumber } from '../../math'

/**
 * Read access to one cropped, upright, unfiltered frame. The app implements it on a GL framebuffer
 * and the server on a decoded JPEG, so both run the same measurement.
 */
export interface FrameSampler {
  /** The long edge is at most `FRAME_LONG_EDGE_PX`. */
  frameSize: PixelSize
  /** The blur that the reduction to `frameSize` added, beyond that of a Lanczos filter. */
  reductionSigmaPx?: number
  /**
   * Resamples `region` to `outputSize` by nearest neighbor, because averaging would hide clipped
   * pixels and noise. A pixel-aligned region read at its own size is an exact copy.
   */
  readRegion(region: NormalizedRect, outputSize: PixelSize): RgbaImage
}

/** A `FrameSampler` over pixels in memory. It selects the same texels as `GL_NEAREST`. */
export function createImageSampler(image: RgbaImage): FrameSampler {
  return {
    frameSize: { width: image.width, height: image.height },
    readRegion: (region, outputSize) => resampleRegion(image, region, outputSize),
  }
}

function resampleRegion(
  image: RgbaImage,
  region: NormalizedRect,
  { width, height }: PixelSize
): RgbaImage {
  const columns = getSourceIndices(region.x, region.width, image.width, width)
  const rows = getSourceIndices(region.y, region.height, image.height, height)
  const source = image.data
  const data = new Uint8Array(width * height * 4)
  const isContiguous = columns.every((column, index) => column === columns[0] + index)
  let offset = 0
  for (const row of rows) {
    if (isContiguous) {
      const rowOffset = (row * image.width + columns[0]) * 4
      data.set(source.subarray(rowOffset, rowOffset + width * 4), offset)
      offset += width * 4
      continue
    }
    for (const column of columns) {
      const sourceOffset = (row * image.width + column) * 4
      data[offset++] = source[sourceOffset]
      data[offset++] = source[sourceOffset + 1]
      data[offset++] = source[sourceOffset + 2]
      data[offset++] = source[sourceOffset + 3]
    }
  }
  return { width, height, data }
}

/** For one axis, the source pixel under the center of each output pixel. */
function getSourceIndices(
  regionStart: number,
  regionLength: number,
  sourceLengthPx: number,
  outputLengthPx: number
): number[] {
  return Array.from({ length: outputLengthPx }, (_, index) => {
    const position = regionStart + ((index + 0.5) / outputLengthPx) * regionLength
    return clampNumber(Math.floor(position * sourceLengthPx), 0, sourceLengthPx - 1)
  })
}
