import type { ComponentProps, ComponentType } from 'react'
import Animated from 'react-native-reanimated'

type AnimatedViewProps = Omit<ComponentProps<typeof Animated.View>, 'className' | 'cssInterop'>

/**
 * `Animated.View` without `className`; put classes on a child. On phones NativeWind merges all
 * styles into one object, and Reanimated then drops the static ones. The browser does not show this.
 */
export const AnimatedView: ComponentType<AnimatedViewProps> = Animated.View
