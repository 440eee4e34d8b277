import { CUE_POLICIES, isFaultCue, type Cue } from '../../cue'
import { getFocusStatus } from '../../rules/focus-rules'
import { isFramingMeasurable } from '../../rules/framed-subject'
import { evaluateVerdictCue } from '../../rules/verdict-rule'
import type { GuidanceInput, GuidanceState, Verdict, VerdictStage } from './guidance-state'
import { findPendingCue, hasFreshReply, hasTransitionTimedOut } from './suppression'
import {
  AUTOFOCUS_DURATION_MS,
  CUE_DEBOUNCE_MS,
  NOTE_DISPLAY_MS,
  VERDICT_DEBOUNCE_MS,
} from './timing'

/** A verdict waits for stable measurements, and for the reply to a frame of the final picture. */
export function isVerdictDue(state: GuidanceState, input: GuidanceInput): boolean {
  const { timeMs, adjustedAtMs, tappedAtMs, reply, isConnectionWeak } = input
  const stableAtMs = Math.max(state.pendingAtMs, adjustedAtMs, tappedAtMs + AUTOFOCUS_DURATION_MS)
  if (timeMs - stableAtMs < CUE_DEBOUNCE_MS) return false
  if (isConnectionWeak || hasFreshReply(state, input)) return true
  return reply !== null && hasTransitionTimedOut(state, input)
}

export function startVerdictStage(state: GuidanceState, input: GuidanceInput): GuidanceState {
  const previous = state.stage.type === 'verdict' ? state.stage : null
  const verdict = selectVerdict(state, input)
  const stage: VerdictStage = {
    type: 'verdict',
    startedAtMs: input.timeMs,
    sceneStartedAtMs: input.sceneStartedAtMs,
    verdict,
    previousKeys: previous ? [...previous.previousKeys, getVerdictKey(previous.verdict)] : [],
    contradictedAtMs: null,
    note: previous?.note ?? null,
  }
  const readyAtMs = verdict.type === 'ready' ? input.timeMs : state.readyAtMs
  return updateNote({ ...state, readyAtMs }, input, stage)
}

/** Replaces the verdict once the measurements have given another one for long enough. */
export function advanceVerdictStage(
  previousState: GuidanceState,
  input: GuidanceInput,
  stage: VerdictStage
): GuidanceState {
  if (isSameVerdict(selectVerdict(previousState, input), stage.verdict)) {
    return updateNote(previousState, input, { ...stage, contradictedAtMs: null })
  }
  const changedAtMs = stage.contradictedAtMs ?? input.timeMs
  const state = { ...previousState, stage: { ...stage, contradictedAtMs: changedAtMs } }
  const elapsedMs = input.timeMs - Math.max(changedAtMs, state.pendingAtMs)
  const isDue =
    stage.verdict.type === 'ready'
      ? elapsedMs >= CUE_DEBOUNCE_MS
      : elapsedMs >= VERDICT_DEBOUNCE_MS && isVerdictDue({ ...state, changedAtMs }, input)
  return isDue ? startVerdictStage(state, input) : state
}

export function isRepeatedVerdict({ verdict, previousKeys }: VerdictStage): boolean {
  return previousKeys.includes(getVerdictKey(verdict))
}

/** `ready` requires that no fault is raised, suppressed or not, and that each was measurable. */
function selectVerdict({ raisedCues, stage }: GuidanceState, input: GuidanceInput): Verdict {
  const { context, reply, sceneType } = input
  if (reply?.cueId === null && reply.text) return { type: 'unknown_cue', text: reply.text }
  const replyVerdictId = reply?.cueId === 'no_subject' ? 'no_subject' : 'capture_ready'
  const cue: Cue = context
    ? evaluateVerdictCue(context, stage.type === 'verdict' ? getCue(stage.verdict) : undefined)
    : { id: replyVerdictId, errorMagnitude: 0, correction: null }
  const serverText = reply?.cueId === cue.id && reply.isCurrent ? reply.text : null
  if (cue.id === 'no_subject') return { type: 'no_subject', cue, serverText }

  const faults = raisedCues.map((raised) => raised.cue).filter(isFaultCue)
  if (faults.length > 0) return { type: 'faulty', faults }
  if (context && getFocusStatus(context) !== 'sharp') return { type: 'unmeasured', aspect: 'focus' }
  const isFramingMeasured = reply && sceneType && (!context || isFramingMeasurable(context))
  if (!isFramingMeasured) return { type: 'unmeasured', aspect: 'framing' }
  return { type: 'ready', cue, serverText, subject: context?.subject }
}

/** A change of praise alone keeps the key, so it replaces the text without being spoken. */
function isSameVerdict(first: Verdict, second: Verdict): boolean {
  return (
    getVerdictKey(first) === getVerdictKey(second) &&
    getCue(first)?.praise === getCue(second)?.praise
  )
}

function getCue(verdict: Verdict): Cue | undefined {
  return 'cue' in verdict ? verdict.cue : undefined
}

function getVerdictKey(verdict: Verdict): string {
  if ('cue' in verdict) return verdict.type
  return 'faults' in verdict ? verdict.faults.map(({ id }) => id).join() : JSON.stringify(verdict)
}

function updateNote(
  state: GuidanceState,
  input: GuidanceInput,
  stage: VerdictStage
): GuidanceState {
  const { timeMs, sceneType } = input
  const { note } = stage
  if (note) {
    const isRaised = state.raisedCues.some(({ cue }) => cue.id === note.cue.id)
    const isShown = isRaised && timeMs - note.startedAtMs < NOTE_DISPLAY_MS
    return { ...state, stage: { ...stage, note: isShown ? note : null } }
  }
  const next = findPendingCue(state, input, ({ id }) => CUE_POLICIES[id].family === 'background')
  if (!next?.isDue) return { ...state, stage }
  const nextNote = { cue: next.cue, startedAtMs: timeMs }
  return {
    ...state,
    stage: { ...stage, note: nextNote },
    cueRecords: [
      ...state.cueRecords,
      { ...nextNote, result: 'dismissed', wasFollowed: false, sceneType, endedAtMs: timeMs },
    ],
  }
}
