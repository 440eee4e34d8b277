import { workerData } from 'node:worker_threads'
import { InvalidFrameError, type FrameAnalysisRequest } from './frame-analyzer'
import { createFramePipeline } from './frame-pipeline'
import type { AnalysisWorkerData, AnalysisWorkerResult } from './worker-protocol'

const { modelDirectory }: AnalysisWorkerData = workerData
const pipeline = await createFramePipeline(modelDirectory)

export default async function handleRequest(
  request: FrameAnalysisRequest
): Promise<AnalysisWorkerResult> {
  try {
    return { response: await pipeline.analyzeFrame(request) }
  } catch (error) {
    if (!(error instanceof InvalidFrameError)) throw error
    return { invalidFrame: { code: error.code, message: error.message } }
  }
}
