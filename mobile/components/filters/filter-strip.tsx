import { useMemo, useState, useSyncExternalStore, type ReactNode } from 'react'
import { View, type LayoutChangeEvent } from 'react-native'
import { Text } from '@/components/ui/text'
import { MAX_FILTER_NAME_LENGTH } from '@/lib/filters/filter'
import { createStripLayout } from '@/lib/filters/strip-layout'
import { useRuntime } from '@/lib/runtime/runtime-context'
import { FilterAdjuster } from './filter-adjuster'
import { SwatchList } from './swatch-list'

export function FilterStrip(): ReactNode {
  const { screenReader } = useRuntime().services
  const isScreenReaderEnabled = useSyncExternalStore(
    screenReader.subscribe,
    () => screenReader.getState().isEnabled
  )
  const [viewportWidth, handleViewportLayout] = useMeasuredWidth()
  const [nameWidth, handleNameLayout] = useMeasuredWidth()
  const layout = useMemo(
    () => createStripLayout(viewportWidth, nameWidth),
    [viewportWidth, nameWidth]
  )

  return (
    <View className="min-h-[84px] justify-center" onLayout={handleViewportLayout}>
      {/* Measures the longest name at the user's text size; virtualisation needs one item width. */}
      <Text
        aria-hidden
        variant="strong"
        className="pointer-events-none absolute text-xs opacity-0"
        onLayout={handleNameLayout}>
        {'n'.repeat(MAX_FILTER_NAME_LENGTH)}
      </Text>
      {viewportWidth > 0 && nameWidth > 0 && (
        <SwatchList layout={layout} isInteractive={!isScreenReaderEnabled} />
      )}
      {isScreenReaderEnabled && <FilterAdjuster />}
    </View>
  )
}

function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0)
  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    // A screen that is hidden under another one measures 0.
    if (nativeEvent.layout.width > 0) setWidth(nativeEvent.layout.width)
  }
  return [width, handleLayout]
}
