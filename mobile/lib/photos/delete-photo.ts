import type { Photo } from './photo'
import type { PhotoContext } from './photo-context'
import { beginDeletion, erasePhoto } from './photo-writes'

/** Resolves to whether the photo is gone. A refusal or a failure is shown. */
export async function deletePhoto(context: PhotoContext, id: string): Promise<boolean> {
  const { photoList, runWithRepository, services, toastStore } = context
  const photo = photoList.findPhoto(id)
  if (!photo) return false

  let isDeleted = false
  try {
    const assetId = getMirroredAssetId(context, photo)
    if (assetId && (await services.photoLibrary.deleteAsset(assetId)) === 'refused') {
      toastStore.showToast({
        text: 'Nothing was deleted. The photo is still in Smidge and Photos.',
      })
      return false
    }
    await runWithRepository(async (repository) => {
      await beginDeletion(repository, photo)
      isDeleted = true
      photoList.removePhoto(id)
      await erasePhoto(repository, id)
    })
  } catch (error) {
    console.error(`Deleting photo ${id} failed`, error)
    const text = 'That photo couldn’t be deleted. Please try again.'
    if (!isDeleted) toastStore.showToast({ tone: 'error', text })
  }
  return isDeleted
}

/** The library asset that is deleted with `photo`. Without library access the mode is `appOnly`. */
export function getMirroredAssetId(
  { settingsStore, permissions }: Pick<PhotoContext, 'settingsStore' | 'permissions'>,
  photo: Photo
): string | null {
  const isMirrored =
    settingsStore.getState().syncMode === 'mirrorDeletes' &&
    permissions.store.getState().photoLibrary === 'granted'
  return isMirrored ? photo.libraryAssetId : null
}
