import type { PixelSize } from '@smidge/core/geometry/types'
import type { SensorTexture } from '@/lib/services/camera'

/** On a phone, expo-gl decodes the image file at `localUri`. */
type TextureSource = TexImageSource | { localUri: string }

/** `source` is a sensor-space image of `size`. */
export function createSensorTexture(
  gl: WebGLRenderingContext,
  source: TextureSource,
  { width, height }: PixelSize
): SensorTexture {
  const texture = gl.createTexture()
  uploadTexture(gl, texture, source)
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
