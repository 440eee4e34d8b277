import type { PhotoMetadata } from '@/db/photo-record'

// Written by `createFileName` in targets/locked-camera/CaptureFile.swift.
const FILE_NAME_PATTERN = /^(\d+)_(back|front)_(\d+)x(\d+)_([1-8])_([\dA-F-]{36})\.jpg$/i

/** EXIF orientations from 5 to 8 include a quarter turn. */
const MIN_TRANSPOSED_ORIENTATION = 5

/** Returns null for any other file, such as the temporary file of an interrupted write. */
export function parseCaptureFileName(fileName: string): PhotoMetadata | null {
  const match = FILE_NAME_PATTERN.exec(fileName)
  if (!match) return null

  const [, capturedAtMs, lens, storedWidth, storedHeight, exifOrientation, uuid] = match
  const isTransposed = Number(exifOrientation) >= MIN_TRANSPOSED_ORIENTATION
  const isStoredAsLandscape = Number(storedWidth) > Number(storedHeight)
  return {
    id: uuid.toLowerCase(),
    createdAt: new Date(Number(capturedAtMs)),
    aspect: isStoredAsLandscape === isTransposed ? '3:4' : '4:3',
    lens: lens === 'front' ? 'front' : 'back',
    filterId: null,
    sceneType: null,
  }
}
