import { Directory, File, Paths } from 'expo-file-system'
import type { PhotoFileStore } from '@/lib/services/photos'

/** On the same volume as the photos, so that moving a file out of it is an atomic rename. */
const TEMPORARY_DIRECTORY = 'photos/temporary'

export const documentFileStore: PhotoFileStore = {
  async openStore() {
    const directory = new Directory(Paths.document, TEMPORARY_DIRECTORY)
    if (directory.exists) directory.delete()
  },
  getFileUri: (path) => getFile(path).uri,
  async writeFile(path, bytes) {
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}`
    const [temporaryFile, file] = [getFile(temporaryPath), getFile(path)]
    for (const { parentDirectory } of [temporaryFile, file]) {
      parentDirectory.create({ intermediates: true, idempotent: true })
    }
    try {
      // `write` is not atomic on either platform.
      temporaryFile.write(bytes)
      await temporaryFile.move(file, { overwrite: true })
    } finally {
      // By path, because `move` points `temporaryFile` at the destination.
      await deleteFile(temporaryPath)
    }
  },
  readFile: (path) => getFile(path).bytes(),
  hasFile: async (path) => getFile(path).exists,
  deleteFile,
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath)
    return (directory.exists ? directory.list() : [])
      .filter((entry) => entry instanceof File)
      .map((file) => ({ name: file.name, modifiedAtMs: file.lastModified ?? Date.now() }))
  },
  getAvailableBytes: () => Paths.availableDiskSpace,
}

function getFile(path: string): File {
  return new File(Paths.document, path)
}

async function deleteFile(path: string): Promise<void> {
  const file = getFile(path)
  if (file.exists) file.delete()
}
