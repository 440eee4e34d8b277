import * as indexedDb from 'idb-keyval'
import type { AttachmentStore } from '@/lib/services/attachment-store'
import { photoFilesStore } from './fake-photo-file-store'

const fileTable = indexedDb.createStore('smidge-dev.attachments', 'files')
const uriById = new Map<string, string>()

export const fakeAttachmentStore: AttachmentStore = {
  async copyImage(id, sourceUri, { maxLongEdgePx, jpegQuality }) {
    if (photoFilesStore.getState().isDiskFull) throw new Error(`ENOSPC: cannot write ${id}`)
    const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob())
    const scale = Math.min(1, maxLongEdgePx / Math.max(bitmap.width, bitmap.height))
    const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale)
    const context = canvas.getContext('2d', { willReadFrequently: true })!
    context.drawImage(bitmap, 0, 0, canvas.width, canvas.height)
    bitmap.close()
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: jpegQuality })
    await indexedDb.set(id, blob, fileTable)
  },
  async openFile(id) {
    const blob = await indexedDb.get<Blob>(id, fileTable)
    if (!blob) return null
    const uri = uriById.get(id) ?? URL.createObjectURL(blob)
    uriById.set(id, uri)
    return { uri, blob }
  },
  async deleteFile(id) {
    await indexedDb.del(id, fileTable)
    URL.revokeObjectURL(uriById.get(id) ?? '')
    uriById.delete(id)
  },
  listIds: () => indexedDb.keys<string>(fileTable),
}
