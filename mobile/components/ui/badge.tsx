import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from './icon'
import { mergeClassNames } from './theme'
import type { ColorToken } from './tokens'
import { useUprightDegrees } from './upright-view'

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
