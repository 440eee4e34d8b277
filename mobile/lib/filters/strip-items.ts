import type { SceneType } from '@smidge/core/coaching/scene-analysis'
import type { Tier } from '@smidge/core/entitlement/entitlement'
import { FILTERS, getFilterName } from '@/lib/filter-catalog/catalog'
import type { Filter, FilterId } from '@/lib/filter-catalog/filter'

export interface StripItem {
  filterId: FilterId
  isLocked: boolean
  isSuggested: boolean
}

const ORIGINAL_ITEM: StripItem = { filterId: null, isLocked: false, isSuggested: false }

/**
 * The suggestion, Original, the usable filters and then the locked ones. In each of the last two
 * groups, filters tagged with `sceneType` come first.
 */
export function listStripItems(tier: Tier, sceneType: SceneType | null): StripItem[] {
  const suggestedFilter = FILTERS.find(
    (filter) => filter.sceneTags[0] === sceneType && !isFilterLocked(filter, tier)
  )
  const createItem = (filter: Filter): StripItem => ({
    filterId: filter.id,
    isLocked: isFilterLocked(filter, tier),
    isSuggested: filter === suggestedFilter,
  })
  const getRank = (filter: Filter): number =>
    (isFilterLocked(filter, tier) ? 2 : 0) +
    (sceneType && filter.sceneTags.includes(sceneType) ? 0 : 1)

  const otherItems = FILTERS.filter((filter) => filter !== suggestedFilter)
    .sort((first, second) => getRank(first) - getRank(second))
    .map(createItem)
  return [...(suggestedFilter ? [createItem(suggestedFilter)] : []), ORIGINAL_ITEM, ...otherItems]
}

/** The name with the states that the swatch shows as icons. */
export function formatItemLabel({ filterId, isLocked, isSuggested }: StripItem): string {
  const name = getFilterName(filterId)
  if (isLocked) return `${name}, locked, opens Plans`
  return isSuggested ? `${name}, suggested` : name
}

function isFilterLocked(filter: Filter, tier: Tier): boolean {
  return filter.tier === 'premium' && tier === 'free'
}
