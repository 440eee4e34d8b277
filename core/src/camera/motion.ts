import { clampNumber, DEGREES_PER_RADIAN } from '../math'

export interface Vector3 {
  x: number
  y: number
  z: number
}

/**
 * One sensor reading in device axes: x to the right of the portrait screen, y to its top and z
 * out of the screen.
 */
export interface MotionSample {
  /** Right-handed angular velocity about each axis. */
  rotationRateRadPerS: Vector3
  /** Unit vector toward the ground: (0, -1, 0) for a phone held upright in portrait. */
  gravity: Vector3
}

/** Clockwise rotation of the phone from portrait, as seen by someone facing the screen. */
export type DeviceRotationDegrees = 0 | 90 | 180 | 270

/** The phone's motion relative to the upright frame. */
export interface MotionState {
  angularSpeedRadPerS: number
  /** In device axes. Its integral separates a pan from shake, which cancels out. */
  rotationRateRadPerS: Vector3
  /**
   * Clockwise roll from level as seen by someone facing the screen, so positive means that the
   * right side is low. Null when the phone is too close to horizontal for roll to be defined.
   */
  rollDegrees: number | null
  /** Elevation of the back lens: 0 at the horizon, -90 pointing at the ground. */
  pitchDegrees: number
}

/** Below this in-screen component of gravity, within about 24° of flat, roll is mostly noise. */
const MIN_SCREEN_PLANE_GRAVITY = 0.4
/** The rotation switches 15° past the diagonal, so a phone held near 45° does not alternate. */
const ROTATION_SWITCH_DEGREES = 60
/** Long enough to average out hand tremor, which the accelerometer adds to gravity. */
const GRAVITY_TIME_CONSTANT_SECONDS = 0.25

/** A complementary filter: rotates `gravity` with the phone, then moves it toward `measuredGravity`. */
export function updateGravity(
  { gravity, rotationRateRadPerS: rate }: MotionSample,
  measuredGravity: Vector3,
  elapsedSeconds: number
): Vector3 {
  const weight = Math.exp(-elapsedSeconds / GRAVITY_TIME_CONSTANT_SECONDS)
  const blendAxis = (axis: keyof Vector3, changePerSecond: number): number =>
    weight * (gravity[axis] + changePerSecond * elapsedSeconds) +
    (1 - weight) * measuredGravity[axis]
  return normalizeVector({
    x: blendAxis('x', gravity.y * rate.z - gravity.z * rate.y),
    y: blendAxis('y', gravity.z * rate.x - gravity.x * rate.z),
    z: blendAxis('z', gravity.x * rate.y - gravity.y * rate.x),
  })
}

/** The zero vector, which a sensor reports in free fall, is returned unchanged. */
export function normalizeVector({ x, y, z }: Vector3): Vector3 {
  const magnitude = Math.hypot(x, y, z) || 1
  return { x: x / magnitude, y: y / magnitude, z: z / magnitude }
}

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
