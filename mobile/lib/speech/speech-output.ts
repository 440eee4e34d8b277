import { estimateSpeechDurationMs, getSpeechTimeoutMs } from '@smidge/core/voice/speech-duration'
import { createStore, type StoreApi } from 'zustand'
import type { Services } from '@/lib/services/services'
import type { SettingsStore } from '@/lib/settings/settings'

const MAX_HISTORY_LENGTH = 8

/** Times are on the `performance.now()` clock. */
export interface Utterance {
  text: string
  startedAtMs: number
  /** Null while it is audible. */
  endedAtMs: number | null
}

export interface SpeechOptions {
  /** Stops the current utterance instead of waiting for it, for time-critical text. */
  isUrgent?: boolean
  /** Cancels this text alone, whether it is waiting or audible. */
  signal?: AbortSignal
}

/** The only path to the speech engine and the screen reader, so that two voices never overlap. */
export interface SpeechOutput {
  /** The most recent utterances, oldest first, with which recognition discards their echo. */
  store: StoreApi<{ utterances: readonly Utterance[] }>
  /** Only the newest text waits. Resolves when `text` has finished or was dropped; never rejects. */
  speakText(text: string, options?: SpeechOptions): Promise<void>
  /** Stops the current utterance, and starts no other until the returned function is called. */
  suspendSpeech(): () => void
}

interface SpeechOutputDependencies {
  services: Pick<Services, 'voice' | 'screenReader'>
  settingsStore: SettingsStore
}

interface SpeechRequest {
  text: string
  resolve(): void
}

export function createSpeechOutput({
  services: { voice, screenReader },
  settingsStore,
}: SpeechOutputDependencies): SpeechOutput {
  const store: SpeechOutput['store'] = createStore(() => ({
    utterances: [] as readonly Utterance[],
  }))
  const suspensions = new Set<symbol>()
  let currentRequest: SpeechRequest | null = null
  let queuedRequest: SpeechRequest | null = null
  let timeoutId: ReturnType<typeof setTimeout> | undefined

  function startQueuedRequest(): void {
    const request = queuedRequest
    if (!request || currentRequest || suspensions.size > 0) return
    queuedRequest = null
    const { voiceEnabled, speechRate } = settingsStore.getState()
    const isAnnouncement = screenReader.getState().isEnabled
    if (!isAnnouncement && !voiceEnabled) return request.resolve()

    const { text } = request
    currentRequest = request
    // An announcement never reports its end, and a speech engine can fail to.
    timeoutId = setTimeout(
      () => cancelRequest(request),
      isAnnouncement ? estimateSpeechDurationMs(text, 1) : getSpeechTimeoutMs(text, speechRate)
    )
    const utterance = { text, startedAtMs: performance.now(), endedAtMs: null }
    store.setState(({ utterances }) => ({
      utterances: [...utterances, utterance].slice(-MAX_HISTORY_LENGTH),
    }))
    if (isAnnouncement) screenReader.announceText(text)
    else void voice.speakText(text, speechRate).then(() => finishRequest(request))
  }

  function finishRequest(request: SpeechRequest): void {
    request.resolve()
    if (request === queuedRequest) queuedRequest = null
    if (request !== currentRequest) return
    currentRequest = null
    clearTimeout(timeoutId)
    store.setState(({ utterances }) => ({
      utterances: utterances.map((utterance) => ({
        ...utterance,
        endedAtMs: utterance.endedAtMs ?? performance.now(),
      })),
    }))
    startQueuedRequest()
  }

  function cancelRequest(request: SpeechRequest | null): void {
    if (!request) return
    if (request === currentRequest) voice.stopSpeaking()
    finishRequest(request)
  }

  settingsStore.subscribe((settings, previousSettings) => {
    if (previousSettings.voiceEnabled && !settings.voiceEnabled) voice.stopSpeaking()
  })
  screenReader.subscribe(({ isEnabled }) => isEnabled && voice.stopSpeaking())

  return {
    store,
    speakText: (text, { isUrgent, signal } = {}) =>
      new Promise((resolve) => {
        if (signal?.aborted) return resolve()
        const request = { text, resolve }
        signal?.addEventListener('abort', () => cancelRequest(request))
        cancelRequest(queuedRequest)
        if (isUrgent) cancelRequest(currentRequest)
        queuedRequest = request
        startQueuedRequest()
      }),
    suspendSpeech() {
      const suspension = Symbol()
      suspensions.add(suspension)
      cancelRequest(currentRequest)
      return () => {
        suspensions.delete(suspension)
        startQueuedRequest()
      }
    },
  }
}
