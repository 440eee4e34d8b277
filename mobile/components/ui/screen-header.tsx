import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { navigateBack } from '@/lib/navigation'
import { IconButton } from './button'
import { Heading } from './text'

export function ScreenHeader({ title }: { title: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4 py-3">
      <IconButton label="Back" icon={ChevronLeft} onPress={navigateBack} />
      <Heading level={1} className="flex-1">
        {title}
      </Heading>
    </View>
  )
}
