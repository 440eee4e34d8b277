import type { CameraState } from '../../../camera/camera-state'
import { containsPoint, expandRect } from '../../../geometry/rect'
import { clampNumber } from '../../../math'
import type { Correction, Cue } from '../../cue'
import type { CoachState } from '../coach-state'
import { ADJUSTMENT_SETTLE_MS, TAP_EFFECT_TIMEOUT_MS } from '../timing'
import type { CueStep } from './guidance-state'

/** Distances along a control are in stops: 1 EV of exposure bias, or a doubling of the zoom. */
export const MIN_TRAVEL_STOPS = 0.15
export const AT_TARGET_STOPS = 0.02
const FAR_FROM_TARGET_STOPS = 0.75
const INEFFECTIVE_TRAVEL_STOPS = 1.5
const TAP_TOLERANCE = 0.05

/** Signed distance to the nearest reachable setting; null unless the control is continuous. */
export function getTargetOffsetStops(
  correction: Correction | null,
  { exposureBiasEv, zoomFactor, capabilities }: CameraState
): number | null {
  const { minExposureBiasEv, maxExposureBiasEv, minZoomFactor, maxZoomFactor } = capabilities
  switch (correction?.control) {
    case 'exposure':
      return (
        clampNumber(correction.exposureBiasEv, minExposureBiasEv, maxExposureBiasEv) -
        exposureBiasEv
      )
    case 'zoom':
      return Math.log2(
        clampNumber(correction.zoomFactor, minZoomFactor, maxZoomFactor) / zoomFactor
      )
    default:
      return null
  }
}

/** How far the control has moved in the advised direction since `step` started. */
export function getTravelStops(state: CoachState, step: CueStep): number {
  const { correction } = step.initialCue
  const initialOffset = getTargetOffsetStops(correction, step.initialCameraState) ?? 0
  const offset = getTargetOffsetStops(correction, state.device.cameraState) ?? 0
  return (initialOffset - offset) * Math.sign(initialOffset)
}

/** Whether a continuous control is at or past the target that the preview shows. */
export function hasReachedTarget(state: CoachState, step: CueStep): boolean {
  const initialOffset = getTargetOffsetStops(step.initialCue.correction, step.initialCameraState)
  const offset = getTargetOffsetStops(step.cue.correction, state.device.cameraState)
  if (initialOffset === null || offset === null) return false
  return offset * Math.sign(initialOffset) <= AT_TARGET_STOPS
}

export function isFarFromTarget({ device }: CoachState, { correction }: Cue): boolean {
  return Math.abs(getTargetOffsetStops(correction, device.cameraState) ?? 0) > FAR_FROM_TARGET_STOPS
}

export function isAdjustmentSettled({ timeMs, device }: CoachState): boolean {
  return timeMs - device.adjustedAtMs >= ADJUSTMENT_SETTLE_MS
}

export function hasUsedControl(state: CoachState, step: CueStep): boolean {
  return getTravelStops(state, step) >= MIN_TRAVEL_STOPS || step.tappedAtMs !== null
}

/** Whether the user followed the advice of a cue that is still raised, and nothing improved. */
export function isControlIneffective(state: CoachState, step: CueStep): boolean {
  if (step.tappedAtMs !== null) return state.timeMs - step.tappedAtMs >= TAP_EFFECT_TIMEOUT_MS
  return (
    isAdjustmentSettled(state) &&
    getTravelStops(state, step) >= INEFFECTIVE_TRAVEL_STOPS &&
    step.cue.errorMagnitude >= step.initialCue.errorMagnitude
  )
}

/** A tap stops counting when a reply moves the target to another subject. */
export function recordTargetTap({ device }: CoachState, step: CueStep): CueStep {
  const { correction } = step.cue
  const { focusPoint } = device.cameraState
  if (correction?.control !== 'focus' || !focusPoint) return step
  const isOnTarget =
    device.tappedAtMs >= step.startedAtMs &&
    containsPoint(expandRect(correction.targetBox, TAP_TOLERANCE), focusPoint)
  return { ...step, tappedAtMs: isOnTarget ? (step.tappedAtMs ?? device.tappedAtMs) : null }
}
