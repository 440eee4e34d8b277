import { CUE_POLICIES } from '../../cue'
import type { CoachEffect } from '../coach-effect'
import { isTickEvent, type CoachEvent } from '../coach-event'
import type { CoachState, CoachTransition } from '../coach-state'
import { selectIsConnectionWeak } from '../selectors'
import {
  CLEAR_HOLD_MS,
  CONFIRMATION_DISPLAY_MS,
  CUE_HOLD_MS,
  FIRST_TIP_WAIT_MS,
  STEP_TIMEOUT_MS,
  VERDICT_CHANGE_HOLD_MS,
} from '../timing'
import { advanceCueStep } from './advance-cue-step'
import { recordTargetTap } from './control-progress'
import {
  createGuidanceState,
  type GuidanceStep,
  type ResolvedStep,
  type VerdictStep,
  type WaitingStep,
} from './guidance-state'
import {
  findWaitingCue,
  isCueHeld,
  isSameTopic,
  listActionableCues,
  updateGuidance,
  updateRaisedCues,
} from './raised-cues'
import { createVerdictStep, startNextStep } from './start-step'

/** Chooses the one thing that the coach says, on each measurement of an active session. */
export function reduceGuidance(state: CoachState, event: CoachEvent): CoachTransition {
  if (state.session.status !== 'active') return { state, effects: [] }
  if (event.type === 'tip_requested') {
    // An explicit request also brings back the cues that were dismissed.
    return { state: { ...state, guidance: createGuidanceState(state.timeMs, true) }, effects: [] }
  }
  if (!isTickEvent(event)) return { state, effects: [] }
  const nextState = advanceStep(updateRaisedCues(state))
  return { state: nextState, effects: getHaptics(state.guidance.step, nextState.guidance.step) }
}

function advanceStep(state: CoachState): CoachState {
  const { step } = state.guidance
  switch (step.type) {
    case 'waiting':
      return advanceWaitingStep(state, step)
    case 'cue':
      return advanceCueStep(state, recordTargetTap(state, step))
    case 'resolved':
      return advanceResolvedStep(state, step)
    case 'verdict':
      return advanceVerdictStep(state, step)
  }
}

function advanceWaitingStep(state: CoachState, step: WaitingStep): CoachState {
  const elapsedMs = state.timeMs - step.startedAtMs
  const hasReply = hasFreshReply(state, step)
  if (elapsedMs < FIRST_TIP_WAIT_MS && !hasReply) return state
  const timeoutMs = hasReply ? FIRST_TIP_WAIT_MS : STEP_TIMEOUT_MS
  const isTimedOut = elapsedMs >= timeoutMs && state.scene.observation !== null
  return isTimedOut || isNextStepKnown(state, step) ? startNextStep(state) : state
}

function advanceResolvedStep(state: CoachState, step: ResolvedStep): CoachState {
  const elapsedMs = state.timeMs - step.startedAtMs
  const nextCue = listActionableCues(state).at(0)?.cue
  const isContradicted = nextCue && isSameTopic(nextCue, step.cue)
  if (elapsedMs < CONFIRMATION_DISPLAY_MS && !isContradicted) return state
  return elapsedMs >= STEP_TIMEOUT_MS || isNextStepKnown(state, step) ? startNextStep(state) : state
}

function advanceVerdictStep(state: CoachState, step: VerdictStep): CoachState {
  const first = listActionableCues(state).at(0)
  if (first) return isCueHeld(state, first) ? startNextStep(state) : state
  const isNewScene = state.guidance.readySceneType === null
  if (isNewScene && findWaitingCue(state) && !state.speech.utterance) return startNextStep(state)
  const latest = createVerdictStep(state)
  if (latest.cueId === step.cueId && latest.caveatCue?.id === step.caveatCue?.id) {
    return updateGuidance(state, { step: { ...step, verifiedAtMs: state.timeMs } })
  }
  // A direction that stayed on screen after it was followed would cause an overshoot.
  const holdMs = step.caveatCue?.guide ? CLEAR_HOLD_MS : VERDICT_CHANGE_HOLD_MS
  const isHeld = state.timeMs - step.verifiedAtMs >= holdMs
  return isHeld ? updateGuidance(state, { step: latest }) : state
}

/**
 * A corrected picture can reveal a subject that was unrecognisable or cut off before, so the
 * verdict and new advice on the subject wait for the reply to a frame that shows the correction.
 */
function isNextStepKnown(state: CoachState, step: GuidanceStep): boolean {
  const first = listActionableCues(state).at(0)
  const isSceneKnown = hasFreshReply(state, step) || selectIsConnectionWeak(state)
  if (!first) return isSceneKnown && state.timeMs - state.guidance.actionableAtMs >= CUE_HOLD_MS
  const { isMeasuredOnDevice, family } = CUE_POLICIES[first.cue.id]
  const isFollowUp = step.type === 'resolved' && CUE_POLICIES[step.cue.id].family === family
  return isCueHeld(state, first) && (isMeasuredOnDevice || isFollowUp || isSceneKnown)
}

function hasFreshReply({ scene }: CoachState, step: GuidanceStep): boolean {
  return scene.observation !== null && scene.observation.viewpoint.timeMs >= step.startedAtMs
}

function getHaptics(previousStep: GuidanceStep, step: GuidanceStep): CoachEffect[] {
  if (step.type === previousStep.type && step.startedAtMs === previousStep.startedAtMs) return []
  if (step.type === 'resolved' || (step.type === 'cue' && step.confirmedCue))
    return [{ type: 'play_haptic', pattern: 'selection' }]
  if (step.type === 'cue' && step.phraseKey === 'overshot') {
    return [{ type: 'play_haptic', pattern: 'impact' }]
  }
  const isReady = step.type === 'verdict' && step.cueId === 'capture_ready'
  return isReady ? [{ type: 'play_haptic', pattern: 'success' }] : []
}
