import type { CaptureMode } from '@smidge/core/camera/camera-state'
import { INITIAL_COACH_STATE } from '@smidge/core/coaching/machine/coach-state'
import { afterEach, beforeEach, vi } from 'vitest'
import { createStore } from 'zustand'
import { createCaptureController } from '@/lib/capture/capture-controller'
import type { CaptureRequest } from '@/lib/capture/capture-request'
import type { FilterState } from '@/lib/filters/filter-controller'
import type { SavePhotoRequest } from '@/lib/photos/photo'
import type { CameraStill } from '@/lib/services/camera'
import type { PhotoFiles } from '@/lib/services/photos'
import type { Settings } from '@/lib/settings/settings'
import { createSpeechOutput } from '@/lib/speech/speech-output'
import { createCameraFixture } from '../camera/camera-fixture'

export const EXPOSURE_DURATION_MS = 300
export const MOVIE_DURATION_MS = 1_500
const RENDER_DURATION_MS = 500
const UTTERANCE_DURATION_MS = 400

export const STILL_FILES = { jpegBytes: Uint8Array.of(1), thumbnailJpegBytes: Uint8Array.of(2) }
export const LIVE_PAIR = { jpegBytes: Uint8Array.of(3), movieBytes: Uint8Array.of(4) }

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers().restoreAllMocks())

export function resolveAfter<Value>(delayMs: number, value?: Value) {
  return new Promise<Value>((resolve) => setTimeout(resolve, delayMs, value))
}

/** A capture controller on a running camera whose lens records Live Photos in Quality mode. */
export function createCaptureFixture(settings: Partial<Settings> = {}) {
  const { controller: cameraController, openSession, ...camera } = createCameraFixture()
  camera.settingsStore.setState(settings)
  const still = { openTexture: vi.fn(), release: vi.fn() }
  const liveStill = { ...still, renderLivePair: vi.fn(async () => LIVE_PAIR) }
  const voice = {
    speakText: vi.fn((_text: string) => resolveAfter(UTTERANCE_DURATION_MS)),
    stopSpeaking: vi.fn(),
  }
  const screenReader = createStore(() => ({ isEnabled: false }))
  const savedPhotos: (SavePhotoRequest & { files?: PhotoFiles })[] = []

  const dependencies = {
    ...camera,
    cameraController,
    services: { haptics: { playPattern: vi.fn() } },
    cameraRenderer: { getFrameInput: vi.fn(() => ({ geometry: camera.getState() }) as never) },
    coachRunner: { store: createStore(() => INITIAL_COACH_STATE), notifyCapture: vi.fn() },
    filterController: {
      store: createStore<FilterState>(() => ({ selectedFilterId: null, stripItems: [] })),
    },
    speechOutput: createSpeechOutput({ ...camera, services: { voice, screenReader } as never }),
    stillRenderer: {
      renderDraft: vi.fn(async (): Promise<Uint8Array> => Uint8Array.of(0)),
      renderStill: vi.fn((_request: CaptureRequest, _still: CameraStill) =>
        resolveAfter(RENDER_DURATION_MS, STILL_FILES)
      ),
    },
    photoStorage: {
      async savePhoto(request: SavePhotoRequest) {
        const index = savedPhotos.push(request) - 1
        savedPhotos[index].files = await request.loadFiles().catch(() => undefined)
        return Boolean(savedPhotos[index].files)
      },
    },
  }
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
