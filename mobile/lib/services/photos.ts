import type { ComponentType } from 'react'

export interface PhotoFiles {
  jpegBytes: Uint8Array
  thumbnailJpegBytes: Uint8Array
  /** The movie of a Live Photo. */
  movieBytes?: Uint8Array
}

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

/** `missing` also covers an asset that limited library access hides from the app. */
export type AssetDeletionResult = 'deleted' | 'refused' | 'missing'

/** The system photo library. Both methods need the `photoLibrary` permission. */
export interface PhotoLibrary {
  /** Copies the files into the library and returns the asset id. */
  addAsset(uris: PhotoUris): Promise<string>
  /** Shows the system's confirmation, unless the asset is missing. */
  deleteAsset(assetId: string): Promise<AssetDeletionResult>
}

export interface ShareService {
  /** Opens the system share sheet. Cancelling the sheet is not an error. */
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
