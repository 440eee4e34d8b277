import type { CameraState } from '../../../camera/camera-state'
import type { Cue, CueId, CuePhase, FaultCueId, VerdictCueId } from '../../cue'
import type { SceneType } from '../../scene-analysis'

export interface GuidanceState {
  step: GuidanceStep
  /** What the rules returned last, before escalation. */
  ruleCueIds: readonly CueId[]
  /** After escalation, by priority, dismissed cues included. */
  raisedCues: readonly RaisedCue[]
  /** The last time at which a cue that could be shown was raised. */
  actionableAtMs: number
  /** In the order of their first steps. A new scene after a verdict clears the list. */
  shownCueIds: readonly CueId[]
  /** The scene type at the last `capture_ready`. */
  readySceneType: SceneType | null
  /** Zoom is not coached again at this factor, so that a composition step cannot reopen it. */
  lockedZoomFactor: number | null
  dismissedCueIds: readonly CueId[]
  /** Single-step cues whose step was taken. They return if the scene type changes. */
  steppedCueIds: readonly CueId[]
  /** Raised cues whose control was used without effect. */
  ineffectiveCues: readonly Cue[]
  /** How often each cue ended without its control being used. */
  recurrenceCounts: Partial<Record<CueId, number>>
  previousStep: { cue: Cue; endedAtMs: number; reversalCount: number } | null
}

export interface RaisedCue {
  cue: Cue
  raisedAtMs: number
}

export type GuidanceStep = WaitingStep | CueStep | ResolvedStep | VerdictStep

export interface WaitingStep {
  type: 'waiting'
  startedAtMs: number
  /** Whether the user asked for a tip, which is acknowledged aloud. */
  isRequested: boolean
}

export interface CueStep {
  type: 'cue'
  startedAtMs: number
  cue: Cue
  phraseKey: Exclude<CuePhase, ResolvedStep['phraseKey']>
  /** A fixed first text: the server's, a style tip, or a confirmation, which must not repeat. */
  instructionText: string | null
  /** The cue that this step's first text confirms. */
  confirmedCue: Cue | null
  initialCue: Cue
  initialCameraState: CameraState
  hadSubject: boolean
  /** Whether this step replaced one whose control could not help. */
  isEscalation: boolean
  /** Whether the opposite cue is raised too, so that no setting clears both. */
  hasConflict: boolean
  /** Changes of direction that led to this step without a pause. */
  reversalCount: number
  /** Travel of the control in the advised direction when the last gesture ended. */
  settledTravelStops: number
  /** The cue's `errorMagnitude` when progress was last reported. */
  acknowledgedErrorMagnitude: number
  /** Time of the frame whose reply `cue` is based on. */
  observedAtMs: number | null
  /** How often progress has been acknowledged. */
  progressCount: number
  progressAtMs: number
  /** Time of the first tap on the cue's target. */
  tappedAtMs: number | null
  rewordedAtMs: number | null
  /** Since when the cue has not been raised. */
  clearedAtMs: number | null
}

export interface ResolvedStep {
  type: 'resolved'
  startedAtMs: number
  cue: Cue
  phraseKey: 'confirmation' | 'compromise' | 'ineffective'
}

export interface VerdictStep {
  type: 'verdict'
  startedAtMs: number
  cueId: VerdictCueId
  /** A fault that was dismissed and is still present. */
  caveatCue: (Cue & { id: FaultCueId }) | null
  serverText: string | null
  /** The last time at which the measurements gave this verdict. */
  verifiedAtMs: number
}

export function createGuidanceState(timeMs: number, isRequested = false): GuidanceState {
  return {
    step: { type: 'waiting', startedAtMs: timeMs, isRequested },
    ruleCueIds: [],
    raisedCues: [],
    actionableAtMs: timeMs,
    shownCueIds: [],
    readySceneType: null,
    lockedZoomFactor: null,
    dismissedCueIds: [],
    steppedCueIds: [],
    ineffectiveCues: [],
    recurrenceCounts: {},
    previousStep: null,
  }
}
