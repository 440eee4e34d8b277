import type { PixelSize } from '@smidge/core/geometry/types'
import type { ExpoWebGLRenderingContext } from 'expo-gl'

export interface FramebufferEncodeRequest {
  gl: ExpoWebGLRenderingContext
  /** Row 0, the first row that `readPixels` returns, holds the top of the image. */
  framebuffer: WebGLFramebuffer
  size: PixelSize
  /** In (0, 1]. */
  quality: number
}

export interface JpegEncoder {
  /**
   * The caller leaves the framebuffer's content unchanged until the promise settles. On iOS the
   * image loses up to 2 px at its right and bottom edges, to a multiple of the screen's scale.
   */
  encodeFramebuffer(request: FramebufferEncodeRequest): Promise<Uint8Array<ArrayBuffer>>
}
