import type { CueDetailTable, CuePolicyTable } from './cue-policy'

export const EXPOSURE_CUES = {
  backlight: {
    family: 'brightness',
    oppositeCueId: 'overexposure',
    escalationCueId: 'backlight',
  },
  overexposure: {
    family: 'brightness',
    oppositeCueId: 'underexposure',
    escalationCueId: 'overexposure',
  },
  underexposure: {
    family: 'brightness',
    oppositeCueId: 'overexposure',
    escalationCueId: 'low_light',
  },
  low_light: { family: 'brightness' },
  bright_background: { family: 'background' },
  dark_background: { family: 'background' },
} as const satisfies CuePolicyTable

export const EXPOSURE_DETAILS = {
  exposureCause: ['isolated_light', 'dull', 'contrast'],
} as const satisfies CueDetailTable

export const FOCUS_CUES = {
  lens_occlusion: { family: 'lens' },
  camera_shake: { family: 'steadiness' },
  subject_motion: { family: 'steadiness' },
  subject_defocus: { family: 'focus' },
  min_focus_distance: { family: 'focus', contradictingCueIds: ['zoom_in'] },
} as const satisfies CuePolicyTable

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
