import { describe, expect, it } from 'vitest'
import { selectSceneType, selectSubject } from '../../../src/coaching/machine/selectors'
import type { SceneAnalysis } from '../../../src/coaching/scene-analysis'
import { createSubject } from '../../fixtures/scene-fixtures'
import { BLURRED, startCoach, UNRECOGNIZED_SCENE, type CoachHarness } from './coach-harness'

const startWithAnalysis = (analysisOverrides: Partial<SceneAnalysis>) =>
  startCoach({}, { analysisOverrides })

function receiveReply(coach: CoachHarness, overrides: Partial<SceneAnalysis>) {
  coach.analysisOverrides = overrides
  const { receivedTipCount } = coach.state.session
  while (coach.state.session.receivedTipCount === receivedTipCount) coach.advanceTime(125)
}

describe('scene type', () => {
  it('changes only after two agreeing replies', () => {
    const coach = startCoach()
    const sceneTypes = (['food', 'pet', 'person', 'food', 'food'] as const).map((sceneType) => {
      receiveReply(coach, { sceneType })
      return selectSceneType(coach.state)
    })
    expect(sceneTypes).toEqual(['pet', 'pet', 'pet', 'pet', 'food'])
  })

  it('does not alternate between two scene types of unequal confidence', () => {
    const coach = startWithAnalysis({ sceneConfidence: 0.5 })
    const sceneTypes = (['person', 'pet', 'pet', 'person', 'pet'] as const).map((sceneType) => {
      receiveReply(coach, { sceneType, sceneConfidence: sceneType === 'pet' ? 0.5 : 0.8 })
      return selectSceneType(coach.state)
    })
    expect(new Set(sceneTypes)).toEqual(new Set(['person']))
  })

  it('replaces a scene type of low confidence at once', () => {
    const coach = startWithAnalysis({ sceneType: 'night', sceneConfidence: 0.4 })
    receiveReply(coach, {})
    expect(selectSceneType(coach.state)).toBe('pet')
  })

  it('changes on the first reply after the picture was replaced', () => {
    const coach = Object.assign(startCoach(), { photo: 'person' })
    receiveReply(coach, {})
    expect(selectSceneType(coach.state)).toBe('person')
  })

  it('is retained, with the subject, for four unrecognizable frames', () => {
    const coach = startCoach()
    const getScene = () => [selectSceneType(coach.state), selectSubject(coach.state)?.label]
    for (let replyIndex = 0; replyIndex < 4; replyIndex++) receiveReply(coach, UNRECOGNIZED_SCENE)
    expect(getScene()).toEqual(['pet', 'dog'])
    receiveReply(coach, UNRECOGNIZED_SCENE)
    expect(getScene()).toEqual(['other', undefined])
  })

  it.each([
    ['a flip', (coach) => coach.changeOptics({ lens: 'front' })],
    ['a 57° pan', (coach) => Object.assign(coach, { panRateRadPerS: 1 }).advanceTime(1_000)],
    ['another picture', (coach) => Object.assign(coach, { photo: 'person' }).advanceTime(125)],
    ['30 s have passed', (coach) => coach.advanceTime(30_000)],
  ])('is retained after the session until %s', (_name, invalidateScene) => {
    const coach = startCoach()
    coach.dispatchEvent({ type: 'end_requested', endReason: 'captured' })
    coach.changeOptics({ offsetRight: 0.03 }, 250)
    expect(selectSceneType(coach.state)).toBe('pet')
    invalidateScene(coach)
    expect(selectSceneType(coach.state)).toBeNull()
  })
})

describe('subject tracking', () => {
  it('follows zoom and crop', () => {
    const coach = startWithAnalysis({ subject: createSubject('dog', 0.25, 0.55) })
    coach.frameCrop = { widthFraction: 1, heightFraction: 0.75, rotationDegrees: 0 }
    coach.changeOptics({ zoomFactor: 2 })
    expect(selectSubject(coach.state).box).toEqual({
      x: expect.closeTo(0.35),
      y: expect.closeTo(1 / 6),
      width: expect.closeTo(0.5),
      height: expect.closeTo(2 / 3),
    })
  })

  it('projects a reply from the zoom at which its frame was sent', () => {
    const analysisOverrides = { subject: createSubject('dog') }
    const coach = startCoach({}, { analysisOverrides, replyDelayMs: 1_000, durationMs: 500 })
    coach.changeOptics({ zoomFactor: 1.5 }, 500)
    expect(selectSubject(coach.state).box.width).toBeCloseTo(0.9)
  })

  it.each([
    [4, 0],
    [1, 0.03],
  ])('survives %i missed detections after a shift of %f', (missCount, offsetRight) => {
    const coach = startCoach()
    coach.changeOptics({ offsetRight })
    for (let index = 0; index < missCount; index++) receiveReply(coach, { subject: null })
    expect(selectSubject(coach.state).label).toBe('dog')
    receiveReply(coach, { subject: null })
    expect(selectSubject(coach.state)).toBeNull()
  })

  it('keeps a tracked dog that is still detected when one reply selects a person', () => {
    const coach = startCoach()
    const subject = createSubject('person', 0.4, 0.8)
    const candidateSubjects = [subject, createSubject('dog')]
    receiveReply(coach, { sceneType: 'person', subject, candidateSubjects })
    expect(selectSubject(coach.state).label).toBe('dog')
  })

  it('keeps the species when a later reply has the label pet', () => {
    const coach = startCoach()
    const labels = (['dog', 'pet', 'cat'] as const).map((label) => {
      receiveReply(coach, { subject: createSubject(label) })
      return selectSubject(coach.state).label
    })
    expect(labels).toEqual(['dog', 'dog', 'cat'])
  })

  it.each([1.5, 3])('keeps the extent of a subject whose box is truncated at %f×', (zoomFactor) => {
    const coach = startWithAnalysis({ subject: createSubject('dog') })
    coach.changeOptics({ zoomFactor })
    receiveReply(coach, { subject: createSubject('dog', 1) })
    expect(coach.state.scene.subjectTrack.extent.width).toBeCloseTo(0.6 * zoomFactor)
  })

  it('measures speedPerS from a shift of the box, but not from a resize or a pan', () => {
    const coach = startWithAnalysis({ subject: createSubject('dog') })
    const getSpeed = () => coach.state.scene.subjectTrack.speedPerS
    receiveReply(coach, { subject: createSubject('dog', 0.6, 0.65) })
    expect(getSpeed()).toBeCloseTo(0.1)
    receiveReply(coach, { subject: createSubject('dog', 0.4, 0.6) })
    expect(getSpeed()).toBe(0)
    coach.changeOptics({ offsetRight: 0.06 })
    receiveReply(coach, { subject: createSubject('dog', 0.4, 0.52) })
    expect(getSpeed()).toBe(0)
  })
})

describe('a tap', () => {
  it('selects another detection, which later replies keep', () => {
    const subject = createSubject('dog', 0.4, 0.3)
    const candidateSubjects = [subject, createSubject('person', 0.4, 0.75)]
    const coach = startWithAnalysis({ subject, candidateSubjects })
    coach.tapPreview({ x: 0.75, y: 0.5 }, 5_000)
    expect(selectSubject(coach.state).label).toBe('person')
  })

  it('keeps the subject and the tip when it misses the target', () => {
    const coach = startCoach(BLURRED)
    coach.tapPreview({ x: 0.5, y: 0.02 }, 3_000)
    expect(coach.banners).toMatchObject([{ text: 'Tap your dog to make it sharp.' }])
  })
})
