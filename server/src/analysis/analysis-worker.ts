import { workerData } from 'node:worker_threads'
import {
  InvalidFrameError,
  type AnalysisWorkerData,
  type AnalysisWorkerResult,
  type FrameAnalysisRequest,
} from './frame-analyzer'
import { createFramePipeline } from './frame-pipeline'

const { modelDirectory }: AnalysisWorkerData = workerData
const pipelinePromise = createFramePipeline(modelDirectory)
// A load error is thrown by each request. Thrown here, it would make the pool restart the worker.
await Promise.allSettled([pipelinePromise])

export default async function handleRequest(
  request: FrameAnalysisRequest
): Promise<AnalysisWorkerResult> {
  const pipeline = await pipelinePromise
  try {
    return { response: await pipeline.analyzeFrame(request) }
  } catch (error) {
    if (!(error instanceof InvalidFrameError)) throw error
    return { invalidFrame: { code: error.code, message: error.message } }
  }
}
