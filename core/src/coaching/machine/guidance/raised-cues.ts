import { FULL_FRAME_RECT, getIntersectionOverUnion } from '../../../geometry/rect'
import { CUE_POLICIES, compareCuePriority, type Cue, type CueId } from '../../cue'
import { evaluateCues } from '../../rules/evaluate-cues'
import { isZoomed } from '../../rules/zoom-targets'
import type { CoachState } from '../coach-state'
import { selectCueContext, selectSceneType, selectViewpoint } from '../selectors'
import { CUE_HOLD_MS, TAP_SETTLE_MS } from '../timing'
import { reprojectRect } from '../tracking/viewpoint'
import { AT_TARGET_STOPS, getTargetOffsetStops } from './control-progress'
import { isCueExcluded } from './exclusion-groups'
import type { GuidanceState, RaisedCue } from './guidance-state'

/** Intersection over union of a reply's frame and the current one. */
const MIN_UNCHANGED_OVERLAP = 0.96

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
  const { readySceneType } = state.guidance
  const isNewScene = readySceneType !== null && readySceneType !== selectSceneType(state)
  const nextState = updateGuidance(state, {
    ruleCueIds,
    raisedCues,
    ineffectiveCues,
    ...(isNewScene && { shownCueIds: [], readySceneType: null, lockedZoomFactor: null }),
  })
  if (listActionableCues(nextState).length === 0) return nextState
  return updateGuidance(nextState, { actionableAtMs: state.timeMs })
}

/** The raised faults that may be shown, by priority. */
export function listActionableCues(state: CoachState): RaisedCue[] {
  const openCues = listOpenCues(state).filter(({ cue }) => CUE_POLICIES[cue.id].role !== 'remark')
  const waitingCueIds = [
    ...openCues.flatMap(({ cue }) => CUE_POLICIES[cue.id].deferredCueIds ?? []),
    ...listSideEffectCueIds(state),
    ...(isFramingHiddenByBlur(state, openCues) ? (CUE_POLICIES.zoom_out.deferredCueIds ?? []) : []),
  ]
  return openCues.filter(({ cue }) => !waitingCueIds.includes(cue.id))
}

/** Without an actionable cue: a side effect that outlasted its step, or undelivered advice. */
export function findWaitingCue(state: CoachState): Cue | undefined {
  return listOpenCues(state).at(0)?.cue
}

export function isCueHeld({ timeMs, device }: CoachState, { cue, raisedAtMs }: RaisedCue): boolean {
  // Autofocus and metering do not change the subject's size.
  const settledAtMs = device.tappedAtMs + (cue.correction?.control === 'zoom' ? 0 : TAP_SETTLE_MS)
  return timeMs - Math.max(raisedAtMs, settledAtMs) >= CUE_HOLD_MS
}

export function isSingleStepCue(state: CoachState, cue: Cue): boolean {
  return cue.id === 'underexposure' && selectSceneType(state) === 'night'
}

export function isSingleStepTaken(state: CoachState, cue: Cue): boolean {
  return state.guidance.steppedCueIds.includes(cue.id) && isSingleStepCue(state, cue)
}

/** One cue id gives different advice for each control, as backlight does. */
export function isSameAdvice(first: Cue, second: Cue): boolean {
  return first.id === second.id && first.correction?.control === second.correction?.control
}

export function isSameTopic(first: Cue, second: Cue): boolean {
  return CUE_POLICIES[first.id].family === CUE_POLICIES[second.id].family
}

export function dismissCues(state: CoachState, cueIds: readonly CueId[]): CoachState {
  const dismissedCueIds = [...new Set([...state.guidance.dismissedCueIds, ...cueIds])]
  return updateGuidance(state, { dismissedCueIds })
}

export function updateGuidance(state: CoachState, changes: Partial<GuidanceState>): CoachState {
  return { ...state, guidance: { ...state.guidance, ...changes } }
}

/** Whether `zoom_out` may be due, but cannot be raised until a tap makes the subject recognisable. */
function isFramingHiddenByBlur(
  { scene, device }: CoachState,
  openCues: readonly RaisedCue[]
): boolean {
  return (
    scene.subjectTrack === null &&
    isZoomed(device.cameraState, 'entry') &&
    openCues.some(({ cue }) => cue.id === 'subject_defocus' && cue.correction !== null)
  )
}

/** Empty once the user adjusts a control, which then explains a new cue better. */
function listSideEffectCueIds({ guidance: { step }, device }: CoachState): readonly CueId[] {
  if (!('cue' in step) || device.adjustedAtMs > step.startedAtMs) return []
  return CUE_POLICIES[step.cue.id].isFollowedByMovement
    ? ['camera_shake', 'subject_motion', 'zoom_in', 'zoom_out']
    : []
}

function listOpenCues(state: CoachState): RaisedCue[] {
  const { guidance } = state
  return guidance.raisedCues.filter(
    ({ cue }) =>
      !guidance.dismissedCueIds.includes(cue.id) &&
      !isCueExcluded(state, cue.id) &&
      !isSingleStepTaken(state, cue) &&
      !isControlExhausted(state, cue)
  )
}

/** The device's own measurement is newer than any reply, so it overrules the server's tip. */
function collectCues(state: CoachState): Cue[] {
  const context = selectCueContext(state)
  const cues = context ? evaluateCues(context) : []
  const id = state.scene.observation?.tip.cueId
  if (!id || CUE_POLICIES[id].role === 'verdict' || cues.some((cue) => cue.id === id)) return cues
  if (context && CUE_POLICIES[id].isMeasuredOnDevice) return cues
  return isReplyCurrent(state) ? [...cues, { id, errorMagnitude: 1, correction: null }] : cues
}

/** Whether the last reply describes the current framing, scene type and choice of subject. */
function isReplyCurrent(state: CoachState): boolean {
  const { observation, subjectTrack } = state.scene
  if (observation?.analysis.sceneType !== selectSceneType(state)) return false
  if (subjectTrack && subjectTrack.origin !== 'detected') return false
  const replyFrame = reprojectRect(FULL_FRAME_RECT, observation.viewpoint, selectViewpoint(state))
  return getIntersectionOverUnion(replyFrame, FULL_FRAME_RECT) >= MIN_UNCHANGED_OVERLAP
}

function escalateCue(state: CoachState, cue: Cue): Cue {
  const { escalationCueId } = CUE_POLICIES[cue.id]
  if (!escalationCueId || (cue.correction && !isControlExhausted(state, cue))) return cue
  return { ...cue, id: escalationCueId, correction: null }
}

function isControlExhausted({ guidance, device }: CoachState, cue: Cue): boolean {
  const offsetStops = getTargetOffsetStops(cue.correction, device.cameraState)
  const isAtLimit = offsetStops !== null && Math.abs(offsetStops) <= AT_TARGET_STOPS
  return isAtLimit || guidance.ineffectiveCues.some((other) => isSameAdvice(cue, other))
}

function getRaisedAtMs(state: CoachState, cue: Cue): number {
  const { guidance, scene, device, tracking, timeMs } = state
  const previous = guidance.raisedCues.find((raised) => isSameAdvice(raised.cue, cue))
  const raisedAtMs = previous?.raisedAtMs ?? timeMs
  const { observation } = scene
  // A zoom cue has no pixel noise: it has held since the framing last changed.
  if (cue.correction?.control === 'zoom' && guidance.step.type !== 'verdict') {
    return Math.min(raisedAtMs, Math.max(device.adjustedAtMs, tracking.pannedAtMs))
  }
  if (guidance.step.type !== 'waiting' || observation?.tip.cueId !== cue.id) return raisedAtMs
  // The reply and the device have found it in two different frames, which replaces the hold.
  return Math.min(raisedAtMs, cue.correction ? timeMs - CUE_HOLD_MS : observation.viewpoint.timeMs)
}
