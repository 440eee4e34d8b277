import { DeviceMotion } from 'expo-sensors'
import { Platform } from 'react-native'
import type { MotionSensor } from '@/lib/services/device'
import { convertMotionMeasurement } from './motion-sample'

// Android 12 and later deliver 5 Hz unless the manifest declares HIGH_SAMPLING_RATE_SENSORS.
const SAMPLE_INTERVAL_MS = 30

export const deviceMotionSensor: MotionSensor = {
  subscribe(listener) {
    DeviceMotion.setUpdateInterval(SAMPLE_INTERVAL_MS)
    const subscription = DeviceMotion.addListener((measurement) => {
      const sample = convertMotionMeasurement(measurement, Platform.OS)
      if (sample) listener(sample)
    })
    return () => subscription.remove()
  },
}
