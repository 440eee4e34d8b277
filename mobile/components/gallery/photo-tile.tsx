import Check from 'lucide-react-native/icons/check'
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { mergeClassNames } from '@/components/ui/theme'
import type { Photo } from '@/lib/photos/photo'
import { PhotoThumbnail } from './photo-thumbnail'

interface PhotoTileProps {
  photo: Photo
  /** The tile shares the width of a row and fills its height. Without it, the tile is square. */
  columnCount?: number
  /** Undefined outside selection mode. */
  isSelected?: boolean
  ref?(view: View | null): void
  onPress(photoId: string): void
  onLongPress?(photoId: string): void
}

export const PhotoTile = memo(function PhotoTile({
  photo,
  columnCount,
  isSelected,
  ref,
  onPress,
  onLongPress,
}: PhotoTileProps): ReactNode {
  return (
    <View
      className="p-px"
      style={columnCount ? { width: `${100 / columnCount}%` } : { width: '100%', aspectRatio: 1 }}>
      <PhotoThumbnail
        ref={ref}
        photo={photo}
        // A browser reads the first, and a phone the second.
        aria-pressed={isSelected}
        accessibilityState={{ selected: isSelected }}
        className="flex-1"
        onPress={() => onPress(photo.id)}
        onLongPress={onLongPress && (() => onLongPress(photo.id))}>
        {photo.isLive && (
          <View className="absolute left-1.5 top-1.5 rounded-full bg-card p-1">
            <Icon icon={CircleDotDashed} size={14} strokeWidth={2.2} />
          </View>
        )}
        {isSelected && (
          <View className="absolute inset-0 border-[3px] border-primary bg-black/20" />
        )}
        {isSelected !== undefined && (
          <View
            className={mergeClassNames(
              'absolute bottom-1.5 right-1.5 size-6 items-center justify-center rounded-full border-2 border-white',
              isSelected ? 'bg-primary' : 'bg-black/40'
            )}>
            {isSelected && (
              <Icon icon={Check} color="primary-foreground" size={14} strokeWidth={3} />
            )}
          </View>
        )}
      </PhotoThumbnail>
    </View>
  )
})
