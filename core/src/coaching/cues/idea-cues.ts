import type { CueDetailTable, CuePolicyTable } from './cue-policy'

const HEAD_CUE = { family: 'pose', requiredInput: 'head_angles' } as const
const HEAD_ANGLE_CUE = { ...HEAD_CUE, errorScale: { minChange: 8, maxNearError: 15 } } as const

export const IDEA_CUES = {
  pose_turn_left: { ...HEAD_ANGLE_CUE, oppositeCueId: 'pose_turn_right' },
  pose_turn_right: { ...HEAD_ANGLE_CUE, oppositeCueId: 'pose_turn_left' },
  pose_chin_up: { ...HEAD_ANGLE_CUE, oppositeCueId: 'pose_chin_down' },
  pose_chin_down: { ...HEAD_ANGLE_CUE, oppositeCueId: 'pose_chin_up' },
  pose_look_at_camera: HEAD_CUE,
  pose_turn_shoulders: HEAD_CUE,
  pose_close_gaps: { family: 'pose', requiredInput: 'group' },
  pose_eye_level: { family: 'angle', errorScale: { minChange: 8, maxNearError: 15 } },
  style_person: { family: 'style' },
  style_landscape: { family: 'style' },
  style_pet: { family: 'style' },
  style_food: { family: 'style' },
  style_night: { family: 'style' },
  style_document: { family: 'style' },
  style_other: { family: 'style' },
  no_subject: { family: 'verdict' },
  capture_ready: { family: 'verdict' },
} as const satisfies CuePolicyTable

export const IDEA_DETAILS = {} as const satisfies CueDetailTable
