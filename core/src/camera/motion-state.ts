import { DEGREES_PER_RADIAN } from '../math/angles'
import { clampNumber } from '../math/clamp-number'
import type { DeviceRotationDegrees, MotionSample, MotionState, Vector3 } from './motion'

/** Below this in-screen component of gravity, within about 24° of flat, roll is mostly noise. */
const MIN_SCREEN_PLANE_GRAVITY = 0.4
/** The rotation switches 15° past the diagonal, so a phone held near 45° does not alternate. */
const ROTATION_SWITCH_DEGREES = 60

/** A phone that lies flat, as over a document, keeps `previousRotationDegrees`. */
export function getDeviceRotation(
  gravity: Vector3,
  previousRotationDegrees: DeviceRotationDegrees
): DeviceRotationDegrees {
  const rollDegrees = getRollDegrees(gravity, previousRotationDegrees)
  if (rollDegrees === null || Math.abs(rollDegrees) < ROTATION_SWITCH_DEGREES) {
    return previousRotationDegrees
  }
  const quarterTurnCount = Math.round((previousRotationDegrees + rollDegrees) / 90)
  return (((quarterTurnCount + 4) % 4) * 90) as DeviceRotationDegrees
}

export function getMotionState(
  { rotationRateRadPerS, gravity }: MotionSample,
  rotationDegrees: DeviceRotationDegrees
): MotionState {
  const { x, y, z } = rotationRateRadPerS
  return {
    angularSpeedRadPerS: Math.hypot(x, y, z),
    rotationRateRadPerS,
    rollDegrees: getRollDegrees(gravity, rotationDegrees),
    pitchDegrees: Math.asin(clampNumber(gravity.z, -1, 1)) * DEGREES_PER_RADIAN,
  }
}

/** Clockwise roll from `rotationDegrees`, in [-180, 180). */
function getRollDegrees(gravity: Vector3, rotationDegrees: DeviceRotationDegrees): number | null {
  if (Math.hypot(gravity.x, gravity.y) < MIN_SCREEN_PLANE_GRAVITY) return null
  const portraitRollDegrees = Math.atan2(gravity.x, -gravity.y) * DEGREES_PER_RADIAN
  return ((portraitRollDegrees - rotationDegrees + 540) % 360) - 180
}
