import type { SceneAnalysis, SceneType } from '@smidge/core/coaching/scene-analysis'
import type { RgbaImage } from '@smidge/core/geometry/types'
import type { Detection } from '../models/detection'
import { runNanoDetDetector } from '../models/nanodet-detector'
import type { VisionModels } from '../models/vision-models'
import { analyzeSubject } from '../subject/analyze-subject'
import { runBaseStage } from './base-stage'
import { detectHorizon } from './horizon'
import { extractCocoFeatures } from './scene-features'
import { classifyScene, type SceneHeads } from './scene-head'

const DETECTOR_FREE_SCENE_TYPES: SceneType[] = ['landscape', 'night', 'document']
const HORIZON_SCENE_TYPES: SceneType[] = ['landscape', 'night']
const MIN_EARLY_EXIT_CONFIDENCE = 0.75

export interface CascadeResult {
  analysis: SceneAnalysis
  /** Of both detectors, including those too weak to be a subject. */
  detections: Detection[]
}

/** Each model runs only when the cheaper ones before it have not settled the result. */
export async function runModelCascade(
  models: VisionModels,
  heads: SceneHeads,
  frame: RgbaImage
): Promise<CascadeResult> {
  const { image, thumbnail, ssdDetections, features } = await runBaseStage(models.ssd, frame)
  const baseResult = classifyScene([heads.ssd], features)
  const isEarlyExit =
    DETECTOR_FREE_SCENE_TYPES.includes(baseResult.sceneType) &&
    baseResult.sceneConfidence >= MIN_EARLY_EXIT_CONFIDENCE

  const cocoOutput = isEarlyExit ? null : await runNanoDetDetector(models.nanoDet, image)
  const classification = cocoOutput
    ? classifyScene([heads.ssd, heads.nanoDet], { ...features, ...extractCocoFeatures(cocoOutput) })
    : baseResult
  const cocoDetections = cocoOutput?.detections ?? []
  const subjectAnalysis = await analyzeSubject(models, {
    ...classification,
    image,
    thumbnail,
    ssdDetections,
    cocoDetections,
  })
  const horizon = HORIZON_SCENE_TYPES.includes(classification.sceneType)
    ? detectHorizon(image)
    : null
  return {
    analysis: { ...classification, ...subjectAnalysis, horizon },
    detections: [...ssdDetections, ...cocoDetections],
  }
}
