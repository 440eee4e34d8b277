import type { ReactNode } from 'react'
import Svg, { Circle, G } from 'react-native-svg'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { useThemeColors } from '@/components/ui/theme'
import { getUprightPreviewSize } from '@/components/ui/viewfinder-layout'
import {
  AIM_BOX_HALF_SIZE_PX,
  AIM_DOT_RADIUS_PX,
  getAimLayout,
  type AimFramingGuide,
} from './guide-layout'
import {
  CenteredCanvas,
  createArrowPath,
  createCornerPath,
  MarkerLayer,
  OutlinedPath,
} from './marker-drawing'

const BOX_SIZE_PX = { width: 2 * AIM_BOX_HALF_SIZE_PX, height: 2 * AIM_BOX_HALF_SIZE_PX }
const BOX_PATH = createCornerPath(BOX_SIZE_PX, 14)
const AIM_ARROW_PATH = createArrowPath(-10, 10)
const ARROW_BACKING_RADIUS_PX = 18
const TRAIL_GAP_PX = 6

/** As a fraction of the preview's short edge. */
const LEVEL_HALF_LENGTH_FRACTION = 0.24
const TICK_GAP_PX = 8
const TICK_LENGTH_PX = 30
const LEVEL_ARROW_PATH = createArrowPath(12, 40)

const EDGE_MARGIN_PX = 12
const ARROW_LENGTH_PX = 34
const BRACKET_GAP_PX = 10

/** A dot on the subject and a box where it belongs. The arrow is the way to move the phone. */
export function AimGuide({ guide }: { guide: AimFramingGuide }): ReactNode {
  const previewSize = useCameraStore(getUprightPreviewSize)
  const { dotX, dotY, boxX, boxY, arrowDegrees } = useCameraStore((layout) =>
    getAimLayout(guide, layout)
  )
  const colors = useThemeColors()
  const trailEnd = Math.hypot(dotX - boxX, dotY - boxY) - AIM_DOT_RADIUS_PX - TRAIL_GAP_PX

  return (
    <MarkerLayer>
      <Svg testID="aim-guide" {...previewSize}>
        <G transform={`translate(${boxX} ${boxY})`}>
          <Circle r={ARROW_BACKING_RADIUS_PX} fill={colors.card} />
          <OutlinedPath pathData={BOX_PATH} />
          <G transform={`rotate(${arrowDegrees})`}>
            <OutlinedPath pathData={AIM_ARROW_PATH} />
            {trailEnd > AIM_BOX_HALF_SIZE_PX && (
              <OutlinedPath
                pathData={`M${AIM_BOX_HALF_SIZE_PX} 0H${trailEnd}`}
                dashPattern={[2, 6]}
              />
            )}
          </G>
        </G>
        <Circle
          cx={dotX}
          cy={dotY}
          r={AIM_DOT_RADIUS_PX}
          fill={colors.primary}
          stroke={colors.background}
          strokeWidth={2.5}
        />
      </Svg>
    </MarkerLayer>
  )
}

/** The true horizontal between two ticks that turn with the phone. An arrow marks the low side. */
export function LevelLine({ rollDegrees }: { rollDegrees: number }): ReactNode {
  const { width, height } = useCameraStore(getUprightPreviewSize)
  const halfLength = LEVEL_HALF_LENGTH_FRACTION * Math.min(width, height)
  const tickStart = halfLength + TICK_GAP_PX
  const arrowX = Math.sign(rollDegrees) * (tickStart + TICK_LENGTH_PX / 2)

  return (
    <CenteredCanvas>
      <G testID="level-line">
        <OutlinedPath
          pathData={`M${-tickStart} 0h${-TICK_LENGTH_PX}M${tickStart} 0h${TICK_LENGTH_PX}`}
          color="foreground"
        />
        <G transform={`rotate(${-rollDegrees})`}>
          <OutlinedPath pathData={`M${-halfLength} 0H${halfLength}`} />
        </G>
        <G transform={`translate(${arrowX} 0) rotate(-90)`}>
          <OutlinedPath pathData={LEVEL_ARROW_PATH} />
        </G>
      </G>
    </CenteredCanvas>
  )
}

/** Arrows from the preview's sides to two brackets: the picture contracts as the user moves back. */
export function DistanceGuide(): ReactNode {
  const arrowStart = EDGE_MARGIN_PX - useCameraStore(getUprightPreviewSize).width / 2
  const arrowEnd = arrowStart + ARROW_LENGTH_PX
  const bracketPath = `M${arrowEnd + BRACKET_GAP_PX} 0m14 -40h-14v80h14`

  return (
    <CenteredCanvas>
      <G testID="distance-guide">
        {[1, -1].map((scaleX) => (
          <G key={scaleX} transform={`scale(${scaleX} 1)`}>
            <OutlinedPath pathData={createArrowPath(arrowStart, arrowEnd) + bracketPath} />
          </G>
        ))}
      </G>
    </CenteredCanvas>
  )
}
