import { isSameFamily } from '../../cue'
import { advanceCueStage, startCueStage } from './cue-stage'
import type { GuidanceInput, GuidanceState } from './guidance-state'
import { listRaisedCues } from './raised-cues'
import { findPendingCue } from './suppression'
import { CONFIRMATION_DISPLAY_MS } from './timing'
import { advanceVerdictStage, isVerdictDue, startVerdictStage } from './verdict-stage'

/** Chooses the one thing that the coach shows, at each measurement of an active session. */
export function advanceGuidance(previous: GuidanceState, input: GuidanceInput): GuidanceState {
  const state = endStageIfDue({ ...previous, raisedCues: listRaisedCues(previous, input) }, input)
  const { stage } = state
  if (stage.type === 'cue') return state

  const next = findPendingCue(state, input)
  if (stage.type === 'outcome' && input.timeMs - stage.startedAtMs < CONFIRMATION_DISPLAY_MS) {
    // Before the outcome stage ends, only a cue of the same family replaces it.
    if (!next || !isSameFamily(next.cue, stage.cue)) return state
  }
  if (next?.isDue) return startCueStage(state, input, next.cue)
  const idleState = next ? { ...state, pendingAtMs: input.timeMs } : state
  if (stage.type === 'verdict') return advanceVerdictStage(idleState, input, stage)
  return isVerdictDue(idleState, input) ? startVerdictStage(idleState, input) : idleState
}

function endStageIfDue(state: GuidanceState, input: GuidanceInput): GuidanceState {
  const { stage } = state
  if (stage.type === 'cue') return advanceCueStage(state, input, stage)
  const isOutdated =
    stage.type === 'verdict' &&
    (stage.sceneStartedAtMs !== input.sceneStartedAtMs || !(input.reply || input.isConnectionWeak))
  return isOutdated ? { ...state, stage: { type: 'waiting', startedAtMs: input.timeMs } } : state
}
