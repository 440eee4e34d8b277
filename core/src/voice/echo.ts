import { isContentWord, NUMBER_TOKEN, type TranscriptWord } from './transcript-words'

/** Tolerates one word of the user's, or one missed word, between two words of an echo. */
const CONTEXT_WORD_COUNT = 2
/** Bounds the search for context across determiners and fillers. */
const MAX_CONTEXT_DISTANCE = 6
/** Words are compared by this many letters, because "brighten" may come back as "Brighton". */
const STEM_LENGTH = 4
const WORDS_CONFUSABLE_WITH_STOP = new Set(['stops', 'step', 'steps', 'top', 'spot'])

/**
 * Whether the microphone picked `words[index]` up from the app's `spokenWords`. Word order matters:
 * after the tip "Your dog is moving", the user may say "stop moving".
 */
export function isEchoAtIndex(
  words: readonly TranscriptWord[],
  index: number,
  spokenWords: readonly TranscriptWord[]
): boolean {
  if (words[index].text === 'stop' && lacksConfusableWord(words, spokenWords)) return true
  const stem = getStem(words[index])
  const contextStems = getContextStems(words, index)
  return spokenWords.some((spokenWord, spokenIndex) => {
    if (getStem(spokenWord) !== stem) return false
    // A word of the user's may split a run of numbers, which is one word in `spokenWords`.
    if (stem === NUMBER_TOKEN && contextStems.includes(stem)) return true
    const spokenStems = getContextStems(spokenWords, spokenIndex)
    return spokenStems.length === 0 || spokenStems.some((text) => contextStems.includes(text))
  })
}

/** If the app said "step" and the transcript lacks it, "stop" may be that word, misrecognized. */
function lacksConfusableWord(
  words: readonly TranscriptWord[],
  spokenWords: readonly TranscriptWord[]
): boolean {
  return spokenWords.some(
    ({ text }) => WORDS_CONFUSABLE_WITH_STOP.has(text) && !words.some((word) => word.text === text)
  )
}

function getContextStems(words: readonly TranscriptWord[], index: number): string[] {
  return words
    .slice(Math.max(0, index - MAX_CONTEXT_DISTANCE), index)
    .filter(isContentWord)
    .slice(-CONTEXT_WORD_COUNT)
    .map(getStem)
}

function getStem(word: TranscriptWord): string {
  return word.text.slice(0, STEM_LENGTH)
}
