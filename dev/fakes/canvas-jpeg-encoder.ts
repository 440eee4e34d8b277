import type { JpegEncoder } from '@/lib/services/jpeg-encoder'
import { encodeImageData, type ImageDataEncoder } from './encode-image-data'

/** Encodes on the calling thread, for pages that have no bundled worker. */
export const canvasJpegEncoder = createCanvasJpegEncoder(encodeImageData)

/** In a browser, expo-gl's snapshot ignores `framebuffer` and encodes the visible canvas. */
export function createCanvasJpegEncoder(encodeImage: ImageDataEncoder): JpegEncoder {
  return {
    async encodeFramebuffer({ gl, framebuffer, size: { width, height }, quality }) {
      const imageData = new ImageData(width, height)
      gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer)
      gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, imageData.data)
      if (gl.isContextLost()) throw new Error('The GL context was lost before readPixels')
      const blob = await encodeImage(imageData, quality)
      return new Uint8Array(await blob.arrayBuffer())
    },
  }
}
