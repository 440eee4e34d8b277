import { Asset } from 'expo-media-library'
import type { PhotoLibrary } from '@/lib/services/photos'
import { livePhotoModule } from '@/modules/live-photo'
import { deleteLibraryAsset } from './delete-library-asset'

export const systemPhotoLibrary: PhotoLibrary = {
  async addAsset({ imageUri, movieUri }) {
    // expo-media-library cannot save a still and its movie as one asset.
    if (movieUri && livePhotoModule) return livePhotoModule.saveToLibrary(imageUri, movieUri)
    return (await Asset.create(imageUri)).id
  },
  deleteAsset: (assetId) => deleteLibraryAsset(new Asset(assetId)),
}
