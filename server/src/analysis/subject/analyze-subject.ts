import type { SceneAnalysis, Subject } from '@smidge/core/coaching/scene-analysis'
import type { RgbaImage } from '@smidge/core/geometry/types'
import type { Thumbnail } from '../image/thumbnail'
import type { CocoLabel } from '../models/coco-labels'
import type { Detection } from '../models/detection'
import type { SsdLabel } from '../models/ssd-detector'
import type { VisionModels } from '../models/vision-models'
import type { SceneClassification } from '../scene/scene-head'
import { locateDocument } from './document'
import { createFoodSubject, createObjectSubject, findObjects } from './objects'
import { analyzePeople, createPersonSubject, findBodies } from './people'
import { createPetSubject, findPets } from './pets'
import { createSubject } from './prominence'

export type SubjectAnalysis = Omit<SceneAnalysis, keyof SceneClassification | 'horizon'>

export const EMPTY_SUBJECT_ANALYSIS: SubjectAnalysis = {
  subject: null,
  candidateSubjects: [],
  faces: [],
  bodyKeypoints: null,
}

export interface CocoEvidence {
  cocoDetections: Detection<CocoLabel>[]
  objectProposals: Detection[]
}

interface SubjectEvidence extends SceneClassification, CocoEvidence {
  image: RgbaImage
  thumbnail: Thumbnail
  ssdDetections: Detection<SsdLabel>[]
}

/** Below this the scene type is a guess, and naming the wrong subject is worse than naming none. */
const MIN_SCENE_CONFIDENCE = 0.4
/** A detection of another kind than the scene's needs more evidence. */
const MIN_CANDIDATE_SCORE = 0.35
const MAX_CANDIDATE_COUNT = 8

export async function analyzeSubject(
  models: VisionModels,
  evidence: SubjectEvidence
): Promise<SubjectAnalysis> {
  const { sceneType, sceneConfidence, image, ssdDetections, cocoDetections } = evidence
  if (sceneConfidence < MIN_SCENE_CONFIDENCE) return EMPTY_SUBJECT_ANALYSIS

  const bodies = findBodies(cocoDetections)
  const analysis: SubjectAnalysis =
    sceneType === 'person'
      ? await analyzePeople(models, image, bodies.length > 0 ? bodies : findBodies(ssdDetections))
      : {
          ...EMPTY_SUBJECT_ANALYSIS,
          subject: selectNonPersonSubject(evidence),
          candidateSubjects: bodies
            .filter(({ score }) => score >= MIN_CANDIDATE_SCORE)
            .map((body) => createPersonSubject(body, null)),
        }
  const candidateSubjects = [
    ...findPets(ssdDetections, cocoDetections)
      .filter(({ score }) => sceneType === 'pet' || score >= MIN_CANDIDATE_SCORE)
      .map((pet) => createSubject(pet.label, pet)),
    ...analysis.candidateSubjects,
    ...findObjects(cocoDetections).map((object) => createSubject('object', object)),
  ]
  return { ...analysis, candidateSubjects: candidateSubjects.slice(0, MAX_CANDIDATE_COUNT) }
}

function selectNonPersonSubject(evidence: SubjectEvidence): Subject | null {
  const { sceneType, sceneConfidence, thumbnail, ssdDetections, cocoDetections, objectProposals } =
    evidence
  switch (sceneType) {
    case 'pet':
      return createPetSubject(findPets(ssdDetections, cocoDetections))
    case 'food':
      return createFoodSubject(cocoDetections, objectProposals, thumbnail)
    case 'document':
      return createSubject('document', { box: locateDocument(thumbnail), score: sceneConfidence })
    case 'other':
      return createObjectSubject(cocoDetections, objectProposals)
    default:
      return null
  }
}
