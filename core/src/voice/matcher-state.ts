import type { VoiceCommand } from './command-phrases'
import type { ClassifiedWord } from './echo'
import { FULL_WINDOW, type TranscriptWindow } from './transcript-window'

/** The silence that separates two utterances. It exceeds the time between two words of one. */
export const PAUSE_DURATION_MS = 700

export interface RecognitionResult {
  /** The whole current segment, which repeats and may revise the words of earlier results. */
  transcript: string
  isFinal: boolean
}

export interface MatcherState {
  window: TranscriptWindow
  /** The last result's words within `window`. */
  words: readonly ClassifiedWord[]
  /** Phrases within `window` that must not run again, including any that a revision removed. */
  handledCommands: readonly VoiceCommand[]
  /** Index among the user's words of the first after a pause; negative if before `window`. */
  utteranceIndex: number
  /** How often "stop" has run for the current utterance. */
  handledStopCount: number
  /** How often it runs if no other word follows. */
  pendingStopCount: number
  wordsChangedAtMs: number
  userWordsChangedAtMs: number
  /** Null unless the last result was final. */
  finalizedAtMs: number | null
}

export const INITIAL_MATCHER_STATE: MatcherState = {
  window: FULL_WINDOW,
  words: [],
  handledCommands: [],
  utteranceIndex: 0,
  handledStopCount: 0,
  pendingStopCount: 0,
  wordsChangedAtMs: -Infinity,
  userWordsChangedAtMs: -Infinity,
  finalizedAtMs: null,
}
