import { FlashList, type FlashListRef } from '@shopify/flash-list'
import { useCallback, useRef, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { usePhotoList, useSetting } from '@/components/runtime/store-hooks'
import { openViewer } from '@/components/ui/navigation'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { Text } from '@/components/ui/text'
import type { Photo } from '@/lib/photos/photo'
import { formatPhotoCount } from '@/lib/photos/photo-text'
import { GRID_COLUMN_COUNTS } from '@/lib/settings/settings'
import { CollapseBoundary } from './collapse-boundary'
import { LibraryNotice } from './library-notice'
import { LoadFailure } from './list-states'
import { getPinchedColumnCount, type ColumnCount } from './photo-gestures'
import { PhotoTile } from './photo-tile'
import { PinchArea } from './pinch-area'
import { useTileFocus } from './use-tile-focus'

const COLUMN_OPTIONS = GRID_COLUMN_COUNTS.map((value) => ({
  value,
  text: String(value),
  accessibleName: value === 1 ? '1 column' : `${value} columns`,
}))

export function PhotoGrid(): ReactNode {
  const { loadNextPage } = useRuntime().photoStorage
  const { photos, totalCount, status } = usePhotoList()
  const [columnCount, setColumnCount] = useSetting('gridColumns')
  const [initialScrollIndex, setInitialScrollIndex] = useState<number>()
  const listRef = useRef<FlashListRef<Photo>>(null)
  const { getFocusProps, requestFocusReturn } = useTileFocus()

  /** Makes the list's next mount start at the photos that are on screen now. */
  function saveScrollPosition(): void {
    const firstVisibleIndex = listRef.current?.getFirstVisibleIndex() ?? 0
    // An index of 0 would scroll past the notice above the first row.
    setInitialScrollIndex(firstVisibleIndex > 0 ? firstVisibleIndex : undefined)
  }

  function changeColumnCount(nextColumnCount: ColumnCount): void {
    if (nextColumnCount === columnCount) return
    saveScrollPosition()
    setColumnCount(nextColumnCount)
  }

  function handleCollapse(): void {
    saveScrollPosition()
    requestFocusReturn()
  }

  const renderTile = useCallback(
    ({ item }: { item: Photo }) => (
      <PhotoTile
        photo={item}
        isCropped={columnCount > 1}
        onPress={() => openViewer(item.id)}
        {...getFocusProps(item.id)}
      />
    ),
    [columnCount, getFocusProps]
  )

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1 px-4 pb-3 pt-1">
        <Text variant="caption">{formatPhotoCount(totalCount)}</Text>
        <SegmentedControl
          label="Columns"
          options={COLUMN_OPTIONS}
          value={columnCount}
          onChange={changeColumnCount}
        />
      </View>
      <PinchArea
        onPinchEnd={(scale) => changeColumnCount(getPinchedColumnCount(columnCount, scale))}>
        <CollapseBoundary onCollapse={handleCollapse}>
          <FlashList
            // The list caches the height of each tile, and a new column count invalidates them all.
            key={columnCount}
            ref={listRef}
            data={photos}
            numColumns={columnCount}
            initialScrollIndex={
              initialScrollIndex && Math.min(initialScrollIndex, photos.length - 1)
            }
            keyExtractor={(photo) => photo.id}
            renderItem={renderTile}
            // Otherwise a photo that is added at the top lands above the visible area.
            maintainVisibleContentPosition={{ disabled: true }}
            ListHeaderComponent={LibraryNotice}
            ListFooterComponent={status === 'failed' ? LoadFailure : null}
            onEndReached={loadNextPage}
            onEndReachedThreshold={1.5}
            drawDistance={250}
          />
        </CollapseBoundary>
      </PinchArea>
    </>
  )
}
