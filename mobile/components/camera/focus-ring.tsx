import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { AnimatedView } from '@/components/ui/animation'
import { TRANSITION_DURATION_MS } from '@/components/ui/tokens'
import { selectFocusPoint } from '@/lib/camera/camera-store'

const TIMING = { duration: TRANSITION_DURATION_MS }
const INITIAL_SCALE = 1.4
const VISIBLE_DURATION_MS = 1_100

/** Confirms each new focus point, whether it came from a tap or from Fix it. */
export function FocusRing(): ReactNode {
  const focusTarget = useCameraStore((state) => state.focusTarget)
  const framePoint = useCameraStore(selectFocusPoint)
  const scale = useSharedValue(INITIAL_SCALE)
  const opacity = useSharedValue(0)
  const ringStyle = useAnimatedStyle(() => ({
    opacity: opacity.get(),
    transform: [{ scale: scale.get() }],
  }))

  useEffect(() => {
    if (!focusTarget) return
    scale.set(INITIAL_SCALE)
    scale.set(withTiming(1, TIMING))
    opacity.set(1)
    // Reduced motion would otherwise skip the delay, and the ring would never be seen.
    opacity.set(withDelay(VISIBLE_DURATION_MS, withTiming(0, TIMING), ReduceMotion.Never))
  }, [focusTarget, scale, opacity])

  if (!framePoint) return null
  return (
    <View
      className="absolute -ml-9 -mt-9"
      style={{ left: `${framePoint.x * 100}%`, top: `${framePoint.y * 100}%` }}>
      <AnimatedView style={ringStyle}>
        {/* The dark outline keeps the ring visible on a bright picture. */}
        <View className="size-[72px] items-center justify-center rounded-full border-4 border-black/40">
          <View className="absolute -inset-[3px] rounded-full border-2 border-foreground" />
          <View className="size-1.5 rounded-full bg-foreground" />
        </View>
      </AnimatedView>
    </View>
  )
}
