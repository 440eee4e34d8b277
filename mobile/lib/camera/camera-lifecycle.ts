import { getDeviceRotation } from '@smidge/core/camera/motion'
import type { PixelSize } from '@smidge/core/geometry/types'
import type { CameraSession } from '@/lib/services/camera'
import type { StateSource, Unsubscribe } from '@/lib/services/device'
import type { Services } from '@/lib/services/services'
import { selectIsSessionRequested, type CameraStoreState } from './camera-store'
import { limitCapabilities } from './control-limits'

/** A camera that another app holds reports neither a session nor an error. */
const SESSION_TIMEOUT_MS = 10_000

/** The transitions of `CameraStatus`. */
export interface CameraLifecycle {
  /** The camera runs while it is enabled and the app is in the foreground. */
  setEnabled(isEnabled: boolean): void
  /** Delays a flip, a restart and the stop on leaving Camera until `exposure` settles. Never rejects. */
  retainSession(exposure: Promise<unknown>): Promise<void>
  setSession(session: CameraSession | null): void
  reportFirstFrame(sensorSize: PixelSize): void
  reportFailure(): void
  /** Restarts the camera with `isFallback` set. */
  reportRenderFailure(): void
  /** Restarts a failed or fallback camera with the GL preview. */
  retrySession(): void
}

export type LifecycleServices = Pick<Services, 'foregroundMonitor' | 'motionSensor'>

export function createCameraLifecycle(
  { foregroundMonitor, motionSensor }: LifecycleServices,
  { getState, subscribe }: StateSource<CameraStoreState>,
  updateState: (changes: Partial<CameraStoreState>) => void
): CameraLifecycle {
  let unsubscribeFromMotion: Unsubscribe | undefined
  let sessionTimeoutId: ReturnType<typeof setTimeout> | undefined
  let pendingRestart: { isFallback: boolean } | null = null

  function startCamera(): void {
    updateState({ status: 'starting' })
    unsubscribeFromMotion = motionSensor.subscribe(({ gravity }) =>
      updateState({ rotationDegrees: getDeviceRotation(gravity, getState().rotationDegrees) })
    )
  }

  function stopCamera(): void {
    unsubscribeFromMotion?.()
    // A phone that lies flat at the next start would otherwise keep this run's rotation.
    closeSession({ status: 'stopped', rotationDegrees: 0 })
  }

  function closeSession(changes: Partial<CameraStoreState>): void {
    pendingRestart = null
    updateState({ ...changes, session: null, stopCount: getState().stopCount + 1 })
  }

  function requestRestart(restart: { isFallback: boolean }): void {
    if (getState().status === 'stopped') return
    pendingRestart = restart
    reconcileStatus()
  }

  function reportFailure(): void {
    if (selectIsSessionRequested(getState())) closeSession({ status: 'failed', isFallback: false })
  }

  function reconcileStatus(): void {
    const { status, isEnabled, pendingExposureCount } = getState()
    const { isForeground } = foregroundMonitor.getState()
    if (status === 'stopped') {
      if (isForeground && isEnabled) startCamera()
    } else if (!isForeground || (!isEnabled && pendingExposureCount === 0)) {
      stopCamera()
    } else if (pendingRestart && pendingExposureCount === 0) {
      closeSession({ ...pendingRestart, status: 'starting' })
    }
  }

  foregroundMonitor.subscribe(reconcileStatus)
  subscribe(() => {
    const { status, session } = getState()
    if (status === 'starting' && !session) {
      sessionTimeoutId ??= setTimeout(reportFailure, SESSION_TIMEOUT_MS)
    } else {
      clearTimeout(sessionTimeoutId)
      sessionTimeoutId = undefined
    }
  })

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
      const status = session && state.isFallback ? 'running' : 'starting'
      updateState({ status, session, capabilities })
    },
    reportFirstFrame(sensorSize) {
      if (getState().session) updateState({ status: 'running', sensorSize })
    },
    reportFailure,
    reportRenderFailure: () => requestRestart({ isFallback: true }),
    retrySession: () => requestRestart({ isFallback: false }),
  }
}
