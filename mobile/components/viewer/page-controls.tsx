import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import type { PhotoZoom } from './use-photo-zoom'

const PAN_BUTTONS = [
  { label: 'Look left', icon: ChevronLeft, direction: { x: -1, y: 0 } },
  { label: 'Look up', icon: ChevronUp, direction: { x: 0, y: -1 } },
  { label: 'Look down', icon: ChevronDown, direction: { x: 0, y: 1 } },
  { label: 'Look right', icon: ChevronRight, direction: { x: 1, y: 0 } },
]

interface PageControlsProps {
  zoom: PhotoZoom
  index: number
  totalCount: number
  onIndexChange(index: number): void
}

export function PageControls({
  zoom,
  index,
  totalCount,
  onIndexChange,
}: PageControlsProps): ReactNode {
  return (
    <View className="flex-row items-center px-4 py-1">
      <IconButton
        label="Previous photo"
        icon={ArrowLeft}
        variant="ghost"
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      {zoom.isZoomed ? (
        <View className="mx-auto flex-row rounded-full bg-secondary">
          {PAN_BUTTONS.map(({ label, icon, direction }) => (
            <IconButton
              key={label}
              label={label}
              icon={icon}
              onPress={() => zoom.stepView(direction)}
            />
          ))}
        </View>
      ) : (
        <Text variant="readout" className="flex-1 text-center text-muted-foreground">
          {(index + 1).toLocaleString()} of {totalCount.toLocaleString()}
        </Text>
      )}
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
