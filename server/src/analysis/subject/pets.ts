import type { Subject } from '@smidge/core/coaching/scene-analysis'
import { getIntersectionOverUnion } from '@smidge/core/geometry/rect'
import type { NormalizedRect } from '@smidge/core/geometry/types'
import { NON_PET_ANIMAL_LABELS, type CocoLabel } from '../models/coco-labels'
import type { Detection } from '../models/detection'
import type { SsdLabel } from '../models/ssd-detector'
import {
  combineSubjects,
  createSubject,
  sortByProminence,
  suppressNestedDetections,
} from './prominence'

export type PetDetection = Detection<'dog' | 'cat' | 'pet'>

/** NanoDet often outlines a pet correctly and takes it for another animal. */
export const PET_LIKE_LABELS: CocoLabel[] = ['dog', 'cat', 'teddy bear', ...NON_PET_ANIMAL_LABELS]
const SSD_WEIGHT = 0.6
/** The SSD's boxes are loose, so NanoDet's box wins when both describe one animal. */
const SSD_BOX_PENALTY = 0.8
const MIN_SPECIES_SCORE = 0.25
const MIN_SPECIES_SCORE_RATIO = 1.2
const MIN_PET_SCORE = 0.15
const MAX_SEPARATE_CONTAINMENT = 0.5
/** Below `SSD_WEIGHT`, so that a second animal counts even when NanoDet merges it with the first. */
const MIN_COMPANION_SCORE_RATIO = 0.45

/** Fuses both detectors: the SSD finds and names pets more reliably, and NanoDet outlines them. */
export function findPets(
  ssdDetections: readonly Detection<SsdLabel>[],
  cocoDetections: readonly Detection<CocoLabel>[]
): PetDetection[] {
  const scoreBox = (box: NormalizedRect, weight: number): PetDetection => {
    const [dogScore, catScore] = ['dog', 'cat'].map(
      (label) =>
        SSD_WEIGHT * getSupport(box, label, ssdDetections) +
        (1 - SSD_WEIGHT) * getSupport(box, label, cocoDetections)
    )
    return {
      label: selectSpecies(dogScore, catScore),
      score: weight * Math.max(dogScore, catScore),
      box,
    }
  }
  const proposals = [
    ...cocoDetections
      .filter(({ label }) => PET_LIKE_LABELS.includes(label))
      .map(({ box }) => scoreBox(box, 1)),
    ...ssdDetections
      .filter(({ label }) => label === 'dog' || label === 'cat')
      .map(({ box }) => scoreBox(box, SSD_BOX_PENALTY)),
  ]
  return suppressNestedDetections(proposals, MAX_SEPARATE_CONTAINMENT).filter(
    ({ score }) => score >= MIN_PET_SCORE
  )
}

export function createPetSubject(pets: readonly PetDetection[]): Subject | null {
  const minScore = MIN_COMPANION_SCORE_RATIO * Math.max(...pets.map(({ score }) => score))
  const members = sortByProminence(pets.filter(({ score }) => score >= minScore)).map((pet) =>
    createSubject(pet.label, pet)
  )
  return combineSubjects(members.at(0)?.label ?? 'pet', members)
}

function getSupport(box: NormalizedRect, label: string, detections: readonly Detection[]): number {
  const supports = detections
    .filter((detection) => detection.label === label)
    .map((detection) => detection.score * getIntersectionOverUnion(box, detection.box))
  return Math.max(0, ...supports)
}

function selectSpecies(dogScore: number, catScore: number): PetDetection['label'] {
  if (Math.max(dogScore, catScore) < MIN_SPECIES_SCORE) return 'pet'
  if (dogScore > MIN_SPECIES_SCORE_RATIO * catScore) return 'dog'
  return catScore > MIN_SPECIES_SCORE_RATIO * dogScore ? 'cat' : 'pet'
}
