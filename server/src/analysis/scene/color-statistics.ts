import { createImageSampler } from '@smidge/core/coaching/metrics/image-sampler'
import { getLuma } from '@smidge/core/coaching/metrics/thumbnail'
import { FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import type { RgbaImage } from '@smidge/core/geometry/types'

const GRID_SIZE = 96
const BAND_COUNT = 3
const BAND_LENGTH = GRID_SIZE ** 2 / BAND_COUNT
const LUMA_QUANTILES = [0.05, 0.25, 0.5, 0.75, 0.95]
/** In 8-bit levels. It keeps noise in dark pixels from counting as color. */
const BRIGHTNESS_OFFSET = 13
const EXTREMUM_RADIUS = 2

/**
 * Tone, color and edge statistics of the top, middle and bottom of a brightness-normalized frame.
 * Detectors are trained to ignore lighting, which is what separates night from day.
 */
export function measureColorStatistics(image: RgbaImage): number[] {
  const size = { width: GRID_SIZE, height: GRID_SIZE }
  const { data } = createImageSampler(image).readRegion(FULL_FRAME_RECT, size)
  const luma = new Uint8Array(GRID_SIZE ** 2)
  for (let index = 0; index < luma.length; index++) {
    luma[index] = getLuma(data[4 * index], data[4 * index + 1], data[4 * index + 2])
  }
  const bandStatistics = Array.from({ length: BAND_COUNT }, (_, bandIndex) =>
    measureBand(data, luma, bandIndex * BAND_LENGTH)
  )
  return [...bandStatistics.flat(), ...measureLocalExtrema(luma)]
}

function measureBand(data: RgbaImage['data'], luma: Uint8Array, startIndex: number): number[] {
  const sampleCount = BAND_LENGTH - GRID_SIZE
  let [saturation, warmth, greenness, horizontalGradient, verticalGradient] = [0, 0, 0, 0, 0]
  for (let index = startIndex; index < startIndex + sampleCount; index++) {
    const red = data[4 * index]
    const green = data[4 * index + 1]
    const blue = data[4 * index + 2]
    const brightness = Math.max(red, green, blue) + BRIGHTNESS_OFFSET
    saturation += 1 - (Math.min(red, green, blue) + BRIGHTNESS_OFFSET) / brightness
    warmth += (red - blue) / brightness
    greenness += (green - (red + blue) / 2) / brightness
    horizontalGradient += Math.abs(luma[index + 1] - luma[index]) / 255
    verticalGradient += Math.abs(luma[index + GRID_SIZE] - luma[index]) / 255
  }
  const sortedLuma = luma.slice(startIndex, startIndex + BAND_LENGTH).sort()
  const sums = [saturation, warmth, greenness, horizontalGradient, verticalGradient]
  return [
    ...LUMA_QUANTILES.map((quantile) =>
      Math.sqrt(sortedLuma[Math.floor(quantile * BAND_LENGTH)] / 255)
    ),
    ...sums.map((sum) => sum / sampleCount),
  ]
}

/** The density of small bright spots (lamps, stars) and of small dark marks on white (print). */
function measureLocalExtrema(luma: Uint8Array): number[] {
  const rowOffset = EXTREMUM_RADIUS * GRID_SIZE
  let [lightCount, markCount] = [0, 0]
  for (let index = rowOffset; index < luma.length - rowOffset; index++) {
    const above = luma[index - rowOffset]
    const below = luma[index + rowOffset]
    const left = luma[index - EXTREMUM_RADIUS]
    const right = luma[index + EXTREMUM_RADIUS]
    if (luma[index] > 38 + 1.5 * Math.max(above, below, left, right)) lightCount++
    if (Math.min(above, below) > Math.max(153, luma[index] + 25)) markCount++
  }
  return [lightCount, markCount].map((count) => Math.sqrt(count / luma.length))
}
