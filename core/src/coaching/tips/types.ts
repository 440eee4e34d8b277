import type { Lens } from '../../camera/camera-state'
import type { Correction, CueId, TipKind } from '../cue'
import type { CueContext } from '../rules/cue-context'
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
  /** Cues that following this one raises for a moment. They wait until it has ended. */
  sideEffectCueIds?: readonly CueId[]
  /** The cue is never dismissed, because no photo is possible while it is raised. */
  isBlocking?: boolean
  /** Advice with no measurable result. It follows every fault, and ends once it is delivered. */
  isUnverifiable?: boolean
  /** After one cue of this group has been shown, the rest of the group is skipped. */
  exclusionGroup?: string
  /** Reports progress from `errorMagnitude`, for a cue that has a direction but no control. */
  errorScale?: ErrorScale
  /** Replaces `INACTIVITY_TIMEOUT_MS`. */
  inactivityTimeoutMs?: number
  /** False when the rule lacks its input, so that a cue that cleared must not be confirmed. */
  isMeasurable?(context: CueContext): boolean
  /** Whether one adjustment completes the cue, even if its condition still holds. */
  isSingleStep?(context: TipContext): boolean
  getWording(context: TipContext): CueWording
}

/** In the unit of the cue's `errorMagnitude`. */
export interface ErrorScale {
  /** A smaller change is noise. */
  minChange: number
  maxNearError: number
}

export type TipTable = Partial<Record<CueId, CueDefinition>>

export interface TipContext {
  subjectLabel: SubjectLabel | null
  sceneType: SceneType | null
  lens: Lens
  /** The control named by the cue's correction. */
  control: Correction['control'] | null
  isSubjectCutOff?: boolean
  /** Any non-negative integer. It selects one of a style cue's texts. */
  variantIndex?: number
}

export const PHRASE_KEYS = [
  'instruction',
  // Confirms the previous correction and gives this instruction in one text.
  'chained',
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
  // Ends a cue whose advice was followed without effect.
  'ineffective',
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
