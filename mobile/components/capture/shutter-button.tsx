import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { AnimatedView } from '@/components/ui/animated-view'
import { selectIsSessionRequested } from '@/lib/camera/camera-store'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { useCaptureState } from '@/lib/capture/use-capture-state'
import { useRuntime } from '@/lib/runtime/runtime-context'
import { mergeClassNames } from '@/lib/theme/merge-class-names'

const TIMING = { duration: 150 }
const PRESSED_SCALE = 0.86

export function ShutterButton(): ReactNode {
  const { pressShutter } = useRuntime().captureController
  const isCountingDown = useCaptureState((state) => state.remainingSeconds !== null)
  const isCameraOn = useCameraStore(selectIsSessionRequested)
  const scale = useSharedValue(1)
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))

  return (
    <Pressable
      role="button"
      aria-label={isCountingDown ? 'Shutter, cancel timer' : 'Shutter'}
      disabled={!isCameraOn}
      className={mergeClassNames(
        'size-[78px] items-center justify-center rounded-full border-[3px] border-foreground',
        !isCameraOn && 'opacity-50'
      )}
      onPressIn={() => scale.set(PRESSED_SCALE)}
      onPressOut={() => scale.set(withTiming(1, TIMING))}
      onPress={pressShutter}>
      <AnimatedView style={scaleStyle}>
        <View
          className={
            isCountingDown ? 'size-8 rounded-md bg-primary' : 'size-16 rounded-full bg-foreground'
          }
        />
      </AnimatedView>
    </Pressable>
  )
}
