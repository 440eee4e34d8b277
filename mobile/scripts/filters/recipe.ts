import type { Filter } from '@/lib/filter-catalog/filter'
import type { ColorResponse } from './hue-adjustments'
import type { RgbColor } from './rgb-color'
import type { ToneCurve, Toning } from './tone-stages'

/** Copied to `filters.json`. The other fields of a recipe are baked into its LUT. */
type CatalogFields = Pick<Filter, 'name' | 'sceneTags' | 'pictureTraits' | 'grain' | 'vignette'>

/** The definition of one filter. An omitted parameter changes nothing. */
export interface Recipe extends CatalogFields, ColorResponse {
  balance?: ColorBalance
  /** Weights of linear red, green and blue, with a sum of 1. */
  monochromeMix?: RgbColor
  curve?: ToneCurve
  toning?: Toning
}

interface ColorBalance {
  exposureEv?: number
  /** Added to red and subtracted from blue. */
  warmthEv?: number
  /** Positive is magenta and negative is green. */
  tintEv?: number
}

type FamilyDefaults = Pick<Recipe, 'density' | 'grain' | 'vignette'>

export function createRecipes(
  defaults: FamilyDefaults,
  recipes: (Omit<Recipe, keyof FamilyDefaults> & Partial<FamilyDefaults>)[]
): Recipe[] {
  return recipes.map((recipe) => ({ ...defaults, ...recipe }))
}
