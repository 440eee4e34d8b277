import type { FrameResponse } from '@smidge/core/api/coaching'
import type { InvalidFrameCode } from './frame-analyzer'

export interface AnalysisWorkerData {
  modelDirectory: string
}

/** An `InvalidFrameError` travels as data, because structured cloning drops its class and code. */
export type AnalysisWorkerResult =
  { response: FrameResponse } | { invalidFrame: { code: InvalidFrameCode; message: string } }
