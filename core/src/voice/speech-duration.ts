/** At `speechRate` 1, about 170 words a minute. */
const DURATION_PER_CHARACTER_MS = 65
const TIMEOUT_FACTOR = 1.5
const ENGINE_STARTUP_MS = 1_500
/** How long after the app's speech ends its transcript can still arrive. */
const MAX_ECHO_DELAY_MS = 1_500

export function estimateSpeechDurationMs(text: string, speechRate: number): number {
  return (text.length * DURATION_PER_CHARACTER_MS) / speechRate
}

/** The time after which an utterance whose end was never reported counts as finished. */
export function getSpeechTimeoutMs(text: string, speechRate: number): number {
  return ENGINE_STARTUP_MS + TIMEOUT_FACTOR * estimateSpeechDurationMs(text, speechRate)
}

/** The texts whose echo a result at `timeMs` can contain. `endedAtMs` is null during speech. */
export function selectEchoTexts(
  utterances: readonly { text: string; endedAtMs: number | null }[],
  timeMs: number
): string[] {
  return utterances
    .filter(({ endedAtMs }) => timeMs - (endedAtMs ?? timeMs) <= MAX_ECHO_DELAY_MS)
    .map(({ text }) => text)
}
