import { FULL_FRAME_RECT } from '../../geometry/rect'
import type { PixelSize, RgbaImage } from '../../geometry/types'
import type { FrameSampler } from './frame-sampler'
import { getLuma } from './luma'

/** One sample per 4×4 px of a 3:4 frame. Other ratios get the same count, and so the same cost. */
const SAMPLE_COUNT = 96 * 128
/** In samples; every second one on each axis is averaged. */
const BLOCK_SIZE = 8

/** The whole frame at a reduced size, in row-major planes. */
export interface Thumbnail extends PixelSize {
  luma: Uint8Array
  /** The largest of red, green and blue, which is high for a saturated colour of low luma. */
  maxChannel: Uint8Array
  rgba: RgbaImage['data']
}

export function readThumbnail(sampler: FrameSampler): Thumbnail {
  const { frameSize } = sampler
  const scale = Math.min(1, Math.sqrt(SAMPLE_COUNT / (frameSize.width * frameSize.height)))
  const width = Math.round(scale * frameSize.width)
  const height = Math.round(scale * frameSize.height)
  const { data } = sampler.readRegion(FULL_FRAME_RECT, { width, height })
  const pixelCount = width * height
  const luma = new Uint8Array(pixelCount)
  const maxChannel = new Uint8Array(pixelCount)
  for (let index = 0, offset = 0; index < pixelCount; index++, offset += 4) {
    const red = data[offset]
    const green = data[offset + 1]
    const blue = data[offset + 2]
    luma[index] = getLuma(red, green, blue)
    // Without a JIT, comparisons are cheaper than a call to Math.max.
    const redOrGreen = red > green ? red : green
    maxChannel[index] = redOrGreen > blue ? redOrGreen : blue
  }
  return { width, height, luma, maxChannel, rgba: data }
}

/** Reduces `thumbnail` to the means of its blocks. */
export function averageBlocks(thumbnail: Thumbnail): Omit<Thumbnail, 'rgba'> {
  const width = Math.ceil(thumbnail.width / BLOCK_SIZE)
  const height = Math.ceil(thumbnail.height / BLOCK_SIZE)
  const averagePlane = (plane: Uint8Array): Uint8Array =>
    new Uint8Array(width * height).map((_, index) =>
      getBlockMean(
        plane,
        thumbnail,
        (index % width) * BLOCK_SIZE,
        Math.floor(index / width) * BLOCK_SIZE
      )
    )
  return {
    width,
    height,
    luma: averagePlane(thumbnail.luma),
    maxChannel: averagePlane(thumbnail.maxChannel),
  }
}

function getBlockMean(
  plane: Uint8Array,
  { width, height }: PixelSize,
  left: number,
  top: number
): number {
  const right = Math.min(left + BLOCK_SIZE, width)
  const bottom = Math.min(top + BLOCK_SIZE, height)
  let sum = 0
  let sampleCount = 0
  for (let row = top; row < bottom; row += 2) {
    for (let column = left; column < right; column += 2, sampleCount++) {
      sum += plane[row * width + column]
    }
  }
  return Math.round(sum / sampleCount)
}
