import { shareAsync } from 'expo-sharing'
import type { ShareService } from '@/lib/services/photos'
import { livePhotoModule } from '@/modules/live-photo'

export const systemShareService: ShareService = {
  sharePhoto({ imageUri, movieUri }) {
    // expo-sharing takes a single file.
    if (movieUri && livePhotoModule) return livePhotoModule.sharePair(imageUri, movieUri)
    return shareAsync(imageUri, { mimeType: 'image/jpeg' })
  },
}
