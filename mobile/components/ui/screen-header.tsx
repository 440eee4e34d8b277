import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { IconButton } from './button'
import { navigateBack } from './navigation'
import { Heading, Text } from './text'
import { MaxTextScaleContext } from './theme'

interface ScreenHeaderProps {
  title: string
  subtitle?: string
  /** Makes this the header of a modal, with Close in place of Back. */
  onClose?(): void
  /** A control at the end of the row. */
  children?: ReactNode
}

export function ScreenHeader({ title, subtitle, onClose, children }: ScreenHeaderProps): ReactNode {
  return (
    <View className="min-h-[68px] flex-row items-center gap-3 px-4 py-2.5">
      {onClose ? (
        <IconButton label="Close" icon={X} onPress={onClose} />
      ) : (
        <IconButton label="Back" icon={ChevronLeft} onPress={navigateBack} />
      )}
      <View className="flex-1">
        <MaxTextScaleContext value={children ? 1.25 : 1.5}>
          <Heading level={onClose ? 2 : 1} variant={subtitle ? 'heading' : 'title'}>
            {title}
          </Heading>
          {subtitle && <Text variant="caption">{subtitle}</Text>}
        </MaxTextScaleContext>
      </View>
      {children}
    </View>
  )
}
