import type { MotionSample } from '@smidge/core/camera/motion'
import { RADIANS_PER_DEGREE } from '@smidge/core/math'
import type { OpticsState, PhonePose } from './optics-state'
import type { Scene } from './scenes'

const TREMOR_FREQUENCY_RAD_PER_S = 2 * Math.PI * 4.7

/** Rotation about the device's x and y axes. */
interface Tremor {
  angleRad: { x: number; y: number }
  rateRadPerS: { x: number; y: number }
}

/** With `previous`, the rotation rate includes the change of tilt and roll since that sample. */
export function getMotionSample(
  scene: Pick<Scene, 'elevationDegrees'>,
  state: OpticsState,
  timeMs: number,
  previous?: { state: PhonePose; timeMs: number }
): MotionSample {
  const backElevationDegrees = scene.elevationDegrees * (state.lens === 'back' ? 1 : -1)
  const pitchRad = (backElevationDegrees + state.tiltDegrees) * RADIANS_PER_DEGREE
  const rollRad = getTotalRollRad(state)
  const { rateRadPerS } = getTremor(state, timeMs)

  const getRate = (key: 'tiltDegrees' | 'rollDegrees'): number =>
    previous && timeMs > previous.timeMs
      ? ((state[key] - previous.state[key]) * RADIANS_PER_DEGREE * 1000) /
        (timeMs - previous.timeMs)
      : 0

  return {
    rotationRateRadPerS: {
      x: rateRadPerS.x + getRate('tiltDegrees') * Math.cos(rollRad),
      y: rateRadPerS.y + getRate('tiltDegrees') * Math.sin(rollRad),
      // Clockwise as seen from the screen's side is negative about z.
      z: -getRate('rollDegrees'),
    },
    gravity: {
      x: Math.sin(rollRad) * Math.cos(pitchRad),
      y: -Math.cos(rollRad) * Math.cos(pitchRad),
      z: Math.sin(pitchRad),
    },
  }
}

export function getTotalRollRad(pose: PhonePose): number {
  return (pose.rotationDegrees + pose.rollDegrees) * RADIANS_PER_DEGREE
}

/** The optical axis traces a circle, so the angular speed equals `shakeRadPerS` at every instant. */
export function getTremor({ shakeRadPerS }: PhonePose, timeMs: number): Tremor {
  const phaseRad = (TREMOR_FREQUENCY_RAD_PER_S * timeMs) / 1000
  const amplitudeRad = shakeRadPerS / TREMOR_FREQUENCY_RAD_PER_S
  return {
    angleRad: { x: amplitudeRad * Math.sin(phaseRad), y: -amplitudeRad * Math.cos(phaseRad) },
    rateRadPerS: { x: shakeRadPerS * Math.cos(phaseRad), y: shakeRadPerS * Math.sin(phaseRad) },
  }
}
