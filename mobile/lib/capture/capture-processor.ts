import pLimit from 'p-limit'
import type { CameraController } from '@/lib/camera/camera-controller'
import type { ToastStore } from '@/lib/notices/toast-store'
import type { PhotoStorage } from '@/lib/photos/photo-storage'
import type { CameraStill } from '@/lib/services/camera'
import type { PhotoFiles } from '@/lib/services/photos'
import type { SpeechOutput } from '@/lib/speech/speech-output'
import type { CaptureRequest } from './capture-request'
import { addSessionTimeout } from './session-timeout'
import type { StillRenderer } from './still-renderer'

/** Resolves when the photo is stored or its failure has been shown. */
export type CaptureProcessor = (request: CaptureRequest) => Promise<void>

export interface CaptureProcessorDependencies {
  cameraController: Pick<CameraController, 'store' | 'retainSession'>
  photoStorage: Pick<PhotoStorage, 'savePhoto'>
  speechOutput: Pick<SpeechOutput, 'suspendSpeech'>
  stillRenderer: StillRenderer
  toastStore: Pick<ToastStore, 'showToast'>
}

/**
 * Stores the preview frame as a draft while the camera takes the exposure, so the drawer shows a
 * durable photo at once. The full-size still replaces the draft when it has been rendered.
 */
export function createCaptureProcessor({
  cameraController,
  photoStorage,
  speechOutput,
  stillRenderer,
  toastStore,
}: CaptureProcessorDependencies): CaptureProcessor {
  // Drafts encode concurrently, but enter the drawer in the order of the presses.
  const enqueueDraft = pLimit(1)
  // Only one full-size image is in memory at a time.
  const enqueueStill = pLimit(1)

  function takeExposure({ session, captureMode, isLive }: CaptureRequest): Promise<CameraStill> {
    if (!isLive || !session.livePhotoRecorder) return session.captureStill(captureMode)
    const resumeSpeech = speechOutput.suspendSpeech()
    return session.livePhotoRecorder.captureStill(captureMode).finally(resumeSpeech)
  }

  async function renderDraft(request: CaptureRequest): Promise<Uint8Array | undefined> {
    try {
      return await addSessionTimeout(cameraController.store, stillRenderer.renderDraft(request))
    } catch (error) {
      console.error(`Encoding the draft of photo ${request.metadata.id} failed`, error)
      return undefined
    }
  }

  async function renderFiles(request: CaptureRequest, still: CameraStill): Promise<PhotoFiles> {
    const files = await stillRenderer.renderStill(request, still)
    const { id, filterId } = request.metadata
    const { geometry } = request.previewInput
    try {
      const pair = await still.renderLivePair?.({ jpegBytes: files.jpegBytes, geometry, filterId })
      return { ...files, ...pair }
    } catch (error) {
      console.error(`Rendering the movie of photo ${id} failed`, error)
      toastStore.showToast({ text: 'That photo is a still, because its motion wasn’t recorded.' })
      return files
    }
  }

  return async (request) => {
    const exposure = takeExposure(request)
    void cameraController.retainSession(exposure)

    const draft = renderDraft(request)
    await photoStorage.savePhoto({
      metadata: request.metadata,
      draftJpegBytes: await enqueueDraft(() => draft),
      loadFiles: () => enqueueStill(async () => renderFiles(request, await exposure)),
    })

    const [result] = await Promise.allSettled([exposure])
    if (result.status === 'fulfilled') result.value.release()
  }
}
