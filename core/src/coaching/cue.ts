import { z } from 'zod'
import type { NormalizedPoint, NormalizedRect } from '../geometry/types'

/** In priority order, highest first. */
export const CUE_IDS = [
  'lens_occlusion',
  'backlight',
  'overexposure',
  'underexposure',
  'low_light',
  'camera_shake',
  'subject_motion',
  'subject_defocus',
  'min_focus_distance',
  'zoom_out',
  'zoom_in',
  'zoom_excessive',
  'rotate_left',
  'rotate_right',
  'move_left',
  'move_right',
  'move_back',
  'tilt_up',
  'tilt_down',
  'pose_turn_left',
  'pose_turn_right',
  'pose_chin_up',
  'pose_chin_down',
  'pose_look_at_camera',
  'pose_turn_shoulders',
  'pose_close_gaps',
  'pose_eye_level',
  'style_person',
  'style_landscape',
  'style_pet',
  'style_food',
  'style_night',
  'style_document',
  'style_other',
  'no_subject',
  'capture_ready',
] as const

export const MAX_TIP_LENGTH = 120

export const cueIdSchema = z.enum(CUE_IDS)
export const tipKindSchema = z.enum(['composition', 'control', 'pose', 'exposure'])
export const coachTipSchema = z.object({
  kind: tipKindSchema,
  text: z.string().min(1).max(MAX_TIP_LENGTH),
  cueId: cueIdSchema,
})

export type CueId = z.infer<typeof cueIdSchema>
export type TipKind = z.infer<typeof tipKindSchema>
export type CoachTip = z.infer<typeof coachTipSchema>

/** The control setting that is predicted to clear a cue. The preview draws it; Fix it applies it. */
export type Correction =
  | { control: 'focus'; focusPoint: NormalizedPoint; targetBox: NormalizedRect }
  | { control: 'exposure'; exposureBiasEv: number }
  | { control: 'zoom'; zoomFactor: number }

/** What the preview draws for a cue that the user follows by moving the phone. In frame space. */
export type FramingGuide =
  | { type: 'aim'; subjectPoint: NormalizedPoint; targetPoint: NormalizedPoint }
  /** `rollDegrees` is positive when the phone's right side is low. */
  | { type: 'level'; rollDegrees: number }
  | { type: 'distance' }

/** A detected fault and its correction. */
export interface Cue {
  id: CueId
  /** Distance from the target in the cue's own unit. It falls to 0 as the user corrects the fault. */
  errorMagnitude: number
  /** Null when no camera control can clear the fault. */
  correction: Correction | null
  guide?: FramingGuide
  isSubjectCutOff?: boolean
}

/** Sort comparator: negative when `first` has the higher priority. */
export function compareCuePriority(first: Cue, second: Cue): number {
  return CUE_IDS.indexOf(first.id) - CUE_IDS.indexOf(second.id)
}
