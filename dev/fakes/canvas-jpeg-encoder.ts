import type { PixelSize } from '@smidge/core/geometry/types'
import type { JpegEncoder } from '@/lib/services/camera'
import { encodeImageData } from '../canvas-images'

/** Encodes on the calling thread, for pages that have no bundled worker. */
export const canvasJpegEncoder = createCanvasJpegEncoder(encodeImageData)

/** In a browser, expo-gl's snapshot ignores `framebuffer` and encodes the visible canvas. */
export function createCanvasJpegEncoder(encodeImage: typeof encodeImageData): JpegEncoder {
  return {
    async encodeFramebuffer({ gl, framebuffer, size, quality }) {
      const blob = await encodeImage(await readFramebuffer(gl, framebuffer, size), quality)
      return new Uint8Array(await blob.arrayBuffer())
    },
  }
}

/** Reads RGBA pixels without blocking the main thread on the GPU, as a phone's snapshot does. */
async function readFramebuffer(
  gl: WebGL2RenderingContext,
  framebuffer: WebGLFramebuffer,
  { width, height }: PixelSize
): Promise<ImageData> {
  const imageData = new ImageData(width, height)
  const pixelBuffer = gl.createBuffer()
  // While it is bound, every other `readPixels` call on this context fails.
  function runWithPixelBuffer(runCommands: () => void): void {
    gl.bindBuffer(gl.PIXEL_PACK_BUFFER, pixelBuffer)
    runCommands()
    gl.bindBuffer(gl.PIXEL_PACK_BUFFER, null)
  }

  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer)
  runWithPixelBuffer(() => {
    gl.bufferData(gl.PIXEL_PACK_BUFFER, imageData.data.length, gl.STREAM_READ)
    gl.readPixels(0, 0, width, height, gl.RGBA, gl.UNSIGNED_BYTE, 0)
  })
  await waitForCommands(gl)
  runWithPixelBuffer(() => gl.getBufferSubData(gl.PIXEL_PACK_BUFFER, 0, imageData.data))
  gl.deleteBuffer(pixelBuffer)
  return imageData
}

async function waitForCommands(gl: WebGL2RenderingContext): Promise<void> {
  const fence = gl.fenceSync(gl.SYNC_GPU_COMMANDS_COMPLETE, 0)
  gl.flush()
  do {
    await new Promise((resolve) => setTimeout(resolve))
    // A restored context does not recognize the fence either.
    if (!fence || !gl.isSync(fence)) throw new Error('The GL context was lost during readPixels')
  } while (gl.getSyncParameter(fence, gl.SYNC_STATUS) !== gl.SIGNALED)
  gl.deleteSync(fence)
}
