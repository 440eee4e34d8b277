import { decodeSrgb } from '@smidge/core/math'
import { describe, expect, it } from 'vitest'
import { applyFocusPoint, FOCUS_DURATION_MS } from '../../camera/optics/lens-response'
import { createPhotoScene } from '../../camera/optics/scenes'
import { createState, createTestRenderer, TEST_SCENE } from './optics-fixtures'

const SUBJECT_BOX = { x: 0.35, y: 0.35, width: 0.3, height: 0.3 }
const SUBJECT_POINT = { x: 0.5, y: 0.5 }
const BACKGROUND_POINT = { x: 0.1, y: 0.1 }
const SCENE = createPhotoScene(TEST_SCENE.photoSize, SUBJECT_BOX)

/** The green levels of 16 pixels to the right of `samplePoint`, after a tap at `tapPoint`. */
function readLevels(renderer, state, tapPoint, samplePoint) {
  const tappedState = applyFocusPoint(renderer.scene, state, tapPoint, 0)
  const { data, width, height } = renderer.renderImage(tappedState, FOCUS_DURATION_MS)
  const firstIndex = Math.round(samplePoint.y * height) * width + Math.round(samplePoint.x * width)
  return Array.from({ length: 16 }, (_, offset) => data[4 * (firstIndex + offset) + 1])
}

describe('backFocusSigmaPx', () => {
  const renderer = createTestRenderer((x) => (x % 16 < 8 ? 50 : 200), SCENE)
  const state = createState({ backFocusSigmaPx: 4 })

  function measureContrast(tapPoint, samplePoint) {
    const levels = readLevels(renderer, state, tapPoint, samplePoint)
    return Math.max(...levels) - Math.min(...levels)
  }

  it('blurs subjectBox and keeps the background sharp', () => {
    expect(measureContrast(null, SUBJECT_POINT)).toBeLessThan(15)
    expect(measureContrast(null, BACKGROUND_POINT)).toBeGreaterThan(140)
  })

  it('is cleared by a tap inside subjectBox only', () => {
    expect(measureContrast(SUBJECT_POINT, SUBJECT_POINT)).toBeGreaterThan(140)
    expect(measureContrast(BACKGROUND_POINT, SUBJECT_POINT)).toBeLessThan(15)
  })
})

describe('hasSpotMetering', () => {
  it.each([
    { level: 60, hasSpotMetering: true, expectedChangeEv: 1 },
    { level: 220, hasSpotMetering: true, expectedChangeEv: -1 },
    { level: 60, hasSpotMetering: false, expectedChangeEv: 0 },
  ])('changes the exposure after a tap: %o', ({ level, hasSpotMetering, expectedChangeEv }) => {
    const renderer = createTestRenderer(() => level, { ...SCENE, hasSpotMetering })
    const [tappedLevel] = readLevels(renderer, createState(), SUBJECT_POINT, SUBJECT_POINT)
    const changeEv = Math.log2(decodeSrgb(tappedLevel / 255) / decodeSrgb(level / 255))
    expect(Math.abs(changeEv - expectedChangeEv)).toBeLessThan(0.1)
  })
})
