import filterList from '@/assets/filters/filters.json'
import { filterSchema, type Filter, type FilterId } from './filter'

export const FILTERS: readonly Filter[] = filterSchema.array().parse(filterList)

const FILTERS_BY_ID = new Map<FilterId, Filter>(FILTERS.map((filter) => [filter.id, filter]))

export function findFilter(filterId: FilterId): Filter | undefined {
  return FILTERS_BY_ID.get(filterId)
}

export function getFilterName(filterId: FilterId): string {
  return findFilter(filterId)?.name ?? 'Original'
}
