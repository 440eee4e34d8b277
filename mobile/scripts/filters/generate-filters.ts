import { mkdir, readdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { format, resolveConfig } from 'prettier'
import type { Filter, LutAsset } from '@/lib/filter-catalog/filter'
import { bakeLut } from './bake-lut'
import type { Recipe } from './recipe'
import { FREE_FILTER_NAMES, RECIPES } from './recipes'

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/filters')
const LUT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'luts')

void generateFilters()

async function generateFilters(): Promise<void> {
  await mkdir(LUT_DIRECTORY, { recursive: true })
  for (const recipe of RECIPES) {
    const { size, rgbBytes } = bakeLut(recipe)
    const asset: LutAsset = { size, rgbBase64: Buffer.from(rgbBytes).toString('base64') }
    await writeJson(path.join(LUT_DIRECTORY, createFilter(recipe).lutAsset), asset)
  }

  const filters = RECIPES.map(createFilter).sort(
    (first, second) => getSortIndex(first) - getSortIndex(second)
  )
  await writeJson(path.join(OUTPUT_DIRECTORY, 'filters.json'), filters)
  await removeUnusedLuts(filters)
  console.log(`Wrote ${filters.length} filters to ${OUTPUT_DIRECTORY}`)
}

function createFilter({ name, sceneTags }: Recipe): Filter {
  const id = name.toLowerCase()
  const tier = FREE_FILTER_NAMES.includes(name) ? 'free' : 'premium'
  return { id, name, sceneTags, tier, lutAsset: `${id}.json` }
}

function getSortIndex({ name, tier }: Filter): number {
  return tier === 'free' ? FREE_FILTER_NAMES.indexOf(name) : FREE_FILTER_NAMES.length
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
