import type { PixelSize } from '@smidge/core/geometry/types'
import { useNavigation } from 'expo-router'
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react'
import { FlatList, useWindowDimensions, View } from 'react-native'
import { createStore } from 'zustand'
import { useRuntime } from '@/components/runtime/runtime-context'
import { usePhotoList, useSetting } from '@/components/runtime/store-hooks'
import { createLayoutHandler } from '@/components/ui/layout-handler'
import { openViewer } from '@/components/ui/navigation'
import {
  createAnchor,
  createGridRows,
  findPhotoRow,
  findRowIndex,
  getAnchorOffset,
  type GridAnchor,
  type GridRow,
} from './grid-layout'
import { LibraryNotice } from './library-notice'
import { LoadFailure } from './list-states'
import { getPinchedColumnCount, type ColumnCount } from './photo-gestures'
import type { PhotoSelection } from './photo-selection'
import { PhotoTile } from './photo-tile'
import { PinchArea } from './pinch-area'

/** Viewer writes the photo that it shows, and the grid returns to it. */
export const viewedPhotoStore = createStore<{ photoId: string | null }>(() => ({ photoId: null }))

export interface PhotoGridHandle {
  /** Keeps the photo at `point`, in the grid's coordinates, on screen. */
  changeColumnCount(columnCount: ColumnCount, point?: { x: number; y: number }): void
}

interface PhotoGridProps {
  selection: PhotoSelection
  ref: Ref<PhotoGridHandle>
}

export function PhotoGrid({ selection, ref }: PhotoGridProps): ReactNode {
  const { loadNextPage } = useRuntime().photoStorage
  const navigation = useNavigation()
  const { photos, status } = usePhotoList()
  const [columnCount, setColumnCount] = useSetting('gridColumns')
  const [{ width, height }, setViewportSize] = useState<PixelSize>(useWindowDimensions())
  const [headerHeight, setHeaderHeight] = useState(0)
  // A new `listKey` remounts the list at `anchor`, whose rows are then part of its first frame.
  const [{ listKey, anchor }, setMount] = useState({
    listKey: 0,
    anchor: null as GridAnchor | null,
  })
  const [focusedId, setFocusedId] = useState<string | null>(null)
  const listRef = useRef<FlatList<GridRow>>(null)
  const scrollRef = useRef({ offset: 0, listKey })

  const rows = useMemo(
    () => createGridRows(photos, { columnCount, width, headerHeight }),
    [photos, columnCount, width, headerHeight]
  )
  const anchorOffset = anchor ? getAnchorOffset(rows, anchor, height) : 0
  const firstRowIndex = findRowIndex(rows, anchorOffset)

  const changeColumnCount: PhotoGridHandle['changeColumnCount'] = (nextColumnCount, point) => {
    if (nextColumnCount === columnCount) return
    const { offset } = scrollRef.current
    const { x, y } = point ?? { x: width / 2, y: height / 2 }
    const position = { columnIndex: Math.floor((x / width) * columnCount), viewportY: y }
    const isAtStart = !point && offset <= headerHeight
    setMount({
      listKey: listKey + 1,
      anchor: isAtStart ? null : createAnchor(rows, offset, position),
    })
    setColumnCount(nextColumnCount)
  }
  useImperativeHandle(ref, () => ({ changeColumnCount }))

  const revealViewedPhoto = useEffectEvent(() => {
    const { photoId } = viewedPhotoStore.getState()
    const row = photoId && findPhotoRow(rows, photoId)
    viewedPhotoStore.setState({ photoId: null })
    if (!row) return
    const centerY = row.top + row.height / 2 - scrollRef.current.offset
    if (centerY < 0 || centerY > height) {
      setMount({ listKey: listKey + 1, anchor: { photoId, viewportY: height / 2 } })
    }
    setFocusedId(photoId)
  })
  useEffect(() => {
    // A Viewer that the drawer opened earlier does not concern this grid.
    viewedPhotoStore.setState({ photoId: null })
    return navigation.addListener('focus', () => revealViewedPhoto())
  }, [navigation])

  function scrollToAnchorOnce(): void {
    if (scrollRef.current.listKey === listKey) return
    scrollRef.current = { offset: anchorOffset, listKey }
    listRef.current?.scrollToOffset({ offset: anchorOffset, animated: false })
  }

  const focusTile = useCallback((view: View | null) => {
    view?.focus()
    if (view) setFocusedId(null)
  }, [])

  function renderRow({ item: row }: { item: GridRow }): ReactElement {
    const { selectedIds, togglePhoto } = selection
    return (
      <View className="flex-row" style={{ height: row.height }}>
        {row.photos.map((photo) => (
          <PhotoTile
            key={photo.id}
            ref={photo.id === focusedId ? focusTile : undefined}
            photo={photo}
            columnCount={columnCount}
            isSelected={selectedIds?.has(photo.id)}
            onPress={selectedIds ? togglePhoto : openViewer}
            onLongPress={togglePhoto}
          />
        ))}
      </View>
    )
  }

  return (
    <PinchArea
      onPinchEnd={(scale, point) =>
        changeColumnCount(getPinchedColumnCount(columnCount, scale), point)
      }>
      <FlatList
        key={listKey}
        ref={listRef}
        data={rows}
        renderItem={renderRow}
        getItemLayout={(_rows, index) => ({
          index,
          offset: rows[index].top,
          length: rows[index].height,
        })}
        initialScrollIndex={firstRowIndex}
        initialNumToRender={findRowIndex(rows, anchorOffset + height) - firstRowIndex + 1}
        windowSize={3}
        ListHeaderComponent={
          <View
            collapsable={false}
            onLayout={({ nativeEvent: { layout } }) =>
              layout.width > 0 && setHeaderHeight(layout.height)
            }>
            <LibraryNotice />
          </View>
        }
        ListFooterComponent={status === 'failed' ? LoadFailure : null}
        scrollEventThrottle={16}
        onScroll={(event) => (scrollRef.current.offset = event.nativeEvent.contentOffset.y)}
        onLayout={createLayoutHandler(setViewportSize)}
        onContentSizeChange={scrollToAnchorOnce}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
      />
    </PinchArea>
  )
}
