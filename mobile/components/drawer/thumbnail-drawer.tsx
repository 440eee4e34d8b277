import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useCallback, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { PhotoThumbnail } from '@/components/gallery/photo-thumbnail'
import { IconButton } from '@/components/ui/button'
import { OverlayView } from '@/components/ui/overlay-view'
import { openGallery, openViewer } from '@/lib/photos/photo-navigation'
import { usePhotoList } from '@/lib/photos/use-photo-list'
import { DrawerSheet } from './drawer-sheet'

/** A thumbnail and its gap. */
const THUMBNAIL_PITCH_PX = 80
/** The sheet's padding and its button. */
const RESERVED_WIDTH_PX = 70

/** Slides up from the bottom edge of its parent after a capture. */
export function ThumbnailDrawer(): ReactNode {
  const { photos, lastCapturedId } = usePhotoList()
  const [dismissedId, setDismissedId] = useState(lastCapturedId)
  const [widthPx, setWidthPx] = useState(0)
  const closeDrawer = useCallback(() => setDismissedId(lastCapturedId), [lastCapturedId])
  const thumbnailCount = Math.max(1, Math.floor((widthPx - RESERVED_WIDTH_PX) / THUMBNAIL_PITCH_PX))

  function expandDrawer(): void {
    closeDrawer()
    openGallery()
  }

  function openPhoto(id: string): void {
    closeDrawer()
    openViewer(id)
  }

  return (
    <OverlayView
      className="absolute inset-x-0 bottom-0 h-52 justify-end overflow-hidden"
      onLayout={(event) => setWidthPx(event.nativeEvent.layout.width)}>
      {lastCapturedId !== null && lastCapturedId !== dismissedId && (
        <DrawerSheet captureId={lastCapturedId} onExpand={expandDrawer} onClose={closeDrawer}>
          <View className="flex-1 flex-row gap-2">
            {photos.slice(0, thumbnailCount).map((photo) => (
              <PhotoThumbnail
                key={photo.id}
                photo={photo}
                className="size-[72px] rounded-lg"
                onPress={() => openPhoto(photo.id)}
              />
            ))}
          </View>
          <IconButton label="Show all photos" icon={ChevronUp} onPress={expandDrawer} />
        </DrawerSheet>
      )}
    </OverlayView>
  )
}
