import type { ReactNode } from 'react'
import { G } from 'react-native-svg'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { getUprightPreviewSize } from '@/components/ui/viewfinder-layout'
import { CenteredCanvas } from './marker-layer'
import { createArrowPath, OutlinedPath } from './outlined-path'

const EDGE_MARGIN = 12
const ARROW_LENGTH = 34
const BRACKET_GAP = 10

/** Arrows from the preview's sides to two brackets: the picture contracts as the user moves back. */
export function DistanceGuide(): ReactNode {
  const arrowStart = EDGE_MARGIN - useCameraStore(getUprightPreviewSize).width / 2
  const arrowEnd = arrowStart + ARROW_LENGTH
  const bracketPath = `M${arrowEnd + BRACKET_GAP} 0m14 -40h-14v80h14`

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
