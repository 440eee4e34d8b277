import { FRAME_JPEG_QUALITY } from '@smidge/core/coaching/limits'
import type { RgbaImage } from '@smidge/core/geometry/types'
import sharp, { type Sharp } from 'sharp'
import { readUprightImage } from './decode-frame'

/** Reads an image file of any size and format as an upright image of frame size. */
export function loadPhoto(filePath: string): Promise<RgbaImage> {
  // Many cameras write JPEGs that decode correctly but raise a libjpeg warning.
  return readUprightImage(sharp(filePath, { failOn: 'error' }).flatten({ background: 'white' }))
}

/** Encodes an image as the app encodes a coaching frame. */
export function encodeFrame(image: RgbaImage): Promise<Uint8Array> {
  return openImage(image)
    .jpeg({ quality: FRAME_JPEG_QUALITY * 100 })
    .toBuffer()
}

export function openImage({ data, width, height }: RgbaImage): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } })
}
