import type { CueId } from '../cue'
import type { CueDefinition } from './types'
import { EXPOSURE_TIPS } from './exposure-tips'
import { FOCUS_TIPS } from './focus-tips'
import { VERDICT_TIPS } from './verdict-tips'
import { ZOOM_TIPS } from './zoom-tips'

export const CUE_DEFINITIONS: Record<CueId, CueDefinition> = {
  ...EXPOSURE_TIPS,
  ...FOCUS_TIPS,
  ...ZOOM_TIPS,
  ...VERDICT_TIPS,
}
