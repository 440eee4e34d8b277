import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import ZoomIn from 'lucide-react-native/icons/zoom-in'
import ZoomOut from 'lucide-react-native/icons/zoom-out'
import { useEffect, useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { DeleteDialog } from '@/components/gallery/delete-dialog'
import { viewedPhotoStore } from '@/components/gallery/photo-grid'
import { useIsSaving } from '@/components/gallery/photo-hooks'
import { useAnnouncement } from '@/components/runtime/device-hooks'
import { usePhotoList } from '@/components/runtime/store-hooks'
import { Button, IconButton } from '@/components/ui/button'
import { ScreenHeader } from '@/components/ui/screen-header'
import { getFilterName } from '@/lib/filter-catalog/catalog'
import { formatPhotoDate } from '@/lib/photos/photo-text'
import { PageControls } from './page-controls'
import { PhotoPage } from './photo-page'
import { PhotoPager } from './photo-pager'
import { usePhotoZoom } from './use-photo-zoom'
import { ViewerActions } from './viewer-actions'

interface PhotoBrowserProps {
  index: number
  onIndexChange(index: number): void
  onDelete(): void
}

export function PhotoBrowser({ index, onIndexChange, onDelete }: PhotoBrowserProps): ReactNode {
  const { photos, totalCount } = usePhotoList()
  const photo = photos[index]
  const [playingId, setPlayingId] = useState<string | null>(null)
  const [confirmingId, setConfirmingId] = useState<string | null>(null)
  const [confirmedId, setConfirmedId] = useState<string | null>(null)
  const draftSuffix = useIsSaving(photo) ? ' · Saving…' : ' · Small copy'
  const isPlaying = playingId === photo.id
  const isDeleted = confirmedId !== null && photos.every(({ id }) => id !== confirmedId)
  useAnnouncement(isDeleted ? 'Deleted.' : null, confirmedId)
  useEffect(() => viewedPhotoStore.setState({ photoId: photo.id }), [photo.id])
  const zoom = usePhotoZoom(photo)

  function changeIndex(nextIndex: number): void {
    setPlayingId(null)
    onIndexChange(nextIndex)
  }

  function confirmDeletion(): void {
    setConfirmingId(null)
    setConfirmedId(photo.id)
    onDelete()
  }

  return (
    <>
      <ScreenHeader
        title={getFilterName(photo.filterId)}
        subtitle={formatPhotoDate(photo) + (photo.state === 'draft' ? draftSuffix : '')}>
        <IconButton
          label={zoom.isZoomed ? 'Zoom out' : 'Zoom in'}
          icon={zoom.isZoomed ? ZoomOut : ZoomIn}
          onPress={zoom.toggleZoom}
        />
      </ScreenHeader>
      <View className="flex-1">
        <PhotoPager
          photos={photos}
          index={index}
          zoom={zoom}
          renderPhoto={(pagePhoto) => (
            <PhotoPage
              photo={pagePhoto}
              isZoomed={zoom.isZoomed && pagePhoto === photo}
              onLoad={(size) => pagePhoto.width === 0 && zoom.setDecodedSize(pagePhoto.id, size)}
              isPlaying={isPlaying && pagePhoto === photo}
              onPlaybackEnd={() => setPlayingId(null)}
            />
          )}
          onIndexChange={changeIndex}
          onLongPressChange={(isPressed) => setPlayingId(isPressed ? photo.id : null)}
        />
        {photo.isLive && (
          <Button
            label="Live"
            aria-label={isPlaying ? 'End Live Photo playback' : 'Play Live Photo'}
            icon={isPlaying ? CircleStop : CircleDotDashed}
            variant="secondary"
            size="compact"
            className="absolute left-4 top-2"
            onPress={() => setPlayingId(isPlaying ? null : photo.id)}
          />
        )}
      </View>
      <PageControls zoom={zoom} index={index} totalCount={totalCount} onIndexChange={changeIndex} />
      <ViewerActions photo={photo} onDelete={() => setConfirmingId(photo.id)} />
      {confirmingId === photo.id && (
        <DeleteDialog
          photos={[photo]}
          onConfirm={confirmDeletion}
          onClose={() => setConfirmingId(null)}
        />
      )}
    </>
  )
}
