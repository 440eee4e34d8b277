import { markPhotosDeleted, selectPhoto, setCopyPending } from '@/db/photo-queries'
import type { PhotoRecord } from '@/db/photo-record'
import type { CameraStill } from '@/lib/services/camera'
import { readImageSize } from '@/lib/stills/still-edit'
import {
  createUneditedPhoto,
  type RenderedPhoto,
  type StillRenderRequest,
} from '@/lib/stills/still-renderer'
import { isAutomaticCopyEnabled } from './library-assets'
import { deletePendingSave, getStillPath, writeManifest, type PendingSave } from './pending-saves'
import { getPhotoPaths } from './photo'
import type { PhotoContext } from './photo-context'
import { isDiskFull, reportWriteFailure, writeCompletePhoto } from './photo-writes'
import type { SaveOutcome } from './save-outcome'

/** A still whose processing ends the app would otherwise end every later launch too. */
export const MAX_RESUME_COUNT = 3

export interface SaveJob extends PendingSave, Pick<CameraStill, 'renderLivePair'> {
  isResumed?: boolean
}

/**
 * Turns a pending save into a photo, and never rejects. Every operation is idempotent, and the
 * pending files are deleted last, so a kill at any point leaves the save to the next launch.
 */
export async function finishSave(context: PhotoContext, job: SaveJob): Promise<SaveOutcome> {
  const { photoFileStore } = context.services
  const { id } = job.manifest.metadata
  let outcome: SaveOutcome = job.stillRotationDegrees === null ? 'failed' : 'deferred'
  try {
    outcome = await storePhoto(context, job)
    if (outcome !== 'draft_only') await photoFileStore.deleteFile(getPhotoPaths(id).draft)
    await deletePendingSave(photoFileStore, job)
  } catch (error) {
    reportWriteFailure(photoFileStore, `Saving photo ${id}`, error)
  }
  return outcome
}

async function storePhoto(context: PhotoContext, job: SaveJob): Promise<SaveOutcome> {
  const { runWithRepository, photoList } = context
  const { metadata, capture } = job.manifest
  const initialRecord = await runWithRepository(({ database }) =>
    selectPhoto(database, metadata.id)
  )
  if (isSaveObsolete(initialRecord)) return 'skipped'

  const request = await loadRenderRequest(context, job)
  if (!request) return finishWithoutStill(context, job, initialRecord !== null)
  const editedPhoto = await renderEditedPhoto(context, job, request)
  const photo = editedPhoto ?? createUneditedPhoto(request)

  return runWithRepository(async (repository) => {
    const draftRecord = await selectPhoto(repository.database, metadata.id)
    if (isSaveObsolete(draftRecord)) return 'skipped'
    const isCopyPending = isAutomaticCopyEnabled(context)
    const record = await writeCompletePhoto(repository, metadata, photo, isCopyPending)
    if (draftRecord) photoList.updatePhoto(record)
    else photoList.insertPhoto(record, { isNewCapture: capture !== null && !job.isResumed })

    if (!editedPhoto) return 'saved_unedited'
    if (photo.filterId !== metadata.filterId) return 'saved_without_filter'
    return capture?.isLive && !photo.movieBytes ? 'saved_without_movie' : 'saved'
  })
}

function isSaveObsolete(record: PhotoRecord | null): boolean {
  return record !== null && record.state !== 'draft'
}

/** Resolves to null if the job has no still, or its file is not an image. */
async function loadRenderRequest(
  { services: { photoFileStore } }: PhotoContext,
  { manifest: { metadata, capture }, stillRotationDegrees, renderLivePair }: SaveJob
): Promise<StillRenderRequest | null> {
  if (stillRotationDegrees === null) return null
  const { id, lens, aspect } = metadata
  const stillPath = getStillPath(id, stillRotationDegrees)
  const jpegBytes = await photoFileStore.readFile(stillPath)
  const size = readImageSize(jpegBytes)
  const uri = photoFileStore.getFileUri(stillPath)
  const framing = capture && { ...capture, lens, aspect, stillRotationDegrees }
  return size && { uri, jpegBytes, size, metadata, framing, renderLivePair }
}

/** Resolves to null if the still cannot be processed, and rejects if it can be later. */
async function renderEditedPhoto(
  { services: { photoFileStore }, stillRenderer }: PhotoContext,
  { manifest, isResumed }: SaveJob,
  request: StillRenderRequest
): Promise<RenderedPhoto | null> {
  const { metadata, resumeCount = 0 } = manifest
  if (isResumed) {
    if (isDiskFull(photoFileStore)) throw new Error(`No space to resume photo ${metadata.id}`)
    if (resumeCount >= MAX_RESUME_COUNT) return null
    await writeManifest(photoFileStore, { ...manifest, resumeCount: resumeCount + 1 })
  }
  try {
    return await stillRenderer.renderStill(request)
  } catch (error) {
    // The native encoders write temporary files.
    if (isDiskFull(photoFileStore)) throw error
    console.error(`Processing the still of photo ${metadata.id} failed`, error)
    return null
  }
}

/** A draft is then the only version of its photo, so it is kept and copied to the library. */
async function finishWithoutStill(
  context: PhotoContext,
  { manifest, stillRotationDegrees, isResumed }: SaveJob,
  hasDraft: boolean
): Promise<SaveOutcome> {
  const ids = [manifest.metadata.id]
  if (hasDraft) {
    const isPending = isAutomaticCopyEnabled(context)
    // On a full disk the draft is stored although its copy cannot be queued.
    await Promise.allSettled([
      context.runWithRepository(({ database }) => setCopyPending(database, ids, isPending)),
    ])
    return 'draft_only'
  }
  if (stillRotationDegrees !== null) {
    // The record makes a repeated import of the same file `skipped`.
    await context.runWithRepository(({ database }) => markPhotosDeleted(database, ids))
    return 'unreadable'
  }
  // An interrupted import still has its source file, and is repeated.
  return isResumed && !manifest.capture ? 'skipped' : 'failed'
}
