import { getPreviewSize } from '@smidge/core/camera/coordinate-spaces'
import type { ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { AnimatedView } from '@/components/ui/animation'
import { Text } from '@/components/ui/text'
import { useThemeColors } from '@/components/ui/theme'
import { TRANSITION_DURATION_MS } from '@/components/ui/tokens'
import { UprightLayer, UprightView } from '@/components/ui/upright-view'
import { getUprightPreviewSize } from '@/components/ui/viewfinder-layout'
import { CameraSurface } from './camera-surface'

const TIMING = { duration: TRANSITION_DURATION_MS }

/** Clips the camera image to the crop that a photo would have. `children` are in frame space. */
export function Preview({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useCameraStore(getPreviewSize)
  const sizeStyle = useAnimatedStyle(
    () => ({ width: withTiming(width, TIMING), height: withTiming(height, TIMING) }),
    [width, height]
  )
  return (
    <AnimatedView style={sizeStyle}>
      <View className="pointer-events-none flex-1 items-center justify-center overflow-hidden rounded-xl">
        <CameraSurface />
        <ThirdsGrid />
        <UprightLayer getSize={getUprightPreviewSize}>{children}</UprightLayer>
        <StartingCover />
      </View>
    </AnimatedView>
  )
}

function ThirdsGrid(): ReactNode {
  return (
    <>
      <View className="absolute inset-x-1/3 inset-y-0 border-x border-white/30" />
      <View className="absolute inset-x-0 inset-y-1/3 border-y border-white/30" />
    </>
  )
}

/** Hides the last image of a stopped session, which would look like a frozen camera. */
function StartingCover(): ReactNode {
  const status = useCameraStore((state) => state.status)
  const colors = useThemeColors()
  const opacity = status === 'running' ? 0 : 1
  const opacityStyle = useAnimatedStyle(() => ({ opacity: withTiming(opacity, TIMING) }), [opacity])
  return (
    <AnimatedView style={[StyleSheet.absoluteFill, opacityStyle]}>
      <View className="flex-1 items-center justify-center bg-secondary px-4">
        {status === 'starting' && (
          <UprightView>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <Text variant="label" className="mt-3 text-center">
              Starting camera
            </Text>
          </UprightView>
        )}
      </View>
    </AnimatedView>
  )
}
