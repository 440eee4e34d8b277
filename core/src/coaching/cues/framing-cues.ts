import type { CueDetailTable, CuePolicyTable } from './cue-policy'

const LEVEL_CUE = {
  family: 'level',
  requiredInput: 'roll',
  errorScale: { minChange: 1.5, maxNearError: 6 },
} as const
const AIM_CUE = {
  family: 'framing',
  requiredInput: 'placement',
  errorScale: { minChange: 0.04, maxNearError: 0.16 },
} as const

export const FRAMING_CUES = {
  zoom_out: {
    family: 'zoom',
    oppositeCueId: 'zoom_in',
    deferredCueIds: ['min_focus_distance'],
  },
  zoom_in: { family: 'zoom', oppositeCueId: 'zoom_out', contradictingCueIds: ['move_back'] },
  zoom_excessive: {
    family: 'zoom',
    oppositeCueId: 'zoom_in',
    deferredCueIds: ['subject_defocus', 'min_focus_distance'],
  },
  rotate_left: { ...LEVEL_CUE, oppositeCueId: 'rotate_right' },
  rotate_right: { ...LEVEL_CUE, oppositeCueId: 'rotate_left' },
  move_left: { ...AIM_CUE, oppositeCueId: 'move_right' },
  move_right: { ...AIM_CUE, oppositeCueId: 'move_left' },
  move_back: { family: 'framing', requiredInput: 'placement', contradictingCueIds: ['zoom_in'] },
  tilt_up: { ...AIM_CUE, oppositeCueId: 'tilt_down' },
  tilt_down: { ...AIM_CUE, oppositeCueId: 'tilt_up' },
} as const satisfies CuePolicyTable

export const FRAMING_DETAILS = { isSubjectCutOff: [false, true] } as const satisfies CueDetailTable
