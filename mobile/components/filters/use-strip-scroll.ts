import { useEffect, useRef, useState, type RefObject } from 'react'
import type { FlatList } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import type { FilterState } from '@/lib/filters/filter-controller'
import type { StripItem } from '@/lib/filters/strip-items'
import { getFirstVisibleIndex, getRevealOffset, type StripLayout } from './strip-layout'

interface StripScroll {
  listRef: RefObject<FlatList<StripItem> | null>
  firstVisibleIndex: number
  setScrollOffset(scrollOffset: number): void
}

/** Scrolls a new suggestion into view, and otherwise the selection. */
export function useStripScroll(
  layout: StripLayout,
  { stripItems, selectedFilterId }: FilterState
): StripScroll {
  const listRef = useRef<FlatList<StripItem>>(null)
  const scrollOffsetRef = useRef(0)
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0)
  const isMotionReduced = useReducedMotion()
  const selectedIndex = stripItems.findIndex((item) => item.filterId === selectedFilterId)
  const suggestedFilterId = stripItems.find((item) => item.isSuggested)?.filterId
  const revealedSuggestionRef = useRef(suggestedFilterId)

  useEffect(() => {
    const isNewSuggestion = suggestedFilterId && suggestedFilterId !== revealedSuggestionRef.current
    revealedSuggestionRef.current = suggestedFilterId
    const index = isNewSuggestion ? 0 : selectedIndex
    const offset = getRevealOffset(layout, index, scrollOffsetRef.current)
    const distance = Math.abs(offset - scrollOffsetRef.current)
    // A long animation would mount and render every swatch on the way.
    const animated = !isMotionReduced && distance < layout.viewportWidth
    if (distance > 0) listRef.current?.scrollToOffset({ offset, animated })
  }, [layout, selectedIndex, suggestedFilterId, isMotionReduced])

  return {
    listRef,
    firstVisibleIndex,
    setScrollOffset(scrollOffset) {
      scrollOffsetRef.current = scrollOffset
      setFirstVisibleIndex(getFirstVisibleIndex(layout, scrollOffset))
    },
  }
}
