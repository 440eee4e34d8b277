// Extends the in-memory mock that expo-file-system ships for its native module.
import path from 'node:path'
import { beforeEach, jest } from '@jest/globals'
import { createNativeError, createTestState, requireOnHost } from './native-module'

const vendorMock = jest.requireActual(
  path.join(requireOnHost.resolve('expo-file-system/package.json'), '../mocks/FileSystem')
)
beforeEach(() => vendorMock.__resetMockFileSystem())

export const { cacheDirectory: CACHE_URI, documentDirectory: DOCUMENT_URI } = vendorMock

export const disk = createTestState(() => ({ isFull: false, cacheFileCount: 0 }))

class FileSystemFile extends vendorMock.FileSystemFile {
  /** Both platforms derive the type from the extension. */
  get type() {
    return this.uri.endsWith('.jpg') ? 'image/jpeg' : ''
  }

  write(...parameters) {
    if (disk.isFull) throw createNativeError('ERR_UNEXPECTED', 'No space left on device')
    super.write(...parameters)
  }
}

export function createFileSystemModules() {
  return {
    FileSystem: Object.defineProperty({ ...vendorMock, FileSystemFile }, 'availableDiskSpace', {
      get: () => (disk.isFull ? 0 : vendorMock.availableDiskSpace),
    }),
  }
}

export function readFile(uri: string): Uint8Array {
  return new FileSystemFile(uri).bytesSync()
}

export function writeFile(uri: string, content: Uint8Array | string) {
  const file = new FileSystemFile(uri)
  file.create({ intermediates: true, overwrite: true })
  file.write(content)
}

/** Returns the URI of the new file. */
export function writeCacheFile(content: Uint8Array | string, extension = 'jpg') {
  const uri = `${CACHE_URI}${++disk.cacheFileCount}.${extension}`
  writeFile(uri, content)
  return uri
}

export function deleteDirectory(uri: string) {
  new vendorMock.FileSystemDirectory(uri).delete()
}

/** Includes the files of subdirectories. */
export function listFileUris(directoryUri: string): string[] {
  const directory = new vendorMock.FileSystemDirectory(directoryUri)
  const entries = directory.exists ? directory.listAsRecords() : []
  return entries.flatMap(({ uri, isDirectory }) => (isDirectory ? listFileUris(uri) : uri))
}
