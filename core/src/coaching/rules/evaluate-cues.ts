import { compareCuePriority, type Cue } from '../cue'
import { isFeaturelessFrame } from '../metrics/featureless-frame'
import type { VerdictCueId } from '../tips/verdict-tips'
import type { CueContext } from './cue-context'
import { evaluateExposureCues } from './exposure-rules'
import { evaluateFocusCues } from './focus-rules'
import { evaluateZoomCues } from './zoom-rules'

const RULE_FAMILIES = [evaluateExposureCues, evaluateFocusCues, evaluateZoomCues]

/** Returns every fault, highest priority first. */
export function evaluateCues(context: CueContext): Cue[] {
  return RULE_FAMILIES.flatMap((evaluateFamily) => evaluateFamily(context)).sort(compareCuePriority)
}

/** What to say when there is no fault to coach. */
export function getVerdictCueId({ subject, metrics }: CueContext): VerdictCueId {
  return !subject && isFeaturelessFrame(metrics) ? 'no_subject' : 'capture_ready'
}
