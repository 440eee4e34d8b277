import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { mergeClassNames, useThemeColors } from './theme'
import type { ColorToken } from './tokens'
import { useUprightDegrees } from './upright-view'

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

interface BadgeProps {
  icon: LucideIcon
  color?: ColorToken
  className: string
}

/** A state icon in a lower corner of a control, whose accessible name must state it too. */
export function Badge({ icon, color, className }: BadgeProps): ReactNode {
  const degrees = useUprightDegrees()
  return (
    <View
      style={{ transform: [{ rotate: `${degrees}deg` }] }}
      className={mergeClassNames(
        'pointer-events-none absolute bottom-0.5 size-5 items-center justify-center rounded-full bg-card',
        className
      )}>
      <Icon icon={icon} color={color} size={12} strokeWidth={2.4} />
    </View>
  )
}
