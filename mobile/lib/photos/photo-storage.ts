import { createStore, type StoreApi } from 'zustand'
import { countUncopiedPhotos, selectUncopiedPhotoIds } from '@/db/photo-queries'
import type { SqlDatabase } from '@/db/sql-database'
import { deletePhotos } from './delete-photos'
import { createLibraryCopier } from './library-copier'
import { LIBRARY_OFFER_TOAST_TAG, watchLibraryOffer, type UncopiedPhotos } from './library-offer'
import type { PhotoActivity, PhotoContext, PhotoDependencies } from './photo-context'
import { createPhotoList, type PhotoList } from './photo-list'
import { createPhotoSaver, type PhotoSaver } from './photo-saver'
import { createRepositoryQueue } from './repository-queue'
import { isPhotoSaved } from './save-outcome'

const SHARE_TOAST_TAG = 'photo-share'

/** No command rejects. One that takes ids ignores those that are not visible when it is called. */
export interface PhotoStorage
  extends
    Pick<PhotoList, 'store' | 'loadNextPage' | 'loadAllPages' | 'loadPagesThrough'>,
    Pick<PhotoSaver, 'savePhoto' | 'importPhoto'>,
    UncopiedPhotos {
  activityStore: StoreApi<PhotoActivity>
  /** Resolves to whether the photos are gone. */
  deletePhotos(ids: string[]): Promise<boolean>
  sharePhoto(id: string): Promise<void>
  /** Copies each photo that the library does not hold. */
  copyToLibrary(ids: string[]): Promise<void>
  cancelLibraryCopies(): void
  /** Resolves when the automatic copies of the photos saved so far have ended. */
  waitForLibraryCopies(): Promise<void>
}

/** Returns at once and opens the index in the background, so the launch never waits for it. */
export function createPhotoStorage(dependencies: PhotoDependencies): PhotoStorage {
  const { services, openDatabase, toastStore } = dependencies
  const runWithRepository = createRepositoryQueue(openDatabase, services.photoFileStore)
  const photoList = createPhotoList(runWithRepository, services)
  const activityStore = createStore<PhotoActivity>(() => ({
    savingIds: [],
    copyProgress: null,
    libraryRevision: 0,
  }))
  const deletedIds = new Set<string>()
  const context = { ...dependencies, activityStore, deletedIds, photoList, runWithRepository }
  const saver = createPhotoSaver(context, () => void copier.copyPendingPhotos())
  const copier = createLibraryCopier(context, saver.waitForSave)

  /** Resolves to `defaultResult` while the phone is locked. The list reports an unreadable index. */
  async function queryIndex<Result>(
    runQuery: (database: SqlDatabase) => Promise<Result>,
    defaultResult: Result
  ): Promise<Result> {
    if (services.lockStateMonitor.getState().isLocked) return defaultResult
    return runWithRepository(({ database }) => runQuery(database)).catch(() => defaultResult)
  }

  function copyPhotos(ids: string[]): Promise<void> {
    toastStore.dismissToastByTag(LIBRARY_OFFER_TOAST_TAG)
    return copier.copyRequestedPhotos(ids)
  }

  const getSavingIds = (): string[] => activityStore.getState().savingIds
  const uncopiedPhotos: UncopiedPhotos = {
    countUncopiedPhotos: () =>
      queryIndex((database) => countUncopiedPhotos(database, getSavingIds()), 0),
    copyUncopiedPhotos: () =>
      queryIndex((database) => selectUncopiedPhotoIds(database, getSavingIds()), []).then(
        copyPhotos
      ),
  }

  void saver.resumeSaves().then(() => {
    void copier.copyPendingPhotos()
    void watchLibraryOffer(dependencies, uncopiedPhotos)
  })
  // Free space may have increased in the background, so deferred saves are retried.
  services.foregroundMonitor.subscribe(({ isForeground }) => {
    if (isForeground) void saver.resumeSaves()
  })

  return {
    ...uncopiedPhotos,
    activityStore,
    store: photoList.store,
    loadNextPage: photoList.loadNextPage,
    loadAllPages: photoList.loadAllPages,
    loadPagesThrough: photoList.loadPagesThrough,
    importPhoto: saver.importPhoto,
    async savePhoto(request) {
      const outcome = await saver.savePhoto(request)
      if (isPhotoSaved(outcome)) void saver.resumeSaves()
      return outcome
    },
    async deletePhotos(ids) {
      const visibleIds = photoList.filterVisibleIds(ids)
      if (visibleIds.length === 0 || !(await deletePhotos(context, visibleIds))) return false
      // The deletion invalidates the photo count in the offer's text.
      toastStore.dismissToastByTag(LIBRARY_OFFER_TOAST_TAG)
      void saver.resumeSaves()
      return true
    },
    // The oldest photo comes first, so that the library receives them in capture order.
    copyToLibrary: (ids) => copyPhotos(photoList.filterVisibleIds(ids).reverse()),
    cancelLibraryCopies: copier.cancelRequestedCopies,
    waitForLibraryCopies: copier.copyPendingPhotos,
    async sharePhoto(id) {
      await saver.waitForSave(id)
      await sharePhoto(context, id)
    },
  }
}

async function sharePhoto(
  { photoList, services: { lockStateMonitor, shareService }, toastStore }: PhotoContext,
  id: string
): Promise<void> {
  const photo = photoList.findPhoto(id)
  if (!photo) return
  toastStore.dismissToastByTag(SHARE_TOAST_TAG)
  try {
    // The share sheet shows the owner's contacts and apps.
    if (lockStateMonitor.getState().isLocked && !(await lockStateMonitor.requestUnlock())) return
    await shareService.sharePhoto({ imageUri: photo.localUri, movieUri: photo.movieUri })
  } catch (error) {
    console.error(`Sharing photo ${id} failed`, error)
    const text = 'That photo couldn’t be shared. Please try again.'
    toastStore.showToast({ tag: SHARE_TOAST_TAG, tone: 'error', text })
  }
}
