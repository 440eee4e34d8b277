import { useEffect, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated'
import { useRuntime } from '@/components/runtime/runtime-context'
import { AnimatedView } from '@/components/ui/animation'

const PEAK_OPACITY = 0.7
const PEAK_DURATION_MS = 50
const TIMING = { duration: 150 }

/** Dims the preview at each exposure. Under reduced motion only the fade is skipped. */
export function ShutterFlash(): ReactNode {
  const { store } = useRuntime().captureController
  const opacity = useSharedValue(0)
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(
    () =>
      store.subscribe((state, previousState) => {
        if (state.captureCount === previousState.captureCount) return
        opacity.set(PEAK_OPACITY)
        opacity.set(withDelay(PEAK_DURATION_MS, withTiming(0, TIMING), ReduceMotion.Never))
      }),
    [store, opacity]
  )

  return (
    <AnimatedView style={[StyleSheet.absoluteFill, opacityStyle]}>
      <View className="flex-1 bg-background" />
    </AnimatedView>
  )
}
