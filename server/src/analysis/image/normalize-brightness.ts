import type { RgbaImage } from '@smidge/core/geometry/types'
import { decodeSrgb, encodeSrgb } from '@smidge/core/math'

const MAX_GAIN_EV = 5
const MIN_GAIN_EV = 0.05
/** Small enough that street lights set the white point, so a night scene is not turned into day. */
const WHITE_POINT_PIXEL_FRACTION = 0.002
const HISTOGRAM_STRIDE_PX = 7

/** Scales linear light until the brightest pixels are white, so that models ignore exposure bias. */
export function normalizeBrightness(image: RgbaImage): RgbaImage {
  const gainEv = Math.min(MAX_GAIN_EV, -Math.log2(decodeSrgb(findWhitePoint(image) / 255)))
  return gainEv < MIN_GAIN_EV ? image : applyGain(image, gainEv)
}

/** Multiplies linear light by 2^gainEv and clips. */
export function applyGain(image: RgbaImage, gainEv: number): RgbaImage {
  const lookupTable = Uint8ClampedArray.from(
    { length: 256 },
    (_, value) => 255 * encodeSrgb(Math.min(1, decodeSrgb(value / 255) * 2 ** gainEv))
  )
  const data = Buffer.from(image.data)
  for (let offset = 0; offset < data.length; offset += 4) {
    data[offset] = lookupTable[data[offset]]
    data[offset + 1] = lookupTable[data[offset + 1]]
    data[offset + 2] = lookupTable[data[offset + 2]]
  }
  return { data, width: image.width, height: image.height }
}

function findWhitePoint({ data }: RgbaImage): number {
  const histogram = new Uint32Array(256)
  for (let offset = 0; offset < data.length; offset += 4 * HISTOGRAM_STRIDE_PX) {
    histogram[Math.max(data[offset], data[offset + 1], data[offset + 2])]++
  }
  let remainingCount = (data.length / 4 / HISTOGRAM_STRIDE_PX) * WHITE_POINT_PIXEL_FRACTION
  for (let value = 255; value > 0; value--) {
    remainingCount -= histogram[value]
    if (remainingCount <= 0) return value
  }
  return 0
}
