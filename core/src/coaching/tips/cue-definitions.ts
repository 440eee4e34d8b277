import type { CueId } from '../cue'
import type { CueDefinition } from './types'
import { COMPOSITION_TIPS } from './composition-tips'
import { EXPOSURE_TIPS } from './exposure-tips'
import { FOCUS_TIPS } from './focus-tips'
import { POSE_TIPS } from './pose-tips'
import { STYLE_TIPS } from './style-tips'
import { VERDICT_TIPS } from './verdict-tips'
import { ZOOM_TIPS } from './zoom-tips'

export const CUE_DEFINITIONS: Record<CueId, CueDefinition> = {
  ...EXPOSURE_TIPS,
  ...FOCUS_TIPS,
  ...ZOOM_TIPS,
  ...COMPOSITION_TIPS,
  ...POSE_TIPS,
  ...STYLE_TIPS,
  ...VERDICT_TIPS,
}
