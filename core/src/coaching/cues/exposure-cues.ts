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
