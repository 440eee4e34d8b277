import { parseWords, type TranscriptWord } from './transcript-words'

const ANCHOR_LENGTH = 32
const MAX_ANCHOR_SHIFT = 64

/** Where the part of a long transcript that is still parsed begins. */
export interface TranscriptWindow {
  offset: number
  /** The text at `offset`. It relocates the window after a revision of earlier words. */
  anchorText: string
  precedingWordCount: number
}

export const FULL_WINDOW: TranscriptWindow = { offset: 0, anchorText: '', precedingWordCount: 0 }

/** Empty if `transcript` ends before `window`. */
export function parseWindow(transcript: string, window: TranscriptWindow): TranscriptWord[] {
  for (let shift = 0; shift <= MAX_ANCHOR_SHIFT; shift++) {
    for (const offset of [window.offset + shift, Math.max(0, window.offset - shift)]) {
      if (transcript.startsWith(window.anchorText, offset)) return parseWords(transcript, offset)
    }
  }
  // The transcript was reset, or reformatted throughout.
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
