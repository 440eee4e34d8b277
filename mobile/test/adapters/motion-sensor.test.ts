import { getMotionState } from '@smidge/core/camera/motion'
import { describe, expect, it, vi } from 'vitest'

function createFakeSensor() {
  const listeners = new Set<(measurement: object) => void>()
  return {
    listeners,
    setUpdateInterval: vi.fn(),
    addListener(listener) {
      listeners.add(listener)
      return { remove: () => listeners.delete(listener) }
    },
    emitMeasurement: (measurement) => listeners.forEach((listener) => listener(measurement)),
  }
}

async function subscribeToSensor(platform) {
  const sensors = {
    Accelerometer: createFakeSensor(),
    Gyroscope: createFakeSensor(),
    DeviceMotion: createFakeSensor(),
  }
  vi.resetModules()
  vi.doMock('expo-sensors', () => sensors)
  vi.doMock('react-native', () => ({ Platform: { OS: platform } }))
  const { deviceMotionSensor } = await import('@/adapters/device-motion-sensor')
  const listener = vi.fn()
  const getRollDegrees = () => getMotionState(listener.mock.lastCall![0], 0).rollDegrees!
  return {
    ...sensors,
    listener,
    getRollDegrees,
    unsubscribe: deviceMotionSensor.subscribe(listener),
  }
}

it('reports unit gravity and radians per second in device axes on iOS', async () => {
  const { DeviceMotion, listener } = await subscribeToSensor('ios')
  DeviceMotion.emitMeasurement({
    acceleration: { x: 2, y: 0, z: 0 },
    accelerationIncludingGravity: { x: 2, y: -9.80665, z: 0 },
    rotationRate: { alpha: 0, beta: 90, gamma: 180 },
  })
  expect(listener).toHaveBeenCalledExactlyOnceWith({
    gravity: { x: 0, y: -1, z: 0 },
    rotationRateRadPerS: { x: Math.PI, y: Math.PI / 2, z: 0 },
  })
})

describe('on Android', () => {
  it('registers two sensors until it is unsubscribed', async () => {
    const { Accelerometer, Gyroscope, DeviceMotion, unsubscribe } =
      await subscribeToSensor('android')
    const countListeners = () =>
      [Accelerometer, Gyroscope, DeviceMotion].map((sensor) => sensor.listeners.size)
    expect(countListeners()).toEqual([1, 1, 0])
    unsubscribe()
    expect(countListeners()).toEqual([0, 0, 0])
  })

  it('follows a clockwise turn at 90° per second within 1°', async () => {
    const { Accelerometer, Gyroscope, getRollDegrees } = await subscribeToSensor('android')
    Gyroscope.emitMeasurement({ x: 0, y: 0, z: -Math.PI / 2 })
    for (let timestamp = 0; timestamp < 1; timestamp += 0.03) {
      const rollRad = (timestamp * Math.PI) / 2
      Accelerometer.emitMeasurement({
        x: -Math.sin(rollRad),
        y: Math.cos(rollRad),
        z: 0,
        timestamp,
      })
      expect(Math.abs(getRollDegrees() - 90 * timestamp)).toBeLessThan(1)
    }
  })

  it('converges without a gyroscope, under a tremor of 0.05 g', async () => {
    const { Accelerometer, getRollDegrees } = await subscribeToSensor('android')
    Accelerometer.emitMeasurement({ x: 0, y: 1, z: 0, timestamp: 0 })
    for (let index = 1; index <= 60; index++) {
      Accelerometer.emitMeasurement({
        x: -1,
        y: 0.05 * (-1) ** index,
        z: 0,
        timestamp: index * 0.03,
      })
    }
    expect(getRollDegrees()).toBeCloseTo(90, 0)
  })
})
