import { normalizeVector, updateGravity, type Vector3 } from '@smidge/core/camera/motion'
import { RADIANS_PER_DEGREE } from '@smidge/core/math'
import { Accelerometer, DeviceMotion, Gyroscope } from 'expo-sensors'
import { Platform } from 'react-native'
import type { MotionSensor } from '@/lib/services/device'

// Android 12 and later deliver 5 Hz unless the manifest declares HIGH_SAMPLING_RATE_SENSORS.
const SAMPLE_INTERVAL_MS = 30

const iosMotionSensor: MotionSensor = {
  subscribe(listener) {
    DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS)
    const subscription = DeviceMotion.addListener((measurement) => {
      const { acceleration, accelerationIncludingGravity: total, rotationRate } = measurement
      if (!acceleration || !rotationRate) return
      listener({
        gravity: normalizeVector({
          x: total.x - acceleration.x,
          y: total.y - acceleration.y,
          z: total.z - acceleration.z,
        }),
        rotationRateRadPerS: {
          x: rotationRate.gamma * RADIANS_PER_DEGREE,
          y: rotationRate.beta * RADIANS_PER_DEGREE,
          z: rotationRate.alpha * RADIANS_PER_DEGREE,
        },
      })
    })
    return () => subscription.remove()
  },
}

/** On Android, `DeviceMotion` would register five sensors at their fastest rate. */
const androidMotionSensor: MotionSensor = {
  subscribe(listener) {
    // A phone without a gyroscope keeps this value.
    let rotationRateRadPerS: Vector3 = { x: 0, y: 0, z: 0 }
    let previous: { gravity: Vector3; timestamp: number } | undefined
    Gyroscope.setUpdateInterval(SAMPLE_INTERVAL_MS)
    Accelerometer.setUpdateInterval(SAMPLE_INTERVAL_MS)
    const subscriptions = [
      Gyroscope.addListener(({ x, y, z }) => (rotationRateRadPerS = { x, y, z })),
      Accelerometer.addListener(({ x, y, z, timestamp }) => {
        // Android reports the reaction to gravity in g, and `timestamp` in seconds.
        const measuredGravity = { x: -x, y: -y, z: -z }
        previous ??= { gravity: measuredGravity, timestamp }
        const gravity = updateGravity(
          { gravity: previous.gravity, rotationRateRadPerS },
          measuredGravity,
          timestamp - previous.timestamp
        )
        previous = { gravity, timestamp }
        listener({ gravity, rotationRateRadPerS })
      }),
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  },
}

export const deviceMotionSensor = Platform.OS === 'ios' ? iosMotionSensor : androidMotionSensor
