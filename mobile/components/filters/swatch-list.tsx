import { router, useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useMemo, useState, type ReactNode } from 'react'
import { FlatList, View } from 'react-native'
import { useStore } from 'zustand'
import { useRuntime } from '@/components/runtime/runtime-context'
import type { StripItem } from '@/lib/filters/strip-items'
import { createInteractionTracker } from './interaction-tracker'
import { getItemOffset, listNearbyItems, STRIP_PADDING_PX, type StripLayout } from './strip-layout'
import { StickySwatch, Swatch } from './swatch'
import { useStripFocus } from './use-strip-focus'
import { useStripScroll } from './use-strip-scroll'
import { useSwatchStore } from './use-swatch-store'

const CONTENT_STYLE = { paddingHorizontal: STRIP_PADDING_PX }

interface SwatchListProps {
  layout: StripLayout
  /** False while `FilterAdjusters` or the banner covers the list. */
  isInteractive: boolean
}

/** A FlatList, because FlashList recycles views out of order, which breaks the focus order. */
export function SwatchList({ layout, isInteractive }: SwatchListProps): ReactNode {
  const { filterController, services } = useRuntime()
  const filterState = useStore(filterController.store)
  const { stripItems, selectedFilterId } = filterState
  const { listRef, firstVisibleIndex, stickyItem, setScrollOffset } = useStripScroll(
    layout,
    filterState
  )
  const { requestedIndex, stepFocus, clearRequest } = useStripFocus(filterController)

  const [tracker] = useState(() => createInteractionTracker(filterController.setOrderFrozen))
  useEffect(() => tracker.endInteraction, [tracker])

  const nearbyFilterIds = useMemo(
    () => listNearbyItems(stripItems, layout, firstVisibleIndex).map((item) => item.filterId),
    [stripItems, layout, firstVisibleIndex]
  )
  const swatchStore = useSwatchStore(nearbyFilterIds)
  // The group's one tab stop has to be a mounted swatch.
  const tabStopId = nearbyFilterIds.includes(selectedFilterId)
    ? selectedFilterId
    : nearbyFilterIds[0]

  const handlePress = useCallback(
    ({ filterId, isLocked }: StripItem) => {
      if (isLocked) {
        filterController.setPendingFilter(filterId)
        return router.navigate('/plans')
      }
      filterController.selectFilter(filterId)
      services.haptics.playPattern('selection')
    },
    [filterController, services]
  )
  // Returning from Plans without a purchase cancels the pending filter.
  useFocusEffect(useCallback(() => filterController.setPendingFilter(null), [filterController]))

  return (
    <View
      role="radiogroup"
      aria-label="Filters"
      aria-hidden={!isInteractive}
      onTouchStart={() => tracker.startContact('touch')}
      onTouchEnd={() => tracker.endContact('touch')}
      onTouchCancel={() => tracker.endContact('touch')}>
      <FlatList
        ref={listRef}
        horizontal
        data={stripItems}
        keyExtractor={(item) => String(item.filterId)}
        getItemLayout={(_, index) => ({
          index,
          length: layout.itemWidth,
          offset: getItemOffset(layout, index),
        })}
        initialNumToRender={Math.ceil(layout.viewportWidth / layout.itemWidth)}
        windowSize={3}
        scrollEnabled={isInteractive}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={CONTENT_STYLE}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          setScrollOffset(nativeEvent.contentOffset.x)
          tracker.reportScroll()
        }}
        onScrollBeginDrag={() => tracker.startContact('drag')}
        onScrollEndDrag={() => tracker.endContact('drag')}
        renderItem={({ item, index }) => (
          <Swatch
            item={item}
            index={index}
            itemCount={stripItems.length}
            width={layout.itemWidth}
            swatchStore={swatchStore}
            isSelected={item.filterId === selectedFilterId}
            isTabStop={isInteractive && item.filterId === tabStopId}
            isFocusRequested={index === requestedIndex}
            onPress={handlePress}
            onArrowKey={stepFocus}
            onFocusTaken={clearRequest}
          />
        )}
      />
      {stickyItem && (
        <StickySwatch
          item={stickyItem}
          width={layout.itemWidth}
          swatchStore={swatchStore}
          isSelected={stickyItem.filterId === selectedFilterId}
          onPress={handlePress}
        />
      )}
    </View>
  )
}
