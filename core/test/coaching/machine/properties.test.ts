import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import type { CoachInput } from '../../../src/coaching/machine/coach-event'
import { SCENE_TYPES, subjectLabelSchema } from '../../../src/coaching/scene-analysis'
import { listSpokenTexts } from '../../../src/coaching/tips/list-spoken-texts'
import { createReply, createSubject } from '../../fixtures/scene-fixtures'
import {
  BRIGHT_CUE,
  createCue,
  createTapCue,
  DARK_CUE,
  DEFOCUS_CUE,
  startCoach,
  type CoachHarness,
} from './coach-harness'

type Command = (coach: CoachHarness) => void

function createCommand<Value>(
  arbitrary: fc.Arbitrary<Value>,
  applyValue: (coach: CoachHarness, value: Value) => void
): fc.Arbitrary<Command> {
  return arbitrary.map((value) => (coach) => applyValue(coach, value))
}

const createRange = (min: number, max: number) =>
  fc.integer({ min: min * 100, max: max * 100 }).map((hundredths) => hundredths / 100)

const cuesArbitrary = fc.subarray(
  [
    ...[DARK_CUE, BRIGHT_CUE, DEFOCUS_CUE, createTapCue('backlight')],
    ...(['lens_occlusion', 'low_light', 'camera_shake'] as const).map((id) => createCue(id)),
  ],
  { maxLength: 2 }
)
const subjectArbitrary = fc
  .tuple(
    fc.constantFrom(...subjectLabelSchema.options),
    createRange(0.1, 1),
    createRange(0.1, 0.9),
    createRange(0.1, 0.9)
  )
  .map((parameters) => createSubject(...parameters))
const environmentArbitrary = fc.record({
  reply: fc.oneof(
    fc
      .record({ sceneType: fc.constantFrom(...SCENE_TYPES), subject: fc.option(subjectArbitrary) })
      .map(createReply),
    fc.constantFrom('failure', 'timeout')
  ),
  hasStyleCue: fc.boolean(),
  replyDelayMs: fc.integer({ min: 1, max: 5_000 }),
  speechDurationMs: fc.oneof(fc.integer({ min: 1, max: 9_000 }), fc.constant(Infinity)),
})
const cameraArbitrary = fc.oneof(
  fc.record({ exposureBiasEv: createRange(-2, 2) }),
  fc.record({ zoomFactor: createRange(1, 8) }),
  fc.record({ focusPoint: fc.record({ x: createRange(0, 1), y: createRange(0, 1) }) }),
  fc.record({ lens: fc.constantFrom('back', 'front') })
)
const preferencesArbitrary = fc.record(
  { isVoiceEnabled: fc.boolean(), isScreenReaderEnabled: fc.boolean() },
  { requiredKeys: [] }
)
const inputArbitrary = fc.constantFrom<CoachInput>(
  { type: 'tip_requested' },
  { type: 'banner_dismissed' },
  { type: 'network_changed', isOnline: true },
  { type: 'network_changed', isOnline: false },
  { type: 'end_requested', endReason: 'captured' },
  { type: 'end_requested', endReason: 'backgrounded' }
)
const commandArbitrary = fc.oneof(
  {
    weight: 6,
    arbitrary: createCommand(
      fc.tuple(fc.integer({ min: 1, max: 8_000 }), cuesArbitrary),
      (coach, [durationMs, cues]) => coach.advanceTime(durationMs, cues)
    ),
  },
  {
    weight: 3,
    arbitrary: createCommand(cameraArbitrary, (coach, changes) => coach.changeCamera(changes)),
  },
  createCommand(environmentArbitrary, Object.assign),
  createCommand(createRange(-10, 10), (coach, rollDegrees) => coach.holdPhone({ rollDegrees }, 0)),
  createCommand(
    fc.option(fc.record({ x: createRange(-0.3, 0.3), y: createRange(-0.3, 0.3) })),
    (coach, shift) => coach.shiftImage(shift)
  ),
  createCommand(preferencesArbitrary, (coach, changes) => coach.changePreferences(changes)),
  createCommand(inputArbitrary, (coach, input) => {
    if (coach.state.session.status === 'active') coach.dispatchEvent(input)
  }),
  createCommand(fc.uuid(), (coach, sessionId) => {
    coach.dispatchEvent({ type: 'network_changed', isOnline: true })
    coach.startSession(sessionId)
  })
)

function assertForRandomRuns(checkRun: (coach: CoachHarness) => void) {
  const commandsArbitrary = fc.array(commandArbitrary, { minLength: 10, maxLength: 80 })
  const property = fc.property(commandsArbitrary, (commands) => {
    const coach = startCoach({}, 0)
    commands.forEach((runCommand) => runCommand(coach))
    checkRun(coach)
  })
  fc.assert(property, { seed: 20_270_107, numRuns: 100 })
}

describe('for any sequence of events', () => {
  it('never sends two frames of a session within 1.5 s', () => {
    assertForRandomRuns((coach) => {
      const sentAtMsBySessionId = new Map<string, number>()
      for (const { sessionId, timeMs } of coach.listEffects('send_frame')) {
        const previousMs = sentAtMsBySessionId.get(sessionId) ?? -Infinity
        expect(timeMs - previousMs).toBeGreaterThanOrEqual(1_500)
        sentAtMsBySessionId.set(sessionId, timeMs)
      }
    })
  })

  it('never overlaps two utterances or repeats the last one', () => {
    assertForRandomRuns((coach) => {
      let silentAtMs = 0
      let lastText = ''
      for (const effect of coach.effects) {
        if (effect.type === 'stop_speech') silentAtMs = effect.timeMs
        if (effect.type === 'start_session') lastText = ''
        if (!('text' in effect)) continue
        expect(effect.timeMs).toBeGreaterThanOrEqual(silentAtMs)
        expect(effect.text).not.toBe(lastText)
        lastText = effect.text
        if (effect.type === 'speak_text') silentAtMs = coach.speechEndsMs[effect.utteranceId]
      }
    })
  })

  it('has no effect after a session ends, but to give the banner to a screen reader', () => {
    assertForRandomRuns(({ effects }) => {
      let hasEnded = false
      for (const effect of effects) {
        if (effect.type === 'start_session') hasEnded = false
        if (hasEnded) expect(effect.type).toBe('announce_text')
        if (effect.type === 'end_session') hasEnded = true
      }
    })
  })

  it('ends every session exactly once, within 90 s', () => {
    assertForRandomRuns((coach) => {
      coach.advanceTime(90_000)
      const [startedIds, endedIds] = (['start_session', 'end_session'] as const).map((type) =>
        coach.listEffects(type).map(({ sessionId }) => sessionId)
      )
      expect(endedIds).toEqual(startedIds)
    })
  })

  it('says only what listSpokenTexts lists', () => {
    const listedTexts = new Set(listSpokenTexts())
    assertForRandomRuns(({ effects }) => {
      const texts = effects.flatMap((effect) => ('text' in effect ? [effect.text] : []))
      expect(texts.filter((text) => !listedTexts.has(text))).toEqual([])
    })
  })
})
