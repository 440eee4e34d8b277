/** Replaces a run of numbers, which recognisers rewrite freely: "five four" becomes "54". */
const NUMBER_TOKEN = '#'
const NUMBER_PATTERN = /^(\d+|one|won|two|too?|three|four|for|five|six|seven|eight|ate|nine|ten)$/
const WORD_PATTERN = /[\p{L}\p{N}]+(?:['’]\p{L}+)*/gu
const DETERMINERS = new Set(['a', 'an', 'the', 'my'])
const CANONICAL_SPELLINGS = new Map([
  ['analysing', 'analyzing'],
  ['rays', 'raise'],
])

export interface TranscriptWord {
  /** Normalised: lower case, without apostrophes, in the spelling of the command phrases. */
  text: string
  /** Index of its first character in the transcript. */
  offset: number
}

/** The words of `transcript` from `startOffset` on, without determiners. */
export function parseWords(transcript: string, startOffset = 0): TranscriptWord[] {
  const words: TranscriptWord[] = []
  for (const match of transcript.slice(startOffset).matchAll(WORD_PATTERN)) {
    const text = normalizeWord(match[0])
    const continuesNumber = text === NUMBER_TOKEN && words.at(-1)?.text === NUMBER_TOKEN
    if (DETERMINERS.has(text) || continuesNumber) continue
    words.push({ text, offset: startOffset + match.index })
  }
  return words
}

export function getCommonPrefixLength(
  first: readonly TranscriptWord[],
  second: readonly TranscriptWord[]
): number {
  const index = first.findIndex((word, wordIndex) => word.text !== second[wordIndex]?.text)
  return index === -1 ? first.length : index
}

export function hasSameWords(
  first: readonly TranscriptWord[],
  second: readonly TranscriptWord[]
): boolean {
  return first.length === second.length && getCommonPrefixLength(first, second) === first.length
}

function normalizeWord(word: string): string {
  const text = word.toLowerCase().replace(/['’]/g, '')
  return NUMBER_PATTERN.test(text) ? NUMBER_TOKEN : (CANONICAL_SPELLINGS.get(text) ?? text)
}
