import type { SpeechOutput } from '@/lib/speech/speech-output'

const TICK_INTERVAL_MS = 1_000

export type CountdownSpeech = Pick<SpeechOutput, 'speakText' | 'suspendSpeech'>

interface CountdownOptions {
  durationSeconds: number
  speechOutput: CountdownSpeech
  /** Called at once with `durationSeconds`, then each second down to 1. */
  onTick(remainingSeconds: number): void
  onComplete(): void
}

/** Speaks each remaining second. Returns the function that cancels the countdown. */
export function startCountdown(options: CountdownOptions): () => void {
  const { speechOutput } = options
  const abortController = new AbortController()
  const { signal } = abortController
  let remainingSeconds = options.durationSeconds
  let resumeSpeech: (() => void) | undefined

  // Speech is suspended between two numbers, because the next number would cut a tip short.
  async function announceTick(tickSeconds: number): Promise<void> {
    options.onTick(tickSeconds)
    const utterance = speechOutput.speakText(String(tickSeconds), { isUrgent: true, signal })
    resumeSpeech?.()
    await utterance
    if (tickSeconds === remainingSeconds && !signal.aborted) {
      resumeSpeech = speechOutput.suspendSpeech()
    }
  }

  function stopCountdown(): void {
    clearInterval(intervalId)
    abortController.abort()
    resumeSpeech?.()
  }

  const intervalId = setInterval(() => {
    remainingSeconds -= 1
    if (remainingSeconds > 0) return void announceTick(remainingSeconds)
    // The capture comes first: it ends the coaching session, which discards a waiting tip.
    options.onComplete()
    stopCountdown()
  }, TICK_INTERVAL_MS)

  void announceTick(remainingSeconds)
  return stopCountdown
}
