import type { VoiceCommand } from '@smidge/core/voice/command-phrases'
import {
  confirmStop,
  getStopDeadlineMs,
  matchTranscript,
  type MatcherOutput,
} from '@smidge/core/voice/match-transcript'
import { INITIAL_MATCHER_STATE, type RecognitionResult } from '@smidge/core/voice/matcher-state'
import type { SpeechOutput } from '@/lib/speech/speech-output'

/** How long after an utterance ends its transcript can still arrive. */
const MAX_ECHO_DELAY_MS = 1_500

export interface CommandDetector {
  handleResult(result: RecognitionResult): void
  /** Runs a pending "stop", and expects a new transcript. */
  finishTranscript(): void
  /** Drops a pending "stop", and expects a new transcript. */
  discardTranscript(): void
}

interface DetectorListener {
  /** What the user is saying. The app's own speech does not trigger it. */
  onUtterance(text: string): void
  onCommand(command: VoiceCommand): void
}

/** Supplies the pure matcher with the clock, its timer and the app's recent speech. */
export function createCommandDetector(
  speechStore: SpeechOutput['store'],
  listener: DetectorListener
): CommandDetector {
  let state = INITIAL_MATCHER_STATE
  let timeoutId: ReturnType<typeof setTimeout> | undefined

  function applyOutput(output: MatcherOutput): void {
    state = output.state
    clearTimeout(timeoutId)
    const deadlineMs = getStopDeadlineMs(state)
    if (deadlineMs !== null) {
      timeoutId = setTimeout(() => applyOutput(confirmStop(state)), deadlineMs - performance.now())
    }
    if (output.utteranceText) listener.onUtterance(output.utteranceText)
    for (const command of output.commands) listener.onCommand(command)
  }

  return {
    handleResult(result) {
      const timeMs = performance.now()
      const echoTexts = speechStore
        .getState()
        .utterances.filter(({ endedAtMs }) => timeMs - (endedAtMs ?? timeMs) <= MAX_ECHO_DELAY_MS)
        .map(({ text }) => text)
      applyOutput(matchTranscript(state, { ...result, timeMs, echoTexts }))
    },
    finishTranscript: () => applyOutput({ ...confirmStop(state), state: INITIAL_MATCHER_STATE }),
    discardTranscript: () => applyOutput({ state: INITIAL_MATCHER_STATE, commands: [] }),
  }
}
