import Images from 'lucide-react-native/icons/images'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { PhotoThumbnail } from '@/components/gallery/photo-thumbnail'
import { useIsLocked } from '@/components/runtime/device-hooks'
import { usePhotoList } from '@/components/runtime/store-hooks'
import { IconButton } from '@/components/ui/button'
import { openGallery } from '@/components/ui/navigation'

/** Shows the newest visible photo. */
export function GalleryButton(): ReactNode {
  const isLocked = useIsLocked()
  const newestPhoto = usePhotoList().photos.at(0)
  const label = isLocked ? 'Gallery, unlock to open' : 'Gallery'
  const buttonProps = { className: 'size-12 rounded-lg', onPress: openGallery }
  return newestPhoto ? (
    <PhotoThumbnail photo={newestPhoto} aria-label={label} {...buttonProps} />
  ) : (
    <IconButton icon={isLocked ? Lock : Images} label={label} {...buttonProps} />
  )
}
