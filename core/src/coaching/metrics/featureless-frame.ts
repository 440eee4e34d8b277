import type { FrameMetrics } from './frame-metrics'
import { getQuantile } from './histogram'

/** Edge contrast over median luma. Shading on a wall stays below it. */
const MIN_RELATIVE_CONTRAST = 0.07
/** When the block means span no more levels than this, faint edges are compressed noise. */
const MAX_UNIFORM_BLOCK_RANGE = 6
const MAX_NOISE_CONTRAST = 24

/** True when there is nothing to judge, as on a blank wall or with the lens covered. */
export function isFeaturelessFrame(metrics: FrameMetrics): boolean {
  const { luma } = metrics.blockTone
  const isUniform = getQuantile(luma, 0.99) - getQuantile(luma, 0.01) <= MAX_UNIFORM_BLOCK_RANGE
  const minContrast = isUniform
    ? MAX_NOISE_CONTRAST
    : MIN_RELATIVE_CONTRAST * getQuantile(luma, 0.5)
  return [metrics.frameSharpness, metrics.subjectSharpness].every(
    (sharpness) => sharpness === null || sharpness.edgeContrast < minContrast
  )
}
