import type { Lens } from '../../camera/camera-state'
import type { Correction, CueId, TipKind } from '../cue'
import type { SceneType, SubjectLabel } from '../scene-analysis'

/** One row of a tip table: how a cue is worded and how the state machine treats it. */
export interface CueDefinition {
  kind: TipKind
  /** The banner's label. A cue is confirmed only when no other cue of its topic is raised. */
  topic: string
  /** When false, the server's reply also raises the cue and supplies its instruction. */
  isMeasuredOnDevice: boolean
  /** The cue that overcorrecting this one raises. */
  oppositeCueId?: CueId
  /** Replaces this cue, without a correction, when its control is at the limit or has no effect. */
  escalationCueId?: CueId
  /** Cues that wait while this one can be shown, because correcting it may change them. */
  deferredCueIds?: readonly CueId[]
  /** The cue is never dismissed, because no photo is possible while it is raised. */
  isBlocking?: boolean
  /** The cue has no measurable result, so it ends once it has been delivered. */
  isUnverifiable?: boolean
  /** After one cue of this group has ended, the rest of the group is skipped for the session. */
  exclusionGroup?: string
  /** Whether one adjustment completes the cue, even if its condition still holds. */
  isSingleStep?(context: TipContext): boolean
  getWording(context: TipContext): CueWording
}

export type TipTable = Partial<Record<CueId, CueDefinition>>

export interface TipContext {
  subjectLabel: SubjectLabel | null
  sceneType: SceneType | null
  lens: Lens
  /** The control named by the cue's correction. */
  control: Correction['control'] | null
}

export const PHRASE_KEYS = [
  'instruction',
  // Replaces an instruction that was ignored.
  'rewording',
  // Progress while the target is still far.
  'continuing',
  'improving',
  // Alternates with `improving`, because a repeated text is not spoken.
  'finishing',
  // Used when this cue was raised by overcorrecting its opposite.
  'overshot',
  // Used when the control moves away from the target.
  'wrongDirection',
  'confirmation',
  // Replaces `confirmation` when the cue ends after one adjustment with its condition present.
  'compromise',
  // Replaces the `capture_ready` text while this cue is dismissed but still raised.
  'caveat',
] as const

export type PhraseKey = (typeof PHRASE_KEYS)[number]

export interface CuePhrases extends Partial<Record<PhraseKey, string>> {
  instruction: string
}

export interface CueWording extends CuePhrases {
  /** Overrides each phrase that names a gesture, which a screen reader would intercept. */
  screenReader?: Partial<CuePhrases>
}
