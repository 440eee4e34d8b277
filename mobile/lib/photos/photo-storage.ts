import { deletePhoto } from './delete-photo'
import { createLibraryCopier } from './library-copier'
import type { SavePhotoRequest } from './photo'
import type { PhotoContext, PhotoDependencies } from './photo-context'
import { createPhotoList, type PhotoList } from './photo-list'
import { createRepositoryQueue } from './repository-queue'
import { savePhoto } from './save-photo'

/** No command rejects: each shows its own failure. Commands on one photo run in call order. */
export interface PhotoStorage extends Pick<
  PhotoList,
  'store' | 'loadNextPage' | 'loadPagesThrough'
> {
  /** Resolves to whether the full-size photo is stored. A repeated `metadata.id` stores nothing. */
  savePhoto(request: SavePhotoRequest): Promise<boolean>
  /** Resolves to whether the photo is gone. */
  deletePhoto(id: string): Promise<boolean>
  sharePhoto(id: string): Promise<void>
  copyToLibrary(id: string): Promise<void>
}

/** Returns at once and opens the index in the background, so the launch never waits for it. */
export function createPhotoStorage(dependencies: PhotoDependencies): PhotoStorage {
  const { services, openDatabase } = dependencies
  const runWithRepository = createRepositoryQueue(openDatabase, services.photoFileStore)
  const photoList = createPhotoList(runWithRepository, services)
  const context: PhotoContext = { ...dependencies, photoList, runWithRepository }
  const libraryCopier = createLibraryCopier(context)
  const lastCommandById = new Map<string, Promise<unknown>>()

  async function enqueueCommand<Result>(
    id: string,
    runCommand: () => Promise<Result>
  ): Promise<Result> {
    const command = Promise.allSettled([lastCommandById.get(id)]).then(runCommand)
    lastCommandById.set(id, command)
    try {
      return await command
    } finally {
      if (lastCommandById.get(id) === command) lastCommandById.delete(id)
    }
  }

  return {
    store: photoList.store,
    loadNextPage: photoList.loadNextPage,
    loadPagesThrough: photoList.loadPagesThrough,
    async savePhoto(request) {
      const { id } = request.metadata
      const saveResult = enqueueCommand(id, () => savePhoto(context, request))
      // Not awaited, because the copy can wait for a permission prompt.
      void enqueueCommand(id, async () => {
        if ((await saveResult) === 'saved') await libraryCopier.copyNewPhoto(id)
      })
      return (await saveResult) !== 'failed'
    },
    deletePhoto: (id) => enqueueCommand(id, () => deletePhoto(context, id)),
    copyToLibrary: (id) => enqueueCommand(id, () => libraryCopier.copyRequestedPhoto(id)),
    async sharePhoto(id) {
      // Waits for the full-size file, but an open share sheet blocks no later command.
      await lastCommandById.get(id)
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
  try {
    // The share sheet shows the owner's contacts and apps.
    if (lockStateMonitor.getState().isLocked && !(await lockStateMonitor.requestUnlock())) return
    await shareService.sharePhoto({ imageUri: photo.localUri, movieUri: photo.movieUri })
  } catch (error) {
    console.error(`Sharing photo ${id} failed`, error)
    toastStore.showToast({
      tone: 'error',
      text: 'That photo couldn’t be shared. Please try again.',
    })
  }
}
