import {
  FRAME_JPEG_QUALITY,
  FRAME_LONG_EDGE_PX,
  MAX_FRAME_EDGE_PX,
} from '@smidge/core/coaching/limits'
import type { PixelSize, RgbaImage } from '@smidge/core/geometry/types'
import sharp, { type Sharp } from 'sharp'
import { InvalidFrameError } from '../frame-analyzer'

const JPEG_SIGNATURE = [0xff, 0xd8, 0xff]
const MIN_FRAME_EDGE_PX = 16

/** Validates and decodes a coaching frame. Rejects with `InvalidFrameError`. */
export async function decodeFrame(jpegBytes: Uint8Array): Promise<RgbaImage> {
  // Checked before sharp sees the bytes, so that no other format's parser runs on a request body.
  if (!JPEG_SIGNATURE.every((byte, index) => jpegBytes[index] === byte)) {
    throw new InvalidFrameError('frame_not_jpeg', 'The frame is not a JPEG')
  }
  const decoder = sharp(jpegBytes, { limitInputPixels: false })
  assertFrameSize(await decoder.metadata().catch(throwCorruptFrameError))
  return readUprightImage(decoder).catch(throwCorruptFrameError)
}

/** Applies the EXIF orientation, converts to sRGB and reduces to `FRAME_LONG_EDGE_PX`. */
export function readUprightImage(decoder: Sharp): Promise<RgbaImage> {
  return readRgbaImage(
    decoder
      .autoOrient()
      .resize(FRAME_LONG_EDGE_PX, FRAME_LONG_EDGE_PX, { fit: 'inside', withoutEnlargement: true })
      .toColourspace('srgb')
  )
}

export async function readRgbaImage(pipeline: Sharp): Promise<RgbaImage> {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}

function assertFrameSize({ width, height }: PixelSize): void {
  if (Math.min(width, height) < MIN_FRAME_EDGE_PX || Math.max(width, height) > MAX_FRAME_EDGE_PX) {
    throw new InvalidFrameError(
      'frame_dimensions_invalid',
      `Frame edges must be in [${MIN_FRAME_EDGE_PX}, ${MAX_FRAME_EDGE_PX}] px, received ${width}x${height}`
    )
  }
}

function throwCorruptFrameError(cause: Error): never {
  const [firstLine] = cause.message.split('\n')
  throw new InvalidFrameError('frame_corrupt', `The JPEG is truncated or corrupt: ${firstLine}`)
}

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
