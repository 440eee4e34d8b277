import type { UtteranceWord } from './command-grammar'
import { isEchoAtIndex } from './echo'
import { alignWords, type Alignment } from './transcript-alignment'
import {
  FULL_WINDOW,
  isContentWord,
  parseWindow,
  parseWords,
  type TranscriptWindow,
  type TranscriptWord,
} from './transcript-words'

/** The silence that separates two utterances. It exceeds the time between two words of one. */
export const PAUSE_DURATION_MS = 700
/** Replaces `PAUSE_DURATION_MS` after a word that a verb usually follows: "I don't want to …". */
const MID_CLAUSE_PAUSE_DURATION_MS = 1_500
const MID_CLAUSE_PATTERN =
  /^(to|i|we|you|they|ill|lets|never|gonna|wanna|can|will|must|(do|did|ca|wo)nt|(sh|c|w)ould(nt)?)$/
/** Shorter than the time to say a phrase again and have it finalized. */
const DUPLICATE_FINAL_INTERVAL_MS = 1_000
/** An interim result that rewords an utterance later than this is new speech. */
const MAX_REVISION_DELAY_MS = 3_000
/** A result that changes this fraction of the content words replaces them. */
const MIN_RESTART_EDIT_FRACTION = 0.5

export interface RecognitionResult {
  /** The whole current segment, which repeats and may revise the words of earlier results. */
  transcript: string
  isFinal: boolean
}

export interface TimedResult extends RecognitionResult {
  timeMs: number
  /** What the app is saying or has just said. */
  echoTexts: readonly string[]
}

/** The results since the recognizer last restarted its transcript. */
export interface Segment {
  window: TranscriptWindow
  /** The last result's words within `window`. */
  words: readonly UtteranceWord[]
  wordsChangedAtMs: number
  /** Neither the echo nor a revision during a pause advances it. */
  userSpeechAtMs: number
  /** Null unless the last result was final. */
  finalizedAtMs: number | null
}

export const EMPTY_SEGMENT: Segment = {
  window: FULL_WINDOW,
  words: [],
  wordsChangedAtMs: -Infinity,
  userSpeechAtMs: -Infinity,
  finalizedAtMs: null,
}

/** Assigns each word of `result` to an utterance. Returns null if `result` has no words. */
export function updateSegment(
  segment: Segment,
  result: TimedResult
): { segment: Segment; isRestart: boolean } | null {
  const windowWords = parseWindow(result.transcript, segment.window)
  const alignment = alignWords(segment.words, windowWords)
  if (windowWords.length > 0 && !isNewSegment(segment, windowWords, alignment, result)) {
    const { previousIndices } = alignment
    return { segment: applyWords(segment, windowWords, previousIndices, result), isRestart: false }
  }
  const words = parseWords(result.transcript)
  if (words.length === 0) return null
  return { segment: applyWords(EMPTY_SEGMENT, words, [], result), isRestart: true }
}

/** A final result ends the utterance, so the next word starts one however soon it arrives. */
export function finalizeSegment(segment: Segment, timeMs: number): Segment {
  return { ...segment, finalizedAtMs: timeMs, userSpeechAtMs: -Infinity }
}

export function selectUserWords(words: readonly UtteranceWord[]): UtteranceWord[] {
  return words.filter((word) => !word.isEcho)
}

/** Whether `words` is new speech, as opposed to a repeat, revision or extension of `segment`. */
function isNewSegment(
  segment: Segment,
  words: readonly TranscriptWord[],
  alignment: Alignment,
  { isFinal, timeMs }: TimedResult
): boolean {
  const { editCount } = alignment
  const isExtension = extendsWords(segment.words, words, alignment)
  if (segment.finalizedAtMs !== null) {
    const isDuplicate = isFinal && timeMs - segment.finalizedAtMs < DUPLICATE_FINAL_INTERVAL_MS
    // On iOS 18 a final result is inferred from a pause, so the transcript may continue after it.
    return editCount > 0 || !(isDuplicate || isExtension)
  }

  // Earlier iOS versions restart the transcript after a pause, with no final result.
  const silenceMs = timeMs - segment.wordsChangedAtMs
  if (silenceMs < PAUSE_DURATION_MS || hasSameWords(words, segment.words)) return false
  const contentWordCount = segment.words.filter(isContentWord).length
  if (isFinal) return editCount >= contentWordCount
  if (editCount >= MIN_RESTART_EDIT_FRACTION * contentWordCount) return true
  const isCumulative = segment.words[0].utteranceStartMs !== segment.words.at(-1)?.utteranceStartMs
  return silenceMs > MAX_REVISION_DELAY_MS && !isCumulative && !isExtension
}

/** "Stop the timer" does not extend "okay stop", although it appends to the only content word. */
function extendsWords(
  previousWords: readonly TranscriptWord[],
  words: readonly TranscriptWord[],
  { previousIndices, editCount }: Alignment
): boolean {
  const appendedWords = words.slice(previousIndices.length)
  if (words[0].text === previousWords[0]?.text) return appendedWords.length > 0
  const retainedWordCount = previousWords.filter(isContentWord).length - editCount
  return retainedWordCount > 1 && appendedWords.some(isContentWord)
}

function applyWords(
  segment: Segment,
  parsedWords: readonly TranscriptWord[],
  previousIndices: readonly number[],
  { timeMs, echoTexts }: TimedResult
): Segment {
  const previousUserWords = selectUserWords(segment.words)
  const isAfterPause = timeMs - segment.userSpeechAtMs >= getPauseDurationMs(previousUserWords)
  const currentUtteranceStartMs = isAfterPause ? undefined : segment.words.at(-1)?.utteranceStartMs
  const spokenWordLists = echoTexts.map((text) => parseWords(text))

  const words = parsedWords.map((word, index): UtteranceWord => {
    const previousWord: UtteranceWord | undefined = segment.words[previousIndices[index]]
    return {
      ...word,
      utteranceStartMs: previousWord?.utteranceStartMs ?? currentUtteranceStartMs ?? timeMs,
      // An unchanged word keeps `isEcho`, because `echoTexts` expire.
      isEcho:
        previousWord?.text === word.text
          ? previousWord.isEcho
          : spokenWordLists.some((spokenWords) => isEchoAtIndex(parsedWords, index, spokenWords)),
    }
  })
  const isUserSpeaking = isAfterPause
    ? selectUserWords(words.slice(previousIndices.length)).length > 0
    : !hasSameWords(selectUserWords(words), previousUserWords)
  return {
    window: segment.window,
    words,
    wordsChangedAtMs: hasSameWords(words, segment.words) ? segment.wordsChangedAtMs : timeMs,
    userSpeechAtMs: isUserSpeaking ? timeMs : segment.userSpeechAtMs,
    finalizedAtMs: null,
  }
}

function getPauseDurationMs(userWords: readonly TranscriptWord[]): number {
  const lastText = userWords.filter(isContentWord).at(-1)?.sourceText ?? ''
  return MID_CLAUSE_PATTERN.test(lastText) ? MID_CLAUSE_PAUSE_DURATION_MS : PAUSE_DURATION_MS
}

function hasSameWords(
  first: readonly TranscriptWord[],
  second: readonly TranscriptWord[]
): boolean {
  return (
    first.length === second.length &&
    first.every((word, index) => word.sourceText === second[index].sourceText)
  )
}
