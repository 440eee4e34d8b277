import { createImageSampler } from '@smidge/core/coaching/metrics/image-sampler'
import { estimateBlurSigmaPx, measureFrameEdges } from '@smidge/core/coaching/metrics/sharpness'
import { readThumbnail } from '@smidge/core/coaching/metrics/thumbnail'
import type { Subject, SubjectLabel } from '@smidge/core/coaching/scene-analysis'
import { getRectArea } from '@smidge/core/geometry/rect'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { clampNumber } from '@smidge/core/math'
import { classifyAnimal, type AnimalClassification } from '../models/animal-classifier'
import { NON_PET_ANIMAL_LABELS } from '../models/coco-labels'
import {
  getContainment,
  getForegroundScore,
  suppressNestedDetections,
  type Detection,
} from '../models/detection'
import type { VisionModels } from '../models/vision-models'
import { createSubject, type SubjectEvidence } from './subject-analysis'

/** NanoDet confuses these labels with each other, although their boxes are accurate. */
const ANIMAL_LIKE_LABELS: string[] = ['dog', 'cat', 'teddy bear', ...NON_PET_ANIMAL_LABELS]
/** By the proposal's label. */
const MIN_ANIMAL_PROBABILITY = { animalLike: 0.55, other: 0.8 }
const MIN_PET_PROBABILITY = 0.52
const MIN_NAMING_PROBABILITY = 0.7
const MIN_NAMING_MARGIN = { dog: 0.4, cat: 0.22 }
/** NanoDet often mislabels a distant pet. From this `pet` probability, any label is classified. */
const MIN_MISLABELED_PET_PROBABILITY = 0.04
/** The smallest box that the classifiers were trained on. */
const MIN_BOX_EDGE_PX = 36
const MAX_CROP_COUNT = 3
const MAX_SEPARATE_CONTAINMENT = 0.5
const MIN_COMPANION_AREA_RATIO = 0.3
/** `blurSigmaPx` is clamped to this range, so that equally sharp or blurred heads keep their order. */
const SORT_BLUR_SIGMA_RANGE_PX = [0.7, 1.1] as const

/** One proposal for each likely animal. */
export function listAnimalProposals(objectProposals: readonly Detection[]): Detection[] {
  const rescored = objectProposals
    .filter(({ label }) => ANIMAL_LIKE_LABELS.includes(label))
    .map((proposal) => ({ ...proposal, score: getForegroundScore(proposal), proposal }))
  return suppressNestedDetections(rescored, MAX_SEPARATE_CONTAINMENT).map((item) => item.proposal)
}

/** Returns `mainObject` and its companions, or nothing when `mainObject` is not an animal. */
export async function findAnimals(
  models: VisionModels,
  evidence: SubjectEvidence,
  mainObject: Detection
): Promise<Subject[]> {
  if (!shouldClassifyCrop(mainObject, evidence)) return []
  const { image, objectProposals, sceneProbabilities } = evidence
  const companions = listAnimalProposals(objectProposals).filter(
    ({ box }) =>
      getRectArea(box) >= MIN_COMPANION_AREA_RATIO * getRectArea(mainObject.box) &&
      getContainment(box, mainObject.box) < MAX_SEPARATE_CONTAINMENT
  )
  const animals: Subject[] = []
  for (const proposal of [mainObject, ...companions].slice(0, MAX_CROP_COUNT)) {
    const crop = await classifyAnimal(models, image, proposal.box)
    // The scene's `pet` probability supports `mainObject` only.
    const sceneSupport = proposal === mainObject ? sceneProbabilities.pet : 0
    const minProbability =
      MIN_ANIMAL_PROBABILITY[ANIMAL_LIKE_LABELS.includes(proposal.label) ? 'animalLike' : 'other']
    if (Math.max(1 - crop.probabilities.none, sceneSupport) >= minProbability) {
      const label = selectAnimalLabel(crop, sceneProbabilities)
      animals.push(createSubject(label, proposal, crop.headBox ?? proposal.box))
    }
    if (animals.length === 0) break
  }
  return animals
}

/** Sharpest head first, because animals at different distances cannot all be in focus. */
export function sortByHeadBlur(animals: readonly Subject[], image: RgbaImage): readonly Subject[] {
  if (animals.length < 2) return animals
  const thumbnail = readThumbnail(createImageSampler(image))
  const getBlurSigmaPx = (animal: Subject): number =>
    clampNumber(
      estimateBlurSigmaPx(measureFrameEdges(image, thumbnail, animal)),
      ...SORT_BLUR_SIGMA_RANGE_PX
    )
  return animals.toSorted((first, second) => getBlurSigmaPx(first) - getBlurSigmaPx(second))
}

export function selectAnimalLabel(
  { probabilities: { dog, cat }, dogMargin }: AnimalClassification,
  { pet, other }: Record<'pet' | 'other', number>
): SubjectLabel {
  // The scene heads put every other animal in `other`, so this ratio ignores the backdrop.
  const scenePetProbability = pet / (pet + other)
  if ((2 * (dog + cat) + scenePetProbability) / 3 < MIN_PET_PROBABILITY) return 'animal'
  if (dog >= MIN_NAMING_PROBABILITY && dogMargin >= MIN_NAMING_MARGIN.dog) return 'dog'
  return cat >= MIN_NAMING_PROBABILITY && -dogMargin >= MIN_NAMING_MARGIN.cat ? 'cat' : 'pet'
}

function shouldClassifyCrop({ label, box }: Detection, evidence: SubjectEvidence): boolean {
  const { image, sceneType, sceneProbabilities } = evidence
  if (Math.max(box.width * image.width, box.height * image.height) < MIN_BOX_EDGE_PX) return false
  if (ANIMAL_LIKE_LABELS.includes(label)) return sceneType !== 'person'
  return sceneProbabilities.pet >= MIN_MISLABELED_PET_PROBABILITY
}
