import type { Subject } from '@smidge/core/coaching/scene-analysis'
import { createCenteredRect, getIntersectionOverUnion } from '@smidge/core/geometry/rect'
import type { Thumbnail } from '../image/thumbnail'
import { DRINK_LABELS, FOOD_LABELS, FURNITURE_LABELS, type CocoLabel } from '../models/coco-labels'
import type { Detection } from '../models/detection'
import { findAimedObject, findSolePortion } from './object-proposals'
import {
  combineSubjects,
  createSubject,
  getContainment,
  getProminence,
  sortByProminence,
  suppressNestedDetections,
} from './prominence'

const MIN_FOOD_SCORE = 0.25
const MIN_SIDE_DISH_PROMINENCE_RATIO = 0.35
const MIN_OBJECT_SCORE = 0.45
const NON_OBJECT_LABELS: CocoLabel[] = ['person', 'dog', 'cat', ...FURNITURE_LABELS]
const SAME_OBJECT_INTERSECTION_OVER_UNION = 0.7
const MAX_SEPARATE_CONTAINMENT = 0.7
const CENTER_REGION = createCenteredRect({ x: 0.5, y: 0.5 }, 0.2, 0.2)
/** In a room or a street, no one object stands out from the rest. */
const MIN_OBJECT_DOMINANCE_RATIO = 1.5

export function createFoodSubject(
  detections: readonly Detection<CocoLabel>[],
  objectProposals: readonly Detection[],
  thumbnail: Thumbnail
): Subject | null {
  const foods = detections.filter(
    ({ label, score }) =>
      score >= MIN_FOOD_SCORE && (FOOD_LABELS.includes(label) || DRINK_LABELS.includes(label))
  )
  // COCO has ten foods. Any other dish is detected as whichever object it resembles.
  const unlistedFoods = foods.some(isCentral)
    ? []
    : detections.filter((item) => isCentral(item) && !NON_OBJECT_LABELS.includes(item.label))
  const items = sortByProminence([...foods, ...unlistedFoods])
  const members = items
    .filter(
      (item) => getProminence(item) >= MIN_SIDE_DISH_PROMINENCE_RATIO * getProminence(items[0])
    )
    .map((item) => createSubject('food', item))
  const dish = combineSubjects('food', members)
  const object = dish
    ? findSolePortion(dish.focusBox, objectProposals, thumbnail)
    : findAimedObject(objectProposals)
  return object ? createSubject('food', object) : dish
}

/**
 * Anything but people, pets and furniture, most prominent first. An object that COCO lacks draws
 * weak detections of several classes with one box, so their scores are combined.
 */
export function findObjects(detections: readonly Detection<CocoLabel>[]): Detection[] {
  const objects = detections.flatMap((detection) => {
    const matches = detections.filter(
      ({ box }) =>
        getIntersectionOverUnion(box, detection.box) >= SAME_OBJECT_INTERSECTION_OVER_UNION
    )
    const isBestMatch = matches.every(({ score }) => score <= detection.score)
    const score = 1 - matches.reduce((product, match) => product * (1 - match.score), 1)
    const isObject =
      isBestMatch && score >= MIN_OBJECT_SCORE && !NON_OBJECT_LABELS.includes(detection.label)
    return isObject ? [{ ...detection, score }] : []
  })
  return sortByProminence(suppressNestedDetections(objects, MAX_SEPARATE_CONTAINMENT))
}

export function createObjectSubject(
  detections: readonly Detection<CocoLabel>[],
  objectProposals: readonly Detection[]
): Subject | null {
  const [object] = [findDominantObject(detections), findAimedObject(objectProposals)]
    .filter((candidate) => candidate !== null)
    .sort((first, second) => second.score - first.score)
  return object ? createSubject('object', object) : null
}

function findDominantObject(detections: readonly Detection<CocoLabel>[]): Detection | null {
  const [object] = findObjects(detections)
  if (!object || !isCentral(object)) return null
  const isDominant = detections
    .filter(({ box }) => getContainment(box, object.box) < MAX_SEPARATE_CONTAINMENT)
    .every((other) => getProminence(object) >= MIN_OBJECT_DOMINANCE_RATIO * getProminence(other))
  return isDominant ? object : null
}

function isCentral({ box }: Detection): boolean {
  return getContainment(box, CENTER_REGION) > 0
}
