import { describe, expect, it } from 'vitest'
import { DEFAULT_CAMERA_STATE } from '../../../src/camera/camera-state'
import { getNearWhiteFraction } from '../../../src/coaching/metrics/histogram'
import { evaluateExposureCues } from '../../../src/coaching/rules/exposure-rules'
import { getRectCenter } from '../../../src/geometry/rect'
import { createSceneAnalysis, createSubject } from '../../fixtures/scene-fixtures'
import {
  createCameraState,
  createDiscs,
  createFrameContext,
  overlayPattern,
  renderFrame,
  type Pattern,
} from '../metrics/synthetic-frames'

const SCENE = createTexture(40, 230)
const DOG = createSubject('dog', 0.55)
const PERSON = createSubject('person', 0.55)
const PORTRAIT = {
  subject: PERSON,
  sceneAnalysis: createSceneAnalysis({
    subject: PERSON,
    faces: [{ box: PERSON.focusBox, confidence: 0.9, headAngles: null }],
  }),
}
const TAPPED_STATE = { ...DEFAULT_CAMERA_STATE, focusPoint: getRectCenter(PERSON.focusBox) }
const FIXED_EXPOSURE = { minExposureBiasEv: 0, maxExposureBiasEv: 0 }

/** Tiles of 6 px whose levels are spread evenly from `low` to `high`. */
function createTexture(low, high): Pattern {
  return (x, y) =>
    low + ((high - low) * ((Math.floor(x / 6) * 37 + Math.floor(y / 6) * 59) % 101)) / 100
}

/** Draws `subjectPattern` in an ellipse inside the box of `DOG` and `PERSON`. */
function drawSubject(background: Pattern, subjectPattern: Pattern): Pattern {
  return (x, y) =>
    (Math.hypot(x / 384 - 0.5, y / 512 - 0.5) < 0.24 ? subjectPattern : background)(x, y)
}

function drawMoon(radiusPx, level): Pattern {
  return (x, y) => (Math.hypot(x - 150, y - 200) < radiusPx ? level : 4)
}

function evaluateFrame(frame, overrides = {}) {
  return evaluateExposureCues(createFrameContext(frame, overrides))
}

function listCueIds(frame, overrides = {}) {
  return evaluateFrame(frame, overrides).map(({ id }) => id)
}

/** The context after the bias has moved to the target of the first cue. */
function applyCorrection(pattern, overrides = {}, options = {}) {
  const [{ id, correction }] = evaluateFrame(renderFrame(pattern, options), overrides)
  const { exposureBiasEv } = correction
  return createFrameContext(renderFrame(pattern, { ...options, gainEv: exposureBiasEv }), {
    ...overrides,
    cameraState: { ...DEFAULT_CAMERA_STATE, exposureBiasEv },
    latchedCueIds: [id],
  })
}

describe('correctly exposed frames', () => {
  it.each([
    ['detected', PORTRAIT, [1, 1, 1]],
    ['undetected and candlelit', {}, [1, 0.6, 0.25]],
  ])('raises only dark_background for a lit subject on black that is %s', (_, overrides, tint) => {
    const frame = renderFrame(
      drawSubject(() => 6, createTexture(90, 240)),
      { tint }
    )
    expect(evaluateFrame(frame, overrides)).toMatchObject([
      { id: 'dark_background', correction: null },
    ])
  })

  it('raises only bright_background for a subject on white', () => {
    const frame = renderFrame(drawSubject(() => 255, createTexture(70, 225)))
    expect(evaluateFrame(frame, { subject: DOG })).toMatchObject([
      { id: 'bright_background', correction: null },
    ])
  })

  it('raises nothing for a sunset over dark land', () => {
    const land = createTexture(25, 70)
    const frame = renderFrame((x, y) => (y < 330 ? 170 + y / 4 : land(x, y)), {
      tint: [1, 0.6, 0.3],
    })
    expect(listCueIds(frame)).toEqual([])
  })

  it.each([
    [40, 110],
    [80, 160],
    [150, 225],
  ])('raises nothing for a lit face with levels from %i to %i', (low, high) => {
    const pattern = overlayPattern(SCENE, PERSON.focusBox, createTexture(low, high))
    expect(listCueIds(renderFrame(pattern, { tint: [1, 0.85, 0.75] }), PORTRAIT)).toEqual([])
  })

  it('raises nothing for a black dog on a light floor', () => {
    const frame = renderFrame(drawSubject(createTexture(160, 220), createTexture(15, 70)))
    expect(listCueIds(frame, { subject: DOG })).toEqual([])
  })

  it.each([
    ['white snow', renderFrame(createTexture(190, 243))],
    ['a deep blue scene', renderFrame(SCENE, { tint: [0.3, 0.3, 1] })],
    ['a gray wall', renderFrame(() => 90)],
  ])('raises nothing for %s', (_, frame) => {
    expect(listCueIds(frame)).toEqual([])
  })
})

describe('underexposure', () => {
  it('is raised for underexposed snow with a small bright light', () => {
    const snow = createTexture(140, 175)
    const frame = renderFrame((x, y) => (x < 36 && y < 36 ? 249 : snow(x, y)))
    expect(listCueIds(frame)).toEqual(['underexposure'])
  })

  it('raises the bias for underexposed snow without clipping it', () => {
    const pattern = drawSubject(createTexture(140, 175), createTexture(20, 110))
    expect(evaluateFrame(renderFrame(pattern), { subject: DOG })).toMatchObject([
      { id: 'underexposure', exposureCause: 'dull' },
    ])
    const context = applyCorrection(pattern, { subject: DOG })
    expect(evaluateExposureCues(context)).toEqual([])
    expect(getNearWhiteFraction(context.metrics.frameTone.luma)).toBeLessThan(0.05)
  })

  it('limits the correction to the red channel headroom of a face in a dark room', () => {
    const pattern = overlayPattern(createTexture(5, 45), PERSON.focusBox, createTexture(90, 150))
    const context = applyCorrection(pattern, PORTRAIT, { tint: [1, 0.7, 0.55] })
    expect(context.cameraState.exposureBiasEv).toBeGreaterThan(0.7)
    expect(getNearWhiteFraction(context.metrics.subjectTone.maxChannel)).toBeLessThan(0.05)
  })

  it('limits the correction to maxExposureBiasEv', () => {
    const [cue] = evaluateFrame(renderFrame(SCENE, { gainEv: -4 }))
    expect(cue.correction).toEqual({ control: 'exposure', exposureBiasEv: 2 })
  })

  it('is raised between its exit and entry thresholds only while latched', () => {
    const context = createFrameContext(renderFrame(SCENE))
    context.metrics.exposureErrorEv = -0.6
    expect(evaluateExposureCues(context)).toEqual([])
    expect(evaluateExposureCues({ ...context, latchedCueIds: ['underexposure'] })).toMatchObject([
      { id: 'underexposure', correction: { exposureBiasEv: expect.closeTo(0.4) } },
    ])
  })

  it('removes a negative bias that underexposes the frame', () => {
    const cameraState = { ...DEFAULT_CAMERA_STATE, exposureBiasEv: -1.8 }
    const [cue] = evaluateFrame(renderFrame(SCENE, { gainEv: -1.8 }), { cameraState })
    expect(Math.abs(cue.correction.exposureBiasEv)).toBeLessThan(0.5)
  })
})

describe('overexposure', () => {
  it.each([8, 14, 70])('dims a clipped moon of radius %i px, and does not reverse', (radiusPx) => {
    expect(evaluateFrame(renderFrame(drawMoon(radiusPx, 255)))).toMatchObject([
      { id: 'overexposure', exposureCause: 'isolated_light' },
      { id: 'dark_background' },
    ])
    expect(evaluateExposureCues(applyCorrection(drawMoon(radiusPx, 255)))).toMatchObject([
      { id: 'dark_background' },
    ])
  })

  it('is not raised for a moon that does not clip', () => {
    expect(listCueIds(renderFrame(drawMoon(14, 205)))).toEqual(['dark_background'])
  })

  it.each([
    ['dark', createTexture(5, 45)],
    ['well lit', SCENE],
  ])('dims a clipped face in a %s room, but not until white is gray', (_, room) => {
    const pattern = overlayPattern(room, PERSON.focusBox, createDiscs({ low: 255, high: 215 }))
    expect(listCueIds(renderFrame(pattern), PORTRAIT)[0]).toBe('overexposure')
    const listTargetsEv = (exposureBiasEv) =>
      evaluateFrame(renderFrame(pattern, { gainEv: exposureBiasEv }), {
        ...PORTRAIT,
        cameraState: { ...DEFAULT_CAMERA_STATE, exposureBiasEv },
      }).flatMap(({ correction }) => correction?.exposureBiasEv ?? [])
    expect(listTargetsEv(0)).toEqual([-1.2])
    expect(listTargetsEv(-1.2)).toEqual([])
    const [targetEv] = listTargetsEv(-2)
    expect(targetEv).toBeCloseTo(-0.6, 1)
    expect(listTargetsEv(targetEv)).toEqual([])
  })

  it('is raised above a positive bias when that bias overshot underexposure', () => {
    const cameraState = { ...DEFAULT_CAMERA_STATE, exposureBiasEv: 2 }
    const frame = renderFrame(drawSubject(createTexture(200, 255), SCENE))
    const context = createFrameContext(frame, { subject: DOG, cameraState })
    context.metrics.exposureErrorEv = 1.2
    expect(evaluateExposureCues(context)).toMatchObject([{ id: 'bright_background' }])
    expect(evaluateExposureCues({ ...context, shownCueIds: ['underexposure'] })).toMatchObject([
      { id: 'overexposure' },
    ])
  })

  it('does not lower the bias for an underexposed subject', () => {
    const frame = renderFrame(drawSubject(() => 255, createTexture(15, 50)))
    const context = createFrameContext(frame, { subject: DOG })
    context.metrics.exposureErrorEv = 2
    expect(evaluateExposureCues(context)).toMatchObject([{ id: 'bright_background' }])
  })
})

describe('low_light', () => {
  const limitState = { ...DEFAULT_CAMERA_STATE, exposureBiasEv: 2 }

  it.each([
    ['at maxExposureBiasEv', limitState],
    ['on a lens without exposure bias', createCameraState(FIXED_EXPOSURE)],
  ])('replaces underexposure %s', (_, cameraState) => {
    const cues = evaluateFrame(renderFrame(SCENE, { gainEv: -2 }), { cameraState })
    expect(cues).toMatchObject([{ id: 'low_light', correction: null }])
  })

  it('is raised at maxExposureBiasEv for a bright frame only if it is noisy', () => {
    const overrides = { cameraState: limitState }
    expect(listCueIds(renderFrame(createDiscs(), { noiseSigma: 1 }), overrides)).toEqual([])
    expect(listCueIds(renderFrame(createDiscs(), { noiseSigma: 7 }), overrides)).toEqual([
      'low_light',
    ])
  })
})

describe('lens_occlusion', () => {
  it.each([0, 2, 5])('is the only cue on a black frame with a noiseSigma of %i', (noiseSigma) => {
    const frame = renderFrame(() => 3, { noiseSigma })
    expect(listCueIds(frame)).toEqual(['lens_occlusion'])
    expect(listCueIds(frame, { subject: DOG })).toEqual(['lens_occlusion'])
  })

  it('is not raised on a dark frame that has detail', () => {
    const frame = renderFrame(drawSubject(() => 3, createDiscs({ low: 8, high: 22 })))
    expect(listCueIds(frame)).toEqual(['underexposure'])
  })
})

describe('backlight', () => {
  const room = createTexture(15, 70)
  const pattern = drawSubject((x, y) => (y < 260 ? 255 : room(x, y)), createTexture(20, 65))
  const frame = renderFrame(pattern)

  it('has a focus correction on the subject', () => {
    expect(evaluateFrame(frame, PORTRAIT)).toMatchObject([
      { id: 'backlight', correction: { control: 'focus', focusPoint: TAPPED_STATE.focusPoint } },
      { id: 'bright_background' },
    ])
  })

  it.each([
    ['after a tap', TAPPED_STATE],
    ['on a lens without a metering point', createCameraState({ supportsMeteringPoint: false })],
  ])('has a positive exposure correction %s', (_, cameraState) => {
    const [cue] = evaluateFrame(frame, { ...PORTRAIT, cameraState })
    expect(cue.correction.exposureBiasEv).toBeGreaterThan(1)
  })

  it('stays raised after a tap that does not brighten the subject', () => {
    const overrides = { ...PORTRAIT, cameraState: TAPPED_STATE, latchedCueIds: ['backlight'] }
    const context = createFrameContext(renderFrame(pattern, { gainEv: 2 }), overrides)
    context.metrics.exposureErrorEv = -0.9
    expect(evaluateExposureCues(context)[0].id).toBe('backlight')
  })

  it('has no correction on a lens with neither control', () => {
    const cameraState = createCameraState({ ...FIXED_EXPOSURE, supportsMeteringPoint: false })
    const [cue] = evaluateFrame(frame, { ...PORTRAIT, cameraState })
    expect(cue).toMatchObject({ id: 'backlight', correction: null })
  })

  it.each([2, 3])('clears when the tap adds %i EV, although the window clips', (gainEv) => {
    const overrides = { ...PORTRAIT, cameraState: TAPPED_STATE, latchedCueIds: ['backlight'] }
    expect(listCueIds(renderFrame(pattern, { gainEv }), overrides)).toEqual(['bright_background'])
  })

  it.each([
    [2, 'bright_background'],
    [6, 'overexposure'],
  ])('is followed at %i EV by %s, according to whether the face clips', (gainEv, expectedCueId) => {
    const context = createFrameContext(renderFrame(pattern, { gainEv }), {
      ...PORTRAIT,
      shownCueIds: ['backlight'],
    })
    context.metrics.exposureErrorEv = 2
    expect(evaluateExposureCues(context)).toMatchObject([{ id: expectedCueId }])
  })

  it('is worded as dark shadows when no subject is detected', () => {
    expect(evaluateFrame(frame)[0]).toMatchObject({
      id: 'underexposure',
      exposureCause: 'contrast',
    })
  })
})
