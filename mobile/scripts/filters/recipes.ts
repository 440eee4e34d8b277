import type { FilterFamily } from '@/lib/filter-catalog/filter'
import { CINEMA_RECIPES } from './families/cinema'
import { CONSUMER_RECIPES } from './families/consumer'
import { FADED_RECIPES } from './families/faded'
import { INSTANT_RECIPES } from './families/instant'
import { MONOCHROME_RECIPES } from './families/monochrome'
import { NIGHT_RECIPES } from './families/night'
import { PORTRAIT_RECIPES } from './families/portrait'
import { SLIDE_RECIPES } from './families/slide'
import type { Recipe } from './recipe'

export const RECIPES_BY_FAMILY: Record<FilterFamily, Recipe[]> = {
  portrait: PORTRAIT_RECIPES,
  consumer: CONSUMER_RECIPES,
  slide: SLIDE_RECIPES,
  cinema: CINEMA_RECIPES,
  instant: INSTANT_RECIPES,
  faded: FADED_RECIPES,
  night: NIGHT_RECIPES,
  monochrome: MONOCHROME_RECIPES,
}

export const FREE_FILTER_NAMES = [
  'Linen',
  'Biscuit',
  'Apricot',
  'Petal',
  'Picnic',
  'Paprika',
  'Meadow',
  'Alpine',
  'Lagoon',
  'Matinee',
  'Western',
  'Postcard',
  'Sherbet',
  'Driftwood',
  'Denim',
  'Lantern',
  'Neon',
  'Graphite',
  'Ledger',
  'Sepia',
]
