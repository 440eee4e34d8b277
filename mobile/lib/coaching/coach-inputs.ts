import { getFrameCrop } from '@smidge/core/camera/coordinate-spaces'
import { getMotionState } from '@smidge/core/camera/motion'
import { MEASUREMENT_INTERVAL_MS } from '@smidge/core/coaching/limits'
import type { CoachInput } from '@smidge/core/coaching/machine/coach-event'
import type { CoachState } from '@smidge/core/coaching/machine/coach-state'
import {
  selectSceneType,
  selectSessionStatus,
  selectSubject,
} from '@smidge/core/coaching/machine/selectors'
import { measureFrame, measureFrameExposure } from '@smidge/core/coaching/metrics/measure-frame'
import type { StoreApi } from 'zustand'
import type { CameraController } from '@/lib/camera/camera-controller'
import {
  selectCameraState,
  selectFocusPoint,
  selectIsCoachingAvailable,
} from '@/lib/camera/camera-store'
import type { FrameReader } from '@/lib/rendering/frame-reader'
import type { StateSource, Unsubscribe } from '@/lib/services/device'
import type { Services } from '@/lib/services/services'
import type { SpeechOutput } from '@/lib/speech/speech-output'

/** A readback stalls the GPU, and the exposure checks outside a session need only two a second. */
const IDLE_TICKS_PER_MEASUREMENT = 4

export interface InputDependencies {
  services: Pick<Services, 'motionSensor' | 'networkMonitor' | 'screenReader'>
  speechOutput: SpeechOutput
  cameraController: CameraController
  frameReader: FrameReader
}

/** Reports the device's state to the state machine, and drives its clock while the camera is on. */
export function connectCoachInputs(
  dependencies: InputDependencies,
  coachStore: StoreApi<CoachState>,
  dispatchInput: (input: CoachInput) => void
): void {
  const { services, speechOutput, cameraController } = dependencies
  let stopSampling: Unsubscribe | null = null

  observeState(services.screenReader, ({ isEnabled }) =>
    dispatchInput({ type: 'screen_reader_changed', isEnabled })
  )
  observeState(speechOutput.store, ({ utterances }) =>
    dispatchInput({ type: 'speech_changed', isSpeaking: utterances.at(-1)?.endedAtMs === null })
  )
  observeState(services.networkMonitor, ({ isOnline }) =>
    dispatchInput({ type: 'network_changed', isOnline })
  )
  observeState(cameraController.store, (camera) => {
    const cameraState = selectCameraState(camera)
    dispatchInput({ type: 'camera_changed', cameraState, frameCrop: getFrameCrop(camera) })
    if (selectIsCoachingAvailable(camera)) {
      stopSampling ??= startSampling(dependencies, coachStore, dispatchInput)
      return
    }
    stopSampling?.()
    stopSampling = null
    const endReason = camera.status === 'stopped' ? 'backgrounded' : 'failed'
    dispatchInput({ type: 'end_requested', endReason })
  })
  // Each tap creates a new `focusTarget`, also on the same point.
  cameraController.store.subscribe((camera, previousCamera) => {
    const point = camera.focusTarget !== previousCamera.focusTarget && selectFocusPoint(camera)
    if (point) dispatchInput({ type: 'preview_tapped', point })
  })
}

function startSampling(
  { services, cameraController, frameReader }: InputDependencies,
  coachStore: StoreApi<CoachState>,
  dispatchInput: (input: CoachInput) => void
): Unsubscribe {
  const isIdle = (): boolean => selectSessionStatus(coachStore.getState()) === 'idle'
  let tickCount = 0

  const intervalId = setInterval(() => {
    const isMeasurementDue = !isIdle() || ++tickCount % IDLE_TICKS_PER_MEASUREMENT === 0
    const sampler = isMeasurementDue ? frameReader.sampleFrame() : null
    if (!sampler) return dispatchInput({ type: 'clock_ticked' })
    const metrics = isIdle()
      ? measureFrameExposure(sampler)
      : measureFrame(sampler, selectSubject(coachStore.getState()))
    dispatchInput({ type: 'frame_measured', metrics })
  }, MEASUREMENT_INTERVAL_MS)

  const unsubscribeFromMotion = services.motionSensor.subscribe((sample) => {
    // Outside a session, motion only expires the scene type.
    if (isIdle() && !selectSceneType(coachStore.getState())) return
    const motion = getMotionState(sample, cameraController.store.getState().rotationDegrees)
    dispatchInput({ type: 'motion_changed', motion })
  })

  return () => {
    clearInterval(intervalId)
    unsubscribeFromMotion()
  }
}

function observeState<State>(source: StateSource<State>, listener: (state: State) => void): void {
  listener(source.getState())
  source.subscribe(listener)
}
