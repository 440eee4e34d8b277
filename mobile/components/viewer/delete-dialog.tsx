import type { ReactNode } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { getMirroredAssetId } from '@/lib/photos/delete-photo'
import type { Photo } from '@/lib/photos/photo'

interface DeleteDialogProps {
  photo: Photo
  onConfirm(): void
  onClose(): void
}

export function DeleteDialog({ photo, onConfirm, onClose }: DeleteDialogProps): ReactNode {
  const isMirrored = getMirroredAssetId(useRuntime(), photo) !== null
  return (
    <Dialog
      title="Delete this photo?"
      description={describeDeletion(photo, isMirrored)}
      onClose={onClose}>
      <Button label="Delete" variant="destructive" onPress={onConfirm} />
    </Dialog>
  )
}

function describeDeletion(photo: Photo, isMirrored: boolean): string {
  if (isMirrored) return 'It will be deleted from both Smidge and Photos.'
  if (photo.libraryAssetId) return 'It will be deleted from Smidge. The copy in Photos stays.'
  return 'It’s only in Smidge, so this can’t be undone.'
}
