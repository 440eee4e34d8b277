import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useCameraStore, useCaptureState } from '@/components/runtime/store-hooks'
import { AnimatedView } from '@/components/ui/animation'
import { mergeClassNames } from '@/components/ui/theme'
import { selectIsSessionRequested } from '@/lib/camera/camera-store'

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
