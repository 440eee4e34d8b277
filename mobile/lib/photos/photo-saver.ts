import pLimit from 'p-limit'
import { selectPhoto } from '@/db/photo-queries'
import type { PhotoMetadata } from '@/db/photo-record'
import type { CameraStill } from '@/lib/services/camera'
import { finishSave, type SaveJob } from './finish-save'
import { getStillPath, listPendingSaves, writeManifest, type SaveManifest } from './pending-saves'
import type { PhotoContext } from './photo-context'
import { reportWriteFailure, writeDraft } from './photo-writes'
import { DEFERRED_SAVE_TOAST_TAG, describeWorstOutcome, type SaveOutcome } from './save-outcome'

interface SavePhotoRequest {
  manifest: SaveManifest
  /** The preview frame, which is listed until the still is processed. It must not reject. */
  draft: Promise<Uint8Array | null>
  /** The save takes over the still's file, and releases the still. */
  exposure: Promise<CameraStill>
}

/** No method rejects. The caller of `savePhoto` or `importPhoto` reports the outcome. */
export interface PhotoSaver {
  savePhoto(request: SavePhotoRequest): Promise<SaveOutcome>
  /** Stores a finished JPEG. A `metadata.id` that was stored before is `skipped`. */
  importPhoto(metadata: PhotoMetadata, jpegBytes: Uint8Array): Promise<SaveOutcome>
  /** Finishes the saves that a kill or a failed write left pending, and reports their faults. */
  resumeSaves(): Promise<void>
  /** Resolves once no attempt to save `id` is running or queued. */
  waitForSave(id: string): Promise<unknown>
}

export function createPhotoSaver(context: PhotoContext, onSaveEnd: () => void): PhotoSaver {
  const { activityStore, runWithRepository, toastStore } = context
  const fileStore = context.services.photoFileStore
  // Only one full-size image is in memory at a time.
  const runExclusive = pLimit(1)
  const attemptById = new Map<string, Promise<SaveOutcome>>()
  let resumption = Promise.resolve()
  // True at first, because the last launch may have left pending saves.
  let hasDeferredSaves = true

  function enqueueJob(job: SaveJob): Promise<SaveOutcome> {
    return runExclusive(finishSave, context, job)
  }

  function setSaving(id: string, isSaving: boolean): void {
    const otherIds = activityStore.getState().savingIds.filter((savingId) => savingId !== id)
    activityStore.setState({ savingIds: isSaving ? [...otherIds, id] : otherIds })
    if (!isSaving && otherIds.length === 0) toastStore.dismissToastByTag(DEFERRED_SAVE_TOAST_TAG)
  }

  function trackAttempt(id: string, attempt: Promise<SaveOutcome>): Promise<SaveOutcome> {
    const trackedAttempt = attempt.then((outcome) => {
      attemptById.delete(id)
      hasDeferredSaves ||= outcome === 'deferred'
      setSaving(id, outcome === 'deferred')
      onSaveEnd()
      return outcome
    })
    attemptById.set(id, trackedAttempt)
    setSaving(id, true)
    return trackedAttempt
  }

  /** Resolves to null if `operation` rejects, so that the save continues with its other files. */
  function catchFailure<Result>(name: string, operation: Promise<Result>): Promise<Result | null> {
    return operation.catch((error: unknown) => {
      reportWriteFailure(fileStore, name, error)
      return null
    })
  }

  async function saveCapture({
    manifest,
    draft,
    exposure,
  }: SavePhotoRequest): Promise<SaveOutcome> {
    const { id } = manifest.metadata
    const draftWrite = catchFailure(
      `Storing the manifest and draft of photo ${id}`,
      writeManifest(fileStore, manifest).then(() => storeDraft(context, manifest.metadata, draft))
    )
    // The move waits for nothing else, so it runs in the task in which the camera delivers.
    const still = await catchFailure(
      `Storing the still of photo ${id}`,
      exposure.then(async (deliveredStill) => {
        const { uri, rotationDegrees } = deliveredStill
        await fileStore.moveFile(uri, getStillPath(id, rotationDegrees))
        return deliveredStill
      })
    )
    if (!still) await draftWrite
    const outcome = await enqueueJob({
      manifest,
      stillRotationDegrees: still?.rotationDegrees ?? null,
      renderLivePair: still?.renderLivePair,
    })
    await Promise.allSettled([exposure.then((deliveredStill) => deliveredStill.release())])
    return outcome
  }

  async function saveImport(metadata: PhotoMetadata, jpegBytes: Uint8Array): Promise<SaveOutcome> {
    const manifest = { metadata, capture: null }
    const stillRotationDegrees = await catchFailure(
      `Storing imported photo ${metadata.id}`,
      writeManifest(fileStore, manifest)
        .then(() => fileStore.writeFile(getStillPath(metadata.id, 0), jpegBytes))
        .then(() => 0)
    )
    return enqueueJob({ manifest, stillRotationDegrees })
  }

  async function finishPendingSaves(): Promise<void> {
    if (!hasDeferredSaves) return
    const pendingSaves = await runWithRepository(() => listPendingSaves(fileStore))
    hasDeferredSaves = false
    const attempts = pendingSaves.flatMap((save) => {
      const { id } = save.manifest.metadata
      return attemptById.has(id) ? [] : trackAttempt(id, enqueueJob({ ...save, isResumed: true }))
    })
    const toast = describeWorstOutcome(await Promise.all(attempts), formatEarlierPhotos, fileStore)
    if (toast) toastStore.showToast(toast)
  }

  return {
    savePhoto: (request) => trackAttempt(request.manifest.metadata.id, saveCapture(request)),
    async importPhoto(metadata, jpegBytes) {
      // The resumption may be finishing an interrupted import of the same id.
      await resumption
      return trackAttempt(metadata.id, saveImport(metadata, jpegBytes))
    },
    resumeSaves: () =>
      (resumption = resumption.then(async () => {
        await catchFailure('Listing the pending saves', finishPendingSaves())
      })),
    waitForSave: async (id) => attemptById.get(id),
  }
}

/** The photo enters the list only after its file and its record are stored. */
async function storeDraft(
  { runWithRepository, photoList }: PhotoContext,
  metadata: PhotoMetadata,
  draft: SavePhotoRequest['draft']
): Promise<void> {
  const jpegBytes = await draft
  if (!jpegBytes) return
  await runWithRepository(async (repository) => {
    // The still can be complete before its draft is encoded.
    if (await selectPhoto(repository.database, metadata.id)) return
    photoList.insertPhoto(await writeDraft(repository, metadata, jpegBytes), { isNewCapture: true })
  })
}

function formatEarlierPhotos(photoCount: number): string {
  return photoCount === 1 ? 'One of your last photos' : `${photoCount} of your last photos`
}
