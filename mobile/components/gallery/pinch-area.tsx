import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { AnimatedView } from '@/components/ui/animation'
import { TRANSITION_DURATION_MS } from '@/components/ui/tokens'
import { getTouchCenter } from './photo-gestures'

interface PinchAreaProps {
  children: ReactNode
  /** `point` is where the pinch started. */
  onPinchEnd(scale: number, point: { x: number; y: number }): void
}

/** Scales its content a little under the fingers, and reports the pinch when they lift. */
export function PinchArea({ children, onPinchEnd }: PinchAreaProps): ReactNode {
  const contentScale = useSharedValue(1)
  const focalPoint = useSharedValue({ x: 0, y: 0 })
  const contentStyle = useAnimatedStyle(() => ({ transform: [{ scale: contentScale.get() }] }))
  const pinch = Gesture.Pinch()
    .onTouchesDown((event) => focalPoint.set(getTouchCenter(event)))
    .onUpdate(({ scale }) => contentScale.set(clamp(Math.sqrt(scale), 0.85, 1.25)))
    .onEnd(({ scale }, isCompleted) => {
      contentScale.set(withTiming(1, { duration: TRANSITION_DURATION_MS }))
      if (isCompleted) scheduleOnRN(onPinchEnd, scale, focalPoint.get())
    })

  return (
    <GestureDetector gesture={pinch} touchAction="pan-y">
      <View collapsable={false} className="flex-1 overflow-hidden">
        {/* The margin hides the outer half of the gap between tiles. */}
        <AnimatedView style={[{ flex: 1, marginHorizontal: -1 }, contentStyle]}>
          {children}
        </AnimatedView>
      </View>
    </GestureDetector>
  )
}
