import type { CueDetailTable, CuePolicyTable } from './cue-policy'

export const FOCUS_CUES = {
  lens_occlusion: { family: 'lens' },
  camera_shake: { family: 'steadiness' },
  subject_motion: { family: 'steadiness' },
  subject_defocus: { family: 'focus' },
  min_focus_distance: { family: 'focus', contradictingCueIds: ['zoom_in'] },
} as const satisfies CuePolicyTable

export const FOCUS_DETAILS = {} as const satisfies CueDetailTable
