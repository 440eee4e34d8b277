import { getDeviceRotation } from '@smidge/core/camera/motion'
import type { PixelSize } from '@smidge/core/geometry/types'
import type { CameraSession } from '@/lib/services/camera'
import type { Unsubscribe } from '@/lib/services/device'
import type { Services } from '@/lib/services/services'
import { selectIsSessionRequested, type CameraStoreState } from './camera-store'
import { limitCapabilities } from './control-limits'

/** The transitions of `CameraStatus`. */
export interface CameraLifecycle {
  /** The camera runs while it is enabled and the app is in the foreground. */
  setEnabled(isEnabled: boolean): void
  /** Delays a flip, and the stop on leaving Camera, until `exposure` settles. Never rejects. */
  retainSession(exposure: Promise<unknown>): Promise<void>
  setSession(session: CameraSession | null): void
  reportFirstFrame(sensorSize: PixelSize): void
  reportFailure(): void
  retrySession(): void
}

export type LifecycleServices = Pick<Services, 'foregroundMonitor' | 'motionSensor'>

export function createCameraLifecycle(
  { foregroundMonitor, motionSensor }: LifecycleServices,
  getState: () => CameraStoreState,
  updateState: (changes: Partial<CameraStoreState>) => void
): CameraLifecycle {
  let unsubscribeFromMotion: Unsubscribe | undefined

  function startCamera(): void {
    updateState({ status: 'starting', startCount: getState().startCount + 1 })
    unsubscribeFromMotion = motionSensor.subscribe(({ gravity }) =>
      updateState({ rotationDegrees: getDeviceRotation(gravity, getState().rotationDegrees) })
    )
  }

  function stopCamera(): void {
    unsubscribeFromMotion?.()
    updateState({ status: 'stopped', session: null })
  }

  function reconcileStatus(): void {
    const { status, isEnabled, pendingExposureCount } = getState()
    const { isForeground } = foregroundMonitor.getState()
    if (status === 'stopped') {
      if (isForeground && isEnabled) startCamera()
    } else if (!isForeground || (!isEnabled && pendingExposureCount === 0)) {
      stopCamera()
    }
  }

  foregroundMonitor.subscribe(reconcileStatus)

  return {
    setEnabled(isEnabled) {
      updateState({ isEnabled })
      reconcileStatus()
    },
    async retainSession(exposure) {
      updateState({ pendingExposureCount: getState().pendingExposureCount + 1 })
      await Promise.allSettled([exposure])
      updateState({ pendingExposureCount: getState().pendingExposureCount - 1 })
      reconcileStatus()
    },
    setSession(session) {
      const state = getState()
      if (!selectIsSessionRequested(state) || session === state.session) return
      // A session can finish opening after the user has flipped away from its lens.
      if (session && session.lens !== state.lens) return
      const capabilities = limitCapabilities((session ?? state).capabilities, state.lens)
      updateState({ status: 'starting', session, capabilities })
    },
    reportFirstFrame(sensorSize) {
      if (getState().session) updateState({ status: 'running', sensorSize })
    },
    reportFailure() {
      if (selectIsSessionRequested(getState())) updateState({ status: 'failed', session: null })
    },
    retrySession() {
      if (getState().status === 'failed') updateState({ status: 'starting' })
    },
  }
}
