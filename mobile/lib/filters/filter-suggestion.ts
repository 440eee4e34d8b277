import { getLuma } from '@smidge/core/coaching/metrics/thumbnail'
import type { SceneType } from '@smidge/core/coaching/scene-analysis'
import type { Tier } from '@smidge/core/entitlement/entitlement'
import type { PixelSize, RgbaImage } from '@smidge/core/geometry/types'
import { FILTERS, isFilterLocked } from '@/lib/filter-catalog/catalog'
import type { Filter, FilterId, PictureTrait } from '@/lib/filter-catalog/filter'

export const TRAIT_SAMPLE_SIZE: PixelSize = { width: 24, height: 24 }

/** The median and the spread of each statistic over everyday photos, in sRGB values of [0, 1]. */
const LUMA_MEAN = { median: 0.45, spread: 0.14 }
const LUMA_DEVIATION = { median: 0.2, spread: 0.06 }
const CHROMA_MEAN = { median: 0.14, spread: 0.1 }
/** The mean chroma that the pixels of one hue contribute. Skin, fur and wood make `warm` common. */
const HUE_CHROMA = {
  red: { median: 0.015, spread: 0.04 },
  warm: { median: 0.05, spread: 0.08 },
  green: { median: 0.01, spread: 0.04 },
  blue: { median: 0.015, spread: 0.05 },
}
/** Added to the score of a filter whose first tag is the scene. */
const PRIMARY_TAG_BONUS = 0.3
/** Added to the score of the current suggestion, so that hand movement does not replace it. */
const HYSTERESIS_BONUS = 0.5

type HueTrait = keyof typeof HUE_CHROMA

/** Each is in (-1, 1), and 0 for a typical photo. An absent hue also scores 0. */
type TraitScores = Record<PictureTrait, number>

export interface SuggestionInput {
  sceneType: SceneType
  traitScores: TraitScores
}

/** The usable filter, tagged with `sceneType`, whose `pictureTraits` score highest. */
export function suggestFilter(
  { sceneType, traitScores }: SuggestionInput,
  tier: Tier,
  currentFilterId: FilterId = null
): Filter {
  const getScore = ({ id, sceneTags, pictureTraits: [lightTrait, colorTrait] }: Filter): number =>
    traitScores[lightTrait] +
    traitScores[colorTrait] +
    (sceneTags[0] === sceneType ? PRIMARY_TAG_BONUS : 0) +
    (id === currentFilterId ? HYSTERESIS_BONUS : 0)

  return FILTERS.filter(
    (filter) =>
      filter.sceneTags.includes(sceneType) &&
      !isFilterLocked(filter, tier) &&
      (filter.family !== 'monochrome' || sceneType === 'document')
  ).reduce((bestFilter, filter) => (getScore(filter) > getScore(bestFilter) ? filter : bestFilter))
}

/** Measures the light and color of an unfiltered frame of `TRAIT_SAMPLE_SIZE`. */
export function measureTraitScores({ data, width, height }: RgbaImage): TraitScores {
  const pixelWeight = 1 / (width * height)
  const chromaByHue = { red: 0, warm: 0, green: 0, blue: 0 }
  let lumaMean = 0
  let lumaSquareMean = 0
  for (let offset = 0; offset < data.length; offset += 4) {
    const red = data[offset]
    const green = data[offset + 1]
    const blue = data[offset + 2]
    const luma = getLuma(red, green, blue) / 255
    const chroma = (Math.max(red, green, blue) - Math.min(red, green, blue)) / 255
    lumaMean += pixelWeight * luma
    lumaSquareMean += pixelWeight * luma ** 2
    chromaByHue[classifyHue(red, green, blue)] += pixelWeight * chroma
  }

  const { red, warm, green, blue } = chromaByHue
  const lumaDeviation = Math.sqrt(Math.max(0, lumaSquareMean - lumaMean ** 2))
  const bright = normalizeStatistic(lumaMean, LUMA_MEAN)
  const highContrast = normalizeStatistic(lumaDeviation, LUMA_DEVIATION)
  const colorful = normalizeStatistic(red + warm + green + blue, CHROMA_MEAN)
  return {
    bright,
    dark: -bright,
    highContrast,
    lowContrast: -highContrast,
    colorful,
    neutral: -colorful,
    red: Math.max(0, normalizeStatistic(red, HUE_CHROMA.red)),
    warm: Math.max(0, normalizeStatistic(warm, HUE_CHROMA.warm)),
    green: Math.max(0, normalizeStatistic(green, HUE_CHROMA.green)),
    blue: Math.max(0, normalizeStatistic(blue, HUE_CHROMA.blue)),
  }
}

/** By HSV hue: `warm` from 15° to 60°, `green` to 165°, `blue` to 300° and `red` to 15°. */
function classifyHue(red: number, green: number, blue: number): HueTrait {
  if (red >= green && red >= blue) return green - blue > (red - blue) / 4 ? 'warm' : 'red'
  return green > red && green - blue > (green - red) / 4 ? 'green' : 'blue'
}

function normalizeStatistic(value: number, { median, spread }: typeof LUMA_MEAN): number {
  return Math.tanh((value - median) / spread)
}
