import type { FrameResponse } from '@smidge/core/api/coaching'
import type { Cue } from '@smidge/core/coaching/cue'
import { createFrameResponse } from '@smidge/core/coaching/output/frame-response'
import { createImageSampler } from '@smidge/core/coaching/metrics/image-sampler'
import type { SceneAnalysis } from '@smidge/core/coaching/scene-analysis'
import type { RgbaImage } from '@smidge/core/geometry/types'
import sharp from 'sharp'
import { analyzeScene } from './analyze-scene'
import type { FrameAnalysisRequest, FrameAnalyzer } from './frame-analyzer'
import { decodeFrame } from './image/image-codec'
import { loadVisionModels, releaseVisionModels } from './models/vision-models'

export interface FrameResult {
  response: FrameResponse
  /** Every raised cue, highest priority first. */
  cues: Cue[]
}

/** Runs on the calling thread. A server wraps it in `createPooledFrameAnalyzer`. */
export interface FramePipeline extends FrameAnalyzer {
  analyzeScene(image: RgbaImage): Promise<SceneAnalysis>
  processFrame(request: FrameAnalysisRequest): Promise<FrameResult>
}

export async function createFramePipeline(modelDirectory: string): Promise<FramePipeline> {
  // Each frame is small and is decoded once: libvips's threads and operation cache only add cost.
  sharp.concurrency(1)
  sharp.cache(false)
  const models = await loadVisionModels(modelDirectory)

  async function processFrame(request: FrameAnalysisRequest): Promise<FrameResult> {
    const image = await decodeFrame(request.jpegBytes)
    const sceneAnalysis = await analyzeScene(models, image)
    return createFrameResponse(createImageSampler(image), sceneAnalysis, request.cameraState)
  }

  return {
    processFrame,
    analyzeScene: (image) => analyzeScene(models, image),
    analyzeFrame: async (request) => (await processFrame(request)).response,
    close: () => releaseVisionModels(models),
  }
}
