import type { ComponentProps, ComponentType } from 'react'
import Animated from 'react-native-reanimated'
import { FadeIn } from 'react-native-reanimated'
import { TRANSITION_DURATION_MS } from './tokens'

type AnimatedViewProps = Omit<ComponentProps<typeof Animated.View>, 'className' | 'cssInterop'>

/**
 * `Animated.View` without `className`; put classes on a child. On phones NativeWind merges all
 * styles into one object, and Reanimated then drops the static ones. The browser does not show this.
 */
export const AnimatedView: ComponentType<AnimatedViewProps> = Animated.View

// Reanimated skips it when the system's reduced-motion setting is on.
export const FADE_IN = FadeIn.duration(TRANSITION_DURATION_MS)
