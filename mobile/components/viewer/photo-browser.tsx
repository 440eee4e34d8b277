import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed'
import CircleStop from 'lucide-react-native/icons/circle-stop'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { DeleteDialog } from '@/components/gallery/delete-dialog'
import { useIsSaving } from '@/components/gallery/photo-hooks'
import { useAnnouncement } from '@/components/runtime/device-hooks'
import { usePhotoList } from '@/components/runtime/store-hooks'
import { Button } from '@/components/ui/button'
import { ScreenHeader } from '@/components/ui/screen-header'
import { getFilterName } from '@/lib/filter-catalog/catalog'
import { formatPhotoDate } from '@/lib/photos/photo-text'
import { PageControls } from './page-controls'
import { PhotoPage } from './photo-page'
import { PhotoPager } from './photo-pager'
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
        subtitle={formatPhotoDate(photo) + (photo.state === 'draft' ? draftSuffix : '')}
      />
      <View className="flex-1">
        <PhotoPager
          photos={photos}
          index={index}
          renderPhoto={(pagePhoto) => (
            <PhotoPage
              photo={pagePhoto}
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
      <PageControls index={index} totalCount={totalCount} onIndexChange={changeIndex} />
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
