import type { Subject } from '@smidge/core/coaching/scene-analysis'
import { createCenteredRect } from '@smidge/core/geometry/rect'
import { DRINK_LABELS, FOOD_LABELS, FURNITURE_LABELS, type CocoLabel } from '../models/coco-labels'
import {
  getContainment,
  getProminence,
  sortByProminence,
  type Detection,
} from '../models/detection'
import { combineSubjects, createSubject } from './subject-analysis'

const MIN_FOOD_SCORE = 0.25
const MIN_SIDE_DISH_PROMINENCE_RATIO = 0.35
const NON_FOOD_LABELS: CocoLabel[] = ['person', 'dog', 'cat', ...FURNITURE_LABELS]
const CENTER_REGION = createCenteredRect({ x: 0.5, y: 0.5 }, 0.2, 0.2)

/** The main dish with its sides and drinks. */
export function createFoodSubject(detections: readonly Detection<CocoLabel>[]): Subject | null {
  const foods = detections.filter(
    ({ label, score }) =>
      score >= MIN_FOOD_SCORE && (FOOD_LABELS.includes(label) || DRINK_LABELS.includes(label))
  )
  // COCO has ten foods. Any other dish is detected as whichever object it resembles.
  const unlistedFoods = foods.some(overlapsCenter)
    ? []
    : detections.filter((item) => overlapsCenter(item) && !NON_FOOD_LABELS.includes(item.label))
  const items = sortByProminence([...foods, ...unlistedFoods])
  const minProminence = MIN_SIDE_DISH_PROMINENCE_RATIO * Math.max(...items.map(getProminence))
  const dishes = items.filter((item) => getProminence(item) >= minProminence)
  const members = dishes.map((dish) => createSubject('food', dish))
  return combineSubjects('food', members)
}

function overlapsCenter({ box }: Detection): boolean {
  return getContainment(box, CENTER_REGION) > 0
}
