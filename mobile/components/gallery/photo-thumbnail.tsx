import ImageOff from 'lucide-react-native/icons/image-off'
import type { ReactNode } from 'react'
import { Pressable, type PressableProps, type View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { mergeClassNames } from '@/components/ui/theme'
import type { Photo } from '@/lib/photos/photo'
import { formatPhotoLabel } from '@/lib/photos/photo-text'
import { PhotoImage } from './photo-image'

interface PhotoThumbnailProps extends PressableProps {
  photo: Photo
  children?: ReactNode
  ref?(view: View | null): void
}

/** A button that shows `photo`. Without its thumbnail file it shows the original. */
export function PhotoThumbnail({
  photo,
  className,
  children,
  ...pressableProps
}: PhotoThumbnailProps): ReactNode {
  const missingIcon = <Icon icon={ImageOff} color="muted-foreground" />
  return (
    <Pressable
      role="button"
      aria-label={formatPhotoLabel(photo)}
      className={mergeClassNames(
        'items-center justify-center overflow-hidden bg-secondary active:opacity-70',
        className
      )}
      {...pressableProps}>
      <PhotoImage
        uri={photo.thumbnailUri}
        recyclingKey={photo.id}
        contentFit="cover"
        fallback={<PhotoImage uri={photo.localUri} contentFit="cover" fallback={missingIcon} />}
      />
      {children}
    </Pressable>
  )
}
