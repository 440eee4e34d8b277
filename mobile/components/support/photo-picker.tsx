import { FlashList } from '@shopify/flash-list'
import Images from 'lucide-react-native/icons/images'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { LoadFailure, LoadingIndicator } from '@/components/gallery/list-states'
import { PhotoTile } from '@/components/gallery/photo-tile'
import { useRuntime } from '@/components/runtime/runtime-context'
import { usePhotoList } from '@/components/runtime/store-hooks'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { ModalLayer } from '@/components/ui/modal-layer'
import { ScreenHeader } from '@/components/ui/screen-header'
import type { Photo } from '@/lib/photos/photo'

const TITLE = 'Pick a photo'

interface PhotoPickerProps {
  onSelect(photo: Photo): void
  onClose(): void
}

/** A full-screen grid of the photos in the app. It is open while it is mounted. */
export function PhotoPicker(props: PhotoPickerProps): ReactNode {
  const insets = useSafeAreaInsets()
  return (
    <ModalLayer label={TITLE} onClose={props.onClose}>
      <View
        className="flex-1 bg-background"
        style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <ScreenHeader title={TITLE} onClose={props.onClose} />
        <PickerContent {...props} />
      </View>
    </ModalLayer>
  )
}

function PickerContent({ onSelect, onClose }: PhotoPickerProps): ReactNode {
  const { loadNextPage } = useRuntime().photoStorage
  const { status, photos } = usePhotoList()
  if (photos.length > 0) {
    return (
      <FlashList
        data={photos}
        numColumns={3}
        keyExtractor={(photo) => photo.id}
        renderItem={({ item }) => <PhotoTile photo={item} onPress={() => onSelect(item)} />}
        ListFooterComponent={status === 'failed' ? LoadFailure : null}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
        drawDistance={250}
      />
    )
  }
  if (status === 'loading') return <LoadingIndicator />
  if (status === 'failed') return <LoadFailure />
  return (
    <EmptyState
      icon={Images}
      title="No photos yet"
      description="You can add any photo you take with Smidge. Your message will wait for you.">
      <Button label="Back to message" onPress={onClose} />
    </EmptyState>
  )
}
