import { findMentionedCommands, parseCommands, type CommandMatch } from './command-grammar'
import type { VoiceCommand } from './command-phrases'
import { createWindow } from './transcript-words'
import {
  EMPTY_SEGMENT,
  finalizeSegment,
  PAUSE_DURATION_MS,
  selectUserWords,
  updateSegment,
  type Segment,
  type TimedResult,
} from './utterance-segmentation'

/** Bounds the work per result. Recognizers revise far fewer words than this. */
const WINDOW_WORD_COUNT = 32

interface MatcherState {
  segment: Segment
  /** Whether the window begins inside an utterance that can hold no further command. */
  startsInConversation: boolean
  /** Commands that must not run again, including any that a revision removed. */
  handledMatches: readonly CommandMatch[]
  /** Commands that run if their utterance ends with no other word. */
  pendingMatches: readonly CommandMatch[]
}

export interface MatcherOutput {
  state: MatcherState
  /** The commands to run now, in spoken order. */
  commands: VoiceCommand[]
  /** The transcript since the user's last pause, if the user is speaking. */
  utteranceText?: string
}

export const INITIAL_MATCHER_STATE: MatcherState = {
  segment: EMPTY_SEGMENT,
  startsInConversation: false,
  handledMatches: [],
  pendingMatches: [],
}

/** Consumes one recognition result. Each recognition session starts from the initial state. */
export function matchTranscript(previousState: MatcherState, result: TimedResult): MatcherOutput {
  const overdueOutput = confirmPendingCommands(previousState, result.timeMs)
  const { state, commands, utteranceText } = matchWords(overdueOutput.state, result)
  const finalOutput = result.isFinal
    ? confirmPendingCommands({ ...state, segment: finalizeSegment(state.segment, result.timeMs) })
    : { state, commands: [] }
  return {
    state: finalOutput.state,
    commands: [...overdueOutput.commands, ...commands, ...finalOutput.commands],
    utteranceText,
  }
}

/** When the pause after the pending commands is long enough to run them; null if there are none. */
export function getPendingDeadlineMs({ pendingMatches, segment }: MatcherState): number | null {
  return pendingMatches.length > 0 ? segment.userSpeechAtMs + PAUSE_DURATION_MS : null
}

/** Runs the pending commands that are due at `timeMs`. Omit `timeMs` if the utterance has ended. */
export function confirmPendingCommands(state: MatcherState, timeMs = Infinity): MatcherOutput {
  const deadlineMs = getPendingDeadlineMs(state)
  if (deadlineMs === null || timeMs < deadlineMs) return { state, commands: [] }
  const handledMatches = [...state.handledMatches, ...state.pendingMatches]
  return {
    state: { ...state, handledMatches, pendingMatches: [] },
    commands: state.pendingMatches.map((match) => match.command),
  }
}

function matchWords(previousState: MatcherState, result: TimedResult): MatcherOutput {
  const { transcript, timeMs, echoTexts } = result
  const update = updateSegment(previousState.segment, result)
  if (!update) return { state: previousState, commands: [] }

  const { segment, isRestart } = update
  const state = isRestart ? INITIAL_MATCHER_STATE : pruneRevisedMatches(previousState, timeMs)
  const userWords = selectUserWords(segment.words)
  const lastUtteranceStartMs = userWords.at(-1)?.utteranceStartMs ?? -Infinity
  const matches = parseCommands(segment.words, state.startsInConversation)
  // A revision that turns an earlier utterance into a command comes too late to run it.
  const newMatches = subtractMatches(matches, state.handledMatches).filter(
    ({ lastWordIndex }) => segment.words[lastWordIndex].utteranceStartMs >= lastUtteranceStartMs
  )
  const dueMatches = newMatches.filter((match) => !match.isPending)
  const nextState = {
    ...state,
    segment,
    handledMatches: [...state.handledMatches, ...dueMatches],
    pendingMatches: newMatches.filter((match) => match.isPending),
  }
  const firstWord = userWords.find((word) => word.utteranceStartMs === lastUtteranceStartMs)
  const isUserSpeaking = firstWord && segment.userSpeechAtMs === timeMs

  return {
    state: advanceWindow(nextState, transcript, matches),
    commands: dueMatches
      .map((match) => match.command)
      .filter((command) => !findMentionedCommands(echoTexts.join(' ')).includes(command)),
    utteranceText: isUserSpeaking ? transcript.slice(firstWord.offset) : undefined,
  }
}

/** Drops `handledMatches` that a revision has removed, which would mask the command's next use. */
function pruneRevisedMatches(state: MatcherState, timeMs: number): MatcherState {
  if (timeMs - state.segment.wordsChangedAtMs < PAUSE_DURATION_MS) return state
  const matches = parseCommands(state.segment.words, state.startsInConversation)
  const revisedMatches = subtractMatches(state.handledMatches, matches)
  return { ...state, handledMatches: subtractMatches(state.handledMatches, revisedMatches) }
}

/** Multiset difference by command and utterance, since revisions shift the word indices. */
function subtractMatches(
  matches: readonly CommandMatch[],
  excludedMatches: readonly CommandMatch[]
): CommandMatch[] {
  const getKey = (match: CommandMatch): string => `${match.command} ${match.utteranceStartMs}`
  const counts = new Map<string, number>()
  for (const key of excludedMatches.map(getKey)) counts.set(key, (counts.get(key) ?? 0) + 1)
  return matches.filter((match) => {
    const count = counts.get(getKey(match)) ?? 0
    counts.set(getKey(match), count - 1)
    return count <= 0
  })
}

/** Keeps the last `WINDOW_WORD_COUNT` words, and the whole of a phrase that the limit would cut. */
function advanceWindow(
  state: MatcherState,
  transcript: string,
  matches: readonly CommandMatch[]
): MatcherState {
  const { words, window } = state.segment
  const limitIndex = Math.max(0, words.length - WINDOW_WORD_COUNT)
  const removedMatches = matches.filter((match) => match.lastWordIndex < limitIndex)
  const firstMatch = matches.at(removedMatches.length)
  const startIndex = Math.min(limitIndex, firstMatch?.firstWordIndex ?? limitIndex)
  const { utteranceStartMs } = words[startIndex]
  const splitsConversation =
    words[startIndex - 1]?.utteranceStartMs === utteranceStartMs &&
    firstMatch?.utteranceStartMs !== utteranceStartMs
  return {
    ...state,
    segment: {
      ...state.segment,
      words: words.slice(startIndex),
      window: createWindow(transcript, words[startIndex], window.precedingWordCount + startIndex),
    },
    startsInConversation: startIndex === 0 ? state.startsInConversation : splitsConversation,
    handledMatches: subtractMatches(state.handledMatches, removedMatches),
  }
}
