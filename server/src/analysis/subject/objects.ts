import type { Subject } from '@smidge/core/coaching/scene-analysis'
import { createCenteredRect, getRectArea, intersectRects } from '@smidge/core/geometry/rect'
import { DRINK_LABELS, FOOD_LABELS, FURNITURE_LABELS, type CocoLabel } from '../models/coco-labels'
import type { Detection } from '../models/detection'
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
const MAX_SEPARATE_CONTAINMENT = 0.7
const NON_OBJECT_LABELS: CocoLabel[] = ['person', 'dog', 'cat', ...FURNITURE_LABELS]
const CENTER_REGION = createCenteredRect({ x: 0.5, y: 0.5 }, 0.2, 0.2)
/** In a room or a street, no one object stands out from the rest. */
const MIN_OBJECT_DOMINANCE_RATIO = 1.5

export function createFoodSubject(detections: readonly Detection<CocoLabel>[]): Subject | null {
  const items = sortByProminence(
    detections.filter(
      ({ label, score }) =>
        score >= MIN_FOOD_SCORE && (FOOD_LABELS.includes(label) || DRINK_LABELS.includes(label))
    )
  )
  const members = items.filter(
    (item) => getProminence(item) >= MIN_SIDE_DISH_PROMINENCE_RATIO * getProminence(items[0])
  )
  return combineSubjects(
    'food',
    members.map((item) => createSubject('food', item))
  )
}

/** Confident detections other than people, pets and furniture, most prominent first. */
export function findObjects(detections: readonly Detection<CocoLabel>[]): Detection<CocoLabel>[] {
  const objects = detections.filter(
    ({ label, score }) => score >= MIN_OBJECT_SCORE && !NON_OBJECT_LABELS.includes(label)
  )
  return sortByProminence(suppressNestedDetections(objects, MAX_SEPARATE_CONTAINMENT))
}

export function createObjectSubject(detections: readonly Detection<CocoLabel>[]): Subject | null {
  const [object] = findObjects(detections)
  if (!object || getRectArea(intersectRects(object.box, CENTER_REGION)) === 0) return null
  const isDominant = detections
    .filter(({ box }) => getContainment(box, object.box) < MAX_SEPARATE_CONTAINMENT)
    .every((other) => getProminence(object) >= MIN_OBJECT_DOMINANCE_RATIO * getProminence(other))
  return isDominant ? createSubject('object', object) : null
}
