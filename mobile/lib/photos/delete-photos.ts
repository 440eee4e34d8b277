import { selectLibraryAssetIds } from '@/db/photo-queries'
import type { Toast } from '@/lib/notices/toast-store'
import type { PhotoLibrary } from '@/lib/services/photos'
import type { PhotoContext } from './photo-context'
import { beginDeletion, erasePhotos } from './photo-writes'

const DELETION_TOAST_TAG = 'photo-deletion'

/**
 * Deletes all of `ids` or none, and resolves to whether they are gone. A refusal or a failure is
 * shown. It does not wait for a running save, which finds the record deleted and stores nothing.
 */
export async function deletePhotos(context: PhotoContext, ids: string[]): Promise<boolean> {
  const { services, toastStore, deletedIds } = context
  const showToast = (toast: Toast): void =>
    toastStore.showToast({ ...toast, tag: DELETION_TOAST_TAG })
  const isDeleted = (): boolean => ids.every((id) => deletedIds.has(id))
  const erasedAssetIds = new Set<string>()
  toastStore.dismissToastByTag(DELETION_TOAST_TAG)

  try {
    // A copy that finishes during the system's confirmation makes a further iteration necessary.
    while (!isDeleted()) {
      const assetIds = await deleteUnlessMirrored(context, ids, erasedAssetIds)
      const failureToast = await deleteLibraryAssets(services.photoLibrary, assetIds)
      if (failureToast) {
        showToast(failureToast)
        break
      }
      for (const assetId of assetIds) erasedAssetIds.add(assetId)
    }
  } catch (error) {
    console.error(`Deleting photos ${ids.join(', ')} failed`, error)
    const subject = ids.length === 1 ? 'That photo' : 'Those photos'
    const text = `${subject} couldn’t be deleted from Smidge. Please try again.`
    if (!isDeleted()) showToast({ tone: 'error', text })
  }
  return isDeleted()
}

/** Without library access the mode is `appOnly`. */
export function isDeletionMirrored({
  settingsStore,
  permissions,
}: Pick<PhotoContext, 'settingsStore' | 'permissions'>): boolean {
  return (
    settingsStore.getState().syncMode === 'mirrorDeletes' &&
    permissions.store.getState().photoLibrary === 'granted'
  )
}

/** Resolves to the library assets that must be deleted first, or deletes the photos if none must. */
function deleteUnlessMirrored(
  context: PhotoContext,
  ids: string[],
  erasedAssetIds: Set<string>
): Promise<string[]> {
  const { runWithRepository, photoList, deletedIds } = context
  return runWithRepository(async (repository) => {
    const listedIds = ids.filter((id) => !deletedIds.has(id))
    if (isDeletionMirrored(context)) {
      const assetIds = await selectLibraryAssetIds(repository.database, listedIds)
      const remainingAssetIds = assetIds.filter((assetId) => !erasedAssetIds.has(assetId))
      if (remainingAssetIds.length > 0) return remainingAssetIds
    }
    await beginDeletion(repository, listedIds)
    for (const id of listedIds) deletedIds.add(id)
    photoList.removePhotos(listedIds)
    await erasePhotos(repository, listedIds)
    return []
  })
}

/** Resolves to null once none of the assets exists, and otherwise to the message to show. */
async function deleteLibraryAssets(
  photoLibrary: PhotoLibrary,
  assetIds: string[]
): Promise<Toast | null> {
  // On Android, `deleteAssets` opens the confirmation without checking that the assets exist.
  const existingIds = await filterExistingAssets(photoLibrary, assetIds)
  if (existingIds.length === 0) return null
  if ((await photoLibrary.deleteAssets(existingIds)) === 'refused') {
    return { text: 'Nothing was deleted from Smidge or Photos.' }
  }
  const keptCount = (await filterExistingAssets(photoLibrary, existingIds)).length
  const copies = keptCount === 1 ? 'a copy' : `${keptCount} copies`
  const text = `Photos didn’t delete ${copies}, so nothing was deleted from Smidge. Please try again.`
  return keptCount === 0 ? null : { tone: 'error', text }
}

async function filterExistingAssets(
  photoLibrary: PhotoLibrary,
  assetIds: string[]
): Promise<string[]> {
  const results = await Promise.all(assetIds.map((assetId) => photoLibrary.hasAsset(assetId)))
  return assetIds.filter((_assetId, index) => results[index])
}
