import type { RecognitionResult } from '@smidge/core/voice/utterance-segmentation'
import type {
  RecognitionEndReason,
  RecognitionListener,
  RecognitionSupport,
  SpeechRecognizer,
} from '@/lib/services/voice'
import { createDevStore } from '../state/dev-store'

const START_DELAY_MS = 50
const RESULT_INTERVAL_MS = 150
const SILENCE_TIMEOUT_MS = 30_000

export interface RecognitionState {
  support: RecognitionSupport['status']
  /** Replaces the script with the browser's recognizer, which may upload audio. */
  isBrowserRecognitionEnabled: boolean
  /** While set, every session ends with it, as during a phone call. */
  failureReason: RecognitionEndReason | null
  isListening: boolean
  /** Played in order, word by word. A phrase is removed with its final result. */
  queuedPhrases: string[]
  /** Setting it delivers that result synchronously. */
  result: RecognitionResult | null
}

export const recognitionStore = createDevStore<RecognitionState>('recognition', {
  support: 'available',
  isBrowserRecognitionEnabled: false,
  failureReason: null,
  isListening: false,
  queuedPhrases: [],
  result: null,
})

/** Plays scripted phrases, and like a phone ends its session after a silence. */
export const fakeRecognizer: SpeechRecognizer = {
  async getSupport() {
    const status = recognitionStore.getState().support
    return status === 'available' ? { status, locale: 'en-US' } : { status }
  },
  async downloadLanguage() {
    recognitionStore.setState({ support: 'available' })
    return 'installed'
  },
  startRecognition(_locale, listener) {
    if (recognitionStore.getState().isListening) {
      throw new Error('startRecognition was called while another session is listening')
    }
    return startScriptedSession(listener)
  },
}

export function queuePhrase(phrase: string): void {
  recognitionStore.setState(({ queuedPhrases }) => ({ queuedPhrases: [...queuedPhrases, phrase] }))
}

function startScriptedSession(listener: RecognitionListener): () => void {
  let timeoutId = setTimeout(openMicrophone, START_DELAY_MS)
  let playedWordCount = 0

  function scheduleCallback(callback: () => void, delayMs: number): void {
    clearTimeout(timeoutId)
    timeoutId = setTimeout(callback, delayMs)
  }

  function scheduleNextEvent(): void {
    const hasPhrase = recognitionStore.getState().queuedPhrases.length > 0
    if (hasPhrase) scheduleCallback(playNextResult, RESULT_INTERVAL_MS)
    else scheduleCallback(() => endSession('completed'), SILENCE_TIMEOUT_MS)
  }

  function openMicrophone(): void {
    const endReason = getEndReason(recognitionStore.getState())
    if (endReason) return endSession(endReason)
    // Phrases said to a closed microphone are lost.
    recognitionStore.setState({ isListening: true, queuedPhrases: [] })
    listener.onStart()
  }

  function playNextResult(): void {
    const { queuedPhrases } = recognitionStore.getState()
    const words = queuedPhrases[0].trim().split(/\s+/)
    const isFinal = playedWordCount === words.length
    const transcript = words.slice(0, playedWordCount + 1).join(' ')
    playedWordCount = isFinal ? 0 : playedWordCount + 1
    recognitionStore.setState({
      result: { transcript, isFinal },
      queuedPhrases: queuedPhrases.slice(isFinal ? 1 : 0),
    })
  }

  function abortSession(): void {
    clearTimeout(timeoutId)
    unsubscribe()
    recognitionStore.setState({ isListening: false, queuedPhrases: [] })
  }

  function endSession(reason: RecognitionEndReason): void {
    abortSession()
    listener.onEnd(reason)
  }

  const unsubscribe = recognitionStore.subscribe((state, previousState) => {
    if (!state.isListening) return
    const endReason = getEndReason(state)
    if (endReason) return endSession(endReason)
    scheduleNextEvent()
    if (state.result && state.result !== previousState.result) listener.onResult(state.result)
  })
  return abortSession
}

function getEndReason(state: RecognitionState): RecognitionEndReason | null {
  // The app restarts a completed session, which hands it to the browser's recognizer.
  if (state.isBrowserRecognitionEnabled) return 'completed'
  return state.support === 'available' ? state.failureReason : state.support
}
