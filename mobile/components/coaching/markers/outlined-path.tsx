import type { ReactNode } from 'react'
import { G, Path } from 'react-native-svg'
import { useThemeColors } from '@/lib/theme/theme-context'

interface OutlinedPathProps {
  pathData: string
  /** Alternating dash and gap lengths of the accent stroke. */
  dashPattern?: number[]
}

/** An accent stroke over a wider dark one, which keeps its contrast on any picture. */
export function OutlinedPath({ pathData, dashPattern }: OutlinedPathProps): ReactNode {
  const colors = useThemeColors()
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={pathData} stroke={colors.background} strokeOpacity={0.8} strokeWidth={5.5} />
      <Path d={pathData} stroke={colors.primary} strokeWidth={2.5} strokeDasharray={dashPattern} />
    </G>
  )
}

export function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`
}
