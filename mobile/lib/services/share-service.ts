import type { PhotoUris } from './photo-library'

export interface ShareService {
  /** Opens the system share sheet. Cancelling the sheet is not an error. */
  sharePhoto(uris: PhotoUris): Promise<void>
}
