import * as indexedDb from 'idb-keyval'
import { TEMPORARY_DIRECTORY, type PhotoFileStore } from '@/lib/services/photos'
import { EXPOSURE_MIME_TYPE, renderExposureFile } from '../camera/simulated-still'
import { createDevStore } from '../state/dev-store'
import { createSamplePhotoFiles, type FakeFile } from './sample-photo-files'

const fileTable = indexedDb.createStore('smidge-dev.files', 'files')
/** Mirrors `fileTable`, because `getFileUri` is synchronous. A stored blob is only a handle. */
const fileByPath = new Map<string, FakeFile>()
const uriByPath = new Map<string, string>()
let lastMove = Promise.resolve()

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
    for (const { name } of await fakePhotoFileStore.listFiles(TEMPORARY_DIRECTORY)) {
      await fakePhotoFileStore.deleteFile(`${TEMPORARY_DIRECTORY}/${name}`)
    }
  },
  getFileUri(path) {
    const file = fileByPath.get(path)
    const uri = uriByPath.get(path) ?? URL.createObjectURL(file?.blob ?? new Blob())
    if (file) uriByPath.set(path, uri)
    else URL.revokeObjectURL(uri)
    return uri
  },
  writeFile: (path, bytes) =>
    writeBlob(
      path,
      new Blob([bytes as Uint8Array<ArrayBuffer>], {
        type: path.endsWith('.jpg') ? 'image/jpeg' : '',
      })
    ),
  // A browser has no rename, so unlike a phone's move this is a write and needs free space.
  moveFile(sourceUri, path) {
    const blob = fetch(sourceUri).then((response) => response.blob())
    lastMove = Promise.allSettled([lastMove, blob]).then(async () => writeBlob(path, await blob))
    return lastMove
  },
  async readFile(path) {
    const file = fileByPath.get(path)
    if (!file) throw new Error(`ENOENT: cannot read ${path}`)
    if (file.blob.type === EXPOSURE_MIME_TYPE) file.blob = await renderExposureFile(file.blob)
    return new Uint8Array(await file.blob.arrayBuffer())
  },
  hasFile: async (path) => fileByPath.has(path),
  async deleteFile(path) {
    if (!fileByPath.has(path)) return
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

/** A blob URL has no name, which a phone's file URI ends in. */
export function getFileName(uri: string): string | undefined {
  const [path] = [...uriByPath].find(([, fileUri]) => fileUri === uri) ?? []
  return path?.split('/').at(-1)
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  if (photoFilesStore.getState().isDiskFull) throw new Error(`ENOSPC: cannot write ${path}`)
  const file = { blob, modifiedAtMs: Date.now() }
  await indexedDb.set(path, file, fileTable)
  fileByPath.set(path, file)
  revokeFileUri(path)
}

function revokeFileUri(path: string): void {
  URL.revokeObjectURL(uriByPath.get(path) ?? '')
  uriByPath.delete(path)
}
