import { mkdir, readdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { format, resolveConfig } from 'prettier'
import {
  FILTER_FAMILIES,
  type Filter,
  type FilterFamily,
  type LutAsset,
} from '@/lib/filter-catalog/filter'
import { bakeLut } from './bake-lut'
import type { Recipe } from './recipe'
import { FREE_FILTER_NAMES, RECIPES_BY_FAMILY } from './recipes'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/filters')
const LUT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'luts')

void generateFilters()

async function generateFilters(): Promise<void> {
  await mkdir(LUT_DIRECTORY, { recursive: true })
  const filters: Filter[] = []
  for (const family of FILTER_FAMILIES) {
    for (const recipe of RECIPES_BY_FAMILY[family]) {
      const filter = createFilter(recipe, family)
      const { size, rgbBytes } = bakeLut(recipe)
      const asset: LutAsset = { size, rgbBase64: Buffer.from(rgbBytes).toString('base64') }
      await writeJson(path.join(LUT_DIRECTORY, filter.lutAsset), asset)
      filters.push(filter)
    }
  }

  await writeJson(path.join(OUTPUT_DIRECTORY, 'filters.json'), filters)
  await removeUnusedLuts(filters)
  console.log(`Wrote ${filters.length} filters to ${OUTPUT_DIRECTORY}`)
}

function createFilter(recipe: Recipe, family: FilterFamily): Filter {
  const { name, sceneTags, pictureTraits, grain, vignette } = recipe
  const id = name.toLowerCase()
  const tier = FREE_FILTER_NAMES.includes(name) ? 'free' : 'premium'
  const lutAsset = `${id}.json`
  return { id, name, family, sceneTags, pictureTraits, tier, lutAsset, grain, vignette }
}

/** The app bundles every file in the directory. */
async function removeUnusedLuts(filters: Filter[]): Promise<void> {
  for (const fileName of await readdir(LUT_DIRECTORY)) {
    const isUsed = filters.some((filter) => filter.lutAsset === fileName)
    if (!isUsed) await rm(path.join(LUT_DIRECTORY, fileName))
  }
}

async function writeJson(filepath: string, value: unknown): Promise<void> {
  const options = { ...(await resolveConfig(filepath)), filepath }
  await writeFile(filepath, await format(JSON.stringify(value, null, 2), options))
}
