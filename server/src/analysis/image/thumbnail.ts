import { FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import type { PixelSize, RgbaImage } from '@smidge/core/geometry/types'
import { createInputTensor, createRgbPlanes } from '../models/input-tensor'

export const THUMBNAIL_SIZE: PixelSize = { width: 96, height: 96 }

/** The whole frame, stretched, as planes of values in [0, 1]. */
export interface Thumbnail extends PixelSize {
  red: Float32Array
  green: Float32Array
  blue: Float32Array
  luma: Float32Array
}

export function createThumbnail(image: RgbaImage, size = THUMBNAIL_SIZE): Thumbnail {
  const format = { ...size, planes: createRgbPlanes(0, 255) }
  const { values } = createInputTensor(image, format, FULL_FRAME_RECT)
  const pixelCount = size.width * size.height
  const [red, green, blue] = [0, 1, 2].map((planeIndex) =>
    values.subarray(planeIndex * pixelCount, (planeIndex + 1) * pixelCount)
  )
  const luma = new Float32Array(pixelCount)
  for (let index = 0; index < pixelCount; index++) {
    luma[index] = 0.299 * red[index] + 0.587 * green[index] + 0.114 * blue[index]
  }
  return { ...size, red, green, blue, luma }
}
