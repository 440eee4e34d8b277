import { selectSceneType } from '@smidge/core/coaching/machine/selectors'
import { createStore, type StoreApi } from 'zustand'
import type { CameraController } from '@/lib/camera/camera-controller'
import { selectIsSessionRequested, type CameraStoreState } from '@/lib/camera/camera-store'
import type { CoachRunner } from '@/lib/coaching/coach-runner'
import type { FilterController } from '@/lib/filters/filter-controller'
import type { CameraRenderer } from '@/lib/rendering/camera-renderer'
import type { Services } from '@/lib/services/services'
import type { SettingsStore } from '@/lib/settings/settings'
import { createCaptureProcessor, type CaptureProcessorDependencies } from './capture-processor'
import type { CaptureRequest } from './capture-request'
import { startCountdown, type CountdownSpeech } from './countdown'
import { syncLivePhotoMode, type LivePhotoStatus } from './live-photo-mode'

/** Bounds the drafts in memory and the unrendered stills on disk. */
export const MAX_PENDING_CAPTURE_COUNT = 50

export interface CaptureState {
  /** Null unless the timer is counting down. */
  remainingSeconds: number | null
  /** Exposures started since launch. */
  captureCount: number
  /** Captures whose full-size photo is not stored yet. */
  pendingCaptureCount: number
  livePhotoStatus: LivePhotoStatus
}

export interface CaptureController {
  store: StoreApi<CaptureState>
  /** Cancels a countdown, or else starts one or captures. Does nothing while the camera is off. */
  pressShutter(): void
  /** Returns whether a countdown was running. */
  cancelCountdown(): boolean
}

export interface CaptureControllerDependencies extends CaptureProcessorDependencies {
  services: Pick<Services, 'haptics'>
  settingsStore: SettingsStore
  cameraController: Pick<CameraController, 'store' | 'retainSession'>
  cameraRenderer: Pick<CameraRenderer, 'getFrameInput'>
  coachRunner: Pick<CoachRunner, 'store' | 'notifyCapture'>
  filterController: Pick<FilterController, 'store'>
  speechOutput: CountdownSpeech
}

export function createCaptureController(
  dependencies: CaptureControllerDependencies
): CaptureController {
  const { services, settingsStore, toastStore, cameraController, coachRunner } = dependencies
  const store = createStore<CaptureState>(() => ({
    remainingSeconds: null,
    captureCount: 0,
    pendingCaptureCount: 0,
    livePhotoStatus: 'off',
  }))
  const processCapture = createCaptureProcessor(dependencies)
  let stopCountdown: (() => void) | null = null
  let isCaptureDeferred = false

  function capturePhoto(): void {
    // During a flip there is no frame yet, so the capture waits for the first one.
    isCaptureDeferred = cameraController.store.getState().status === 'starting'
    if (isCaptureDeferred) return

    const { captureCount, pendingCaptureCount, livePhotoStatus } = store.getState()
    if (pendingCaptureCount >= MAX_PENDING_CAPTURE_COUNT) {
      return toastStore.showToast({ text: 'Still saving your last photos. Try again in a moment.' })
    }
    const request = createCaptureRequest(dependencies, livePhotoStatus === 'on')
    if (!request) {
      return toastStore.showToast({ tone: 'error', text: 'No photo was taken. Please try again.' })
    }

    services.haptics.playPattern('impact')
    store.setState({ captureCount: captureCount + 1, pendingCaptureCount: pendingCaptureCount + 1 })
    void processCapture(request).finally(() =>
      store.setState((state) => ({ pendingCaptureCount: state.pendingCaptureCount - 1 }))
    )
    coachRunner.notifyCapture()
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
      isCaptureDeferred = false
      cancelCountdown()
    }
    if (isCaptureDeferred) capturePhoto()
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
      if (timerSeconds === 0) return capturePhoto()
      stopCountdown = startCountdown({
        durationSeconds: timerSeconds,
        speechOutput: dependencies.speechOutput,
        onTick(remainingSeconds) {
          services.haptics.playPattern('selection')
          store.setState({ remainingSeconds })
        },
        onComplete() {
          capturePhoto()
          cancelCountdown()
        },
      })
    },
  }
}

function selectIsShutterEnabled(state: CameraStoreState): boolean {
  return state.isEnabled && selectIsSessionRequested(state)
}

/** Null while the camera delivers no frames. */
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
  const { session, aspect, lens } = cameraController.store.getState()
  const previewInput = cameraRenderer.getFrameInput()
  if (!session || !previewInput) return null
  return {
    session,
    previewInput,
    isLive,
    captureMode: settingsStore.getState().captureMode,
    metadata: {
      id: crypto.randomUUID(),
      createdAt: new Date(),
      filterId: filterController.store.getState().selectedFilterId,
      sceneType: selectSceneType(coachRunner.store.getState()),
      aspect,
      lens,
    },
  }
}
