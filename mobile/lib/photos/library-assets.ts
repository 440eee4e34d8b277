import type { PhotoRecord } from '@/db/photo-record'
import { TEMPORARY_DIRECTORY } from '@/lib/services/photos'
import { addCaptureTime, hasCaptureTime, readExif, replaceExif } from '@/lib/stills/exif'
import { getPhotoPaths, resolvePhotoUris } from './photo'
import type { PhotoDependencies } from './photo-context'

/** `unknown` means that a copy was made, but the library cannot be asked whether it remains. */
export type LibraryStatus = 'present' | 'absent' | 'unknown'

export function isAutomaticCopyEnabled({ planStore, settingsStore }: PhotoDependencies): boolean {
  return planStore.getState().tier !== 'free' && settingsStore.getState().saveToLibraryEnabled
}

/** Asks the library, because the user can delete a copy there at any time. Never rejects. */
export async function getLibraryStatus(
  { services, permissions }: Pick<PhotoDependencies, 'services' | 'permissions'>,
  libraryAssetId: string | null
): Promise<LibraryStatus> {
  if (libraryAssetId === null) return 'absent'
  if (permissions.store.getState().photoLibrary !== 'granted') return 'unknown'
  try {
    return (await services.photoLibrary.hasAsset(libraryAssetId)) ? 'present' : 'absent'
  } catch (error) {
    console.error(`Looking up library asset ${libraryAssetId} failed`, error)
    return 'unknown'
  }
}

/** Resolves to the id of the photo's copy, which it creates only if the library has none. */
export async function ensureLibraryAsset(
  dependencies: PhotoDependencies,
  record: PhotoRecord,
  isCanceled: () => boolean
): Promise<string | null> {
  const { photoLibrary, photoFileStore } = dependencies.services
  const { id, libraryAssetId, createdAt, width, height } = record
  if (libraryAssetId && (await photoLibrary.hasAsset(libraryAssetId))) return libraryAssetId
  // A kill between `addAsset` and the index write leaves an asset whose id was never stored.
  const fileName = `${id}.jpg`
  const foundAssetId = await photoLibrary.findAsset({ fileName, createdAt, width, height })
  if (foundAssetId) return foundAssetId

  const { localUri, movieUri } = resolvePhotoUris(record, photoFileStore)
  const datedPath = await writeDatedCopy(dependencies, record, fileName)
  const imageUri = datedPath ? photoFileStore.getFileUri(datedPath) : localUri
  try {
    return isCanceled() ? null : await photoLibrary.addAsset({ imageUri, movieUri })
  } finally {
    if (datedPath) await photoFileStore.deleteFile(datedPath)
  }
}

/**
 * The library dates an asset by its EXIF, which drafts and photos from before `utcOffsetMinutes`
 * lack. Resolves to the path of a temporary copy that has it, or to null if the photo needs none.
 */
async function writeDatedCopy(
  { services: { photoFileStore } }: PhotoDependencies,
  record: PhotoRecord,
  fileName: string
): Promise<string | null> {
  const isDraft = record.state === 'draft'
  if (!isDraft && record.utcOffsetMinutes !== null) return null
  const { draft, original } = getPhotoPaths(record.id)
  const jpegBytes = await photoFileStore.readFile(isDraft ? draft : original)
  // The existing tags stay, because a maker note pairs a Live Photo with its movie.
  const exif = readExif(jpegBytes)
  if (hasCaptureTime(exif)) return null
  const path = `${TEMPORARY_DIRECTORY}/${fileName}`
  await photoFileStore.writeFile(path, replaceExif(jpegBytes, addCaptureTime(exif, record)))
  return path
}
