import type { CameraState } from '../../../camera/camera-state'
import type { Cue, CueId, CuePhase, FaultCue } from '../../cue'
import type { CueContext } from '../../rules/cue-context'
import type { SceneType, Subject } from '../../scene-analysis'

/** Everything that guidance reads at one measurement. */
export interface GuidanceInput {
  timeMs: number
  /** Null while no frame can be measured, in which case `reply` alone raises cues. */
  context: CueContext | null
  cameraState: CameraState
  /** Time of the last change of zoom or exposure bias. */
  adjustedAtMs: number
  tappedAtMs: number
  /** The last time at which the whole picture moved or was replaced. */
  movedAtMs: number
  sceneStartedAtMs: number
  /** Null until a reply has recognized the scene. */
  sceneType: SceneType | null
  /** Whether a reply has shown the whole subject, so that its size is not an estimate. */
  isExtentKnown: boolean
  /** The latest reply to a frame of this scene. */
  reply: SceneReply | null
  isConnectionWeak: boolean
  isSpeaking: boolean
}

export interface SceneReply {
  /** Null for a cue that only a newer server knows. */
  cueId: CueId | null
  /** Null where the device's own wording takes precedence. */
  text: string | null
  sentAtMs: number
  /** Whether its tip is new, and its frame's framing, scene type and subject still apply. */
  isCurrent: boolean
}

export interface GuidanceState {
  stage: WaitingStage | CueStage | OutcomeStage | VerdictStage
  /** By priority, suppressed cues included. */
  raisedCues: readonly RaisedCue[]
  /** Every cue that has left the screen, oldest first. Suppression is derived from it. */
  cueRecords: readonly CueRecord[]
  /** Outlasts its stage, so that it can be spoken after the instruction that it answers. */
  lastOutcome: OutcomeStage | null
  /** The last time at which a cue was about to be shown. */
  pendingAtMs: number
  /** A reply is fresh if its frame was sent at or after this time. */
  changedAtMs: number
  readyAtMs: number
  isTipRequested: boolean
}

export interface RaisedCue {
  /** After escalation. */
  cue: Cue
  raisedAtMs: number
  /** The rule's own cue id, from the time that the cue is shown. */
  latchedCueId: CueId | null
}

export interface CueRecord {
  cue: Cue
  result: 'cleared' | 'dismissed' | 'ineffective' | 'interrupted'
  /** Whether the user moved a control in the advised direction, or the phone. */
  wasFollowed: boolean
  sceneType: SceneType | null
  startedAtMs: number
  endedAtMs: number
}

interface WaitingStage {
  type: 'waiting'
  startedAtMs: number
  /** The stage answers `tip_requested`, which is acknowledged aloud. */
  isRequested?: boolean
}

export interface CueStage {
  type: 'cue'
  startedAtMs: number
  cue: Cue
  phase: Exclude<CuePhase, OutcomeStage['phase']>
  initial: { cue: Cue; cameraState: CameraState; serverText: string | null }
  /** The cue that the `chained` phase confirms. */
  confirmedCue: Cue | null
  /** The last change of `phase`. `position` rises as the user follows the cue. */
  progress: { atMs: number; position: number; replySentAtMs: number | null }
  /** Time of the first tap on the cue's target. */
  tappedAtMs: number | null
  /** Since when the cue has not been raised. */
  clearedAtMs: number | null
}

export interface OutcomeStage {
  type: 'outcome'
  startedAtMs: number
  cue: Cue
  phase: 'confirmation' | 'ineffective'
}

export interface VerdictStage {
  type: 'verdict'
  startedAtMs: number
  sceneStartedAtMs: number
  verdict: Verdict
  /** The keys of the verdicts since the last other stage. One that returns is not spoken again. */
  previousKeys: readonly string[]
  /** Since when the measurements have given another verdict. */
  contradictedAtMs: number | null
  /** A background cue, which is shown below the verdict so that it does not delay it. */
  note: { cue: Cue; startedAtMs: number } | null
}

export type Verdict =
  /** `subject` is kept, because a name that changed with a reply would be spoken again. */
  | { type: 'ready' | 'no_subject'; cue: Cue; serverText: string | null; subject?: Subject | null }
  | { type: 'faulty'; faults: readonly FaultCue[] }
  | { type: 'unmeasured'; aspect: 'focus' | 'framing' }
  /** The device cannot tell whether a newer server's cue is a fault. */
  | { type: 'unknown_cue'; text: string }

export function createGuidanceState(timeMs: number, isTipRequested = false): GuidanceState {
  return {
    stage: { type: 'waiting', startedAtMs: timeMs, isRequested: isTipRequested },
    raisedCues: [],
    cueRecords: [],
    lastOutcome: null,
    pendingAtMs: timeMs,
    changedAtMs: timeMs,
    readyAtMs: -Infinity,
    isTipRequested,
  }
}
