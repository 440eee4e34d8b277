import type { PhotoRecord } from '@/db/photo-record'
import type { PhotoFileStore } from '@/lib/services/photos'

export const DRAFT_DIRECTORY = 'photos/drafts'
export const ORIGINAL_DIRECTORY = 'photos/originals'

/** The URIs are valid for this launch only, because the documents directory can move. */
export interface Photo extends PhotoRecord {
  localUri: string
  thumbnailUri: string
  movieUri: string | null
}

type PhotoPaths = Record<'draft' | 'original' | 'movie' | 'thumbnail', string>

/** A valid id is safe to use as a file name and as a route parameter. */
export function isValidPhotoId(id: string): boolean {
  return /^[\w-]{1,100}$/.test(id)
}

export function isListed({ state }: PhotoRecord): boolean {
  return state === 'draft' || state === 'complete'
}

/** Returns paths relative to the documents directory. */
export function getPhotoPaths(id: string): PhotoPaths {
  return {
    draft: `${DRAFT_DIRECTORY}/${id}.jpg`,
    original: `${ORIGINAL_DIRECTORY}/${id}.jpg`,
    movie: `${ORIGINAL_DIRECTORY}/${id}.mov`,
    thumbnail: `photos/thumbnails/${id}.jpg`,
  }
}

export function resolvePhotoUris(record: PhotoRecord, fileStore: PhotoFileStore): Photo {
  const paths = getPhotoPaths(record.id)
  const isDraft = record.state === 'draft'
  return {
    ...record,
    localUri: fileStore.getFileUri(isDraft ? paths.draft : paths.original),
    thumbnailUri: fileStore.getFileUri(isDraft ? paths.draft : paths.thumbnail),
    movieUri: record.isLive ? fileStore.getFileUri(paths.movie) : null,
  }
}
