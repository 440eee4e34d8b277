import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { isFaultCue } from '../../../src/coaching/cue'
import { listSpokenTexts } from '../../fixtures/spoken-texts'
import { BLURRED, DARK, DISTANT, startCoach, UNRECOGNIZED_SCENE } from './coach-harness'

/** Debounce of a cue that follows a tap, rounded up to a measurement. */
const MAX_READY_LAG_MS = 1_250

// Each setting has two values, so that few distinct frames are rendered.
const OPTICS_CHANGES = [
  ...[DARK, { lightErrorEv: 0 }, BLURRED, { defocusSigmaPx: 0 }, DISTANT, { distanceFactor: 1 }],
  ...[{ exposureBiasEv: 1.8 }, { exposureBiasEv: 0 }, { zoomFactor: 2.3 }, { zoomFactor: 1 }],
]
const SERVER_CHANGES = [
  ...['working', 'working', 'failure', 'timeout'].map((network) => ({ network })),
  ...[{ replyDelayMs: 125 }, { replyDelayMs: 3_000 }],
  ...[{ analysisOverrides: {} }, { analysisOverrides: UNRECOGNIZED_SCENE }],
]
const INPUTS = [
  { type: 'tip_requested' },
  ...[true, false].flatMap((value) => [
    { type: 'network_changed', isOnline: value },
    { type: 'speech_changed', isSpeaking: value },
    { type: 'screen_reader_changed', isEnabled: value },
  ]),
  { type: 'end_requested', endReason: 'captured' },
  { type: 'end_requested', endReason: 'backgrounded' },
]

const commandArbitrary = fc.oneof(
  fc.constantFrom(...OPTICS_CHANGES).map((changes) => (coach) => coach.changeOptics(changes)),
  fc.constantFrom(...SERVER_CHANGES).map((changes) => (coach) => Object.assign(coach, changes)),
  fc.constantFrom(...INPUTS).map((input) => (coach) => coach.dispatchEvent(input)),
  fc.constant((coach) => {
    coach.dispatchEvent({ type: 'network_changed', isOnline: true })
    coach.startSession(`session-at-${coach.timeMs}`)
  })
)
const runArbitrary = fc.array(fc.tuple(commandArbitrary, fc.integer({ min: 1, max: 6_000 })), {
  minLength: 10,
  maxLength: 30,
})

const runs = fc.sample(runArbitrary, { seed: 20_270_107, numRuns: 25 }).map((commands) => {
  const coach = startCoach({}, { durationMs: 0 })
  const states = commands.map(([runCommand, durationMs]) => {
    runCommand(coach)
    coach.advanceTime(durationMs)
    return { ...coach.state, banner: coach.banner, spokenTips: coach.spokenTips }
  })
  coach.timeMs += 90_000
  coach.dispatchEvent({ type: 'clock_ticked' })
  return { coach, states }
})

describe('for random sequences of events', () => {
  it('never sends two frames of a session within 1.5 s', () => {
    for (const { coach } of runs) {
      const sentAtMsBySessionId = new Map()
      for (const { sessionId, timeMs } of coach.listEffects('send_frame')) {
        const previousMs = sentAtMsBySessionId.get(sessionId) ?? -Infinity
        expect(timeMs - previousMs).toBeGreaterThanOrEqual(1_500)
        sentAtMsBySessionId.set(sessionId, timeMs)
      }
    }
  })

  it('ends every session exactly once, within 90 s', () => {
    for (const { coach } of runs) {
      const [startedIds, endedIds] = (['start_session', 'end_session'] as const).map((type) =>
        coach.listEffects(type).map(({ sessionId }) => sessionId)
      )
      expect(endedIds).toEqual(startedIds)
    }
  })

  it('has only speech effects between two sessions', () => {
    for (const { coach } of runs) {
      let hasEnded = false
      for (const { type } of coach.effects) {
        if (type === 'start_session') hasEnded = false
        if (hasEnded) expect(['speak_notice', 'stop_speech']).toContain(type)
        if (type === 'end_session') hasEnded = true
      }
    }
  })

  it('never shows ready beside a fault that has outlasted its debounce', () => {
    const readyStates = runs
      .flatMap(({ states }) => states)
      .filter(({ banner }) => banner?.phase === 'ready')
    const faults = readyStates.flatMap(({ guidance, timeMs }) =>
      guidance.raisedCues.filter(
        ({ cue, raisedAtMs }) => isFaultCue(cue) && timeMs - raisedAtMs > MAX_READY_LAG_MS
      )
    )
    expect(readyStates.length).toBeGreaterThan(10)
    expect(faults).toEqual([])
  })

  it('speaks only what listSpokenTexts lists', () => {
    const listedTexts = new Set(listSpokenTexts())
    const texts = runs.flatMap(({ states }) => states.flatMap(({ spokenTips }) => spokenTips))
    // `listSpokenTexts` names each remaining fault alone.
    const isListed = (text) => listedTexts.has(text.replace(/^Still .* and /, 'Still '))
    expect(texts.filter((text) => !isListed(text))).toEqual([])
  })
})
