import { describe, expect, it } from 'vitest'
import { DEFAULT_CAMERA_STATE } from '../../../src/camera/camera-state'
import type { CueContext } from '../../../src/coaching/rules/cue-context'
import { evaluateFocusCues } from '../../../src/coaching/rules/focus-rules'
import { getRectCenter } from '../../../src/geometry/rect'
import {
  createCameraState,
  createDiscs,
  createFrameContext,
  createWholeSubject,
  overlayPattern,
  renderFrame,
  type Pattern,
} from '../metrics/synthetic-frames'

const SHARP = createDiscs()
const DEFOCUSED = createDefocusedDiscs(4)
const STREAKED = createDiscs({ widthX: 12 })
const DOG = createWholeSubject('dog')
const CLOSE_DOG = createWholeSubject('dog', 0.8)

function createDefocusedDiscs(widthPx: number) {
  return createDiscs({ widthX: widthPx, widthY: widthPx })
}

function createMotion(angularSpeedRadPerS: number) {
  return { angularSpeedRadPerS, rollDegrees: 0, pitchDegrees: 0 }
}

function evaluatePattern(pattern: Pattern, overrides: Partial<CueContext> = {}) {
  return evaluateFocusCues(createFrameContext(renderFrame(pattern), overrides))
}

function listCueIds(pattern: Pattern, overrides: Partial<CueContext> = {}) {
  return evaluatePattern(pattern, overrides).map(({ id }) => id)
}

describe('subject_defocus', () => {
  it('asks for a tap on a soft subject in front of a sharp background', () => {
    const correction = { control: 'focus', targetBox: DOG.box }
    const cues = evaluatePattern(overlayPattern(SHARP, DOG.box, DEFOCUSED), { subject: DOG })
    expect(cues).toMatchObject([{ id: 'subject_defocus', correction }])
  })

  it.each([
    ['dog', 1 / 3],
    ['food', 1 / 2],
  ] as const)('places the focus point of a %s at %f of its height', (label, heightFraction) => {
    const subject = createWholeSubject(label)
    const { x } = getRectCenter(subject.box)
    const y = expect.closeTo(subject.box.y + subject.box.height * heightFraction)
    expect(evaluatePattern(DEFOCUSED, { subject })[0].correction).toMatchObject({
      focusPoint: { x, y },
    })
  })

  it('is not raised for a sharp subject in front of a soft background', () => {
    expect(listCueIds(overlayPattern(DEFOCUSED, DOG.box, SHARP), { subject: DOG })).toEqual([])
  })

  it.each([
    ['sharp', SHARP, []],
    ['defocused', DEFOCUSED, [{ id: 'subject_defocus' }]],
  ])('classifies a %s frame in dim light with noise', (_, pattern, expectedCues) => {
    const frame = renderFrame(pattern, { gainEv: -2.5, noiseSigma: 4 })
    expect(evaluateFocusCues(createFrameContext(frame))).toMatchObject(expectedCues)
  })

  it('is raised for soft lamps whose edges clipping has narrowed', () => {
    const edges = { low: 10, widthX: 2, widthY: 2 }
    expect(listCueIds(createDiscs({ ...edges, high: 220 }))).toEqual([])
    expect(listCueIds(createDiscs({ ...edges, high: 255 }))).toEqual(['subject_defocus'])
    expect(listCueIds(createDiscs({ low: 10, high: 255 }))).toEqual([])
  })

  it('yields to camera_shake when the surround of a still object is streaked', () => {
    const context = createFrameContext(renderFrame(STREAKED), {
      subject: createWholeSubject('object'),
    })
    context.metrics.subjectSharpness = {
      minEdgeWidthPx: 1.5,
      maxEdgeWidthPx: 2.2,
      edgeContrast: 100,
    }
    expect(evaluateFocusCues(context)).toMatchObject([{ id: 'camera_shake' }])
  })

  it('lowers errorMagnitude as the edges narrow', () => {
    const errors = [9, 6, 4, 3].map(
      (widthPx) => evaluatePattern(createDefocusedDiscs(widthPx))[0].errorMagnitude
    )
    errors.forEach((error, index) => expect(error).toBeGreaterThan(errors[index + 1] ?? 0))
  })

  it('keeps its state between the exit and entry thresholds', () => {
    const pattern = createDefocusedDiscs(2.25)
    expect(listCueIds(pattern)).toEqual([])
    expect(listCueIds(pattern, { latchedCueIds: ['subject_defocus'] })).toEqual(['subject_defocus'])
  })

  it.each([
    ['on a steady phone', { motion: createMotion(0) }],
    ['after a tap', { cameraState: { ...DEFAULT_CAMERA_STATE, focusPoint: { x: 0.5, y: 0.5 } } }],
  ])('clears %s for fur that is sharp in one direction', (_, overrides) => {
    const fur = createDiscs({ widthX: 1.5, widthY: 2.35 })
    const latchedCueIds = ['subject_defocus'] as const
    expect(listCueIds(fur, { latchedCueIds })).toEqual(latchedCueIds)
    expect(listCueIds(fur, { latchedCueIds, ...overrides })).toEqual([])
  })

  it('tolerates the softness of digital zoom but not of optical zoom', () => {
    const pattern = createDefocusedDiscs(3.5)
    const digitalState = { ...DEFAULT_CAMERA_STATE, zoomFactor: 3 }
    const opticalState = { ...createCameraState({ maxOpticalZoomFactor: 3 }), zoomFactor: 3 }
    expect(listCueIds(pattern, { cameraState: digitalState })).toEqual([])
    expect(listCueIds(pattern, { cameraState: opticalState })).toEqual(['subject_defocus'])
  })

  it('has no correction on a fixed-focus lens', () => {
    const cameraState = createCameraState({ supportsFocusPoint: false })
    expect(evaluatePattern(DEFOCUSED, { subject: DOG, cameraState })).toMatchObject([
      { id: 'subject_defocus', correction: null },
    ])
  })
})

describe('min_focus_distance', () => {
  it('is raised only for a large subject that is still soft after a tap', () => {
    const cameraState = { ...DEFAULT_CAMERA_STATE, focusPoint: getRectCenter(DOG.box) }
    expect(listCueIds(DEFOCUSED, { subject: CLOSE_DOG })).toEqual(['subject_defocus'])
    expect(listCueIds(DEFOCUSED, { subject: DOG, cameraState })).toEqual(['subject_defocus'])
    expect(listCueIds(DEFOCUSED, { subject: CLOSE_DOG, cameraState })).toContain(
      'min_focus_distance'
    )
  })

  it('is not raised for a subject that zoom made large', () => {
    const cameraState = {
      ...DEFAULT_CAMERA_STATE,
      zoomFactor: 2,
      focusPoint: getRectCenter(DOG.box),
    }
    expect(listCueIds(DEFOCUSED, { subject: CLOSE_DOG, cameraState })).toEqual(['subject_defocus'])
  })

  it('needs no tap on a fixed-focus lens', () => {
    const cameraState = createCameraState({ supportsFocusPoint: false })
    expect(listCueIds(DEFOCUSED, { subject: CLOSE_DOG, cameraState })).toEqual([
      'min_focus_distance',
    ])
  })
})

describe('camera_shake', () => {
  it('is raised from directional blur when there is no gyroscope', () => {
    expect(listCueIds(STREAKED)).toEqual(['camera_shake'])
  })

  it('is not raised for an uneven blur that is heavy in every direction', () => {
    expect(listCueIds(createDiscs({ widthX: 12, widthY: 5 }))).toEqual(['subject_defocus'])
  })

  it('replaces subject_defocus while the phone rotates', () => {
    expect(listCueIds(DEFOCUSED, { motion: createMotion(0.6) })).toEqual(['camera_shake'])
    expect(listCueIds(DEFOCUSED, { motion: createMotion(0.05) })).toEqual(['subject_defocus'])
  })

  it('keeps its state between the exit and entry thresholds', () => {
    const motion = createMotion(0.3)
    expect(listCueIds(SHARP, { motion })).toEqual([])
    expect(listCueIds(SHARP, { motion, latchedCueIds: ['camera_shake'] })).toEqual(['camera_shake'])
  })

  it('is not raised for a directional texture while the phone is steady', () => {
    const blinds: Pattern = (x, y) => (y % 20 < 10 ? 80 : 180) + 30 * Math.sin(x / 8)
    expect(listCueIds(blinds, { motion: createMotion(0.02) })).toEqual([])
  })

  it('is not raised on a blank wall', () => {
    expect(listCueIds((x) => 150 + 0.1 * x, { motion: createMotion(1) })).toEqual([])
  })
})

describe('subject_motion', () => {
  it.each([
    ['dog', 0.02, ['subject_motion']],
    ['dog', 0.8, ['camera_shake']],
    ['food', 0.02, []],
  ] as const)('a moving %s at %f rad/s raises %j', (label, angularSpeedRadPerS, expectedCueIds) => {
    const overrides = {
      subject: createWholeSubject(label),
      subjectSpeedPerS: 0.4,
      motion: createMotion(angularSpeedRadPerS),
    }
    expect(listCueIds(SHARP, overrides)).toEqual(expectedCueIds)
  })

  it('is raised for a streaked subject in front of a sharp background', () => {
    expect(listCueIds(overlayPattern(SHARP, DOG.box, STREAKED), { subject: DOG })).toEqual([
      'subject_motion',
    ])
  })
})
