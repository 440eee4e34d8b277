import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { getMotionState } from '../../../src/camera/motion'
import { evaluateFramingCues } from '../../../src/coaching/rules/framing-rules'
import { evaluateLevelCues } from '../../../src/coaching/rules/level-rule'
import { evaluatePoseCues } from '../../../src/coaching/rules/pose-rules'
import { evaluateZoomCues } from '../../../src/coaching/rules/zoom-rules'
import { SCENE_TYPES } from '../../../src/coaching/scene-analysis'
import { createCenteredRect } from '../../../src/geometry/rect'
import {
  createAnalysisContext,
  createFace,
  createPortrait,
  createSubject,
} from '../../fixtures/scene-fixtures'

const listIds = (cues) => cues.map(({ id }) => id)

function createBoxSubject(label, [left, top, right, bottom]: number[]) {
  const box = { x: left, y: top, width: right - left, height: bottom - top }
  return { label, box, focusBox: box, confidence: 0.9 }
}

function createScene(sceneType, label, edges: number[], details = {}) {
  return { sceneType, subject: createBoxSubject(label, edges), ...details }
}

function createStandingPerson(top: number, kneeY: number) {
  const knee = { x: 0.5, y: kneeY, confidence: 0.8 }
  return createScene('person', 'person', [0.35, top, 0.65, 1], {
    faces: [createFace(0.5, top + 0.06, 0.1)],
    bodyKeypoints: { leftKnee: knee, rightKnee: knee },
  })
}

function createLandscape(horizon) {
  const levelHorizon = { angleDegrees: 0, centerY: 0.5, confidence: 0.9 }
  return { sceneType: 'landscape', subject: null, horizon: { ...levelHorizon, ...horizon } }
}

const CROWDED_GROUP = createScene('person', 'group', [0, 0.2, 1, 1], {
  faces: [createFace(0.5, 0.35, 0.15), createFace(0.94, 0.35, 0.15)],
})

describe('evaluateFramingCues', () => {
  it.each([
    ['a dog cut off on the left', createScene('pet', 'dog', [0, 0.3, 0.5, 0.8]), ['move_left']],
    [
      'a dog in a corner',
      createScene('pet', 'dog', [0.65, 0.65, 0.95, 0.95]),
      ['move_right', 'tilt_down'],
    ],
    ['a dog that is mostly too low', createScene('pet', 'dog', [0.1, 0.7, 0.4, 1]), ['tilt_down']],
    [
      'a dog at the edge of a room',
      { sceneType: 'other', subject: null, candidateSubjects: [createSubject('dog', 0.2, 0.1)] },
      ['move_left'],
    ],
    [
      'a dish cut off on a full table',
      {
        sceneType: 'food',
        subject: {
          ...createSubject('food', 1),
          focusBox: createSubject('food', 0.4, 0.5, 0.2).box,
        },
      },
      ['tilt_up'],
    ],
    ['a close-up of a dog', createScene('pet', 'dog', [0, 0.1, 1, 0.9]), []],
    [
      'a dog whose owner is cut off',
      createScene('pet', 'dog', [0.3, 0.3, 0.6, 0.6], {
        candidateSubjects: [createBoxSubject('person', [0.5, 0, 0.8, 0.6])],
      }),
      ['tilt_up'],
    ],
    [
      'a page that is wider than the frame',
      createScene('document', 'document', [0, 0.2, 1, 0.8]),
      ['move_back'],
    ],
    ['a lit half of a page', createScene('document', 'document', [0, 0, 0.5, 1]), []],
    ['an object at the side of a room', createScene('other', 'object', [0, 0.4, 0.2, 0.6]), []],
    ['a portrait on a grid line', createPortrait({}, 1 / 3, 1 / 3), []],
    ['a face at the right edge', createPortrait({}, 0.85, 0.3), ['move_right']],
    ['a head cut off', createPortrait({}, 0.5, 0.1), ['tilt_up']],
    ['too much headroom', createPortrait({}, 0.5, 0.65), ['tilt_down']],
    [
      'a close-up that crops the hair',
      createScene('person', 'person', [0, 0, 1, 1], { faces: [createFace(0.5, 0.4, 0.6)] }),
      [],
    ],
    ['feet cut off below free space', createStandingPerson(0.3, 0.88), ['tilt_down']],
    ['a portrait that ends above the knees', createStandingPerson(0.3, 0.99), []],
    ['head and feet cut off', createStandingPerson(0, 0.85), ['move_back']],
    ['a group with a head cut off at the side', CROWDED_GROUP, ['move_back']],
    ['a centred horizon', createLandscape({}), []],
    ['a horizon at the top', createLandscape({ centerY: 0.1 }), ['tilt_up']],
    ['an uncertain horizon', createLandscape({ centerY: 0.1, confidence: 0.7 }), []],
  ])('evaluates %s alike on both lenses', (_name, analysis, expectedCueIds) => {
    for (const lens of ['back', 'front']) {
      expect(listIds(evaluateFramingCues(createAnalysisContext(analysis, { lens })))).toEqual(
        expectedCueIds
      )
    }
  })

  it('leaves any whole subject between the grid lines alone', () => {
    const position = fc.double({
      min: 0.34,
      max: 0.66,
      noNaN: true,
      minExcluded: true,
      maxExcluded: true,
    })
    const size = fc.double({ min: 0.1, max: 0.6, noNaN: true })
    const property = fc.property(
      fc.constantFrom(...SCENE_TYPES),
      size,
      position,
      position,
      (sceneType, ...geometry) => {
        const subject = createSubject('dog', ...geometry)
        expect(evaluateFramingCues(createAnalysisContext({ sceneType, subject }))).toEqual([])
      }
    )
    fc.assert(property, { seed: 1 })
  })

  it('leaves a zoomed group to zoom_out', () => {
    const context = createAnalysisContext(CROWDED_GROUP, { zoomFactor: 2 })
    expect(listIds([...evaluateZoomCues(context), ...evaluateFramingCues(context)])).toEqual([
      'zoom_out',
    ])
  })

  it('keeps the front lens zoomed when moving fits the face in', () => {
    const context = createAnalysisContext(createPortrait({}, 0.1), {
      lens: 'front',
      zoomFactor: 1.5,
    })
    expect(listIds([...evaluateZoomCues(context), ...evaluateFramingCues(context)])).toEqual([
      'move_left',
    ])
  })

  it.each([
    ['other', ['move_left']],
    ['pet', []],
  ])(
    'evaluates a tap on nothing at the side of a scene of type %s',
    (sceneType, expectedCueIds) => {
      const context = createAnalysisContext({
        sceneType,
        subject: createSubject('object', 0.25, 0.15),
      })
      expect(listIds(evaluateFramingCues({ ...context, subjectExtent: null }))).toEqual(
        expectedCueIds
      )
    }
  )
})

describe('evaluateLevelCues', () => {
  it.each([0, 90, 180, 270] as const)(
    'measures roll from a rotation of %d°, whatever the horizon',
    (rotationDegrees) => {
      const cueIds = [-6, 2, 6, 40].map((rollDegrees) => {
        const angleRad = ((rotationDegrees + rollDegrees) * Math.PI) / 180
        const gravity = { x: Math.sin(angleRad), y: -Math.cos(angleRad), z: 0 }
        const motion = getMotionState(
          { gravity, rotationRateRadPerS: { x: 0, y: 0, z: 0 } },
          rotationDegrees
        )
        return listIds(
          evaluateLevelCues({
            ...createAnalysisContext(createLandscape({ angleDegrees: 9 })),
            motion,
          })
        )
      })
      expect(cueIds).toEqual([['rotate_right'], [], ['rotate_left'], []])
    }
  )

  it('turns the phone the way that the horizon leans when there is no sensor', () => {
    expect(
      listIds(evaluateLevelCues(createAnalysisContext(createLandscape({ angleDegrees: 5 }))))
    ).toEqual(['rotate_right'])
  })
})

describe('evaluatePoseCues', () => {
  it.each([
    ['back', { yawDegrees: 30 }, ['pose_turn_left']],
    ['back', { yawDegrees: -30 }, ['pose_turn_right']],
    ['front', { yawDegrees: 30 }, ['pose_turn_right']],
    ['front', { pitchDegrees: -25 }, ['pose_chin_up']],
    ['back', { pitchDegrees: 25 }, ['pose_chin_down']],
    ['back', { yawDegrees: 15, pitchDegrees: -10 }, []],
  ])('evaluates a head on the %s lens at %o', (lens, headAngles, expectedCueIds) => {
    expect(
      listIds(evaluatePoseCues(createAnalysisContext(createPortrait(headAngles), { lens })))
    ).toEqual(expectedCueIds)
  })

  it.each([
    [0.12, ['pose_turn_shoulders']],
    [0.4, []],
  ])('evaluates a shoulder span of %d', (span, expectedCueIds) => {
    const [leftShoulder, rightShoulder] = [1, -1].map((sign) => ({
      x: 0.5 + (sign * span) / 2,
      y: 0.55,
      confidence: 0.8,
    }))
    const context = createAnalysisContext({
      ...createPortrait(),
      bodyKeypoints: { leftShoulder, rightShoulder },
    })
    expect(listIds(evaluatePoseCues(context))).toEqual(expectedCueIds)
  })

  it.each([
    ['together', 0.5, 0, []],
    ['with one head turned', 0.5, 45, ['pose_look_at_camera']],
    ['far apart', 0.8, 0, ['pose_close_gaps']],
  ])('evaluates a group %s', (_name, secondX, yawDegrees, expectedCueIds) => {
    const analysis = createScene('person', 'group', [0.1, 0.2, 0.95, 0.9], {
      faces: [createFace(0.25, 0.3, 0.1), createFace(secondX, 0.3, 0.1, { yawDegrees })],
      candidateSubjects: [0.25, secondX].map((x) => ({
        label: 'person',
        box: createCenteredRect({ x, y: 0.55 }, 0.25, 0.7),
      })),
    })
    expect(listIds(evaluatePoseCues(createAnalysisContext(analysis)))).toEqual(expectedCueIds)
  })
})
