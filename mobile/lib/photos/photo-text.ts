import { getWallClockDate } from '@/lib/stills/exif'
import type { LibraryStatus } from './library-assets'
import type { Photo } from './photo'

export const LIBRARY_DENIED_TEXT = 'Access to Photos is off, so your photos stay in Smidge only.'

// Shared, because constructing a formatter costs far more than using one.
const dateFormat = new Intl.DateTimeFormat(undefined, {
  dateStyle: 'medium',
  timeStyle: 'short',
  timeZone: 'UTC',
})

/** The local time where the photo was taken, whatever the phone's time zone is now. */
export function formatPhotoDate(photo: Photo): string {
  return dateFormat.format(getWallClockDate(photo))
}

/** The accessible name of a photo. */
export function formatPhotoLabel(photo: Photo): string {
  const sceneName = photo.sceneType === 'other' ? null : photo.sceneType
  const parts = [photo.isLive ? 'Photo, Live' : 'Photo', sceneName, formatPhotoDate(photo)]
  return parts.filter(Boolean).join(', ')
}

export function formatPhotoCount(photoCount: number): string {
  return photoCount === 1 ? '1 photo' : `${photoCount.toLocaleString()} photos`
}

/** Says what remains after a deletion. `wasCopied` means that an absent copy once existed. */
export function describeDeletion(
  statuses: LibraryStatus[],
  { isMirrored, wasCopied }: { isMirrored: boolean; wasCopied: boolean }
): string {
  const isSingle = statuses.length === 1
  const subject = isSingle ? 'It' : 'They'
  const absentCount = statuses.filter((status) => status === 'absent').length
  if (absentCount === statuses.length) {
    return isSingle && wasCopied
      ? 'It’s no longer in Photos, so this is the last copy. This can’t be undone.'
      : `${isSingle ? 'It’s' : 'They’re'} only in Smidge, so this can’t be undone.`
  }
  if (!isMirrored && statuses.includes('unknown')) {
    const lastCopies = isSingle ? 'this may be the last copy' : 'these may be the last copies'
    return `Smidge can’t check Photos right now, so ${lastCopies}. This can’t be undone.`
  }
  if (absentCount > 0) {
    const absentPhotos = `${absentCount.toLocaleString()} of them ${absentCount === 1 ? 'is' : 'are'}`
    const outcome = isMirrored ? 'will be deleted from Photos too' : 'stay in Photos'
    return `${absentPhotos} only in Smidge, so this can’t be undone. The rest ${outcome}.`
  }
  if (isMirrored) return `${subject} will be deleted from both Smidge and Photos.`
  const remainder = isSingle ? 'The copy in Photos stays.' : 'The copies in Photos stay.'
  return `${subject} will be deleted from Smidge. ${remainder}`
}
