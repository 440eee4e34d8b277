import { memo, useEffect, useRef, useState, type ReactNode } from 'react'
import { Pressable, ScrollView, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useStore } from 'zustand'
import { useRuntime } from '@/components/runtime/runtime-context'
import { createLayoutHandler } from '@/components/ui/layout-handler'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/components/ui/theme'
import { useRadioGroup } from '@/components/ui/use-radio-group'
import { findFilter } from '@/lib/filter-catalog/catalog'
import { FILTER_FAMILIES, type FilterFamily } from '@/lib/filter-catalog/filter'
import type { FilterState } from '@/lib/filters/filter-controller'
import { getTabIndex } from './use-strip-focus'

export const FAMILY_NAMES: Record<FilterFamily, string> = {
  portrait: 'Portrait',
  consumer: 'Classic',
  slide: 'Slide',
  cinema: 'Cinema',
  instant: 'Instant',
  faded: 'Faded',
  night: 'Night',
  monochrome: 'Mono',
}

const PADDING_PER_NAME_WIDTH = 0.065

interface FamilyTabsProps {
  viewportWidth: number
  /** The width of the longest filter name, which scales with the user's text size. */
  nameWidth: number
  isInteractive: boolean
}

export const FamilyTabs = memo(function FamilyTabs({
  viewportWidth,
  nameWidth,
  isInteractive,
}: FamilyTabsProps): ReactNode {
  const { store, setOpenFamily } = useRuntime().filterController
  const openFamily = useStore(store, (state) => state.openFamily)
  const markedFamily = useStore(store, selectHiddenSelectionFamily)
  const getRadioProps = useRadioGroup(FILTER_FAMILIES, openFamily, setOpenFamily)
  const scrollViewRef = useRef<ScrollView>(null)
  const [contentWidth, setContentWidth] = useState(0)
  const isMotionReduced = useReducedMotion()

  // The tabs have similar widths, so a proportional offset shows the open one and its neighbors.
  useEffect(() => {
    const fraction = FILTER_FAMILIES.indexOf(openFamily) / (FILTER_FAMILIES.length - 1)
    const x = fraction * Math.max(0, contentWidth - viewportWidth)
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced })
  }, [openFamily, contentWidth, viewportWidth, isMotionReduced])

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      aria-hidden={!isInteractive}
      scrollEnabled={isInteractive}
      showsHorizontalScrollIndicator={false}
      className="grow-0"
      contentContainerClassName="grow">
      <View
        role="tablist"
        aria-label="Filter family"
        className="grow flex-row px-1"
        onLayout={createLayoutHandler(({ width }) => setContentWidth(width))}>
        {FILTER_FAMILIES.map((family) => (
          <Pressable
            key={family}
            tabIndex={getTabIndex(isInteractive && family === openFamily)}
            className="min-h-11 min-w-11 grow items-center justify-center rounded-lg active:opacity-70"
            style={{ paddingHorizontal: Math.round(PADDING_PER_NAME_WIDTH * nameWidth) }}
            {...getRadioProps(family)}
            role="tab"
            aria-checked={undefined}
            aria-selected={family === openFamily}>
            <Text
              variant="strong"
              className={mergeClassNames(
                'text-xs',
                family === openFamily ? 'text-primary' : 'text-muted-foreground'
              )}>
              {FAMILY_NAMES[family]}
            </Text>
            <View
              className={mergeClassNames(
                'mt-0.5 h-1 rounded-full',
                family === openFamily && 'mb-0.5 h-0.5 w-5 bg-primary',
                family === markedFamily && 'w-1 bg-primary'
              )}
            />
          </Pressable>
        ))}
      </View>
    </ScrollView>
  )
})

/** The family of the selected filter, while the strip does not list that filter. */
function selectHiddenSelectionFamily({
  stripItems,
  selectedFilterId,
}: FilterState): FilterFamily | undefined {
  const isListed = stripItems.some((item) => item.filterId === selectedFilterId)
  return isListed ? undefined : findFilter(selectedFilterId)?.family
}
