import type { JpegEncoder } from '@/lib/services/camera'
import { encodeImageData, type ImageDataEncoder } from './encode-image-data'
import { readFramebuffer } from './read-framebuffer'

/** Encodes on the calling thread, for pages that have no bundled worker. */
export const canvasJpegEncoder = createCanvasJpegEncoder(encodeImageData)

/** In a browser, expo-gl's snapshot ignores `framebuffer` and encodes the visible canvas. */
export function createCanvasJpegEncoder(encodeImage: ImageDataEncoder): JpegEncoder {
  return {
    async encodeFramebuffer({ gl, framebuffer, size, quality }) {
      const blob = await encodeImage(await readFramebuffer(gl, framebuffer, size), quality)
      return new Uint8Array(await blob.arrayBuffer())
    },
  }
}
