import { compareCuePriority, type Cue, type CueId } from '../../cue'
import { evaluateCues } from '../../rules/evaluate-cues'
import { CUE_DEFINITIONS } from '../../tips/cue-definitions'
import { isVerdictCueId } from '../../tips/verdict-tips'
import type { CoachState } from '../coach-state'
import { selectCueContext, selectTipContext } from '../selectors'
import { CUE_HOLD_MS, TAP_SETTLE_MS } from '../timing'
import { AT_TARGET_STOPS, getTargetOffsetStops } from './control-progress'
import type { GuidanceState, RaisedCue } from './guidance-state'

/** Runs the rules and records since when each cue has been raised. */
export function updateRaisedCues(state: CoachState): CoachState {
  const ruleCues = collectCues(state)
  const ineffectiveCues = state.guidance.ineffectiveCues.filter((ineffectiveCue) =>
    ruleCues.some((cue) => cue.id === ineffectiveCue.id)
  )
  const raisedCues = ruleCues
    .map((cue) => escalateCue(state, cue))
    .sort(compareCuePriority)
    .map((cue) => ({ cue, raisedAtMs: getRaisedAtMs(state, cue) }))
  const ruleCueIds = ruleCues.map((cue) => cue.id)
  const nextState = updateGuidance(state, { ruleCueIds, raisedCues, ineffectiveCues })
  if (listActionableCues(nextState).length === 0) return nextState
  return updateGuidance(nextState, { actionableAtMs: state.timeMs })
}

/** The raised cues that may be shown, by priority. */
export function listActionableCues(state: CoachState): RaisedCue[] {
  const { raisedCues, dismissedCueIds } = state.guidance
  const openCues = raisedCues.filter(
    ({ cue }) =>
      !dismissedCueIds.includes(cue.id) &&
      !isSingleStepTaken(state, cue) &&
      !isControlExhausted(state, cue)
  )
  const deferredCueIds = openCues.flatMap(({ cue }) => CUE_DEFINITIONS[cue.id].deferredCueIds ?? [])
  return openCues.filter(({ cue }) => !deferredCueIds.includes(cue.id))
}

export function isCueHeld({ timeMs, device }: CoachState, { raisedAtMs }: RaisedCue): boolean {
  return timeMs - Math.max(raisedAtMs, device.tappedAtMs + TAP_SETTLE_MS) >= CUE_HOLD_MS
}

export function isSingleStepCue(state: CoachState, cue: Cue): boolean {
  return CUE_DEFINITIONS[cue.id].isSingleStep?.(selectTipContext(state, cue)) ?? false
}

export function isSingleStepTaken(state: CoachState, cue: Cue): boolean {
  return state.guidance.steppedCueIds.includes(cue.id) && isSingleStepCue(state, cue)
}

/** One cue id gives different advice for each control, as backlight does. */
export function isSameAdvice(first: Cue, second: Cue): boolean {
  return first.id === second.id && first.correction?.control === second.correction?.control
}

export function dismissCues(state: CoachState, cueIds: readonly CueId[]): CoachState {
  const dismissedCueIds = [...new Set([...state.guidance.dismissedCueIds, ...cueIds])]
  return updateGuidance(state, { dismissedCueIds })
}

export function updateGuidance(state: CoachState, changes: Partial<GuidanceState>): CoachState {
  return { ...state, guidance: { ...state.guidance, ...changes } }
}

/** The device's own measurement is newer than any reply, so it overrules the server's tip. */
function collectCues(state: CoachState): Cue[] {
  const context = selectCueContext(state)
  const cues = context ? evaluateCues(context) : []
  const id = state.scene.observation?.tip.cueId
  if (!id || isVerdictCueId(id) || cues.some((cue) => cue.id === id)) return cues
  if (context && CUE_DEFINITIONS[id].isMeasuredOnDevice) return cues
  return [...cues, { id, errorMagnitude: 1, correction: null }]
}

function escalateCue(state: CoachState, cue: Cue): Cue {
  const { escalationCueId } = CUE_DEFINITIONS[cue.id]
  if (!escalationCueId || (cue.correction && !isControlExhausted(state, cue))) return cue
  return { ...cue, id: escalationCueId, correction: null }
}

function isControlExhausted({ guidance, device }: CoachState, cue: Cue): boolean {
  const offsetStops = getTargetOffsetStops(cue.correction, device.cameraState)
  const isAtLimit = offsetStops !== null && Math.abs(offsetStops) <= AT_TARGET_STOPS
  return isAtLimit || guidance.ineffectiveCues.some((other) => isSameAdvice(cue, other))
}

function getRaisedAtMs({ guidance, scene, timeMs }: CoachState, cue: Cue): number {
  const previous = guidance.raisedCues.find((raised) => isSameAdvice(raised.cue, cue))
  const raisedAtMs = previous?.raisedAtMs ?? timeMs
  const { observation } = scene
  // A reply that names the cue shows that it already held when the frame was sent.
  return guidance.step.type === 'waiting' && observation?.tip.cueId === cue.id
    ? Math.min(raisedAtMs, observation.viewpoint.timeMs)
    : raisedAtMs
}
