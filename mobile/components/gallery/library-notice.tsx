import { router, useIsFocused } from 'expo-router'
import Download from 'lucide-react-native/icons/download'
import { useEffect, type ReactNode } from 'react'
import { View } from 'react-native'
import { createStore, useStore } from 'zustand'
import { usePermissionStatus } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { usePhotoList, usePlan, useSetting } from '@/components/runtime/store-hooks'
import { TextButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import { formatLibraryOffer, LIBRARY_OFFER_TOAST_TAG } from '@/lib/photos/library-offer'
import { LIBRARY_DENIED_TEXT } from '@/lib/photos/photo-text'
import { usePhotoActivity, useUncopiedPhotoCount } from './photo-hooks'

const NOTICE_CLASS_NAME = 'mx-4 mb-4'

/** A dismissal lasts until the next launch. */
const dismissalStore = createStore(() => ({
  isUpgradeDismissed: false,
  isDenialDismissed: false,
  isOfferDismissed: false,
}))

/** Explains why photos are not in the system library, and offers the next action. */
export function LibraryNotice(): ReactNode {
  const { services } = useRuntime()
  const { tier } = usePlan()
  const { isUpgradeDismissed, isDenialDismissed, isOfferDismissed } = useStore(dismissalStore)
  const [isSavingEnabled] = useSetting('saveToLibraryEnabled')
  const isDenied = usePermissionStatus('photoLibrary') === 'denied'
  const isCopying = usePhotoActivity(({ copyProgress }) => copyProgress !== null)
  const hasCopiedPhotos = usePhotoList().photos.some((photo) => photo.libraryAssetId !== null)
  const isCopyingPossible = tier !== 'free' && isSavingEnabled && !isDenied
  return (
    <>
      {tier === 'free' && !isUpgradeDismissed && (
        <Notice
          icon={Download}
          text={`${hasCopiedPhotos ? 'New' : 'These'} photos are only in Smidge.`}
          action={{ label: 'Upgrade to save to Photos', onPress: () => router.navigate('/plans') }}
          className={NOTICE_CLASS_NAME}
          onDismiss={() => dismissalStore.setState({ isUpgradeDismissed: true })}
        />
      )}
      {isDenied && isSavingEnabled && !isDenialDismissed && (
        <Notice
          text={LIBRARY_DENIED_TEXT}
          action={{
            label: 'Open Settings',
            onPress: services.permissionService.openSystemSettings,
          }}
          className={NOTICE_CLASS_NAME}
          onDismiss={() => dismissalStore.setState({ isDenialDismissed: true })}
        />
      )}
      {isCopyingPossible && !isCopying && !isOfferDismissed && <CopyOffer />}
    </>
  )
}

function CopyOffer(): ReactNode {
  const { photoStorage, toastStore } = useRuntime()
  const photoCount = useUncopiedPhotoCount()
  const isFocused = useIsFocused()
  const toast = useStore(toastStore, (state) => state.toast)
  // The same offer would otherwise be on screen twice.
  useEffect(() => {
    if (isFocused) toastStore.dismissToastByTag(LIBRARY_OFFER_TOAST_TAG)
  }, [isFocused, toast, toastStore])

  if (photoCount === 0) return null
  const { text, actionLabel } = formatLibraryOffer(photoCount)
  return (
    <Notice
      icon={Download}
      text={text}
      action={{ label: actionLabel, onPress: photoStorage.copyUncopiedPhotos }}
      className={NOTICE_CLASS_NAME}
      onDismiss={() => dismissalStore.setState({ isOfferDismissed: true })}
    />
  )
}

/** The progress of a request to copy several photos. It continues on every screen. */
export function CopyProgress(): ReactNode {
  const { cancelLibraryCopies } = useRuntime().photoStorage
  const progress = usePhotoActivity(({ copyProgress }) => copyProgress)
  if (!progress || progress.ids.length === 1) return null

  const { completedCount, ids } = progress
  return (
    <Card className="flex-row items-center gap-2 py-2 pr-2">
      <View
        accessible
        role="progressbar"
        aria-label="Saving to Photos"
        aria-valuemin={0}
        aria-valuemax={ids.length}
        aria-valuenow={completedCount}
        className="flex-1 gap-2 py-1">
        <Text className="text-sm">
          Saving to Photos… {(completedCount + 1).toLocaleString()} of {ids.length.toLocaleString()}
        </Text>
        <View className="h-1 overflow-hidden rounded-full bg-border">
          <View
            className="h-full bg-primary"
            style={{ width: `${(100 * completedCount) / ids.length}%` }}
          />
        </View>
      </View>
      <TextButton label="Stop" aria-label="Stop saving to Photos" onPress={cancelLibraryCopies} />
    </Card>
  )
}
