import { captureModeSchema, type CaptureMode } from '@smidge/core/camera/camera-state'
import type { CameraController } from '@/lib/camera/camera-controller'
import type { ToastStore } from '@/lib/notices/toast-store'
import type { LivePhotoRecorder } from '@/lib/services/camera'
import { selectCaptureMode, type SettingsStore } from '@/lib/settings/settings'

export type LivePhotoStatus = 'on' | 'off' | 'unavailable'

interface LivePhotoModeDependencies {
  settingsStore: SettingsStore
  toastStore: Pick<ToastStore, 'showToast'>
  cameraController: Pick<CameraController, 'store'>
}

/**
 * Keeps each session's recorder enabled while the status is `on`. The setting outlasts a lens or
 * mode without support, so Live Photos come back on by themselves.
 */
export function syncLivePhotoMode(
  { settingsStore, toastStore, cameraController }: LivePhotoModeDependencies,
  onStatusChange: (status: LivePhotoStatus) => void
): void {
  // The last session's support holds until the next one opens, so a flip does not flash the label.
  let supportedModes: readonly CaptureMode[] = captureModeSchema.options
  let enabledRecorder: LivePhotoRecorder | null = null
  let reportedStatus: LivePhotoStatus | undefined

  function getRecorder(): LivePhotoRecorder | null {
    return cameraController.store.getState().session?.livePhotoRecorder ?? null
  }

  async function setRecorderEnabled(
    recorder: LivePhotoRecorder,
    isEnabled: boolean
  ): Promise<void> {
    enabledRecorder = isEnabled ? recorder : null
    const [result] = await Promise.allSettled([recorder.setEnabled(isEnabled)])
    // A session that is closing may reject its pending calls.
    if (result.status === 'fulfilled' || !isEnabled || recorder !== getRecorder()) return
    settingsStore.setState({ livePhotoEnabled: false })
    toastStore.showToast({ tone: 'error', text: 'Live Photo couldn’t start. Please try again.' })
  }

  function reconcileMode(): void {
    const { session, pendingExposureCount } = cameraController.store.getState()
    const { livePhotoEnabled } = settingsStore.getState()
    const captureMode = selectCaptureMode(settingsStore.getState())
    const recorder = getRecorder()
    if (session) supportedModes = recorder?.captureModes ?? []

    const requestedStatus = livePhotoEnabled ? 'on' : 'off'
    const status = supportedModes.includes(captureMode) ? requestedStatus : 'unavailable'
    if (status !== reportedStatus) onStatusChange(status)
    reportedStatus = status

    const isEnabled = status === 'on'
    if (!recorder || isEnabled === (recorder === enabledRecorder)) return
    // Disabling the recorder would discard a movie that it is still recording.
    if (isEnabled || pendingExposureCount === 0) void setRecorderEnabled(recorder, isEnabled)
  }

  cameraController.store.subscribe(reconcileMode)
  settingsStore.subscribe(reconcileMode)
  reconcileMode()
}
