import { cssInterop } from 'nativewind'
import Animated from 'react-native-reanimated'

/** `Animated.View` with `className` support, which NativeWind adds only to core components. */
export const AnimatedView = Animated.View

cssInterop(AnimatedView, { className: 'style' })
