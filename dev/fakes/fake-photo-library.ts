import type { PhotoLibrary, PhotoUris, ShareService } from '@/lib/services/photos'
import { createDevStore } from '../state/dev-store'
import { permissionStore } from './fake-permission-service'

const PREVIEW_HEIGHT_PX = 48

export interface FakeLibraryAsset {
  id: string
  isLive: boolean
  /** A small data URL, which outlives the app's own copy. */
  previewUri: string
}

export const photoLibraryStore = createDevStore(
  'photoLibrary',
  {
    assets: [] as FakeLibraryAsset[],
    /** The answer to the system's confirmation. `ask` shows the browser's dialog. */
    deleteAnswer: 'accept' as 'accept' | 'refuse' | 'ask',
  },
  { isPersisted: true }
)

export const fakePhotoLibrary: PhotoLibrary = {
  async addAsset({ imageUri, movieUri }) {
    assertPermission()
    const previewUri = await createPreviewUri(imageUri)
    const asset = { id: `ph://${crypto.randomUUID()}`, isLive: movieUri !== null, previewUri }
    photoLibraryStore.setState(({ assets }) => ({ assets: [...assets, asset] }))
    return asset.id
  },
  async deleteAsset(assetId) {
    assertPermission()
    const { assets, deleteAnswer } = photoLibraryStore.getState()
    if (!assets.some((asset) => asset.id === assetId)) return 'missing'
    const isConfirmed =
      deleteAnswer === 'ask'
        ? window.confirm('Allow “Smidge” to delete this photo?')
        : deleteAnswer === 'accept'
    if (!isConfirmed) return 'refused'
    removeLibraryAsset(assetId)
    return 'deleted'
  },
}

export function removeLibraryAsset(assetId: string): void {
  photoLibraryStore.setState(({ assets }) => ({
    assets: assets.filter((asset) => asset.id !== assetId),
  }))
}

function assertPermission(): void {
  const status = permissionStore.getState().photoLibrary
  if (status !== 'granted') throw new Error(`The photoLibrary permission is ${status}`)
}

async function createPreviewUri(imageUri: string): Promise<string> {
  const blob = await (await fetch(imageUri)).blob()
  const bitmap = await createImageBitmap(blob, { resizeHeight: PREVIEW_HEIGHT_PX })
  const canvas = document.createElement('canvas')
  Object.assign(canvas, { width: bitmap.width, height: bitmap.height })
  canvas.getContext('2d', { willReadFrequently: true })!.drawImage(bitmap, 0, 0)
  return canvas.toDataURL('image/jpeg', 0.7)
}

export const shareStore = createDevStore('share', { sharedItems: [] as PhotoUris[] })

export const fakeShareService: ShareService = {
  async sharePhoto(uris) {
    // Like the share sheet, this rejects a file that does not exist.
    await fetch(uris.imageUri)
    shareStore.setState(({ sharedItems }) => ({ sharedItems: [...sharedItems, uris] }))
  },
}
