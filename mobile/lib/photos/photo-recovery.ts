import {
  hasPhotoRecords,
  insertRecoveredPhotos,
  selectDeletingPhotoIds,
  selectPhoto,
  upsertPhoto,
  type RecoveredPhoto,
} from '@/db/photo-queries'
import type { StoredFile } from '@/lib/services/photos'
import { readImageSize } from '@/lib/stills/still-edit'
import { listPendingSaves } from './pending-saves'
import { DRAFT_DIRECTORY, getPhotoPaths, isValidPhotoId, ORIGINAL_DIRECTORY } from './photo'
import { erasePhotos, reportWriteFailure, type PhotoRepository } from './photo-writes'

/**
 * Makes the index agree with the files after a kill. It lists the originals only to rebuild a lost
 * index, so its cost does not grow with the number of photo files.
 */
export async function recoverPhotos(repository: PhotoRepository): Promise<void> {
  const { database, fileStore } = repository
  // `finishSave` completes these, with the metadata of their manifests and their library copies.
  const pendingIds = (await listPendingSaves(fileStore)).map(({ manifest }) => manifest.metadata.id)
  const hasNoPendingSave = ({ id }: RecoveredPhoto): boolean => !pendingIds.includes(id)

  if (!(await hasPhotoRecords(database))) {
    const files = await fileStore.listFiles(ORIGINAL_DIRECTORY)
    const originals = createRecoveredPhotos(files, 'complete')
    await insertRecoveredPhotos(database, originals.filter(hasNoPendingSave))
  }

  // A failed operation affects no other photo, and the next launch repeats it.
  function reportFailure(error: unknown): void {
    reportWriteFailure(fileStore, 'Recovering a draft or a deletion', error)
  }

  await erasePhotos(repository, await selectDeletingPhotoIds(database)).catch(reportFailure)
  const drafts = createRecoveredPhotos(await fileStore.listFiles(DRAFT_DIRECTORY), 'draft')
  await insertRecoveredPhotos(database, drafts).catch(reportFailure)
  for (const { id } of drafts.filter(hasNoPendingSave)) {
    await recoverDraft(repository, id).catch(reportFailure)
  }
}

/** A draft without an original is the only copy of its photo, so it is kept. */
async function recoverDraft({ database, fileStore }: PhotoRepository, id: string): Promise<void> {
  const paths = getPhotoPaths(id)
  if (!(await fileStore.hasFile(paths.original))) return
  const size = readImageSize(await fileStore.readFile(paths.original))
  if (!size) return

  const record = await selectPhoto(database, id)
  if (!record) return
  if (record.state === 'draft') {
    const isLive = await fileStore.hasFile(paths.movie)
    await upsertPhoto(database, { ...record, ...size, isLive, state: 'complete' })
  }
  await fileStore.deleteFile(paths.draft)
}

function createRecoveredPhotos(
  files: StoredFile[],
  state: RecoveredPhoto['state']
): RecoveredPhoto[] {
  const fileNames = new Set(files.map((file) => file.name))
  return files.flatMap(({ name, modifiedAtMs }) => {
    const id = name.slice(0, -'.jpg'.length)
    if (!name.endsWith('.jpg') || !isValidPhotoId(id)) return []
    return { id, state, createdAtMs: modifiedAtMs, isLive: fileNames.has(`${id}.mov`) }
  })
}
