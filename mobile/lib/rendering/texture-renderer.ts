import type { ExpoWebGLRenderingContext } from 'expo-gl'
import {
  composeTransforms,
  createCenteredScale,
  createRectTransform,
  invertTransform,
  type AffineTransform,
} from '@/lib/camera/affine-transform'
import type { FilterId } from '@/lib/filters/filter'
import { createProgram } from './gl-program'
import { createLutTextureCache, type LutLoader } from './lut-texture-cache'
import type { RenderTarget, SourceTexture } from './render-target'
import { FRAGMENT_SHADER_SOURCE, SAMPLING_MODES, VERTEX_SHADER_SOURCE } from './shaders'

const VIEWPORT_TRIANGLE = new Float32Array([-1, -1, 3, -1, -1, 3])
const LUT_TEXTURE_UNIT = 1

export interface DrawRequest {
  source: SourceTexture
  target: RenderTarget
  /** Maps the target's unit square into the source's; both have their origin at the top left. */
  transform: AffineTransform
  /** `area` averages every texel under a target pixel, so it does not alias at any reduction. */
  sampling: keyof typeof SAMPLING_MODES
  filterId?: FilterId
}

/** Its GL objects live as long as the context. */
export interface TextureRenderer {
  gl: ExpoWebGLRenderingContext
  drawTexture(request: DrawRequest): void
}

export function createTextureRenderer(
  gl: ExpoWebGLRenderingContext,
  loadLut: LutLoader
): TextureRenderer {
  const program = createProgram(gl, VERTEX_SHADER_SOURCE, FRAGMENT_SHADER_SOURCE)
  const vertexArray = createTriangleVertexArray(gl)
  // On a phone each lookup blocks on the GL thread, so none runs during a draw.
  const uniforms = {
    pixelToTexture: gl.getUniformLocation(program, 'pixelToTexture'),
    samplingMode: gl.getUniformLocation(program, 'samplingMode'),
    lut: gl.getUniformLocation(program, 'lut'),
    isLutEnabled: gl.getUniformLocation(program, 'isLutEnabled'),
  }
  const { bindLutTexture } = createLutTextureCache(gl, loadLut)

  // The camera's own texture upload shares the context, so a draw assumes no earlier binding.
  function drawTexture(request: DrawRequest): void {
    const { source, target, sampling, filterId } = request
    const { a, b, c, d, e, f } = getPixelToTextureTransform(request)

    gl.bindFramebuffer(gl.FRAMEBUFFER, target.framebuffer)
    gl.viewport(0, 0, target.size.width, target.size.height)
    gl.useProgram(program)
    gl.bindVertexArray(vertexArray)
    gl.activeTexture(gl.TEXTURE0 + LUT_TEXTURE_UNIT)
    if (filterId) bindLutTexture(filterId)
    gl.uniform1i(uniforms.lut, LUT_TEXTURE_UNIT)
    gl.uniform1i(uniforms.isLutEnabled, filterId ? 1 : 0)
    bindSourceTexture(gl, source.texture)
    gl.uniformMatrix3fv(uniforms.pixelToTexture, false, Float32Array.of(a, b, 0, c, d, 0, e, f, 1))
    gl.uniform1i(uniforms.samplingMode, SAMPLING_MODES[sampling])
    gl.drawArrays(gl.TRIANGLES, 0, 3)
  }

  return { gl, drawTexture }
}

function getPixelToTextureTransform({ source, target, transform }: DrawRequest): AffineTransform {
  return composeTransforms(
    invertTransform(createRectTransform({ x: 0, y: 0, ...target.size })),
    // The drawing buffer is displayed with row 0 at the bottom.
    createCenteredScale(1, target.framebuffer ? 1 : -1),
    transform,
    createCenteredScale(source.isFlippedX ? -1 : 1, source.isFlippedY ? -1 : 1)
  )
}

function createTriangleVertexArray(gl: WebGL2RenderingContext): WebGLVertexArrayObject {
  const vertexArray = gl.createVertexArray()
  gl.bindVertexArray(vertexArray)
  gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer())
  gl.bufferData(gl.ARRAY_BUFFER, VIEWPORT_TRIANGLE, gl.STATIC_DRAW)
  gl.enableVertexAttribArray(0)
  gl.vertexAttribPointer(0, 2, gl.FLOAT, false, 0, 0)
  return vertexArray
}

function bindSourceTexture(gl: WebGL2RenderingContext, texture: WebGLTexture): void {
  gl.activeTexture(gl.TEXTURE0)
  gl.bindTexture(gl.TEXTURE_2D, texture)
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MIN_FILTER, gl.LINEAR)
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_MAG_FILTER, gl.LINEAR)
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_S, gl.CLAMP_TO_EDGE)
  gl.texParameteri(gl.TEXTURE_2D, gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE)
}
