import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg from 'react-native-svg'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { AnimatedView, FADE_IN } from '@/components/ui/animation'
import { getUprightPreviewSize } from '@/components/ui/viewfinder-layout'

/** Fills the preview and fades its marker in. */
export function MarkerLayer({ children }: { children: ReactNode }): ReactNode {
  return (
    <AnimatedView entering={FADE_IN} style={StyleSheet.absoluteFill}>
      {children}
    </AnimatedView>
  )
}

/** A marker's drawing surface in layout points, with its origin at the preview's center. */
export function CenteredCanvas({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useCameraStore(getUprightPreviewSize)
  return (
    <MarkerLayer>
      <Svg
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        {children}
      </Svg>
    </MarkerLayer>
  )
}
