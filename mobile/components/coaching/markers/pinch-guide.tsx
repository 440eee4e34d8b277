import type { PixelSize } from '@smidge/core/geometry/types'
import type { ReactNode } from 'react'
import { Circle, G, Path } from 'react-native-svg'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { useThemeColors } from '@/components/ui/theme'
import { getUprightPreviewSize } from '@/components/ui/viewfinder-layout'
import { CenteredCanvas, createArrowPath, createCornerPath, OutlinedPath } from './marker-drawing'

const CORNER_LENGTH_PX = 22
const FINGERTIP_RADIUS_PX = 11
const ARROW_LENGTH_PX = 46
/** Distance of each arrow's inner end from the center, as a fraction of the preview's short edge. */
const ARROW_OFFSET_FRACTION = 0.17
const ARROW_ANGLES_DEGREES = [-20, 160]
const ARROW_PATH = createArrowPath(FINGERTIP_RADIUS_PX + 6, ARROW_LENGTH_PX)

/** Shows which way to move two fingers and, when zooming in, the part that will fill the preview. */
export function PinchGuide({ targetZoomFactor }: { targetZoomFactor: number }): ReactNode {
  const { width, height } = useCameraStore(getUprightPreviewSize)
  const cropScale = useCameraStore((state) => state.zoomFactor) / targetZoomFactor
  const colors = useThemeColors()
  const isSpread = cropScale < 1
  const innerOffset = ARROW_OFFSET_FRACTION * Math.min(width, height)
  const arrowTransform = isSpread
    ? `translate(${innerOffset} 0)`
    : `translate(${innerOffset + ARROW_LENGTH_PX} 0) scale(-1 1)`

  return (
    <CenteredCanvas>
      {isSpread && <TargetCrop previewSize={{ width, height }} cropScale={cropScale} />}
      <G testID="pinch-guide">
        {ARROW_ANGLES_DEGREES.map((angleDegrees) => (
          <G key={angleDegrees} transform={`rotate(${angleDegrees}) ${arrowTransform}`}>
            <Circle
              r={FINGERTIP_RADIUS_PX}
              fill={colors.foreground}
              stroke={colors.background}
              strokeWidth={2}
            />
            <OutlinedPath pathData={ARROW_PATH} />
          </G>
        ))}
      </G>
    </CenteredCanvas>
  )
}

function TargetCrop(props: { previewSize: PixelSize; cropScale: number }): ReactNode {
  const { previewSize, cropScale } = props
  const cropSize = { width: previewSize.width * cropScale, height: previewSize.height * cropScale }
  return (
    <>
      <Path
        d={createRectPath(previewSize) + createRectPath(cropSize)}
        fill={useThemeColors().background}
        fillOpacity={0.35}
        fillRule="evenodd"
      />
      <OutlinedPath pathData={createCornerPath(cropSize, CORNER_LENGTH_PX)} />
    </>
  )
}

function createRectPath({ width, height }: PixelSize): string {
  return `M${-width / 2} ${-height / 2}h${width}v${height}h${-width}z`
}
