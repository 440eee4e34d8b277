import { getRectCenter } from '@smidge/core/geometry/rect'
import { decodeSrgb, encodeSrgb } from '@smidge/core/math'
import { describe, expect, it } from 'vitest'
import {
  applyFocusPoint,
  FOCUS_DURATION_MS,
  getGroundTruth,
} from '../../camera/optics/lens-response'
import type { OpticsState } from '../../camera/optics/optics-state'
import {
  createState,
  createTestRenderer,
  markerRenderer,
  measureMarker,
  TEST_SCENE,
} from './optics-fixtures'

const GRAY_LEVEL = 120
const grayRenderer = createTestRenderer(() => GRAY_LEVEL)
const subjectPoint = getRectCenter(getGroundTruth(TEST_SCENE, createState(), 0).subjectBox!)
const sharpVariance = measureMarker(markerRenderer.renderImage(createState(), 0)).varianceX

describe('exposure', () => {
  it.each([
    [0, 0],
    [-2, 0],
    [-1.5, 1.5],
    [0, 1],
    [2, 2],
  ])(
    'scales and clips linear light at lightErrorEv %d, bias %d',
    (lightErrorEv, exposureBiasEv) => {
      const linearValue = decodeSrgb(GRAY_LEVEL / 255) * 2 ** (lightErrorEv + exposureBiasEv)
      const { mean } = measureGrayLevels(createState({ lightErrorEv, exposureBiasEv }))
      expect(mean).toBeCloseTo(255 * encodeSrgb(Math.min(1, linearValue)), 0)
    }
  )

  it('adds the noise that the ground truth reports in low light', () => {
    const state = createState({ lowLightEv: 6 })
    expect(measureGrayLevels(state).sigma).toBeCloseTo(
      getGroundTruth(TEST_SCENE, state, 0).noiseSigma,
      1
    )
    expect(measureGrayLevels(state).sigma).toBeGreaterThan(
      5 * measureGrayLevels(createState()).sigma
    )
  })

  it('seeds the noise with timeMs', () => {
    const renderRow = (timeMs: number) =>
      grayRenderer.renderImage(createState({ lowLightEv: 4 }), timeMs).data.slice(0, 1536)
    expect(renderRow(125)).toEqual(renderRow(125))
    expect(renderRow(125)).not.toEqual(renderRow(250))
  })

  it('is near black with a covered lens at the maximum bias', () => {
    expect(
      measureGrayLevels(createState({ isLensCovered: true, exposureBiasEv: 2 })).mean
    ).toBeLessThan(5)
  })

  it('brightens a backlit subject when it is tapped', () => {
    const getSubjectLevel = (state: OpticsState) =>
      grayRenderer.renderImage(state, FOCUS_DURATION_MS).data[
        4 * (Math.round(subjectPoint.y * 512) * 384 + Math.round(subjectPoint.x * 384))
      ]
    const state = createState({ backlightEv: 3 })
    expect(getSubjectLevel(state)).toBeLessThan(50)
    expect(measureGrayLevels(state).mean).toBeGreaterThan(GRAY_LEVEL)
    expect(getSubjectLevel(applyFocusPoint(TEST_SCENE, state, subjectPoint, 0))).toBeGreaterThan(90)
  })
})

describe('focus', () => {
  const defocusedState = createState({ defocusSigmaPx: 3 })

  it.each([1, 1.5, 4])('renders defocusSigmaPx %d within 5%%', (defocusSigmaPx) => {
    expect(measureBlurSigma(createState({ defocusSigmaPx }), 0) / defocusSigmaPx).toBeCloseTo(1, 1)
  })

  it('converges within FOCUS_DURATION_MS of a tap on the subject', () => {
    const state = applyFocusPoint(TEST_SCENE, defocusedState, subjectPoint, 1000)
    expect(measureBlurSigma(state, 1000)).toBeCloseTo(3, 0)
    expect(measureBlurSigma(state, 1000 + FOCUS_DURATION_MS / 2)).toBeCloseTo(1.5, 0)
    expect(measureBlurSigma(state, 1000 + FOCUS_DURATION_MS)).toBeCloseTo(0, 0)
  })

  it('stays sharp during a second tap on the subject', () => {
    const state = applyFocusPoint(TEST_SCENE, defocusedState, subjectPoint, 0)
    expect(
      measureBlurSigma(applyFocusPoint(TEST_SCENE, state, subjectPoint, 900), 901)
    ).toBeCloseTo(0, 0)
  })

  it('stays blurred after a tap elsewhere', () => {
    const state = applyFocusPoint(TEST_SCENE, defocusedState, { x: 0.8, y: 0.8 }, 0)
    expect(measureBlurSigma(state, 1000)).toBeCloseTo(3, 0)
  })

  it('stays blurred below minFocusDistanceFactor until the phone moves back', () => {
    const state = applyFocusPoint(
      TEST_SCENE,
      createState({ minFocusDistanceFactor: 1.4 }),
      subjectPoint,
      0
    )
    expect(measureBlurSigma(state, 1000)).toBeGreaterThan(2)
    expect(getGroundTruth(TEST_SCENE, { ...state, distanceFactor: 1.4 }, 1000).blurSigmaPx).toBe(0)
  })
})

function measureGrayLevels(state: OpticsState) {
  const levels = grayRenderer.renderImage(state, 0).data.filter((_, offset) => offset % 4 === 1)
  let sum = 0
  let squareSum = 0
  for (const level of levels) {
    sum += level
    squareSum += level ** 2
  }
  const mean = sum / levels.length
  return { mean, sigma: Math.sqrt(squareSum / levels.length - mean ** 2) }
}

function measureBlurSigma(state: OpticsState, timeMs: number) {
  const { varianceX, varianceY } = measureMarker(markerRenderer.renderImage(state, timeMs))
  return Math.sqrt(Math.abs((varianceX + varianceY) / 2 - sharpVariance))
}
