import { CINEMA_RECIPES } from './families/cinema'
import { CONSUMER_RECIPES } from './families/consumer'
import { FADED_RECIPES } from './families/faded'
import { INSTANT_RECIPES } from './families/instant'
import { MONOCHROME_RECIPES } from './families/monochrome'
import { NIGHT_RECIPES } from './families/night'
import { PORTRAIT_RECIPES } from './families/portrait'
import { SLIDE_RECIPES } from './families/slide'
import type { Recipe } from './recipe'

export const RECIPES: Recipe[] = [
  ...PORTRAIT_RECIPES,
  ...CONSUMER_RECIPES,
  ...SLIDE_RECIPES,
  ...CINEMA_RECIPES,
  ...INSTANT_RECIPES,
  ...FADED_RECIPES,
  ...NIGHT_RECIPES,
  ...MONOCHROME_RECIPES,
]

/** In strip order, with neighbours from different families. */
export const FREE_FILTER_NAMES = [
  'Meadow',
  'Graphite',
  'Linen',
  'Matinee',
  'Biscuit',
  'Alpine',
  'Postcard',
  'Driftwood',
  'Paprika',
  'Lantern',
  'Sepia',
  'Petal',
  'Lagoon',
  'Western',
  'Sherbet',
  'Picnic',
  'Denim',
  'Apricot',
  'Neon',
  'Ledger',
]
