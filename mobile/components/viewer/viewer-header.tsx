import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { IconButton } from '@/components/ui/button'
import { Heading, Text } from '@/components/ui/text'
import { getFilterName } from '@/lib/filters/filter-catalog'
import { navigateBack } from '@/lib/navigation'
import type { Photo } from '@/lib/photos/photo'
import { formatPhotoDate } from '@/lib/photos/photo-text'

export function ViewerHeader({ photo }: { photo: Photo }): ReactNode {
  return (
    <View className="flex-row items-center gap-3 px-4 py-2.5">
      <IconButton label="Back" icon={ChevronLeft} onPress={navigateBack} />
      <View className="flex-1">
        <Heading level={1} variant="heading">
          {getFilterName(photo.filterId)}
        </Heading>
        <Text variant="caption">
          {formatPhotoDate(photo)}
          {photo.state === 'draft' && ' · Small copy'}
        </Text>
      </View>
    </View>
  )
}
