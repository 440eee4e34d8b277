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
  /** Unit vector towards the ground: (0, -1, 0) for a phone held upright in portrait. */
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
