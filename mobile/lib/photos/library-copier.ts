import pLimit from 'p-limit'
import { selectPhoto, upsertPhoto } from '@/db/photo-queries'
import type { PhotoContext } from './photo-context'
import { resolvePhotoUris } from './photo-paths'
import { LIBRARY_DENIED_TEXT } from './photo-text'
import { isDiskFull } from './photo-writes'

/** Each method shows its own failures and never rejects. */
export interface LibraryCopier {
  /** Copies a photo that has just been saved, if the tier and the settings ask for it. */
  copyNewPhoto(id: string): Promise<void>
  /** Copies a photo at the user's request, and confirms it. */
  copyRequestedPhoto(id: string): Promise<void>
}

export function createLibraryCopier(context: PhotoContext): LibraryCopier {
  const { services, permissions, settingsStore, planStore, toastStore } = context
  // One at a time, so that a burst shows one permission prompt and keeps its order in the library.
  const runExclusive = pLimit(1)
  let hasShownDeniedNotice = false

  async function copyPhoto(id: string, isRequested: boolean): Promise<void> {
    if (planStore.getState().tier === 'free') return
    try {
      if ((await permissions.requestPermission('photoLibrary')) === 'granted') {
        await addLibraryAsset(context, id)
        if (isRequested) toastStore.showToast({ tone: 'success', text: 'Saved to Photos.' })
      } else if (isRequested || !hasShownDeniedNotice) {
        hasShownDeniedNotice = true
        toastStore.showToast({
          text: LIBRARY_DENIED_TEXT,
          action: {
            label: 'Open Settings',
            onPress: services.permissionService.openSystemSettings,
          },
        })
      }
    } catch (error) {
      if (!isDiskFull(services.photoFileStore)) console.error(`Copying photo ${id} failed`, error)
      toastStore.showToast({
        tone: 'error',
        text: 'That photo is safe in Smidge, but it couldn’t be saved to Photos. Open it to try again.',
      })
    }
  }

  return {
    async copyNewPhoto(id) {
      if (!settingsStore.getState().saveToLibraryEnabled) return
      // The system shows no permission prompt over the Lock Screen.
      const needsPrompt = permissions.store.getState().photoLibrary === 'undetermined'
      if (needsPrompt && services.lockStateMonitor.getState().isLocked) return
      await runExclusive(copyPhoto, id, false)
    },
    async copyRequestedPhoto(id) {
      if (context.photoList.findPhoto(id)) await runExclusive(copyPhoto, id, true)
    },
  }
}

async function addLibraryAsset(
  { runWithRepository, photoList, services }: PhotoContext,
  id: string
): Promise<void> {
  const record = await runWithRepository(({ database }) => selectPhoto(database, id))
  if (!record || record.libraryAssetId) return
  const { localUri, movieUri } = resolvePhotoUris(record, services.photoFileStore)
  const libraryAssetId = await services.photoLibrary.addAsset({ imageUri: localUri, movieUri })
  await runWithRepository(async ({ database }) => {
    await upsertPhoto(database, { ...record, libraryAssetId })
    photoList.updatePhoto({ ...record, libraryAssetId })
  })
}
