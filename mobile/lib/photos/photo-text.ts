import type { Photo } from './photo'

export const LIBRARY_DENIED_TEXT = 'Access to Photos is off, so your photos stay in Smidge only.'

// Shared, because constructing a formatter costs far more than using one.
const dateFormat = new Intl.DateTimeFormat(undefined, { dateStyle: 'medium', timeStyle: 'short' })

export function formatPhotoDate(photo: Photo): string {
  return dateFormat.format(photo.createdAt)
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
