import { describe, expect, it } from 'vitest'
import { startCoach } from './coach-harness'

const LEVEL_TEXT = 'The horizon is level and the view is sharp. Go ahead.'

const createHorizon = (angleDegrees: number) => ({
  horizon: { angleDegrees, centerY: 0.33, confidence: 0.9 },
})
const listReadyTexts = (coach) =>
  coach.banners.filter(({ phase }) => phase === 'ready').map(({ text }) => text)

describe('the praise in a verdict', () => {
  it('differs in the next session on the same picture, whatever the server replies', () => {
    const tip = { cueId: 'capture_ready', text: 'From the server.' } as const
    const coach = startCoach(
      {},
      { durationMs: 5_000, replyFields: { tip }, analysisOverrides: createHorizon(0) }
    )
    coach.dispatchEvent({ type: 'end_requested', endReason: 'captured' })
    coach.startSession('session-2')
    coach.advanceTime(5_000)
    expect(listReadyTexts(coach)).toEqual([LEVEL_TEXT, expect.stringMatching(/Go ahead\.$/)])
  })

  it('is withdrawn once, without speech or a haptic, when it stops being true', () => {
    const coach = startCoach({}, { durationMs: 5_000, analysisOverrides: createHorizon(0) })
    expect(coach.spokenTips).toEqual([LEVEL_TEXT])
    for (const angleDegrees of [3, 0, 3, 0]) {
      coach.analysisOverrides = createHorizon(angleDegrees)
      coach.advanceTime(3_000)
    }
    expect(listReadyTexts(coach)).toEqual([
      LEVEL_TEXT,
      'Focus, brightness and framing all look right. Go ahead.',
    ])
    expect(coach.spokenTips).toEqual([])
    expect(coach.listEffects('play_haptic')).toHaveLength(1)
  })

  it('keeps its subject’s name when a reply changes the label', () => {
    const coach = startCoach({}, { durationMs: 5_000, photo: 'person' })
    const { text } = coach.banner
    expect(text).toMatch(/They’re|their face/)
    const { subject } = coach.state.scene.subjectTrack
    coach.state.scene.subjectTrack.subject = { ...subject, label: 'group' }
    expect(coach.banner.text).toBe(text)
  })

  it('is not replaced by an idea that is raised later', () => {
    const coach = startCoach({}, { durationMs: 5_000 })
    coach.replyFields = { tip: { cueId: 'style_pet', text: 'An idea.' } }
    coach.advanceTime(5_000)
    expect(coach.banners).toMatchObject([{ phase: 'ready' }])
  })

  it('follows a general idea after tip_requested', () => {
    const coach = startCoach({}, { durationMs: 5_000 })
    coach.banners = []
    coach.dispatchEvent({ type: 'tip_requested' })
    coach.advanceTime(7_000)
    expect(coach.banners).toMatchObject([
      { cueId: 'style_pet', text: 'Make a funny noise as you shoot, for a curious look.' },
      { phase: 'ready' },
    ])
  })
})
