import { containsPoint } from '../../../geometry/rect'
import { CUE_POLICIES, isFaultCue, isSameCueAndControl, isSameFamily, type Cue } from '../../cue'
import type { CueFamily } from '../../cues/cue-policy'
import { isPeopleLabel, listSubjectFaces } from '../../rules/body-geometry'
import { AT_TARGET_STOPS, getTargetOffsetStops } from './cue-progress'
import type { CueRecord, GuidanceInput, GuidanceState, RaisedCue } from './guidance-state'
import {
  AUTOFOCUS_DURATION_MS,
  CUE_DEBOUNCE_MS,
  EXPOSURE_LAG_MS,
  FIRST_REPLY_TIMEOUT_MS,
  FOLLOW_UP_WINDOW_MS,
  SIDE_EFFECT_DURATION_MS,
  TRANSITION_TIMEOUT_MS,
} from './timing'

/** Stages of one cue and its opposite. More means tremor, or a range too narrow to hit. */
export const MAX_RECURRENCE_COUNT = 4
/** Moving the phone measures as shake, and passes through badly framed views. */
const SIDE_EFFECT_FAMILIES: readonly CueFamily[] = ['steadiness', 'zoom']

/** From this `errorMagnitude`, a brightness error makes the other measurements unreliable. */
const MAX_DEFERRED_ERROR_EV = 2.4

type SuppressionReason =
  /** It was ignored, or it recurred, in this scene. */
  | 'dismissed'
  /** Its control is at the limit, or had no effect. */
  | 'control_exhausted'
  /** It would undo an earlier cue, or its family gives one cue for each scene type. */
  | 'precluded'
  /** Correcting another cue first may change it, or it is a style tip that would end `ready`. */
  | 'deferred'
  /** It may be noise or a side effect, or rest on an outdated reply. Later cues wait for it. */
  | 'unconfirmed'

/** Decides whether a raised cue may be shown. Returns null when it may. */
function getSuppressionReason(
  state: GuidanceState,
  input: GuidanceInput,
  raised: RaisedCue
): SuppressionReason | null {
  const { cue } = raised
  if (isDismissed(listApplicableRecords(state, input, cue), cue)) return 'dismissed'
  if (isControlExhausted(state, input, cue)) return 'control_exhausted'
  if (isPrecluded(state, input, cue)) return 'precluded'
  if (isDeferred(state, input, raised)) return 'deferred'
  const isConfirmed =
    hasDebounceElapsed(state, input, raised) &&
    !isSideEffect(state, input, cue) &&
    !isAwaitingReply(state, input, cue)
  return isConfirmed || hasTransitionTimedOut(state, input) ? null : 'unconfirmed'
}

/** The first matching cue that may be shown now (`isDue`), or as soon as it is confirmed. */
export function findPendingCue(
  state: GuidanceState,
  input: GuidanceInput,
  isMatch = (cue: Cue): boolean => CUE_POLICIES[cue.id].family !== 'background'
): { cue: Cue; isDue: boolean } | null {
  for (const raised of state.raisedCues.filter(({ cue }) => isMatch(cue))) {
    const reason = getSuppressionReason(state, input, raised)
    if (reason === null || reason === 'unconfirmed') return { cue: raised.cue, isDue: !reason }
  }
  return null
}

export function isControlExhausted(state: GuidanceState, input: GuidanceInput, cue: Cue): boolean {
  const offsetStops = getTargetOffsetStops(cue.correction, input.cameraState)
  if (offsetStops !== null && Math.abs(offsetStops) <= AT_TARGET_STOPS) return true
  // Clearing another cue of the family, as by moving back, can make the control effective again.
  const lastRecord = listApplicableRecords(state, input, cue)
    .filter((record) =>
      record.result === 'cleared'
        ? isSameFamily(record.cue, cue)
        : isSameCueAndControl(record.cue, cue)
    )
    .at(-1)
  return lastRecord?.result === 'ineffective' && hasSameTarget(lastRecord.cue, cue)
}

/** An ineffective tap at one `focusPoint` is no evidence about a `targetBox` that excludes it. */
function hasSameTarget({ correction: previous }: Cue, { correction: current }: Cue): boolean {
  if (previous?.control !== 'focus' || current?.control !== 'focus') return true
  return containsPoint(current.targetBox, previous.focusPoint)
}

/** The record of the previous cue, if `cue` continues its adjustment. */
export function findContinuedRecord(
  { cueRecords }: GuidanceState,
  { timeMs }: GuidanceInput,
  cue: Cue
): CueRecord | undefined {
  const record = cueRecords.filter(({ wasFollowed }) => wasFollowed).at(-1)
  const isRecent = record && timeMs - record.endedAtMs < FOLLOW_UP_WINDOW_MS
  return isRecent && isSameFamily(record.cue, cue) ? record : undefined
}

export function hasFreshReply({ changedAtMs }: GuidanceState, { reply }: GuidanceInput): boolean {
  return reply !== null && reply.sentAtMs >= changedAtMs
}

export function hasTransitionTimedOut({ stage }: GuidanceState, input: GuidanceInput): boolean {
  const isTransitional = stage.type === 'waiting' || stage.type === 'outcome'
  return isTransitional && input.timeMs - stage.startedAtMs >= TRANSITION_TIMEOUT_MS
}

/** A record applies to its own scene. For a cue with a control, it also expires at `ready`. */
export function listApplicableRecords(
  state: GuidanceState,
  input: GuidanceInput,
  cue: Cue
): CueRecord[] {
  const minTimeMs = Math.max(input.sceneStartedAtMs, cue.correction ? state.readyAtMs : -Infinity)
  return state.cueRecords.filter(({ startedAtMs }) => startedAtMs >= minTimeMs)
}

function isDismissed(records: readonly CueRecord[], { id }: Cue): boolean {
  const { isBlocking, oppositeCueId } = CUE_POLICIES[id]
  const stageCount = records.filter(({ cue }) => cue.id === id || cue.id === oppositeCueId).length
  if (stageCount >= MAX_RECURRENCE_COUNT && !isBlocking) return true
  return records.some(({ cue, result }) => cue.id === id && result === 'dismissed')
}

/** Compares scene types, because following a cue can move the phone enough to start a scene. */
function isPrecluded(state: GuidanceState, input: GuidanceInput, cue: Cue): boolean {
  const shownCues = state.cueRecords
    .filter(({ sceneType }) => !sceneType || !input.sceneType || sceneType === input.sceneType)
    .map((record) => record.cue)
  const { role, family, oppositeCueId } = CUE_POLICIES[cue.id]
  // Hand drift can raise a style cue after `readyAtMs`, which must not replace the verdict.
  if (family === 'style' && state.readyAtMs >= input.sceneStartedAtMs) return true
  if (role === 'fault') {
    return shownCues.some(({ id }) => CUE_POLICIES[id].contradictingCueIds?.includes(cue.id))
  }
  return shownCues.some((shown) => isSameFamily(shown, cue) && shown.id !== oppositeCueId)
}

function isDeferred(state: GuidanceState, input: GuidanceInput, raised: RaisedCue): boolean {
  const { id, correction, errorMagnitude } = raised.cue
  if (CUE_POLICIES[id].family === 'style') {
    if (state.stage.type === 'verdict' && state.stage.verdict.type === 'ready') return true
    // A newer server's unknown cue may be a fault too.
    return input.reply?.cueId === null || state.raisedCues.some(({ cue }) => isFaultCue(cue))
  }
  // Focus and zoom corrections change the metering, so brightness cues are deferred until both.
  const isBrightness = CUE_POLICIES[id].family === 'brightness' && correction?.control !== 'focus'
  // A face that is outside the frame cannot be tapped until the framing cue has brought it in.
  const isTapTargetMissing = correction?.control === 'focus' && isFaceMissing(input)
  const isPrerequisite = (other: Cue): boolean =>
    (isTapTargetMissing && (other.id === 'move_back' || other.isSubjectCutOff === true)) ||
    (isBrightness && errorMagnitude < MAX_DEFERRED_ERROR_EV && other.correction !== null) ||
    (CUE_POLICIES[other.id].deferredCueIds?.includes(id) ?? false)
  // Without `raised`, two cues that defer each other cannot recurse without end.
  const raisedCues = state.raisedCues.filter((other) => other !== raised)
  return findPendingCue({ ...state, raisedCues }, input, isPrerequisite) !== null
}

function isFaceMissing({ context }: GuidanceInput): boolean {
  return (
    !!context && isPeopleLabel(context.subject?.label) && listSubjectFaces(context).length === 0
  )
}

function hasDebounceElapsed(
  { stage }: GuidanceState,
  input: GuidanceInput,
  { cue, raisedAtMs }: RaisedCue
): boolean {
  const { timeMs, reply, adjustedAtMs, tappedAtMs, movedAtMs } = input
  // Within `EXPOSURE_LAG_MS` of an adjustment, the frame may predate the current exposure bias.
  const isUncorrectableBrightness = CUE_POLICIES[cue.id].family === 'brightness' && !cue.correction
  if (isUncorrectableBrightness && timeMs - adjustedAtMs < EXPOSURE_LAG_MS) return false
  // The `waiting` stage shows no tip, so two consecutive frames, or one and a reply, suffice.
  const isRaisedTwice = raisedAtMs < timeMs || reply?.cueId === cue.id
  if (stage.type === 'waiting' && cue.correction && isRaisedTwice) return true
  if (cue.correction?.control !== 'zoom' || stage.type === 'verdict') {
    return timeMs >= Math.max(raisedAtMs + CUE_DEBOUNCE_MS, tappedAtMs + AUTOFOCUS_DURATION_MS)
  }
  // Zoom cues depend on boxes only, so their debounce counts from the last change of framing.
  return timeMs - Math.min(raisedAtMs, Math.max(adjustedAtMs, movedAtMs)) >= CUE_DEBOUNCE_MS
}

function isSideEffect(state: GuidanceState, input: GuidanceInput, { id }: Cue): boolean {
  const { stage, cueRecords } = state
  const source = stage.type === 'cue' ? { ...stage, endedAtMs: Infinity } : cueRecords.at(-1)
  return (
    source !== undefined &&
    CUE_POLICIES[source.cue.id].isFollowedByMovement === true &&
    SIDE_EFFECT_FAMILIES.includes(CUE_POLICIES[id].family) &&
    input.adjustedAtMs <= source.startedAtMs &&
    input.timeMs - source.endedAtMs < SIDE_EFFECT_DURATION_MS
  )
}

/** Whether `cue` waits for a reply, which may detect a subject that earlier frames did not show. */
function isAwaitingReply(state: GuidanceState, input: GuidanceInput, cue: Cue): boolean {
  if (input.isConnectionWeak || findContinuedRecord(state, input, cue)) return false
  if (!CUE_POLICIES[cue.id].isMeasuredOnDevice) return !hasFreshReply(state, input)
  return !input.reply && input.timeMs - input.sceneStartedAtMs < FIRST_REPLY_TIMEOUT_MS
}
