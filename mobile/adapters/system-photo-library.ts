import { Asset, AssetField, Query, type AssetMetadata } from 'expo-media-library'
import type { AssetQuery, PhotoLibrary } from '@/lib/services/photos'
import { livePhotoModule } from '@/modules/live-photo'

// expo-media-library reports a missing asset and a refusal only through its error messages.
/** `AssetNotFoundException` (iOS) and `AssetPropertyNotFoundException` (Android). */
const MISSING_PATTERN = /(Asset|Filename) not found/
/** `PHPhotosError.userCancelled`, whose localized text holds its code, and Android's message. */
const REFUSED_PATTERN = /\b3072\b|didn't grant write permission/

/** Covers a library that drops the milliseconds, and a rebuilt index that dates by file time. */
const SEARCH_RADIUS_MS = 60_000

export const systemPhotoLibrary: PhotoLibrary = {
  async addAsset({ imageUri, movieUri }) {
    // expo-media-library cannot save a still and its movie as one asset.
    if (movieUri && livePhotoModule) return livePhotoModule.saveToLibrary(imageUri, movieUri)
    return (await Asset.create(imageUri)).id
  },
  async hasAsset(assetId) {
    try {
      await new Asset(assetId).getFilename()
      return true
    } catch (error) {
      if (MISSING_PATTERN.test(String(error))) return false
      throw error
    }
  },
  async findAsset(query) {
    const assets = await new Query()
      .gte(AssetField.CREATION_TIME, query.createdAt.getTime() - SEARCH_RADIUS_MS)
      .lte(AssetField.CREATION_TIME, query.createdAt.getTime() + SEARCH_RADIUS_MS)
      .exeForMetadata()
    return assets.find((asset) => matchesQuery(asset, query))?.id ?? null
  },
  async deleteAssets(assetIds) {
    try {
      await Asset.delete(assetIds.map((assetId) => new Asset(assetId)))
      return 'accepted'
    } catch (error) {
      if (REFUSED_PATTERN.test(String(error))) return 'refused'
      throw error
    }
  },
}

/** Android keeps the file's name. iOS can rename the asset, which leaves its time and size. */
function matchesQuery(asset: AssetMetadata, query: AssetQuery): boolean {
  const hasSameSize = asset.width === query.width && asset.height === query.height
  const hasSameTime = asset.creationTime === query.createdAt.getTime()
  return asset.filename === query.fileName || (hasSameTime && hasSameSize)
}
