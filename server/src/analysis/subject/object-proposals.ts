import { isTruncated } from '@smidge/core/coaching/subject-extent'
import { containsPoint, getRectArea } from '@smidge/core/geometry/rect'
import type { NormalizedRect } from '@smidge/core/geometry/types'
import type { Thumbnail } from '../image/thumbnail'
import type { Detection } from '../models/detection'
import { getContainment, isCentered, sortByProminence } from './prominence'

/** As a fraction of the frame. */
const MIN_PORTION_AREA = 0.1
const MAX_PORTION_TO_DISH_AREA_RATIO = 0.4
const MIN_NESTED_CONTAINMENT = 0.7
/** Luma difference between adjacent thumbnail samples, in [0, 1]. */
const MAX_PLAIN_GRADIENT = 0.03
const MIN_PLAIN_FRACTION = 0.7

/** The most prominent rather than the most confident, which is often one part of the whole. */
export function findAimedObject(proposals: readonly Detection[]): Detection | null {
  return sortByProminence(proposals).find(({ box }) => isCentered(box)) ?? null
}

/** A dish that extends beyond the frame and is empty but for one item is that item's background. */
export function findSolePortion(
  dishBox: NormalizedRect,
  proposals: readonly Detection[],
  thumbnail: Thumbnail
): Detection | null {
  if (!isTruncated(dishBox)) return null
  const [portion, ...otherPortions] = proposals.filter(
    ({ box }) =>
      getContainment(box, dishBox) >= MIN_NESTED_CONTAINMENT &&
      getRectArea(box) <= MAX_PORTION_TO_DISH_AREA_RATIO * getRectArea(dishBox)
  )
  if (!portion || otherPortions.length > 0 || getRectArea(portion.box) < MIN_PORTION_AREA)
    return null
  return isPlainAround(thumbnail, dishBox, portion.box) ? portion : null
}

function isPlainAround(
  { luma, width, height }: Thumbnail,
  outerBox: NormalizedRect,
  innerBox: NormalizedRect
): boolean {
  let [plainCount, sampleCount] = [0, 0]
  for (let index = 0; index < luma.length - width - 1; index++) {
    const point = { x: (index % width) / width, y: Math.floor(index / width) / height }
    if (!containsPoint(outerBox, point) || containsPoint(innerBox, point)) continue
    sampleCount++
    if (Math.abs(luma[index + width + 1] - luma[index]) <= MAX_PLAIN_GRADIENT) plainCount++
  }
  return plainCount >= MIN_PLAIN_FRACTION * sampleCount
}
