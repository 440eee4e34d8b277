import { getRectCenter } from '@smidge/core/geometry/rect'
import { describe, expect, it } from 'vitest'
import { applyFocusPoint, getGroundTruth } from '../../camera/optics/lens-response'
import { getMotionSample } from '../../camera/optics/motion'
import type { OpticsState } from '../../camera/optics/optics-state'
import { createState, markerRenderer, measureMarker, TEST_SCENE } from './optics-fixtures'

const SENSOR_FORMAT = { space: 'sensor', longEdgePx: 512 } as const

function locateMarker(overrides: Partial<OpticsState>, timeMs = 0) {
  return measureMarker(markerRenderer.renderImage(createState(overrides), timeMs))
}

describe('framing', () => {
  it.each([
    ['back', { offsetRight: 0.05 }, 'x', -1],
    ['front', { offsetRight: 0.05 }, 'x', -1],
    ['back', { offsetUp: 0.05 }, 'y', 1],
    ['front', { offsetUp: 0.05 }, 'y', 1],
    ['back', { tiltDegrees: 5 }, 'y', 1],
    ['front', { tiltDegrees: 5 }, 'y', -1],
    ['back', { rollDegrees: 5 }, 'x', -1],
    ['front', { rollDegrees: 5 }, 'x', -1],
  ] as const)('%s lens: %o moves the subject along %s with sign %d', (lens, pose, axis, sign) => {
    const displacement = locateMarker({ lens, ...pose })[axis] - locateMarker({ lens })[axis]
    expect(displacement * sign).toBeGreaterThan(0.01)
  })

  it('shows no copy of the subject in a view wider than the photo', () => {
    const { varianceX, varianceY } = locateMarker({ distanceFactor: 6 })
    expect(varianceX + varianceY).toBeLessThan(4)
  })

  it('magnifies about the center by zoomFactor over distanceFactor', () => {
    const { x } = locateMarker({ zoomFactor: 3, distanceFactor: 2 })
    expect(x - 0.5).toBeCloseTo(1.5 * (locateMarker({}).x - 0.5), 2)
  })

  it.each([
    ['back', 0, 'top left'],
    ['back', 90, 'bottom left'],
    ['back', 180, 'bottom right'],
    ['back', 270, 'top right'],
    ['front', 0, 'top left'],
    ['front', 90, 'top right'],
    ['front', 270, 'bottom left'],
  ] as const)(
    '%s lens at %d° has the subject at the sensor’s %s',
    (lens, rotationDegrees, corner) => {
      const state = createState({ lens, rotationDegrees, zoomFactor: 1.3, rollDegrees: 4 })
      const marker = measureMarker(markerRenderer.renderImage(state, 0, SENSOR_FORMAT))
      expect(`${marker.y < 0.5 ? 'top' : 'bottom'} ${marker.x < 0.5 ? 'left' : 'right'}`).toBe(
        corner
      )
      expect(applyFocusPoint(TEST_SCENE, state, marker, 0, 'sensor').subjectLock.targetWeight).toBe(
        1
      )

      const frameMarker = locateMarker(state)
      const expectedCenter = getRectCenter(getGroundTruth(TEST_SCENE, state, 0).subjectBox!)
      expect(frameMarker.y).toBeLessThan(0.5)
      expect(frameMarker.x < 0.5).toBe(lens === 'back')
      expect(frameMarker.x).toBeCloseTo(expectedCenter.x, 2)
      expect(frameMarker.y).toBeCloseTo(expectedCenter.y, 2)
    }
  )
})

describe('getMotionSample', () => {
  it.each([
    [{}, 0, [0, -1, 0]],
    [{ rotationDegrees: 90 }, 0, [1, 0, 0]],
    [{ rollDegrees: 30 }, 0, [0.5, -0.866, 0]],
    [{ tiltDegrees: 30 }, 0, [0, -0.866, 0.5]],
    [{ lens: 'back' }, -90, [0, 0, -1]],
    [{ lens: 'front' }, -90, [0, 0, 1]],
  ] as const)('%o at elevation %d° has gravity %j', (pose, elevationDegrees, expectedGravity) => {
    const { x, y, z } = getMotionSample({ elevationDegrees }, createState(pose), 0).gravity
    expect([x, y, z]).toEqual(expectedGravity.map((component) => expect.closeTo(component)))
  })

  it('reports a clockwise roll as a negative rate about z', () => {
    const previous = { state: createState(), timeMs: 0 }
    const sample = getMotionSample(TEST_SCENE, createState({ rollDegrees: 9 }), 100, previous)
    expect(sample.rotationRateRadPerS.z).toBeCloseTo(-Math.PI / 2)
  })

  it('reports the rotation that displaces and streaks the image during shake', () => {
    const state = createState({ shakeRadPerS: 1 })
    const rate = getMotionSample(TEST_SCENE, state, 0).rotationRateRadPerS
    expect([rate.x, rate.y]).toEqual([1, 0])
    const marker = locateMarker(state, 0)
    expect(locateMarker(state, 20).y).toBeGreaterThan(marker.y + 0.01)
    expect(marker.varianceY).toBeGreaterThan(marker.varianceX + 10)
  })
})
