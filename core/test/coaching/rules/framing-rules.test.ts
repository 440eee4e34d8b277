import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { getMotionState } from '../../../src/camera/motion'
import { evaluateFramingCues } from '../../../src/coaching/rules/framing-rules'
import { evaluateLevelCues } from '../../../src/coaching/rules/level-rule'
import { evaluateZoomCues } from '../../../src/coaching/rules/zoom-rules'
import { SCENE_TYPES } from '../../../src/coaching/scene-analysis'
import { createFace, createPortrait, createSubject } from '../../fixtures/scene-fixtures'
import { createBoxSubject, createFramingContext, createScene, listCueIds } from './framing-fixtures'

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

const HIGH_DOG = createScene('pet', 'dog', [0.25, 0.08, 0.75, 0.54])
const CUT_OBJECT = createScene('other', 'object', [0, 0.2, 0.6, 0.8])
const LOW_PORTRAIT = createPortrait({}, 0.5, 0.65)
const VIEW = { sceneryScore: 0.8, backdrop: 'detailed' }
const GROUP_MEMBERS = [0.5, 0.9].map((x) => createPortrait({}, x).subject)
const CROWDED_GROUP = {
  sceneType: 'person',
  subject: {
    ...createBoxSubject('group', [0, 0.13, 1, 1]),
    focusBox: GROUP_MEMBERS[0]!.focusBox,
    memberCount: 2,
  },
  candidateSubjects: GROUP_MEMBERS,
}

describe('evaluateFramingCues', () => {
  it.each([
    ['a dog cut off on the left', createScene('pet', 'dog', [0, 0.3, 0.5, 0.8]), ['move_left']],
    ['a dog in a corner', createScene('pet', 'dog', [0.65, 0.65, 0.95, 0.95]), ['move_right']],
    ['a dog that is mostly too low', createScene('pet', 'dog', [0.1, 0.7, 0.4, 1]), ['tilt_down']],
    ['a dog above an empty floor', HIGH_DOG, ['tilt_up']],
    ['a dog above a detailed floor', { ...HIGH_DOG, backdrop: 'detailed' }, []],
    ['a dog whose head is cut off', createScene('pet', 'dog', [0.3, 0, 0.7, 0.8]), ['tilt_up']],
    ['a dog cut off at head and paws', createScene('pet', 'dog', [0.2, 0, 0.8, 1]), ['move_back']],
    ['an animal whose head is not located', createScene('other', 'animal', [0, 0.1, 1, 0.9]), []],
    ['a dish cut off', createScene('food', 'food', [0.2, 0, 0.8, 0.6]), ['tilt_up']],
    ['a table full of dishes', createScene('food', 'food', [0, 0, 1, 0.7]), []],
    [
      'a close-up of a dog',
      createScene('pet', 'dog', [0, 0, 1, 1], { head: [0.2, 0.08, 0.8, 0.6] }),
      [],
    ],
    [
      'a dog cut at both sides with no head found',
      createScene('pet', 'dog', [0, 0.1, 1, 0.9]),
      ['move_back'],
    ],
    [
      'a low dog beside its standing owner',
      createScene('pet', 'dog', [0.3, 0.65, 0.55, 0.9], {
        candidateSubjects: [createBoxSubject('person', [0.5, 0.1, 0.75, 0.9])],
      }),
      [],
    ],
    [
      'a page that is wider than the frame',
      createScene('document', 'document', [0, 0.2, 1, 0.8]),
      ['move_back'],
    ],
    ['a lit half of a page', createScene('document', 'document', [0, 0, 0.5, 1]), []],
    ['an object at the side of a room', createScene('other', 'object', [0, 0.4, 0.2, 0.6]), []],
    ['an object cut off beside a bare wall', CUT_OBJECT, ['move_left']],
    ['an object cut off beside others', { ...CUT_OBJECT, backdrop: 'cluttered' }, []],
    ['a portrait on a grid line', createPortrait({}, 1 / 3, 1 / 3), []],
    ['a face at the right edge', createPortrait({}, 0.85, 0.3), ['move_right']],
    ['a head cut off', createPortrait({}, 0.5, 0.1), ['tilt_up']],
    ['a head cut off in a view', { ...createPortrait({}, 0.5, 0.1), ...VIEW }, ['tilt_up']],
    [
      'a chin cut off in a view',
      createScene('person', 'person', [0.35, 0.8, 0.65, 1], { head: [0.4, 0.85, 0.6, 1], ...VIEW }),
      ['tilt_down'],
    ],
    ['an ear cut off in a view', { ...createPortrait({}, 0.92), ...VIEW }, ['move_right']],
    [
      'a torso without a face',
      createScene('person', 'person', [0.2, 0, 0.8, 1], { head: [0.4, 0, 0.6, 0.2] }),
      ['tilt_up'],
    ],
    [
      'raised arms above a whole head',
      createScene('person', 'person', [0.3, 0, 0.7, 0.9], { head: [0.45, 0.2, 0.55, 0.3] }),
      [],
    ],
    ['a portrait below an empty wall', LOW_PORTRAIT, ['tilt_down']],
    ['a portrait below clutter', { ...LOW_PORTRAIT, backdrop: 'cluttered' }, ['tilt_down']],
    ['a portrait below a landmark', { ...LOW_PORTRAIT, backdrop: 'detailed' }, []],
    ['a portrait below a smooth sunset', { ...LOW_PORTRAIT, sceneryScore: 0.8 }, []],
    ['a portrait beside a view', { ...createPortrait({}, 0.8), ...VIEW }, []],
    ['a passerby at the edge', createScene('landscape', 'person', [0.94, 0.75, 1, 0.9]), []],
    [
      'a close-up that crops the hair',
      createScene('person', 'person', [0, 0, 1, 1], { faces: [createFace(0.5, 0.4, 0.6)] }),
      [],
    ],
    ['feet cut off below free space', createStandingPerson(0.3, 0.88), ['tilt_down']],
    ['a portrait that ends above the knees', createStandingPerson(0.3, 0.99), []],
    ['head and feet cut off', createStandingPerson(0, 0.85), ['move_back']],
    ['a group with a head cut off at the side', CROWDED_GROUP, ['move_back']],
    ['a centered horizon', createLandscape({}), []],
    ['a horizon at the top', createLandscape({ centerY: 0.1 }), ['tilt_up']],
    ['a low horizon under clouds', { ...createLandscape({ centerY: 0.9 }), ...VIEW }, []],
    ['an uncertain horizon', createLandscape({ centerY: 0.1, confidence: 0.7 }), []],
  ])('evaluates %s alike on both lenses', (_name, analysis, expectedCueIds) => {
    for (const lens of ['back', 'front']) {
      expect(listCueIds(evaluateFramingCues(createFramingContext(analysis, { lens })))).toEqual(
        expectedCueIds
      )
    }
  })

  it('raises no cue for a whole subject between the grid lines', () => {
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
        expect(evaluateFramingCues(createFramingContext({ sceneType, subject }))).toEqual([])
      }
    )
    fc.assert(property, { seed: 1 })
  })

  it('raises zoom_out instead of move_back while zoomed', () => {
    const context = createFramingContext(CROWDED_GROUP, { zoomFactor: 2 })
    expect(listCueIds([...evaluateZoomCues(context), ...evaluateFramingCues(context)])).toEqual([
      'zoom_out',
    ])
  })

  it('raises no zoom_out on the front lens when a move cue can frame the face', () => {
    const context = createFramingContext(createPortrait({}, 0.1), {
      lens: 'front',
      zoomFactor: 1.5,
    })
    expect(listCueIds([...evaluateZoomCues(context), ...evaluateFramingCues(context)])).toEqual([
      'move_left',
    ])
  })

  it('shifts a cut-off chin into the frame and keeps the scenery above it', () => {
    const context = createFramingContext({ ...createPortrait({}, 0.5, 0.8), ...VIEW })
    expect(evaluateFramingCues({ ...context, latchedCueIds: ['tilt_down'] })).toEqual([])
  })

  it('guides both axes with one cue, and keeps the latched axis', () => {
    const context = createFramingContext(createScene('pet', 'dog', [0.65, 0.7, 0.95, 0.95]))
    const [{ id, guide }] = evaluateFramingCues(context)
    expect(id).toBe('tilt_down')
    expect(guide).toMatchObject({
      targetPoint: { x: expect.closeTo(0.58), y: expect.closeTo(0.58) },
    })
    const latchedCues = evaluateFramingCues({ ...context, latchedCueIds: ['move_right'] })
    expect(listCueIds(latchedCues)).toEqual(['move_right'])
  })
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
        return listCueIds(
          evaluateLevelCues({
            ...createFramingContext(createLandscape({ angleDegrees: 9 })),
            motion,
          })
        )
      })
      expect(cueIds).toEqual([['rotate_right'], [], ['rotate_left'], []])
    }
  )

  it('derives the rotation from the horizon angle when motion is null', () => {
    expect(
      listCueIds(evaluateLevelCues(createFramingContext(createLandscape({ angleDegrees: 5 }))))
    ).toEqual(['rotate_right'])
  })
})
