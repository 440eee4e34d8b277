import { describe, expect, it } from 'vitest'
import { SCENE_TYPES } from '../../../src/coaching/scene-analysis'
import { createPortrait, createReply } from '../../fixtures/scene-fixtures'
import { DARK_CUE, startCoach } from './coach-harness'

const READY_TEXT = 'Sharp and well lit. Go ahead.'
const createPortraitReply = (yawDegrees: number) => createReply(createPortrait({ yawDegrees }))

describe('a pose cue', () => {
  it('reports progress and confirms from the replies, and no second pose cue follows', () => {
    const coach = startCoach({ reply: createPortraitReply(45) })
    for (const yawDegrees of [25, 5, 5]) {
      coach.reply = createReply(createPortrait({ yawDegrees, pitchDegrees: -25 }))
      coach.advanceTime(1_500)
    }
    expect(coach.spokenTexts).toEqual([
      'Turn your face a little to your left.',
      'A smidge more to your left.',
      'That’s it. Hold it there.',
      READY_TEXT,
    ])
  })

  it('is not confirmed when the face turns out of sight', () => {
    const coach = startCoach({ reply: createPortraitReply(45) })
    coach.reply = createReply({ ...createPortrait(), faces: [] })
    coach.advanceTime(3_000)
    expect(coach.bannerTexts.slice(2)).toEqual([READY_TEXT])
  })

  it('is reworded once and dropped without a caveat', () => {
    expect(startCoach({ reply: createPortraitReply(-45) }, 11_000).spokenTexts).toEqual([
      'Turn your face a little to your right.',
      'Look to your right, toward the camera.',
      READY_TEXT,
    ])
  })

  it('asks the photographer to get down to a pet, and confirms it from gravity', () => {
    const coach = startCoach({}, 0)
    coach.holdPhone({ pitchDegrees: -45 }, 1_000)
    coach.holdPhone({ pitchDegrees: -10 }, 250)
    expect(coach.spokenTexts).toEqual([
      'Get down to eye level with your dog.',
      'That’s it. Eye to eye.',
    ])
  })
})

describe('a style tip', () => {
  it('is spoken once, between the last confirmation and the verdict', () => {
    const coach = startCoach({ hasStyleCue: true, cues: [DARK_CUE] })
    coach.changeCamera({ exposureBiasEv: 1.2 })
    coach.advanceTime(30_000, [])
    expect(coach.spokenTexts.slice(1)).toEqual([
      'That’s it.',
      expect.stringContaining('your dog'),
      READY_TEXT,
    ])
  })

  it('delays the verdict of a clean session by 3 s, or until it has been spoken', () => {
    expect(startCoach({ hasStyleCue: true }, 3_500).banner?.phase).toBe('ready')
    const slowCoach = startCoach({ hasStyleCue: true, speechDurationMs: 4_500 }, 4_500)
    expect(slowCoach.banner?.cueId).toBe('style_pet')
  })

  it('yields to a fault and does not return', () => {
    const coach = startCoach({ hasStyleCue: true })
    coach.advanceTime(500, [DARK_CUE])
    expect(coach.banner?.cueId).toBe('underexposure')
    coach.advanceTime(10_000, [])
    expect(coach.spokenTexts.filter((text) => text.includes('your dog'))).toHaveLength(1)
  })

  it.each(SCENE_TYPES)('differs in four sessions of a %s scene', (sceneType) => {
    const reply = createReply({ sceneType, subject: null })
    const coach = startCoach({ hasStyleCue: true, reply })
    for (const sessionId of ['second', 'third', 'fourth']) {
      coach.dispatchEvent({ type: 'end_requested', endReason: 'captured' })
      coach.startSession(sessionId)
      coach.advanceTime(1_000)
      expect(coach.banner?.cueId).toBe(`style_${sceneType}`)
    }
    expect(new Set(coach.spokenTexts).size).toBe(4)
  })

  it('is the server’s text, which later replies do not replace', () => {
    const createStyleReply = (text: string) => ({
      ...createReply(),
      tip: { kind: 'composition', cueId: 'style_pet', text } as const,
    })
    const coach = startCoach({ hasStyleCue: true, reply: createStyleReply('First.') })
    coach.reply = createStyleReply('Second.')
    coach.advanceTime(10_000)
    expect(coach.spokenTexts).toEqual(['First.', READY_TEXT])
  })

  it.each([
    ['before', 1_000, 2],
    ['after', 5_000, 4],
  ])('for a new scene %s the verdict', (_name, durationMs, expectedTextCount) => {
    const coach = startCoach({ hasStyleCue: true }, durationMs)
    coach.reply = createReply({ sceneType: 'landscape', subject: null })
    coach.advanceTime(20_000)
    expect(coach.spokenTexts).toHaveLength(expectedTextCount)
  })
})
