import { PAUSE_DURATION_MS, type MatcherState } from './matcher-state'
import { getCommonPrefixLength, hasSameWords, type TranscriptWord } from './transcript-words'

/** Shorter than the time to say a phrase again and have it finalised. */
const DUPLICATE_FINAL_INTERVAL_MS = 1_000
const MAX_RETRACTED_WORD_COUNT = 2

/** Whether `words` is new speech, as opposed to a repeat, revision or extension of `state.words`. */
export function isNewSegment(
  state: MatcherState,
  words: readonly TranscriptWord[],
  isFinal: boolean,
  timeMs: number
): boolean {
  const previousWords = state.words
  if (words.length === 0) return true

  if (state.finalizedAtMs !== null) {
    if (isFinal && hasSameWords(words, previousWords)) {
      return timeMs - state.finalizedAtMs >= DUPLICATE_FINAL_INTERVAL_MS
    }
    // On iOS 18 a final result is inferred from a pause, so the transcript may continue after it.
    const keepsWords = getCommonPrefixLength(previousWords, words) === previousWords.length
    return !keepsWords || words.length === previousWords.length
  }

  // Earlier iOS versions restart the transcript after a pause, with no final result.
  if (timeMs - state.wordsChangedAtMs < PAUSE_DURATION_MS) return false
  if (!words.some(({ text }) => previousWords.some((word) => word.text === text))) return true
  if (isFinal || words.length > previousWords.length / 2) return false
  const keepsLastWord = words.at(-1)?.text === previousWords.at(-1)?.text
  return !keepsLastWord || previousWords.length - words.length > MAX_RETRACTED_WORD_COUNT
}
