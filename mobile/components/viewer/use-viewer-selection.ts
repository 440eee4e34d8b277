import { useNavigation } from 'expo-router'
import { useEffect, useState } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { usePhotoList } from '@/components/runtime/store-hooks'
import { navigateBack } from '@/components/ui/navigation'
import { formatPhotoLabel } from '@/lib/photos/photo-text'

const PREFETCH_PHOTO_COUNT = 10

interface ViewerSelection {
  status: 'ready' | 'loading' | 'failed' | 'unavailable'
  /** An index into the photo list while `status` is `ready`. */
  index: number
  selectIndex(index: number): void
  deleteSelectedPhoto(): Promise<void>
}

/** Follows one photo by its id, so that a photo added or removed elsewhere does not replace it. */
export function useViewerSelection(initialId: string): ViewerSelection {
  const { photoStorage, services, speechOutput } = useRuntime()
  const navigation = useNavigation()
  const { photos, status: listStatus } = usePhotoList()
  // During a deletion the photo's neighbors follow it, and the first id that is listed is shown.
  const [candidateIds, setCandidateIds] = useState([initialId])
  const [searchedId, setSearchedId] = useState<string>()
  const [isDeleting, setIsDeleting] = useState(false)
  const [selectedId = initialId] = candidateIds
  const candidateIndexes = candidateIds.map((id) => photos.findIndex((photo) => photo.id === id))
  const index = candidateIndexes.find((candidateIndex) => candidateIndex >= 0) ?? -1

  useEffect(() => {
    if (index < 0) {
      void photoStorage.loadPagesThrough(selectedId).then(() => setSearchedId(selectedId))
    } else if (index >= photos.length - PREFETCH_PHOTO_COUNT) {
      void photoStorage.loadNextPage()
    }
  }, [photoStorage, selectedId, index, photos.length])

  function closeViewer(): void {
    // The user may have left while the deletion was waiting for the system's confirmation.
    if (navigation.isFocused()) navigateBack()
  }

  function getStatus(): ViewerSelection['status'] {
    if (index >= 0) return 'ready'
    if (listStatus !== 'ready') return listStatus
    return searchedId === selectedId && !isDeleting ? 'unavailable' : 'loading'
  }

  return {
    status: getStatus(),
    index,
    selectIndex(nextIndex) {
      const photo = photos[nextIndex]
      if (!photo || nextIndex === index) return
      setCandidateIds([photo.id])
      if (!services.screenReader.getState().isEnabled) return
      void speechOutput.speakText(formatPhotoLabel(photo), { isUrgent: true })
    },
    async deleteSelectedPhoto() {
      setCandidateIds(
        [index, index + 1, index - 1].flatMap((nearIndex) => photos[nearIndex]?.id ?? [])
      )
      setIsDeleting(true)
      const { id } = photos[index]
      const isDeleted = await photoStorage.deletePhotos([id])
      if (isDeleted && photoStorage.store.getState().totalCount === 0) return closeViewer()
      if (isDeleted) setCandidateIds((ids) => ids.filter((candidateId) => candidateId !== id))
      setIsDeleting(false)
    },
  }
}
