import {
  AMBIGUOUS_STOP_PHRASES,
  COMMAND_PHRASES,
  DISCOURSE_MARKERS,
  EXPLICIT_STOP_PHRASES,
  VOICE_COMMANDS,
  type VoiceCommand,
} from './command-phrases'
import { isContentWord, parseWords, type TranscriptWord } from './transcript-words'

/** A phrase may span a pause, as in "next … filter", if its utterances start this close. */
const MAX_PHRASE_SPAN_MS = 3_000

export interface UtteranceWord extends TranscriptWord {
  /** When the first word of its utterance arrived, which identifies that utterance. */
  utteranceStartMs: number
  /** Whether the microphone picked it up from the app's own speech. */
  isEcho: boolean
}

export interface CommandMatch {
  command: VoiceCommand
  /** Of the phrase's first word. */
  utteranceStartMs: number
  firstWordIndex: number
  lastWordIndex: number
  /** It is a command only if its utterance ends here, or continues with another command. */
  isPending: boolean
}

interface Phrase {
  wordTexts: string[]
  /** Null for a discourse marker. */
  command: VoiceCommand | null
  isAmbiguous: boolean
}

const EXPLICIT_PHRASES = VOICE_COMMANDS.flatMap((command) =>
  createPhrases(command === 'stop' ? EXPLICIT_STOP_PHRASES : [COMMAND_PHRASES[command]], command)
)
/** Longest first, so that "stop the timer" takes precedence over "stop". */
const PHRASES = [
  ...EXPLICIT_PHRASES,
  ...createPhrases(AMBIGUOUS_STOP_PHRASES, 'stop'),
  ...createPhrases(DISCOURSE_MARKERS, null),
].sort((first, second) => second.wordTexts.length - first.wordTexts.length)

/**
 * The commands that begin an utterance or follow another command. The first word of the user's that
 * belongs to no phrase makes the rest of its utterance conversation. `startsInConversation` says
 * that such a word precedes `words`, in the same utterance.
 */
export function parseCommands(
  words: readonly UtteranceWord[],
  startsInConversation: boolean
): CommandMatch[] {
  const contentWords = words.filter(isContentWord)
  const userWords = contentWords.filter((word) => !word.isEcho)
  const matches: CommandMatch[] = []
  let confirmedCount = 0
  let isConversation = startsInConversation

  for (let index = 0; index < words.length; index++) {
    const word = words[index]
    const { utteranceStartMs } = word
    const isUtteranceStart = words[index - 1]?.utteranceStartMs !== utteranceStartMs
    if (isUtteranceStart && index > 0) {
      isConversation = false
      confirmedCount = matches.length
    }
    if (isConversation || !isContentWord(word)) continue

    // A phrase may share a word with the echo (`contentWords`), or be interrupted by it.
    const match = word.isEcho
      ? matchPhrase(EXPLICIT_PHRASES, contentWords, word)
      : (matchPhrase(PHRASES, userWords, word) ?? matchPhrase(PHRASES, contentWords, word))
    const previousWord = isUtteranceStart ? undefined : words[index - 1]
    // "The next filter" may be the subject of a sentence, and "my stop" is never a command.
    const isNounPhrase = previousWord?.kind === 'determiner' && !previousWord.isEcho
    const command = match?.phrase.command
    if (!match || (isNounPhrase && (command === null || command === 'stop'))) {
      const isRepetition = words[index + 1]?.text === word.text
      isConversation = !word.isEcho && !isRepetition
      if (isConversation) matches.length = confirmedCount
      continue
    }

    const lastWordIndex = words.indexOf(match.lastWord, index)
    if (command) {
      const isPending = match.phrase.isAmbiguous || isNounPhrase
      matches.push({ command, utteranceStartMs, firstWordIndex: index, lastWordIndex, isPending })
      if (!isPending) confirmedCount = matches.length
    }
    index = lastWordIndex
  }
  return matches.map((match, index) => ({ ...match, isPending: index >= confirmedCount }))
}

/** The commands whose explicit phrase occurs anywhere in `text`. */
export function findMentionedCommands(text: string): VoiceCommand[] {
  const words = parseWords(text).filter(isContentWord)
  return words.flatMap((word) => matchPhrase(EXPLICIT_PHRASES, words, word)?.phrase.command ?? [])
}

function matchPhrase<Word extends TranscriptWord & Partial<UtteranceWord>>(
  phrases: readonly Phrase[],
  words: readonly Word[],
  firstWord: Word
): { phrase: Phrase; lastWord: Word } | null {
  const startIndex = words.indexOf(firstWord)
  const phrase = phrases.find(({ wordTexts }) =>
    wordTexts.every((text, index) => {
      const word = words[startIndex + index]
      if (word?.text !== text) return false
      return (word.utteranceStartMs ?? 0) - (firstWord.utteranceStartMs ?? 0) <= MAX_PHRASE_SPAN_MS
    })
  )
  return phrase ? { phrase, lastWord: words[startIndex + phrase.wordTexts.length - 1] } : null
}

function createPhrases(texts: readonly string[], command: VoiceCommand | null): Phrase[] {
  return texts.map((text) => ({
    wordTexts: parseWords(text)
      .filter(isContentWord)
      .map((word) => word.text),
    command,
    isAmbiguous: AMBIGUOUS_STOP_PHRASES.includes(text),
  }))
}
