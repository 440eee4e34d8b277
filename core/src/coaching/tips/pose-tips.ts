import { getGroupAddress, getSubjectNames } from './subject-names'
import type { CueWording, TipTable } from './types'

const CONFIRMATION = 'That’s it. Hold it there.'

/** Each is addressed to the people in the picture, except `pose_eye_level`. */
export const POSE_TIPS = {
  pose_turn_left: () => getTurnWording('left'),
  pose_turn_right: () => getTurnWording('right'),
  pose_chin_up: () => getChinWording('Lift', 'up'),
  pose_chin_down: () => getChinWording('Dip', 'down'),
  pose_look_at_camera: (context) => ({
    instruction: `${getGroupAddress(context)}, look at the camera.`,
    rewording: 'All eyes on the phone, please.',
    confirmation: CONFIRMATION,
  }),
  pose_turn_shoulders: () => ({
    instruction: 'Turn your shoulders toward the camera.',
    rewording: 'Bring your far shoulder a little forward.',
    confirmation: CONFIRMATION,
  }),
  pose_close_gaps: (context) => ({
    instruction: `${getGroupAddress(context)}, squeeze in a little closer.`,
    rewording: 'Shoulder to shoulder, please.',
    improving: 'A little closer still.',
    confirmation: CONFIRMATION,
  }),
  pose_eye_level: (context) => ({
    instruction: `Get down to eye level with ${getSubjectNames(context).whole}.`,
    rewording: 'Crouch, and hold the phone upright.',
    improving: 'A smidge lower.',
    confirmation: 'That’s it. A much better angle.',
  }),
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
