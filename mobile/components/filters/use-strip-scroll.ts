import { useEffect, useRef, useState, type RefObject } from 'react'
import type { FlatList } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import type { FilterState } from '@/lib/filters/filter-controller'
import type { StripItem } from '@/lib/filters/strip-items'
import {
  getFirstVisibleIndex,
  getItemOffset,
  getRevealOffset,
  type StripLayout,
} from './strip-layout'

interface StripScroll {
  listRef: RefObject<FlatList<StripItem> | null>
  firstVisibleIndex: number
  /** Original, once its swatch has passed the left edge. */
  stickyItem: StripItem | null
  setScrollOffset(scrollOffset: number): void
}

/** Reveals a new suggestion, and otherwise the selection, or the start of a family without it. */
export function useStripScroll(
  layout: StripLayout,
  { stripItems, selectedFilterId, openFamily }: FilterState
): StripScroll {
  const listRef = useRef<FlatList<StripItem>>(null)
  const scrollOffsetRef = useRef(0)
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0)
  const [isOriginalSticky, setIsOriginalSticky] = useState(false)
  const originalIndex = stripItems.findIndex((item) => item.filterId === null)
  const isMotionReduced = useReducedMotion()
  const selectedIndex = stripItems.findIndex((item) => item.filterId === selectedFilterId)
  const suggestedFilterId = stripItems.find((item) => item.isSuggested)?.filterId
  const revealedSuggestionRef = useRef(suggestedFilterId)

  useEffect(() => {
    const isNewSuggestion = suggestedFilterId && suggestedFilterId !== revealedSuggestionRef.current
    revealedSuggestionRef.current = suggestedFilterId
    const index = isNewSuggestion ? 0 : Math.max(0, selectedIndex)
    const offset = getRevealOffset(layout, index, scrollOffsetRef.current)
    const distance = Math.abs(offset - scrollOffsetRef.current)
    // A long animation would mount and render every swatch on the way.
    const animated = !isMotionReduced && distance < layout.viewportWidth
    if (distance > 0) listRef.current?.scrollToOffset({ offset, animated })
  }, [layout, openFamily, selectedIndex, suggestedFilterId, isMotionReduced])

  return {
    listRef,
    firstVisibleIndex,
    stickyItem: isOriginalSticky ? stripItems[originalIndex] : null,
    setScrollOffset(scrollOffset) {
      scrollOffsetRef.current = scrollOffset
      setFirstVisibleIndex(getFirstVisibleIndex(layout, scrollOffset))
      setIsOriginalSticky(scrollOffset > getItemOffset(layout, originalIndex))
    },
  }
}
