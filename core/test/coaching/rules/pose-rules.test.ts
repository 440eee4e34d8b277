import { describe, expect, it } from 'vitest'
import { evaluatePoseCues } from '../../../src/coaching/rules/pose-rules'
import { createCenteredRect } from '../../../src/geometry/rect'
import { createAnalysisContext, createFace, createPortrait } from '../../fixtures/scene-fixtures'
import { createScene, listCueIds } from './framing-fixtures'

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
      listCueIds(evaluatePoseCues(createAnalysisContext(createPortrait(headAngles), { lens })))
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
    expect(listCueIds(evaluatePoseCues(context))).toEqual(expectedCueIds)
  })

  it.each([
    ['with touching heads', 0.35, [0, 0], []],
    ['with touching shoulders', 0.5, [0, 0], []],
    ['with one head turned', 0.5, [0, 45], ['pose_look_at_camera']],
    ['with a gap', 0.8, [0, 0], ['pose_close_gaps']],
    ['with a gap, in which nobody faces the camera', 0.8, [-25, 25], []],
  ])('evaluates a group %s', (_name, secondX, yawsDegrees, expectedCueIds) => {
    const centersX = [0.25, secondX]
    const analysis = createScene('person', 'group', [0.1, 0.2, 0.95, 0.9], {
      faces: centersX.map((x, index) =>
        createFace(x, 0.3, 0.1, { yawDegrees: yawsDegrees[index] })
      ),
      candidateSubjects: centersX.map((x) => ({
        label: 'person',
        box: createCenteredRect({ x, y: 0.55 }, 0.25, 0.7),
      })),
    })
    expect(listCueIds(evaluatePoseCues(createAnalysisContext(analysis)))).toEqual(expectedCueIds)
  })

  it.each([
    ['low confidence', { ...createFace(0.5, 0.3, 0.2, { yawDegrees: 40 }), confidence: 0.5 }],
    ['small height', createFace(0.5, 0.3, 0.06, { yawDegrees: 40 })],
  ])('keeps a latched cue, but raises no new one, for a face of %s', (_name, face) => {
    const context = createAnalysisContext({ ...createPortrait(), faces: [face] })
    expect(evaluatePoseCues(context)).toEqual([])
    const latchedCueIds = ['pose_turn_left'] as const
    expect(listCueIds(evaluatePoseCues({ ...context, latchedCueIds }))).toEqual(latchedCueIds)
  })

  it.each([
    [-50, ['pose_eye_level']],
    [-20, []],
  ])('evaluates a pet at pitchDegrees %i', (pitchDegrees, expectedCueIds) => {
    const context = { ...createAnalysisContext({}), motion: { pitchDegrees } }
    expect(listCueIds(evaluatePoseCues(context))).toEqual(expectedCueIds)
  })
})
