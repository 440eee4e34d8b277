import Download from 'lucide-react-native/icons/download'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { isDeletionMirrored } from '@/lib/photos/delete-photos'
import type { Photo } from '@/lib/photos/photo'
import { describeDeletion, formatPhotoCount } from '@/lib/photos/photo-text'
import { useLibrarySaving, useLibraryStatuses } from './photo-hooks'

interface DeleteDialogProps {
  photos: Photo[]
  onConfirm(): void
  onClose(): void
}

export function DeleteDialog({ photos, onConfirm, onClose }: DeleteDialogProps): ReactNode {
  const isMirrored = isDeletionMirrored(useRuntime())
  const statuses = useLibraryStatuses(photos)
  const { isPlanRequired, accessibleName, saveToLibrary } = useLibrarySaving()
  const lastCopies = statuses ? photos.filter((_photo, index) => statuses[index] !== 'present') : []
  const wasCopied = lastCopies.some((photo) => photo.libraryAssetId !== null)

  function saveLastCopies(): void {
    onClose()
    saveToLibrary(lastCopies)
  }

  return (
    <Dialog
      title={`Delete ${photos.length === 1 ? 'this photo' : formatPhotoCount(photos.length)}?`}
      description={
        statuses ? describeDeletion(statuses, { isMirrored, wasCopied }) : 'Checking Photos…'
      }
      onClose={onClose}>
      {lastCopies.length > 0 && (wasCopied || !isPlanRequired) && (
        <Button
          label="Save to Photos"
          aria-label={accessibleName}
          icon={isPlanRequired ? Lock : Download}
          variant="outline"
          onPress={saveLastCopies}
        />
      )}
      <Button label="Delete" variant="destructive" disabled={!statuses} onPress={onConfirm} />
    </Dialog>
  )
}
