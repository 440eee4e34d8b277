import type { MotionState } from '../../camera/motion'
import type { CoachEvent } from './coach-event'
import { createSceneState, type CoachState, type DeviceState } from './coach-state'
import { createGuidanceState } from './guidance/guidance-state'
import { selectViewpoint } from './selectors'

/** Tremor passes through zero speed twice per cycle, so the speed is low-pass filtered. */
const ANGULAR_SPEED_TIME_CONSTANT_MS = 150
/** A longer gap between samples means that the sensor was paused. */
const MAX_MOTION_INTERVAL_MS = 250

/** Records the camera, the sensors, the network and speech. */
export function reduceDevice(state: CoachState, event: CoachEvent): CoachState {
  switch (event.type) {
    case 'frame_measured':
      return updateDevice(state, { metrics: event.metrics })
    case 'network_changed':
      return updateDevice(state, { isOnline: event.isOnline })
    case 'screen_reader_changed':
      return updateDevice(state, { isScreenReaderEnabled: event.isEnabled })
    case 'speech_changed':
      return updateDevice(state, { isSpeaking: event.isSpeaking })
    case 'preview_tapped':
      return updateDevice(state, { tappedAtMs: state.timeMs })
    case 'motion_changed':
      return applyMotion(state, event.motion)
    case 'camera_changed':
      return applyCameraChange(state, event)
    default:
      return state
  }
}

function applyCameraChange(
  state: CoachState,
  { cameraState, frameCrop }: Pick<DeviceState, 'cameraState' | 'frameCrop'>
): CoachState {
  const { device, timeMs } = state
  const previous = device.cameraState
  if (cameraState.lens !== previous.lens) {
    const viewGeneration = device.viewGeneration + 1
    return {
      ...updateDevice(state, { cameraState, frameCrop, viewGeneration, metrics: null }),
      scene: createSceneState(selectViewpoint(state)),
      idleExposureWarning: null,
      guidance: createGuidanceState(timeMs),
    }
  }

  const isRotated = frameCrop.rotationDegrees !== device.frameCrop.rotationDegrees
  const isAdjusted =
    cameraState.zoomFactor !== previous.zoomFactor ||
    cameraState.exposureBiasEv !== previous.exposureBiasEv
  return updateDevice(state, {
    cameraState,
    frameCrop,
    viewGeneration: device.viewGeneration + (isRotated ? 1 : 0),
    adjustedAtMs: isAdjusted ? timeMs : device.adjustedAtMs,
  })
}

function applyMotion(state: CoachState, motion: MotionState): CoachState {
  const { device, timeMs } = state
  const intervalMs = Math.min(timeMs - device.motionAtMs, MAX_MOTION_INTERVAL_MS)
  const previousWeight = Math.exp(-intervalMs / ANGULAR_SPEED_TIME_CONSTANT_MS)
  const angularSpeedRadPerS =
    previousWeight * (device.motion ?? motion).angularSpeedRadPerS +
    (1 - previousWeight) * motion.angularSpeedRadPerS
  const integrateAxis = (axis: 'x' | 'y' | 'z'): number =>
    device.orientationRad[axis] + (motion.rotationRateRadPerS[axis] * intervalMs) / 1000
  return updateDevice(state, {
    motion: { ...motion, angularSpeedRadPerS },
    motionAtMs: timeMs,
    orientationRad: { x: integrateAxis('x'), y: integrateAxis('y'), z: integrateAxis('z') },
  })
}

function updateDevice(state: CoachState, changes: Partial<DeviceState>): CoachState {
  return { ...state, device: { ...state.device, ...changes } }
}
