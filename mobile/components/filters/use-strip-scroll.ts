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

/** Reveals the selection, or the first item for a new scene or a family without the selection. */
export function useStripScroll(
  layout: StripLayout,
  { stripItems, selectedFilterId, openFamily, sceneType }: FilterState
): StripScroll {
  const listRef = useRef<FlatList<StripItem>>(null)
  const scrollOffsetRef = useRef(0)
  const [firstVisibleIndex, setFirstVisibleIndex] = useState(0)
  const [isOriginalSticky, setIsOriginalSticky] = useState(false)
  const originalIndex = stripItems.findIndex((item) => item.filterId === null)
  const isMotionReduced = useReducedMotion()
  const selectedIndex = stripItems.findIndex((item) => item.filterId === selectedFilterId)
  const revealedSceneTypeRef = useRef(sceneType)

  useEffect(() => {
    const isNewScene = sceneType && sceneType !== revealedSceneTypeRef.current
    revealedSceneTypeRef.current = sceneType
    const index = isNewScene ? 0 : Math.max(0, selectedIndex)
    const offset = getRevealOffset(layout, index, scrollOffsetRef.current)
    const distance = Math.abs(offset - scrollOffsetRef.current)
    // A long animation would mount and render every swatch on the way.
    const animated = !isMotionReduced && distance < layout.viewportWidth
    if (distance > 0) listRef.current?.scrollToOffset({ offset, animated })
  }, [layout, openFamily, selectedIndex, sceneType, isMotionReduced])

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
