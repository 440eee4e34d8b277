import { FULL_FRAME_RECT } from '../../geometry/rect'
import type { PixelSize, RgbaImage } from '../../geometry/types'
import type { FrameSampler } from './image-sampler'

/** One sample per 4×4 px of a 3:4 frame. Other ratios get the same count, and so the same cost. */
const SAMPLE_COUNT = 96 * 128
/** In samples; every second one on each axis is averaged. */
const BLOCK_SIZE = 8

/** The whole frame at a reduced size, in row-major planes. */
export interface Thumbnail extends PixelSize {
  luma: Uint8Array
  /** The largest of red, green and blue, which is high for a saturated color of low luma. */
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
  const pixels = getPackedPixels({ width, height, data })
  // Without a JIT, calls to getLuma and Math.max are slower than these expressions.
  for (let index = 0; index < pixelCount; ++index) {
    const pixel = pixels[index]
    const red = pixel & 255
    const green = (pixel >> 8) & 255
    const blue = (pixel >> 16) & 255
    luma[index] = (red * 77 + green * 150 + blue * 29 + 128) >> 8
    const redOrGreen = red > green ? red : green
    maxChannel[index] = redOrGreen > blue ? redOrGreen : blue
  }
  return { width, height, luma, maxChannel, rgba: data }
}

/** BT.601 luma, as JPEG defines it. It is linear, so the arguments may be sums or differences. */
export function getLuma(red: number, green: number, blue: number): number {
  return (77 * red + 150 * green + 29 * blue + 128) >> 8
}

/** A view of one little-endian RGBA pixel per element, which takes one read in place of three. */
export function getPackedPixels({ width, height, data }: RgbaImage): Int32Array {
  return new Int32Array(data.buffer, data.byteOffset, width * height)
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
