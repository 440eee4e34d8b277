/** How the machine treats one cue. `cue.ts` narrows `Id` to the known cue ids. */
export interface CuePolicy<Id extends string = string> {
  family: CueFamily
  /** The cue that overcorrecting this one raises. */
  oppositeCueId?: Id
  /** Replaces this cue, without a correction, when its control is at the limit or has no effect. */
  escalationCueId?: Id
  /** Cues that wait while this one can be shown, because correcting it may change them. */
  deferredCueIds?: readonly Id[]
  /** Cues that would undo this one. They are not shown after it, until the subject changes. */
  contradictingCueIds?: readonly Id[]
  /** Reports progress from `errorMagnitude`, for a cue that has a direction but no control. */
  errorScale?: ErrorScale
  /** A cue that clears while this input is missing is not confirmed. */
  requiredInput?: RuleInput
}

/** A family's rows are in priority order, highest first. */
export type CuePolicyTable = Record<string, CuePolicy>

/** Each optional field that a rule may set on a `Cue` for its wording, with its possible values. */
export type CueDetailTable = Record<string, readonly unknown[]>

/** In the unit of the cue's `errorMagnitude`. */
interface ErrorScale {
  /** A smaller change is noise. */
  minChange: number
  maxNearError: number
}

export type RuleInput = 'sharpness' | 'roll' | 'placement' | 'head_angles' | 'group'

/** In priority order, highest first. */
export const CUE_FAMILIES = [
  'lens',
  'brightness',
  'steadiness',
  'focus',
  'zoom',
  'level',
  'framing',
  'pose',
  'angle',
  'background',
  'style',
  'verdict',
] as const

export type CueFamily = (typeof CUE_FAMILIES)[number]

export interface FamilyPolicy {
  /**
   * A `fault` prevents `capture_ready`. A `suggestion` is coached like a fault, but may be declined.
   * A `remark` has no measurable result and is given once.
   */
  role: 'fault' | 'suggestion' | 'remark' | 'verdict'
  /** When false, the server's reply also raises the cue and supplies its instruction. */
  isMeasuredOnDevice: boolean
  /** The cue is never dismissed, because no photo is possible while it is raised. */
  isBlocking?: boolean
  /** Following the cue moves the phone or the subject, which raises other cues for a moment. */
  isFollowedByMovement?: boolean
  /** A reply that only moves the subject's box can change the cue, without any user action. */
  isRelativeToSubject?: boolean
  requiredInput?: RuleInput
}

export const FAMILY_POLICIES = {
  lens: { role: 'fault', isMeasuredOnDevice: true, isBlocking: true },
  brightness: { role: 'fault', isMeasuredOnDevice: true, isRelativeToSubject: true },
  steadiness: { role: 'fault', isMeasuredOnDevice: true },
  focus: { role: 'fault', isMeasuredOnDevice: true, requiredInput: 'sharpness' },
  zoom: { role: 'fault', isMeasuredOnDevice: true, isRelativeToSubject: true },
  level: { role: 'fault', isMeasuredOnDevice: true, isFollowedByMovement: true },
  framing: {
    role: 'fault',
    isMeasuredOnDevice: false,
    isRelativeToSubject: true,
    isFollowedByMovement: true,
  },
  pose: { role: 'suggestion', isMeasuredOnDevice: false, isFollowedByMovement: true },
  angle: { role: 'suggestion', isMeasuredOnDevice: true, isFollowedByMovement: true },
  background: { role: 'remark', isMeasuredOnDevice: true },
  style: { role: 'remark', isMeasuredOnDevice: false },
  verdict: { role: 'verdict', isMeasuredOnDevice: true },
} as const satisfies Record<CueFamily, FamilyPolicy>
