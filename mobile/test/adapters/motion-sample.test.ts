import { describe, expect, it } from 'vitest'
import { convertMotionMeasurement } from '@/adapters/motion-sample'

// An upright phone that accelerates to the right and pitches about x at 180° per second.
const MEASUREMENT = {
  acceleration: { x: 2, y: 0, z: 0 },
  accelerationIncludingGravity: { x: 2, y: -9.80665, z: 0 },
}

describe('convertMotionMeasurement', () => {
  it.each([
    ['ios', { alpha: 0, beta: 90, gamma: 180 }],
    ['android', { alpha: 180, beta: 90, gamma: 0 }],
  ])(
    'returns unit gravity and radians per second in device axes on %s',
    (platform, rotationRate) => {
      expect(convertMotionMeasurement({ ...MEASUREMENT, rotationRate }, platform)).toEqual({
        gravity: { x: 0, y: -1, z: 0 },
        rotationRateRadPerS: { x: Math.PI, y: Math.PI / 2, z: 0 },
      })
    }
  )

  it('returns gravity and no rotation for a phone without a gyroscope', () => {
    expect(convertMotionMeasurement(MEASUREMENT, 'android')).toEqual({
      gravity: { x: 0, y: -1, z: 0 },
      rotationRateRadPerS: { x: 0, y: 0, z: 0 },
    })
  })

  it('returns null until gravity has been reported', () => {
    expect(convertMotionMeasurement({}, 'android')).toBeNull()
  })
})
