import {
  isWideSceneType,
  isPetLabel,
  type SceneAnalysis,
  type SceneType,
  type Subject,
} from '@smidge/core/coaching/scene-analysis'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { getClassProbabilities, getTopLabel } from './models/linear-classifier'
import type { VisionModels } from './models/vision-models'
import { extractFrameFeatures } from './scene/frame-features'
import { detectHorizon } from './scene/horizon'
import { analyzeSubject } from './subject/analyze-subject'
import { EMPTY_SUBJECT_ANALYSIS } from './subject/subject-analysis'

const MIN_UNRECOGNIZABLE_PROBABILITY = 0.7

export async function analyzeScene(models: VisionModels, frame: RgbaImage): Promise<SceneAnalysis> {
  const { sceneFeatures, ...features } = await extractFrameFeatures(models, frame)
  const heads = Object.values(models.sceneHeads)
  const { unrecognizable, ...sceneProbabilities } = getClassProbabilities(heads, sceneFeatures)
  const topClass = getTopLabel(sceneProbabilities)
  if (unrecognizable >= MIN_UNRECOGNIZABLE_PROBABILITY) {
    return { ...EMPTY_SUBJECT_ANALYSIS, sceneType: 'other', sceneConfidence: 0, horizon: null }
  }
  const evidence = { ...features, sceneType: topClass, sceneProbabilities }
  const subjectAnalysis = await analyzeSubject(models, evidence)
  const sceneType = reviseSceneType(topClass, subjectAnalysis.subject)
  const { landscape, night, food, document, other } = sceneProbabilities
  return {
    sceneType,
    sceneConfidence: sceneProbabilities[topClass],
    sceneryScore: landscape / (landscape + night + food + document + other),
    ...subjectAnalysis,
    horizon: isWideSceneType(sceneType) ? detectHorizon(features.image) : null,
  }
}

/** An animal's label also uses a crop of it, so it outranks the whole frame's `sceneType`. */
function reviseSceneType(sceneType: SceneType, subject: Subject | null): SceneType {
  if (subject && isPetLabel(subject.label)) return 'pet'
  return subject?.label === 'animal' && !isWideSceneType(sceneType) ? 'other' : sceneType
}
