import ImageOff from 'lucide-react-native/icons/image-off'
import { useEffect, useState, type ReactNode } from 'react'
import { ActivityIndicator, Pressable, View, type PressableProps } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { mergeClassNames, useThemeColors } from '@/components/ui/theme'
import type { Photo } from '@/lib/photos/photo'
import { formatPhotoLabel } from '@/lib/photos/photo-text'
import { useIsSaving } from './photo-hooks'
import { PhotoImage } from './photo-image'

/** A shorter save shows no spinner, whose animation would flash and delay the first thumbnail. */
const SPINNER_DELAY_MS = 300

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
  const isSaving = useIsSaving(photo) || pressableProps['aria-busy']
  const missingIcon = <Icon icon={ImageOff} color="muted-foreground" />
  return (
    <Pressable
      role="button"
      aria-label={formatPhotoLabel(photo)}
      aria-busy={isSaving}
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
      {isSaving && <SpinnerBadge className="right-1 top-1" />}
      {children}
    </Pressable>
  )
}

/** Marks a control whose work is pending. The control must also set `aria-busy`. */
export function SpinnerBadge({ className }: { className: string }): ReactNode {
  const color = useThemeColors().primary
  const [isVisible, setIsVisible] = useState(false)
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS)
    return () => clearTimeout(timeoutId)
  }, [])
  if (!isVisible) return null
  return (
    <View
      aria-hidden
      className={mergeClassNames(
        'pointer-events-none absolute size-5 items-center justify-center rounded-full bg-card',
        className
      )}>
      <ActivityIndicator color={color} style={{ transform: [{ scale: 0.7 }] }} />
    </View>
  )
}
