import type { RecognitionResult } from '@smidge/core/voice/utterance-segmentation'

export interface Voice {
  /**
   * Speaks `text` at `speechRate`, where 1 is the platform's normal speed. Resolves when speech
   * finishes, fails or is stopped. Speech engines can omit that callback, so callers set a timeout.
   */
  speakText(text: string, speechRate: number): Promise<void>
  stopSpeaking(): void
  recognizer: SpeechRecognizer
}

/** Whether the phone can recognize English without uploading audio. */
export type RecognitionSupport =
  { status: 'available'; locale: string } | { status: 'download_required' | 'unsupported' }

/** A restart cannot recover from these. */
export type FatalEndReason =
  'not_allowed' | 'service_disabled' | 'download_required' | 'unsupported'
/** `completed` includes the end after a silence; `interrupted` is any transient error. */
export type RecognitionEndReason = 'completed' | 'interrupted' | FatalEndReason

export interface RecognitionListener {
  /** The microphone is open. */
  onStart(): void
  onResult(result: RecognitionResult): void
  /** The session's last event. It can come without `onStart`. */
  onEnd(reason: RecognitionEndReason): void
}

export interface SpeechRecognizer {
  getSupport(): Promise<RecognitionSupport>
  /** `pending` means that the system took the download over and will not report its end. */
  downloadLanguage(): Promise<'installed' | 'pending'>
  /**
   * Starts the only session, in a `locale` from `getSupport`. Events are asynchronous. Returns the
   * function that aborts the session, after which `listener` receives no event.
   */
  startRecognition(locale: string, listener: RecognitionListener): () => void
}
