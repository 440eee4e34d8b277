import ChevronUp from 'lucide-react-native/icons/chevron-up'
import { useCallback, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { PhotoThumbnail } from '@/components/gallery/photo-thumbnail'
import { usePhotoList } from '@/components/runtime/store-hooks'
import { IconButton } from '@/components/ui/button'
import { openGallery, openViewer } from '@/components/ui/navigation'
import { OverlayView } from '@/components/ui/overlay-view'
import { UprightView } from '@/components/ui/upright-view'
import { DRAWER_HEIGHT_PX, DrawerSheet, MAX_LIFT_PX } from './drawer-sheet'

const THUMBNAIL_SIZE_PX = 56
const THUMBNAIL_GAP_PX = 8
/** The sheet's padding and its button. */
const RESERVED_WIDTH_PX = 70

/** Slides up after a capture, from the edge that is `bottomPx` above the bottom of its parent. */
export function ThumbnailDrawer({ bottomPx }: { bottomPx: number }): ReactNode {
  const { photos, lastCapturedId } = usePhotoList()
  const [dismissedId, setDismissedId] = useState(lastCapturedId)
  const [widthPx, setWidthPx] = useState(0)
  const closeDrawer = useCallback(() => setDismissedId(lastCapturedId), [lastCapturedId])
  const pitchPx = THUMBNAIL_SIZE_PX + THUMBNAIL_GAP_PX
  const thumbnailCount = Math.max(1, Math.floor((widthPx - RESERVED_WIDTH_PX) / pitchPx))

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
      className="absolute inset-x-0 justify-end overflow-hidden rounded-xl"
      style={{ bottom: bottomPx, height: DRAWER_HEIGHT_PX + MAX_LIFT_PX }}
      onLayout={(event) => setWidthPx(event.nativeEvent.layout.width)}>
      {lastCapturedId !== null && lastCapturedId !== dismissedId && (
        <DrawerSheet captureId={lastCapturedId} onExpand={expandDrawer} onClose={closeDrawer}>
          <View className="flex-1 flex-row" style={{ gap: THUMBNAIL_GAP_PX }}>
            {photos.slice(0, thumbnailCount).map((photo) => (
              <UprightView key={photo.id}>
                <PhotoThumbnail
                  photo={photo}
                  className="rounded-lg"
                  style={{ width: THUMBNAIL_SIZE_PX, height: THUMBNAIL_SIZE_PX }}
                  onPress={() => openPhoto(photo.id)}
                />
              </UprightView>
            ))}
          </View>
          <IconButton label="Show all photos" icon={ChevronUp} onPress={expandDrawer} />
        </DrawerSheet>
      )}
    </OverlayView>
  )
}
