import { selectPhoto } from '@/db/photo-queries'
import type { SavePhotoRequest } from './photo'
import type { PhotoContext } from './photo-context'
import { getPhotoPaths, isValidPhotoId } from './photo-paths'
import { isDiskFull, writeCompletePhoto, writeDraft } from './photo-writes'

export type SaveResult = 'saved' | 'duplicate' | 'failed'

/** A photo enters the list only after its file and its record are stored. Failures are shown. */
export async function savePhoto(
  { runWithRepository, photoList, toastStore, services }: PhotoContext,
  { metadata, draftJpegBytes, loadFiles }: SavePhotoRequest
): Promise<SaveResult> {
  const { id } = metadata
  let hasDraft = false
  try {
    if (!isValidPhotoId(id)) throw new Error(`metadata.id is not a valid file name: "${id}"`)

    const record = await runWithRepository(async (repository) => {
      const existingRecord = await selectPhoto(repository.database, id)
      if (existingRecord || !draftJpegBytes) return existingRecord
      const draftRecord = await writeDraft(repository, metadata, draftJpegBytes)
      photoList.insertPhoto(draftRecord)
      return draftRecord
    })
    hasDraft = record?.state === 'draft'
    // A record that was rebuilt from its file has no size or metadata, which this save supplies.
    const isRebuilt = record?.state === 'complete' && record.width === 0
    if (record && !hasDraft && !isRebuilt) return 'duplicate'

    const files = await loadFiles()
    await runWithRepository(async (repository) => {
      const completeRecord = await writeCompletePhoto(repository, metadata, files)
      if (isRebuilt) photoList.removePhoto(id)
      if (hasDraft) photoList.updatePhoto(completeRecord)
      else photoList.insertPhoto(completeRecord)
    })
  } catch (error) {
    const isOutOfSpace = isDiskFull(services.photoFileStore)
    if (!isOutOfSpace) console.error(`Saving photo ${id} failed`, error)
    toastStore.showToast({ tone: 'error', text: getFailureText(isOutOfSpace, hasDraft) })
    return 'failed'
  }

  // The photo is already durable, and the next launch deletes an orphaned draft.
  await Promise.allSettled([services.photoFileStore.deleteFile(getPhotoPaths(id).draft)])
  return 'saved'
}

function getFailureText(isOutOfSpace: boolean, hasDraft: boolean): string {
  const outcome = hasDraft
    ? 'Only a small copy of that photo was saved.'
    : 'That photo wasn’t saved.'
  const remedy = isOutOfSpace
    ? 'Your phone’s storage is full. Free up some space and try again.'
    : 'Please try again.'
  return `${outcome} ${remedy}`
}
