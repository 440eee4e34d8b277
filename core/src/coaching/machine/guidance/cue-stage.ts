import {
  compareCuePriority,
  CUE_POLICIES,
  isSameCueAndControl,
  isSameFamily,
  type Cue,
} from '../../cue'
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
  EXPOSURE_LAG_MS,
  INACTIVITY_TIMEOUT_MS,
  PREEMPTION_DELAY_MS,
  REMARK_DISPLAY_MS,
  TRANSITION_TIMEOUT_MS,
} from './timing'

/** Below this `confidence`, the subject of a blurred frame is often a false detection. */
const MIN_SUBJECT_CONFIDENCE = 0.7

/** A focus cue is confirmed at this fraction of its `blurSigmaPx`, which has about 12% of noise. */
const MAX_CORRECTED_BLUR_RATIO = 0.7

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
    phase: confirmedCue ? 'chained' : selectInitialPhase(state, input, cue),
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
  const raised = state.raisedCues.find(({ cue }) => isSameCueAndControl(cue, previous.cue))
  if (!raised) return advanceClearedCue(state, input, previous)
  const stage = trackProgress(input, previous, raised.cue)
  if (isControlIneffective(input, stage)) return handleIneffectiveControl(state, input, stage)
  return preemptCue(state, input, stage) ?? applyInactivityTimeout(state, input, stage)
}

/** Skips `instruction` if `cue` continues the adjustment of the same or the opposite cue. */
function selectInitialPhase(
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
  if (!hasUserActed(input, stage) && !isMeteringDelayed(input, stage)) return state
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

/** Whether a brightness cue started before an earlier tap had finished changing the exposure. */
function isMeteringDelayed({ tappedAtMs }: GuidanceInput, { cue, startedAtMs }: CueStage): boolean {
  return CUE_POLICIES[cue.id].family === 'brightness' && startedAtMs - tappedAtMs < EXPOSURE_LAG_MS
}

/** False if the cue cleared because its rule lost an input, or its family has another fault. */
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
  // A focus cue also clears when a tap leaves slight softness. Its errorMagnitude is blurSigmaPx.
  const maxBlurSigmaPx = MAX_CORRECTED_BLUR_RATIO * stage.initial.cue.errorMagnitude
  if (family === 'focus' && (context.metrics.blurSigmaPx ?? 0) > maxBlurSigmaPx) return false
  if (requiredInput) return hasRuleInput(context, requiredInput)
  const needsSubject = family === 'zoom' && stage.cue.id !== 'zoom_excessive'
  return !needsSubject || context.subject !== null || hasReachedTarget(input, stage)
}

function handleIneffectiveControl(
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
  const isTargetUncertain =
    label === 'object' || label === 'group' || confidence < MIN_SUBJECT_CONFIDENCE
  const canRetarget =
    stage.tappedAtMs !== null && stage.phase !== 'retargeting' && isTargetUncertain
  // The box size of a low-confidence `object` is unreliable, so this precedes min_focus_distance.
  const mustRetarget = canRetarget && label === 'object' && confidence < MIN_SUBJECT_CONFIDENCE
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
  const hasHigherPriorityCue =
    compareCuePriority(next.cue, stage.cue) < 0 && idleMs >= PREEMPTION_DELAY_MS
  if (!isOvershoot && !hasHigherPriorityCue) return null
  // An overshoot interrupts a chained cue before the user acts on it, so it gets no `CueRecord`.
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
