import type { TranscriptWord } from './transcript-words'

/** Tolerates one word of the user's, or one missed word, between two words of an echo. */
const CONTEXT_WORD_COUNT = 2
const WORDS_CONFUSABLE_WITH_STOP = new Set(['stops', 'step', 'steps', 'top', 'spot'])

/** The words of each text that the app has just spoken. */
export type SpokenTexts = readonly (readonly TranscriptWord[])[]

export interface ClassifiedWord extends TranscriptWord {
  /** Whether the microphone picked it up from the app's own speech. */
  isEcho: boolean
}

/** A word that is already in `previousWords` keeps its class, because `spokenTexts` expire. */
export function classifyWords(
  words: readonly TranscriptWord[],
  previousWords: readonly ClassifiedWord[],
  spokenTexts: SpokenTexts
): ClassifiedWord[] {
  return words.map((word, index) => ({
    ...word,
    isEcho:
      previousWords[index]?.text === word.text
        ? previousWords[index].isEcho
        : spokenTexts.some((spokenWords) => isEchoAtIndex(words, index, spokenWords)),
  }))
}

export function selectUserWords(words: readonly ClassifiedWord[]): ClassifiedWord[] {
  return words.filter((word) => !word.isEcho)
}

/** Word order matters: after the tip "Your dog is moving", the user may say "stop moving". */
function isEchoAtIndex(
  words: readonly TranscriptWord[],
  index: number,
  spokenWords: readonly TranscriptWord[]
): boolean {
  if (words[index].text === 'stop' && lacksConfusableWord(words, spokenWords)) return true
  const precedingTexts = getPrecedingTexts(words, index)
  return spokenWords.some(
    ({ text }, spokenIndex) =>
      text === words[index].text &&
      (spokenIndex === 0 ||
        getPrecedingTexts(spokenWords, spokenIndex).some((word) => precedingTexts.includes(word)))
  )
}

/** If the app said "step" and the transcript lacks it, "stop" may be that word, misrecognised. */
function lacksConfusableWord(
  words: readonly TranscriptWord[],
  spokenWords: readonly TranscriptWord[]
): boolean {
  return spokenWords.some(
    ({ text }) => WORDS_CONFUSABLE_WITH_STOP.has(text) && !words.some((word) => word.text === text)
  )
}

function getPrecedingTexts(words: readonly TranscriptWord[], index: number): string[] {
  return words.slice(Math.max(0, index - CONTEXT_WORD_COUNT), index).map((word) => word.text)
}
