import pLimit from 'p-limit'
import {
  recordLibraryAsset,
  selectPendingCopyIds,
  selectPhoto,
  setCopyPending,
} from '@/db/photo-queries'
import type { Toast } from '@/lib/notices/toast-store'
import { ensureLibraryAsset } from './library-assets'
import { isListed } from './photo'
import type { PhotoContext } from './photo-context'
import { formatPhotoCount, LIBRARY_DENIED_TEXT } from './photo-text'
import { reportWriteFailure } from './photo-writes'

const COPY_TOAST_TAG = 'library-copy'
const DENIED_TOAST_TAG = 'library-denied'

type CopyResult = 'copied' | 'skipped' | 'failed'

/**
 * The queue is the index's `is_copy_pending` column, so it survives a kill. Each method shows its
 * own failures and never rejects.
 */
interface LibraryCopier {
  /** Copies the photos that a save or an earlier launch has queued. */
  copyPendingPhotos(): Promise<void>
  /** Copies photos at the user's request, with progress, and confirms it. */
  copyRequestedPhotos(ids: string[]): Promise<void>
  /** Ends the running request after the photo that is being copied. */
  cancelRequestedCopies(): void
}

export function createLibraryCopier(
  context: PhotoContext,
  waitForSave: (id: string) => Promise<unknown>
): LibraryCopier {
  const { activityStore, permissions, runWithRepository, services, toastStore } = context
  // Automatic and requested copies alternate, so a new photo does not wait for a long request.
  const [runCopy, runAutomaticCopies, runRequest] = [pLimit(1), pLimit(1), pLimit(1)]
  let requestedIds = new Set<string>()
  let isRequestCanceled = false
  let hasShownDeniedNotice = false

  function setPending(ids: string[], isPending: boolean): Promise<void> {
    return runWithRepository(({ database }) => setCopyPending(database, ids, isPending))
  }

  async function requestAccess(isRequested: boolean): Promise<boolean> {
    // The system shows no permission prompt over the Lock Screen.
    const needsPrompt = permissions.store.getState().photoLibrary === 'undetermined'
    const { getState, requestUnlock } = services.lockStateMonitor
    if (needsPrompt && getState().isLocked && !(isRequested && (await requestUnlock())))
      return false
    if ((await permissions.requestPermission('photoLibrary')) === 'granted') return true
    if (isRequested || !hasShownDeniedNotice) {
      hasShownDeniedNotice = true
      toastStore.showToast({
        tag: DENIED_TOAST_TAG,
        text: LIBRARY_DENIED_TEXT,
        action: { label: 'Open Settings', onPress: services.permissionService.openSystemSettings },
      })
    }
    return false
  }

  function showFailure(failedIds: string[]): void {
    const text =
      failedIds.length === 1
        ? 'A photo couldn’t be saved to Photos. It’s still in Smidge.'
        : `${formatPhotoCount(failedIds.length)} couldn’t be saved to Photos. They’re still in Smidge.`
    const action = { label: 'Try again', onPress: () => void copyRequestedPhotos(failedIds) }
    toastStore.showToast({ tag: COPY_TOAST_TAG, tone: 'error', text, action })
  }

  async function copyQueuedPhotos(): Promise<void> {
    const pendingIds = await runWithRepository(({ database }) => selectPendingCopyIds(database))
    const ids = pendingIds.filter((id) => !requestedIds.has(id))
    if (ids.length === 0) return
    if (await requestAccess(false)) {
      const failedIds: string[] = []
      for (const id of ids) {
        if ((await runCopy(copyPhoto, context, id)) === 'failed') failedIds.push(id)
      }
      if (failedIds.length > 0) showFailure(failedIds)
    }
    await setPending(ids, false)
    incrementLibraryRevision(context)
  }

  async function copyWithProgress(ids: string[]): Promise<CopyResult[]> {
    const results: CopyResult[] = []
    await Promise.all(ids.map(waitForSave))
    if (!(await requestAccess(true))) return results
    await setPending(ids, true)
    for (const id of ids) {
      if (isRequestCanceled) break
      activityStore.setState({ copyProgress: { ids, completedCount: results.length } })
      results.push(await runCopy(copyPhoto, context, id))
    }
    await setPending(ids, false)
    return results
  }

  function copyRequestedPhotos(ids: string[]): Promise<void> {
    return runRequest(async () => {
      if (ids.length === 0 || context.planStore.getState().tier === 'free') return
      toastStore.dismissToastByTag(COPY_TOAST_TAG)
      activityStore.setState({ copyProgress: { ids, completedCount: 0 } })
      requestedIds = new Set(ids)
      isRequestCanceled = false
      try {
        const results = await copyWithProgress(ids)
        const failedIds = ids.filter((_id, index) => results[index] === 'failed')
        const copiedCount = results.filter((result) => result === 'copied').length
        if (failedIds.length > 0) showFailure(failedIds)
        else if (copiedCount > 0) toastStore.showToast(describeCopies(copiedCount, ids.length))
      } catch (error) {
        reportWriteFailure(services.photoFileStore, `Queuing ${ids.length} library copies`, error)
        showFailure(ids)
      }
      requestedIds = new Set()
      activityStore.setState({ copyProgress: null })
      incrementLibraryRevision(context)
    })
  }

  permissions.store.subscribe(({ photoLibrary }) => {
    if (photoLibrary === 'granted') toastStore.dismissToastByTag(DENIED_TOAST_TAG)
  })

  return {
    copyPendingPhotos: () =>
      runAutomaticCopies(copyQueuedPhotos).catch((error: unknown) =>
        reportWriteFailure(services.photoFileStore, 'Processing the library copy queue', error)
      ),
    copyRequestedPhotos,
    cancelRequestedCopies() {
      isRequestCanceled = true
    },
  }
}

async function copyPhoto(context: PhotoContext, id: string): Promise<CopyResult> {
  const { runWithRepository, photoList, services, activityStore, deletedIds } = context
  const isDeleted = (): boolean => deletedIds.has(id)
  try {
    const record = await runWithRepository(({ database }) => selectPhoto(database, id))
    if (!record || !isListed(record)) return 'skipped'
    // Copying the draft of a deferred save would keep the full-size photo out of the library.
    if (record.state === 'draft' && activityStore.getState().savingIds.includes(id)) return 'failed'

    const libraryAssetId = await ensureLibraryAsset(context, record, isDeleted)
    if (!libraryAssetId) return 'skipped'
    const isRecorded = await runWithRepository(async ({ database }) => {
      if (isDeleted()) return false
      await recordLibraryAsset(database, id, libraryAssetId)
      photoList.updatePhoto({ ...record, libraryAssetId })
      return true
    })
    if (isRecorded) return 'copied'
    if (libraryAssetId !== record.libraryAssetId) await withdrawAsset(context, libraryAssetId)
    return 'skipped'
  } catch (error) {
    if (isDeleted()) return 'skipped'
    reportWriteFailure(services.photoFileStore, `Copying photo ${id}`, error)
    return 'failed'
  }
}

/** The photo was deleted during `addAsset`, after a dialog said that it had no library copy. */
async function withdrawAsset(
  { services: { photoLibrary }, toastStore }: PhotoContext,
  assetId: string
): Promise<void> {
  await Promise.allSettled([photoLibrary.deleteAssets([assetId])])
  if (!(await photoLibrary.hasAsset(assetId))) return
  toastStore.showToast({ text: 'The photo you deleted had just reached Photos. That copy stays.' })
}

function describeCopies(copiedCount: number, requestedCount: number): Toast {
  const text =
    requestedCount === 1 ? 'Saved to Photos.' : `Saved ${formatPhotoCount(copiedCount)} to Photos.`
  return { tag: COPY_TOAST_TAG, tone: 'success', text }
}

function incrementLibraryRevision({ activityStore }: PhotoContext): void {
  activityStore.setState(({ libraryRevision }) => ({ libraryRevision: libraryRevision + 1 }))
}
