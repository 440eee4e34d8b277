export interface StoredFile {
  name: string
  modifiedAtMs: number
}

/** The app's photo files. Every path is relative to the documents directory. */
export interface PhotoFileStore {
  /** Precedes every other call of a launch, and deletes the temporary files of failed writes. */
  openStore(): Promise<void>
  /** Valid for this launch only. The file need not exist. */
  getFileUri(path: string): string
  /** Atomic: `path` never holds a part of `bytes`. Creates missing directories. */
  writeFile(path: string, bytes: Uint8Array): Promise<void>
  readFile(path: string): Promise<Uint8Array>
  hasFile(path: string): Promise<boolean>
  /** Resolves if the file does not exist. */
  deleteFile(path: string): Promise<void>
  /** Returns an empty list if the directory does not exist. */
  listFiles(directoryPath: string): Promise<StoredFile[]>
  getAvailableBytes(): number
}
