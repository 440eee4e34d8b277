import { compareCuePriority, CUE_POLICIES, isSameAdvice, isSameFamily, type Cue } from '../../cue'
import { hasRuleInput } from '../../rules/evaluate-cues'
import {
  getDistancePhase,
  hasReachedTarget,
  hasUserActed,
  isControlIneffective,
  trackProgress,
} from './cue-progress'
import type {
  CueRecord,
  CueStage,
  GuidanceInput,
  GuidanceState,
  OutcomeStage,
} from './guidance-state'
import { findContinuedRecord, findPendingCue, hasFreshReply } from './suppression'
import {
  CLEAR_DEBOUNCE_MS,
  CONFIRMATION_TIMEOUT_MS,
  INACTIVITY_TIMEOUT_MS,
  PREEMPTION_DELAY_MS,
  REMARK_DISPLAY_MS,
  TRANSITION_TIMEOUT_MS,
} from './timing'

/** Below this confidence, a blurred frame's subject is often not the user's. */
const MIN_CONFIDENCE = 0.7

export function startCueStage(
  state: GuidanceState,
  input: GuidanceInput,
  cue: Cue,
  confirmedCue: Cue | null = null
): GuidanceState {
  const { timeMs, cameraState, reply } = input
  const position = cue.correction ? 0 : -cue.errorMagnitude
  const serverText = reply?.cueId === cue.id && reply.isCurrent ? reply.text : null
  const stage: CueStage = {
    type: 'cue',
    startedAtMs: timeMs,
    cue,
    phase: confirmedCue ? 'chained' : selectOpeningPhase(state, input, cue),
    initial: { cue, cameraState, serverText },
    confirmedCue,
    progress: { atMs: timeMs, position, replySentAtMs: reply?.sentAtMs ?? null },
    tappedAtMs: null,
    clearedAtMs: null,
  }
  return { ...state, stage }
}

/** The lifecycle of the cue on screen. A cue that ends without a successor leaves `waiting`. */
export function advanceCueStage(
  state: GuidanceState,
  input: GuidanceInput,
  previous: CueStage
): GuidanceState {
  if (CUE_POLICIES[previous.cue.id].role === 'remark') {
    const isDelivered = input.timeMs - previous.startedAtMs >= REMARK_DISPLAY_MS
    if (isDelivered && !input.isSpeaking) return endCueStage(state, input, previous, 'dismissed')
    return preemptCue(state, input, previous) ?? state
  }
  const raised = state.raisedCues.find(({ cue }) => isSameAdvice(cue, previous.cue))
  if (!raised) return advanceClearedCue(state, input, previous)
  const stage = trackProgress(input, previous, raised.cue)
  if (isControlIneffective(input, stage)) return abandonControl(state, input, stage)
  return preemptCue(state, input, stage) ?? applyInactivityTimeout(state, input, stage)
}

/** A cue that returns just after the user followed it, or its opposite, does not start over. */
function selectOpeningPhase(
  state: GuidanceState,
  input: GuidanceInput,
  cue: Cue
): CueStage['phase'] {
  const previousCue = findContinuedRecord(state, input, cue)?.cue
  if (!previousCue || previousCue.correction?.control !== cue.correction?.control) {
    return 'instruction'
  }
  if (CUE_POLICIES[previousCue.id].oppositeCueId === cue.id) return 'overshot'
  return (previousCue.id === cue.id && getDistancePhase(input, cue)) || 'instruction'
}

function advanceClearedCue(
  previousState: GuidanceState,
  input: GuidanceInput,
  stage: CueStage
): GuidanceState {
  const clearedAtMs = stage.clearedAtMs ?? input.timeMs
  const clearDurationMs = input.timeMs - clearedAtMs
  const pendingState = { ...previousState, stage: { ...stage, clearedAtMs } }
  const isExpected = stage.tappedAtMs !== null || hasReachedTarget(input, stage)
  if (clearDurationMs < CLEAR_DEBOUNCE_MS && !isExpected) return pendingState

  const state = { ...endCueStage(previousState, input, stage, 'cleared'), changedAtMs: clearedAtMs }
  const isSuccessor = (cue: Cue): boolean =>
    CUE_POLICIES[cue.id].isBlocking === true || isSameFamily(cue, stage.cue)
  const successor = findPendingCue({ ...state, stage }, input, isSuccessor)
  if (successor) {
    const isDue = successor.isDue || clearDurationMs >= TRANSITION_TIMEOUT_MS
    return isDue ? startCueStage(state, input, successor.cue) : pendingState
  }
  if (!hasUserActed(input, stage)) return state
  const canWait = clearDurationMs < CONFIRMATION_TIMEOUT_MS
  if (!isCorrectionMeasured(state, input, stage)) return canWait ? pendingState : state

  // Only the next reply shows whether a cut-off subject now fits, or what a blur was hiding.
  const needsReply = !input.isExtentKnown && !input.isConnectionWeak && !hasFreshReply(state, input)
  const { zoomFactor, capabilities } = input.cameraState
  const isFitEstimated = stage.cue.id === 'zoom_out' && zoomFactor > capabilities.minZoomFactor
  if (needsReply && isFitEstimated && clearDurationMs < TRANSITION_TIMEOUT_MS) return pendingState

  const next = findPendingCue({ ...state, stage }, input)
  if (next?.isDue && next.cue.correction) return startCueStage(state, input, next.cue, stage.cue)
  const mayChain = next ? next.cue.correction !== null : needsReply && stage.tappedAtMs !== null
  return mayChain && canWait ? pendingState : startOutcomeStage(state, stage, 'confirmation')
}

/** A rule also stops raising its cue when it loses its input, which corrects nothing. */
function isCorrectionMeasured(
  state: GuidanceState,
  input: GuidanceInput,
  stage: CueStage
): boolean {
  const { role, family, requiredInput } = CUE_POLICIES[stage.cue.id]
  const hasFamilyFault = state.raisedCues.some(({ cue }) => isSameFamily(cue, stage.cue))
  if (role === 'fault' && hasFamilyFault) return false
  const { context } = input
  if (!context) return true
  if (requiredInput) return hasRuleInput(context, requiredInput)
  const needsSubject = family === 'zoom' && stage.cue.id !== 'zoom_excessive'
  return !needsSubject || context.subject !== null || hasReachedTarget(input, stage)
}

function abandonControl(
  previousState: GuidanceState,
  input: GuidanceInput,
  stage: CueStage
): GuidanceState {
  const state = endCueStage(previousState, input, stage, 'ineffective')
  const { escalationCueId } = CUE_POLICIES[stage.cue.id]
  if (escalationCueId) {
    return startCueStage(state, input, { ...stage.cue, id: escalationCueId, correction: null })
  }
  const { label = 'object', confidence = 0 } = input.context?.subject ?? {}
  const isTargetDoubtful = label === 'object' || label === 'group' || confidence < MIN_CONFIDENCE
  const canRetarget = stage.tappedAtMs !== null && stage.phase !== 'retargeting' && isTargetDoubtful
  // A doubtful object's size does not show that it is near, so min_focus_distance waits.
  const mustRetarget = canRetarget && label === 'object' && confidence < MIN_CONFIDENCE
  if (!mustRetarget && findPendingCue(state, input, (cue) => isSameFamily(cue, stage.cue)))
    return state
  if (!canRetarget) return startOutcomeStage(state, stage, 'ineffective')
  return { ...previousState, stage: restartInPhase(input, stage, 'retargeting') }
}

function preemptCue(
  state: GuidanceState,
  input: GuidanceInput,
  stage: CueStage
): GuidanceState | null {
  const next = findPendingCue(state, input)
  if (!next?.isDue) return null
  const { confirmedCue, phase, startedAtMs } = stage
  const isOvershoot = phase === 'chained' && confirmedCue && isSameFamily(next.cue, confirmedCue)
  const idleMs = input.timeMs - Math.max(startedAtMs, input.adjustedAtMs, input.tappedAtMs)
  const isOutranked = compareCuePriority(next.cue, stage.cue) < 0 && idleMs >= PREEMPTION_DELAY_MS
  if (!isOvershoot && !isOutranked) return null
  // A chained cue that the previous gesture interrupts has had no turn, so it gets no record.
  const endedState = isOvershoot ? state : endCueStage(state, input, stage, 'interrupted')
  return startCueStage(endedState, input, next.cue)
}

function applyInactivityTimeout(
  state: GuidanceState,
  input: GuidanceInput,
  stage: CueStage
): GuidanceState {
  const { role, isBlocking } = CUE_POLICIES[stage.cue.id]
  const timeoutMs = INACTIVITY_TIMEOUT_MS[role === 'fault' ? role : 'suggestion']
  const isInactive = stage.tappedAtMs === null && input.timeMs - stage.progress.atMs >= timeoutMs
  const isIgnored = isInactive && ['rewording', 'retargeting'].includes(stage.phase) && !isBlocking
  if (isIgnored) return endCueStage(state, input, stage, 'dismissed')
  return { ...state, stage: isInactive ? restartInPhase(input, stage, 'rewording') : stage }
}

function restartInPhase(input: GuidanceInput, stage: CueStage, phase: CueStage['phase']): CueStage {
  return { ...stage, phase, tappedAtMs: null, progress: { ...stage.progress, atMs: input.timeMs } }
}

function endCueStage(
  state: GuidanceState,
  input: GuidanceInput,
  stage: CueStage,
  result: CueRecord['result']
): GuidanceState {
  const { cue, startedAtMs } = stage
  const { timeMs, sceneType } = input
  const wasFollowed = hasUserActed(input, stage)
  const record = { cue, result, wasFollowed, sceneType, startedAtMs, endedAtMs: timeMs }
  const cueRecords = [...state.cueRecords, record]
  return { ...state, cueRecords, stage: { type: 'waiting', startedAtMs: timeMs } }
}

function startOutcomeStage(
  endedState: GuidanceState,
  { initial: { cue } }: CueStage,
  phase: OutcomeStage['phase']
): GuidanceState {
  const { startedAtMs } = endedState.stage
  const stage: OutcomeStage = { type: 'outcome', startedAtMs, cue, phase }
  return { ...endedState, stage, lastOutcome: stage }
}
