import type { ReactNode } from 'react'
import { G } from 'react-native-svg'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { getUprightPreviewSize } from '@/components/ui/viewfinder-layout'
import { CenteredCanvas } from './marker-layer'
import { createArrowPath, OutlinedPath } from './outlined-path'

/** As a fraction of the preview's short edge. */
const HALF_LENGTH_FRACTION = 0.24
const TICK_GAP = 8
const TICK_LENGTH = 30
const ARROW_PATH = createArrowPath(12, 40)

/** The true horizontal between two ticks that turn with the phone. An arrow marks the low side. */
export function LevelLine({ rollDegrees }: { rollDegrees: number }): ReactNode {
  const { width, height } = useCameraStore(getUprightPreviewSize)
  const halfLength = HALF_LENGTH_FRACTION * Math.min(width, height)
  const tickStart = halfLength + TICK_GAP
  const arrowX = Math.sign(rollDegrees) * (tickStart + TICK_LENGTH / 2)

  return (
    <CenteredCanvas>
      <G testID="level-line">
        <OutlinedPath
          pathData={`M${-tickStart} 0h${-TICK_LENGTH}M${tickStart} 0h${TICK_LENGTH}`}
          color="foreground"
        />
        <G transform={`rotate(${-rollDegrees})`}>
          <OutlinedPath pathData={`M${-halfLength} 0H${halfLength}`} />
        </G>
        <G transform={`translate(${arrowX} 0) rotate(-90)`}>
          <OutlinedPath pathData={ARROW_PATH} />
        </G>
      </G>
    </CenteredCanvas>
  )
}
