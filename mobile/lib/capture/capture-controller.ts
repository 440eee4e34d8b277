import { selectSceneType } from '@smidge/core/coaching/machine/selectors'
import { createStore, type StoreApi } from 'zustand'
import type { CameraController } from '@/lib/camera/camera-controller'
import { selectIsSessionRequested, type CameraStoreState } from '@/lib/camera/camera-store'
import type { CoachRunner } from '@/lib/coaching/coach-runner'
import type { FilterController } from '@/lib/filters/filter-controller'
import type { PhotoStorage } from '@/lib/photos/photo-storage'
import { CAPTURE_FAILURE_TOAST_TAG } from '@/lib/photos/save-outcome'
import type { CameraRenderer } from '@/lib/rendering/camera-renderer'
import type { Services } from '@/lib/services/services'
import { selectCaptureMode, type SettingsStore } from '@/lib/settings/settings'
import type { SpeechOutput } from '@/lib/speech/speech-output'
import { getUtcOffsetMinutes } from '@/lib/stills/exif'
import {
  processCapture,
  type CaptureProcessorDependencies,
  type CaptureRequest,
} from './capture-processor'
import { startCountdown, type CountdownSpeech } from './countdown'
import { syncLivePhotoMode, type LivePhotoStatus } from './live-photo-mode'

/** Bounds the drafts in memory and the unrendered stills on disk. */
export const MAX_PENDING_CAPTURE_COUNT = 50

export interface CaptureState {
  /** Null unless the timer is counting down. */
  remainingSeconds: number | null
  /** Exposures started since launch. */
  captureCount: number
  livePhotoStatus: LivePhotoStatus
}

export interface CaptureController {
  store: StoreApi<CaptureState>
  /** Cancels a countdown, or else starts one or captures. Does nothing while the camera is off. */
  pressShutter(): void
  /** Returns whether a countdown was running. */
  cancelCountdown(): boolean
}

interface CaptureControllerDependencies extends CaptureProcessorDependencies {
  services: Pick<Services, 'haptics' | 'photoFileStore'>
  settingsStore: SettingsStore
  cameraController: Pick<CameraController, 'store' | 'retainSession'>
  cameraRenderer: Pick<CameraRenderer, 'getFrameInput'>
  coachRunner: Pick<CoachRunner, 'store' | 'notifyCapture'>
  filterController: Pick<FilterController, 'store'>
  photoStorage: Pick<PhotoStorage, 'savePhoto' | 'waitForLibraryCopies'>
  speechOutput: CountdownSpeech & Pick<SpeechOutput, 'enterHandsFreeMode'>
}

export function createCaptureController(
  dependencies: CaptureControllerDependencies
): CaptureController {
  const { services, settingsStore, toastStore, cameraController, coachRunner } = dependencies
  const store = createStore<CaptureState>(() => ({
    remainingSeconds: null,
    captureCount: 0,
    livePhotoStatus: 'off',
  }))
  let stopCountdown: (() => void) | null = null
  let pendingCaptureCount = 0
  /** A capture that waits for the camera to start, as during a flip. */
  let deferredCapture: { isTimed: boolean } | null = null

  /** After a countdown the user is away from the phone, so every toast of that photo is spoken. */
  function requestCapture({ isTimed }: { isTimed: boolean }): void {
    deferredCapture = cameraController.store.getState().status === 'starting' ? { isTimed } : null
    if (deferredCapture) return
    if (!isTimed) return void capturePhoto()
    const exitHandsFreeMode = dependencies.speechOutput.enterHandsFreeMode()
    void capturePhoto().then(dependencies.photoStorage.waitForLibraryCopies).then(exitHandsFreeMode)
  }

  async function capturePhoto(): Promise<void> {
    const tag = CAPTURE_FAILURE_TOAST_TAG
    if (pendingCaptureCount >= MAX_PENDING_CAPTURE_COUNT) {
      const text = 'Still saving your last photos. Try again in a moment.'
      return toastStore.showToast({ tag, text })
    }
    const request = createCaptureRequest(dependencies, store.getState().livePhotoStatus === 'on')
    if (!request) {
      const text = 'No photo was taken. Please try again.'
      return toastStore.showToast({ tag, tone: 'error', text })
    }

    services.haptics.playPattern('impact')
    store.setState(({ captureCount }) => ({ captureCount: captureCount + 1 }))
    pendingCaptureCount++
    const processing = processCapture(dependencies, request)
    coachRunner.notifyCapture()
    await processing
    pendingCaptureCount--
  }

  function cancelCountdown(): boolean {
    if (!stopCountdown) return false
    stopCountdown()
    stopCountdown = null
    store.setState({ remainingSeconds: null })
    return true
  }

  syncLivePhotoMode(dependencies, (livePhotoStatus) => store.setState({ livePhotoStatus }))
  cameraController.store.subscribe((cameraState) => {
    if (!selectIsShutterEnabled(cameraState)) {
      deferredCapture = null
      cancelCountdown()
    }
    if (deferredCapture) requestCapture(deferredCapture)
  })
  settingsStore.subscribe((settings, previousSettings) => {
    if (settings.timerSeconds !== previousSettings.timerSeconds) cancelCountdown()
  })

  return {
    store,
    cancelCountdown,
    pressShutter() {
      if (cancelCountdown() || !selectIsShutterEnabled(cameraController.store.getState())) return
      const { timerSeconds } = settingsStore.getState()
      if (timerSeconds === 0) return requestCapture({ isTimed: false })
      stopCountdown = startCountdown({
        durationSeconds: timerSeconds,
        speechOutput: dependencies.speechOutput,
        onTick(remainingSeconds) {
          services.haptics.playPattern('selection')
          store.setState({ remainingSeconds })
        },
        onComplete() {
          requestCapture({ isTimed: true })
          cancelCountdown()
        },
      })
    },
  }
}

function selectIsShutterEnabled(state: CameraStoreState): boolean {
  return state.isEnabled && selectIsSessionRequested(state)
}

/** Null while the camera has no session. */
function createCaptureRequest(
  {
    settingsStore,
    cameraController,
    cameraRenderer,
    coachRunner,
    filterController,
  }: CaptureControllerDependencies,
  isLive: boolean
): CaptureRequest | null {
  const { session, aspect, lens, rotationDegrees } = cameraController.store.getState()
  if (!session) return null
  const createdAt = new Date()
  return {
    session,
    previewInput: cameraRenderer.getFrameInput(),
    rotationDegrees,
    isLive,
    captureMode: selectCaptureMode(settingsStore.getState()),
    metadata: {
      id: crypto.randomUUID(),
      createdAt,
      utcOffsetMinutes: getUtcOffsetMinutes({ createdAt, utcOffsetMinutes: null }),
      filterId: filterController.store.getState().selectedFilterId,
      sceneType: selectSceneType(coachRunner.store.getState()),
      aspect,
      lens,
    },
  }
}
