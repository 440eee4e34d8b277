import type { FrameResponse } from '@smidge/core/api/coaching'
import type { CameraState } from '@smidge/core/camera/camera-state'

export interface FrameAnalysisRequest {
  jpegBytes: Uint8Array
  cameraState: CameraState
}

/** Produces the whole reply to one coaching frame. */
export interface FrameAnalyzer {
  /** Rejects with `InvalidFrameError` or `AnalyzerOverloadedError`. `signal` cancels a queued frame. */
  analyzeFrame(request: FrameAnalysisRequest, signal?: AbortSignal): Promise<FrameResponse>
  close(): Promise<void>
}

type InvalidFrameCode = 'frame_not_jpeg' | 'frame_corrupt' | 'frame_dimensions_invalid'

/** The frame was rejected before any model ran. */
export class InvalidFrameError extends Error {
  constructor(
    readonly code: InvalidFrameCode,
    message: string
  ) {
    super(message)
  }
}

/** The worker queue is full. */
export class AnalyzerOverloadedError extends Error {}

export interface AnalysisWorkerData {
  modelDirectory: string
}

/** An `InvalidFrameError` is sent as data, because structured cloning drops its class and code. */
export type AnalysisWorkerResult =
  { response: FrameResponse } | { invalidFrame: { code: InvalidFrameCode; message: string } }
