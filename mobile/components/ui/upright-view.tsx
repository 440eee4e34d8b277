import type { PreviewLayout } from '@smidge/core/camera/coordinate-spaces'
import type { PixelSize } from '@smidge/core/geometry/types'
import type { ReactNode } from 'react'
import { StyleSheet, type ViewProps } from 'react-native'
import { useAnimatedStyle, withTiming } from 'react-native-reanimated'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { AnimatedView } from './animation'
import { OverlayView } from './overlay-view'
import { TRANSITION_DURATION_MS } from './tokens'
import { getUprightViewfinderSize } from './viewfinder-layout'

const TIMING = { duration: TRANSITION_DURATION_MS }

/** The clockwise rotation that cancels the phone's, in [-180, 90]. It is 0 outside Camera. */
export function useUprightDegrees(): number {
  return useCameraStore(({ rotationDegrees }) => ((540 - rotationDegrees) % 360) - 180)
}

/** Rotates a control about its center to keep it upright. Its layout box does not change. */
export function UprightView({ children }: { children: ReactNode }): ReactNode {
  const degrees = useUprightDegrees()
  const rotationStyle = useAnimatedStyle(
    () => ({ transform: [{ rotate: withTiming(`${degrees}deg`, TIMING) }] }),
    [degrees]
  )
  return <AnimatedView style={rotationStyle}>{children}</AnimatedView>
}

interface UprightLayerProps extends Pick<ViewProps, 'style' | 'children'> {
  /** The layer's size in the upright frame's axes. Defaults to the viewfinder's. */
  getSize?(layout: PreviewLayout): PixelSize
}

/** Fills its parent, and lays `children` out in the upright frame's axes. */
export function UprightLayer({
  getSize = getUprightViewfinderSize,
  style,
  children,
}: UprightLayerProps): ReactNode {
  const degrees = useUprightDegrees()
  const size = useCameraStore(getSize)
  const transform = [{ rotate: `${degrees}deg` }]
  return (
    <OverlayView className="absolute inset-0 items-center justify-center" style={style}>
      <OverlayView style={[degrees % 180 === 0 ? StyleSheet.absoluteFill : size, { transform }]}>
        {children}
      </OverlayView>
    </OverlayView>
  )
}
