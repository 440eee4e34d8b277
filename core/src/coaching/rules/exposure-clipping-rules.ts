import type { Cue, CueId } from '../cue'
import type { CueContext } from './cue-context'
import {
  createExposureCorrection,
  getHighlightExcessEv,
  getHighlightHeadroomEv,
  getShadowDeficitEv,
  MIN_EXPOSURE_STEP_EV,
  type ExposureThreshold,
} from './exposure-levels'
import { selectThreshold } from './hysteresis'

export type ExposureContext = Pick<CueContext, 'metrics' | 'cameraState' | 'latchedCueIds'>

interface BiasRule {
  id: 'overexposure' | 'underexposure'
  /** Replaces `id` when the bias is at its limit. */
  escalationCueId?: CueId
  /** Positive while the frame is on the wrong side of `threshold`. */
  getErrorEv(threshold: ExposureThreshold): number
  /** The largest change of bias that does not raise the opposite cue. */
  maxChangeEv: number
}

/** The two checks that need no scene analysis, and so also run outside a session. */
export function evaluateClippingCues(context: ExposureContext): Cue[] {
  const { metrics } = context
  const rules: BiasRule[] = [
    {
      id: 'overexposure',
      getErrorEv: (threshold) => getHighlightExcessEv(metrics, threshold),
      maxChangeEv: -getShadowDeficitEv(metrics, 'exit'),
    },
    {
      id: 'underexposure',
      getErrorEv: (threshold) => getShadowDeficitEv(metrics, threshold),
      maxChangeEv: getHighlightHeadroomEv(metrics),
    },
  ]
  return rules.map((rule) => evaluateBiasRule(context, rule)).filter((cue) => cue !== null)
}

/** When no bias satisfies both ends of the histogram, the correction is one small step. */
export function evaluateBiasRule(
  { cameraState, latchedCueIds }: ExposureContext,
  { id, escalationCueId = id, getErrorEv, maxChangeEv }: BiasRule
): Cue | null {
  if (getErrorEv(selectThreshold(latchedCueIds, id, escalationCueId)) <= 0) return null
  const stepEv = Math.max(MIN_EXPOSURE_STEP_EV, Math.min(getErrorEv('target'), maxChangeEv))
  const correction = createExposureCorrection(cameraState, id === 'overexposure' ? -stepEv : stepEv)
  return { id: correction ? id : escalationCueId, errorMagnitude: getErrorEv('exit'), correction }
}
