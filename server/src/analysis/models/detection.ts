import {
  clipRectToFrame,
  getFrameMargins,
  getIntersectionOverUnion,
  getRectArea,
  getRectCenter,
  intersectRects,
} from '@smidge/core/geometry/rect'
import type { NormalizedRect } from '@smidge/core/geometry/types'

export interface Detection<Label extends string = string> {
  label: Label
  score: number
  box: NormalizedRect
}

const MAX_TOUCHING_MARGIN = 0.02
const TOUCHING_EDGE_DISCOUNT = 0.8
const MAX_DISCOUNTED_EDGE_COUNT = 2

/** Rises with `score` and the size of `box`, and falls with its distance from the frame's center. */
export function getProminence({ score, box }: Detection): number {
  return score * Math.sqrt(getRectArea(box)) * getCentrality(box)
}

export function getCentrality(box: NormalizedRect): number {
  const { x, y } = getRectCenter(box)
  return 1 - Math.hypot(x - 0.5, y - 0.5)
}

/** `score`, discounted for the frame edges that `box` touches, as background objects do. */
export function getForegroundScore({ score, box }: Detection): number {
  const edges = Object.values(getFrameMargins(box)).filter((margin) => margin < MAX_TOUCHING_MARGIN)
  return score * TOUCHING_EDGE_DISCOUNT ** Math.min(edges.length, MAX_DISCOUNTED_EDGE_COUNT)
}

export function sortByProminence<Item extends Detection>(detections: readonly Item[]): Item[] {
  return detections.toSorted((first, second) => getProminence(second) - getProminence(first))
}

/** The intersection as a fraction of the smaller box: 1 when one box contains the other. */
export function getContainment(first: NormalizedRect, second: NormalizedRect): number {
  return (
    getRectArea(intersectRects(first, second)) / Math.min(getRectArea(first), getRectArea(second))
  )
}

/** Drops each detection whose containment with a higher-scoring one exceeds `maxContainment`. */
export function suppressNestedDetections<Item extends Detection>(
  detections: readonly Item[],
  maxContainment: number
): Item[] {
  return clusterDetections(detections, getContainment, maxContainment).map(([top]) => top)
}

/**
 * Weighted non-maximum suppression, regardless of label. Each cluster keeps its top label and score
 * and takes the score-weighted mean box, which moves less between frames than the top anchor's box.
 */
export function mergeDetections<Item extends Detection>(
  detections: readonly Item[],
  minIntersectionOverUnion: number
): Item[] {
  return clusterDetections(detections, getIntersectionOverUnion, minIntersectionOverUnion)
    .map((cluster) => ({ ...cluster[0], box: clipRectToFrame(averageBoxes(cluster)) }))
    .filter(({ box }) => getRectArea(box) > 0)
}

/** Clusters, and the detections in each, are in descending order of score. */
function clusterDetections<Item extends Detection>(
  detections: readonly Item[],
  getOverlap: (first: NormalizedRect, second: NormalizedRect) => number,
  minOverlap: number
): Item[][] {
  const clusters: Item[][] = []
  for (const detection of detections.toSorted((first, second) => second.score - first.score)) {
    const cluster = clusters.find(([top]) => getOverlap(top.box, detection.box) >= minOverlap)
    if (cluster) cluster.push(detection)
    else clusters.push([detection])
  }
  return clusters
}

function averageBoxes(detections: readonly Detection[]): NormalizedRect {
  const totalWeight = detections.reduce((sum, { score }) => sum + score ** 2, 0)
  const averageField = (field: keyof NormalizedRect): number =>
    detections.reduce((sum, { box, score }) => sum + box[field] * score ** 2, 0) / totalWeight
  return {
    x: averageField('x'),
    y: averageField('y'),
    width: averageField('width'),
    height: averageField('height'),
  }
}
