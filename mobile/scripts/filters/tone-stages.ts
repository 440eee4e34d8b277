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
const [REFERENCE_LEVEL] = convertFromCulori({ mode: 'oklch', l: REFERENCE_LIGHTNESS, c: 0 })
/** The maximum of x·(1 − x)³, at x = 0.25. */
const PEAK_TONE_WEIGHT = 27 / 256

/** Applied to each gamma-encoded channel. It is monotonic while every parameter is in (-1, 1). */
export interface ToneCurve {
  contrast?: number
  /** Positive brightens the shadows and negative darkens them. */
  toe?: number
  /** Positive brightens the highlights and rolls them off; negative darkens them. */
  shoulder?: number
  blackLevel?: number
  whiteLevel?: number
}

export function applyToneCurve(
  inputLevel: number,
  { contrast = 0, toe = 0, shoulder = 0, blackLevel = 0, whiteLevel = 1 }: ToneCurve = {}
): number {
  let level = inputLevel
  level += contrast * level * (1 - level) * (2 * level - 1)
  level += toe * level * (1 - level) ** 3
  level += shoulder * level ** 3 * (1 - level)
  return blackLevel + level * (whiteLevel - blackLevel)
}

type Tint = [hue: keyof typeof OKLCH_HUE_DEGREES, oklchChroma: number]

export interface Toning {
  /** The color of the film base. It needs a `blackLevel` above 0, or a channel clips. */
  blacks?: Tint
  shadows?: Tint
  highlights?: Tint
  /** The color of the paper. It needs a `whiteLevel` below 1, or a channel clips. */
  whites?: Tint
}

export function applyToning(color: RgbColor, toning: Toning = {}): RgbColor {
  const luma = mixChannels(color, LUMA_WEIGHTS)
  const offsets = [
    getTintOffset(toning.blacks, (1 - luma) ** 4),
    getTintOffset(toning.shadows, (luma * (1 - luma) ** 3) / PEAK_TONE_WEIGHT),
    getTintOffset(toning.highlights, (luma ** 3 * (1 - luma)) / PEAK_TONE_WEIGHT),
    getTintOffset(toning.whites, luma ** 4),
  ]
  return mapChannels(color, (level, index) =>
    offsets.reduce((sum, offset) => sum + offset[index], level)
  )
}

function getTintOffset(tint: Tint | undefined, weight: number): RgbColor {
  if (!tint) return [0, 0, 0]
  const [hueName, chroma] = tint
  const tintColor = convertFromCulori({
    mode: 'oklch',
    l: REFERENCE_LIGHTNESS,
    c: chroma,
    h: OKLCH_HUE_DEGREES[hueName],
  })
  return mapChannels(tintColor, (level) => weight * (level - REFERENCE_LEVEL))
}
