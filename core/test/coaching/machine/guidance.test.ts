import { describe, expect, it } from 'vitest'
import { createReply } from '../../fixtures/scene-fixtures'
import {
  BRIGHT_CUE,
  createCue,
  createExposureCue,
  createTapCue,
  DARK_CUE,
  DEFOCUS_CUE,
  FRAME_CENTER,
  startCoach,
} from './coach-harness'

describe('a followed cue', () => {
  it('takes a dark, soft dog through one correction at a time', () => {
    const coach = startCoach({ cues: [DARK_CUE, DEFOCUS_CUE] })
    expect(coach.banner).toMatchObject({ label: 'Brightness', correction: DARK_CUE.correction })
    for (const exposureBiasEv of [0.3, 0.6, 0.9]) {
      coach.changeCamera({ exposureBiasEv })
      coach.advanceTime(1_000)
    }
    coach.changeCamera({ exposureBiasEv: 1.2 })
    coach.advanceTime(2_000, [DEFOCUS_CUE])
    coach.changeCamera({ focusPoint: FRAME_CENTER })
    coach.advanceTime(10_000, [])

    const expectedTexts = [
      'Too dark. Slide up to brighten.',
      'Keep going.',
      'A smidge more.',
      'Almost there. A smidge more.',
      'That’s it. Now tap your dog to make it sharp.',
      'That’s it. Nice and sharp.',
      'Sharp and well lit. Go ahead.',
    ]
    expect(coach.spokenTexts).toEqual(expectedTexts)
    expect(coach.bannerTexts.slice(1)).toEqual(expectedTexts)
    const patterns = coach.listEffects('play_haptic').map(({ pattern }) => pattern)
    expect(patterns).toEqual(['selection', 'selection', 'success'])
  })

  it('confirms Fix it within 400 ms, even if the picture lags the control', () => {
    const coach = startCoach({ cues: [DARK_CUE] })
    coach.changeCamera({ exposureBiasEv: 1.2 })
    coach.advanceTime(125, [createExposureCue('underexposure', 2)])
    expect(coach.banner).toMatchObject({ phase: 'active', correction: DARK_CUE.correction })
    coach.advanceTime(250, [])
    expect(coach.banner?.phase).toBe('resolved')
  })

  it('reports an overshoot and does not confirm it', () => {
    const coach = startCoach({ cues: [DARK_CUE] })
    coach.changeCamera({ exposureBiasEv: 2 })
    coach.advanceTime(500, [BRIGHT_CUE])
    expect(coach.banner).toMatchObject({ phase: 'overshot', cueId: 'overexposure' })
    expect(coach.bannerTexts).not.toContain('That’s it.')
  })

  it('corrects a drag in the wrong direction', () => {
    const coach = startCoach({ cues: [DARK_CUE] })
    coach.changeCamera({ exposureBiasEv: -0.5 })
    coach.advanceTime(500)
    expect(coach.banner?.text).toBe('Other way. Slide up.')
    coach.changeCamera({ exposureBiasEv: -0.2 })
    coach.advanceTime(500)
    expect(coach.banner?.phase).toBe('improving')
  })

  it('does not confirm a cue that a worse fault hides', () => {
    const coach = startCoach({ cues: [DEFOCUS_CUE] })
    coach.advanceTime(1_000, [createCue('lens_occlusion')])
    expect(coach.banner?.cueId).toBe('lens_occlusion')
    expect(coach.listEffects('play_haptic')).toEqual([])
  })

  it('coaches excessive zoom before brightness and focus', () => {
    const coach = startCoach({ reply: createReply({ subject: null }) })
    coach.changeCamera({ zoomFactor: 6 })
    coach.advanceTime(1_000, [DARK_CUE, DEFOCUS_CUE])
    expect(coach.banner?.cueId).toBe('zoom_excessive')
  })

  it('asks for one step at night', () => {
    const reply = createReply({ sceneType: 'night', subject: null })
    const coach = startCoach({ cues: [DARK_CUE], reply })
    coach.changeCamera({ exposureBiasEv: 0.3 })
    coach.advanceTime(20_000)
    expect(coach.spokenTexts).toEqual([
      'It’s dark out. Slide up just a smidge.',
      'That’s enough for night.',
      'Sharp and steady. Go ahead.',
    ])
  })
})

describe('a cue that is not corrected', () => {
  it('is reworded once, dismissed, and named in the verdict until it clears', () => {
    const coach = startCoach({ cues: [DARK_CUE] }, 40_000)
    coach.advanceTime(2_000, [])
    expect(coach.spokenTexts).toEqual([
      'Too dark. Slide up to brighten.',
      'Put a finger on the picture and drag up.',
      'Still dark. Shoot if you need to.',
      'Sharp and well lit. Go ahead.',
    ])
  })

  it('never calls a covered lens ready', () => {
    const coach = startCoach({ cues: [createCue('lens_occlusion')] }, 60_000)
    expect(coach.banner?.cueId).toBe('lens_occlusion')
    expect(coach.spokenTexts).toHaveLength(2)
  })

  it.each([
    ['is at its limit', 2],
    ['has no effect', 1.6],
  ])('asks for more light when the control %s', (_name, exposureBiasEv) => {
    const coach = startCoach({ cues: [createExposureCue('underexposure', 2)] })
    coach.changeCamera({ exposureBiasEv })
    coach.advanceTime(1_000)
    expect(coach.banner).toMatchObject({ cueId: 'low_light', correction: null })
    expect(coach.bannerTexts).not.toContain('That’s it.')
  })

  it('asks the user to turn when a tap does not clear backlight', () => {
    const coach = startCoach({ cues: [createTapCue('backlight')] })
    coach.changeCamera({ focusPoint: FRAME_CENTER })
    coach.advanceTime(2_000)
    expect(coach.banner?.text).toBe('Turn so the light falls on your dog.')
  })

  it('gives the full instruction when backlight moves from a tap to a slide', () => {
    const coach = startCoach({ cues: [createTapCue('backlight')] })
    coach.changeCamera({ focusPoint: FRAME_CENTER })
    coach.advanceTime(1_000, [createExposureCue('backlight', 1)])
    expect(coach.banner?.text).toBe('Slide up to bring your dog out of shadow.')
  })

  it('does not hold up other cues while it waits for more light', () => {
    const coach = startCoach({ cues: [createExposureCue('underexposure', 2), DEFOCUS_CUE] })
    coach.changeCamera({ exposureBiasEv: 2 })
    coach.advanceTime(5_000)
    expect(coach.spokenTexts.slice(1)).toEqual([
      'Turn on a light, or move near a window.',
      'Tap your dog to make it sharp.',
    ])
  })

  it('is reworded although the user keeps using another control', () => {
    const coach = startCoach({ cues: [DARK_CUE] })
    for (let tapIndex = 0; tapIndex < 9; tapIndex++) {
      coach.changeCamera({ focusPoint: { x: 0.5 + tapIndex / 100, y: 0.5 } })
      coach.advanceTime(1_000)
    }
    expect(coach.banner?.text).toBe('Put a finger on the picture and drag up.')
  })

  it('does not ask again for a tap that had no effect', () => {
    const coach = startCoach({ cues: [DEFOCUS_CUE] })
    coach.changeCamera({ focusPoint: FRAME_CENTER })
    coach.advanceTime(4_000)
    expect(coach.banner?.text).toMatch(/Still blurry/)
  })

  it('comes back, aloud, when the user asks for a tip', () => {
    const coach = startCoach({ cues: [DARK_CUE] }, 20_000)
    coach.dispatchEvent({ type: 'tip_requested' })
    coach.advanceTime(2_000)
    expect(coach.spokenTexts.slice(-2)).toEqual([
      'Let me have a look…',
      'Too dark. Slide up to brighten.',
    ])
  })
})

describe('stability', () => {
  it('ignores a condition that holds for less than 300 ms', () => {
    const coach = startCoach()
    for (let cycleIndex = 0; cycleIndex < 20; cycleIndex++) {
      coach.advanceTime(250, [DEFOCUS_CUE])
      coach.advanceTime(125, [])
    }
    expect(coach.bannerTexts.slice(1)).toEqual(['Sharp and well lit. Go ahead.'])
  })

  it('does not confirm on one clear measurement', () => {
    const coach = startCoach({ cues: [DEFOCUS_CUE] })
    coach.advanceTime(125, [])
    coach.advanceTime(1_000, [DEFOCUS_CUE])
    expect(coach.bannerTexts.slice(1)).toEqual(['Tap your dog to make it sharp.'])
  })

  it('reverses direction at most twice between opposite cues', () => {
    const coach = startCoach({ cues: [DARK_CUE] })
    let gestureCount = 0
    for (; coach.banner?.correction && gestureCount < 10; gestureCount++) {
      const isDark = coach.banner.cueId === 'underexposure'
      coach.changeCamera({ exposureBiasEv: isDark ? 1 : 0 })
      coach.advanceTime(1_500, [isDark ? BRIGHT_CUE : DARK_CUE])
    }
    expect(gestureCount).toBe(3)
    expect(coach.banner?.text).toMatch(/Still too bright/)
  })

  it('settles for one step when the frame is both too bright and too dark', () => {
    const coach = startCoach({ cues: [BRIGHT_CUE, DARK_CUE] })
    coach.changeCamera({ exposureBiasEv: -0.3 })
    coach.advanceTime(20_000)
    expect(coach.spokenTexts).toEqual([
      'Too bright. Slide down to dim it.',
      'That’s a good balance.',
      'Still too bright. Shoot if you need to.',
    ])
  })

  it.each([
    ['accepts a bright background', createCue('overexposure'), 'ready'],
    ['dims a clipped subject', BRIGHT_CUE, 'active'],
  ])('%s after a tap for backlight', (_name, remainingCue, expectedPhase) => {
    const coach = startCoach({ cues: [createTapCue('backlight'), BRIGHT_CUE] })
    coach.changeCamera({ focusPoint: FRAME_CENTER })
    coach.advanceTime(5_000, [remainingCue])
    expect(coach.banner?.phase).toBe(expectedPhase)
  })

  it('drops a cue that keeps coming and going', () => {
    const coach = startCoach()
    for (let cycleIndex = 0; cycleIndex < 10; cycleIndex++) {
      coach.advanceTime(1_000, [createCue('camera_shake')])
      coach.advanceTime(4_000, [])
    }
    expect(coach.spokenTexts.filter((text) => text.startsWith('Hold still'))).toHaveLength(4)
  })
})

describe('the first tip', () => {
  it('is the verdict within 500 ms on a good picture, whatever the server measured', () => {
    expect(startCoach({}, 500).banner).toMatchObject({ phase: 'ready', cueId: 'capture_ready' })
  })

  it('comes from the device within 1 s when the reply is slow', () => {
    const coach = startCoach({ cues: [DARK_CUE], replyDelayMs: 3_000 }, 875)
    expect(coach.banner?.cueId).toBe('underexposure')
  })

  it('is the server’s text for a cue that the device does not measure', () => {
    const tip = { kind: 'composition', cueId: 'capture_ready', text: 'Lovely.' } as const
    expect(startCoach({ reply: { ...createReply(), tip } }).spokenTexts).toEqual(['Lovely.'])
  })

  it('gives no direction for a blank wall', () => {
    const coach = startCoach({ isFeatureless: true, reply: createReply({ subject: null }) })
    expect(coach.banner).toMatchObject({ cueId: 'no_subject', correction: null })
    expect(coach.listEffects('play_haptic')).toEqual([])
  })
})
