import { formatPhotoCount } from '@/lib/photos/photo-text'
import type { PhotoLibrary, PhotoUris, ShareService } from '@/lib/services/photos'
import { createDevStore } from '../state/dev-store'
import { permissionStore } from './fake-device'
import { getFileName } from './fake-photo-file-store'

const PREVIEW_HEIGHT_PX = 48

interface FakeLibraryAsset {
  id: string
  fileName?: string
  isLive: boolean
  /** A small data URL, which outlives the app's own copy. */
  previewUri: string
}

export const photoLibraryStore = createDevStore(
  'photoLibrary',
  {
    assets: [] as FakeLibraryAsset[],
    /** The confirmation's answer. `ask` shows a dialog; `ignore` accepts and deletes nothing. */
    deleteAnswer: 'accept' as 'accept' | 'refuse' | 'ask' | 'ignore',
  },
  { isPersisted: true }
)

export const fakePhotoLibrary: PhotoLibrary = {
  async addAsset({ imageUri, movieUri }) {
    assertPermission()
    const previewUri = await createPreviewUri(imageUri)
    const asset = {
      id: `ph://${crypto.randomUUID()}`,
      fileName: getFileName(imageUri),
      isLive: movieUri !== null,
      previewUri,
    }
    photoLibraryStore.setState(({ assets }) => ({ assets: [...assets, asset] }))
    return asset.id
  },
  async hasAsset(assetId) {
    assertPermission()
    return photoLibraryStore.getState().assets.some((asset) => asset.id === assetId)
  },
  async findAsset({ fileName }) {
    assertPermission()
    const { assets } = photoLibraryStore.getState()
    return assets.find((asset) => asset.fileName === fileName)?.id ?? null
  },
  async deleteAssets(assetIds) {
    assertPermission()
    const { deleteAnswer } = photoLibraryStore.getState()
    const question = `Allow “Smidge” to delete ${formatPhotoCount(assetIds.length)}?`
    const isConfirmed =
      deleteAnswer === 'ask' ? window.confirm(question) : deleteAnswer !== 'refuse'
    if (isConfirmed && deleteAnswer !== 'ignore') assetIds.forEach(removeLibraryAsset)
    return isConfirmed ? 'accepted' : 'refused'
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
