import type { Lut } from '@/lib/filter-catalog/filter'

/** Holds the selected filter and one screen of swatches. */
export const MAX_LUT_TEXTURE_COUNT = 16

export type LutLoader = (filterId: string) => Lut

interface LutTextureCache {
  /** Binds to `TEXTURE_3D` of the active unit. Evicts the least recently bound texture. */
  bindLutTexture(filterId: string): void
}

export function createLutTextureCache(
  gl: WebGL2RenderingContext,
  loadLut: LutLoader
): LutTextureCache {
  // A Map iterates in insertion order, so its first entry is the least recently bound.
  const texturesByFilterId = new Map<string, WebGLTexture>()

  return {
    bindLutTexture(filterId) {
      const texture = texturesByFilterId.get(filterId) ?? uploadLut(gl, loadLut(filterId))
      texturesByFilterId.delete(filterId)
      texturesByFilterId.set(filterId, texture)
      gl.bindTexture(gl.TEXTURE_3D, texture)

      if (texturesByFilterId.size <= MAX_LUT_TEXTURE_COUNT) return
      const [[evictedFilterId, evictedTexture]] = texturesByFilterId
      texturesByFilterId.delete(evictedFilterId)
      gl.deleteTexture(evictedTexture)
    },
  }
}

function uploadLut(gl: WebGL2RenderingContext, { size, rgbBytes }: Lut): WebGLTexture {
  const texture = gl.createTexture()
  gl.bindTexture(gl.TEXTURE_3D, texture)
  gl.pixelStorei(gl.UNPACK_ALIGNMENT, 1)
  gl.texImage3D(gl.TEXTURE_3D, 0, gl.RGB8, size, size, size, 0, gl.RGB, gl.UNSIGNED_BYTE, rgbBytes)
  for (const parameter of [gl.TEXTURE_MIN_FILTER, gl.TEXTURE_MAG_FILTER]) {
    gl.texParameteri(gl.TEXTURE_3D, parameter, gl.LINEAR)
  }
  for (const parameter of [gl.TEXTURE_WRAP_S, gl.TEXTURE_WRAP_T, gl.TEXTURE_WRAP_R]) {
    gl.texParameteri(gl.TEXTURE_3D, parameter, gl.CLAMP_TO_EDGE)
  }
  return texture
}
