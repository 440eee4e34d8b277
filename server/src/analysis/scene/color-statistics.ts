import type { Thumbnail } from '../image/thumbnail'

const BAND_COUNT = 3
const LUMA_PERCENTILES = [0.05, 0.25, 0.5, 0.75, 0.95]
const POINT_LIGHT_RADIUS_PX = 2

/**
 * Tone, colour and edge statistics of the top, middle and bottom of a brightness-normalised frame.
 * Detectors are trained to ignore lighting, which is what separates night from day.
 */
export function measureColorStatistics(thumbnail: Thumbnail): number[] {
  const bandLength = thumbnail.luma.length / BAND_COUNT
  const bandStatistics = Array.from({ length: BAND_COUNT }, (_, bandIndex) =>
    measureBand(thumbnail, bandIndex * bandLength, (bandIndex + 1) * bandLength)
  )
  return [...bandStatistics.flat(), ...measureLocalExtrema(thumbnail)]
}

function measureBand(thumbnail: Thumbnail, startIndex: number, endIndex: number): number[] {
  const { red, green, blue, luma, width } = thumbnail
  let [saturation, warmth, greenness, horizontalGradient, verticalGradient] = [0, 0, 0, 0, 0]
  for (let index = startIndex; index < endIndex - width; index++) {
    const brightness = Math.max(red[index], green[index], blue[index]) + 0.05
    saturation += 1 - (Math.min(red[index], green[index], blue[index]) + 0.05) / brightness
    warmth += (red[index] - blue[index]) / brightness
    greenness += (green[index] - (red[index] + blue[index]) / 2) / brightness
    horizontalGradient += Math.abs(luma[index + 1] - luma[index])
    verticalGradient += Math.abs(luma[index + width] - luma[index])
  }
  const sortedLuma = luma.slice(startIndex, endIndex).sort()
  return [
    ...LUMA_PERCENTILES.map((fraction) =>
      Math.sqrt(sortedLuma[Math.floor(fraction * sortedLuma.length)])
    ),
    ...[saturation, warmth, greenness, horizontalGradient, verticalGradient].map(
      (sum) => sum / (sortedLuma.length - width)
    ),
  ]
}

/** The density of small bright spots (lamps, stars) and of small dark marks on white (print). */
function measureLocalExtrema({ luma, width }: Thumbnail): number[] {
  const rowOffset = POINT_LIGHT_RADIUS_PX * width
  let [lightCount, markCount] = [0, 0]
  for (let index = rowOffset; index < luma.length - rowOffset; index++) {
    const [above, below] = [luma[index - rowOffset], luma[index + rowOffset]]
    const left = luma[index - POINT_LIGHT_RADIUS_PX]
    const right = luma[index + POINT_LIGHT_RADIUS_PX]
    if (luma[index] > 0.15 + 1.5 * Math.max(above, below, left, right)) lightCount++
    if (Math.min(above, below) > Math.max(0.6, luma[index] + 0.1)) markCount++
  }
  return [lightCount, markCount].map((count) => Math.sqrt(count / luma.length))
}
