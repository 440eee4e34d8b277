import { describe, expect, it } from 'vitest'
import { DEFAULT_CAMERA_STATE } from '../../../src/camera/camera-state'
import type { Cue } from '../../../src/coaching/cue'
import type { CueContext } from '../../../src/coaching/rules/cue-context'
import { evaluateExposureCues } from '../../../src/coaching/rules/exposure-rules'
import { getRectCenter } from '../../../src/geometry/rect'
import type { RgbaImage } from '../../../src/geometry/types'
import { createReply } from '../../fixtures/scene-fixtures'
import {
  createCameraState,
  createDiscs,
  createFrameContext,
  createWholeSubject,
  overlayPattern,
  renderFrame,
  type Pattern,
} from '../metrics/synthetic-frames'

const SCENE = createDiscs()
/** Its highlights spread over a range of levels, so that clipping grows gradually with gain. */
const SHADED_SCENE: Pattern = (x, y) => SCENE(x, y) * (0.6 + (0.5 * y) / 512)
const PERSON = createWholeSubject('person')
const TAPPED_STATE = { ...DEFAULT_CAMERA_STATE, focusPoint: getRectCenter(PERSON.focusBox) }
const FIXED_EXPOSURE = { minExposureBiasEv: 0, maxExposureBiasEv: 0 }

function evaluateFrame(frame: RgbaImage, overrides: Partial<CueContext> = {}) {
  return evaluateExposureCues(createFrameContext(frame, overrides))
}

function getBiasEv({ correction }: Cue) {
  return correction?.control === 'exposure' ? correction.exposureBiasEv : NaN
}

function renderSubject(surroundLevel: number, subjectPattern: Pattern) {
  return renderFrame(overlayPattern(() => surroundLevel, PERSON.box, subjectPattern))
}

describe('overexposure and underexposure', () => {
  it.each([
    [-1.5, 'underexposure'],
    [-2, 'underexposure'],
    [0.8, 'overexposure'],
    [1.2, 'overexposure'],
  ] as const)('corrects an error of %f EV in one step', (gainEv, cueId) => {
    const cues = evaluateFrame(renderFrame(SHADED_SCENE, { gainEv }))
    expect(cues).toMatchObject([{ id: cueId }])
    const correctedFrame = renderFrame(SHADED_SCENE, { gainEv: gainEv + getBiasEv(cues[0]) })
    expect(evaluateFrame(correctedFrame, { latchedCueIds: [cueId] })).toEqual([])
  })

  it.each([
    ['underexposure', [-4, -3, -2, -1.5, -1, -0.8]],
    ['overexposure', [1.8, 1.4, 1, 0.7, 0.5]],
  ] as const)('lowers the errorMagnitude of %s at each step', (cueId, gainsEv) => {
    const errors = gainsEv.map(
      (gainEv) =>
        evaluateFrame(renderFrame(SHADED_SCENE, { gainEv }), { latchedCueIds: [cueId] })[0]
          .errorMagnitude
    )
    errors.forEach((error, index) => expect(error).toBeGreaterThan(errors[index + 1] ?? 0))
  })

  it('does not raise underexposure between its exit and entry thresholds', () => {
    expect(evaluateFrame(renderFrame(SHADED_SCENE, { gainEv: -0.8 }))).toEqual([])
  })

  it('limits the correction to maxExposureBiasEv', () => {
    expect(getBiasEv(evaluateFrame(renderFrame(SCENE, { gainEv: -4 }))[0])).toBe(2)
  })

  it('asks for less than 1 EV in a night scene with lights', () => {
    const frame = renderFrame(
      overlayPattern(() => 5, createWholeSubject('object', 0.25).box, SCENE)
    )
    expect(getBiasEv(evaluateFrame(frame, { sceneType: 'night' })[0])).toBeLessThan(1)
  })

  it.each([
    [190, [{ id: 'underexposure' }]],
    [245, []],
  ])('judges a dim night scene by its lights at level %i', (lightLevel, expectedCues) => {
    const frame = renderFrame((_, y) => (Math.abs(y - 256) < 8 ? lightLevel : 35))
    expect(evaluateFrame(frame, { sceneType: 'night' })).toMatchObject(expectedCues)
  })

  it('takes the white point of a night scene from lights under a hundredth of the frame', () => {
    const frame = renderFrame(
      overlayPattern(
        createDiscs({ low: 25, high: 70 }),
        createWholeSubject('object', 0.08).box,
        () => 245
      )
    )
    expect(evaluateFrame(frame, { sceneType: 'night' })).toEqual([])
    expect(evaluateFrame(frame, { sceneType: 'other' })).toMatchObject([{ id: 'underexposure' }])
  })

  it('dims a night scene with a grey sky and clipped lights', () => {
    const frame = renderFrame((_, y) => (Math.abs(y - 256) < 9 ? 255 : 175))
    expect(evaluateFrame(frame, { sceneType: 'landscape' })).toEqual([])
    const [cue] = evaluateFrame(frame, { sceneType: 'night' })
    expect(cue.id).toBe('overexposure')
    expect(getBiasEv(cue)).toBeLessThan(-1)
  })

  it('takes the white point from a small lit subject', () => {
    const subject = createWholeSubject('person', 0.08)
    const frame = renderFrame(
      overlayPattern(createDiscs({ low: 60, high: 130 }), subject.box, () => 200)
    )
    expect(evaluateFrame(frame)).toMatchObject([{ id: 'underexposure' }])
    expect(evaluateFrame(frame, { subject })).toEqual([])
  })

  it('does not brighten a dark frame until a small lit face clips', () => {
    const subject = createWholeSubject('person', 0.15)
    const pattern = overlayPattern(
      () => 12,
      subject.box,
      () => 150
    )
    const gainEv = getBiasEv(evaluateFrame(renderFrame(pattern), { subject })[0])
    expect(evaluateFrame(renderFrame(pattern, { gainEv }), { subject })).toEqual([])
  })

  it('raises overexposure for a small clipped face', () => {
    const subject = createWholeSubject('person', 0.15)
    const frame = renderFrame(overlayPattern(SCENE, subject.box, () => 255))
    expect(evaluateFrame(frame)).toEqual([])
    expect(evaluateFrame(frame, { subject })).toMatchObject([{ id: 'overexposure' }])
  })

  it.each([
    ['snow or paper', renderFrame(createDiscs({ low: 245, high: 190 }))],
    ['a deep blue scene', renderFrame(SCENE, { tint: [0.3, 0.3, 1] })],
    ['a grey wall', renderFrame(() => 90)],
  ])('raises nothing on %s', (_, frame) => {
    expect(evaluateFrame(frame)).toEqual([])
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
    expect(evaluateFrame(renderFrame(SCENE, { noiseSigma: 1 }), overrides)).toEqual([])
    expect(evaluateFrame(renderFrame(SCENE, { noiseSigma: 7 }), overrides)).toMatchObject([
      { id: 'low_light' },
    ])
  })
})

describe('lens_occlusion', () => {
  it.each([0, 2, 5])('comes first on a black frame with a noiseSigma of %i', (noiseSigma) => {
    expect(evaluateFrame(renderFrame(() => 3, { noiseSigma }))[0].id).toBe('lens_occlusion')
  })

  it('is not raised on a dark frame that has detail', () => {
    const frame = renderSubject(3, createDiscs({ low: 8, high: 22 }))
    expect(evaluateFrame(frame)).toMatchObject([{ id: 'underexposure' }])
  })
})

describe('backlight', () => {
  const silhouetteFrame = renderSubject(255, createDiscs({ low: 25, high: 60 }))

  it('outranks overexposure and asks for a tap on the subject', () => {
    expect(evaluateFrame(silhouetteFrame, { subject: PERSON })).toMatchObject([
      { id: 'backlight', correction: { control: 'focus', focusPoint: TAPPED_STATE.focusPoint } },
      { id: 'overexposure' },
    ])
  })

  it.each([
    ['after a tap', TAPPED_STATE],
    ['on a lens without a metering point', createCameraState({ supportsMeteringPoint: false })],
  ])('asks for more exposure %s', (_, cameraState) => {
    const [cue] = evaluateFrame(silhouetteFrame, { subject: PERSON, cameraState })
    expect(getBiasEv(cue)).toBeGreaterThan(1)
  })

  it('has no correction on a lens with neither control', () => {
    const cameraState = createCameraState({ ...FIXED_EXPOSURE, supportsMeteringPoint: false })
    const [cue] = evaluateFrame(silhouetteFrame, { subject: PERSON, cameraState })
    expect(cue).toMatchObject({ id: 'backlight', correction: null })
  })

  it.each([170, 235])('does not dim a metered subject with highlights at %i', (high) => {
    const frame = renderSubject(255, createDiscs({ low: 90, high }))
    expect(evaluateFrame(frame, { subject: PERSON, cameraState: TAPPED_STATE })).toMatchObject([
      { id: 'overexposure', correction: null },
    ])
  })

  it('dims a metered subject by one small step in all', () => {
    const frame = renderFrame((x, y) => (y < 30 ? 255 : SCENE(x, y)))
    const [cue] = evaluateFrame(frame, { subject: PERSON, cameraState: TAPPED_STATE })
    expect(getBiasEv(cue)).toBeCloseTo(-0.3)
    const cameraState = { ...TAPPED_STATE, exposureBiasEv: getBiasEv(cue) }
    expect(evaluateFrame(frame, { subject: PERSON, cameraState })).toMatchObject([
      { correction: null },
    ])
  })

  it('is not raised for a lit face whose box is mostly dark hair', () => {
    const frame = renderSubject(235, createDiscs({ low: 20, high: 200 }))
    expect(evaluateFrame(frame, { subject: PERSON })).toEqual([])
  })

  it('is not raised for lit dark skin against a white wall', () => {
    const frame = renderSubject(235, createDiscs({ low: 42, high: 110 }))
    expect(evaluateFrame(frame, { subject: PERSON })).toEqual([])
  })

  it('is not raised for a black dog with glints against snow', () => {
    const frame = renderSubject(240, (x, y) => ((7 * x + 13 * y) % 37 === 0 ? 160 : 28))
    expect(evaluateFrame(frame, { subject: createWholeSubject('dog') })).toEqual([])
  })

  it('is raised for a faceless silhouette whose head box lies on the sky', () => {
    const subject = { ...PERSON, focusBox: { x: 0.3, y: 0.1, width: 0.2, height: 0.2 } }
    const frame = renderSubject(200, () => 10)
    expect(evaluateFrame(frame, { subject })).toEqual([])
    const { sceneAnalysis } = createReply({ subject, faces: [] })
    expect(evaluateFrame(frame, { subject, sceneAnalysis })).toMatchObject([{ id: 'backlight' }])
  })

  it('is raised against a red sky of low luma', () => {
    const pattern = overlayPattern(() => 230, PERSON.box, createDiscs({ low: 25, high: 60 }))
    const frame = renderFrame(pattern, { tint: [1, 0.3, 0.2] })
    expect(evaluateFrame(frame, { subject: PERSON })[0].id).toBe('backlight')
  })

  it('is raised for an unrecognised silhouette that covers less than a fifth of the frame', () => {
    const frame = renderFrame(
      overlayPattern(
        () => 210,
        createWholeSubject('object', 0.41).box,
        () => 35
      )
    )
    expect(evaluateFrame(frame)).toMatchObject([{ id: 'backlight' }])
  })

  it('is not raised for a view with more midtones than shadows', () => {
    const frame = renderFrame((_, y) => (y < 100 ? 220 : y < 360 ? 115 : 35))
    expect(evaluateFrame(frame, { sceneType: 'landscape' })).toEqual([])
  })

  it('is raised without a subject for a dark foreground, but not for a dark table', () => {
    const frame = renderFrame((_, y) => (y < 256 ? 200 : 35))
    expect(evaluateFrame(frame, { sceneType: 'landscape' })).toMatchObject([
      { id: 'backlight', correction: { control: 'exposure' } },
    ])
    expect(evaluateFrame(frame, { sceneType: 'document' })).toEqual([])
  })
})
