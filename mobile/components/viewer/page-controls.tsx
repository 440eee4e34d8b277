import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'

interface PageControlsProps {
  index: number
  totalCount: number
  onIndexChange(index: number): void
}

export function PageControls({ index, totalCount, onIndexChange }: PageControlsProps): ReactNode {
  return (
    <View className="flex-row items-center px-4 py-1">
      <IconButton
        label="Previous photo"
        icon={ArrowLeft}
        variant="ghost"
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <Text variant="readout" className="flex-1 text-center text-muted-foreground">
        {(index + 1).toLocaleString()} of {totalCount.toLocaleString()}
      </Text>
      <IconButton
        label="Next photo"
        icon={ArrowRight}
        variant="ghost"
        disabled={index >= totalCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  )
}
