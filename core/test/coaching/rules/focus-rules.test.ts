import { describe, expect, it } from 'vitest'
import { DEFAULT_CAMERA_STATE } from '../../../src/camera/camera-state'
import { evaluateFocusCues, getFocusStatus } from '../../../src/coaching/rules/focus-rules'
import { getRectCenter } from '../../../src/geometry/rect'
import { createSubject } from '../../fixtures/scene-fixtures'
import {
  createCameraState,
  createDiscs,
  createFrameContext,
  createWholeSubject,
  overlayPattern,
  renderFrame,
} from '../metrics/synthetic-frames'

const SHARP = createDiscs()
const DEFOCUSED = createDiscs({ widthX: 7, widthY: 7 })
const STREAKED = createDiscs({ widthX: 14, widthY: 2 })
const DOG = createWholeSubject('dog')
const CLOSE_DOG = createWholeSubject('dog', 0.8)
const TAPPED = { ...DEFAULT_CAMERA_STATE, focusPoint: getRectCenter(DOG.box) }
const FIXED_FOCUS = createCameraState({ supportsFocusPoint: false })

function createMotion(angularSpeedRadPerS) {
  return { angularSpeedRadPerS, rollDegrees: 0, pitchDegrees: 0 }
}

function createContext(pattern, { blurSigmaPx, ...overrides } = {}) {
  const context = createFrameContext(renderFrame(pattern), overrides)
  if (blurSigmaPx) context.metrics.blurSigmaPx = blurSigmaPx
  return context
}

function listCueIds(pattern, overrides) {
  return evaluateFocusCues(createContext(pattern, overrides)).map(({ id }) => id)
}

describe('getFocusStatus', () => {
  it.each([
    ['a sharp subject on a soft background', overlayPattern(DEFOCUSED, DOG.box, SHARP), 'sharp'],
    ['a soft subject on a sharp background', overlayPattern(SHARP, DOG.box, DEFOCUSED), 'blurred'],
    ['a black subject without detail', overlayPattern(SHARP, DOG.box, () => 12), 'unmeasured'],
    ['a blank wall', (x) => 150 + 0.1 * x, 'unmeasured'],
  ])('classifies %s', (_, pattern, expectedStatus) => {
    const context = createContext(pattern, { subject: DOG })
    expect(getFocusStatus(context)).toBe(expectedStatus)
    expect(evaluateFocusCues(context)).toHaveLength(expectedStatus === 'blurred' ? 1 : 0)
  })

  it.each([
    ['sharp', SHARP],
    ['blurred', DEFOCUSED],
  ])('recognizes a %s frame in dim light with noise', (expectedStatus, pattern) => {
    const frame = renderFrame(pattern, { gainEv: -2.5, noiseSigma: 4 })
    expect(getFocusStatus(createFrameContext(frame))).toBe(expectedStatus)
  })

  it('is unmeasured for a slightly soft head until its exposure is correct', () => {
    const context = createContext(SHARP, { subject: DOG, blurSigmaPx: 1.1 })
    context.metrics.exposureErrorEv = -2
    expect(getFocusStatus(context)).toBe('unmeasured')
  })

  it('is unmeasured for an overexposed subject that clips in one color channel', () => {
    const frame = renderFrame(DEFOCUSED, { tint: [4, 1, 0.3] })
    const context = createFrameContext(frame, { subject: createWholeSubject('food') })
    const statuses = [2, 0].map((exposureErrorEv) =>
      getFocusStatus({ ...context, metrics: { ...context.metrics, exposureErrorEv } })
    )
    expect(statuses).toEqual(['unmeasured', 'blurred'])
  })

  it.each([
    [1, {}, 'sharp'],
    [1, { latchedCueIds: ['subject_defocus'] }, 'blurred'],
    [1.1, {}, 'blurred'],
    [1.1, { cameraState: TAPPED, latchedCueIds: ['subject_defocus'] }, 'sharp'],
    [1.1, { cameraState: FIXED_FOCUS }, 'sharp'],
    [1.1, { cameraState: { ...TAPPED, focusPoint: { x: 0.9, y: 0.1 } } }, 'sharp'],
    [1.4, { cameraState: TAPPED }, 'blurred'],
  ])(
    'selects the threshold for a blurSigmaPx of %f (case %#)',
    (blurSigmaPx, overrides, expectedStatus) => {
      const context = createContext(SHARP, { subject: DOG, blurSigmaPx, ...overrides })
      expect(getFocusStatus(context)).toBe(expectedStatus)
    }
  )
})

describe('subject_defocus', () => {
  it.each([null, createWholeSubject('object', 0.07)])(
    'is not raised for a clipped moon (case %#)',
    (subject) => {
      const drawMoon = (x, y) => (Math.hypot(x - 173, y - 282) < 14 ? 255 : 3)
      expect(listCueIds(drawMoon, { subject, blurSigmaPx: 2 })).toEqual([])
    }
  )

  it('has a focus correction at the center of focusBox', () => {
    const subject = { ...CLOSE_DOG, focusBox: { x: 0.1, y: 0.2, width: 0.3, height: 0.2 } }
    const correction = {
      control: 'focus',
      focusPoint: getRectCenter(subject.focusBox),
      targetBox: subject.focusBox,
    }
    expect(evaluateFocusCues(createContext(DEFOCUSED, { subject }))).toMatchObject([
      { id: 'subject_defocus', correction },
    ])
  })

  it('lowers errorMagnitude as the edges narrow', () => {
    const errors = [12, 8, 6, 4].map((widthPx) => {
      const context = createContext(createDiscs({ widthX: widthPx, widthY: widthPx }))
      return evaluateFocusCues(context)[0].errorMagnitude
    })
    errors.forEach((error, index) => expect(error).toBeGreaterThan(errors[index + 1] ?? 0))
  })

  it('tolerates the softness of digital zoom but not of optical zoom', () => {
    const overrides = { blurSigmaPx: 1.4 }
    const digitalState = { ...DEFAULT_CAMERA_STATE, zoomFactor: 3 }
    const opticalState = { ...createCameraState({ maxOpticalZoomFactor: 3 }), zoomFactor: 3 }
    expect(listCueIds(DEFOCUSED, { ...overrides, cameraState: digitalState })).toEqual([])
    expect(listCueIds(DEFOCUSED, { ...overrides, cameraState: opticalState })).toEqual([
      'subject_defocus',
    ])
  })

  it('has no correction on a fixed-focus lens', () => {
    const context = createContext(DEFOCUSED, { subject: DOG, cameraState: FIXED_FOCUS })
    expect(evaluateFocusCues(context)).toMatchObject([{ id: 'subject_defocus', correction: null }])
  })
})

describe('min_focus_distance', () => {
  const body = { ...createSubject('person', 0.8), focusBox: DOG.box }

  it.each([
    ['a large head', CLOSE_DOG],
    ['a large body', body],
    ['an unrecognized object', null],
  ])('follows subject_defocus after a tap on %s', (_, subject) => {
    expect(listCueIds(DEFOCUSED, { subject })).toEqual(['subject_defocus'])
    expect(listCueIds(DEFOCUSED, { subject, cameraState: TAPPED })).toEqual([
      'subject_defocus',
      'min_focus_distance',
    ])
  })

  it.each([
    ['a small subject', DEFOCUSED, { subject: DOG }],
    ['a group that fills the frame', DEFOCUSED, { subject: { ...body, memberCount: 4 } }],
    ['a landscape', DEFOCUSED, { subject: null, sceneType: 'landscape' }],
    [
      'a subject that zoom made large',
      DEFOCUSED,
      { blurSigmaPx: 5, cameraState: { ...TAPPED, zoomFactor: 2 } },
    ],
    [
      'a large object in a night view',
      DEFOCUSED,
      { subject: { ...CLOSE_DOG, label: 'object' }, sceneType: 'night' },
    ],
    ['a slight blur', DEFOCUSED, { subject: null, blurSigmaPx: 0.85 }],
    ['a streak', STREAKED, { blurSigmaPx: 3, motion: createMotion(0) }],
  ])('is not raised for %s', (_, pattern, overrides) => {
    expect(listCueIds(pattern, { subject: CLOSE_DOG, cameraState: TAPPED, ...overrides })).toEqual([
      'subject_defocus',
    ])
  })

  it('needs no tap on a fixed-focus lens', () => {
    expect(listCueIds(DEFOCUSED, { subject: CLOSE_DOG, cameraState: FIXED_FOCUS })).toEqual([
      'min_focus_distance',
    ])
  })
})

describe('camera_shake', () => {
  it('is raised from a streak when there is no gyroscope', () => {
    expect(listCueIds(STREAKED)).toEqual(['camera_shake'])
  })

  it.each([
    ['defocused', 0.6, 'camera_shake', DEFOCUSED],
    ['defocused', 0.2, 'subject_defocus', DEFOCUSED],
    ['streaked', 0.2, 'camera_shake', STREAKED],
  ])('attributes a %s frame at %f rad/s to %s', (_, speedRadPerS, expectedCueId, pattern) => {
    expect(listCueIds(pattern, { motion: createMotion(speedRadPerS) })).toEqual([expectedCueId])
  })

  it('keeps its state between the exit and entry thresholds', () => {
    const motion = createMotion(0.3)
    expect(listCueIds(SHARP, { motion })).toEqual([])
    expect(listCueIds(SHARP, { motion, latchedCueIds: ['camera_shake'] })).toEqual(['camera_shake'])
  })

  it('is not raised for blinds, whose edges are sharp in one direction only', () => {
    expect(listCueIds((x, y) => (y % 20 < 10 ? 80 : 180) + 0.1 * x)).toEqual([])
  })

  it('is not raised on a blank wall', () => {
    expect(listCueIds((x) => 150 + 0.1 * x, { motion: createMotion(1) })).toEqual([])
  })
})

describe('subject_motion', () => {
  it.each([
    ['dog', 0.4, 0.02, 'subject_motion'],
    ['dog', 0.4, 0.8, 'camera_shake'],
    ['dog', 0, 0.02, 'subject_defocus'],
    ['food', 0.4, 0.02, 'subject_defocus'],
  ])(
    'attributes a streaked %s at %f frames/s and %f rad/s to %s',
    (label, subjectSpeedPerS, speedRadPerS, expectedCueId) => {
      const overrides = {
        subject: createWholeSubject(label),
        subjectSpeedPerS,
        motion: createMotion(speedRadPerS),
      }
      expect(listCueIds(STREAKED, overrides)).toEqual([expectedCueId])
    }
  )

  it('is not raised for a moving subject that is sharp', () => {
    expect(listCueIds(SHARP, { subject: DOG, subjectSpeedPerS: 0.4 })).toEqual([])
  })
})
