import { CUE_POLICIES, isFaultCue, type Cue, type CueId } from '../../cue'
import { getVerdictCueId } from '../../rules/evaluate-cues'
import { formatCue } from '../banner-view'
import type { CoachState } from '../coach-state'
import { selectCueContext, selectIsConnectionWeak, selectSceneType } from '../selectors'
import { FOLLOW_UP_WINDOW_MS } from '../timing'
import { recordAdviceText, selectAdviceText } from './advice-text'
import { isFarFromTarget } from './control-progress'
import { recordShownCue } from './exclusion-groups'
import type { CueStep, GuidanceState, VerdictStep } from './guidance-state'
import {
  dismissCues,
  findWaitingCue,
  isSameAdvice,
  isSingleStepTaken,
  listActionableCues,
  updateGuidance,
} from './raised-cues'

/** Past this, the range between two opposite cues is narrower than the user can hit. */
const MAX_REVERSAL_COUNT = 2

/** Moves on without waiting for a hold or a fresh reply. */
export function startNextStep(state: CoachState): CoachState {
  const nextCue = listActionableCues(state).at(0)?.cue ?? findWaitingCue(state)
  if (nextCue) return startCueStep(state, nextCue)
  const isOnDeviceOnly = selectIsConnectionWeak(state) && state.device.metrics !== null
  if (!state.scene.observation && !isOnDeviceOnly) {
    return updateGuidance(state, {
      step: { type: 'waiting', startedAtMs: state.timeMs, isRequested: false },
    })
  }
  const step = createVerdictStep(state)
  const isReady = step.cueId === 'capture_ready'
  return updateGuidance(state, { step, ...(isReady && { readySceneType: selectSceneType(state) }) })
}

export function startCueStep(
  state: CoachState,
  cue: Cue,
  confirmedCue: Cue | null = null
): CoachState {
  const { timeMs } = state
  const previous = getFollowedUpStep(state, cue)
  const isReversal = previous !== null && CUE_POLICIES[previous.cue.id].oppositeCueId === cue.id
  const reversalCount = (previous?.reversalCount ?? 0) + (isReversal ? 1 : 0)
  if (reversalCount > MAX_REVERSAL_COUNT) return startNextStep(dismissCues(state, [cue.id]))

  const isOvershoot = isReversal && previous.cue.correction?.control === cue.correction?.control
  const phraseKey = isOvershoot ? 'overshot' : selectOpeningPhraseKey(state, cue, previous?.cue)
  const isEscalation = previous !== null && previous.cue.correction !== null && !cue.correction
  const serverText = getServerText(state, cue.id)
  const isUnverifiable = CUE_POLICIES[cue.id].family === 'style'
  const adviceText = isUnverifiable ? selectAdviceText(state, cue, serverText) : null
  const step: CueStep = {
    type: 'cue',
    startedAtMs: timeMs,
    cue,
    phraseKey: confirmedCue ? 'chained' : phraseKey,
    confirmedCue,
    instructionText: confirmedCue ? formatCue(state, cue, 'chained') : (adviceText ?? serverText),
    initialCue: cue,
    initialCameraState: state.device.cameraState,
    hadSubject: state.scene.subjectTrack !== null,
    isEscalation,
    hasConflict: false,
    reversalCount,
    settledTravelStops: 0,
    acknowledgedErrorMagnitude: cue.errorMagnitude,
    observedAtMs: state.scene.observation?.viewpoint.timeMs ?? null,
    progressCount: phraseKey === 'improving' ? 1 : 0,
    progressAtMs: timeMs,
    tappedAtMs: null,
    rewordedAtMs: null,
    clearedAtMs: null,
  }
  // The advice does not return to a control that it has given up on.
  const ineffectiveCues = [
    ...state.guidance.ineffectiveCues,
    ...(isEscalation && CUE_POLICIES[previous.cue.id].escalationCueId ? [previous.cue] : []),
  ]
  const nextState = updateGuidance(state, {
    step,
    ineffectiveCues,
    ...recordShownCue(state, cue.id),
  })
  return adviceText ? recordAdviceText(nextState, adviceText) : nextState
}

export function createVerdictStep(state: CoachState): VerdictStep {
  const context = selectCueContext(state)
  const isBlank = state.scene.observation?.tip.cueId === 'no_subject'
  const cueId = context ? getVerdictCueId(context) : isBlank ? 'no_subject' : 'capture_ready'
  return {
    type: 'verdict',
    startedAtMs: state.timeMs,
    cueId,
    caveatCue: cueId === 'capture_ready' ? findCaveatCue(state) : null,
    serverText: getServerText(state, cueId),
    verifiedAtMs: state.timeMs,
  }
}

export function hasProgress({ id, correction }: Cue): boolean {
  return correction ? correction.control !== 'focus' : CUE_POLICIES[id].errorScale !== undefined
}

/** A cue that returns just after its confirmation resumes, instead of starting over. */
function selectOpeningPhraseKey(
  state: CoachState,
  cue: Cue,
  previousCue?: Cue
): CueStep['phraseKey'] {
  const isResumed = previousCue && isSameAdvice(previousCue, cue)
  if (!isResumed || !hasProgress(cue)) return 'instruction'
  return isFarFromTarget(state, cue) ? 'continuing' : 'improving'
}

/** The previous step, if `cue` continues its adjustment. */
function getFollowedUpStep(
  { guidance, timeMs }: CoachState,
  cue: Cue
): GuidanceState['previousStep'] {
  const { previousStep } = guidance
  if (!previousStep || timeMs - previousStep.endedAtMs >= FOLLOW_UP_WINDOW_MS) return null
  const isSameTopic = CUE_POLICIES[previousStep.cue.id].family === CUE_POLICIES[cue.id].family
  return isSameTopic ? previousStep : null
}

function findCaveatCue(state: CoachState): VerdictStep['caveatCue'] {
  const faults = state.guidance.raisedCues.map(({ cue }) => cue).filter(isFaultCue)
  return faults.find((cue) => !isSingleStepTaken(state, cue)) ?? null
}

function getServerText({ scene, device }: CoachState, cueId: CueId): string | null {
  const tip = scene.observation?.tip
  const isDecidedOnDevice = device.metrics && CUE_POLICIES[cueId].isMeasuredOnDevice
  return tip?.cueId === cueId && !isDecidedOnDevice ? tip.text : null
}
