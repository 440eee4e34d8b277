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
  /** The caller leaves the framebuffer's content unchanged until the promise settles. */
  encodeFramebuffer(request: FramebufferEncodeRequest): Promise<Uint8Array<ArrayBuffer>>
}
