import { CUE_POLICIES, compareCuePriority, type Cue } from '../../cue'
import { hasRuleInput } from '../../rules/evaluate-cues'
import type { CoachState } from '../coach-state'
import { selectCueContext } from '../selectors'
import { CLEAR_HOLD_MS, STEP_TIMEOUT_MS } from '../timing'
import {
  getTravelStops,
  hasReachedTarget,
  hasUsedControl,
  MIN_TRAVEL_STOPS,
} from './control-progress'
import { getExclusionGroup } from './exclusion-groups'
import type { CueStep, ResolvedStep } from './guidance-state'
import {
  dismissCues,
  isCueHeld,
  isSameTopic,
  listActionableCues,
  updateGuidance,
} from './raised-cues'
import { startCueStep, startNextStep } from './start-step'

/** A cue that comes and goes by itself this often, as hand tremor does, is dismissed. */
const MAX_RECURRENCE_COUNT = 4
const MAX_GROUPED_RECURRENCE_COUNT = 2

/** Handles a cue that is no longer raised, which is confirmed only if it was really corrected. */
export function advanceClearedCueStep(state: CoachState, step: CueStep): CoachState {
  const clearedAtMs = step.clearedAtMs ?? state.timeMs
  const clearDurationMs = state.timeMs - clearedAtMs
  const pendingState = updateGuidance(state, { step: { ...step, clearedAtMs } })
  if (clearDurationMs < CLEAR_HOLD_MS) return pendingState

  const successor = listActionableCues(state).find(({ cue }) => canHideFault(state, cue, step))
  if (successor) {
    const isDue = isCueHeld(state, successor) || clearDurationMs >= STEP_TIMEOUT_MS
    return isDue ? startCueStep(recordCueEnd(state, step), successor.cue) : pendingState
  }

  if (isDetectorArtifact(state, step)) return startNextStep(recordCueEnd(state, step))
  return resolveCueStep(state, step, 'confirmation')
}

export function resolveCueStep(
  state: CoachState,
  step: CueStep,
  phraseKey: ResolvedStep['phraseKey']
): CoachState {
  const endedState = recordCueEnd(state, step)
  const chainedCue = phraseKey !== 'ineffective' && findChainedCue(endedState, step)
  if (chainedCue) return startCueStep(endedState, chainedCue, step.cue)
  return updateGuidance(endedState, {
    step: { type: 'resolved', startedAtMs: state.timeMs, cue: step.cue, phraseKey },
  })
}

export function dismissCueStep(state: CoachState, step: CueStep): CoachState {
  return startNextStep(dismissCues(recordCueEnd(state, step), [step.cue.id]))
}

/** Updates the history that later steps depend on. The caller replaces `step`. */
export function recordCueEnd(state: CoachState, step: CueStep): CoachState {
  const cueId = step.cue.id
  const { isBlocking } = CUE_POLICIES[cueId]
  const { recurrenceCounts } = state.guidance
  const isFollowed = hasUsedControl(state, step)
  const recurrenceCount = (recurrenceCounts[cueId] ?? 0) + (isFollowed || isBlocking ? 0 : 1)
  const maxCount = getExclusionGroup(cueId) ? MAX_GROUPED_RECURRENCE_COUNT : MAX_RECURRENCE_COUNT
  const recurringCueIds = recurrenceCount >= maxCount ? [cueId] : []
  // "Too far" would blame the user for a change that their control did not cause.
  const canFollowUp = isFollowed || step.cue.correction === null
  return updateGuidance(dismissCues(state, recurringCueIds), {
    recurrenceCounts: { ...recurrenceCounts, [cueId]: recurrenceCount },
    previousStep: canFollowUp
      ? { cue: step.cue, endedAtMs: state.timeMs, reversalCount: step.reversalCount }
      : null,
  })
}

/** A correction that is already due follows in the confirmation's own text, without a pause. */
function findChainedCue(state: CoachState, step: CueStep): Cue | null {
  const next = listActionableCues(state).at(0)
  if (!next || !isCueHeld(state, next) || !next.cue.correction) return null
  return isSameTopic(next.cue, step.cue) ? null : next.cue
}

/** Whether `cue` may be why the fault of `step` is not measured, as shake hides missed focus. */
function canHideFault(state: CoachState, cue: Cue, step: CueStep): boolean {
  const { family, isBlocking } = CUE_POLICIES[cue.id]
  const clearedDefinition = CUE_POLICIES[step.cue.id]
  if (family === clearedDefinition.family) return true
  if (clearedDefinition.requiredInput) return isBlocking ?? false
  const isAdjusted = getTravelStops(state, step) >= MIN_TRAVEL_STOPS
  if (isAdjusted || compareCuePriority(cue, step.cue) > 0) return false
  return step.tappedAtMs === null || family !== 'brightness'
}

/** Whether the cue more likely cleared because the detector lost or resized the subject. */
function isDetectorArtifact(state: CoachState, step: CueStep): boolean {
  const { requiredInput } = CUE_POLICIES[step.cue.id]
  const context = selectCueContext(state)
  if (requiredInput && context) return !hasRuleInput(context, requiredInput)
  const isSubjectLost = step.hadSubject && !state.scene.subjectTrack
  if (step.cue.correction?.control === 'zoom') {
    return isSubjectLost ? !hasReachedTarget(state, step) : !hasUsedControl(state, step)
  }
  return isSubjectLost && !hasUsedControl(state, step) && !CUE_POLICIES[step.cue.id].isBlocking
}
