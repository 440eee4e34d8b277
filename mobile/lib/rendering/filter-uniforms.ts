import {
  composeTransforms,
  createRectTransform,
  type AffineTransform,
} from '@smidge/core/geometry/affine-transform'
import type { Filter } from '@/lib/filter-catalog/filter'
import { setTransformUniform } from './gl-program'

/** Grains along the frame's short edge, at a `grain` of 0 and of 1. */
const FINE_GRAIN_COUNT = 1100
const COARSE_GRAIN_COUNT = 600
/** In sRGB values, at a `grain` of 1. The standard deviation is this divided by √3. */
const MAX_GRAIN_AMPLITUDE = 0.09
/**
 * The inverse of two unit vectors at 15° and 135°. The triangles of `sampleGrain` are then
 * equilateral, and none of their edges follows a pixel row.
 */
const LATTICE_TRANSFORM: AffineTransform = { a: 0.816, b: -0.299, c: 0.816, d: 1.115, e: 0, f: 0 }

/** `pixelToFrame` maps a target pixel to the frame's unit square, in whole quarter turns. */
export type FilterUniformSetter = (filter: Filter, pixelToFrame: AffineTransform) => void

export function createFilterUniformSetter(
  gl: WebGL2RenderingContext,
  program: WebGLProgram
): FilterUniformSetter {
  const frameLocation = gl.getUniformLocation(program, 'pixelToFrame')
  const grainLocation = gl.getUniformLocation(program, 'pixelToGrain')
  const amplitudeLocation = gl.getUniformLocation(program, 'grainAmplitude')
  const vignetteLocation = gl.getUniformLocation(program, 'vignette')

  return ({ grain, vignette }, pixelToFrame) => {
    const frameWidthPx = 1 / Math.hypot(pixelToFrame.a, pixelToFrame.c)
    const frameHeightPx = 1 / Math.hypot(pixelToFrame.b, pixelToFrame.d)
    const grainCount = FINE_GRAIN_COUNT + grain * (COARSE_GRAIN_COUNT - FINE_GRAIN_COUNT)
    const grainsPerPx = grainCount / Math.min(frameWidthPx, frameHeightPx)
    const frameToGrains = createRectTransform({
      x: 0,
      y: 0,
      width: frameWidthPx * grainsPerPx,
      height: frameHeightPx * grainsPerPx,
    })
    // Averaging the grains under a pixel lowers their deviation by this factor, as a reduction of
    // the full-size photo does.
    const averagingFactor = 1 / Math.hypot(1, grainsPerPx)

    setTransformUniform(gl, frameLocation, pixelToFrame)
    setTransformUniform(
      gl,
      grainLocation,
      composeTransforms(pixelToFrame, frameToGrains, LATTICE_TRANSFORM)
    )
    gl.uniform1f(amplitudeLocation, MAX_GRAIN_AMPLITUDE * grain * averagingFactor)
    gl.uniform1f(vignetteLocation, vignette)
  }
}
