import type { StoreApi } from 'zustand'
import type { CameraSession } from '@/lib/services/camera'
import type { Unsubscribe } from '@/lib/services/device'
import { selectSensorFocusPoint, type CameraStoreState } from './camera-store'
import { clampPoint } from './control-limits'

type ControlName = 'zoomFactor' | 'exposureBiasEv' | 'focusTarget'
type ControlWriter = (session: CameraSession, state: CameraStoreState) => Promise<void>

/** Zoom comes first because the focus point is relative to the zoomed image. */
const CONTROL_WRITERS: [ControlName, ControlWriter][] = [
  ['zoomFactor', (session, state) => session.setZoomFactor(state.zoomFactor)],
  ['exposureBiasEv', (session, state) => session.setExposureBias(state.exposureBiasEv)],
  [
    'focusTarget',
    (session, state) => {
      const sensorPoint = selectSensorFocusPoint(state)
      return session.setFocusPoint(sensorPoint && clampPoint(sensorPoint))
    },
  ],
]

/**
 * Writes every control to each new session, and then each change. A control has one call in flight;
 * values set in the meantime collapse into the newest, so a gesture never queues up on the device.
 */
export function syncSessionControls(
  store: StoreApi<CameraStoreState>,
  onWriteError: () => void
): Unsubscribe {
  const busySessionByControl = new Map<ControlName, CameraSession>()

  async function writeControl(name: ControlName, writer: ControlWriter): Promise<void> {
    const state = store.getState()
    const { session } = state
    if (!session || busySessionByControl.get(name) === session) return

    busySessionByControl.set(name, session)
    const [result] = await Promise.allSettled([writer(session, state)])
    // A session that is closing may reject its pending calls.
    if (store.getState().session !== session) return

    busySessionByControl.delete(name)
    if (store.getState()[name] !== state[name]) void writeControl(name, writer)
    else if (result.status === 'rejected') onWriteError()
  }

  return store.subscribe((state, previousState) => {
    const isNewSession = state.session !== previousState.session
    if (isNewSession) busySessionByControl.clear()
    for (const [name, writer] of CONTROL_WRITERS) {
      if (isNewSession || state[name] !== previousState[name]) void writeControl(name, writer)
    }
  })
}
