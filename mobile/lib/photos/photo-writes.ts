import { markPhotosDeleted, markPhotosDeleting, upsertPhoto } from '@/db/photo-queries'
import type { PhotoMetadata, PhotoRecord } from '@/db/photo-record'
import type { SqlDatabase } from '@/db/sql-database'
import type { PhotoFileStore } from '@/lib/services/photos'
import { readImageSize } from '@/lib/stills/still-edit'
import type { RenderedPhoto } from '@/lib/stills/still-renderer'
import { getPhotoPaths } from './photo'

const MAX_PHOTO_BYTES = 50_000_000
const ERASE_BATCH_SIZE = 25

/** The photo files and their index. */
export interface PhotoRepository {
  database: SqlDatabase
  fileStore: PhotoFileStore
}

export async function writeDraft(
  { database, fileStore }: PhotoRepository,
  metadata: PhotoMetadata,
  jpegBytes: Uint8Array
): Promise<PhotoRecord> {
  const record = createRecord(metadata, 'draft', jpegBytes)
  const { draft } = getPhotoPaths(record.id)
  await deleteFilesOnError(fileStore, [draft], async () => {
    await fileStore.writeFile(draft, jpegBytes)
    await upsertPhoto(database, record)
  })
  return record
}

/** One statement completes the record and queues its library copy, so the two are atomic. */
export async function writeCompletePhoto(
  { database, fileStore }: PhotoRepository,
  metadata: PhotoMetadata,
  { jpegBytes, thumbnailJpegBytes, movieBytes, filterId }: RenderedPhoto,
  isCopyPending: boolean
): Promise<PhotoRecord> {
  const isLive = Boolean(movieBytes)
  const record = { ...createRecord(metadata, 'complete', jpegBytes), filterId, isLive }
  const { original, thumbnail, movie } = getPhotoPaths(record.id)
  // The original is last, so that recovery can take its presence as proof of the other files.
  const bytesByPath = {
    [movie]: movieBytes,
    [thumbnail]: thumbnailJpegBytes,
    [original]: jpegBytes,
  }
  await deleteFilesOnError(fileStore, Object.keys(bytesByPath), async () => {
    for (const [path, bytes] of Object.entries(bytesByPath)) {
      // An interrupted attempt can have left a file that this one does not have.
      if (bytes) await fileStore.writeFile(path, bytes)
      else await fileStore.deleteFile(path)
    }
    await upsertPhoto(database, record, isCopyPending)
  })
  return record
}

/** Records the deletion durably, after which `erasePhotos` or the next launch completes it. */
export async function beginDeletion(
  { database, fileStore }: PhotoRepository,
  ids: string[]
): Promise<void> {
  try {
    await markPhotosDeleting(database, ids)
  } catch (error) {
    if (!isDiskFull(fileStore)) throw error
    // SQLite needs space for its journal, and deleting a photo is how the user frees some.
    await deleteFiles(fileStore, listPhotoPaths(ids))
    await markPhotosDeleting(database, ids)
  }
}

export async function erasePhotos(
  { database, fileStore }: PhotoRepository,
  ids: string[]
): Promise<void> {
  // A phone deletes files synchronously, and the index write between batches yields the thread.
  for (let index = 0; index < ids.length; index += ERASE_BATCH_SIZE) {
    const batchIds = ids.slice(index, index + ERASE_BATCH_SIZE)
    await deleteFiles(fileStore, listPhotoPaths(batchIds))
    await markPhotosDeleted(database, batchIds)
  }
}

/** Out-of-space errors differ by platform, so a failed write is classified by the free space. */
export function isDiskFull(fileStore: PhotoFileStore): boolean {
  return fileStore.getAvailableBytes() < MAX_PHOTO_BYTES
}

/** A full disk is an expected state with its own message, so it is not logged. */
export function reportWriteFailure(
  fileStore: PhotoFileStore,
  operationName: string,
  error: unknown
): void {
  if (!isDiskFull(fileStore)) console.error(`${operationName} failed`, error)
}

function listPhotoPaths(ids: string[]): string[] {
  return ids.flatMap((id) => Object.values(getPhotoPaths(id)))
}

function createRecord(
  metadata: PhotoMetadata,
  state: PhotoRecord['state'],
  jpegBytes: Uint8Array
): PhotoRecord {
  const size = readImageSize(jpegBytes)
  if (!size) throw new Error(`jpegBytes (${jpegBytes.length} bytes) has no image header`)
  return { ...metadata, ...size, state, isLive: false, libraryAssetId: null }
}

async function deleteFilesOnError(
  fileStore: PhotoFileStore,
  paths: string[],
  writeFiles: () => Promise<void>
): Promise<void> {
  try {
    await writeFiles()
  } catch (error) {
    await Promise.allSettled([deleteFiles(fileStore, paths)])
    throw error
  }
}

async function deleteFiles(fileStore: PhotoFileStore, paths: string[]): Promise<void> {
  for (const path of paths) await fileStore.deleteFile(path)
}
