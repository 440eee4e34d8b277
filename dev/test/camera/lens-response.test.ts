import { getRectCenter } from '@smidge/core/geometry/rect'
import { decodeSrgb, encodeSrgb } from '@smidge/core/math'
import { describe, expect, it } from 'vitest'
import { applyFocusPoint, FOCUS_SETTLE_MS, getGroundTruth } from '../../camera/optics/lens-response'
import type { OpticsState } from '../../camera/optics/optics-state'
import {
  createState,
  createTestRenderer,
  markerRenderer,
  measureMarker,
  TEST_SCENE,
} from './optics-fixtures'

const GREY_LEVEL = 120
const greyRenderer = createTestRenderer(() => GREY_LEVEL)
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
      const linearValue = decodeSrgb(GREY_LEVEL / 255) * 2 ** (lightErrorEv + exposureBiasEv)
      const { mean } = measureGrey(createState({ lightErrorEv, exposureBiasEv }))
      expect(mean).toBeCloseTo(255 * encodeSrgb(Math.min(1, linearValue)), 0)
    }
  )

  it('adds the noise that the ground truth reports in low light', () => {
    const state = createState({ lowLightEv: 6 })
    expect(measureGrey(state).sigma).toBeCloseTo(getGroundTruth(TEST_SCENE, state, 0).noiseSigma, 1)
    expect(measureGrey(state).sigma).toBeGreaterThan(5 * measureGrey(createState()).sigma)
  })

  it('seeds the noise with timeMs', () => {
    const renderRow = (timeMs: number) =>
      greyRenderer.renderImage(createState({ lowLightEv: 4 }), timeMs).data.slice(0, 1536)
    expect(renderRow(125)).toEqual(renderRow(125))
    expect(renderRow(125)).not.toEqual(renderRow(250))
  })

  it('is near black with a covered lens at the maximum bias', () => {
    expect(measureGrey(createState({ isLensCovered: true, exposureBiasEv: 2 })).mean).toBeLessThan(
      5
    )
  })

  it('brightens a backlit subject when it is tapped', () => {
    const getSubjectLevel = (state: OpticsState) =>
      greyRenderer.renderImage(state, FOCUS_SETTLE_MS).data[
        4 * (Math.round(subjectPoint.y * 512) * 384 + Math.round(subjectPoint.x * 384))
      ]
    const state = createState({ backlightEv: 3 })
    expect(getSubjectLevel(state)).toBeLessThan(50)
    expect(measureGrey(state).mean).toBeGreaterThan(GREY_LEVEL)
    expect(getSubjectLevel(applyFocusPoint(TEST_SCENE, state, subjectPoint, 0))).toBeGreaterThan(90)
  })
})

describe('focus', () => {
  const defocusedState = createState({ defocusSigmaPx: 3 })

  it.each([1, 1.5, 4])('renders defocusSigmaPx %d within 5%%', (defocusSigmaPx) => {
    expect(measureBlurSigma(createState({ defocusSigmaPx }), 0) / defocusSigmaPx).toBeCloseTo(1, 1)
  })

  it('settles within FOCUS_SETTLE_MS of a tap on the subject', () => {
    const state = applyFocusPoint(TEST_SCENE, defocusedState, subjectPoint, 1000)
    expect(measureBlurSigma(state, 1000)).toBeCloseTo(3, 0)
    expect(measureBlurSigma(state, 1000 + FOCUS_SETTLE_MS / 2)).toBeCloseTo(1.5, 0)
    expect(measureBlurSigma(state, 1000 + FOCUS_SETTLE_MS)).toBeCloseTo(0, 0)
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

function measureGrey(state: OpticsState) {
  const levels = greyRenderer.renderImage(state, 0).data.filter((_, offset) => offset % 4 === 1)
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
