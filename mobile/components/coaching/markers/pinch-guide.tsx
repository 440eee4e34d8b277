import type { PixelSize } from '@smidge/core/geometry/types'
import type { ReactNode } from 'react'
import Svg, { Circle, G, Path } from 'react-native-svg'
import { getPreviewSize } from '@/lib/camera/coordinate-spaces'
import { useCameraStore } from '@/lib/camera/use-camera-store'
import { useThemeColors } from '@/lib/theme/theme-context'
import { MarkerLayer } from './marker-layer'
import { OutlinedPath } from './outlined-path'

const CORNER_LENGTH = 22
const FINGERTIP_RADIUS = 11
const ARROW_LENGTH = 46
/** Distance of each arrow's inner end from the centre, as a fraction of the preview's short edge. */
const ARROW_OFFSET_FRACTION = 0.17
const ARROW_ANGLES_DEGREES = [-20, 160]
const ARROW_PATH = `M${FINGERTIP_RADIUS + 6} 0H${ARROW_LENGTH}m-9 -8l9 8l-9 8`

/** Shows which way to move two fingers and, when zooming in, the part that will fill the preview. */
export function PinchGuide({ targetZoomFactor }: { targetZoomFactor: number }): ReactNode {
  const { width, height } = useCameraStore(getPreviewSize)
  const cropScale = useCameraStore((state) => state.zoomFactor) / targetZoomFactor
  const colors = useThemeColors()
  const isSpread = cropScale < 1
  const innerOffset = ARROW_OFFSET_FRACTION * Math.min(width, height)
  const arrowTransform = isSpread
    ? `translate(${innerOffset} 0)`
    : `translate(${innerOffset + ARROW_LENGTH} 0) scale(-1 1)`

  return (
    <MarkerLayer>
      <Svg
        testID="pinch-guide"
        width={width}
        height={height}
        viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        {isSpread && <TargetCrop previewSize={{ width, height }} cropScale={cropScale} />}
        {ARROW_ANGLES_DEGREES.map((angleDegrees) => (
          <G key={angleDegrees} transform={`rotate(${angleDegrees}) ${arrowTransform}`}>
            <Circle
              r={FINGERTIP_RADIUS}
              fill={colors.foreground}
              stroke={colors.background}
              strokeWidth={2}
            />
            <OutlinedPath pathData={ARROW_PATH} />
          </G>
        ))}
      </Svg>
    </MarkerLayer>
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
      <OutlinedPath pathData={createCornerPath(cropSize)} />
    </>
  )
}

function createRectPath({ width, height }: PixelSize): string {
  return `M${-width / 2} ${-height / 2}h${width}v${height}h${-width}z`
}

function createCornerPath({ width, height }: PixelSize): string {
  const createCorner = (signX: number, signY: number): string =>
    `M${signX * (width / 2 - CORNER_LENGTH)} ${(signY * height) / 2}` +
    `h${signX * CORNER_LENGTH}v${-signY * CORNER_LENGTH}`
  return [-1, 1].map((signX) => createCorner(signX, -1) + createCorner(signX, 1)).join('')
}
