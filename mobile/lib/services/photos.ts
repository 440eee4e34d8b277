import type { PixelSize } from '@smidge/core/geometry/types'
import type { ComponentType } from 'react'

/** `PhotoFileStore.openStore` empties it. */
export const TEMPORARY_DIRECTORY = 'photos/temporary'

export interface StoredFile {
  name: string
  modifiedAtMs: number
}

/** The app's photo files. Every path is relative to the documents directory. */
export interface PhotoFileStore {
  /** Precedes every other call of a launch, and deletes the temporary files of failed writes. */
  openStore(): Promise<void>
  /** Valid for this launch only. The file need not exist. */
  getFileUri(path: string): string
  /** Atomic: `path` never holds a part of `bytes`. Creates missing directories. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>
  /** Atomically moves a cache file to `path`. Calls need no free space and resolve in order. */
  moveFile(sourceUri: string, path: string): Promise<void>
  readFile(path: string): Promise<Uint8Array>
  hasFile(path: string): Promise<boolean>
  /** Resolves if the file does not exist. */
  deleteFile(path: string): Promise<void>
  /** Returns an empty list if the directory does not exist. */
  listFiles(directoryPath: string): Promise<StoredFile[]>
  getAvailableBytes(): number
}

export interface PhotoUris {
  imageUri: string
  /** The paired movie of a Live Photo. */
  movieUri: string | null
}

/** What identifies the asset that was made from a photo's file. */
export interface AssetQuery extends PixelSize {
  fileName: string
  createdAt: Date
}

/** The system photo library. Every method needs the `photoLibrary` permission. */
export interface PhotoLibrary {
  /** Copies the files into the library, dated by the image's EXIF, and returns the asset id. */
  addAsset(uris: PhotoUris): Promise<string>
  /** False also for an asset that limited library access hides from the app. */
  hasAsset(assetId: string): Promise<boolean>
  findAsset(query: AssetQuery): Promise<string | null>
  /** Shows one system confirmation for all of `assetIds`. */
  deleteAssets(assetIds: string[]): Promise<'accepted' | 'refused'>
}

export interface ShareService {
  /** Opens the system share sheet. Canceling the sheet is not an error. */
  sharePhoto(uris: PhotoUris): Promise<void>
}

export interface LivePhotoPlayerProps {
  photoUri: string
  pairedVideoUri: string
  /** The movie starts from its beginning each time this becomes true. */
  isPlaying: boolean
  /** Called when the movie has played to its end or cannot be played. */
  onPlaybackEnd(): void
}

export interface LivePhotoService {
  /** Fits the movie inside its parent. It takes no touches and draws nothing unless `isPlaying`. */
  PlayerView: ComponentType<LivePhotoPlayerProps>
}

interface AttachmentFile {
  /** For display. Valid for this launch only. */
  uri: string
  /** A multipart file part that `Services.fetch` accepts. */
  blob: Blob
}

export interface AttachmentFormat {
  maxLongEdgePx: number
  /** In (0, 1]. */
  jpegQuality: number
}

/** The photos of unsent support messages. Each is a copy, so it outlives its original. */
export interface AttachmentStore {
  /** Encodes the pixels of `sourceUri` as a new JPEG, which has none of the source's metadata. */
  copyImage(id: string, sourceUri: string, format: AttachmentFormat): Promise<void>
  /** Resolves to null if the file does not exist. */
  openFile(id: string): Promise<AttachmentFile | null>
  deleteFile(id: string): Promise<void>
  listIds(): Promise<string[]>
}
