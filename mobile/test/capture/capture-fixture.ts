import type { CaptureMode } from '@smidge/core/camera/camera-state'
import { INITIAL_COACH_STATE } from '@smidge/core/coaching/machine/coach-state'
import { afterEach, beforeEach, vi } from 'vitest'
import { createStore } from 'zustand'
import { createCaptureController } from '@/lib/capture/capture-controller'
import type { FilterState } from '@/lib/filters/filter-controller'
import type { Settings } from '@/lib/settings/settings'
import { createSpeechOutput, watchToasts } from '@/lib/speech/speech-output'
import { createCameraFixture } from '../camera/camera-fixture'

export const EXPOSURE_DURATION_MS = 300
export const MOVIE_DURATION_MS = 1_500
const SAVE_DURATION_MS = 500
const UTTERANCE_DURATION_MS = 400

/** Registers the hooks that give each test of the calling file a fake clock. */
export function setUpFakeTimers() {
  beforeEach(() => void vi.useFakeTimers())
  afterEach(() => void vi.useRealTimers().restoreAllMocks())
}

export function resolveAfter<Value>(delayMs: number, value?: Value) {
  return new Promise<Value>((resolve) => setTimeout(resolve, delayMs, value))
}

/** A capture controller on a running camera whose lens records Live Photos in Quality mode. */
export function createCaptureFixture(settings: Partial<Settings> = {}) {
  const { controller: cameraController, openSession, ...camera } = createCameraFixture()
  camera.settingsStore.setState(settings)
  const still = { uri: 'still.jpg' }
  const liveStill = { ...still, renderLivePair: vi.fn() }
  const voice = {
    speakText: vi.fn((_text: string) => resolveAfter(UTTERANCE_DURATION_MS)),
    stopSpeaking: vi.fn(),
  }
  const screenReader = createStore(() => ({ isEnabled: false }))
  const savedPhotos = []

  const dependencies = {
    ...camera,
    cameraController,
    services: {
      haptics: { playPattern: vi.fn() },
      photoFileStore: { getAvailableBytes: vi.fn(() => Infinity) },
    },
    cameraRenderer: { getFrameInput: vi.fn(() => ({ geometry: camera.getState() }) as never) },
    coachRunner: { store: createStore(() => INITIAL_COACH_STATE), notifyCapture: vi.fn() },
    filterController: {
      store: createStore<FilterState>(() => ({ selectedFilterId: null, stripItems: [] })),
    },
    speechOutput: createSpeechOutput({ ...camera, services: { voice, screenReader } as never }),
    stillRenderer: { renderDraft: vi.fn(async () => Uint8Array.of(0)) },
    photoStorage: {
      savePhoto: vi.fn(async ({ manifest, draft, exposure }) => {
        savedPhotos.push({ ...manifest, draft: await draft, still: await exposure })
        return resolveAfter(SAVE_DURATION_MS, 'saved')
      }),
      waitForLibraryCopies: async () => {},
    },
  }
  watchToasts(camera.toastStore, dependencies.speechOutput)
  const controller = createCaptureController(dependencies)

  function startSession(captureModes: CaptureMode[] | null = ['quality']) {
    const recorder = {
      captureModes: captureModes ?? [],
      setEnabled: vi.fn(async (_isEnabled: boolean) => {}),
      captureStill: vi.fn(() => resolveAfter(MOVIE_DURATION_MS, liveStill)),
    }
    const session = openSession({}, captureModes && recorder)
    session.captureStill.mockImplementation(() => resolveAfter(EXPOSURE_DURATION_MS, still))
    cameraController.reportFirstFrame({ width: 768, height: 1024 })
    return { session, recorder }
  }

  return {
    ...dependencies,
    ...startSession(),
    controller,
    startSession,
    still,
    liveStill,
    savedPhotos,
    getSpokenTexts: () => voice.speakText.mock.calls.map(([text]) => text),
    getToastText: () => camera.toastStore.getState().toast?.text,
  }
}
