import type { CaptureMode } from '@smidge/core/camera/camera-state'
import type { PhotoMetadata } from '@/db/photo-record'
import type { FrameInput } from '@/lib/rendering/frame-rendering'
import type { CameraSession } from '@/lib/services/camera'

/** The camera's state at the exposure. No later change affects the photo. */
export interface CaptureRequest {
  metadata: PhotoMetadata
  captureMode: CaptureMode
  isLive: boolean
  session: CameraSession
  /** Its texture holds the exposure's frame only until the next `await`. */
  previewInput: FrameInput
}
