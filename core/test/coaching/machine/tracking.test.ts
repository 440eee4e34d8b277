import { describe, expect, it } from 'vitest'
import { selectSceneType, selectSubject } from '../../../src/coaching/machine/selectors'
import type { SceneAnalysis } from '../../../src/coaching/scene-analysis'
import { getRectCenter } from '../../../src/geometry/rect'
import { createReply, createSubject } from '../../fixtures/scene-fixtures'
import { DEFOCUS_CUE, startCoach, type CoachHarness } from './coach-harness'

function receiveReply(coach: CoachHarness, overrides: Partial<SceneAnalysis>) {
  coach.reply = createReply(overrides)
  coach.advanceTime(1_500)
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
    const coach = startCoach({ reply: createReply({ sceneConfidence: 0.5 }) })
    const sceneTypes = (['person', 'pet', 'pet', 'person', 'pet'] as const).map((sceneType) => {
      receiveReply(coach, { sceneType, sceneConfidence: sceneType === 'pet' ? 0.5 : 0.8 })
      return selectSceneType(coach.state)
    })
    expect(new Set(sceneTypes)).toEqual(new Set(['person']))
  })

  it('replaces an uncertain guess at once', () => {
    const coach = startCoach({ reply: createReply({ sceneType: 'night', sceneConfidence: 0.4 }) })
    receiveReply(coach, { sceneType: 'pet' })
    expect(selectSceneType(coach.state)).toBe('pet')
  })

  it('stays, with the subject, through four unrecognisable frames', () => {
    const coach = startCoach()
    coach.reply = createReply({ sceneType: 'other', sceneConfidence: 0, subject: null })
    coach.advanceTime(6_000)
    expect([selectSceneType(coach.state), selectSubject(coach.state)?.label]).toEqual([
      'pet',
      'dog',
    ])
    coach.advanceTime(3_000)
    expect([selectSceneType(coach.state), selectSubject(coach.state)]).toEqual(['other', null])
  })

  it.each([
    ['a flip', (coach: CoachHarness) => coach.changeCamera({ lens: 'front' })],
    ['a 50° pan', (coach: CoachHarness) => coach.rotatePhone(Array(7).fill(1), { x: 0.1, y: 0 })],
    ['an unrelated picture', (coach: CoachHarness) => coach.shiftImage(null)],
    ['30 s have passed', (coach: CoachHarness) => coach.advanceTime(30_000)],
  ])('outlasts the session until %s', (_name, invalidateScene) => {
    const coach = startCoach()
    coach.dispatchEvent({ type: 'end_requested', endReason: 'captured' })
    coach.rotatePhone([0.5, 0.5], { x: 0.05, y: 0 })
    expect(selectSceneType(coach.state)).toBe('pet')
    invalidateScene(coach)
    expect(selectSceneType(coach.state)).toBeNull()
  })
})

describe('subject tracking', () => {
  it('follows zoom and crop, and confirms a zoom without another reply', () => {
    const coach = startCoach({ reply: createReply({ subject: createSubject('dog', 0.25, 0.55) }) })
    coach.reply = 'timeout'
    expect(coach.banner?.text).toBe('Spread two fingers to bring your dog closer.')
    const squareCrop = { widthFraction: 1, heightFraction: 0.75, rotationDegrees: 0 }
    coach.changeCamera({ zoomFactor: 2 }, squareCrop)
    expect(selectSubject(coach.state)?.box).toEqual({
      x: expect.closeTo(0.35),
      y: expect.closeTo(1 / 6),
      width: expect.closeTo(0.5),
      height: expect.closeTo(2 / 3),
    })
    coach.advanceTime(250)
    expect(coach.banner?.phase).toBe('resolved')
  })

  it('projects a reply from the zoom at which its frame was sent', () => {
    const coach = startCoach({ replyDelayMs: 1_000 }, 500)
    coach.changeCamera({ zoomFactor: 1.5 })
    coach.advanceTime(500)
    expect(selectSubject(coach.state)?.box.width).toBeCloseTo(0.9)
  })

  it('survives one missed detection, and does not confirm the cue of a lost subject', () => {
    const coach = startCoach({ reply: createReply({ subject: createSubject('dog', 0.2) }) })
    receiveReply(coach, { subject: null })
    expect(coach.banner?.cueId).toBe('zoom_in')
    receiveReply(coach, { subject: null })
    expect(selectSubject(coach.state)).toBeNull()
    expect(coach.bannerTexts.join()).not.toMatch(/That’s it/)
  })

  it('does not confirm a zoom when only the detected size changed', () => {
    const coach = startCoach({ reply: createReply({ subject: createSubject('dog', 0.2) }) })
    receiveReply(coach, { subject: createSubject('dog', 0.6) })
    expect(coach.bannerTexts.slice(2)).toEqual(['Sharp and well lit. Go ahead.'])
  })

  it('keeps a dog that is still in view when one reply prefers its owner', () => {
    const coach = startCoach()
    const subject = createSubject('person', 0.4, 0.8)
    receiveReply(coach, {
      sceneType: 'person',
      subject,
      candidateSubjects: [subject, createSubject('dog')],
    })
    expect(selectSubject(coach.state)?.label).toBe('dog')
  })

  it('keeps the species that most replies named', () => {
    const coach = startCoach({}, 2_500)
    receiveReply(coach, { subject: createSubject('cat') })
    expect(selectSubject(coach.state)?.label).toBe('dog')
  })

  it.each([
    ['person', 0.8],
    ['object', 0.45],
  ] as const)('doubts the doubled box of a still %s', (label, expectedHeight) => {
    const coach = startCoach({ reply: createReply({ subject: createSubject(label, 0.45) }) })
    receiveReply(coach, { subject: createSubject(label, 0.8) })
    expect(selectSubject(coach.state)?.box.height).toBeCloseTo(0.45)
    receiveReply(coach, { subject: createSubject(label, 0.8) })
    expect(selectSubject(coach.state)?.box.height).toBeCloseTo(expectedHeight)
  })

  it('remembers the size of a subject that zooming has cut off', () => {
    const coach = startCoach()
    coach.changeCamera({ zoomFactor: 3 })
    receiveReply(coach, { subject: createSubject('dog', 1) })
    expect(coach.banner?.correction).toEqual({ control: 'zoom', zoomFactor: expect.closeTo(1.3) })
  })

  it('measures speed from a shift but not from a change of size', () => {
    const coach = startCoach()
    receiveReply(coach, { subject: createSubject('dog', 0.6, 0.65) })
    expect(coach.state.scene.subjectTrack?.speedPerS).toBeCloseTo(0.1)
    receiveReply(coach, { subject: createSubject('dog', 0.4, 0.6) })
    expect(coach.state.scene.subjectTrack?.speedPerS).toBe(0)
  })
})

describe('a tap', () => {
  const dog = createSubject('dog', 0.4, 0.3)
  const analysis = { subject: dog, candidateSubjects: [dog, createSubject('person', 0.4, 0.75)] }
  const emptyPoint = { x: 0.5, y: 0.15 }

  it('selects another detection, which later replies keep', () => {
    const coach = startCoach({ reply: createReply(analysis) })
    coach.changeCamera({ focusPoint: { x: 0.75, y: 0.5 } })
    coach.advanceTime(5_000)
    expect(selectSubject(coach.state)?.label).toBe('person')
  })

  it('selects an undetected region, whose size raises no zoom cue', () => {
    const coach = startCoach({ reply: createReply(analysis) })
    coach.changeCamera({ focusPoint: emptyPoint })
    coach.advanceTime(5_000)
    expect(getRectCenter(selectSubject(coach.state)!.box).y).toBeCloseTo(emptyPoint.y)
    expect(coach.banner?.phase).toBe('ready')
  })

  it('keeps the subject when it misses the target that the coach asked for', () => {
    const coach = startCoach({ reply: createReply(analysis), cues: [DEFOCUS_CUE] })
    coach.changeCamera({ focusPoint: emptyPoint })
    coach.advanceTime(2_000)
    expect(coach.banner?.text).toBe('Tap your dog to make it sharp.')
  })
})
