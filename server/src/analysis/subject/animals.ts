import type { Subject, SubjectLabel } from '@smidge/core/coaching/scene-analysis'
import { getRectArea } from '@smidge/core/geometry/rect'
import { classifyAnimal, type AnimalClassification } from '../models/animal-classifier'
import { NON_PET_ANIMAL_LABELS } from '../models/coco-labels'
import { getContainment, suppressNestedDetections, type Detection } from '../models/detection'
import type { VisionModels } from '../models/vision-models'
import { createSubject, type SubjectEvidence } from './subject-analysis'

/** NanoDet often outlines an animal correctly and takes it for another one. */
const ANIMAL_LIKE_LABELS: string[] = ['dog', 'cat', 'teddy bear', ...NON_PET_ANIMAL_LABELS]
const MIN_NAMING_PROBABILITY = 0.7
const MIN_PET_PROBABILITY = 0.6
const MIN_ANIMAL_PROBABILITY = 0.6
const MIN_CERTAIN_PERSON_PROBABILITY = 0.6
const MAX_CROP_COUNT = 3
const MAX_SEPARATE_CONTAINMENT = 0.5
const MIN_COMPANION_AREA_RATIO = 0.3

/** One proposal for each likely animal, highest score first. */
export function listAnimalProposals(objectProposals: readonly Detection[]): Detection[] {
  return suppressNestedDetections(objectProposals.filter(isAnimalLike), MAX_SEPARATE_CONTAINMENT)
}

/** Returns `mainObject` and its companions, or nothing when `mainObject` is not an animal. */
export async function findAnimals(
  models: VisionModels,
  { image, objectProposals, sceneType, sceneProbabilities }: SubjectEvidence,
  mainObject: Detection
): Promise<Subject[]> {
  // NanoDet often labels a distant dog `person`.
  const isUncertainPerson =
    mainObject.label === 'person' && sceneProbabilities.person < MIN_CERTAIN_PERSON_PROBABILITY
  const isLikelyAnimal = sceneType === 'pet' || (sceneType !== 'person' && isAnimalLike(mainObject))
  if (!isUncertainPerson && !isLikelyAnimal) return []

  const minArea = MIN_COMPANION_AREA_RATIO * getRectArea(mainObject.box)
  const companions = listAnimalProposals(objectProposals).filter(
    ({ box }) =>
      getRectArea(box) >= minArea && getContainment(box, mainObject.box) < MAX_SEPARATE_CONTAINMENT
  )
  const animals: Subject[] = []
  for (const proposal of [mainObject, ...companions].slice(0, MAX_CROP_COUNT)) {
    const { probabilities, headBox } = await classifyAnimal(models, image, proposal.box)
    const label = selectLabel(probabilities, sceneProbabilities)
    if (label) animals.push(createSubject(label, proposal, headBox ?? proposal.box))
    else if (proposal === mainObject) break
  }
  return animals
}

function selectLabel(
  { dog, cat, none }: AnimalClassification['probabilities'],
  scene: SubjectEvidence['sceneProbabilities']
): SubjectLabel | null {
  if (Math.max(1 - none, scene.pet) < MIN_ANIMAL_PROBABILITY) return null
  // The scene heads put every other animal in `other`, so this ratio ignores the backdrop.
  const scenePetProbability = scene.pet / (scene.pet + scene.other)
  if ((dog + cat + scenePetProbability) / 2 < MIN_PET_PROBABILITY) return 'animal'
  if (Math.max(dog, cat) * scenePetProbability < MIN_NAMING_PROBABILITY) return 'pet'
  return dog > cat ? 'dog' : 'cat'
}

function isAnimalLike({ label }: Detection): boolean {
  return ANIMAL_LIKE_LABELS.includes(label)
}
