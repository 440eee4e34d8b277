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

/** A detected fault and its correction. */
export interface Cue {
  id: CueId
  /** Distance from the target in the cue's own unit. It falls to 0 as the user corrects the fault. */
  errorMagnitude: number
  /** Null when no camera control can clear the fault. */
  correction: Correction | null
}

/** Sort comparator: negative when `first` has the higher priority. */
export function compareCuePriority(first: Cue, second: Cue): number {
  return CUE_IDS.indexOf(first.id) - CUE_IDS.indexOf(second.id)
}
