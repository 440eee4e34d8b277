import { Directory, File, Paths } from 'expo-file-system'
import { TEMPORARY_DIRECTORY, type PhotoFileStore } from '@/lib/services/photos'

export const documentFileStore: PhotoFileStore = {
  async openStore() {
    const directory = new Directory(Paths.document, TEMPORARY_DIRECTORY)
    if (directory.exists) directory.delete()
  },
  getFileUri: (path) => getFile(path).uri,
  async writeFile(path, bytes) {
    const temporaryPath = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}`
    const temporaryFile = createParentDirectory(temporaryPath)
    try {
      // `write` is not atomic on either platform.
      temporaryFile.write(bytes)
      await temporaryFile.move(createParentDirectory(path), { overwrite: true })
    } finally {
      // By path, because `move` points `temporaryFile` at the destination.
      await deleteFile(temporaryPath)
    }
  },
  // Synchronous, so that the rename completes in the task in which the camera delivers.
  moveFile: async (sourceUri, path) => new File(sourceUri).moveSync(createParentDirectory(path)),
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

/** Returns the file at `path`. */
function createParentDirectory(path: string): File {
  const file = getFile(path)
  file.parentDirectory.create({ intermediates: true, idempotent: true })
  return file
}

async function deleteFile(path: string): Promise<void> {
  const file = getFile(path)
  if (file.exists) file.delete()
}
