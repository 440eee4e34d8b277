import type { ReactNode } from 'react'
import Svg, { Circle, G } from 'react-native-svg'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { useThemeColors } from '@/components/ui/theme'
import { getUprightPreviewSize } from '@/components/ui/viewfinder-layout'
import {
  AIM_BOX_HALF_SIZE,
  AIM_DOT_RADIUS,
  getAimLayout,
  type AimFramingGuide,
} from './guide-layout'
import { MarkerLayer } from './marker-layer'
import { createArrowPath, createCornerPath, OutlinedPath } from './outlined-path'

const BOX_SIZE = { width: 2 * AIM_BOX_HALF_SIZE, height: 2 * AIM_BOX_HALF_SIZE }
const BOX_PATH = createCornerPath(BOX_SIZE, 14)
const ARROW_PATH = createArrowPath(-10, 10)
const ARROW_BACKING_RADIUS = 18
const TRAIL_GAP = 6

/** A dot on the subject and a box where it belongs. The arrow is the way to move the phone. */
export function AimGuide({ guide }: { guide: AimFramingGuide }): ReactNode {
  const previewSize = useCameraStore(getUprightPreviewSize)
  const { dotX, dotY, boxX, boxY, arrowDegrees } = useCameraStore((layout) =>
    getAimLayout(guide, layout)
  )
  const colors = useThemeColors()
  const trailEnd = Math.hypot(dotX - boxX, dotY - boxY) - AIM_DOT_RADIUS - TRAIL_GAP

  return (
    <MarkerLayer>
      <Svg testID="aim-guide" {...previewSize}>
        <G transform={`translate(${boxX} ${boxY})`}>
          <Circle r={ARROW_BACKING_RADIUS} fill={colors.card} />
          <OutlinedPath pathData={BOX_PATH} />
          <G transform={`rotate(${arrowDegrees})`}>
            <OutlinedPath pathData={ARROW_PATH} />
            {trailEnd > AIM_BOX_HALF_SIZE && (
              <OutlinedPath pathData={`M${AIM_BOX_HALF_SIZE} 0H${trailEnd}`} dashPattern={[2, 6]} />
            )}
          </G>
        </G>
        <Circle
          cx={dotX}
          cy={dotY}
          r={AIM_DOT_RADIUS}
          fill={colors.primary}
          stroke={colors.background}
          strokeWidth={2.5}
        />
      </Svg>
    </MarkerLayer>
  )
}
