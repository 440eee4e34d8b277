import { estimateSpeechDurationMs, getSpeechTimeoutMs } from '@smidge/core/voice/speech-duration'
import { createStore, type StoreApi } from 'zustand'
import type { ToastStore } from '@/lib/notices/toast-store'
import type { Services } from '@/lib/services/services'
import type { SettingsStore } from '@/lib/settings/settings'

const MAX_HISTORY_LENGTH = 8
const DEFAULT_TOPIC = 'default'
const TIP_TOPIC = 'tip'

/** Times are on the `performance.now()` clock. */
interface Utterance {
  text: string
  startedAtMs: number
  /** Null while it is audible. */
  endedAtMs: number | null
}

interface SpeechOptions {
  /** Stops the current utterance instead of waiting for it, for time-critical text. */
  isUrgent?: boolean
  /** Cancels this text alone, whether it is waiting or audible. */
  signal?: AbortSignal
  /** Only the newest text of a topic waits. Texts without a topic share one. */
  topic?: string
}

/** The only scheduler of speech and screen-reader announcements, so that two never overlap. */
export interface SpeechOutput {
  /** The most recent utterances, oldest first, with which recognition discards their echo. */
  store: StoreApi<{ utterances: readonly Utterance[] }>
  /** Resolves when `text` has finished or was dropped; never rejects. */
  speakText(text: string, options?: SpeechOptions): Promise<void>
  /**
   * Speaks a result that is also on screen, but only in hands-free mode or to a screen reader.
   * `topic` defaults to `text`, so that one outcome does not replace another.
   */
  speakOutcome(text: string, topic?: string): void
  /** Hands-free mode lasts until each function that this returned has been called. */
  enterHandsFreeMode(): () => void
  /**
   * Replaces the coach's tips, which wait behind all other text. Each is spoken once while it stays
   * listed, and never twice in a row. Removing an audible tip does not stop it.
   */
  setTips(texts: readonly string[]): void
  /** Stops an audible tip, and forgets which tips were spoken. */
  resetTips(): void
  /** Stops the current utterance, and starts no other until the returned function is called. */
  suspendSpeech(): () => void
}

interface SpeechOutputDependencies {
  services: Pick<Services, 'voice' | 'screenReader'>
  settingsStore: SettingsStore
}

interface SpeechRequest {
  text: string
  topic: string
  resolve?(): void
}

export function createSpeechOutput({
  services: { voice, screenReader },
  settingsStore,
}: SpeechOutputDependencies): SpeechOutput {
  const store: SpeechOutput['store'] = createStore(() => ({
    utterances: [] as readonly Utterance[],
  }))
  const suspensionTokens = new Set<symbol>()
  const handsFreeTokens = new Set<symbol>()
  let currentRequest: SpeechRequest | undefined
  let queuedRequests: SpeechRequest[] = []
  let listedTips: readonly string[] = []
  /** The last spoken tip, after any earlier ones that are still in `listedTips`. */
  let spokenTips: readonly string[] = []
  let timeoutId: ReturnType<typeof setTimeout> | undefined

  function takeNextTip(): SpeechRequest | undefined {
    const text = listedTips.find((tip) => !spokenTips.includes(tip))
    if (text === undefined) return undefined
    spokenTips = [...spokenTips.filter((tip) => listedTips.includes(tip)), text]
    return { text, topic: TIP_TOPIC }
  }

  function startNextRequest(): void {
    if (currentRequest || suspensionTokens.size > 0) return
    const { voiceEnabled, speechRate } = settingsStore.getState()
    const isAnnouncement = screenReader.getState().isEnabled
    if (!isAnnouncement && !voiceEnabled) {
      return queuedRequests.splice(0).forEach((request) => request.resolve?.())
    }
    const request = queuedRequests.shift() ?? takeNextTip()
    if (!request) return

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
    request.resolve?.()
    queuedRequests = queuedRequests.filter((queuedRequest) => queuedRequest !== request)
    if (request !== currentRequest) return
    currentRequest = undefined
    clearTimeout(timeoutId)
    store.setState(({ utterances }) => ({
      utterances: utterances.map((utterance) => ({
        ...utterance,
        endedAtMs: utterance.endedAtMs ?? performance.now(),
      })),
    }))
    startNextRequest()
  }

  function cancelRequest(request: SpeechRequest | undefined): void {
    if (!request) return
    if (request === currentRequest) voice.stopSpeaking()
    finishRequest(request)
  }

  function speakText(
    text: string,
    { isUrgent, signal, topic = DEFAULT_TOPIC }: SpeechOptions = {}
  ): Promise<void> {
    return new Promise((resolve) => {
      if (signal?.aborted) return resolve()
      const request = { text, topic, resolve }
      signal?.addEventListener('abort', () => cancelRequest(request))
      cancelRequest(queuedRequests.find((queuedRequest) => queuedRequest.topic === topic))
      queuedRequests = isUrgent ? [request, ...queuedRequests] : [...queuedRequests, request]
      if (isUrgent) cancelRequest(currentRequest)
      startNextRequest()
    })
  }

  settingsStore.subscribe((settings, previousSettings) => {
    if (previousSettings.voiceEnabled && !settings.voiceEnabled) voice.stopSpeaking()
  })
  screenReader.subscribe(({ isEnabled }) => isEnabled && voice.stopSpeaking())

  return {
    store,
    speakText,
    speakOutcome(text, topic = text) {
      const isRequired = handsFreeTokens.size > 0 || screenReader.getState().isEnabled
      if (isRequired) void speakText(text, { topic })
    },
    enterHandsFreeMode() {
      const token = Symbol()
      handsFreeTokens.add(token)
      return () => void handsFreeTokens.delete(token)
    },
    setTips(texts) {
      listedTips = texts
      spokenTips = spokenTips.filter((tip) => texts.includes(tip) || tip === spokenTips.at(-1))
      startNextRequest()
    },
    resetTips() {
      listedTips = spokenTips = []
      if (currentRequest?.topic === TIP_TOPIC) cancelRequest(currentRequest)
    },
    suspendSpeech() {
      const token = Symbol()
      suspensionTokens.add(token)
      cancelRequest(currentRequest)
      return () => {
        suspensionTokens.delete(token)
        startNextRequest()
      }
    },
  }
}

/** Passes each new toast to `speakOutcome`. */
export function watchToasts(toastStore: ToastStore, speechOutput: SpeechOutput): void {
  toastStore.subscribe(({ toast }) => toast && speechOutput.speakOutcome(toast.text))
}
