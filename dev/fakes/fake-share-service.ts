import type { PhotoUris } from '@/lib/services/photo-library'
import type { ShareService } from '@/lib/services/share-service'
import { createDevStore } from '../state/dev-store'

export const shareStore = createDevStore('share', { sharedItems: [] as PhotoUris[] })

export const fakeShareService: ShareService = {
  async sharePhoto(uris) {
    // Like the share sheet, this rejects a file that does not exist.
    await fetch(uris.imageUri)
    shareStore.setState(({ sharedItems }) => ({ sharedItems: [...sharedItems, uris] }))
  },
}
