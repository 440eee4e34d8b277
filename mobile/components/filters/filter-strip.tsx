import { useMemo, useState, type ReactNode } from 'react'
import { View, type LayoutChangeEvent } from 'react-native'
import { useBannerOverhang } from '@/components/camera/use-banner-overhang'
import { createLayoutHandler } from '@/components/ui/layout-handler'
import { Text } from '@/components/ui/text'
import { MAX_FILTER_NAME_LENGTH } from '@/lib/filters/filter'
import { createStripLayout } from '@/lib/filters/strip-layout'
import { useIsScreenReaderEnabled } from '@/lib/notices/use-is-screen-reader-enabled'
import { mergeClassNames } from '@/lib/theme/merge-class-names'
import { FilterAdjuster } from './filter-adjuster'
import { SwatchList } from './swatch-list'

export function FilterStrip(): ReactNode {
  const isScreenReaderEnabled = useIsScreenReaderEnabled()
  const isCovered = useBannerOverhang() !== null
  const [viewportWidth, handleViewportLayout] = useMeasuredWidth()
  const [nameWidth, handleNameLayout] = useMeasuredWidth()
  const layout = useMemo(
    () => createStripLayout(viewportWidth, nameWidth),
    [viewportWidth, nameWidth]
  )

  return (
    <View
      className={mergeClassNames(
        'min-h-[84px] justify-center',
        isCovered && 'pointer-events-none opacity-0'
      )}
      onLayout={handleViewportLayout}>
      {/* Measures the longest name at the user's text size; virtualisation needs one item width. */}
      <Text
        aria-hidden
        variant="strong"
        className="pointer-events-none absolute text-xs opacity-0"
        onLayout={handleNameLayout}>
        {'n'.repeat(MAX_FILTER_NAME_LENGTH)}
      </Text>
      {viewportWidth > 0 && nameWidth > 0 && (
        <SwatchList layout={layout} isInteractive={!isScreenReaderEnabled && !isCovered} />
      )}
      {isScreenReaderEnabled && <FilterAdjuster />}
    </View>
  )
}

function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0)
  return [width, createLayoutHandler((layout) => setWidth(layout.width))]
}
