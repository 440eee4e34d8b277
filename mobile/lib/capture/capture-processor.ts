import type { CaptureMode } from '@smidge/core/camera/camera-state'
import type { DeviceRotationDegrees } from '@smidge/core/camera/motion'
import type { PhotoMetadata } from '@/db/photo-record'
import type { CameraController } from '@/lib/camera/camera-controller'
import type { ToastStore } from '@/lib/notices/toast-store'
import type { PhotoStorage } from '@/lib/photos/photo-storage'
import { CAPTURE_FAILURE_TOAST_TAG, describeCapture } from '@/lib/photos/save-outcome'
import type { FrameInput } from '@/lib/rendering/frame-rendering'
import type { CameraSession, CameraStill } from '@/lib/services/camera'
import type { Services } from '@/lib/services/services'
import type { SpeechOutput } from '@/lib/speech/speech-output'
import type { StillRenderer } from '@/lib/stills/still-renderer'

/** The camera's state at the exposure. No later change affects the photo. */
export interface CaptureRequest {
  metadata: PhotoMetadata
  captureMode: CaptureMode
  rotationDegrees: DeviceRotationDegrees
  isLive: boolean
  session: CameraSession
  /**
   * Null if the camera has no GL texture, in which case the photo has no draft. The texture holds
   * the exposure's frame only until the next `await`.
   */
  previewInput: FrameInput | null
}

export interface CaptureProcessorDependencies {
  services: Pick<Services, 'photoFileStore'>
  cameraController: Pick<CameraController, 'retainSession'>
  photoStorage: Pick<PhotoStorage, 'savePhoto'>
  speechOutput: Pick<SpeechOutput, 'suspendSpeech'>
  stillRenderer: Pick<StillRenderer, 'renderDraft'>
  toastStore: ToastStore
}

/**
 * Stores the preview frame as a draft while the camera takes the exposure, so the drawer shows a
 * durable photo at once. Resolves when the photo is stored or its failure has been shown.
 */
export async function processCapture(
  dependencies: CaptureProcessorDependencies,
  request: CaptureRequest
): Promise<void> {
  const { services, cameraController, photoStorage, toastStore } = dependencies
  const { metadata, captureMode, rotationDegrees, isLive } = request
  const exposure = takeExposure(dependencies, request)
  void cameraController.retainSession(exposure)
  toastStore.dismissToastByTag(CAPTURE_FAILURE_TOAST_TAG)

  const outcome = await photoStorage.savePhoto({
    manifest: { metadata, capture: { captureMode, rotationDegrees, isLive } },
    draft: renderDraft(dependencies, request),
    exposure,
  })
  const toast = describeCapture(outcome, services.photoFileStore)
  if (toast) toastStore.showToast(toast)
}

function takeExposure(
  { speechOutput }: CaptureProcessorDependencies,
  { session, captureMode, isLive }: CaptureRequest
): Promise<CameraStill> {
  if (!isLive || !session.livePhotoRecorder) return session.captureStill(captureMode)
  const resumeSpeech = speechOutput.suspendSpeech()
  return session.livePhotoRecorder.captureStill(captureMode).finally(resumeSpeech)
}

async function renderDraft(
  { stillRenderer }: CaptureProcessorDependencies,
  { previewInput, metadata }: CaptureRequest
): Promise<Uint8Array | null> {
  try {
    return previewInput && (await stillRenderer.renderDraft(previewInput, metadata.filterId))
  } catch (error) {
    console.error(`Encoding the draft of photo ${metadata.id} failed`, error)
    return null
  }
}
