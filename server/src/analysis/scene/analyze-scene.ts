import { INITIAL_COACH_STATE } from '@smidge/core/coaching/machine/coach-state'
import { selectViewpoint } from '@smidge/core/coaching/machine/selectors'
import type { Viewpoint } from '@smidge/core/coaching/machine/tracking/viewpoint'
import { projectSceneAnalysis } from '@smidge/core/coaching/machine/tracking/project-analysis'
import { isFeaturelessFrame } from '@smidge/core/coaching/metrics/featureless-frame'
import { createImageSampler } from '@smidge/core/coaching/metrics/image-sampler'
import { measureFrame } from '@smidge/core/coaching/metrics/measure-frame'
import type { SceneAnalysis, SceneType } from '@smidge/core/coaching/scene-analysis'
import { getFrameMargins } from '@smidge/core/geometry/rect'
import type { NormalizedRect, RgbaImage } from '@smidge/core/geometry/types'
import { cropCenter } from '../image/crop-center'
import type { Detection } from '../models/detection'
import type { VisionModels } from '../models/vision-models'
import { EMPTY_SUBJECT_ANALYSIS } from '../subject/analyze-subject'
import { PET_LIKE_LABELS } from '../subject/pets'
import { runModelCascade } from './model-cascade'
import type { SceneHeads } from './scene-head'

const MIN_RELIABLE_CONFIDENCE = 0.8
/** From this edge width, a blur of about 3 px, the detectors confuse dogs with people. */
const BLURRED_EDGE_WIDTH_PX = 4.5
const CENTER_ZOOM_FACTOR = 2
const CENTER_MARGIN = (1 - 1 / CENTER_ZOOM_FACTOR) / 2
/** A subject that spans the crop extends beyond it, so its box would be too small. */
const MAX_CENTER_SUBJECT_SIZE = 0.95
/**
 * Only people and pets, because a detail of any object can resemble food or paper. A person needs
 * more evidence: a passer-by is often in the middle of a view by chance.
 */
const MIN_DISTANT_CONFIDENCE: Partial<Record<SceneType, number>> = { person: 0.8, pet: 0.45 }
const DISTANT_SUBJECT_LABELS = ['person', ...PET_LIKE_LABELS]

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

  const { analysis, detections } = await runModelCascade(models, heads, frame)
  if ((metrics.frameSharpness?.minEdgeWidthPx ?? Infinity) >= BLURRED_EDGE_WIDTH_PX) {
    return isReliable(analysis) ? analysis : UNRECOGNIZED_SCENE
  }
  // The detectors lose a subject at about the size at which the user needs to be told to zoom.
  if (isSettled(analysis) || !detections.some(isDistantSubjectHint)) return analysis

  const { analysis: centerAnalysis } = await runModelCascade(
    models,
    heads,
    cropCenter(frame, CENTER_ZOOM_FACTOR)
  )
  if (!hasCompleteSubject(centerAnalysis)) return analysis
  return projectSceneAnalysis(
    centerAnalysis,
    createViewpoint(CENTER_ZOOM_FACTOR),
    createViewpoint(1)
  )
}

function createViewpoint(zoomFactor: number): Viewpoint {
  return { ...selectViewpoint(INITIAL_COACH_STATE), scale: { x: zoomFactor, y: zoomFactor } }
}

function isReliable({ sceneConfidence }: SceneAnalysis): boolean {
  return sceneConfidence >= MIN_RELIABLE_CONFIDENCE
}

function isSettled(analysis: SceneAnalysis): boolean {
  const { sceneType, subject } = analysis
  if (!(sceneType in MIN_DISTANT_CONFIDENCE)) return isReliable(analysis)
  return subject !== null && (isReliable(analysis) || !isInsideCenter(subject.box))
}

function isDistantSubjectHint({ label, box }: Detection): boolean {
  return DISTANT_SUBJECT_LABELS.includes(label) && isInsideCenter(box)
}

function isInsideCenter(box: NormalizedRect): boolean {
  return Math.min(...Object.values(getFrameMargins(box))) >= CENTER_MARGIN
}

function hasCompleteSubject({ sceneType, sceneConfidence, subject }: SceneAnalysis): boolean {
  if (!subject || sceneConfidence < (MIN_DISTANT_CONFIDENCE[sceneType] ?? Infinity)) return false
  return Math.max(subject.box.width, subject.box.height) <= MAX_CENTER_SUBJECT_SIZE
}
