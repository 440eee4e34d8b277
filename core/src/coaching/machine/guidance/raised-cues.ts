import { clampNumber } from '../../../math'
import {
  compareCuePriority,
  CUE_POLICIES,
  isSameCueAndControl,
  type Cue,
  type CueId,
} from '../../cue'
import { evaluateCues } from '../../rules/evaluate-cues'
import type { GuidanceInput, GuidanceState, RaisedCue } from './guidance-state'
import { isControlExhausted, listApplicableRecords } from './suppression'

/** How far the target of a reversal may lie beyond the target that was overshot. */
const MAX_REVERSAL_EV = 0.4

/** Runs the rules, escalates their cues and records since when each has been raised. */
export function listRaisedCues(state: GuidanceState, input: GuidanceInput): RaisedCue[] {
  const latchedCueIds = listLatchedCueIds(state)
  return collectCues(input)
    .map((ruleCue) => {
      const cue = escalateCue(state, input, limitReversal(state, input, ruleCue))
      const previous = state.raisedCues.find((raised) => isSameCueAndControl(raised.cue, cue))
      const isLatched = latchedCueIds.includes(ruleCue.id) || latchedCueIds.includes(cue.id)
      return {
        cue,
        raisedAtMs: previous?.raisedAtMs ?? input.timeMs,
        latchedCueId: isLatched ? ruleCue.id : null,
      }
    })
    .sort((first, second) => compareCuePriority(first.cue, second.cue))
}

/** Only a cue that was shown is latched, so that one noisy frame cannot apply an exit threshold. */
export function listLatchedCueIds({ stage, raisedCues }: GuidanceState): CueId[] {
  const latchedCueIds = raisedCues.flatMap(({ latchedCueId }) => latchedCueId ?? [])
  return stage.type === 'cue' ? [...latchedCueIds, stage.cue.id] : latchedCueIds
}

/** The device's measurement is newer than any reply, so it decides every cue that it measures. */
function collectCues({ context, reply }: GuidanceInput): Cue[] {
  const cues = context ? evaluateCues(context) : []
  if (!reply?.cueId) return cues
  const { cueId: id, isCurrent } = reply
  const { role, isMeasuredOnDevice } = CUE_POLICIES[id]
  const isAdded =
    isCurrent &&
    role !== 'verdict' &&
    !(context && isMeasuredOnDevice) &&
    cues.every((cue) => cue.id !== id)
  return isAdded ? [...cues, { id, errorMagnitude: 1, correction: null }] : cues
}

/** Clipping makes an exposure error an extrapolation, so two opposite cues could alternate. */
function limitReversal(state: GuidanceState, input: GuidanceInput, cue: Cue): Cue {
  const { id, correction } = cue
  if (correction?.control !== 'exposure') return cue
  const overshot = listApplicableRecords(state, input, cue)
    .filter((record) => record.wasFollowed && CUE_POLICIES[record.cue.id].oppositeCueId === id)
    .at(-1)?.cue.correction
  if (overshot?.control !== 'exposure') return cue
  const biasesEv = [overshot.exposureBiasEv, input.cameraState.exposureBiasEv]
  const exposureBiasEv = clampNumber(
    correction.exposureBiasEv,
    Math.min(...biasesEv) - MAX_REVERSAL_EV,
    Math.max(...biasesEv) + MAX_REVERSAL_EV
  )
  return { ...cue, correction: { ...correction, exposureBiasEv } }
}

function escalateCue(state: GuidanceState, input: GuidanceInput, cue: Cue): Cue {
  const { escalationCueId } = CUE_POLICIES[cue.id]
  if (!escalationCueId || (cue.correction && !isControlExhausted(state, input, cue))) return cue
  return { ...cue, id: escalationCueId, correction: null }
}
