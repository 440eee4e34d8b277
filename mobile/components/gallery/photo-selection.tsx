import { useFocusEffect } from 'expo-router'
import Download from 'lucide-react-native/icons/download'
import Lock from 'lucide-react-native/icons/lock'
import Trash from 'lucide-react-native/icons/trash'
import { useCallback, useState, type ReactNode } from 'react'
import { BackHandler, Platform, View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { usePhotoList } from '@/components/runtime/store-hooks'
import { Button, IconButton } from '@/components/ui/button'
import { MaxTextScaleContext } from '@/components/ui/theme'
import type { Photo } from '@/lib/photos/photo'
import { DeleteDialog } from './delete-dialog'
import { useLibrarySaving } from './photo-hooks'

export interface PhotoSelection {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null
  selectedPhotos: Photo[]
  setSelectedIds(ids: ReadonlySet<string> | null): void
  /** Also enters selection mode. */
  togglePhoto(photoId: string): void
  selectAllPhotos(): Promise<void>
}

export function usePhotoSelection(): PhotoSelection {
  const { photoStorage } = useRuntime()
  const { photos } = usePhotoList()
  const [selectedIds, setSelectedIds] = useState<PhotoSelection['selectedIds']>(null)
  const isSelecting = selectedIds !== null

  const togglePhoto = useCallback((photoId: string) => {
    setSelectedIds((previousIds) => {
      const ids = new Set(previousIds)
      return ids.delete(photoId) ? ids : ids.add(photoId)
    })
  }, [])

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return
      return BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null)
        return true
      }).remove
    }, [isSelecting])
  )

  return {
    selectedIds,
    selectedPhotos: selectedIds ? photos.filter(({ id }) => selectedIds.has(id)) : [],
    setSelectedIds,
    togglePhoto,
    async selectAllPhotos() {
      await photoStorage.loadAllPages()
      const allIds = new Set(photoStorage.store.getState().photos.map(({ id }) => id))
      setSelectedIds((previousIds) => previousIds && allIds)
    },
  }
}

export function SelectionActions({ selectedPhotos, setSelectedIds }: PhotoSelection): ReactNode {
  const { photoStorage, speechOutput } = useRuntime()
  const { isPlanRequired, accessibleName, saveToLibrary } = useLibrarySaving()
  const [phase, setPhase] = useState<'selecting' | 'confirming' | 'deleting'>('selecting')
  const isDisabled = selectedPhotos.length === 0 || phase === 'deleting'

  function saveSelection(): void {
    saveToLibrary(selectedPhotos)
    if (!isPlanRequired) setSelectedIds(null)
  }

  async function deleteSelection(): Promise<void> {
    setPhase('deleting')
    const isDeleted = await photoStorage.deletePhotos(selectedPhotos.map(({ id }) => id))
    setPhase('selecting')
    if (!isDeleted) return
    setSelectedIds(null)
    speechOutput.speakOutcome('Deleted.')
  }

  return (
    <View className="flex-row items-center gap-2 border-t border-border px-4 py-3">
      <MaxTextScaleContext value={1.5}>
        <Button
          label="Save to Photos"
          aria-label={accessibleName}
          icon={isPlanRequired ? Lock : Download}
          disabled={isDisabled}
          className="flex-1 px-3"
          onPress={saveSelection}
        />
      </MaxTextScaleContext>
      <IconButton
        label="Delete"
        icon={Trash}
        disabled={isDisabled}
        className="size-[52px]"
        onPress={() => setPhase('confirming')}
      />
      {phase === 'confirming' && (
        <DeleteDialog
          photos={selectedPhotos}
          onConfirm={deleteSelection}
          onClose={() => setPhase('selecting')}
        />
      )}
    </View>
  )
}
