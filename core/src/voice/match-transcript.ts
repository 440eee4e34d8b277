import { COMMAND_PHRASES, type VoiceCommand } from './command-phrases'
import { classifyWords, selectUserWords, type ClassifiedWord } from './echo'
import { findCommands, subtractCommands } from './find-commands'
import {
  INITIAL_MATCHER_STATE,
  PAUSE_DURATION_MS,
  type MatcherState,
  type RecognitionResult,
} from './matcher-state'
import { isNewSegment } from './segment-boundary'
import { createWindow, parseWindow } from './transcript-window'
import { getCommonPrefixLength, hasSameWords, parseWords } from './transcript-words'

/** Bounds the work per result. Recognisers revise far fewer words than this. */
const WINDOW_WORD_COUNT = 32

export interface MatcherInput extends RecognitionResult {
  timeMs: number
  /** What the app is saying or has just said. */
  echoTexts: readonly string[]
}

export interface MatcherOutput {
  state: MatcherState
  /** The commands to run now, in spoken order. */
  commands: VoiceCommand[]
  /** The transcript since the user's last pause, if the user's words changed. */
  utteranceText?: string
}

/** Consumes one recognition result. Each recognition session starts from the initial state. */
export function matchTranscript(previousState: MatcherState, input: MatcherInput): MatcherOutput {
  const before = confirmStop(previousState, input.timeMs)
  const match = matchWords(before.state, input)
  const after = input.isFinal
    ? confirmStop({ ...match.state, finalizedAtMs: input.timeMs })
    : { state: match.state, commands: [] }
  return {
    state: after.state,
    commands: [...before.commands, ...match.commands, ...after.commands],
    utteranceText: match.utteranceText,
  }
}

/** When a pending "stop" has stood alone for long enough to run; null if none is pending. */
export function getStopDeadlineMs(state: MatcherState): number | null {
  return state.pendingStopCount > 0 ? state.userWordsChangedAtMs + PAUSE_DURATION_MS : null
}

/** Runs a pending "stop" that is due at `timeMs`. Omit `timeMs` when the utterance has ended. */
export function confirmStop(state: MatcherState, timeMs = Infinity): MatcherOutput {
  const deadlineMs = getStopDeadlineMs(state)
  if (deadlineMs === null || timeMs < deadlineMs) return { state, commands: [] }
  const handledStopCount = state.handledStopCount + state.pendingStopCount
  return {
    state: { ...state, handledStopCount, pendingStopCount: 0 },
    commands: Array<VoiceCommand>(state.pendingStopCount).fill('stop'),
  }
}

function matchWords(previousState: MatcherState, input: MatcherInput): MatcherOutput {
  const { transcript, isFinal, timeMs } = input
  const windowWords = parseWindow(transcript, previousState.window)
  const isReset = isNewSegment(previousState, windowWords, isFinal, timeMs)
  const parsedWords = isReset ? parseWords(transcript) : windowWords
  if (parsedWords.length === 0) return { state: previousState, commands: [] }

  const segmentState = isReset ? INITIAL_MATCHER_STATE : previousState
  const spokenTexts = input.echoTexts.map((text) => parseWords(text))
  const words = classifyWords(parsedWords, segmentState.words, spokenTexts)
  const state = applyWords(segmentState, words, timeMs)
  const utterance = selectUserWords(words).slice(Math.max(0, state.utteranceIndex))
  const newCommands = subtractCommands(findAllCommands(words), state.handledCommands)
  const hasNewUtteranceText = state.userWordsChangedAtMs === timeMs && utterance.length > 0

  return {
    state: advanceWindow(transcript, {
      ...state,
      handledCommands: [...state.handledCommands, ...newCommands],
      pendingStopCount: countPendingStops(state, utterance),
    }),
    commands: subtractCommands(newCommands, findCommands(spokenTexts.flat())),
    utteranceText: hasNewUtteranceText ? transcript.slice(utterance[0].offset) : undefined,
  }
}

/** Stores `words`, and starts a new utterance if the user added some after a pause. */
function applyWords(state: MatcherState, words: ClassifiedWord[], timeMs: number): MatcherState {
  const wordsChangedAtMs = hasSameWords(words, state.words) ? state.wordsChangedAtMs : timeMs
  const nextState = { ...state, words, wordsChangedAtMs, finalizedAtMs: null }
  const previousUserWords = selectUserWords(state.words)
  const userWords = selectUserWords(words)
  if (hasSameWords(userWords, previousUserWords)) return nextState

  const unchangedCount = getCommonPrefixLength(previousUserWords, userWords)
  const isAfterPause =
    state.finalizedAtMs !== null || timeMs - state.userWordsChangedAtMs >= PAUSE_DURATION_MS
  if (isAfterPause && unchangedCount === previousUserWords.length) {
    return {
      ...nextState,
      userWordsChangedAtMs: timeMs,
      utteranceIndex: unchangedCount,
      handledStopCount: 0,
      // A phrase that ran and was then revised away for good must not mask its next use.
      handledCommands: findAllCommands(state.words),
    }
  }
  // A revision of earlier words merges them into the utterance; a "stop" among them must not rerun.
  const mergedWords = previousUserWords.slice(unchangedCount, Math.max(0, state.utteranceIndex))
  return {
    ...nextState,
    userWordsChangedAtMs: timeMs,
    utteranceIndex: state.utteranceIndex - mergedWords.length,
    handledStopCount: state.handledStopCount + mergedWords.filter(isStopCommand).length,
  }
}

function isStopCommand({ text }: ClassifiedWord): boolean {
  return text === COMMAND_PHRASES.stop
}

/** Includes phrases that share a word with the echo, and phrases that the echo interrupts. */
function findAllCommands(words: readonly ClassifiedWord[]): VoiceCommand[] {
  const commands = findCommands(words)
  return [...commands, ...subtractCommands(findCommands(selectUserWords(words)), commands)]
}

function countPendingStops(state: MatcherState, utterance: readonly ClassifiedWord[]): number {
  const isAlone = state.utteranceIndex >= 0 && utterance.every(isStopCommand)
  return isAlone ? Math.max(0, utterance.length - state.handledStopCount) : 0
}

function advanceWindow(transcript: string, state: MatcherState): MatcherState {
  const removedWords = state.words.slice(0, -WINDOW_WORD_COUNT)
  const words = state.words.slice(-WINDOW_WORD_COUNT)
  const revisedCommands = subtractCommands(state.handledCommands, findAllCommands(state.words))
  const precedingWordCount = state.window.precedingWordCount + removedWords.length
  return {
    ...state,
    words,
    window: createWindow(transcript, words[0], precedingWordCount),
    handledCommands: [...findAllCommands(words), ...revisedCommands],
    utteranceIndex: state.utteranceIndex - selectUserWords(removedWords).length,
  }
}
