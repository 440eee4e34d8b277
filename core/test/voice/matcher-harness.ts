import {
  confirmPendingCommands,
  INITIAL_MATCHER_STATE,
  matchTranscript,
} from '../../src/voice/match-transcript'

const WORD_INTERVAL_MS = 300
const SILENCE_MS = 2_000

export function createMatcherHarness(echoTexts: string[] = []) {
  let timeMs = 0
  const harness = {
    state: INITIAL_MATCHER_STATE,
    commands: [],
    utteranceTexts: [],
    echoTexts,
    advanceTime(durationMs = SILENCE_MS) {
      timeMs += durationMs
      return applyOutput(confirmPendingCommands(harness.state, timeMs))
    },
    sendInterims(...transcripts: string[]) {
      for (const transcript of transcripts) sendResult(transcript, false)
      return harness
    },
    sendFinal: (transcript: string) => sendResult(transcript, true),
    /** One interim result per word of `text`, each starting with `prefix`. */
    sendWords(text: string, prefix = '') {
      const words = text.split(' ')
      return harness.sendInterims(
        ...words.map((_, index) => `${prefix} ${words.slice(0, index + 1).join(' ')}`)
      )
    },
  }

  function sendResult(transcript: string, isFinal: boolean) {
    timeMs += WORD_INTERVAL_MS
    const input = { transcript, isFinal, timeMs, echoTexts: harness.echoTexts }
    return applyOutput(matchTranscript(harness.state, input))
  }

  function applyOutput({ state, commands, utteranceText }) {
    harness.state = state
    harness.commands.push(...commands)
    if (utteranceText) harness.utteranceTexts.push(utteranceText)
    return harness
  }

  return harness
}

/** `wordCount` distinct words, none of which belongs to a phrase. */
export function createConversationText(wordCount: number) {
  return Array.from({ length: wordCount }, (_, index) => `word${index}`).join(' ')
}
