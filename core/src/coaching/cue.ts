import { z } from 'zod'
import type { NormalizedPoint, NormalizedRect } from '../geometry/types'
import { CUE_FAMILIES, FAMILY_POLICIES, type CuePolicy, type FamilyPolicy } from './cues/cue-policy'
import {
  EXPOSURE_CUES,
  EXPOSURE_DETAILS,
  FOCUS_CUES,
  FRAMING_CUES,
  FRAMING_DETAILS,
} from './cues/fault-cues'
import { IDEA_CUES, IDEA_DETAILS } from './cues/idea-cues'

const CUE_TABLE = { ...EXPOSURE_CUES, ...FOCUS_CUES, ...FRAMING_CUES, ...IDEA_CUES }

export const CUE_DETAIL_VALUES = {
  ...EXPOSURE_DETAILS,
  ...FRAMING_DETAILS,
  ...IDEA_DETAILS,
}

export type CueId = keyof typeof CUE_TABLE
export type FaultCueId = { [Id in CueId]: CueRole<Id> extends 'fault' ? Id : never }[CueId]

type CueRole<Id extends CueId> = (typeof FAMILY_POLICIES)[(typeof CUE_TABLE)[Id]['family']]['role']

/** Each cue's own policy, merged with its family's. */
export const CUE_POLICIES = Object.fromEntries(
  Object.entries<CuePolicy<CueId>>(CUE_TABLE).map(([id, policy]) => [
    id,
    { ...FAMILY_POLICIES[policy.family], ...policy },
  ])
) as Record<CueId, CuePolicy<CueId> & FamilyPolicy>

/** In priority order, highest first. */
export const CUE_IDS = CUE_FAMILIES.flatMap((family) =>
  (Object.keys(CUE_TABLE) as CueId[]).filter((id) => CUE_TABLE[id].family === family)
)

export const MAX_TIP_LENGTH = 120

export const cueIdSchema = z.enum(CUE_IDS)
const tipKindSchema = z.enum(['composition', 'control', 'pose', 'exposure'])
export const coachTipSchema = z.object({
  kind: tipKindSchema,
  text: z.string().min(1).max(MAX_TIP_LENGTH),
  cueId: cueIdSchema,
})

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

/** Facts that a rule passes to the wording. The machine reads none of them. */
export type CueDetails = {
  -readonly [Name in keyof typeof CUE_DETAIL_VALUES]?: (typeof CUE_DETAIL_VALUES)[Name][number]
}

/** A detected fault and its correction. */
export interface Cue extends CueDetails {
  id: CueId
  /** Distance from the target in the cue's own unit. It falls to 0 as the user corrects the fault. */
  errorMagnitude: number
  /** Null when no camera control can clear the fault. */
  correction: Correction | null
  guide?: FramingGuide
}

/** The stages of a cue on screen. The machine selects one, and `tips/` has a phrase for each. */
export const CUE_PHASES = [
  'instruction',
  // Confirms the previous correction and gives this instruction in one text.
  'chained',
  // The instruction was ignored.
  'rewording',
  // A tap on a doubtful target had no effect, so the user chooses the point.
  'retargeting',
  // Progress while the target is still far.
  'continuing',
  'improving',
  // Alternates with `improving`, because a repeated text is not spoken.
  'finishing',
  // Overcorrecting the opposite cue raised this one.
  'overshot',
  // The control moves away from the target.
  'wrongDirection',
  'confirmation',
  // The instruction was followed without effect.
  'ineffective',
] as const

export type CuePhase = (typeof CUE_PHASES)[number]

export type FaultCue = Cue & { id: FaultCueId }

export function isFaultCue(cue: Cue): cue is FaultCue {
  return CUE_POLICIES[cue.id].role === 'fault'
}

/** One cue id gives different advice for each control, as `backlight` does. */
export function isSameCueAndControl(first: Cue, second: Cue): boolean {
  return first.id === second.id && first.correction?.control === second.correction?.control
}

export function isSameFamily(first: Cue, second: Cue): boolean {
  return CUE_POLICIES[first.id].family === CUE_POLICIES[second.id].family
}

/** Sort comparator: negative when `first` has the higher priority. */
export function compareCuePriority(first: Cue, second: Cue): number {
  return CUE_IDS.indexOf(first.id) - CUE_IDS.indexOf(second.id)
}
