import { describe, expect, it } from 'vitest'
import { selectCueContext } from '../../../src/coaching/machine/selectors'
import { BLURRED, DARK, DISTANT, startCoach, UNRECOGNIZED_SCENE } from './coach-harness'

const STYLE_TIP = { cueId: 'style_pet', text: 'An idea.' } as const

describe('ready', () => {
  it('is shown once for a frame without faults, regardless of the reply’s cue', () => {
    const coach = startCoach({}, { durationMs: 30_000 })
    expect(coach.history).toEqual(['ready'])
    expect(coach.listEffects('play_haptic')).toMatchObject([{ pattern: 'success' }])
  })

  it('is withheld when no reply recognizes the scene', () => {
    const coach = startCoach({}, { analysisOverrides: UNRECOGNIZED_SCENE, durationMs: 5_000 })
    expect(coach.banners).toMatchObject([
      { phase: 'unresolved', text: 'I can’t check the framing. Shoot if you need to.' },
    ])
  })

  it('is withdrawn for a new scene while the server is unreachable', () => {
    const coach = startCoach({}, { durationMs: 5_000 })
    coach.dispatchEvent({ type: 'network_changed', isOnline: false })
    coach.photo = 'person'
    coach.advanceTime(125)
    expect(coach.banner.phase).not.toBe('ready')
    coach.advanceTime(40_000)
    expect(coach.history.filter((entry) => entry === 'ready')).toHaveLength(1)
  })

  it('is never shown for a covered lens', () => {
    const { history } = startCoach({ isLensCovered: true }, { durationMs: 60_000 })
    expect(history).toEqual(['lens_occlusion:active', 'lens_occlusion:active'])
  })
})

describe('an ignored fault', () => {
  it('is reworded once and dismissed, and each one is named until it clears', () => {
    const coach = startCoach({ ...DARK, ...BLURRED }, { durationMs: 36_000 })
    coach.changeOptics({ lightErrorEv: 0 }, 3_000)
    expect(coach.banners.filter(({ phase }) => phase !== 'active')).toMatchObject([
      { phase: 'unresolved', text: 'Still dark and blurry. Shoot if you need to.' },
      { phase: 'unresolved', text: 'Still blurry. Shoot if you need to.' },
    ])
    expect(coach.listEffects('play_haptic')).toEqual([])
    coach.changeOptics({ defocusSigmaPx: 0 }, 6_000)
    expect(coach.banner.phase).toBe('ready')
  })

  it('replaces ready when it returns, and is not spoken a second time', () => {
    const coach = startCoach({ rollDegrees: 8 }, { durationMs: 21_000 })
    for (let cycleIndex = 0; cycleIndex < 2; cycleIndex++) {
      coach.changeOptics({ rollDegrees: 0 }, 6_000)
      expect(coach.banner.phase).toBe('ready')
      coach.changeOptics({ rollDegrees: 8 }, 500)
    }
    expect([coach.banner.phase, coach.spokenTips]).toEqual(['unresolved', []])
  })

  it.each([
    ['recognized', {}],
    ['unrecognized', UNRECOGNIZED_SCENE],
  ])('is coached again for the next %s subject', (_name, analysisOverrides) => {
    const coach = startCoach(BLURRED, { analysisOverrides, durationMs: 21_000 })
    expect(coach.banner.phase).toBe('unresolved')
    coach.photo = 'person'
    coach.advanceTime(2_000)
    expect(coach.banner).toMatchObject({ cueId: 'subject_defocus', phase: 'active' })
  })

  it('is coached again on tip_requested', () => {
    const coach = startCoach(DARK, { durationMs: 21_000 })
    coach.dispatchEvent({ type: 'tip_requested' })
    expect(coach.spokenTips).toEqual(['Let me have a look…'])
    coach.advanceTime(2_000)
    expect(coach.banner.cueId).toBe('underexposure')
    expect(selectCueContext(coach.state).isTipRequested).toBe(true)
  })

  it('stays on screen after a tap on no detection', () => {
    const coach = startCoach(DISTANT)
    coach.tapPreview({ x: 0.5, y: 0.1 }, 5_000)
    expect(coach.history).toEqual(['zoom_in:active'])
  })
})

describe('a style tip', () => {
  const replyFields = { tip: STYLE_TIP }

  it('is shown once, between the last confirmation and the verdict', () => {
    const coach = startCoach(BLURRED, { replyFields })
    coach.followMarker(30_000)
    expect(coach.banners.slice(1)).toMatchObject([
      { phase: 'resolved' },
      STYLE_TIP,
      { phase: 'ready' },
    ])
  })

  it('is withheld while a dismissed fault remains', () => {
    const coach = startCoach(BLURRED, { replyFields, durationMs: 21_000 })
    expect(coach.banners.map(({ cueId }) => cueId)).not.toContain('style_pet')
  })

  it('stays for REMARK_DISPLAY_MS, and then until speech ends', () => {
    expect(startCoach({}, { replyFields, durationMs: 3_625 }).banner.phase).toBe('ready')
    const coach = startCoach({}, { replyFields })
    coach.dispatchEvent({ type: 'speech_changed', isSpeaking: true })
    coach.advanceTime(4_000)
    expect(coach.banner).toMatchObject(STYLE_TIP)
  })

  it('enters tipHistory, and its server text is not repeated in the next session', () => {
    const coach = startCoach({}, { replyFields })
    coach.dispatchEvent({ type: 'end_requested', endReason: 'captured' })
    coach.banners = []
    coach.startSession('session-2')
    coach.advanceTime(5_000)
    expect(coach.banners.map(({ text }) => text)).not.toContain(STYLE_TIP.text)
    expect(selectCueContext(coach.state).tipHistory[0].id).toBe('style_pet')
  })
})

describe('a background tip', () => {
  it('is given once, below a ready verdict and without a correction', () => {
    const coach = startCoach({ backlightEv: 2.5 })
    coach.followMarker(5_500)
    const { text, noteText, ...view } = coach.banner
    expect(view).toMatchObject({ phase: 'ready', correction: null })
    expect(noteText).toMatch(/^The background is bright/)
    expect(coach.spokenTips).toEqual([text, noteText])
    coach.advanceTime(8_000)
    expect(coach.banner).toMatchObject({ phase: 'ready', noteText: null })
  })
})

describe('a reply from a newer server', () => {
  it('shows the text of an unknown cue after the device’s own faults, without ready', () => {
    const coach = startCoach(BLURRED, { replyFields: { tip: { cueId: null, text: 'Wipe it.' } } })
    coach.followMarker(5_000)
    expect(coach.banners.slice(2)).toMatchObject([{ phase: 'active', text: 'Wipe it.' }])
    expect(coach.spokenTips).toEqual(['Wipe it.'])
  })

  it('uses the server’s text for an unknown subject label, and keeps the marker', () => {
    const tip = { cueId: 'subject_defocus', text: 'Tap your horse.' } as const
    const coach = startCoach(BLURRED, { replyFields: { tip, hasUnknownLabel: true } })
    expect(coach.banner).toMatchObject({ ...tip, correction: { control: 'focus' } })
  })
})
