import { createImageSampler } from '@smidge/core/coaching/metrics/image-sampler'
import { readThumbnail } from '@smidge/core/coaching/metrics/thumbnail'
import type { Subject } from '@smidge/core/coaching/scene-analysis'
import { createCenteredRect } from '@smidge/core/geometry/rect'
import type { NormalizedRect, RgbaImage } from '@smidge/core/geometry/types'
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

/** Of the bright pixels, the fraction on each side that may lie outside the page, such as glare. */
const OUTLIER_FRACTION = 0.01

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

/** Bounds the pixels whose luma is above the midpoint of the 0.1 and 0.95 quantiles. */
export function locateDocument(image: RgbaImage): NormalizedRect {
  const { luma, width, height } = readThumbnail(createImageSampler(image))
  const sortedLuma = luma.toSorted()
  const getQuantile = (fraction: number): number => sortedLuma[Math.floor(fraction * luma.length)]
  const threshold = (getQuantile(0.1) + getQuantile(0.95)) / 2
  const columnCounts = new Uint32Array(width)
  const rowCounts = new Uint32Array(height)
  for (let index = 0; index < luma.length; index++) {
    if (luma[index] < threshold) continue
    columnCounts[index % width]++
    rowCounts[Math.floor(index / width)]++
  }
  const [x, right] = [columnCounts, columnCounts.toReversed()].map(measureMargin)
  const [y, bottom] = [rowCounts, rowCounts.toReversed()].map(measureMargin)
  return { x, y, width: 1 - x - right, height: 1 - y - bottom }
}

/** The leading fraction of `counts` that holds only outliers. */
function measureMargin(counts: Uint32Array): number {
  let remainingCount = OUTLIER_FRACTION * counts.reduce((sum, count) => sum + count, 0)
  return counts.findIndex((count) => (remainingCount -= count) <= 0) / counts.length
}
