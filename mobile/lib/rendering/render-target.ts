import type { PixelSize } from '@smidge/core/geometry/types'
import type { CameraTexture } from '@/lib/services/camera'

export type SourceTexture = Pick<CameraTexture, 'texture' | 'size' | 'isFlippedX' | 'isFlippedY'>

export interface RenderTarget {
  /** Null is the GL view's own drawing buffer. */
  framebuffer: WebGLFramebuffer | null
  size: PixelSize
}

/** Row 0 holds the top of the image. It can be the source of a further draw. */
export interface OffscreenTarget extends RenderTarget, SourceTexture {
  framebuffer: WebGLFramebuffer
  release(): void
}

export function createOffscreenTarget(
  gl: WebGL2RenderingContext,
  size: PixelSize
): OffscreenTarget {
  const texture = gl.createTexture()
  gl.bindTexture(gl.TEXTURE_2D, texture)
  gl.texStorage2D(gl.TEXTURE_2D, 1, gl.RGBA8, size.width, size.height)

  const framebuffer = gl.createFramebuffer()
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer)
  gl.framebufferTexture2D(gl.FRAMEBUFFER, gl.COLOR_ATTACHMENT0, gl.TEXTURE_2D, texture, 0)

  return {
    texture,
    framebuffer,
    size,
    isFlippedX: false,
    isFlippedY: false,
    release() {
      gl.deleteFramebuffer(framebuffer)
      gl.deleteTexture(texture)
    },
  }
}

/** Returns RGBA bytes. It blocks until the GPU has run every earlier command. */
export function readTargetPixels(
  gl: WebGL2RenderingContext,
  { framebuffer, size }: RenderTarget
): Uint8Array {
  const data = new Uint8Array(size.width * size.height * 4)
  gl.bindFramebuffer(gl.FRAMEBUFFER, framebuffer)
  gl.readPixels(0, 0, size.width, size.height, gl.RGBA, gl.UNSIGNED_BYTE, data)
  return data
}
