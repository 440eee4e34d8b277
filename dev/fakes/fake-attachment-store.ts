import * as indexedDb from 'idb-keyval'
import type { AttachmentStore } from '@/lib/services/photos'
import { decodeImage } from '../canvas-images'
import { photoFilesStore } from './fake-photo-file-store'

const fileTable = indexedDb.createStore('smidge-dev.attachments', 'files')
const uriById = new Map<string, string>()

export const fakeAttachmentStore: AttachmentStore = {
  async copyImage(id, sourceUri, { maxLongEdgePx, jpegQuality }) {
    if (photoFilesStore.getState().isDiskFull) throw new Error(`ENOSPC: cannot write ${id}`)
    const { canvas } = await decodeImage(await (await fetch(sourceUri)).blob(), maxLongEdgePx)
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
