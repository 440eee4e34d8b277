import type { SceneAnalysis, SceneType } from '@smidge/core/coaching/scene-analysis'
import { getRectArea } from '@smidge/core/geometry/rect'
import type { RgbaImage } from '@smidge/core/geometry/types'
import type { Detection } from '../models/detection'
import { NANODET_INPUT_AREAS_PX, runNanoDetDetector } from '../models/nanodet-detector'
import type { OnnxModel } from '../models/onnx-model'
import type { SsdLabel } from '../models/ssd-detector'
import type { VisionModels } from '../models/vision-models'
import { analyzeSubject, type CocoEvidence } from '../subject/analyze-subject'
import { runBaseStage, type BaseStage } from './base-stage'
import { detectHorizon } from './horizon'
import { extractCocoFeatures } from './scene-features'
import { classifyScene, type SceneClassification, type SceneHeads } from './scene-head'

const HORIZON_SCENE_TYPES: SceneType[] = ['landscape', 'night']
const DETECTOR_FREE_SCENE_TYPES: SceneType[] = ['landscape', 'night', 'document']
const MIN_DETECTOR_FREE_CONFIDENCE = 0.75
const MIN_CLOSE_UP_CONFIDENCE = 0.9
const MIN_CLOSE_UP_AREA = 0.2
const CLOSE_UP_LABELS: Partial<Record<SceneType, SsdLabel[]>> = {
  person: ['person'],
  pet: ['dog', 'cat'],
}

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
  const baseStage = await runBaseStage(models.ssd, frame)
  const { cocoDetections, objectProposals, ...classification } = await runCocoStage(
    models.nanoDet,
    heads,
    baseStage
  )
  const subjectAnalysis = await analyzeSubject(models, {
    ...baseStage,
    ...classification,
    cocoDetections,
    objectProposals,
  })
  const horizon = HORIZON_SCENE_TYPES.includes(classification.sceneType)
    ? detectHorizon(baseStage.image)
    : null
  return {
    analysis: { ...classification, ...subjectAnalysis, horizon },
    detections: [...baseStage.ssdDetections, ...cocoDetections],
  }
}

async function runCocoStage(
  nanoDetModel: OnnxModel,
  heads: SceneHeads,
  { image, features, ssdDetections }: BaseStage
): Promise<SceneClassification & CocoEvidence> {
  const ssdResult = classifyScene([heads.ssd], features)
  const { sceneType, sceneConfidence } = ssdResult
  if (
    sceneConfidence >= MIN_DETECTOR_FREE_CONFIDENCE &&
    DETECTOR_FREE_SCENE_TYPES.includes(sceneType)
  ) {
    return { ...ssdResult, cocoDetections: [], objectProposals: [] }
  }
  if (sceneConfidence >= MIN_CLOSE_UP_CONFIDENCE && isCloseUp(sceneType, ssdDetections)) {
    const { detections, objectProposals } = await runNanoDetDetector(
      nanoDetModel,
      image,
      NANODET_INPUT_AREAS_PX.closeUp
    )
    return { ...ssdResult, cocoDetections: detections, objectProposals }
  }
  const output = await runNanoDetDetector(nanoDetModel, image)
  const allFeatures = { ...features, ...extractCocoFeatures(output) }
  return {
    ...classifyScene([heads.ssd, heads.nanoDet], allFeatures),
    cocoDetections: output.detections,
    objectProposals: output.objectProposals,
  }
}

function isCloseUp(sceneType: SceneType, ssdDetections: readonly Detection<SsdLabel>[]): boolean {
  // The SSD has no food class. Its head is confident only when food fills much of the frame.
  if (sceneType === 'food') return true
  const topDetection = ssdDetections.find(({ label }) =>
    CLOSE_UP_LABELS[sceneType]?.includes(label)
  )
  return topDetection !== undefined && getRectArea(topDetection.box) >= MIN_CLOSE_UP_AREA
}
