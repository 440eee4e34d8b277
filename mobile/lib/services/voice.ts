import type { SpeechRecognizer } from './speech-recognizer'

export interface Voice {
  /**
   * Speaks `text` at `speechRate`, where 1 is the platform's normal speed. Resolves when speech
   * finishes, fails or is stopped. Speech engines can omit that callback, so callers set a timeout.
   */
  speakText(text: string, speechRate: number): Promise<void>
  stopSpeaking(): void
  recognizer: SpeechRecognizer
}
