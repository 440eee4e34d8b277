import type { RgbaImage } from '../../geometry/types'
import { getLuma } from './luma'

const SAMPLES_PER_AXIS = 24
/** Mean of the smaller half of |a - b - c + d| for four independent unit normal variables. */
const UNIT_NOISE_RESPONSE = 0.65

/**
 * Standard deviation of luma noise in levels. Texture grows with the distance between samples and
 * noise does not, so the variance is extrapolated from distances of 1 and 2 px to zero.
 */
export function measureNoiseSigma(patch: RgbaImage): number {
  const variance = 2 * measureResidual(patch, 1) ** 2 - measureResidual(patch, 2) ** 2
  return Math.sqrt(Math.max(0, variance))
}

/** The mixed second difference cancels gradients; dropping its larger half removes edges. */
function measureResidual({ data, width, height }: RgbaImage, distancePx: number): number {
  const right = 4 * distancePx
  const down = right * width
  const columnStep = Math.ceil(width / SAMPLES_PER_AXIS)
  const rowStep = Math.ceil(height / SAMPLES_PER_AXIS)
  const residuals: number[] = []
  for (let row = 0; row < height - distancePx; row += rowStep) {
    for (let column = 0; column < width - distancePx; column += columnStep) {
      const offset = 4 * (row * width + column)
      const upperDifference = getLuma(data, offset) - getLuma(data, offset + right)
      const lowerDifference = getLuma(data, offset + down) - getLuma(data, offset + down + right)
      residuals.push(Math.abs(upperDifference - lowerDifference))
    }
  }
  if (residuals.length < 2) return 0
  const smallerHalf = new Uint16Array(residuals).sort().subarray(0, residuals.length >> 1)
  const sum = smallerHalf.reduce((total, residual) => total + residual, 0)
  return sum / smallerHalf.length / UNIT_NOISE_RESPONSE
}
