import type { ReactNode } from 'react'
import Svg from 'react-native-svg'
import { getPreviewSize } from '@/lib/camera/coordinate-spaces'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { MarkerLayer } from './marker-layer'

/** A marker's drawing surface in layout points, with its origin at the preview's centre. */
export function CenteredCanvas({ children }: { children: ReactNode }): ReactNode {
  const { width, height } = useCameraStore(getPreviewSize)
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
