import type { Lens } from '@smidge/core/camera/camera-state'
import type { AspectRatio } from '@smidge/core/camera/capture-options'
import type { SceneType } from '@smidge/core/coaching/scene-analysis'
import type { PixelSize } from '@smidge/core/geometry/types'

export const DRAFT_LONG_EDGE_PX = 1280
/** Fills a tile of the three-column grid on a 3× screen. */
export const THUMBNAIL_LONG_EDGE_PX = 540

export interface PhotoMetadata {
  id: string
  createdAt: Date
  filterId: string | null
  aspect: AspectRatio
  lens: Lens
  sceneType: SceneType | null
}

export interface PhotoRecord extends PhotoMetadata, PixelSize {
  /** A `deleted` record is kept so that a repeated save does not restore the photo. */
  state: 'draft' | 'complete' | 'deleting' | 'deleted'
  isLive: boolean
  libraryAssetId: string | null
}

/** The URIs are valid for this launch only, because the documents directory can move. */
export interface Photo extends PhotoRecord {
  localUri: string
  thumbnailUri: string
  movieUri: string | null
}

export interface PhotoFiles {
  jpegBytes: Uint8Array
  thumbnailJpegBytes: Uint8Array
  /** The movie of a Live Photo. */
  movieBytes?: Uint8Array
}

export interface SavePhotoRequest {
  metadata: PhotoMetadata
  /** The preview frame. It is stored and shown first, and remains if the save is interrupted. */
  draftJpegBytes?: Uint8Array
  /** Called after the draft is shown, and not at all if `metadata.id` was already saved. */
  loadFiles(): Promise<PhotoFiles>
}
