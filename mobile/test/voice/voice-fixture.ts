import { INITIAL_COACH_STATE } from '@smidge/core/coaching/machine/coach-state'
import { onTestFinished, vi } from 'vitest'
import { createStore } from 'zustand'
import { createCaptureController } from '@/lib/capture/capture-controller'
import { loadPermissions } from '@/lib/permissions/permissions'
import { createSpeechOutput } from '@/lib/speech/speech-output'
import { createVoiceController } from '@/lib/voice/voice-controller'
import { fakeRecognizer, queuePhrase, recognitionStore } from '../../../dev/fakes/fake-recognizer'
import { createCameraFixture } from '../camera/camera-fixture'

export const SPEECH_DURATION_MS = 600

/** The real camera, capture and speech objects around the scripted recognizer, on a fake clock. */
export async function createVoiceFixture({ statuses = {}, promptAnswer = 'granted' } = {}) {
  vi.useFakeTimers()
  recognitionStore.setState(recognitionStore.getInitialState())
  const camera = createCameraFixture()
  const { settingsStore, toastStore, foregroundMonitor, controller: cameraController } = camera
  const services = {
    foregroundMonitor,
    lockStateMonitor: { ...createStore(() => ({ isLocked: false })), requestUnlock: vi.fn() },
    haptics: { playPattern: vi.fn() },
    screenReader: { ...createStore(() => ({ isEnabled: false })), announceText: vi.fn() },
    permissionService: {
      getStatus: async (name) => statuses[name] ?? 'granted',
      requestPermission: vi.fn(async (name) => (statuses[name] = promptAnswer)),
      openSystemSettings: vi.fn(),
    },
    voice: {
      speakText: vi.fn(() => new Promise((resolve) => setTimeout(resolve, SPEECH_DURATION_MS))),
      stopSpeaking: vi.fn(),
      recognizer: {
        getSupport: vi.fn(fakeRecognizer.getSupport),
        downloadLanguage: vi.fn(fakeRecognizer.downloadLanguage),
        startRecognition: vi.fn(fakeRecognizer.startRecognition),
      },
    },
  }
  const dependencies = {
    services,
    settingsStore,
    toastStore,
    cameraController,
    permissions: await loadPermissions(services),
    speechOutput: createSpeechOutput({ services, settingsStore }),
    coachRunner: {
      store: createStore(() => INITIAL_COACH_STATE),
      startSession: vi.fn(),
      stopSession: vi.fn(),
      requestTip: vi.fn(),
    },
    filterController: {
      selectNextFilter: vi.fn(() => 'linen'),
      selectPreviousFilter: vi.fn(() => null),
    },
  }
  const captureController = createCaptureController(dependencies)
  const controller = createVoiceController({ ...dependencies, captureController })
  const captions = []
  controller.store.subscribe(({ caption }, previousState) => {
    if (caption && caption !== previousState.caption) captions.push(caption)
  })
  onTestFinished(() => {
    cameraController.setEnabled(false)
    vi.useRealTimers()
  })

  return {
    ...dependencies,
    captureController,
    controller,
    captions,
    recognizer: services.voice.recognizer,
    getState: controller.store.getState,
    getSpokenTexts: () => services.voice.speakText.mock.calls.map(([text]) => text),
    isMicrophoneOpen: () => recognitionStore.getState().isListening,
    async toggleListening() {
      await controller.toggleListening()
      await vi.advanceTimersByTimeAsync(100)
    },
    async sayPhrase(phrase: string) {
      queuePhrase(phrase)
      await vi.advanceTimersByTimeAsync(150 * (phrase.split(' ').length + 1))
    },
  }
}

export async function createListeningFixture() {
  const fixture = await createVoiceFixture()
  await fixture.toggleListening()
  return fixture
}
