import type { CaptureMode } from '@smidge/core/camera/camera-state'
import {
  getFrameSize,
  rotateSize,
  type CameraGeometry,
} from '@smidge/core/camera/coordinate-spaces'
import type { PixelSize } from '@smidge/core/geometry/types'
import { imageDimensionsFromData } from 'image-dimensions'
import { shallow } from 'zustand/shallow'
import type { ImageEdit } from '@/lib/services/image-processor'
import { getExifOrientation, readExif } from './exif'

/** Android reads a snapshot into the Java heap at 4 bytes per pixel, which 48 MP would exhaust. */
const MAX_SENSOR_LONG_EDGE_PX: Record<CaptureMode, number> = { quality: 5120, balanced: 2048 }

/** For the camera's JPEG too, because an unedited still is stored without another encode. */
export const JPEG_QUALITY_BY_MODE: Record<CaptureMode, number> = { quality: 0.95, balanced: 0.88 }

export interface StillFraming extends Omit<CameraGeometry, 'sensorSize'> {
  captureMode: CaptureMode
  /** The clockwise rotation that takes the still to sensor space. */
  stillRotationDegrees: number
}

/** Returns the size after the EXIF orientation, or null if `jpegBytes` has no image header. */
export function readImageSize(jpegBytes: Uint8Array): PixelSize | null {
  const storedSize = imageDimensionsFromData(jpegBytes)
  return storedSize ? orientSize(storedSize, getExifOrientation(readExif(jpegBytes))) : null
}

/** EXIF orientations from 5 to 8 include a quarter turn. */
export function orientSize(storedSize: PixelSize, exifOrientation: number): PixelSize {
  return rotateSize(storedSize, { rotationDegrees: exifOrientation >= 5 ? 90 : 0 })
}

/** Returns the edit that takes a still to frame space. Without `framing` it changes nothing. */
export function getStillEdit(stillSize: PixelSize, framing: StillFraming | null): ImageEdit {
  if (!framing) {
    const cropRect = { x: 0, y: 0, ...stillSize }
    return { cropRect, scaledSize: stillSize, rotationDegrees: 0, isMirrored: false }
  }
  const isMirrored = framing.lens === 'front'
  // Frame space mirrors before it rotates and `ImageEdit` mirrors last, which negates the angle.
  const uprightDegrees = isMirrored ? 360 - framing.rotationDegrees : framing.rotationDegrees
  const rotationDegrees = (framing.stillRotationDegrees + uprightDegrees) % 360
  const cropSize = rotateSize(getFrameSize(getStillGeometry(stillSize, framing)), {
    rotationDegrees,
  })
  const x = Math.floor((stillSize.width - cropSize.width) / 2)
  const y = Math.floor((stillSize.height - cropSize.height) / 2)
  const scale = getReduction(stillSize, MAX_SENSOR_LONG_EDGE_PX[framing.captureMode])
  const scaledSize = scaleSize(cropSize, scale)
  return { cropRect: { x, y, ...cropSize }, scaledSize, rotationDegrees, isMirrored }
}

export function getStillGeometry(stillSize: PixelSize, framing: StillFraming): CameraGeometry {
  const { lens, aspect, rotationDegrees, stillRotationDegrees } = framing
  return {
    lens,
    aspect,
    rotationDegrees,
    sensorSize: rotateSize(stillSize, { rotationDegrees: stillRotationDegrees }),
  }
}

export function isIdentityEdit(edit: ImageEdit, stillSize: PixelSize): boolean {
  return edit.rotationDegrees === 0 && !edit.isMirrored && shallow(edit.scaledSize, stillSize)
}

/** Reduces `size` to `maxLongEdgePx`, but never enlarges it. */
export function limitSize(size: PixelSize, maxLongEdgePx: number): PixelSize {
  return scaleSize(size, getReduction(size, maxLongEdgePx))
}

function getReduction({ width, height }: PixelSize, maxLongEdgePx: number): number {
  return Math.min(1, maxLongEdgePx / Math.max(width, height))
}

function scaleSize({ width, height }: PixelSize, scale: number): PixelSize {
  return { width: Math.round(width * scale), height: Math.round(height * scale) }
}
