import type { PixelSize } from '@smidge/core/geometry/types'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Svg, { G, Path } from 'react-native-svg'
import { useCameraStore } from '@/components/runtime/store-hooks'
import { AnimatedView, FADE_IN } from '@/components/ui/animation'
import { useThemeColors } from '@/components/ui/theme'
import type { ColorToken } from '@/components/ui/tokens'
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

interface OutlinedPathProps {
  pathData: string
  /** Alternating dash and gap lengths of the accent stroke. */
  dashPattern?: number[]
  color?: ColorToken
}

/** An accent stroke over a wider dark one, which keeps its contrast on any picture. */
export function OutlinedPath({
  pathData,
  dashPattern,
  color = 'primary',
}: OutlinedPathProps): ReactNode {
  const colors = useThemeColors()
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={pathData} stroke={colors.background} strokeOpacity={0.8} strokeWidth={5.5} />
      <Path d={pathData} stroke={colors[color]} strokeWidth={2.5} strokeDasharray={dashPattern} />
    </G>
  )
}

export function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`
}

/** An arrow along the x axis that points right. */
export function createArrowPath(startX: number, endX: number): string {
  return `M${startX} 0H${endX}m-9 -8l9 8l-9 8`
}

/** The four corners of a rectangle that is centered on the origin. */
export function createCornerPath({ width, height }: PixelSize, cornerLength: number): string {
  const createCorner = (signX: number, signY: number): string =>
    `M${signX * (width / 2 - cornerLength)} ${(signY * height) / 2}` +
    `h${signX * cornerLength}v${-signY * cornerLength}`
  return [-1, 1].map((signX) => createCorner(signX, -1) + createCorner(signX, 1)).join('')
}
