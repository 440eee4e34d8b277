import type { ReactNode } from 'react'
import { Pressable, View, type AccessibilityProps } from 'react-native'
import { useStore } from 'zustand'
import { useRuntime } from '@/components/runtime/runtime-context'
import { getStepHandlers } from '@/components/ui/key-handlers'
import { FILTERS, getFilterName } from '@/lib/filter-catalog/catalog'
import { FILTER_FAMILIES } from '@/lib/filter-catalog/filter'
import { formatItemLabel } from '@/lib/filters/strip-items'
import { FAMILY_NAMES } from './family-tabs'

/** Two adjustable controls for a screen reader, in place of 30 stops before the shutter. */
export function FilterAdjusters(): ReactNode {
  const { store, setOpenFamily, selectFilter, selectNextFilter, selectPreviousFilter } =
    useRuntime().filterController
  const { stripItems, usableFilterIds, selectedFilterId, openFamily } = useStore(store)
  const familyIndex = FILTER_FAMILIES.indexOf(openFamily)
  const selectedItem = stripItems.find((item) => item.filterId === selectedFilterId)
  const lockedCount = FILTERS.length + 1 - usableFilterIds.length

  /** Also selects the family's first filter, from which the Filters control then continues. */
  function stepFamily(direction: number): void {
    setOpenFamily(
      FILTER_FAMILIES[(familyIndex + direction + FILTER_FAMILIES.length) % FILTER_FAMILIES.length]
    )
    const firstItem = store.getState().stripItems.find((item) => item.filterId && !item.isSuggested)
    if (firstItem) selectFilter(firstItem.filterId)
  }

  return (
    <View className="absolute inset-0">
      <Pressable
        aria-label="Filter family"
        className="h-11 rounded-lg"
        {...getSliderProps(FAMILY_NAMES[openFamily], familyIndex, FILTER_FAMILIES.length)}
        {...getStepHandlers(stepFamily)}
      />
      <Pressable
        aria-label="Filters"
        accessibilityHint={lockedCount > 0 ? `A plan unlocks ${lockedCount} more.` : undefined}
        className="flex-1 rounded-lg"
        {...getSliderProps(
          selectedItem ? formatItemLabel(selectedItem) : getFilterName(selectedFilterId),
          usableFilterIds.indexOf(selectedFilterId),
          usableFilterIds.length
        )}
        {...getStepHandlers((direction) =>
          direction > 0 ? selectNextFilter() : selectPreviousFilter()
        )}
      />
    </View>
  )
}

function getSliderProps(valueName: string, index: number, valueCount: number): AccessibilityProps {
  return {
    role: 'slider',
    'aria-valuemin': 1,
    'aria-valuemax': valueCount,
    'aria-valuenow': index + 1,
    'aria-valuetext': `${valueName}, ${index + 1} of ${valueCount}`,
  }
}
