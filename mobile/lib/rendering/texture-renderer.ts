import {
  composeTransforms,
  createCenteredScale,
  createRectTransform,
  IDENTITY_TRANSFORM,
  invertTransform,
  type AffineTransform,
} from '@smidge/core/geometry/affine-transform'
import type { ExpoWebGLRenderingContext } from 'expo-gl'
import { getFilter } from '@/lib/filter-catalog/catalog'
import type { FilterId } from '@/lib/filter-catalog/filter'
import { createFilterUniformSetter, type FilterUniformSetter } from './filter-uniforms'
import { createProgram, setTransformUniform } from './gl-program'
import { createLutTextureCache, type LutLoader } from './lut-texture-cache'
import type { RenderTarget, SourceTexture } from './render-target'
import { createFragmentShaderSource, VERTEX_SHADER_SOURCE, type SamplingMode } from './shaders'

const VIEWPORT_TRIANGLE = new Float32Array([-1, -1, 3, -1, -1, 3])
const LUT_TEXTURE_UNIT = 1

interface DrawRequest {
  source: SourceTexture
  target: RenderTarget
  /** Maps the target's unit square into the source's; both have their origin at the top left. */
  transform: AffineTransform
  /** `area` averages every texel under a target pixel, so it does not alias at any reduction. */
  sampling: SamplingMode
  filterId?: FilterId
  /** Maps the target's unit square to the frame's, for grain and vignette. Defaults to identity. */
  frameTransform?: AffineTransform
}

/** Its GL objects live as long as the context. */
export interface TextureRenderer {
  gl: ExpoWebGLRenderingContext
  drawTexture(request: DrawRequest): void
}

interface ProgramVariant {
  program: WebGLProgram
  transformLocation: WebGLUniformLocation | null
  sizeLocation: WebGLUniformLocation | null
  setFilterUniforms?: FilterUniformSetter
}

export function createTextureRenderer(
  gl: ExpoWebGLRenderingContext,
  loadLut: LutLoader
): TextureRenderer {
  const vertexArray = createTriangleVertexArray(gl)
  const variantsByKey: Partial<Record<string, ProgramVariant>> = {}
  const { bindLutTexture } = createLutTextureCache(gl, loadLut)

  function getProgramVariant(sampling: SamplingMode, hasFilter: boolean): ProgramVariant {
    return (variantsByKey[`${sampling}:${hasFilter}`] ??= createProgramVariant(
      gl,
      sampling,
      hasFilter
    ))
  }

  // The camera's own texture upload shares the context, so a draw assumes no earlier binding.
  function drawTexture(request: DrawRequest): void {
    const { source, target, sampling, filterId, frameTransform = IDENTITY_TRANSFORM } = request
    const { program, transformLocation, sizeLocation, setFilterUniforms } = getProgramVariant(
      sampling,
      Boolean(filterId)
    )
    const pixelToTarget = getPixelToTargetTransform(target)
    const pixelToTexture = composeTransforms(
      pixelToTarget,
      request.transform,
      createCenteredScale(source.isFlippedX ? -1 : 1, source.isFlippedY ? -1 : 1)
    )

    gl.bindFramebuffer(gl.FRAMEBUFFER, target.framebuffer)
    gl.viewport(0, 0, target.size.width, target.size.height)
    gl.useProgram(program)
    gl.bindVertexArray(vertexArray)
    if (filterId) {
      gl.activeTexture(gl.TEXTURE0 + LUT_TEXTURE_UNIT)
      bindLutTexture(filterId)
      setFilterUniforms?.(getFilter(filterId), composeTransforms(pixelToTarget, frameTransform))
    }
    bindSourceTexture(gl, source.texture)
    setTransformUniform(gl, transformLocation, pixelToTexture)
    // A variant that reads no varying has a null sizeLocation, which expo-gl treats as location 0.
    if (sizeLocation) gl.uniform2f(sizeLocation, target.size.width, target.size.height)
    gl.drawArrays(gl.TRIANGLES, 0, 3)
  }

  return { gl, drawTexture }
}

/** On a phone each uniform lookup blocks on the GL thread, so it runs once per variant. */
function createProgramVariant(
  gl: WebGL2RenderingContext,
  sampling: SamplingMode,
  hasFilter: boolean
): ProgramVariant {
  const fragmentSource = createFragmentShaderSource(sampling, hasFilter)
  const program = createProgram(gl, VERTEX_SHADER_SOURCE, fragmentSource)
  gl.useProgram(program)
  const variant = {
    program,
    transformLocation: gl.getUniformLocation(program, 'pixelToTexture'),
    sizeLocation: gl.getUniformLocation(program, 'targetSize'),
  }
  if (!hasFilter) return variant
  gl.uniform1i(gl.getUniformLocation(program, 'lut'), LUT_TEXTURE_UNIT)
  return { ...variant, setFilterUniforms: createFilterUniformSetter(gl, program) }
}

function getPixelToTargetTransform(target: RenderTarget): AffineTransform {
  return composeTransforms(
    invertTransform(createRectTransform({ x: 0, y: 0, ...target.size })),
    // The drawing buffer is displayed with row 0 at the bottom.
    createCenteredScale(1, target.framebuffer ? 1 : -1)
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
