import type { JpegEncoder } from '@/lib/services/jpeg-encoder'

/** In a browser, expo-gl's snapshot ignores `framebuffer` and encodes the visible canvas. */
export const canvasJpegEncoder: JpegEncoder = {
  async encodeFramebuffer({ gl, framebuffer, size: { width, height }, quality }) {
    const imageData = new ImageData(width, height)
    gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer)
    gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, imageData.data)
    if (gl.isContextLost()) throw new Error('The GL context was lost before readPixels')

    const canvas = new OffscreenCanvas(width, height)
    // The hint keeps the canvas in main memory, which saves a round trip through the GPU.
    canvas.getContext('2d', { willReadFrequently: true })!.putImageData(imageData, 0, 0)
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality })
    return new Uint8Array(await blob.arrayBuffer())
  },
}
