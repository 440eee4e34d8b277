import type {
  FatalEndReason,
  RecognitionEndReason,
  RecognitionListener,
  SpeechRecognizer,
} from '@/lib/services/voice'

const MIN_RESTART_DELAY_MS = 100
const MAX_RESTART_DELAY_MS = 5_000
const START_TIMEOUT_MS = 5_000
/** A session that listened for this long resets the backoff. */
const STABLE_DURATION_MS = 2_000

export interface RecognitionLoopListener extends Omit<RecognitionListener, 'onEnd'> {
  /** A session ended, and another will start. */
  onRestart(): void
  /** The loop has stopped. */
  onFailure(reason: FatalEndReason): void
}

/** Keeps a session open, since recognisers end theirs after a silence. Returns the stop function. */
export function startRecognitionLoop(
  recognizer: SpeechRecognizer,
  locale: string,
  listener: RecognitionLoopListener
): () => void {
  let abortSession: (() => void) | undefined
  let timeoutId: ReturnType<typeof setTimeout> | undefined
  let restartDelayMs = MIN_RESTART_DELAY_MS
  let startedAtMs = Infinity

  function startSession(): void {
    startedAtMs = Infinity
    timeoutId = setTimeout(() => {
      abortSession?.()
      handleEnd('interrupted')
    }, START_TIMEOUT_MS)
    abortSession = recognizer.startRecognition(locale, {
      onStart() {
        clearTimeout(timeoutId)
        startedAtMs = performance.now()
        listener.onStart()
      },
      onResult: listener.onResult,
      onEnd: handleEnd,
    })
  }

  function handleEnd(reason: RecognitionEndReason): void {
    clearTimeout(timeoutId)
    abortSession = undefined
    if (reason !== 'completed' && reason !== 'interrupted') return listener.onFailure(reason)

    if (performance.now() - startedAtMs >= STABLE_DURATION_MS) restartDelayMs = MIN_RESTART_DELAY_MS
    timeoutId = setTimeout(startSession, restartDelayMs)
    restartDelayMs = Math.min(2 * restartDelayMs, MAX_RESTART_DELAY_MS)
    listener.onRestart()
  }

  startSession()
  return () => {
    clearTimeout(timeoutId)
    abortSession?.()
  }
}
