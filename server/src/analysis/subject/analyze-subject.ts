import { isPetLabel, type Subject } from '@smidge/core/coaching/scene-analysis'
import { getIntersectionOverUnion, getRectArea } from '@smidge/core/geometry/rect'
import { getProminence, suppressNestedDetections, type Detection } from '../models/detection'
import type { VisionModels } from '../models/vision-models'
import { findAnimals, listAnimalProposals } from './animals'
import { isPosingPerson } from './bystanders'
import { locateDocument } from './document'
import { createFoodSubject } from './food'
import { analyzePeople, createPersonSubject, findBodies } from './people'
import {
  combineSubjects,
  createSubject,
  EMPTY_SUBJECT_ANALYSIS,
  isView,
  type SubjectAnalysis,
  type SubjectEvidence,
} from './subject-analysis'

/** A box that covers more of the frame is the scene, not an object in it. */
const MAX_OBJECT_AREA = 0.9
const MIN_OBJECT_RANK = 0.01
/** Passers-by, cars and boats in a view stay below this rank. */
const MIN_VIEW_OBJECT_RANK = 0.08
/** No other model confirms food or a page, so these labels need a higher `sceneConfidence`. */
const MIN_UNCONFIRMED_SCENE_CONFIDENCE = 0.7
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
  const { sceneType, image, detections } = evidence
  const mainObject = findMainObject(evidence)
  const animals = mainObject ? await findAnimals(models, evidence, mainObject) : []
  if (animals.length > 0 && (isPetLabel(animals[0].label) || isProminent(mainObject, evidence))) {
    const subject = combineSubjects(animals[0].label, animals)
    return { ...EMPTY_SUBJECT_ANALYSIS, subject, candidateSubjects: animals }
  }
  const bodies = findBodies(detections)
  if (sceneType === 'person' || (isView(sceneType) && isPosingPerson(mainObject, bodies))) {
    const people = await analyzePeople(models, image, bodies)
    if (people.subject) return people
  }
  return { ...EMPTY_SUBJECT_ANALYSIS, subject: selectInanimateSubject(evidence, mainObject) }
}

function findMainObject({ sceneType, objectProposals }: SubjectEvidence): Detection | undefined {
  const pets = sceneType === 'pet' ? listAnimalProposals(objectProposals) : []
  const objects = objectProposals.toSorted((first, second) => getRank(second) - getRank(first))
  return (
    objects.find((object) => pets.includes(object)) ??
    objects.find(
      (object) => getRectArea(object.box) < MAX_OBJECT_AREA && getRank(object) >= MIN_OBJECT_RANK
    )
  )
}

function selectInanimateSubject(evidence: SubjectEvidence, mainObject?: Detection): Subject | null {
  const { sceneType, sceneProbabilities, image, detections } = evidence
  const sceneConfidence = sceneProbabilities[sceneType]
  const object = isProminent(mainObject, evidence) ? createSubject('object', mainObject) : null
  if (sceneConfidence < MIN_UNCONFIRMED_SCENE_CONFIDENCE) return object
  if (sceneType === 'document') {
    return createSubject('document', { box: locateDocument(image), score: sceneConfidence })
  }
  if (sceneType !== 'food') return object
  return createFoodSubject(detections) ?? (object && { ...object, label: 'food' })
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
  return !!object && (!isView(scene.sceneType) || getRank(object) >= MIN_VIEW_OBJECT_RANK)
}

function getRank(object: Detection): number {
  return object.score ** 2 * getProminence(object)
}
