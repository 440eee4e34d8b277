import { useEffect, useState, type ReactNode } from 'react'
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
import { TRANSITION_DURATION_MS } from '@/components/ui/tokens'
import type { Photo } from '@/lib/photos/photo'

/** A page and the gap after it, in percent of the pager's width. */
const PAGE_PITCH_PERCENT = 104
const MAX_OVERSCROLL_PAGES = 0.12
const SWIPE_THRESHOLD_PAGES = 0.2
const SLIDE_TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) }

interface PhotoPagerProps {
  photos: Photo[]
  index: number
  renderPhoto(photo: Photo): ReactNode
  onIndexChange(index: number): void
  onLongPressChange(isPressed: boolean): void
}

/** Mounts only the current page and its two neighbours, whatever the number of photos. */
export function PhotoPager({
  photos,
  index,
  renderPhoto,
  onIndexChange,
  onLongPressChange,
}: PhotoPagerProps): ReactNode {
  const [widthPx, setWidthPx] = useState(1)
  const scrollIndex = useSharedValue(index)
  const lastIndex = photos.length - 1

  useEffect(() => scrollIndex.set(withTiming(index, SLIDE_TIMING)), [scrollIndex, index])

  const pan = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => {
      const draggedIndex = index - translationX / widthPx
      scrollIndex.set(clamp(draggedIndex, -MAX_OVERSCROLL_PAGES, lastIndex + MAX_OVERSCROLL_PAGES))
    })
    .onEnd(({ translationX, velocityX }) => {
      const direction = getSwipeDirection(translationX, velocityX, widthPx * SWIPE_THRESHOLD_PAGES)
      const nextIndex = clamp(index - direction, 0, lastIndex)
      scrollIndex.set(withTiming(nextIndex, SLIDE_TIMING))
      scheduleOnRN(onIndexChange, nextIndex)
    })
  const longPress = Gesture.LongPress()
    .enabled(photos[index].isLive)
    .minDuration(300)
    .onStart(() => scheduleOnRN(onLongPressChange, true))
    .onEnd(() => scheduleOnRN(onLongPressChange, false))

  const pageIndexes = [index - 1, index, index + 1].filter((pageIndex) => pageIndex in photos)
  return (
    <GestureDetector gesture={Gesture.Race(pan, longPress)}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={(event) => setWidthPx(event.nativeEvent.layout.width)}>
        {pageIndexes.map((pageIndex) => (
          <Page
            key={photos[pageIndex].id}
            pageIndex={pageIndex}
            scrollIndex={scrollIndex}
            isCurrent={pageIndex === index}>
            {renderPhoto(photos[pageIndex])}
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
    <AnimatedView aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, pageStyle]}>
      {children}
    </AnimatedView>
  )
}
