import { useDeferredValue, useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { getSwipeDirection } from '@/components/gallery/photo-gestures'
import { AnimatedView } from '@/components/ui/animation'
import { createLayoutHandler } from '@/components/ui/layout-handler'
import { TRANSITION_DURATION_MS } from '@/components/ui/tokens'
import type { Photo } from '@/lib/photos/photo'
import type { PhotoZoom } from './use-photo-zoom'

/** A page and the gap after it, in percent of the pager's width. */
const PAGE_PITCH_PERCENT = 104
const MAX_OVERSCROLL_PAGES = 0.12
const SWIPE_THRESHOLD_PAGES = 0.2
const SLIDE_TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) }

interface PhotoPagerProps {
  photos: Photo[]
  index: number
  /** The zoom of the current page. */
  zoom: PhotoZoom
  renderPhoto(photo: Photo): ReactNode
  onIndexChange(index: number): void
  onLongPressChange(isPressed: boolean): void
}

/** Mounts only the current page and its two neighbors, whatever the number of photos. */
export function PhotoPager({
  photos,
  index,
  zoom,
  renderPhoto,
  onIndexChange,
  onLongPressChange,
}: PhotoPagerProps): ReactNode {
  const { canDrag, dragPhoto, flingPhoto, viewportSize } = zoom
  const isDraggingPhoto = useSharedValue(false)
  const scrollIndex = useSharedValue(index)
  const lastIndex = photos.length - 1

  useEffect(() => scrollIndex.set(withTiming(index, SLIDE_TIMING)), [scrollIndex, index])

  const pan = Gesture.Pan()
    .minDistance(10)
    .maxPointers(1)
    .onStart(({ velocityX, velocityY }) =>
      isDraggingPhoto.set(canDrag({ x: velocityX, y: velocityY }))
    )
    .onChange(({ translationX, changeX, changeY }) => {
      if (isDraggingPhoto.get()) return dragPhoto({ x: changeX, y: changeY })
      const draggedIndex = index - translationX / viewportSize.get().width
      scrollIndex.set(clamp(draggedIndex, -MAX_OVERSCROLL_PAGES, lastIndex + MAX_OVERSCROLL_PAGES))
    })
    .onEnd(({ translationX, velocityX, velocityY }, isCompleted) => {
      // A second finger cancels the pan and starts a pinch.
      if (!isCompleted) return scrollIndex.set(withTiming(index, SLIDE_TIMING))
      if (isDraggingPhoto.get()) return flingPhoto({ x: velocityX, y: velocityY })
      const direction = getSwipeDirection(
        translationX,
        velocityX,
        viewportSize.get().width * SWIPE_THRESHOLD_PAGES
      )
      const nextIndex = clamp(index - direction, 0, lastIndex)
      scrollIndex.set(withTiming(nextIndex, SLIDE_TIMING))
      scheduleOnRN(onIndexChange, nextIndex)
    })
  const longPress = Gesture.LongPress()
    .enabled(photos[index].isLive)
    .minDuration(300)
    .onStart(() => scheduleOnRN(onLongPressChange, true))
    .onEnd(() => scheduleOnRN(onLongPressChange, false))

  // The neighbors mount after the first frame, which then decodes only the opened photo.
  const hasNeighbors = useDeferredValue(true, false)
  const pageIndexes = (hasNeighbors ? [index - 1, index, index + 1] : [index]).filter(
    (pageIndex) => pageIndex in photos
  )
  return (
    <GestureDetector
      gesture={Gesture.Race(Gesture.Simultaneous(zoom.pinch, pan), zoom.doubleTap, longPress)}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={createLayoutHandler(({ width, height }) => viewportSize.set({ width, height }))}>
        {pageIndexes.map((pageIndex) => (
          <Page
            key={photos[pageIndex].id}
            pageIndex={pageIndex}
            scrollIndex={scrollIndex}
            isCurrent={pageIndex === index}>
            <ZoomLayer zoom={zoom} photoId={photos[pageIndex].id}>
              {renderPhoto(photos[pageIndex])}
            </ZoomLayer>
          </Page>
        ))}
      </View>
    </GestureDetector>
  )
}

interface PageProps {
  pageIndex: number
  scrollIndex: SharedValue<number>
  isCurrent: boolean
  children: ReactNode
}

function Page({ pageIndex, scrollIndex, isCurrent, children }: PageProps): ReactNode {
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(pageIndex - scrollIndex.get()) * PAGE_PITCH_PERCENT}%` }],
  }))
  return (
    <AnimatedView
      aria-hidden={!isCurrent}
      style={[StyleSheet.absoluteFill, { overflow: 'hidden' }, pageStyle]}>
      {children}
    </AnimatedView>
  )
}

interface ZoomLayerProps {
  zoom: PhotoZoom
  photoId: string
  children: ReactNode
}

function ZoomLayer({ zoom, photoId, children }: ZoomLayerProps): ReactNode {
  const { transformedId, scale, x, y } = zoom.sharedValues
  const zoomStyle = useAnimatedStyle(() => ({
    transform:
      transformedId.get() === photoId
        ? [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }]
        : [{ translateX: 0 }, { translateY: 0 }, { scale: 1 }],
  }))
  return <AnimatedView style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</AnimatedView>
}
