import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'
import { View, type ViewProps } from 'react-native'
import { Icon } from './icon'
import { Text } from './text'
import { mergeClassNames } from './theme'

interface ChipProps extends Omit<ViewProps, 'children'> {
  text: string
  icon: LucideIcon
  /** Uses the monospaced font, so that a changing number keeps its width. */
  isReadout?: boolean
}

/** A short status on an opaque backing, legible over the preview. */
export function Chip({ text, icon, isReadout, className, ...viewProps }: ChipProps): ReactNode {
  return (
    <View
      className={mergeClassNames(
        'min-h-8 flex-row items-center gap-1.5 rounded-full bg-card px-3',
        className
      )}
      {...viewProps}>
      <Icon icon={icon} size={15} />
      <Text variant={isReadout ? 'readout' : 'strong'} className="shrink text-sm">
        {text}
      </Text>
    </View>
  )
}
