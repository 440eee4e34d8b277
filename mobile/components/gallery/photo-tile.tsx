import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import type { Photo } from '@/lib/photos/photo'
import { PhotoThumbnail } from './photo-thumbnail'

interface PhotoTileProps {
  photo: Photo
  isCropped: boolean
  ref?(view: View | null): void
  onFocus?(): void
  onPress(): void
}

export function PhotoTile({ photo, isCropped, ...buttonProps }: PhotoTileProps): ReactNode {
  const isSizeKnown = photo.width > 0 && photo.height > 0
  const aspectRatio = isCropped || !isSizeKnown ? 1 : photo.width / photo.height
  return (
    <View className="w-full p-px" style={{ aspectRatio }}>
      <PhotoThumbnail photo={photo} className="flex-1" {...buttonProps}>
        {photo.isLive && (
          <View className="absolute left-1.5 top-1.5 rounded-full bg-card p-1">
            <Icon icon={CircleDotDashed} size={14} strokeWidth={2.2} />
          </View>
        )}
      </PhotoThumbnail>
    </View>
  )
}
