import pLimit from 'p-limit'
import type { CameraController } from '@/lib/camera/camera-controller'
import type { PhotoStorage } from '@/lib/photos/photo-storage'
import type { CaptureRequest } from './capture-request'
import type { StillRenderer } from './still-renderer'

/** Resolves when the photo is stored or its failure has been shown. */
export type CaptureProcessor = (request: CaptureRequest) => Promise<void>

export interface CapturePipelineDependencies {
  cameraController: Pick<CameraController, 'retainSession'>
  photoStorage: Pick<PhotoStorage, 'savePhoto'>
  stillRenderer: StillRenderer
}

/**
 * Stores the preview frame as a draft while the camera takes the exposure, so the drawer shows a
 * durable photo at once. The full-size still replaces the draft when it has been rendered.
 */
export function createCaptureProcessor({
  cameraController,
  photoStorage,
  stillRenderer,
}: CapturePipelineDependencies): CaptureProcessor {
  const runInOrder = pLimit(1)

  return async (request) => {
    const exposure = request.session.captureStill(request.captureMode)
    void cameraController.retainSession(exposure)

    const draft = stillRenderer.renderDraft(request).catch((error: unknown) => {
      console.error(`Encoding the draft of photo ${request.metadata.id} failed`, error)
      return undefined
    })
    await photoStorage.savePhoto({
      metadata: request.metadata,
      // Drafts encode concurrently, but enter the drawer in the order of the presses.
      draftJpegBytes: await runInOrder(() => draft),
      loadFiles: async () => stillRenderer.renderStill(request, await exposure),
    })

    const [result] = await Promise.allSettled([exposure])
    if (result.status === 'fulfilled') result.value.release()
  }
}
