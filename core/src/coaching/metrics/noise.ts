import type { RgbaImage } from '../../geometry/types'
import { clampNumber } from '../../math'

const SAMPLES_PER_AXIS = 24
/** Green makes up most of luma, and costs a third as much to read. */
const GREEN_OFFSET = 1
/** Mean of the smaller half of |a - b - c + d| for four independent unit normal variables. */
const UNIT_NOISE_RESPONSE = 0.65
/** Residual at 2 px over that at 1 px. It is 1 for noise, within the sampling error. */
const RESIDUAL_GROWTH = { maxForNoise: 1.3, minForTexture: 1.6 }

/**
 * Standard deviation of the noise in levels. Differences caused by texture grow with the distance
 * between pixels and those caused by noise do not, so a residual that grows is discounted.
 */
export function measureNoiseSigma(frame: RgbaImage): number {
  const residual = measureResidual(frame, 1)
  if (residual === 0) return 0
  const growth = measureResidual(frame, 2) / residual
  const { maxForNoise, minForTexture } = RESIDUAL_GROWTH
  return residual * clampNumber((minForTexture - growth) / (minForTexture - maxForNoise), 0, 1)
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
      const offset = 4 * (row * width + column) + GREEN_OFFSET
      const residual =
        data[offset] - data[offset + right] - data[offset + down] + data[offset + down + right]
      residuals.push(residual < 0 ? -residual : residual)
    }
  }
  if (residuals.length < 2) return 0
  const smallerHalf = new Uint16Array(residuals).sort().subarray(0, residuals.length >> 1)
  const sum = smallerHalf.reduce((total, residual) => total + residual, 0)
  return sum / smallerHalf.length / UNIT_NOISE_RESPONSE
}
