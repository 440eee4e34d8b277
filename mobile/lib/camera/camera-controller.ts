import { getFrameToSensorTransform, rotateAspect } from '@smidge/core/camera/coordinate-spaces'
import { transformPoint } from '@smidge/core/geometry/affine-transform'
import type { NormalizedPoint, PixelSize } from '@smidge/core/geometry/types'
import { createStore, type StoreApi } from 'zustand'
import { shallow } from 'zustand/shallow'
import type { ToastStore } from '@/lib/notices/toast-store'
import type { SettingsStore } from '@/lib/settings/settings'
import {
  createCameraLifecycle,
  type CameraLifecycle,
  type LifecycleServices,
} from './camera-lifecycle'
import type { CameraStoreState } from './camera-store'
import {
  clampPoint,
  constrainControls,
  EXPOSURE_STEP_EV,
  getInitialLensState,
  getNextZoomStop,
  type StepDirection,
} from './control-limits'
import { syncSessionControls } from './session-sync'

/** Assumed until the first frame arrives. Only its ratio matters. */
const DEFAULT_SENSOR_SIZE: PixelSize = { width: 3, height: 4 }

/** Every command clamps its value to the lens's limits and updates `store` synchronously. */
export interface CameraController extends CameraLifecycle {
  store: StoreApi<CameraStoreState>
  setZoomFactor(zoomFactor: number): void
  stepZoomFactor(direction: StepDirection): void
  setExposureBias(exposureBiasEv: number): void
  stepExposureBias(direction: StepDirection): void
  /** Does nothing on a lens that can neither focus nor meter at a point. */
  focusAtPoint(framePoint: NormalizedPoint): void
  flipLens(): void
  setViewfinderSize(viewfinderSize: PixelSize): void
}

interface CameraControllerDependencies {
  services: LifecycleServices
  settingsStore: SettingsStore
  toastStore: Pick<ToastStore, 'showToast'>
}

export function createCameraController({
  services,
  settingsStore,
  toastStore,
}: CameraControllerDependencies): CameraController {
  const store = createStore<CameraStoreState>(() => ({
    ...getInitialLensState('back'),
    status: 'stopped',
    isEnabled: false,
    stopCount: 0,
    isFallback: false,
    pendingExposureCount: 0,
    session: null,
    aspect: settingsStore.getState().aspect,
    rotationDegrees: 0,
    sensorSize: DEFAULT_SENSOR_SIZE,
    viewfinderSize: { width: 0, height: 0 },
  }))
  const { getState } = store
  let isFlipRequested = false

  function updateState(changes: Partial<CameraStoreState>): void {
    const state = { ...getState(), ...changes }
    const aspect = rotateAspect(settingsStore.getState().aspect, state.rotationDegrees)
    const nextState = constrainControls({ ...state, aspect })
    if (!shallow(nextState, getState())) store.setState(nextState)
  }

  function applyRequestedFlip(): void {
    const { lens, status, pendingExposureCount } = getState()
    if (!isFlipRequested || pendingExposureCount > 0) return
    isFlipRequested = false
    updateState({
      ...getInitialLensState(lens === 'back' ? 'front' : 'back'),
      status: status === 'stopped' ? 'stopped' : 'starting',
      session: null,
    })
  }

  store.subscribe(applyRequestedFlip)
  settingsStore.subscribe(() => updateState({}))
  syncSessionControls(store, () =>
    toastStore.showToast({ text: 'The camera didn’t take that change. Try it again.' })
  )

  return {
    ...createCameraLifecycle(services, store, updateState),
    store,
    setZoomFactor: (zoomFactor) => updateState({ zoomFactor }),
    stepZoomFactor: (direction) =>
      updateState({ zoomFactor: getNextZoomStop(getState().zoomFactor, direction) }),
    setExposureBias: (exposureBiasEv) => updateState({ exposureBiasEv }),
    stepExposureBias: (direction) =>
      updateState({ exposureBiasEv: getState().exposureBiasEv + direction * EXPOSURE_STEP_EV }),
    focusAtPoint(framePoint) {
      const state = getState()
      const { supportsFocusPoint, supportsMeteringPoint } = state.capabilities
      if (!supportsFocusPoint && !supportsMeteringPoint) return
      const sensorPoint = transformPoint(getFrameToSensorTransform(state), clampPoint(framePoint))
      updateState({ focusTarget: { sensorPoint, zoomFactor: state.zoomFactor } })
    },
    flipLens() {
      isFlipRequested = !isFlipRequested
      applyRequestedFlip()
    },
    setViewfinderSize: (viewfinderSize) => updateState({ viewfinderSize }),
  }
}
