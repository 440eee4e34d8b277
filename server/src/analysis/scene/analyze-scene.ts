import { projectSceneAnalysis } from '@smidge/core/coaching/machine/tracking/project-analysis'
import { isFeaturelessFrame } from '@smidge/core/coaching/metrics/featureless-frame'
import { createImageSampler } from '@smidge/core/coaching/metrics/image-sampler'
import { measureFrame } from '@smidge/core/coaching/metrics/measure-frame'
import type { SceneAnalysis, SceneType } from '@smidge/core/coaching/scene-analysis'
import { getFrameMargins } from '@smidge/core/geometry/rect'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { cropCenter } from '../image/crop-center'
import type { VisionModels } from '../models/vision-models'
import { EMPTY_SUBJECT_ANALYSIS } from '../subject/analyze-subject'
import { runModelCascade } from './model-cascade'
import type { SceneHeads } from './scene-head'

const MIN_RELIABLE_CONFIDENCE = 0.8
/** From this edge width, a blur of about 3 px, the detectors confuse dogs with people. */
const BLURRED_EDGE_WIDTH_PX = 4.5
const CENTER_ZOOM_FACTOR = 2
const CENTER_MARGIN = (1 - 1 / CENTER_ZOOM_FACTOR) / 2
/** A subject that spans the crop extends beyond it, so its box would be too small. */
const MAX_CENTER_SUBJECT_SIZE = 0.95
/** A detail of any object can resemble food or paper. Both detectors confirm people and pets. */
const DISTANT_SCENE_TYPES: SceneType[] = ['person', 'pet']

const UNRECOGNIZED_SCENE: SceneAnalysis = {
  ...EMPTY_SUBJECT_ANALYSIS,
  sceneType: 'other',
  sceneConfidence: 0,
  horizon: null,
}

export async function analyzeScene(
  models: VisionModels,
  heads: SceneHeads,
  frame: RgbaImage
): Promise<SceneAnalysis> {
  const metrics = measureFrame(createImageSampler(frame), null)
  if (isFeaturelessFrame(metrics)) return UNRECOGNIZED_SCENE

  const analysis = await runModelCascade(models, heads, frame)
  if ((metrics.frameSharpness?.minEdgeWidthPx ?? Infinity) >= BLURRED_EDGE_WIDTH_PX) {
    return isReliable(analysis) ? analysis : UNRECOGNIZED_SCENE
  }
  if (!mayHaveDistantSubject(analysis)) return analysis

  const centerAnalysis = await runModelCascade(models, heads, cropCenter(frame, CENTER_ZOOM_FACTOR))
  if (!hasCompleteSubject(centerAnalysis)) return analysis
  const centerScale = { x: CENTER_ZOOM_FACTOR, y: CENTER_ZOOM_FACTOR }
  return projectSceneAnalysis(centerAnalysis, centerScale, { x: 1, y: 1 })
}

function isReliable({ sceneConfidence }: SceneAnalysis): boolean {
  return sceneConfidence >= MIN_RELIABLE_CONFIDENCE
}

/** The detectors lose a subject at about the size at which the user needs to be told to zoom. */
function mayHaveDistantSubject(analysis: SceneAnalysis): boolean {
  const { sceneType, subject } = analysis
  if (!subject) return !isReliable(analysis) || DISTANT_SCENE_TYPES.includes(sceneType)
  const isInsideCenter = Math.min(...Object.values(getFrameMargins(subject.box))) >= CENTER_MARGIN
  return !isReliable(analysis) && isInsideCenter
}

function hasCompleteSubject(analysis: SceneAnalysis): boolean {
  const { sceneType, subject } = analysis
  if (!subject || !isReliable(analysis) || !DISTANT_SCENE_TYPES.includes(sceneType)) return false
  return Math.max(subject.box.width, subject.box.height) <= MAX_CENTER_SUBJECT_SIZE
}
