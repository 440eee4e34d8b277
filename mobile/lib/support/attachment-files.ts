import { MAX_ATTACHMENT_BYTES } from '@smidge/core/api/support'
import pLimit from 'p-limit'
import type { AttachmentFormat } from '@/lib/services/photos'
import type { SupportActivity, SupportContext } from './support-context'
import { isAttachmentReferenced } from './support-state'

/** Keeps any photo far below `MAX_ATTACHMENT_BYTES`, and quick to upload on a weak connection. */
export const ATTACHMENT_FORMAT: AttachmentFormat = { maxLongEdgePx: 2_048, jpegQuality: 0.8 }

/** Neither method rejects. */
export interface AttachmentFiles {
  /** Copies the photo at `sourceUri`, and makes the copy the draft's attachment. */
  attachPhoto(sourceUri: string): Promise<void>
  deleteUnreferencedFiles(): Promise<void>
}

export function createAttachmentFiles({
  activityStore,
  services: { attachmentStore },
  store,
  waitForWrite,
}: SupportContext): AttachmentFiles {
  // A file is unreferenced until its copy completes, so deletion must not overlap a copy.
  const runExclusive = pLimit(1)

  async function copyPhoto(sourceUri: string): Promise<SupportActivity['attachmentStatus']> {
    const attachmentId = crypto.randomUUID()
    await attachmentStore.copyImage(attachmentId, sourceUri, ATTACHMENT_FORMAT)
    const file = await attachmentStore.openFile(attachmentId)
    if (!file) return 'failed'
    if (file.blob.size > MAX_ATTACHMENT_BYTES) return 'too_large'
    store.setState(({ draft }) => ({ draft: { ...draft, attachmentId } }))
    return 'idle'
  }

  function deleteUnreferencedFiles(): Promise<void> {
    return runExclusive(async () => {
      for (const id of await attachmentStore.listIds()) {
        // Until the write succeeds, the stored state can still refer to the file.
        if (!isAttachmentReferenced(store.getState(), id) && (await waitForWrite()))
          await attachmentStore.deleteFile(id)
      }
    }).catch((error: unknown) => console.error('Deleting unreferenced attachments failed', error))
  }

  return {
    deleteUnreferencedFiles,
    async attachPhoto(sourceUri) {
      if (activityStore.getState().attachmentStatus === 'copying') return
      activityStore.setState({ attachmentStatus: 'copying' })
      const attachmentStatus = await runExclusive(copyPhoto, sourceUri).catch(
        () => 'failed' as const
      )
      activityStore.setState({ attachmentStatus })
      await deleteUnreferencedFiles()
    },
  }
}
