import type { SceneType } from '@smidge/core/coaching/scene-analysis'
import type { Tier } from '@smidge/core/entitlement/entitlement'
import { FILTERS, getFilterName, isFilterLocked } from '@/lib/filter-catalog/catalog'
import {
  FILTER_FAMILIES,
  type Filter,
  type FilterFamily,
  type FilterId,
} from '@/lib/filter-catalog/filter'

export interface StripItem {
  filterId: FilterId
  isLocked: boolean
  isSuggested: boolean
}

export interface StripContext {
  tier: Tier
  sceneType?: SceneType
  suggestedFilterId?: string
}

/** The suggestion, Original and then the filters of `family`. */
export function listStripItems(context: StripContext, family: FilterFamily): StripItem[] {
  return [...listLeadingItems(context), ...listFamilyItems(context, family)]
}

/** The usable items of the strip of `firstFamily`, followed by those of each further family. */
export function listUsableFilterIds(context: StripContext, firstFamily: FilterFamily): FilterId[] {
  const index = FILTER_FAMILIES.indexOf(firstFamily)
  const families = [...FILTER_FAMILIES.slice(index), ...FILTER_FAMILIES.slice(0, index)]
  return [
    ...listLeadingItems(context),
    ...families.flatMap((family) => listFamilyItems(context, family)),
  ]
    .filter((item) => !item.isLocked)
    .map((item) => item.filterId)
}

/** The name with the states that the swatch shows as icons. */
export function formatItemLabel({ filterId, isLocked, isSuggested }: StripItem): string {
  const name = getFilterName(filterId)
  if (isLocked) return `${name}, locked, opens Plans`
  return isSuggested ? `${name}, suggested` : name
}

function listLeadingItems({ suggestedFilterId }: StripContext): StripItem[] {
  const filterIds = suggestedFilterId ? [suggestedFilterId, null] : [null]
  return filterIds.map((filterId) => ({
    filterId,
    isLocked: false,
    isSuggested: filterId !== null,
  }))
}

/** Usable filters precede locked ones. In each group, those tagged with `sceneType` come first. */
function listFamilyItems(
  { tier, sceneType, suggestedFilterId }: StripContext,
  family: FilterFamily
): StripItem[] {
  const getRank = (filter: Filter): number =>
    (isFilterLocked(filter, tier) ? 2 : 0) +
    (sceneType && filter.sceneTags.includes(sceneType) ? 0 : 1)

  return FILTERS.filter((filter) => filter.family === family && filter.id !== suggestedFilterId)
    .sort((first, second) => getRank(first) - getRank(second))
    .map((filter) => ({
      filterId: filter.id,
      isLocked: isFilterLocked(filter, tier),
      isSuggested: false,
    }))
}
