import { describe, expect, it } from 'vitest'
import { BLURRED, startCoach, type CoachHarness } from './coach-harness'

const OFF_CENTER = { offsetRight: 0.24 }

function movePhone(coach: CoachHarness, targetOffset: number) {
  const { offsetRight } = coach.optics
  const frameCount = Math.round(Math.abs(targetOffset - offsetRight) / 0.03)
  for (let index = 1; index <= frameCount; index++) {
    const fraction = index / frameCount
    coach.changeOptics({ offsetRight: offsetRight + (targetOffset - offsetRight) * fraction }, 125)
  }
}

function startPortrait(yawDegrees: number, durationMs = 1_000) {
  const headAngles = { yawDegrees, pitchDegrees: 0, rollDegrees: 0 }
  return startCoach({}, { photo: 'person', headAngles, durationMs })
}

describe('a move cue', () => {
  it('reports progress and confirms from the tracked picture, without a reply', () => {
    const coach = Object.assign(startCoach(OFF_CENTER, { photo: 'person' }), { network: 'timeout' })
    movePhone(coach, 0)
    coach.advanceTime(250)
    expect([...new Set(coach.history)]).toEqual([
      'move_left:active',
      'move_left:improving',
      'move_left:resolved',
    ])
  })

  it('enters wrongDirection on a movement away from the target', () => {
    const coach = startCoach(OFF_CENTER, { photo: 'person' })
    movePhone(coach, 0.3)
    expect(coach.banner.text).toBe('Other way. Move the phone left.')
  })

  it('is not interrupted by the shake that following it causes', () => {
    const coach = startCoach(OFF_CENTER, { photo: 'person' })
    coach.panRateRadPerS = 0.5
    coach.advanceTime(1_000)
    expect(coach.history).toEqual(['move_left:active'])
    expect(coach.state.guidance.raisedCues[0].cue.id).toBe('camera_shake')
  })

  it('gets no progress phrase or confirmation when only the detected box moves', () => {
    const coach = startCoach(OFF_CENTER, { photo: 'person' })
    for (const offsetRight of [0.18, 0]) {
      const { scene } = startCoach({ offsetRight }, { photo: 'person' }).state
      coach.analysisOverrides = scene.observation.reply.sceneAnalysis
      coach.advanceTime(1_500)
    }
    expect(coach.history.filter((entry) => entry.startsWith('move'))).toEqual(['move_left:active'])
    expect(coach.banner.cueId).not.toBe('move_left')
  })

  it.each([
    [0.7, 'tilt_up'],
    [1, 'move_back'],
  ])('precedes the tap on a face that is outside the frame, at box height %s', (height, cueId) => {
    const box = { x: 0.25, y: 0, width: 0.5, height }
    const subject = { label: 'person', box, focusBox: box, confidence: 0.9 } as const
    const analysisOverrides = { subject, faces: [] }
    const coach = startCoach(BLURRED, { photo: 'person', analysisOverrides })
    expect(coach.state.guidance.raisedCues.map(({ cue }) => cue.id)).toContain('subject_defocus')
    expect(coach.history).toEqual([`${cueId}:active`])
  })

  it('shows the server’s text when the reply names the cue', () => {
    const tip = { cueId: 'move_left', text: 'Scoot left.' } as const
    expect(startCoach({}, { replyFields: { tip } }).spokenTips).toEqual([tip.text])
  })
})

describe('a level cue', () => {
  it('is confirmed from the gravity vector, and is followed by the next framing fault', () => {
    const coach = startCoach(OFF_CENTER, { photo: 'person', durationMs: 0 })
    for (const rollDegrees of [12, 8, 5, 3, 0, 0]) coach.changeOptics({ rollDegrees }, 1_250)
    expect(coach.banners.map(({ text }) => text)).toEqual([
      'Lift the phone’s right side a little.',
      'Keep lifting the right side.',
      'A smidge higher on the right.',
      'Almost there. A smidge more.',
      'That’s it. Nice and level.',
      expect.stringMatching(/^Move the phone.* left/),
    ])
  })

  it('is not confirmed when pitchDegrees makes the roll undefined', () => {
    const coach = startCoach({ rollDegrees: 9 })
    const motion = { ...coach.state.device.motion, pitchDegrees: 60 }
    for (let tickIndex = 0; tickIndex < 4; tickIndex++) {
      coach.timeMs += 125
      coach.dispatchEvent({ type: 'motion_changed', motion })
      coach.dispatchEvent({ type: 'clock_ticked' })
    }
    expect([coach.history, coach.banner.phase]).toEqual([['rotate_left:active'], 'waiting'])
  })
})

describe('a pose cue', () => {
  it('reports progress and confirms from the replies, and precludes a second pose cue', () => {
    const coach = startPortrait(45)
    for (const yawDegrees of [25, 5, 5, 5, 5, 5]) {
      coach.headAngles = { yawDegrees, pitchDegrees: -25, rollDegrees: 0 }
      coach.advanceTime(1_500)
    }
    expect(coach.history).toEqual([
      'pose_turn_left:active',
      'pose_turn_left:improving',
      'pose_turn_left:resolved',
      'ready',
    ])
  })

  it('is not confirmed when the face is no longer detected', () => {
    const coach = startPortrait(45)
    coach.analysisOverrides = { faces: [] }
    coach.advanceTime(6_000)
    expect(coach.history).toEqual(['pose_turn_left:active', 'ready'])
  })

  it('is reworded once, and does not prevent ready when it is ignored', () => {
    const { history } = startPortrait(-45, 14_500)
    expect(history).toEqual(['pose_turn_right:active', 'pose_turn_right:active', 'ready'])
  })
})
