import { convertFromCulori, mapChannels, mixChannels, type RgbColor } from './rgb-color'

const OKLCH_HUE_DEGREES = {
  rose: 5,
  red: 30,
  orange: 55,
  amber: 75,
  yellow: 100,
  green: 150,
  teal: 195,
  azure: 230,
  blue: 260,
  violet: 300,
  magenta: 335,
}
const LUMA_WEIGHTS: RgbColor = [0.2126, 0.7152, 0.0722]
const REFERENCE_LIGHTNESS = 0.6
const PEAK_TONE_WEIGHT = 27 / 256

type Tone = [hue: keyof typeof OKLCH_HUE_DEGREES, oklchChroma: number]

export interface SplitToning {
  shadows?: Tone
  highlights?: Tone
}

export function applySplitToning(color: RgbColor, toning: SplitToning = {}): RgbColor {
  const luma = mixChannels(color, LUMA_WEIGHTS)
  const shadowOffset = getToneOffset(toning.shadows, luma)
  const highlightOffset = getToneOffset(toning.highlights, 1 - luma)
  return mapChannels(color, (level, index) => level + shadowOffset[index] + highlightOffset[index])
}

/** Peaks at a `lumaDistance` of 0.25 from the toned end, and leaves black and white neutral. */
function getToneOffset(tone: Tone | undefined, lumaDistance: number): RgbColor {
  if (!tone) return [0, 0, 0]
  const [hueName, chroma] = tone
  const reference = {
    mode: 'oklch',
    l: REFERENCE_LIGHTNESS,
    h: OKLCH_HUE_DEGREES[hueName],
  } as const
  const [greyLevel] = convertFromCulori({ ...reference, c: 0 })
  const weight = (lumaDistance * (1 - lumaDistance) ** 3) / PEAK_TONE_WEIGHT
  const tonedColor = convertFromCulori({ ...reference, c: chroma })
  return mapChannels(tonedColor, (level) => weight * (level - greyLevel))
}
