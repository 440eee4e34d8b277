// expo-sensors, for a phone that is held still.
import { createTestState, IS_IOS } from './native-module'

const GRAVITY_M_PER_S2 = 9.80665
const ZERO_VECTOR = { x: 0, y: 0, z: 0 }

/** `gravity` is a unit vector towards the ground, with x to the right and y to the top edge. */
export const motion = createTestState(() => ({ gravity: { x: 0, y: -1, z: 0 } }))

export function createMotionModules() {
  return {
    ExponentDeviceMotion: createSensorModule('deviceMotionDidUpdate', () => ({
      acceleration: ZERO_VECTOR,
      accelerationIncludingGravity: scaleGravity(GRAVITY_M_PER_S2),
      rotationRate: { alpha: 0, beta: 0, gamma: 0 },
    })),
    // Android reports the force that opposes gravity.
    ExponentAccelerometer: createSensorModule('accelerometerDidUpdate', () =>
      scaleGravity(IS_IOS ? 1 : -1)
    ),
    ExponentGyroscope: createSensorModule('gyroscopeDidUpdate', () => ZERO_VECTOR),
  }
}

function createSensorModule(eventName: string, readSensor: () => object) {
  let intervalMs = 100
  let intervalId
  return {
    setUpdateInterval: async (nextIntervalMs) => void (intervalMs = nextIntervalMs),
    startObserving() {
      intervalId = setInterval(
        () => this.emit(eventName, { ...readSensor(), timestamp: Date.now() / 1000 }),
        intervalMs
      )
    },
    stopObserving: () => clearInterval(intervalId),
  }
}

function scaleGravity(factor: number) {
  const { x, y, z } = motion.gravity
  return { x: x * factor, y: y * factor, z: z * factor }
}
