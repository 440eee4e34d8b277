import { useCallback, useRef, useState } from 'react'
import { Platform } from 'react-native'
import type { FilterController } from '@/lib/filters/filter-controller'

interface StripFocus {
  /** The swatch that takes the focus as soon as it is mounted. */
  requestedIndex: number | null
  /** Moves the focus, and selects the swatch there unless it is locked. */
  stepFocus(focusedIndex: number, indexStep: number): void
  clearRequest(): void
}

export function useStripFocus({ store, selectFilter }: FilterController): StripFocus {
  const [requestedIndex, setRequestedIndex] = useState<number | null>(null)
  // A held key can repeat before the list has mounted the requested swatch.
  const requestedIndexRef = useRef<number | null>(null)

  const stepFocus = useCallback(
    (focusedIndex: number, indexStep: number) => {
      const index = (requestedIndexRef.current ?? focusedIndex) + indexStep
      const item = store.getState().stripItems[index]
      if (!item) return
      requestedIndexRef.current = index
      setRequestedIndex(index)
      selectFilter(item.filterId)
    },
    [store, selectFilter]
  )

  const clearRequest = useCallback(() => {
    requestedIndexRef.current = null
    setRequestedIndex(null)
  }, [])

  return { requestedIndex, stepFocus, clearRequest }
}

/** On Android, -1 would also remove the click action that switch and voice access use. */
export function getTabIndex(isTabStop: boolean): 0 | -1 {
  return isTabStop || Platform.OS === 'android' ? 0 : -1
}
