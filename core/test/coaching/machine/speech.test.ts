import { describe, expect, it } from 'vitest'
import { BRIGHT_CUE, CoachHarness, DARK_CUE, DEFOCUS_CUE, startCoach } from './coach-harness'

describe('speech', () => {
  it('skips a tip that became obsolete during the previous utterance', () => {
    const coach = startCoach({ cues: [DARK_CUE, DEFOCUS_CUE], speechDurationMs: 2_500 })
    coach.changeCamera({ exposureBiasEv: 0.5 })
    coach.advanceTime(500)
    expect(coach.banner?.text).toBe('A smidge more.')
    coach.changeCamera({ exposureBiasEv: 1.2 })
    coach.advanceTime(5_000, [DEFOCUS_CUE])
    expect(coach.spokenTexts).toEqual([
      'Too dark. Slide up to brighten.',
      'That’s it. Now tap your dog to make it sharp.',
    ])
  })

  it('drops a waiting confirmation when the user then overshoots', () => {
    const coach = startCoach({ cues: [DARK_CUE], speechDurationMs: 2_000 })
    coach.changeCamera({ exposureBiasEv: 1.2 })
    coach.advanceTime(375, [])
    expect(coach.banner?.phase).toBe('resolved')
    coach.changeCamera({ exposureBiasEv: 2 })
    coach.advanceTime(3_000, [BRIGHT_CUE])
    expect(coach.spokenTexts.slice(1)).toEqual(['Too far. Slide back down a smidge.'])
  })

  it('stops an utterance that never reports its end, then continues', () => {
    const coach = startCoach({ cues: [DARK_CUE], speechDurationMs: Infinity })
    coach.advanceTime(5_000, [DEFOCUS_CUE])
    const types = coach.effects.map(({ type }) => type).filter((type) => /spe(ak|ech)/.test(type))
    expect(types).toEqual(['speak_text', 'stop_speech', 'speak_text'])
  })

  it('ignores the end of an earlier utterance', () => {
    const coach = startCoach({ cues: [DARK_CUE], speechDurationMs: Infinity })
    coach.dispatchEvent({ type: 'speech_finished', utteranceId: 0 })
    coach.advanceTime(2_000, [DEFOCUS_CUE])
    expect(coach.spokenTexts).toHaveLength(1)
  })

  it('stops when the voice is switched off, and keeps the text', () => {
    const coach = startCoach({ cues: [DARK_CUE], speechDurationMs: 2_000 })
    coach.changePreferences({ isVoiceEnabled: false })
    coach.advanceTime(3_000, [DEFOCUS_CUE])
    expect(coach.listEffects('stop_speech')).toMatchObject([{ timeMs: 1_000 }])
    expect(coach.spokenTexts).toHaveLength(1)
    expect(coach.banner?.cueId).toBe('subject_defocus')
  })

  it('announces the control’s name instead of speaking a gesture to a screen reader', () => {
    const coach = new CoachHarness()
    coach.changePreferences({ isScreenReaderEnabled: true })
    coach.startSession()
    coach.advanceTime(1_000, [DARK_CUE])
    expect(coach.spokenTexts).toEqual([])
    expect(coach.listEffects('announce_text')).toMatchObject([
      { text: 'Too dark. Turn the Brightness control up.' },
    ])
  })

  it('announces an advisory and a weak connection once each', () => {
    const coach = new CoachHarness()
    coach.changePreferences({ isScreenReaderEnabled: true })
    coach.advanceTime(10_000, [DARK_CUE])
    coach.startSession()
    coach.advanceTime(1_000, [])
    coach.reply = 'failure'
    coach.advanceTime(30_000)
    const texts = coach.listEffects('announce_text').map(({ text }) => text)
    expect(texts.filter((text) => /Very dark|Weak connection/.test(text))).toHaveLength(2)
  })
})
