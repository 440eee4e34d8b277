import type { PixelSize } from '@smidge/core/geometry/types'
import type { SensorTexture } from '@/lib/services/camera'

/** On a phone, expo-gl decodes the image file at `localUri`. */
export type TextureSource = TexImageSource | { localUri: string }

/** `source` is a sensor-space image of `size`. */
export function createSensorTexture(
  gl: WebGLRenderingContext,
  source: TextureSource,
  { width, height }: PixelSize
): SensorTexture {
  const texture = gl.createTexture()
  uploadTexture(gl, texture, source)
  configureSampling(gl, texture)
  return {
    texture,
    size: { width, height },
    isFlippedX: false,
    isFlippedY: false,
    release: () => gl.deleteTexture(texture),
  }
}

export function uploadTexture(
  gl: WebGLRenderingContext,
  texture: WebGLTexture,
  source: TextureSource
): void {
  gl.bindTexture(gl.TEXTURE_2D, texture)
  gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, source as TexImageSource)
}

export function configureSampling(gl: WebGLRenderingContext, texture: WebGLTexture): void {
  gl.bindTexture(gl.TEXTURE_2D, texture)
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR)
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE)
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE)
}

export function getMaxTextureEdgePx(gl: WebGLRenderingContext): number {
  return gl.getParameter(gl.MAX_TEXTURE_SIZE)
}
