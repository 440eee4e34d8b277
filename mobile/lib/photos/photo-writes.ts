import type { PixelSize } from '@smidge/core/geometry/types'
import { imageDimensionsFromData } from 'image-dimensions'
import { markPhotoDeleted, upsertPhoto } from '@/db/photo-queries'
import type { PhotoMetadata, PhotoRecord } from '@/db/photo-record'
import type { SqlDatabase } from '@/db/sql-database'
import type { PhotoFiles, PhotoFileStore } from '@/lib/services/photos'
import { getPhotoPaths } from './photo-paths'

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

export async function writeCompletePhoto(
  { database, fileStore }: PhotoRepository,
  metadata: PhotoMetadata,
  { jpegBytes, thumbnailJpegBytes, movieBytes }: PhotoFiles
): Promise<PhotoRecord> {
  const record = { ...createRecord(metadata, 'complete', jpegBytes), isLive: Boolean(movieBytes) }
  const { original, thumbnail, movie } = getPhotoPaths(record.id)
  await deleteFilesOnError(fileStore, [original, thumbnail, movie], async () => {
    if (movieBytes) await fileStore.writeFile(movie, movieBytes)
    await fileStore.writeFile(thumbnail, thumbnailJpegBytes)
    // Written last, so that recovery can take its presence as proof of the other files.
    await fileStore.writeFile(original, jpegBytes)
    await upsertPhoto(database, record)
  })
  return record
}

/** Records the deletion durably, after which `erasePhoto` or the next launch completes it. */
export async function beginDeletion(
  { database, fileStore }: PhotoRepository,
  record: PhotoRecord
): Promise<void> {
  const deletingRecord: PhotoRecord = { ...record, state: 'deleting' }
  try {
    await upsertPhoto(database, deletingRecord)
  } catch (error) {
    if (!isDiskFull(fileStore)) throw error
    // SQLite needs space for its journal, and deleting a photo is how the user frees some.
    await deleteFiles(fileStore, Object.values(getPhotoPaths(record.id)))
    await upsertPhoto(database, deletingRecord)
  }
}

export async function erasePhoto(
  { database, fileStore }: PhotoRepository,
  id: string
): Promise<void> {
  await deleteFiles(fileStore, Object.values(getPhotoPaths(id)))
  await markPhotoDeleted(database, id)
}

/** Out-of-space errors differ by platform, so a failed write is classified by the free space. */
export function isDiskFull(fileStore: PhotoFileStore): boolean {
  const largestPhotoBytes = 50_000_000
  return fileStore.getAvailableBytes() < largestPhotoBytes
}

export function readImageSize(imageBytes: Uint8Array): PixelSize | null {
  const dimensions = imageDimensionsFromData(imageBytes)
  return dimensions ? { width: dimensions.width, height: dimensions.height } : null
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
