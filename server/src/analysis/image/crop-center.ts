import type { RgbaImage } from '@smidge/core/geometry/types'

/** The pixels that remain in view at `zoomFactor`, not enlarged. */
export function cropCenter(image: RgbaImage, zoomFactor: number): RgbaImage {
  const width = Math.round(image.width / zoomFactor)
  const height = Math.round(image.height / zoomFactor)
  const left = Math.floor((image.width - width) / 2)
  const top = Math.floor((image.height - height) / 2)
  const data = Buffer.alloc(4 * width * height)
  for (let row = 0; row < height; row++) {
    const offset = 4 * ((top + row) * image.width + left)
    data.set(image.data.subarray(offset, offset + 4 * width), 4 * row * width)
  }
  return { data, width, height }
}
