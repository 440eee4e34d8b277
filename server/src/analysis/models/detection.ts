import { clipRectToFrame, getIntersectionOverUnion } from '@smidge/core/geometry/rect'
import type { NormalizedRect } from '@smidge/core/geometry/types'

export interface Detection<Label extends string = string> {
  label: Label
  score: number
  box: NormalizedRect
}

export interface DetectorOutput<Label extends string = string> {
  /** Highest score first. */
  detections: Detection<Label>[]
  /** The highest logit of each class over all anchors. */
  maxClassLogits: Float32Array
  /** Globally averaged backbone activations, one array per layer. */
  pooledFeatures: Float32Array[]
}

/**
 * Weighted non-maximum suppression. Each cluster of same-label detections keeps its top score and
 * takes the score-weighted mean box, which moves less between frames than the top anchor's box.
 */
export function mergeDetections<Item extends Detection>(
  detections: readonly Item[],
  minIntersectionOverUnion: number
): Item[] {
  const clusters: Item[][] = []
  for (const detection of detections.toSorted((first, second) => second.score - first.score)) {
    const cluster = clusters.find(
      ([top]) =>
        top.label === detection.label &&
        getIntersectionOverUnion(top.box, detection.box) >= minIntersectionOverUnion
    )
    if (cluster) cluster.push(detection)
    else clusters.push([detection])
  }
  return clusters
    .map((cluster) => ({
      ...cluster[0],
      box: clipRectToFrame(averageBoxes(cluster)),
    }))
    .filter(({ box }) => box.width > 0 && box.height > 0)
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
