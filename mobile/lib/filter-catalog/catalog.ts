import type { Tier } from '@smidge/core/entitlement/entitlement'
import filterList from '@/assets/filters/filters.json'
import { decodeLut, filterSchema, type Filter, type FilterId, type Lut } from './filter'

export const FILTERS: readonly Filter[] = filterSchema.array().parse(filterList)

const FILTERS_BY_ID = new Map<FilterId, Filter>(FILTERS.map((filter) => [filter.id, filter]))

export function findFilter(filterId: FilterId): Filter | undefined {
  return FILTERS_BY_ID.get(filterId)
}

export function getFilter(filterId: string): Filter {
  const filter = findFilter(filterId)
  if (!filter) throw new RangeError(`filterId "${filterId}" is not in the catalog`)
  return filter
}

export function getFilterName(filterId: FilterId): string {
  return findFilter(filterId)?.name ?? 'Original'
}

/**
 * The assets are lazily evaluated JSON modules, so loading is synchronous and reads no file. An
 * image asset would not do: in an Android release it is a resource that expo-gl cannot open.
 */
export function loadLut(filterId: string): Lut {
  const requireAsset = require.context('../../assets/filters/luts', false, /\.json$/)
  return decodeLut(requireAsset(`./${getFilter(filterId).lutAsset}`))
}

export function isFilterLocked(filter: Filter, tier: Tier): boolean {
  return filter.tier === 'premium' && tier === 'free'
}
