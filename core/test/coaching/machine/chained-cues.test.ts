import { describe, expect, it } from 'vitest'
import { createReply, createSubject } from '../../fixtures/scene-fixtures'
import {
  BRIGHT_CUE,
  CoachHarness,
  createCue,
  DARK_CUE,
  DEFOCUS_CUE,
  FRAME_CENTER,
  startCoach,
} from './coach-harness'

function correctBrightness() {
  const coach = startCoach({ cues: [DARK_CUE, DEFOCUS_CUE] })
  coach.changeCamera({ exposureBiasEv: 1.2 })
  coach.advanceTime(250, [DEFOCUS_CUE])
  return coach
}

describe('a correction with another one due', () => {
  it('confirms the first and shows the next marker at once', () => {
    const coach = correctBrightness()
    const view = {
      text: 'That’s it. Now tap your dog to make it sharp.',
      correction: DEFOCUS_CUE.correction,
    }
    expect(coach.banner).toMatchObject({ ...view, label: 'Brightness', phase: 'resolved' })
    expect(coach.listEffects('play_haptic')).toMatchObject([{ pattern: 'selection' }])
    coach.advanceTime(625)
    expect(coach.banner).toMatchObject({ ...view, label: 'Focus', phase: 'active' })
  })

  it('reports an overshoot of the confirmed gesture', () => {
    const coach = correctBrightness()
    coach.changeCamera({ exposureBiasEv: 2 })
    coach.advanceTime(500, [BRIGHT_CUE, DEFOCUS_CUE])
    expect(coach.banner?.text).toBe('Too far. Slide back down a smidge.')
  })
})

describe('a tap that does not sharpen the picture', () => {
  it('is answered without a confirmation', () => {
    const coach = startCoach({ cues: [DEFOCUS_CUE] })
    coach.changeCamera({ focusPoint: FRAME_CENTER })
    coach.advanceTime(5_000)
    expect(coach.spokenTexts.slice(1)).toEqual([
      'That’s as sharp as it gets.',
      'Still blurry. Shoot if you need to.',
    ])
  })
})

describe('the order of corrections in a dark picture', () => {
  it.each([
    ['underexposure', 1, null, [DARK_CUE, DEFOCUS_CUE]],
    ['subject_defocus', 2, null, [DARK_CUE, DEFOCUS_CUE]],
    ['zoom_out', 2, createSubject('dog', 1), [DARK_CUE]],
  ])('starts with %s at %i×', (expectedCueId, zoomFactor, subject, cues) => {
    const coach = Object.assign(new CoachHarness(), { reply: createReply({ subject }) })
    coach.changeCamera({ zoomFactor })
    coach.startSession()
    coach.advanceTime(1_000, cues)
    expect(coach.banner?.cueId).toBe(expectedCueId)
  })
})

describe('overexposure that no control can correct', () => {
  it('is stated once and then becomes a caveat', () => {
    const coach = startCoach({ cues: [createCue('overexposure')] }, 4_000)
    expect(coach.spokenTexts).toEqual([
      'Too bright here. Turn away from the light.',
      'Still too bright. Shoot if you need to.',
    ])
  })
})

describe('a frame that is too blurred to recognise', () => {
  it('is followed by the first sharp frame instead of another blurred one', () => {
    const reply = createReply()
    Object.assign(reply.sceneAnalysis, { sceneType: 'other', sceneConfidence: 0, subject: null })
    const coach = startCoach({ cues: [DEFOCUS_CUE], reply }, 1_750)
    coach.changeCamera({ focusPoint: FRAME_CENTER })
    coach.advanceTime(500, [])
    expect(coach.listEffects('send_frame').map(({ timeMs }) => timeMs)).toEqual([0, 2_000])
  })
})
