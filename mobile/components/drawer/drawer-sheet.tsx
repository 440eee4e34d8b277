import { useCallback, useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { create } from 'zustand'
import { getSwipeDirection } from '@/components/gallery/photo-gestures'
import { useAnnouncement } from '@/components/runtime/device-hooks'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { AnimatedView } from '@/components/ui/animation'
import { TRANSITION_DURATION_MS } from '@/components/ui/tokens'

export const DRAWER_HEIGHT_PX = 84
const VISIBLE_DURATION_MS = 5_000
/** How far the sheet follows an upward drag. It extends that far below its clipping parent. */
export const MAX_LIFT_PX = 96
const SWIPE_THRESHOLD_PX = 28
const SLIDE_TIMING = { duration: TRANSITION_DURATION_MS, easing: Easing.out(Easing.cubic) }

const useOpenHeightPx = create<number>(() => 0)

/** How much of each edge of the upright viewfinder the sheet covers. */
export function useDrawerInsets(): { bottom: number; left: number; right: number } {
  const heightPx = useOpenHeightPx()
  const rotationDegrees = useCameraStore((state) => state.rotationDegrees)
  const getInset = (degrees: number): number => (degrees === rotationDegrees ? heightPx : 0)
  return { bottom: getInset(0), left: getInset(90), right: getInset(270) }
}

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
  const offsetPx = useSharedValue(DRAWER_HEIGHT_PX)
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: MAX_LIFT_PX + offsetPx.get() }],
  }))

  useAnnouncement('Picture saved.', captureId)

  const slideOut = useCallback(() => {
    offsetPx.set(
      withTiming(DRAWER_HEIGHT_PX, SLIDE_TIMING, (isFinished) => {
        if (isFinished) scheduleOnRN(onClose)
      })
    )
  }, [offsetPx, onClose])

  useEffect(() => {
    useOpenHeightPx.setState(DRAWER_HEIGHT_PX)
    return () => useOpenHeightPx.setState(0)
  }, [])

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
          className="rounded-t-xl bg-card px-3"
          style={{ height: DRAWER_HEIGHT_PX }}
          onFocus={() => setIsInUse(true)}
          onBlur={() => setIsInUse(false)}>
          <View className="mt-1.5 h-1 w-9 self-center rounded-full bg-muted-foreground" />
          <View className="flex-1 flex-row items-center">{children}</View>
        </View>
        <View className="-mt-px bg-card" style={{ height: MAX_LIFT_PX + 1 }} />
      </AnimatedView>
    </GestureDetector>
  )
}
