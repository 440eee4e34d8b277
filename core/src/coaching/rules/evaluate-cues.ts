import { compareCuePriority, type Cue } from '../cue'
import type { RuleInput } from '../cues/cue-policy'
import { listSubjectFaces } from './body-geometry'
import type { CueContext } from './cue-context'
import { evaluateExposureCues } from './exposure-rules'
import { evaluateFocusCues, getFocusStatus } from './focus-rules'
import { evaluateFramingCues } from './framing-rules'
import { evaluateLevelCues, measureRollDegrees } from './level-rule'
import { evaluatePoseCues } from './pose-rules'
import { evaluateStyleCues } from './style-rule'
import { measureSubjectPlacement } from './subject-placement'
import { isBlankFrame } from './verdict-rule'
import { evaluateZoomCues } from './zoom-rules'

const CONTROL_RULES = [evaluateExposureCues, evaluateFocusCues, evaluateZoomCues]
const CONTENT_RULES = [evaluateLevelCues, evaluateFramingCues, evaluatePoseCues, evaluateStyleCues]

/** Returns every fault, highest priority first, and then the scene's style cue. */
export function evaluateCues(context: CueContext): Cue[] {
  const rules = isBlankFrame(context) ? CONTROL_RULES : [...CONTROL_RULES, ...CONTENT_RULES]
  return rules.flatMap((evaluateRule) => evaluateRule(context)).sort(compareCuePriority)
}

export function hasRuleInput(context: CueContext, input: RuleInput): boolean {
  switch (input) {
    case 'sharpness':
      return getFocusStatus(context) === 'sharp'
    case 'roll':
      return measureRollDegrees(context) !== null
    case 'placement':
      return measureSubjectPlacement(context) !== null
    case 'head_angles':
      return listSubjectFaces(context).some(({ headAngles }) => headAngles !== null)
    case 'group':
      return context.subject?.label === 'group'
  }
}
