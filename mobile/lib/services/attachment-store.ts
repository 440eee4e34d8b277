export interface AttachmentFile {
  /** For display. Valid for this launch only. */
  uri: string
  /** A multipart file part that `Services.fetch` accepts. */
  blob: Blob
}

export interface AttachmentFormat {
  maxLongEdgePx: number
  /** In (0, 1]. */
  jpegQuality: number
}

/** The photos of unsent support messages. Each is a copy, so it outlives its original. */
export interface AttachmentStore {
  /** Encodes the pixels of `sourceUri` as a new JPEG, which has none of the source's metadata. */
  copyImage(id: string, sourceUri: string, format: AttachmentFormat): Promise<void>
  /** Resolves to null if the file does not exist. */
  openFile(id: string): Promise<AttachmentFile | null>
  deleteFile(id: string): Promise<void>
  listIds(): Promise<string[]>
}
