/** At `speechRate` 1, about 170 words a minute. */
const DURATION_PER_CHARACTER_MS = 65
const TIMEOUT_FACTOR = 1.5
const ENGINE_STARTUP_MS = 1_500

export function estimateSpeechDurationMs(text: string, speechRate: number): number {
  return (text.length * DURATION_PER_CHARACTER_MS) / speechRate
}

/** The time after which an utterance whose end was never reported counts as finished. */
export function getSpeechTimeoutMs(text: string, speechRate: number): number {
  return ENGINE_STARTUP_MS + TIMEOUT_FACTOR * estimateSpeechDurationMs(text, speechRate)
}
