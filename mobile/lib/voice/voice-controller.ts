import type { VoiceCommand } from '@smidge/core/voice/command-phrases'
import { PAUSE_DURATION_MS } from '@smidge/core/voice/utterance-segmentation'
import { createStore, type StoreApi } from 'zustand'
import { createCommandDetector } from './command-detector'
import { createCommandHandlers, type CommandDependencies } from './command-handlers'
import { formatListeningFailure } from './outcome-texts'
import { startRecognitionLoop, type ListeningFailureReason } from './recognition-loop'
import {
  downloadLanguage,
  isVoiceEnabled,
  requestVoicePermissions,
  type VoiceSetupDependencies,
} from './voice-setup'

const CAPTION_DURATION_MS = 2_500
const MAX_CAPTION_LENGTH = 80

/** `starting` covers every moment at which listening is requested but the microphone is closed. */
type ListeningStatus = 'off' | 'starting' | 'listening'

type Caption = { kind: 'transcript'; text: string } | { kind: 'command'; command: VoiceCommand }

export interface VoiceState {
  /** False while the voice setting is off, or microphone or speech permission is denied. */
  isEnabled: boolean
  status: ListeningStatus
  /** Why the last attempt to listen failed. */
  failureReason: ListeningFailureReason | null
  /** What was last heard. It expires. */
  caption: Caption | null
  dialog: 'commands' | 'failure' | null
}

export interface VoiceController {
  store: StoreApi<VoiceState>
  /** Turning it on first asks for any permission that the user has not decided. */
  toggleListening(): Promise<void>
  openCommandList(): void
  closeDialog(): void
  downloadLanguage(): Promise<void>
}

export function createVoiceController(
  dependencies: CommandDependencies & VoiceSetupDependencies
): VoiceController {
  const { services, cameraController, speechOutput, permissions, settingsStore } = dependencies
  const { recognizer } = services.voice
  const store = createStore<VoiceState>(() => ({
    isEnabled: isVoiceEnabled(dependencies),
    status: 'off',
    failureReason: null,
    caption: null,
    dialog: null,
  }))
  const commandHandlers = createCommandHandlers(dependencies)
  const detector = createCommandDetector(speechOutput.store, {
    onUtterance: showTranscript,
    onCommand: runCommand,
  })
  let stopLoop: (() => void) | undefined
  let exitHandsFreeMode: (() => void) | undefined
  let isPausedForDialog = false
  let commandAtMs = -Infinity
  let captionTimeoutId: ReturnType<typeof setTimeout> | undefined

  function canListen(): boolean {
    const camera = cameraController.store.getState()
    return store.getState().isEnabled && camera.isEnabled && camera.status !== 'stopped'
  }

  function startListening(): void {
    if (!canListen() || store.getState().status !== 'off') return
    store.setState({ status: 'starting', failureReason: null })
    exitHandsFreeMode = speechOutput.enterHandsFreeMode()
    stopLoop = startRecognitionLoop(recognizer, {
      onStart: () => store.setState({ status: 'listening' }),
      onResult: detector.handleResult,
      onRestart() {
        store.setState({ status: 'starting' })
        detector.finishTranscript()
      },
      onFailure: reportFailure,
    })
  }

  function stopListening(): void {
    isPausedForDialog = false
    stopLoop?.()
    stopLoop = undefined
    exitHandsFreeMode?.()
    detector.discardTranscript()
    clearTimeout(captionTimeoutId)
    store.setState({ status: 'off', caption: null, dialog: null })
  }

  function reportFailure(failureReason: ListeningFailureReason): void {
    // Before `stopListening`, which exits hands-free mode.
    speechOutput.speakOutcome(formatListeningFailure(failureReason))
    stopListening()
    store.setState({ failureReason, dialog: 'failure' })
  }

  function showCaption(caption: Caption): void {
    clearTimeout(captionTimeoutId)
    captionTimeoutId = setTimeout(() => store.setState({ caption: null }), CAPTION_DURATION_MS)
    store.setState({ caption })
  }

  function showTranscript(text: string): void {
    // The rest of a sentence, such as "please", does not replace the command's confirmation.
    if (performance.now() - commandAtMs < PAUSE_DURATION_MS) return
    showCaption({ kind: 'transcript', text: text.slice(-MAX_CAPTION_LENGTH) })
  }

  function runCommand(command: VoiceCommand): void {
    // An earlier command of the same result may have left Camera.
    if (store.getState().status === 'off') return
    commandAtMs = performance.now()
    showCaption({ kind: 'command', command })
    closeDialog()
    commandHandlers[command]()
  }

  function closeDialog(): void {
    store.setState({ dialog: null })
    if (isPausedForDialog) startListening()
    isPausedForDialog = false
  }

  function reconcileState(): void {
    const { isEnabled, status, dialog } = store.getState()
    if (isEnabled !== isVoiceEnabled(dependencies)) store.setState({ isEnabled: !isEnabled })
    if (!canListen() && (status !== 'off' || dialog)) stopListening()
  }

  cameraController.store.subscribe(reconcileState)
  permissions.store.subscribe(reconcileState)
  settingsStore.subscribe(reconcileState)

  return {
    store,
    closeDialog,
    async toggleListening() {
      if (store.getState().status !== 'off') return stopListening()
      // The status stays `off` meanwhile, because Android reports a prompt as leaving the app.
      if (canListen() && (await requestVoicePermissions(dependencies))) startListening()
    },
    openCommandList() {
      // A screen reader speaks the listed phrases, which would run them.
      if (services.screenReader.getState().isEnabled && store.getState().status !== 'off') {
        stopListening()
        isPausedForDialog = true
      }
      store.setState({ dialog: 'commands' })
    },
    downloadLanguage() {
      closeDialog()
      store.setState({ failureReason: null })
      return downloadLanguage(dependencies)
    },
  }
}
