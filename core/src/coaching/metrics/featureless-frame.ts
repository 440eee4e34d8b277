import type { FrameMetrics } from './frame-metrics'
import { getQuantile } from './histogram'

/** Edge contrast over median luma. Shading on a wall stays below it. */
const MIN_RELATIVE_CONTRAST = 0.07

/** True when there is nothing to judge, as on a blank wall or with the lens covered. */
export function isFeaturelessFrame(metrics: FrameMetrics): boolean {
  const minContrast = MIN_RELATIVE_CONTRAST * getQuantile(metrics.frameTone.luma, 0.5)
  return [metrics.frameSharpness, metrics.subjectSharpness].every(
    (sharpness) => sharpness === null || sharpness.edgeContrast < minContrast
  )
}
