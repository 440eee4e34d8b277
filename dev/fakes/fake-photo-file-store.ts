import * as indexedDb from 'idb-keyval'
import type { PhotoFileStore } from '@/lib/services/photos'
import { createDevStore } from '../state/dev-store'
import { createSamplePhotoFiles, type FakeFile } from './sample-photo-files'

const fileTable = indexedDb.createStore('smidge-dev.files', 'files')
/** Mirrors `fileTable`, because `getFileUri` is synchronous. A stored blob is only a handle. */
const fileByPath = new Map<string, FakeFile>()
const uriByPath = new Map<string, string>()

export const photoFilesStore = createDevStore('photoFiles', {
  isDiskFull: false,
  /** The number of photos that a new install starts with. */
  samplePhotoCount: 0,
  fileByPath,
})

export const fakePhotoFileStore: PhotoFileStore = {
  async openStore() {
    const sampleFiles = await createSamplePhotoFiles(photoFilesStore.getState().samplePhotoCount)
    const storedFiles = await indexedDb.entries<string, FakeFile>(fileTable)
    for (const [path, file] of [...sampleFiles, ...storedFiles]) fileByPath.set(path, file)
  },
  getFileUri(path) {
    const file = fileByPath.get(path)
    const uri = uriByPath.get(path) ?? URL.createObjectURL(file?.blob ?? new Blob())
    if (file) uriByPath.set(path, uri)
    else URL.revokeObjectURL(uri)
    return uri
  },
  async writeFile(path, bytes) {
    if (photoFilesStore.getState().isDiskFull) throw new Error(`ENOSPC: cannot write ${path}`)
    const blob = new Blob([bytes.slice()], { type: path.endsWith('.jpg') ? 'image/jpeg' : '' })
    const file = { blob, modifiedAtMs: Date.now() }
    await indexedDb.set(path, file, fileTable)
    fileByPath.set(path, file)
    revokeFileUri(path)
  },
  async readFile(path) {
    const file = fileByPath.get(path)
    if (!file) throw new Error(`ENOENT: cannot read ${path}`)
    return new Uint8Array(await file.blob.arrayBuffer())
  },
  hasFile: async (path) => fileByPath.has(path),
  async deleteFile(path) {
    await indexedDb.del(path, fileTable)
    fileByPath.delete(path)
    revokeFileUri(path)
  },
  async listFiles(directoryPath) {
    const prefix = `${directoryPath}/`
    return [...fileByPath]
      .filter(([path]) => path.startsWith(prefix))
      .map(([path, { modifiedAtMs }]) => ({ name: path.slice(prefix.length), modifiedAtMs }))
  },
  getAvailableBytes: () => (photoFilesStore.getState().isDiskFull ? 0 : Infinity),
}

function revokeFileUri(path: string): void {
  URL.revokeObjectURL(uriByPath.get(path) ?? '')
  uriByPath.delete(path)
}
