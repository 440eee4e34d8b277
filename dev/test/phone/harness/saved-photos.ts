import { expect } from '@jest/globals'
import { decodeBitmap } from '../native/bitmap'
import { waitUntil } from '../native/clock'
import { DOCUMENT_URI, listFileUris, readFile } from '../native/file-system'
import { findByRole, PHOTO_NAME, pressButton } from './user'

/** Resolves to the upright pixels of the saved photo. */
export async function takePhoto() {
  const photoCount = listPhotoUris().length
  await pressButton('Shutter')
  return (await waitForSavedPhotos(photoCount + 1)).at(-1)
}

export async function waitForSavedPhotos(photoCount: number) {
  await waitUntil(() => {
    expect(listPhotoUris()).toHaveLength(photoCount)
    expect(listFileUris(`${DOCUMENT_URI}photos/pending`)).toEqual([])
  })
  return Promise.all(listPhotoUris().map((uri) => decodeBitmap(readFile(uri))))
}

export function listPhotoUris() {
  return listFileUris(`${DOCUMENT_URI}photos/originals`).filter((uri) => uri.endsWith('.jpg'))
}

export async function openNewestPhoto() {
  await pressButton('Gallery')
  await findByRole('heading', 'Gallery')
  await pressButton(PHOTO_NAME)
  await findByRole('img', PHOTO_NAME)
}
