import { describe, expect, it } from 'vitest'
import { selectSubject } from '../../../src/coaching/machine/selectors'
import { createReply, createSubject } from '../../fixtures/scene-fixtures'
import { createCue, startCoach } from './coach-harness'

const READY_TEXT = 'Sharp and well lit. Go ahead.'
const createDogReply = (x: number, size = 0.4) =>
  createReply({ subject: createSubject('dog', size, x) })
const shiftRight = (x: number) => ({ x, y: 0 })

/** The dog is 0.12 left of its target, and no further reply arrives. */
function startWithMisplacedDog() {
  return Object.assign(startCoach({ reply: createDogReply(0.216) }), { reply: 'timeout' })
}

describe('a move cue', () => {
  it('reports progress and confirms from the tracked picture, without a reply', () => {
    const coach = startWithMisplacedDog()
    expect(coach.banner).toMatchObject({ cueId: 'move_left', correction: null })
    coach.shiftImage(shiftRight(0.05))
    coach.advanceTime(1_000)
    expect(coach.banner?.guide).toMatchObject({
      subjectPoint: { x: expect.closeTo(0.266) },
      targetPoint: { x: expect.closeTo(1 / 3) },
    })
    coach.shiftImage(shiftRight(0.05))
    coach.advanceTime(250)
    expect(coach.spokenTexts).toEqual([
      'Move the phone a little to the left.',
      'A smidge more to the left.',
      'That’s it. Nicely framed.',
    ])
  })

  it.each([
    [[-0.06], 'Other way. Move the phone left.'],
    [[0.3, 0.27], 'Too far. Move right a smidge.'],
  ])('answers shifts of %o with "%s"', (shifts, expectedText) => {
    const coach = startWithMisplacedDog()
    coach.shiftImage(...shifts.map(shiftRight))
    coach.advanceTime(500)
    expect(coach.bannerTexts.slice(2)).toEqual([expectedText])
  })

  it('is not interrupted by the shake that following it causes', () => {
    const coach = startWithMisplacedDog()
    coach.advanceTime(1_000, [createCue('camera_shake')])
    coach.shiftImage(shiftRight(0.12))
    coach.advanceTime(250)
    expect(coach.bannerTexts.slice(2)).toEqual(['That’s it. Nicely framed.'])
    coach.advanceTime(3_000)
    expect(coach.bannerTexts.slice(3)).toEqual(['Hold still. Tuck your elbows in.'])
  })

  it('keeps the subject through a tracked 20° pan, and does not confirm an untracked one', () => {
    const [tracked, untracked] = [shiftRight(0.05), null].map((imageShift) => {
      const coach = startWithMisplacedDog()
      coach.rotatePhone(Array(7).fill(0.4), imageShift)
      coach.advanceTime(250)
      return { label: selectSubject(coach.state)?.label, texts: coach.bannerTexts.join() }
    })
    expect(tracked).toEqual({ label: 'dog', texts: expect.stringContaining('Nicely framed') })
    expect(untracked).toEqual({ texts: expect.not.stringContaining('Nicely framed') })
  })

  it('does not attribute a tracked pan to the subject', () => {
    const coach = startCoach({ reply: createDogReply(0.22) })
    coach.shiftImage(shiftRight(0.35))
    coach.reply = createDogReply(0.57)
    coach.advanceTime(1_000)
    expect(coach.state.scene.subjectTrack?.speedPerS).toBe(0)
  })

  it('shows the server’s text when the reply names the cue', () => {
    const tip = { kind: 'composition', cueId: 'move_left', text: 'Scoot left.' } as const
    expect(startCoach({ reply: { ...createDogReply(0.22), tip } }).spokenTexts).toEqual([tip.text])
  })

  it('does not reopen a zoom that was already coached, until the user changes it', () => {
    const coach = startCoach({ reply: createDogReply(0.3, 0.18) })
    expect(coach.banner?.cueId).toBe('zoom_in')
    coach.changeCamera({ zoomFactor: 1.5 })
    coach.reply = createDogReply(0.2, 0.27)
    coach.advanceTime(2_500)
    expect(coach.banner?.cueId).toBe('move_left')

    coach.shiftImage(shiftRight(0.25))
    coach.reply = createDogReply(0.45, 0.27)
    coach.advanceTime(5_000)
    expect(coach.spokenTexts.filter((text) => text.startsWith('Spread'))).toHaveLength(1)
    expect(coach.banner?.phase).toBe('ready')

    coach.changeCamera({ zoomFactor: 1.1 })
    coach.advanceTime(500)
    expect(coach.banner?.cueId).toBe('zoom_in')
  })
})

describe('a level cue', () => {
  it('follows gravity to a confirmation', () => {
    const coach = startCoach({}, 0)
    for (const rollDegrees of [12, 8, 4, 1, 1]) coach.holdPhone({ rollDegrees }, 1_250)
    expect(coach.spokenTexts).toEqual([
      'Lift the phone’s right side a little.',
      'Keep lifting the right side.',
      'A smidge higher on the right.',
      'That’s it. Nice and level.',
      READY_TEXT,
    ])
  })

  it('is not confirmed when the phone points down instead', () => {
    const coach = startCoach({}, 0)
    coach.holdPhone({ rollDegrees: 8 }, 1_000)
    coach.holdPhone({ rollDegrees: 8, pitchDegrees: -60 }, 1_000)
    expect(coach.bannerTexts.join()).not.toContain('That’s it')
  })
})

describe('a second composition fault', () => {
  it('gets no step, but a direction and a guide beside the verdict until it is corrected', () => {
    const coach = startCoach({ reply: createDogReply(0.22) }, 0)
    coach.holdPhone({ rollDegrees: -8 }, 1_000)
    coach.holdPhone({ rollDegrees: 0 }, 2_500)
    expect(coach.banner).toMatchObject({
      cueId: 'capture_ready',
      text: 'Still off-centre. Shoot if you need to.',
      guide: { type: 'aim' },
    })
    coach.shiftImage(shiftRight(0.12))
    coach.advanceTime(250)
    expect(coach.banner).toMatchObject({ text: READY_TEXT, guide: null })
  })
})
