import type { PixelSize } from '@smidge/core/geometry/types'
import type { ReactNode } from 'react'
import { G, Path } from 'react-native-svg'
import { useThemeColors } from '@/components/ui/theme'
import type { ColorToken } from '@/components/ui/tokens'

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
