import { getRectArea } from '@smidge/core/geometry/rect'
import type { Thumbnail } from '../image/thumbnail'
import { applySigmoid } from '../models/activation'
import {
  APPLIANCE_LABELS,
  DRINK_LABELS,
  FOOD_LABELS,
  FURNITURE_LABELS,
  NON_PET_ANIMAL_LABELS,
  VEHICLE_LABELS,
} from '../models/coco-labels'
import type { DetectorOutput } from '../models/detection'
import { getProminence } from '../subject/prominence'
import { measureColorStatistics } from './color-statistics'

/** Features by group. Training gives each group its own prior weight. */
export type SceneFeatures = Record<string, ArrayLike<number>>

const SSD_CATEGORIES = [['person'], ['dog', 'cat']]
const COCO_CATEGORIES = [
  ...SSD_CATEGORIES,
  FOOD_LABELS,
  DRINK_LABELS,
  [...NON_PET_ANIMAL_LABELS, ...VEHICLE_LABELS, ...FURNITURE_LABELS, ...APPLIANCE_LABELS],
  NON_PET_ANIMAL_LABELS,
  VEHICLE_LABELS,
]
const MIN_CATEGORY_BOX_AREA = 0.015

export function extractBaseFeatures(
  ssdOutput: DetectorOutput,
  thumbnail: Thumbnail
): SceneFeatures {
  const [ssdShallow, ssdMiddle, ssdDeep] = ssdOutput.pooledFeatures.map(compressActivations)
  return {
    ssdShallow,
    ssdMiddle,
    ssdDeep,
    ssdClasses: ssdOutput.maxClassLogits.map(applySigmoid),
    ssdCategories: summarizeCategories(ssdOutput, SSD_CATEGORIES),
    color: measureColorStatistics(thumbnail),
  }
}

export function extractCocoFeatures(cocoOutput: DetectorOutput): SceneFeatures {
  const [cocoShallow, cocoDeep, cocoNeck] = cocoOutput.pooledFeatures
  return {
    cocoShallow,
    cocoDeep,
    cocoNeck,
    cocoClasses: cocoOutput.maxClassLogits,
    cocoCategories: summarizeCategories(cocoOutput, COCO_CATEGORIES),
  }
}

/** Mean ReLU activations are heavy-tailed; their square roots are close to normal. */
function compressActivations(activations: Float32Array): Float32Array {
  return activations.map(Math.sqrt)
}

function summarizeCategories({ detections }: DetectorOutput, categories: string[][]): number[] {
  return categories.flatMap((labels) => {
    const matches = detections.filter(
      ({ label, box }) => labels.includes(label) && getRectArea(box) >= MIN_CATEGORY_BOX_AREA
    )
    return [
      Math.max(0, ...matches.map(({ score }) => score ** 2)),
      Math.max(0, ...matches.map((match) => match.score * getProminence(match))),
    ]
  })
}
