import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useThemeColors } from './theme'
import type { ColorToken } from './tokens'

interface IconProps {
  icon: LucideIcon
  size?: number
  color?: ColorToken
  strokeWidth?: number
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  size = 20,
  color = 'foreground',
  strokeWidth = 1.8,
}: IconProps): ReactNode {
  const colors = useThemeColors()
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} strokeWidth={strokeWidth} />
    </View>
  )
}
