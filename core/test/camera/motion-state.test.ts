import { describe, expect, it } from 'vitest'
import { getDeviceRotation, getMotionState } from '../../src/camera/motion'

const FLAT_GRAVITY = { x: 0.1, y: 0, z: -0.995 }
const rotationRateRadPerS = { x: 0.3, y: -0.4, z: 0 }

function createGravity(clockwiseDegrees: number) {
  const angleRad = (clockwiseDegrees * Math.PI) / 180
  return { x: Math.sin(angleRad), y: -Math.cos(angleRad), z: 0 }
}

describe('getDeviceRotation', () => {
  it.each([
    [55, 0, 0],
    [65, 0, 90],
    [35, 90, 90],
    [25, 90, 0],
    [-65, 0, 270],
    [-20, 270, 0],
    [178, 0, 180],
  ] as const)('maps a roll of %i° after rotation %i to %i', (rollDegrees, previous, expected) => {
    expect(getDeviceRotation(createGravity(rollDegrees), previous)).toBe(expected)
  })

  it('keeps the rotation while the phone is flat', () => {
    expect(getDeviceRotation(FLAT_GRAVITY, 270)).toBe(270)
  })
})

describe('getMotionState', () => {
  it.each([0, 90, 180, 270] as const)('measures roll from rotation %i', (rotationDegrees) => {
    const gravity = createGravity(rotationDegrees + 5)
    expect(getMotionState({ rotationRateRadPerS, gravity }, rotationDegrees)).toMatchObject({
      angularSpeedRadPerS: expect.closeTo(0.5),
      rollDegrees: expect.closeTo(5),
      pitchDegrees: 0,
    })
  })

  it('has no roll when the back lens points at the ground', () => {
    const motion = getMotionState({ rotationRateRadPerS, gravity: FLAT_GRAVITY }, 0)
    expect(motion.rollDegrees).toBeNull()
    expect(motion.pitchDegrees).toBeLessThan(-80)
  })
})
