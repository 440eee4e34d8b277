import { hsv, oklch } from 'culori'
import { convertFromCulori, convertToCulori, type RgbColor } from './rgb-color'

/** In OKLCH. No band reaches far into skin, which lies near 50°. */
const HUE_BANDS = {
  red: { centerDegrees: 18, radiusDegrees: 40 },
  yellow: { centerDegrees: 95, radiusDegrees: 42 },
  green: { centerDegrees: 135, radiusDegrees: 68 },
  blue: { centerDegrees: 250, radiusDegrees: 80 },
  magenta: { centerDegrees: 330, radiusDegrees: 60 },
}

/** Near gray a hue is mostly noise, so `lightnessFactor` fades in over this chroma range. */
const FADE_IN_CHROMA = 0.1
/** `density` fades in over this chroma range, so that it hardly darkens skin. */
const DENSITY_CHROMA = 0.16

interface HueAdjustment {
  band: keyof typeof HUE_BANDS
  shiftDegrees?: number
  chromaFactor?: number
  lightnessFactor?: number
}

const HUE_ADJUSTMENTS = {
  richReds: { band: 'red', chromaFactor: 1.22, lightnessFactor: 0.96 },
  orangeReds: { band: 'red', shiftDegrees: 12, lightnessFactor: 1.03 },
  crimsonReds: { band: 'red', shiftDegrees: -8, lightnessFactor: 0.94 },
  goldenYellows: { band: 'yellow', shiftDegrees: -11, chromaFactor: 1.15 },
  lemonYellows: { band: 'yellow', shiftDegrees: 7, chromaFactor: 1.15, lightnessFactor: 1.02 },
  paleYellows: { band: 'yellow', chromaFactor: 0.68 },
  oliveGreens: { band: 'green', shiftDegrees: -18, chromaFactor: 0.8 },
  mintGreens: { band: 'green', shiftDegrees: 20, chromaFactor: 0.88, lightnessFactor: 1.03 },
  lushGreens: { band: 'green', shiftDegrees: 6, chromaFactor: 1.28 },
  forestGreens: { band: 'green', shiftDegrees: 14, chromaFactor: 0.85, lightnessFactor: 0.9 },
  mutedGreens: { band: 'green', chromaFactor: 0.55 },
  tealBlues: { band: 'blue', shiftDegrees: -24, chromaFactor: 0.9 },
  deepBlues: { band: 'blue', chromaFactor: 1.18, lightnessFactor: 0.9 },
  paleBlues: { band: 'blue', shiftDegrees: -8, chromaFactor: 0.75, lightnessFactor: 1.07 },
  violetBlues: { band: 'blue', shiftDegrees: 10 },
  mutedBlues: { band: 'blue', chromaFactor: 0.5 },
  vividMagentas: { band: 'magenta', chromaFactor: 1.3 },
} satisfies Record<string, HueAdjustment>

type HueAdjustmentName = keyof typeof HUE_ADJUSTMENTS

export interface ColorResponse {
  /** Chroma factor. */
  saturation?: number
  /** The fraction of lightness that a saturated color loses, as it does in subtractive dyes. */
  density?: number
  hueAdjustments?: HueAdjustmentName[]
}

export function adjustHues(
  color: RgbColor,
  { saturation = 1, density = 0, hueAdjustments = [] }: ColorResponse
): RgbColor {
  const inputColor = convertToCulori(color)
  const { l, c, h = 0 } = oklch(inputColor)
  const chromaWeight = Math.tanh(c / FADE_IN_CHROMA)
  let [lightness, totalChromaFactor, hueDegrees] = [l, saturation, h]

  for (const name of hueAdjustments) {
    const adjustment: HueAdjustment = HUE_ADJUSTMENTS[name]
    const { band, shiftDegrees = 0, chromaFactor = 1, lightnessFactor = 1 } = adjustment
    const weight = getBandWeight(h, band)
    hueDegrees += weight * shiftDegrees
    totalChromaFactor *= chromaFactor ** weight
    lightness *= lightnessFactor ** (weight * chromaWeight)
  }

  // A boost tapers off toward the gamut's edge, where it would clip detail.
  if (totalChromaFactor > 1) totalChromaFactor **= 1 - hsv(inputColor).s ** 1.5
  // Scaling lightness and chroma together keeps a color inside the gamut.
  const densityFactor = 1 - density * Math.tanh((c / DENSITY_CHROMA) ** 2)
  return convertFromCulori({
    mode: 'oklch',
    l: lightness * densityFactor,
    c: c * totalChromaFactor * densityFactor,
    h: hueDegrees,
  })
}

function getBandWeight(hueDegrees: number, band: HueAdjustment['band']): number {
  const { centerDegrees, radiusDegrees } = HUE_BANDS[band]
  const distanceDegrees = Math.abs(((hueDegrees - centerDegrees + 540) % 360) - 180)
  return (1 + Math.cos(Math.PI * Math.min(1, distanceDegrees / radiusDegrees))) / 2
}
