import { FULL_FRAME_RECT } from '../../geometry/rect'
import { listSampleIndices } from './region-samples'
import type { Thumbnail } from './thumbnail'

const GRID_SIZE = 14
/** The hue of a sample with a lower `maxChannel` is mostly noise. */
const MIN_LIT_LEVEL = 70
/** Chroma is the largest channel minus the smallest. */
const MIN_CHROMA = { colored: 30, vivid: 85 }
const MIN_VIVID_SATURATION = 0.55
/** Channel ratios. The limits on green exclude reds and pinks. */
const AMBER = { minGreenToRed: 0.35, maxBlueToRed: 0.72, maxBlueToGreen: 0.92 }
const GREEN = { minAboveRed: 8, minAboveBlue: 25 }
const SKY_BLUE = { minLevel: 130, minAboveRed: 45, minAboveGreen: 15 }

/** Fractions of the frame's samples. A dark sample counts toward none. */
type ColorFractions = Record<'lit' | 'colored' | 'vivid' | 'amber' | 'green' | 'skyBlue', number>

/** Several conditions read the colors of one thumbnail. */
const fractionCache = new WeakMap<Thumbnail, ColorFractions>()

export function measureColorFractions(thumbnail: Thumbnail): ColorFractions {
  const fractions = fractionCache.get(thumbnail) ?? countColors(thumbnail)
  fractionCache.set(thumbnail, fractions)
  return fractions
}

function countColors(thumbnail: Thumbnail): ColorFractions {
  const { rgba, maxChannel } = thumbnail
  const indices = listSampleIndices(thumbnail, FULL_FRAME_RECT, GRID_SIZE)
  const weight = 1 / indices.length
  const fractions = { lit: 0, colored: 0, vivid: 0, amber: 0, green: 0, skyBlue: 0 }
  for (const index of indices) {
    const level = maxChannel[index]
    if (level < MIN_LIT_LEVEL) continue
    const red = rgba[4 * index]
    const green = rgba[4 * index + 1]
    const blue = rgba[4 * index + 2]
    const chroma = level - Math.min(red, green, blue)
    const isAmber =
      red >= green &&
      green > AMBER.minGreenToRed * red &&
      blue < AMBER.maxBlueToRed * red &&
      blue < AMBER.maxBlueToGreen * green
    const isSkyBlue =
      blue > SKY_BLUE.minLevel &&
      blue > red + SKY_BLUE.minAboveRed &&
      blue > green + SKY_BLUE.minAboveGreen &&
      green > red
    fractions.lit += weight
    if (chroma > MIN_CHROMA.colored) fractions.colored += weight
    if (chroma > MIN_CHROMA.vivid && chroma > MIN_VIVID_SATURATION * level)
      fractions.vivid += weight
    if (isAmber) fractions.amber += weight
    if (green > red + GREEN.minAboveRed && green > blue + GREEN.minAboveBlue)
      fractions.green += weight
    if (isSkyBlue) fractions.skyBlue += weight
  }
  return fractions
}
