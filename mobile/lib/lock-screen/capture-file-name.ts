import type { PhotoMetadata } from '@/db/photo-record'
import { orientSize } from '@/lib/stills/still-edit'

// Written by `createFileName` in targets/locked-camera/CaptureFile.swift.
const FILE_NAME_PATTERN = /^(\d+)_(back|front)_(\d+)x(\d+)_([1-8])_([\dA-F-]{36})\.jpg$/i

/** Returns null for any other file, such as the temporary file of an interrupted write. */
export function parseCaptureFileName(fileName: string): PhotoMetadata | null {
  const match = FILE_NAME_PATTERN.exec(fileName)
  if (!match) return null

  const [, capturedAtMs, lens, storedWidth, storedHeight, exifOrientation, uuid] = match
  const storedSize = { width: Number(storedWidth), height: Number(storedHeight) }
  const { width, height } = orientSize(storedSize, Number(exifOrientation))
  return {
    id: uuid.toLowerCase(),
    createdAt: new Date(Number(capturedAtMs)),
    utcOffsetMinutes: null,
    aspect: width > height ? '4:3' : '3:4',
    lens: lens === 'front' ? 'front' : 'back',
    filterId: null,
    sceneType: null,
  }
}
