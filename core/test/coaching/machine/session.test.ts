import { describe, expect, it } from 'vitest'
import { BLURRED, CoachHarness, DARK, SESSION_ID, startCoach } from './coach-harness'

const START_REQUEST = { type: 'start_requested', sessionId: SESSION_ID } as const
const REFUND_REQUEST = { sessionId: SESSION_ID, endReason: 'failed', receivedTipCount: 0 }

function requestStart() {
  const coach = new CoachHarness()
  coach.dispatchEvent(START_REQUEST)
  return coach
}

describe('session start', () => {
  it('sends no request while offline, and does not replay the start when back online', () => {
    const coach = new CoachHarness()
    coach.dispatchEvent({ type: 'network_changed', isOnline: false })
    coach.dispatchEvent(START_REQUEST)
    expect(coach.banner).toMatchObject({ phase: 'notice', text: 'Coaching needs a connection' })
    coach.dispatchEvent({ type: 'network_changed', isOnline: true })
    coach.advanceTime(10_000)
    expect(coach.listEffects('start_session')).toEqual([])
    expect(coach.banner).toBeNull()
  })

  it('starts once on a double tap', () => {
    const coach = requestStart()
    coach.dispatchEvent({ type: 'start_requested', sessionId: 'session-2' })
    expect(coach.listEffects('start_session')).toMatchObject([{ sessionId: SESSION_ID }])
  })

  it('retries a lost start reply with the same id', () => {
    const coach = requestStart()
    coach.advanceTime(3_000)
    const sessionIds = coach.listEffects('start_session').map(({ sessionId }) => sessionId)
    expect(sessionIds).toEqual([SESSION_ID, SESSION_ID])
    coach.dispatchEvent({ type: 'start_succeeded', sessionId: SESSION_ID })
    expect(coach.state.session.status).toBe('active')
  })

  it('requests a refund within 1 s when every attempt is unreachable', () => {
    const coach = requestStart()
    for (let attemptIndex = 0; attemptIndex < 3; attemptIndex++) {
      coach.dispatchEvent({ type: 'start_failed', sessionId: SESSION_ID, reason: 'unreachable' })
      coach.advanceTime(250)
    }
    expect(coach.banner?.text).toBe('Coaching needs a connection')
    expect(coach.listEffects('end_session')).toMatchObject([REFUND_REQUEST])
  })

  it('opens Plans and nothing else when the quota is exhausted', () => {
    const coach = requestStart()
    coach.dispatchEvent({ type: 'start_failed', sessionId: SESSION_ID, reason: 'quota_exhausted' })
    coach.advanceTime(5_000)
    expect(coach.effects.map(({ type }) => type)).toEqual([
      'stop_speech',
      'start_session',
      'open_plans',
    ])
  })

  it('ends a canceled start again when its reply arrives late', () => {
    const coach = requestStart()
    coach.dispatchEvent({ type: 'end_requested', endReason: 'stopped' })
    coach.dispatchEvent({ type: 'start_succeeded', sessionId: SESSION_ID })
    expect(coach.listEffects('end_session')).toMatchObject([REFUND_REQUEST, REFUND_REQUEST])
    expect(coach.listEffects('send_frame')).toEqual([])
  })
})

describe('frame requests', () => {
  function rotatePhone(coach: CoachHarness, ratesRadPerS: number[]) {
    for (const panRateRadPerS of ratesRadPerS)
      Object.assign(coach, { panRateRadPerS }).advanceTime(125)
  }
  const listSendTimes = (coach: CoachHarness) =>
    coach.listEffects('send_frame').map(({ timeMs }) => timeMs)

  it('sends the first frame at once and then one every 1.5 s', () => {
    expect(listSendTimes(startCoach({}, { durationMs: 4_000 }))).toEqual([0, 1_500, 3_000])
  })

  it('delays a frame until the expected correction is made', () => {
    const coach = startCoach(BLURRED, { durationMs: 1_750 })
    coach.changeOptics({ defocusSigmaPx: 0 }, 500)
    expect(listSendTimes(coach)).toEqual([0, 1_875])
  })

  it('keeps one request in flight', () => {
    expect(listSendTimes(startCoach({}, { replyDelayMs: 2_500, durationMs: 5_000 }))).toEqual([
      0, 2_500, 5_000,
    ])
  })

  it('aborts a frame at 4 s, sends the next and ignores the late reply', () => {
    const coach = startCoach({}, { replyDelayMs: 4_500, durationMs: 5_000 })
    expect(coach.listEffects('abort_frame')).toMatchObject([{ requestId: 1, timeMs: 4_000 }])
    expect(listSendTimes(coach)).toEqual([0, 4_000])
    expect(coach.state.session).toMatchObject({ receivedTipCount: 0 })
  })

  it.each([
    ['a flip', (coach: CoachHarness) => coach.changeOptics({ lens: 'front' }), 0],
    ['a pan', (coach: CoachHarness) => rotatePhone(coach, [2, 2, 2, 0]), 0],
    ['shake', (coach: CoachHarness) => rotatePhone(coach, [0, 1, -1, 1, -1, 0]), 1],
  ])('decides whether a reply is stale after %s', (_name, movePhone, receivedTipCount) => {
    const coach = startCoach({}, { replyDelayMs: 1_000, durationMs: 125 })
    movePhone(coach)
    coach.advanceTime(1_000)
    expect(coach.state.session).toMatchObject({ receivedTipCount })
  })

  it('warns after two failures, keeps coaching on the device and recovers', () => {
    const coach = startCoach()
    coach.network = 'failure'
    coach.advanceTime(1_000)
    expect(coach.banner?.warningText).toBeNull()
    coach.changeOptics(DARK, 3_500)
    expect(coach.banner?.warningText).toMatch(/Weak connection/)
    expect(coach.banner?.cueId).toBe('underexposure')
    coach.changeOptics({ lightErrorEv: 0 }, 10_000)
    expect(coach.banner?.phase).toBe('ready')
    coach.network = 'working'
    coach.advanceTime(2_000)
    expect(coach.banner?.warningText).toBeNull()
  })
})

describe('session end', () => {
  it.each(['failure', 'timeout'] as const)('requests a refund on repeated frame %s', (network) => {
    const coach = startCoach({}, { network, durationMs: 12_000 })
    expect(coach.listEffects('end_session')).toMatchObject([REFUND_REQUEST])
    expect(coach.listEffects('send_frame')).toHaveLength(2)
    expect(coach.listEffects('speak_notice')).toMatchObject([{ noticeId: 'failed_before_tip' }])
  })

  it('mentions a refund only once the server has granted it for that session', () => {
    const coach = startCoach({}, { network: 'failure', durationMs: 3_000 })
    coach.dispatchEvent({ type: 'session_refunded', sessionId: 'earlier-session' })
    expect(coach.banner?.text).not.toMatch(/won’t count/)
    coach.dispatchEvent({ type: 'session_refunded', sessionId: SESSION_ID })
    expect(coach.banner?.text).toMatch(/won’t count/)
  })

  it.each([
    { type: 'network_changed', isOnline: false },
    { type: 'end_requested', endReason: 'stopped' },
  ] as const)('requests a refund on $type after a failure and before a tip', (input) => {
    const coach = startCoach({}, { network: 'failure' })
    coach.dispatchEvent(input)
    expect(coach.listEffects('end_session')).toMatchObject([REFUND_REQUEST])
  })

  it('continues without sending frames when the network is lost after a tip', () => {
    const coach = startCoach()
    coach.dispatchEvent({ type: 'network_changed', isOnline: false })
    coach.advanceTime(5_000)
    expect(coach.banner?.warningText).toMatch(/Weak connection/)
    expect(coach.listEffects('send_frame')).toHaveLength(1)
  })

  it('reports the received tips when the server has closed the session', () => {
    const coach = startCoach({}, { durationMs: 1_500 })
    coach.dispatchEvent({ type: 'frame_failed', requestId: 2, reason: 'session_closed' })
    expect(coach.listEffects('end_session')).toMatchObject([{ receivedTipCount: 1 }])
    expect(coach.banner?.phase).toBe('notice')
  })

  it('expires at 90 s', () => {
    const coach = startCoach({}, { durationMs: 91_000 })
    expect(coach.listEffects('end_session')).toMatchObject([
      { endReason: 'expired', receivedTipCount: 60, timeMs: 90_000 },
    ])
    expect(coach.banner?.text).toMatch(/Time’s up/)
    expect(coach.effects.at(-1)).toMatchObject({ type: 'speak_notice', noticeId: 'expired' })
  })

  it.each([
    ['stopped', undefined],
    ['captured', undefined],
    ['backgrounded', 'notice'],
  ] as const)('stops speech and the frame in flight when %s', (endReason, expectedPhase) => {
    const coach = startCoach({}, { durationMs: 1_500 })
    coach.effects = []
    coach.dispatchEvent({ type: 'end_requested', endReason })
    coach.advanceTime(5_000)
    expect(coach.effects).toMatchObject([
      { type: 'stop_speech' },
      { type: 'abort_frame', requestId: 2 },
      { type: 'end_session', endReason, receivedTipCount: 1 },
    ])
    expect(coach.banner?.phase).toBe(expectedPhase)
  })
})

describe('outside a session', () => {
  it('shows an exposure check as text, which only a screen reader speaks', () => {
    const coach = new CoachHarness()
    coach.changeOptics({ lightErrorEv: -5 }, 250)
    expect(coach.banner).toBeNull()
    coach.advanceTime(250)
    expect(coach.banner).toMatchObject({ phase: 'warning', cueId: 'underexposure' })
    expect([...coach.effects, ...coach.spokenTips]).toEqual([])
    coach.dispatchEvent({ type: 'screen_reader_changed', isEnabled: true })
    expect(coach.spokenTips).toEqual([expect.stringContaining('Brightness control')])
  })

  it('keeps a dismissed check hidden until its condition has been absent for 10 s', () => {
    const coach = new CoachHarness()
    coach.changeOptics({ lightErrorEv: -5 }, 500)
    coach.dispatchEvent({ type: 'banner_dismissed' })
    coach.changeOptics({ lightErrorEv: 0 }, 2_000)
    coach.changeOptics({ lightErrorEv: -5 }, 20_000)
    expect(coach.banner).toBeNull()
    coach.changeOptics({ lightErrorEv: 0 }, 11_000)
    coach.changeOptics({ lightErrorEv: -5 }, 500)
    expect(coach.banner?.phase).toBe('warning')
  })

  it('shows the no_session notice on tip_requested, and starts no session', () => {
    const coach = new CoachHarness()
    coach.dispatchEvent({ type: 'tip_requested' })
    expect(coach.effects).toMatchObject([{ type: 'speak_notice', noticeId: 'no_session' }])
  })
})
