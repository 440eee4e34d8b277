/** Replaces a run of numbers, which recognizers rewrite freely: "five four" becomes "54". */
export const NUMBER_TOKEN = '#'
const NUMBER_PATTERN =
  /^(\d+|zero|point|one|won|two|too?|three|four|for|five|six|seven|eight|ate|nine|ten)$/
const WORD_PATTERN = /[\p{L}\p{N}]+(?:['’]\p{L}+)*/gu
const DETERMINER_PATTERN = /^(an?|the|my|our|this|another)$/
const FILLER_PATTERN = /^(u+h*m+|u+h+|erm?|h?m+|[aeo]h+|ok|okay|please)$/
const CANONICAL_WORDS = new Map(
  Object.entries({
    analyzing: ['analysing', 'analyze', 'analyse', 'analysis'],
    check: ['cheque', 'czech'],
    filter: ['philter', 'philtre'],
    next: ['necks'],
    photo: ['picture', 'pitcher', 'pic', 'photograph', 'foto'],
    raise: ['rays', 'raze', 'rase'],
  }).flatMap(([word, variants]) => variants.map((variant) => [variant, word] as const))
)
const ANCHOR_LENGTH = 32
const MAX_ANCHOR_SHIFT = 64

export interface TranscriptWord {
  /** As transcribed, in lower case and without apostrophes. */
  sourceText: string
  /** `sourceText` with synonyms, homophones and numbers in their canonical form. */
  text: string
  kind: 'content' | 'determiner' | 'filler'
  /** Index of its first character in the transcript. */
  offset: number
}

/** Where the part of a long transcript that is still parsed begins. */
export interface TranscriptWindow {
  offset: number
  /** The text at `offset`. It relocates the window after a revision of earlier words. */
  anchorText: string
  precedingWordCount: number
}

export const FULL_WINDOW: TranscriptWindow = { offset: 0, anchorText: '', precedingWordCount: 0 }

export function parseWords(transcript: string, startOffset = 0): TranscriptWord[] {
  const words: TranscriptWord[] = []
  for (const match of transcript.slice(startOffset).matchAll(WORD_PATTERN)) {
    const sourceText = match[0].toLowerCase().replace(/['’]/g, '')
    const isNumber = NUMBER_PATTERN.test(sourceText)
    const previousWord = words.at(-1)
    if (isNumber && previousWord?.text === NUMBER_TOKEN) {
      previousWord.sourceText += ` ${sourceText}`
      continue
    }
    const text = isNumber ? NUMBER_TOKEN : (CANONICAL_WORDS.get(sourceText) ?? sourceText)
    words.push({ sourceText, text, kind: getWordKind(text), offset: startOffset + match.index })
  }
  return words
}

export function isContentWord(word: TranscriptWord): boolean {
  return word.kind === 'content'
}

/** Empty if `transcript` ends before `window`. */
export function parseWindow(transcript: string, window: TranscriptWindow): TranscriptWord[] {
  for (let shift = 0; shift <= MAX_ANCHOR_SHIFT; shift++) {
    for (const offset of [window.offset + shift, Math.max(0, window.offset - shift)]) {
      if (transcript.startsWith(window.anchorText, offset)) return parseWords(transcript, offset)
    }
  }
  // The transcript was restarted, or reformatted throughout.
  return parseWords(transcript).slice(window.precedingWordCount)
}

export function createWindow(
  transcript: string,
  { offset }: TranscriptWord,
  precedingWordCount: number
): TranscriptWindow {
  if (precedingWordCount === 0) return FULL_WINDOW
  const anchorText = transcript.slice(offset, offset + ANCHOR_LENGTH)
  return { offset, anchorText, precedingWordCount }
}

function getWordKind(text: string): TranscriptWord['kind'] {
  if (DETERMINER_PATTERN.test(text)) return 'determiner'
  return FILLER_PATTERN.test(text) ? 'filler' : 'content'
}
