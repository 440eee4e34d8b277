import type { ReactNode } from 'react'
import { Pressable } from 'react-native'
import { useStore } from 'zustand'
import { useRuntime } from '@/components/runtime/runtime-context'
import { getStepHandlers } from '@/components/ui/key-handlers'
import { formatItemLabel } from '@/lib/filters/strip-items'

/** One adjustable control for a screen reader, in place of 143 stops on the way to the shutter. */
export function FilterAdjuster(): ReactNode {
  const { store, selectNextFilter, selectPreviousFilter } = useRuntime().filterController
  const { stripItems, selectedFilterId } = useStore(store)
  const usableItems = stripItems.filter((item) => !item.isLocked)
  const index = usableItems.findIndex((item) => item.filterId === selectedFilterId)
  const lockedCount = stripItems.length - usableItems.length

  return (
    <Pressable
      role="slider"
      aria-label="Filters"
      aria-valuemin={1}
      aria-valuemax={usableItems.length}
      aria-valuenow={index + 1}
      aria-valuetext={`${formatItemLabel(usableItems[index])}, ${index + 1} of ${usableItems.length}`}
      accessibilityHint={lockedCount > 0 ? `A plan unlocks ${lockedCount} more.` : undefined}
      className="absolute inset-0 rounded-lg"
      {...getStepHandlers((direction) =>
        direction > 0 ? selectNextFilter() : selectPreviousFilter()
      )}
    />
  )
}
