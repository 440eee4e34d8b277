import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { projectRect } from '../../../src/camera/frame-projection'
import type { CueContext } from '../../../src/coaching/rules/cue-context'
import { isFramingMeasurable } from '../../../src/coaching/rules/framed-subject'
import { evaluateZoomCues } from '../../../src/coaching/rules/zoom-rules'
import { subjectLabelSchema, type Subject } from '../../../src/coaching/scene-analysis'
import { clipRectToFrame, getFrameMargins } from '../../../src/geometry/rect'
import { createSubject } from '../../fixtures/scene-fixtures'
import { createBoxSubject, createFramingContext, createScene } from './framing-fixtures'

/** `subject` is given as it appears at 1×. */
function createContext(subject: Subject, zoomFactor: number, overrides: Partial<CueContext> = {}) {
  const [subjectExtent, focusExtent] = [subject.box, subject.focusBox].map((box) =>
    projectRect(box, { x: 1, y: 1 }, { x: zoomFactor, y: zoomFactor })
  )
  return {
    ...createFramingContext({ sceneType: 'other', subject: null }, { zoomFactor }),
    subject: {
      ...subject,
      box: clipRectToFrame(subjectExtent),
      focusBox: clipRectToFrame(focusExtent),
    },
    subjectExtent,
    ...overrides,
  } as CueContext
}

const listZoomCueIds = (context: CueContext) => evaluateZoomCues(context).map(({ id }) => id)

describe('evaluateZoomCues', () => {
  it.each([
    ['a well-framed dog', createSubject('dog', 0.5), 1, []],
    ['a distant dog', createSubject('dog', 0.2), 1, ['zoom_in']],
    ['a page at a size that suits a dog', createSubject('document', 0.46), 1, ['zoom_in']],
    ['a small dog that zooming would cut off', createSubject('dog', 0.3, 0.8), 1, []],
    ['an off-center object in a room', createSubject('object', 0.15, 0.3), 1, []],
    ['a group that is cut off while zoomed', createSubject('group', 0.7), 2, ['zoom_out']],
    ['a group that is cut off at 1×', createSubject('group', 1.1), 1, []],
    ['a portrait that ends at the chest', createSubject('person', 0.7, 0.5, 0.6), 1.5, []],
    ['a dog that zoom cuts at the chest', createSubject('dog', 0.5, 0.5, 0.65), 1.5, ['zoom_out']],
    ['a distant dog at 6×', createSubject('dog', 0.03), 6, ['zoom_excessive']],
    ['a well-framed dog at 4×', createSubject('dog', 0.13), 4, []],
    ['a well-framed dog at 6×', createSubject('dog', 0.1), 6, ['zoom_excessive']],
    ['a distant dog at the limit of clear zoom', createSubject('dog', 0.1), 3, []],
  ])('evaluates %s', (_name, subject, zoomFactor, expectedCueIds) => {
    expect(listZoomCueIds(createContext(subject, zoomFactor))).toEqual(expectedCueIds)
  })

  it('has no correction for a small subject that zoom would cut off', () => {
    const cues = evaluateZoomCues(createContext(createSubject('dog', 0.1, 0.9), 1))
    expect(cues).toMatchObject([{ id: 'zoom_in', correction: null }])
  })

  it.each([
    [0.55, 'plain', ['zoom_in']],
    [0.55, 'detailed', []],
    [0.9, 'detailed', ['zoom_in']],
  ])(
    'evaluates an object of confidence %d on a %s backdrop',
    (confidence, backdrop, expectedCueIds) => {
      const subject = { ...createSubject('object', 0.25), confidence }
      expect(listZoomCueIds(createFramingContext({ subject, backdrop }))).toEqual(expectedCueIds)
    }
  )

  it('raises zoom_out for cut-off arms, except on the front lens', () => {
    const { focusBox } = createSubject('person', 0.3)
    const context = createContext({ ...createSubject('person', 0.7, 0.5, 0.6), focusBox }, 1.5)
    expect(listZoomCueIds(context)).toEqual(['zoom_out'])
    expect(
      listZoomCueIds({ ...context, cameraState: { ...context.cameraState, lens: 'front' } })
    ).toEqual([])
  })

  it.each([
    ['person', 0.5, 0, 'detailed', ['zoom_in']],
    ['person', 0.5, 0.9, 'detailed', []],
    ['person', 0.34, 0, 'plain', ['zoom_in']],
    ['person', 0.34, 0, 'detailed', []],
    ['person', 0.34, 0.5, 'plain', []],
    ['object', 0.5, 0.9, 'detailed', []],
    ['animal', 0.5, 0.9, 'detailed', ['zoom_in']],
    ['animal', 0.34, 0.9, 'detailed', []],
    ['dog', 0.34, 0.9, 'detailed', ['zoom_in']],
  ])(
    'evaluates a small %s at x = %d with sceneryScore %d and a %s backdrop',
    (label, x, sceneryScore, backdrop, expectedCueIds) => {
      const analysis = { subject: createSubject(label, 0.25, x), sceneryScore, backdrop }
      expect(listZoomCueIds(createFramingContext(analysis))).toEqual(expectedCueIds)
    }
  )

  it.each([
    ['other', ['zoom_out']],
    ['landscape', []],
  ])(
    'evaluates a zoomed %s scene whose only detection overflows the frame',
    (sceneType, expectedCueIds) => {
      const analysis = { sceneType, subject: null, candidateSubjects: [createSubject('object', 1)] }
      expect(listZoomCueIds(createFramingContext(analysis, { zoomFactor: 2 }))).toEqual(
        expectedCueIds
      )
    }
  )

  it.each([
    ['its whole owner', 0.15, []],
    ['a pair of legs', 0, ['zoom_in']],
  ])('evaluates a small dog beside %s', (_name, top, expectedCueIds) => {
    const analysis = createScene('pet', 'dog', [0.35, 0.45, 0.55, 0.7], {
      candidateSubjects: [createBoxSubject('person', [0.55, top, 0.7, 0.7])],
    })
    expect(listZoomCueIds(createFramingContext(analysis))).toEqual(expectedCueIds)
  })

  it.each([
    ['other', [], ['zoom_excessive']],
    ['other', ['zoom_in'], []],
    ['landscape', [], []],
  ])(
    'evaluates a %s scene at 3× without a subject, after %j',
    (sceneType, shownCueIds, expectedCueIds) => {
      const context = createFramingContext({ sceneType, subject: null }, { zoomFactor: 3 })
      expect(listZoomCueIds({ ...context, shownCueIds })).toEqual(expectedCueIds)
    }
  )

  it.each([
    ['plain', ['zoom_in']],
    ['detailed', []],
  ])('evaluates a small, centered object in a %s night view', (backdrop, expectedCueIds) => {
    const analysis = { sceneType: 'night', subject: createSubject('object', 0.25), backdrop }
    expect(listZoomCueIds(createFramingContext(analysis))).toEqual(expectedCueIds)
  })

  it.each([
    [0.6, ['zoom_in']],
    [0.95, []],
  ])(
    'evaluates a distant animal in a landscape of sceneryScore %d',
    (sceneryScore, expectedCueIds) => {
      const subject = createSubject('animal', 0.25, 0.34)
      const analysis = { sceneType: 'landscape', subject, sceneryScore, backdrop: 'detailed' }
      expect(listZoomCueIds(createFramingContext(analysis))).toEqual(expectedCueIds)
    }
  )

  it('keeps zoom_in raised between its entry and exit sizes', () => {
    const context = createContext(createSubject('dog', 0.5), 1)
    expect(listZoomCueIds(context)).toEqual([])
    expect(listZoomCueIds({ ...context, latchedCueIds: ['zoom_in'] })).toEqual(['zoom_in'])
  })

  it('predicts a zoom factor that clears the cue and cuts nothing off', () => {
    const createRange = (min: number, max: number) =>
      fc.integer({ min, max }).map((percent) => percent / 100)
    const subjectArbitrary = fc
      .tuple(
        fc.constantFrom(...subjectLabelSchema.options),
        createRange(3, 60),
        createRange(30, 70),
        createRange(30, 70)
      )
      .map((parameters) => createSubject(...parameters))

    const property = fc.property(subjectArbitrary, createRange(100, 500), (subject, zoomFactor) => {
      for (const { id, correction } of evaluateZoomCues(createContext(subject, zoomFactor))) {
        if (correction?.control !== 'zoom') continue
        const corrected = createContext(subject, correction.zoomFactor, { latchedCueIds: [id] })
        expect(correction.zoomFactor).toBeGreaterThanOrEqual(1)
        const pinchCueIds = evaluateZoomCues(corrected).flatMap((cue) =>
          cue.correction ? [cue.id] : []
        )
        expect(pinchCueIds).not.toContain(id)
        expect(pinchCueIds).not.toContain('zoom_in')
        if (id !== 'zoom_in') continue
        const margins = Object.values(getFrameMargins(corrected.subjectExtent!))
        expect(Math.min(...margins)).toBeGreaterThan(0.03)
      }
    })
    fc.assert(property, { seed: 3, numRuns: 2_000 })
  })
})

it.each([
  ['a landscape without a subject', 'landscape', null, true],
  ['a room without a subject', 'other', null, false],
  ['an object that the camera is not aimed at', 'other', createSubject('object', 0.2, 0.15), false],
  [
    'a small, doubtful object',
    'other',
    { ...createSubject('object', 0.25), confidence: 0.5 },
    false,
  ],
  ['a large, certain object near an edge', 'other', createSubject('object', 0.46, 0.2), true],
])('isFramingMeasurable evaluates %s', (_name, sceneType, subject, expectedResult) => {
  const context = createFramingContext({ sceneType, subject, backdrop: 'detailed' })
  expect(isFramingMeasurable(context)).toBe(expectedResult)
})
