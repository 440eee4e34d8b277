import { FlashList } from '@shopify/flash-list'
import Images from 'lucide-react-native/icons/images'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Modal, View } from 'react-native'
import { useReducedMotion } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { LoadFailure, LoadingIndicator } from '@/components/gallery/list-states'
import { PhotoThumbnail } from '@/components/gallery/photo-thumbnail'
import { Button, IconButton } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Heading } from '@/components/ui/text'
import { ThemeScope } from '@/components/ui/theme-scope'
import type { Photo } from '@/lib/photos/photo'
import { usePhotoList } from '@/lib/photos/use-photo-list'
import { useRuntime } from '@/lib/runtime/runtime-context'

const TITLE = 'Pick a photo'

interface PhotoPickerProps {
  onSelect(photo: Photo): void
  onClose(): void
}

/** A full-screen grid of the photos in the app. It is open while it is mounted. */
export function PhotoPicker(props: PhotoPickerProps): ReactNode {
  const insets = useSafeAreaInsets()
  const isMotionReduced = useReducedMotion()
  return (
    <Modal
      transparent
      statusBarTranslucent
      aria-label={TITLE}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={props.onClose}>
      <ThemeScope className="flex-1" onAccessibilityEscape={props.onClose}>
        <View
          className="flex-1 bg-background"
          style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
          <View className="flex-row items-center gap-3 px-4 py-3">
            <IconButton label="Close" icon={X} onPress={props.onClose} />
            <Heading level={2} variant="title" className="flex-1">
              {TITLE}
            </Heading>
          </View>
          <PickerContent {...props} />
        </View>
      </ThemeScope>
    </Modal>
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
        renderItem={({ item }) => (
          <View className="aspect-square w-full p-px">
            <PhotoThumbnail photo={item} className="flex-1" onPress={() => onSelect(item)} />
          </View>
        )}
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
