import type { VoiceCommand } from '@smidge/core/voice/command-phrases'
import {
  confirmPendingCommands,
  getPendingDeadlineMs,
  INITIAL_MATCHER_STATE,
  matchTranscript,
  type MatcherOutput,
} from '@smidge/core/voice/match-transcript'
import { selectEchoTexts } from '@smidge/core/voice/speech-duration'
import type { RecognitionResult } from '@smidge/core/voice/utterance-segmentation'
import type { SpeechOutput } from '@/lib/speech/speech-output'

interface CommandDetector {
  handleResult(result: RecognitionResult): void
  /** Runs the pending commands, and expects a new transcript. */
  finishTranscript(): void
  /** Drops the pending commands, and expects a new transcript. */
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
    const deadlineMs = getPendingDeadlineMs(state)
    if (deadlineMs !== null) {
      timeoutId = setTimeout(
        () => applyOutput(confirmPendingCommands(state)),
        deadlineMs - performance.now()
      )
    }
    if (output.utteranceText) listener.onUtterance(output.utteranceText)
    for (const command of output.commands) listener.onCommand(command)
  }

  return {
    handleResult(result) {
      const timeMs = performance.now()
      const echoTexts = selectEchoTexts(speechStore.getState().utterances, timeMs)
      applyOutput(matchTranscript(state, { ...result, timeMs, echoTexts }))
    },
    finishTranscript: () =>
      applyOutput({ ...confirmPendingCommands(state), state: INITIAL_MATCHER_STATE }),
    discardTranscript: () => applyOutput({ state: INITIAL_MATCHER_STATE, commands: [] }),
  }
}
