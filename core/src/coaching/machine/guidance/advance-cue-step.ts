import { CUE_POLICIES, compareCuePriority, type Cue } from '../../cue'
import type { CoachState } from '../coach-state'
import { ADVICE_DISPLAY_MS, INACTIVITY_TIMEOUT_MS, PREEMPTION_DELAY_MS } from '../timing'
import {
  getTravelStops,
  hasReachedTarget,
  hasUsedControl,
  isAdjustmentSettled,
  isControlIneffective,
  isFarFromTarget,
  MIN_TRAVEL_STOPS,
} from './control-progress'
import { advanceClearedCueStep, dismissCueStep, recordCueEnd, resolveCueStep } from './end-cue-step'
import { trackErrorProgress } from './error-progress'
import type { CueStep } from './guidance-state'
import {
  dismissCues,
  isCueHeld,
  isSameAdvice,
  isSameTopic,
  isSingleStepCue,
  listActionableCues,
  updateGuidance,
} from './raised-cues'
import { hasProgress, startCueStep, startNextStep } from './start-step'

/** Without a control change, the error must fall to this fraction to count as progress. */
const PROGRESS_ERROR_RATIO = 0.6

/** The lifecycle of the cue on screen. The first transition that applies ends its step. */
export function advanceCueStep(previousState: CoachState, previousStep: CueStep): CoachState {
  if (CUE_POLICIES[previousStep.cue.id].role === 'remark') {
    return advanceAdviceStep(previousState, previousStep)
  }
  const { raisedCues } = previousState.guidance
  const raised = raisedCues.find(({ cue }) => isSameAdvice(cue, previousStep.cue))
  if (!raised) return advanceClearedCueStep(previousState, previousStep)

  const { oppositeCueId } = CUE_POLICIES[raised.cue.id]
  const opposite = raisedCues.find(
    (other) =>
      other.cue.id === oppositeCueId &&
      isCueHeld(previousState, other) &&
      isAdjustmentSettled(previousState)
  )
  const state = opposite ? suppressOpposite(previousState, raised.cue, opposite.cue) : previousState
  const hasConflict =
    opposite !== undefined && CUE_POLICIES[opposite.cue.id].oppositeCueId === raised.cue.id
  const step = trackProgress(state, { ...previousStep, hasConflict }, raised.cue)
  return (
    completeSingleStep(state, step) ??
    abandonIneffectiveControl(state, step) ??
    preemptCue(state, step) ??
    applyInactivityTimeout(state, step) ??
    updateGuidance(state, { step })
  )
}

/** Advice is never confirmed. If a fault interrupts it before it is spoken, it is given later. */
function advanceAdviceStep(state: CoachState, step: CueStep): CoachState {
  if (isAdviceDelivered(state, step)) return dismissCueStep(state, step)
  const isSpoken = state.speech.lastText === step.instructionText
  return preemptCue(dismissCues(state, isSpoken ? [step.cue.id] : []), step) ?? state
}

function isAdviceDelivered({ timeMs, speech }: CoachState, step: CueStep): boolean {
  return timeMs - step.startedAtMs >= ADVICE_DISPLAY_MS && !speech.utterance
}

/**
 * No setting of one control clears two opposite cues, so only one of them is coached. A tap is
 * another control: a subject that it leaves too bright may still be dimmed.
 */
function suppressOpposite(state: CoachState, cue: Cue, oppositeCue: Cue): CoachState {
  if (cue.correction?.control !== 'focus') return dismissCues(state, [oppositeCue.id])
  const escalatedCue = { ...oppositeCue, correction: null }
  const otherCues = state.guidance.ineffectiveCues.filter(
    (other) => !isSameAdvice(other, escalatedCue)
  )
  return updateGuidance(state, { ineffectiveCues: [...otherCues, escalatedCue] })
}

function trackProgress(state: CoachState, previousStep: CueStep, latestCue: Cue): CueStep {
  // The picture lags the exposure bias, so a target predicted during a drag would move away.
  const isSettled = isAdjustmentSettled(state)
  const isTargetFrozen = !isSettled && latestCue.correction?.control === 'exposure'
  const cue = isTargetFrozen ? { ...latestCue, correction: previousStep.cue.correction } : latestCue
  const step = { ...previousStep, cue, clearedAtMs: null }
  const { errorScale } = CUE_POLICIES[cue.id]
  if (errorScale) return trackErrorProgress(state, step, errorScale)

  const travelStops = getTravelStops(state, step)
  const gestureStops = travelStops - step.settledTravelStops
  if (Math.abs(gestureStops) < MIN_TRAVEL_STOPS) {
    const isCloser = cue.errorMagnitude < PROGRESS_ERROR_RATIO * step.initialCue.errorMagnitude
    const isImproving = isCloser && step.progressAtMs === step.startedAtMs && hasProgress(cue)
    if (!isImproving || !isSettled) return step
    return { ...step, phraseKey: 'improving', progressCount: 1, progressAtMs: state.timeMs }
  }

  const settledTravelStops = isSettled ? travelStops : step.settledTravelStops
  const movedStep = { ...step, settledTravelStops, progressAtMs: state.device.adjustedAtMs }
  if (gestureStops < 0) return { ...movedStep, phraseKey: 'wrongDirection' }
  if (hasReachedTarget(state, step)) return movedStep
  if (isFarFromTarget(state, cue)) return { ...movedStep, phraseKey: 'continuing' }
  return {
    ...movedStep,
    phraseKey: step.progressCount % 2 === 0 ? 'improving' : 'finishing',
    progressCount: step.progressCount + (isSettled ? 1 : 0),
  }
}

function completeSingleStep(state: CoachState, step: CueStep): CoachState | null {
  const isSingleStep = isSingleStepCue(state, step.cue)
  const isStepTaken =
    getTravelStops(state, step) >= MIN_TRAVEL_STOPS &&
    (isAdjustmentSettled(state) || hasReachedTarget(state, step))
  if (!isStepTaken || !(isSingleStep || step.hasConflict)) return null
  const nextState = isSingleStep
    ? updateGuidance(state, { steppedCueIds: [...state.guidance.steppedCueIds, step.cue.id] })
    : dismissCues(state, [step.cue.id])
  return resolveCueStep(nextState, step, 'compromise')
}

/** A cue that can escalate keeps its step until the next measurement raises its replacement. */
function abandonIneffectiveControl(state: CoachState, step: CueStep): CoachState | null {
  if (!isControlIneffective(state, step)) return null
  const ineffectiveCues = [...state.guidance.ineffectiveCues, step.cue]
  const nextState = updateGuidance(state, { step, ineffectiveCues })
  if (CUE_POLICIES[step.cue.id].escalationCueId) return nextState
  const hasOtherRemedy = listActionableCues(nextState).some(({ cue }) => isSameTopic(cue, step.cue))
  return step.cue.correction?.control === 'focus' && !hasOtherRemedy
    ? resolveCueStep(nextState, step, 'ineffective')
    : startNextStep(recordCueEnd(nextState, step))
}

function preemptCue(state: CoachState, step: CueStep): CoachState | null {
  const first = listActionableCues(state).at(0)
  if (!first || !isCueHeld(state, first)) return null
  // The gesture that this step confirmed has gone on too far.
  if (
    step.confirmedCue &&
    isSameTopic(first.cue, step.confirmedCue) &&
    !hasUsedControl(state, step)
  ) {
    return startCueStep(state, first.cue)
  }
  if (compareCuePriority(first.cue, step.cue) >= 0) return null
  const { adjustedAtMs, tappedAtMs } = state.device
  const idleMs = state.timeMs - Math.max(step.startedAtMs, adjustedAtMs, tappedAtMs)
  if (idleMs < PREEMPTION_DELAY_MS) return null
  return startCueStep(recordCueEnd(state, step), first.cue)
}

/** The user may be unable to change the light, so that advice does not hold up other cues. */
function isYielding(state: CoachState, step: CueStep): boolean {
  const isLightingAdvice = !step.cue.correction && CUE_POLICIES[step.cue.id].family === 'brightness'
  // A clipped window or sky does not hold up the verdict either.
  if (isLightingAdvice && step.cue.id === 'overexposure') return true
  return (
    (step.isEscalation || isLightingAdvice) &&
    listActionableCues(state).some(({ cue }) => cue.correction !== null)
  )
}

function applyInactivityTimeout(state: CoachState, step: CueStep): CoachState | null {
  const { isBlocking, role } = CUE_POLICIES[step.cue.id]
  const inactivityTimeoutMs = role === 'suggestion' ? 5_000 : INACTIVITY_TIMEOUT_MS
  if (isYielding(state, step))
    return isAdviceDelivered(state, step) ? dismissCueStep(state, step) : null
  const inactiveMs = state.timeMs - Math.max(step.progressAtMs, step.rewordedAtMs ?? -Infinity)
  if (inactiveMs < inactivityTimeoutMs || step.tappedAtMs !== null) return null
  if (step.rewordedAtMs !== null) return isBlocking ? null : dismissCueStep(state, step)
  return updateGuidance(state, {
    step: { ...step, phraseKey: 'rewording', rewordedAtMs: state.timeMs },
  })
}
