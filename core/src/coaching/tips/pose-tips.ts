import { listSubjectFaces } from '../rules/body-geometry'
import { MOVEMENT_SIDE_EFFECT_CUE_IDS } from './composition-tips'
import { getSubjectNames } from './subject-names'
import type { CueDefinition, CueWording, TipTable } from './types'

const POSE_CUE = {
  kind: 'pose',
  topic: 'Pose',
  exclusionGroup: 'pose',
  isMeasuredOnDevice: false,
  sideEffectCueIds: ['subject_motion'],
  // A pose may be deliberate, so it is dropped sooner than a fault and leaves no caveat.
  inactivityTimeoutMs: 5_000,
} satisfies Partial<CueDefinition>
const HEAD_CUE = {
  ...POSE_CUE,
  isMeasurable: (context) => listSubjectFaces(context).some(({ headAngles }) => headAngles),
} satisfies Partial<CueDefinition>
const HEAD_ANGLE_CUE = { ...HEAD_CUE, errorScale: { minChange: 8, maxNearError: 15 } }

const CONFIRMATION = 'That’s it. Hold it there.'

/** Each is addressed to the people in the picture, except `pose_eye_level`. */
export const POSE_TIPS = {
  pose_turn_left: {
    ...HEAD_ANGLE_CUE,
    oppositeCueId: 'pose_turn_right',
    getWording: () => getTurnWording('left'),
  },
  pose_turn_right: {
    ...HEAD_ANGLE_CUE,
    oppositeCueId: 'pose_turn_left',
    getWording: () => getTurnWording('right'),
  },
  pose_chin_up: {
    ...HEAD_ANGLE_CUE,
    oppositeCueId: 'pose_chin_down',
    getWording: () => getChinWording('Lift', 'up'),
  },
  pose_chin_down: {
    ...HEAD_ANGLE_CUE,
    oppositeCueId: 'pose_chin_up',
    getWording: () => getChinWording('Dip', 'down'),
  },
  pose_look_at_camera: {
    ...HEAD_CUE,
    getWording: () => ({
      instruction: 'Everyone, look at the camera.',
      rewording: 'All eyes on the phone, please.',
      confirmation: CONFIRMATION,
    }),
  },
  pose_turn_shoulders: {
    ...HEAD_CUE,
    getWording: () => ({
      instruction: 'Turn your shoulders toward the camera.',
      rewording: 'Bring your far shoulder a little forward.',
      confirmation: CONFIRMATION,
    }),
  },
  pose_close_gaps: {
    ...POSE_CUE,
    isMeasurable: ({ subject }) => subject?.label === 'group',
    getWording: () => ({
      instruction: 'Everyone, squeeze in a little closer.',
      rewording: 'Shoulder to shoulder, everyone.',
      improving: 'A little closer still, everyone.',
      confirmation: CONFIRMATION,
    }),
  },
  pose_eye_level: {
    ...POSE_CUE,
    topic: 'Angle',
    isMeasuredOnDevice: true,
    sideEffectCueIds: MOVEMENT_SIDE_EFFECT_CUE_IDS,
    getWording: (context) => ({
      instruction: `Get down to eye level with ${getSubjectNames(context).whole}.`,
      rewording: 'Crouch, and hold the phone upright.',
      improving: 'A smidge lower.',
      confirmation: 'That’s it. Eye to eye.',
    }),
  },
} satisfies TipTable

function getTurnWording(side: 'left' | 'right'): CueWording {
  return {
    instruction: `Turn your face a little to your ${side}.`,
    rewording: `Look to your ${side}, toward the camera.`,
    continuing: `Keep turning to your ${side}.`,
    improving: `A smidge more to your ${side}.`,
    overshot: `Too far. Back to your ${side} a smidge.`,
    wrongDirection: `Other way. Turn to your ${side}.`,
    confirmation: CONFIRMATION,
  }
}

function getChinWording(verb: string, direction: 'up' | 'down'): CueWording {
  return {
    instruction: `${verb} your chin a little.`,
    rewording: `Chin ${direction}, and look at the camera.`,
    improving: `Chin ${direction} a smidge more.`,
    overshot: `Too far. Chin ${direction} a smidge.`,
    wrongDirection: `Other way. Chin ${direction}.`,
    confirmation: CONFIRMATION,
  }
}
