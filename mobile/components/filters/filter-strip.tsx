import { useMemo, useState, type ReactNode } from 'react'
import { View, type LayoutChangeEvent } from 'react-native'
import { useBannerOverhang } from '@/components/coaching/use-banner-dock'
import { useIsScreenReaderEnabled } from '@/components/runtime/device-hooks'
import { createLayoutHandler } from '@/components/ui/layout-handler'
import { Text } from '@/components/ui/text'
import { mergeClassNames } from '@/components/ui/theme'
import { useUprightDegrees } from '@/components/ui/upright-view'
import { MAX_FILTER_NAME_LENGTH } from '@/lib/filter-catalog/filter'
import { FamilyTabs } from './family-tabs'
import { FilterAdjusters } from './filter-adjusters'
import { createStripLayout } from './strip-layout'
import { SwatchList } from './swatch-list'

export function FilterStrip(): ReactNode {
  const isScreenReaderEnabled = useIsScreenReaderEnabled()
  const isPortrait = useUprightDegrees() === 0
  const isCovered = useBannerOverhang() !== null && isPortrait
  const isInteractive = !isScreenReaderEnabled && !isCovered
  const [viewportWidth, handleViewportLayout] = useMeasuredWidth()
  const [nameWidth, handleNameLayout] = useMeasuredWidth()
  const layout = useMemo(
    () => createStripLayout(viewportWidth, nameWidth),
    [viewportWidth, nameWidth]
  )

  return (
    <View
      className={mergeClassNames(
        'min-h-[108px] justify-center',
        isCovered && 'pointer-events-none opacity-0'
      )}
      onLayout={handleViewportLayout}>
      {/* Measures the longest name at the user's text size; virtualization needs one item width. */}
      <Text
        aria-hidden
        variant="strong"
        className="pointer-events-none absolute text-xs opacity-0"
        onLayout={handleNameLayout}>
        {'n'.repeat(MAX_FILTER_NAME_LENGTH)}
      </Text>
      {viewportWidth > 0 && nameWidth > 0 && (
        <>
          <FamilyTabs
            viewportWidth={viewportWidth}
            nameWidth={nameWidth}
            isInteractive={isInteractive}
          />
          <SwatchList layout={layout} isInteractive={isInteractive} />
        </>
      )}
      {isScreenReaderEnabled && <FilterAdjusters />}
    </View>
  )
}

function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(0)
  return [width, createLayoutHandler((layout) => setWidth(layout.width))]
}
