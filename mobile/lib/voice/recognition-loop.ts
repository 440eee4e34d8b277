import type {
  FatalEndReason,
  RecognitionEndReason,
  RecognitionListener,
  SpeechRecognizer,
} from '@/lib/services/voice'

const MIN_RESTART_DELAY_MS = 100
const MAX_RESTART_DELAY_MS = 2_000
/** Covers the support check and the opening of the microphone, neither of which may ever answer. */
const START_TIMEOUT_MS = 4_000
/** A session that listened for this long counts as a success, even if it heard nothing. */
const STABLE_DURATION_MS = 2_000
/** The loop stops when attempts have failed for this long. It outlasts a brief interruption. */
const RETRY_TIMEOUT_MS = 10_000

export type ListeningFailureReason = FatalEndReason | 'microphone_busy'

interface RecognitionLoopListener extends Omit<RecognitionListener, 'onEnd'> {
  /** An attempt ended, and another will start. */
  onRestart(): void
  /** The loop has stopped. */
  onFailure(reason: ListeningFailureReason): void
}

/** Keeps a session open, since recognizers end theirs after a silence. Returns the stop function. */
export function startRecognitionLoop(
  recognizer: SpeechRecognizer,
  listener: RecognitionLoopListener
): () => void {
  let locale: string | undefined
  let attemptId = 0
  let abortSession: (() => void) | undefined
  let timeoutId: ReturnType<typeof setTimeout> | undefined
  let restartDelayMs = MIN_RESTART_DELAY_MS
  let retryDeadlineMs = performance.now() + RETRY_TIMEOUT_MS
  let stableAtMs = Infinity

  async function startAttempt(): Promise<void> {
    const currentAttemptId = attemptId
    stableAtMs = Infinity
    timeoutId = setTimeout(() => endAttempt('interrupted'), START_TIMEOUT_MS)
    try {
      if (!locale) {
        const support = await recognizer.getSupport()
        if (currentAttemptId !== attemptId) return
        if (support.status !== 'available') return endAttempt(support.status)
        locale = support.locale
      }
      abortSession = recognizer.startRecognition(locale, sessionListener)
    } catch {
      if (currentAttemptId === attemptId) endAttempt('interrupted')
    }
  }

  function cancelAttempt(): void {
    attemptId += 1
    clearTimeout(timeoutId)
    abortSession?.()
    abortSession = undefined
  }

  function endAttempt(reason: RecognitionEndReason): void {
    cancelAttempt()
    if (reason !== 'completed' && reason !== 'interrupted') return listener.onFailure(reason)

    const timeMs = performance.now()
    if (timeMs >= stableAtMs) {
      restartDelayMs = MIN_RESTART_DELAY_MS
      retryDeadlineMs = timeMs + RETRY_TIMEOUT_MS
    }
    if (timeMs >= retryDeadlineMs) {
      return listener.onFailure(locale ? 'microphone_busy' : 'service_disabled')
    }
    timeoutId = setTimeout(startAttempt, restartDelayMs)
    restartDelayMs = Math.min(2 * restartDelayMs, MAX_RESTART_DELAY_MS)
    listener.onRestart()
  }

  const sessionListener: RecognitionListener = {
    onStart() {
      clearTimeout(timeoutId)
      stableAtMs = performance.now() + STABLE_DURATION_MS
      listener.onStart()
    },
    onResult(result) {
      if (result.transcript) stableAtMs = performance.now()
      listener.onResult(result)
    },
    onEnd(reason) {
      abortSession = undefined
      endAttempt(reason)
    },
  }

  void startAttempt()
  return cancelAttempt
}
