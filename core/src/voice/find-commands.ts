import { COMMAND_PHRASES, VOICE_COMMANDS, type VoiceCommand } from './command-phrases'
import { parseWords, type TranscriptWord } from './transcript-words'

const NEGATIONS = new Set(['dont', 'not', 'never'])

const PHRASES = VOICE_COMMANDS.filter((command) => command !== 'stop').map((command) => ({
  command,
  phraseWords: parseWords(COMMAND_PHRASES[command]),
}))

/** The phrases in `words`, in order. Excludes "stop", which depends on the pauses around it. */
export function findCommands(words: readonly TranscriptWord[]): VoiceCommand[] {
  return words.flatMap((_, startIndex) => {
    const phrase = PHRASES.find(({ phraseWords }) =>
      phraseWords.every(({ text }, index) => text === words[startIndex + index]?.text)
    )
    return phrase && !NEGATIONS.has(words[startIndex - 1]?.text) ? [phrase.command] : []
  })
}

/** Multiset difference: removes the earliest occurrence for each entry of `excludedCommands`. */
export function subtractCommands(
  commands: readonly VoiceCommand[],
  excludedCommands: readonly VoiceCommand[]
): VoiceCommand[] {
  const counts = new Map<VoiceCommand, number>()
  for (const command of excludedCommands) counts.set(command, (counts.get(command) ?? 0) + 1)
  return commands.filter((command) => {
    const count = counts.get(command) ?? 0
    counts.set(command, count - 1)
    return count <= 0
  })
}
