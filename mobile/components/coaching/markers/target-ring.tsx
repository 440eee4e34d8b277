import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg from 'react-native-svg'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { createCirclePath, MarkerLayer, OutlinedPath } from './marker-drawing'
import { getRingLayout, type FocusCorrection } from './marker-layout'

const STROKE_MARGIN_PX = 3
const DASH_PERIOD_PX = 12

/** Marks the point to tap. */
export function TargetRing({ correction }: { correction: FocusCorrection }): ReactNode {
  const { centerX, centerY, radius } = useCameraStore((layout) => getRingLayout(correction, layout))
  const halfSize = radius + STROKE_MARGIN_PX
  // A whole number of dashes leaves no seam.
  const circumference = 2 * Math.PI * radius
  const dashLength = circumference / Math.round(circumference / DASH_PERIOD_PX) / 2

  return (
    <MarkerLayer>
      <View
        testID="target-ring"
        className="absolute"
        style={{ left: centerX - halfSize, top: centerY - halfSize }}>
        <Svg width={2 * halfSize} height={2 * halfSize}>
          <OutlinedPath
            pathData={createCirclePath(halfSize, halfSize, radius)}
            dashPattern={[dashLength, dashLength]}
          />
        </Svg>
      </View>
    </MarkerLayer>
  )
}
