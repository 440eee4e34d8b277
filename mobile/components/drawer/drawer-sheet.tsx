import { useCallback, useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { AnimatedView } from '@/components/ui/animated-view'
import { getSwipeDirection } from '@/lib/photos/photo-gestures'
import { TRANSITION_DURATION_MS } from '@/lib/theme/tokens'

const VISIBLE_DURATION_MS = 5_000
/** Covers the filter strip. */
const SHEET_HEIGHT_PX = 112
/** How far the sheet follows an upward drag. It extends that far below its clipping parent. */
const MAX_LIFT_PX = 96
const SWIPE_THRESHOLD_PX = 28
const SLIDE_TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) }

interface DrawerSheetProps {
  /** A new value restarts the time for which the sheet stays. */
  captureId: string
  children: ReactNode
  onExpand(): void
  onClose(): void
}

/** Slides in when mounted. It never moves the focus, and stays while touched or focused. */
export function DrawerSheet({
  captureId,
  children,
  onExpand,
  onClose,
}: DrawerSheetProps): ReactNode {
  const [isInUse, setIsInUse] = useState(false)
  const offsetPx = useSharedValue(SHEET_HEIGHT_PX)
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: MAX_LIFT_PX + offsetPx.get() }],
  }))

  const slideOut = useCallback(() => {
    offsetPx.set(
      withTiming(SHEET_HEIGHT_PX, SLIDE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose)
      })
    )
  }, [offsetPx, onClose])

  useEffect(() => offsetPx.set(withTiming(0, SLIDE_TIMING)), [offsetPx, captureId])

  useEffect(() => {
    if (isInUse) return
    const timeoutId = setTimeout(slideOut, VISIBLE_DURATION_MS)
    return () => clearTimeout(timeoutId)
  }, [isInUse, slideOut, captureId])

  const pan = Gesture.Pan()
    .activeOffsetY([-8, 8])
    .onBegin(() => scheduleOnRN(setIsInUse, true))
    .onUpdate(({ translationY }) => offsetPx.set(Math.max(-MAX_LIFT_PX, translationY)))
    .onEnd(({ translationY, velocityY }) => {
      const direction = getSwipeDirection(translationY, velocityY, SWIPE_THRESHOLD_PX)
      if (direction === 0) offsetPx.set(withTiming(0, SLIDE_TIMING))
      else scheduleOnRN(direction < 0 ? onExpand : slideOut)
    })
    .onFinalize(() => scheduleOnRN(setIsInUse, false))

  return (
    <GestureDetector gesture={pan}>
      <AnimatedView style={sheetStyle}>
        <View
          role="region"
          aria-label="Recent photos"
          className="rounded-t-xl border border-b-0 border-border bg-card px-3"
          style={{ height: SHEET_HEIGHT_PX }}
          onFocus={() => setIsInUse(true)}
          onBlur={() => setIsInUse(false)}>
          <View className="mb-3 mt-2 h-1 w-9 self-center rounded-full bg-muted-foreground" />
          <View className="flex-row items-center">{children}</View>
        </View>
        <View
          className="-mt-px border-x border-border bg-card"
          style={{ height: MAX_LIFT_PX + 1 }}
        />
      </AnimatedView>
    </GestureDetector>
  )
}
