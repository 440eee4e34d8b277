import type { PhotoMetadata, PhotoRecord } from '@/db/photo-record'
import type { PhotoFiles } from '@/lib/services/photos'

export const DRAFT_LONG_EDGE_PX = 1280
/** Fills a tile of the three-column grid on a 3× screen. */
export const THUMBNAIL_LONG_EDGE_PX = 540

/** The URIs are valid for this launch only, because the documents directory can move. */
export interface Photo extends PhotoRecord {
  localUri: string
  thumbnailUri: string
  movieUri: string | null
}

export interface SavePhotoRequest {
  metadata: PhotoMetadata
  /** The preview frame. It is stored and shown first, and remains if the save is interrupted. */
  draftJpegBytes?: Uint8Array
  /** Called after the draft is shown, and not at all if `metadata.id` was already saved. */
  loadFiles(): Promise<PhotoFiles>
}
