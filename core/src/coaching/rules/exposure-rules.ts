import type { Cue } from '../cue'
import { getQuantile } from '../metrics/histogram'
import type { CueContext } from './cue-context'
import { createExposureCue, evaluateClippingCues } from './exposure-clipping-rules'

export function evaluateExposureCues(context: CueContext): Cue[] {
  const highlightLuma = Math.max(1, getQuantile(context.metrics.lumaHistogram, 0.99))
  if (highlightLuma >= (context.raisedCueIds.includes('underexposure') ? 180 : 162)) {
    return evaluateClippingCues(context)
  }
  const deficitEv = 2.2 * Math.log2(180 / highlightLuma)
  return [createExposureCue('underexposure', deficitEv, deficitEv + 0.6, context.cameraState)]
}
