import type { CameraState } from '../../../camera/camera-state'
import { containsPoint, expandRect } from '../../../geometry/rect'
import { clampNumber } from '../../../math'
import { CUE_POLICIES, type Correction, type Cue } from '../../cue'
import type { CueStage, GuidanceInput } from './guidance-state'
import { GESTURE_END_DELAY_MS, TAP_EFFECT_TIMEOUT_MS } from './timing'

/** Distances along a control are in stops: 1 EV of exposure bias, or a doubling of the zoom. */
export const AT_TARGET_STOPS = 0.02
const CONTROL_SCALE = { minChange: 0.15, maxNearError: 0.75 }
const INEFFECTIVE_TRAVEL_STOPS = 1.5
const TAP_TOLERANCE = 0.05
/** Progress after a shorter pause belongs to the same movement, and keeps its phase. */
const MOVEMENT_PAUSE_MS = 600

/** Signed distance to the nearest reachable setting; null unless the control is continuous. */
export function getTargetOffsetStops(
  correction: Correction | null,
  { exposureBiasEv, zoomFactor, capabilities }: CameraState
): number | null {
  const { minExposureBiasEv, maxExposureBiasEv, minZoomFactor, maxZoomFactor } = capabilities
  if (correction?.control === 'exposure') {
    const targetEv = clampNumber(correction.exposureBiasEv, minExposureBiasEv, maxExposureBiasEv)
    return targetEv - exposureBiasEv
  }
  if (correction?.control !== 'zoom') return null
  return Math.log2(clampNumber(correction.zoomFactor, minZoomFactor, maxZoomFactor) / zoomFactor)
}

/** Updates a stage whose cue is still raised, as `latestCue`. */
export function trackProgress(input: GuidanceInput, previous: CueStage, latestCue: Cue): CueStage {
  // The picture lags the exposure bias, so a target predicted during a drag would move away.
  const isTargetFrozen = isAdjusting(input) && latestCue.correction?.control === 'exposure'
  const cue = isTargetFrozen ? { ...latestCue, correction: previous.cue.correction } : latestCue
  const tappedAtMs = isTargetTapped(input, previous, cue)
    ? (previous.tappedAtMs ?? input.tappedAtMs)
    : null
  const progress = { ...previous.progress, replySentAtMs: input.reply?.sentAtMs ?? null }
  const stage = { ...previous, cue, tappedAtMs, progress, clearedAtMs: null }
  const { errorScale, isRelativeToSubject } = CUE_POLICIES[cue.id]
  const scale = cue.correction ? CONTROL_SCALE : errorScale
  if (!scale) return stage

  const position = cue.correction ? getTravelStops(input, stage) : -cue.errorMagnitude
  // A change of `position` from a new reply or from the subject's own motion is not progress.
  const isExternalChange = hasNewReply(input, previous) || input.movedAtMs <= stage.startedAtMs
  if (!cue.correction && isRelativeToSubject && isExternalChange) {
    return { ...stage, progress: { ...progress, position } }
  }
  const change = position - progress.position
  if (Math.abs(change) < scale.minChange || hasReachedTarget(input, stage)) return stage
  const phase = change < 0 ? 'wrongDirection' : selectProgressPhase(input, stage)
  // During a gesture, `improving` would replace this phase before it could be read.
  if (phase === 'continuing' && stage.phase !== 'wrongDirection' && isAdjusting(input)) return stage
  return { ...stage, phase, progress: { ...progress, position, atMs: input.timeMs } }
}

/** Null for a cue that has neither a continuous control nor an `errorScale`. */
export function getDistancePhase(input: GuidanceInput, cue: Cue): CueStage['phase'] | null {
  const scale = cue.correction ? CONTROL_SCALE : CUE_POLICIES[cue.id].errorScale
  const error = cue.correction
    ? getTargetOffsetStops(cue.correction, input.cameraState)
    : cue.errorMagnitude
  if (!scale || error === null) return null
  return Math.abs(error) > scale.maxNearError ? 'continuing' : 'improving'
}

/** Whether the user, and not a reply or the camera's automatics, can have changed the cue. */
export function hasUserActed(input: GuidanceInput, stage: CueStage): boolean {
  const { cue, startedAtMs } = stage
  if (cue.correction?.control === 'zoom') return getTravelStops(input, stage) > 0
  const hasTouchedControl = Math.max(input.adjustedAtMs, input.tappedAtMs) >= startedAtMs
  if (cue.correction || hasTouchedControl) return hasTouchedControl
  const { isRelativeToSubject, isMeasuredOnDevice } = CUE_POLICIES[cue.id]
  // These cues have no input event, so a change of their measurement counts as user action.
  if (!isRelativeToSubject || (isMeasuredOnDevice && !hasNewReply(input, stage))) return true
  return input.movedAtMs > startedAtMs
}

/** Whether the user followed the advice of a cue that is still raised, and nothing improved. */
export function isControlIneffective(input: GuidanceInput, stage: CueStage): boolean {
  if (stage.tappedAtMs !== null) return input.timeMs - stage.tappedAtMs >= TAP_EFFECT_TIMEOUT_MS
  return (
    !isAdjusting(input) &&
    getTravelStops(input, stage) >= INEFFECTIVE_TRAVEL_STOPS &&
    stage.cue.errorMagnitude >= stage.initial.cue.errorMagnitude
  )
}

export function isAdjusting(input: Pick<GuidanceInput, 'timeMs' | 'adjustedAtMs'>): boolean {
  return input.timeMs - input.adjustedAtMs < GESTURE_END_DELAY_MS
}

/** Whether a continuous control is at or past the target that the preview shows. */
export function hasReachedTarget(input: GuidanceInput, { cue, initial }: CueStage): boolean {
  const initialOffset = getTargetOffsetStops(initial.cue.correction, initial.cameraState)
  const offset = getTargetOffsetStops(cue.correction, input.cameraState)
  if (initialOffset === null || offset === null) return false
  return offset * Math.sign(initialOffset) <= AT_TARGET_STOPS
}

/** Near the target, each new movement alternates between two phases. */
function selectProgressPhase(input: GuidanceInput, stage: CueStage): CueStage['phase'] {
  const { cue, phase, progress } = stage
  if (getDistancePhase(input, cue) === 'continuing') return 'continuing'
  if (phase !== 'improving' && phase !== 'finishing') return 'improving'
  if (input.timeMs - progress.atMs < MOVEMENT_PAUSE_MS) return phase
  return phase === 'improving' ? 'finishing' : 'improving'
}

/** How far the control has moved in the advised direction since the stage started. */
function getTravelStops({ cameraState }: GuidanceInput, { initial }: CueStage): number {
  const initialOffset = getTargetOffsetStops(initial.cue.correction, initial.cameraState) ?? 0
  const offset = getTargetOffsetStops(initial.cue.correction, cameraState) ?? 0
  return (initialOffset - offset) * Math.sign(initialOffset)
}

function hasNewReply({ reply }: GuidanceInput, { progress }: CueStage): boolean {
  return (reply?.sentAtMs ?? null) !== progress.replySentAtMs
}

function isTargetTapped(input: GuidanceInput, stage: CueStage, { correction }: Cue): boolean {
  if (stage.phase === 'retargeting') return input.tappedAtMs >= stage.progress.atMs
  const { focusPoint } = input.cameraState
  return (
    correction?.control === 'focus' &&
    focusPoint !== null &&
    input.tappedAtMs >= stage.startedAtMs &&
    containsPoint(expandRect(correction.targetBox, TAP_TOLERANCE), focusPoint)
  )
}
