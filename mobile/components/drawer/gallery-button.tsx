import Images from 'lucide-react-native/icons/images'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePhotoActivity } from '@/components/gallery/photo-hooks'
import { PhotoThumbnail, SpinnerBadge } from '@/components/gallery/photo-thumbnail'
import { useIsLocked } from '@/components/runtime/device-hooks'
import { usePhotoList } from '@/components/runtime/store-hooks'
import { IconButton } from '@/components/ui/button'
import { openGallery } from '@/components/ui/navigation'

/** Shows the newest visible photo, and whether any save is pending. */
export function GalleryButton(): ReactNode {
  const isLocked = useIsLocked()
  const newestPhoto = usePhotoList().photos.at(0)
  const label = isLocked ? 'Gallery, unlock to open' : 'Gallery'
  const isSaving = usePhotoActivity(({ savingIds }) => savingIds.length > 0)
  const buttonProps = {
    className: 'size-12 rounded-lg',
    'aria-busy': isSaving,
    onPress: openGallery,
  }
  if (newestPhoto) return <PhotoThumbnail photo={newestPhoto} aria-label={label} {...buttonProps} />
  return (
    <View>
      <IconButton icon={isLocked ? Lock : Images} label={label} {...buttonProps} />
      {isSaving && <SpinnerBadge className="right-1 top-1" />}
    </View>
  )
}
