import type { MotionSample } from '@smidge/core/camera/motion'
import { RADIANS_PER_DEGREE } from '@smidge/core/math'
import type { DeviceMotionMeasurement } from 'expo-sensors'

/**
 * Returns null without gravity: Android omits each sensor until its first event. A phone with no
 * gyroscope reports no rotation, because its photos still need gravity to come out upright.
 */
export function convertMotionMeasurement(
  { acceleration, accelerationIncludingGravity, rotationRate }: Partial<DeviceMotionMeasurement>,
  platform: string
): MotionSample | null {
  if (!acceleration || !accelerationIncludingGravity) return null

  // On both platforms this difference is the fused gravity vector in m/s², towards the ground.
  const [x, y, z] = (['x', 'y', 'z'] as const).map(
    (axis) => accelerationIncludingGravity[axis] - acceleration[axis]
  )
  const magnitude = Math.hypot(x, y, z)
  if (magnitude === 0) return null

  // (alpha, beta, gamma) is in degrees per second, about (z, y, x) on iOS and (x, y, z) on Android.
  const { alpha, beta, gamma } = rotationRate ?? { alpha: 0, beta: 0, gamma: 0 }
  const [rateX, rateZ] = platform === 'ios' ? [gamma, alpha] : [alpha, gamma]
  return {
    gravity: { x: x / magnitude, y: y / magnitude, z: z / magnitude },
    rotationRateRadPerS: {
      x: rateX * RADIANS_PER_DEGREE,
      y: beta * RADIANS_PER_DEGREE,
      z: rateZ * RADIANS_PER_DEGREE,
    },
  }
}
