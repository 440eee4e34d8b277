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
