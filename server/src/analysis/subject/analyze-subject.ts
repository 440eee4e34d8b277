import { isPetLabel, isWideSceneType, type Subject } from '@smidge/core/coaching/scene-analysis'
import { getIntersectionOverUnion, getRectArea } from '@smidge/core/geometry/rect'
import {
  getCentrality,
  getForegroundScore,
  getProminence,
  suppressNestedDetections,
  type Detection,
} from '../models/detection'
import type { VisionModels } from '../models/vision-models'
import { findAnimals, listAnimalProposals, sortByHeadBlur } from './animals'
import { createFoodSubject, locateDocument } from './inanimate-subjects'
import { analyzePeople, createPersonSubject, findBodies, hasPosingPerson } from './people'
import {
  combineSubjects,
  createSubject,
  EMPTY_SUBJECT_ANALYSIS,
  type SubjectAnalysis,
  type SubjectEvidence,
} from './subject-analysis'

/** As a fraction of the frame. A larger box is a detection of the whole scene. */
const MAX_OBJECT_AREA = 0.9
const MIN_OBJECT_RANK = 0.004
/** In a wide scene, incidental people, cars and boats have a lower `getRank`. */
const MIN_WIDE_SCENE_OBJECT_RANK = 0.02
/** NanoDet labels many upright shapes `person`. From this probability, a face confirms one. */
const MIN_FACE_SEARCH_PROBABILITY = 0.05
/** From this probability of a wide scene, an animal below that rank is ignored unless it is a pet. */
const MIN_WIDE_SCENE_PROBABILITY = 0.7
const MIN_NAMING_PROBABILITY = { document: 0.65, food: 0.75 }
const MIN_CANDIDATE_OBJECTNESS = 0.45
const MAX_SEPARATE_CONTAINMENT = 0.85
const MAX_CANDIDATE_INTERSECTION_OVER_UNION = 0.5
const MAX_CANDIDATE_COUNT = 8

export async function analyzeSubject(
  models: VisionModels,
  evidence: SubjectEvidence
): Promise<SubjectAnalysis> {
  const analysis = await selectSubject(models, evidence)
  return { ...analysis, candidateSubjects: extendCandidates(analysis.candidateSubjects, evidence) }
}

/** Tries animals, then people, then anything else. */
async function selectSubject(
  models: VisionModels,
  evidence: SubjectEvidence
): Promise<SubjectAnalysis> {
  const { sceneType, sceneProbabilities, image, detections } = evidence
  const mainObject = findMainObject(evidence)
  const animals = mainObject ? await findAnimals(models, evidence, mainObject) : []
  const labels = animals.map(({ label }) => label)
  const isScenery =
    sceneProbabilities[sceneType] >= MIN_WIDE_SCENE_PROBABILITY &&
    !isProminent(mainObject, evidence)
  if (labels.length > 0 && (isPetLabel(labels[0]) || !isScenery)) {
    const isMixed = labels.includes('dog') && labels.includes('cat')
    const subject = combineSubjects(isMixed ? 'pet' : labels[0], sortByHeadBlur(animals, image))
    return { ...EMPTY_SUBJECT_ANALYSIS, subject, candidateSubjects: animals }
  }
  const bodies = findBodies(detections)
  const isPerson = mainObject?.label === 'person'
  const isCertain = sceneType === 'person' || (isPerson && hasPosingPerson(bodies))
  if (isCertain || (isPerson && sceneProbabilities.person >= MIN_FACE_SEARCH_PROBABILITY)) {
    const people = await analyzePeople(models, image, bodies)
    if (people.subject && (isCertain || people.faces.length > 0)) return people
  }
  return { ...EMPTY_SUBJECT_ANALYSIS, subject: selectInanimateSubject(evidence, mainObject) }
}

function findMainObject({ sceneType, objectProposals }: SubjectEvidence): Detection | undefined {
  const pets = sceneType === 'pet' ? listAnimalProposals(objectProposals) : []
  const objects = objectProposals.toSorted((first, second) => getRank(second) - getRank(first))
  const isEligible = (object: Detection): boolean =>
    getRectArea(object.box) < MAX_OBJECT_AREA && getRank(object) >= MIN_OBJECT_RANK
  return objects.find((object) => pets.includes(object)) ?? objects.find(isEligible)
}

function selectInanimateSubject(evidence: SubjectEvidence, mainObject?: Detection): Subject | null {
  const { food, document } = evidence.sceneProbabilities
  const object = isProminent(mainObject, evidence) ? createSubject('object', mainObject) : null
  if (document >= MIN_NAMING_PROBABILITY.document) {
    return createSubject('document', { box: locateDocument(evidence.image), score: document })
  }
  if (food < MIN_NAMING_PROBABILITY.food) return object
  return createFoodSubject(evidence.detections) ?? (object && { ...object, label: 'food' })
}

/** Adds each clear object that `candidates` lacks, so that a tap can select it. */
function extendCandidates(
  candidates: readonly Subject[],
  { objectProposals, image }: SubjectEvidence
): Subject[] {
  const isNew = ({ box }: Detection): boolean =>
    candidates.every(
      (other) => getIntersectionOverUnion(box, other.box) < MAX_CANDIDATE_INTERSECTION_OVER_UNION
    )
  const additions = suppressNestedDetections(objectProposals, MAX_SEPARATE_CONTAINMENT)
    .filter((object) => object.score >= MIN_CANDIDATE_OBJECTNESS && isNew(object))
    .map((object) => {
      if (object.label === 'person') return createPersonSubject(object, image)
      return createSubject(['dog', 'cat'].includes(object.label) ? 'pet' : 'object', object)
    })
  return [...candidates, ...additions].slice(0, MAX_CANDIDATE_COUNT)
}

function isProminent(object: Detection | undefined, scene: SubjectEvidence): object is Detection {
  return (
    !!object && (!isWideSceneType(scene.sceneType) || getRank(object) >= MIN_WIDE_SCENE_OBJECT_RANK)
  )
}

/** Weights centrality more than `getProminence` does, because users center the main object. */
function getRank(object: Detection): number {
  const score = getForegroundScore(object)
  return score ** 2 * getCentrality(object.box) ** 3 * getProminence({ ...object, score })
}
