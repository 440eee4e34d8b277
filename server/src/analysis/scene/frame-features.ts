import { getRectArea } from '@smidge/core/geometry/rect'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { normalizeBrightness } from '../image/normalize-brightness'
import { COCO_CATEGORIES } from '../models/coco-labels'
import { getProminence, type Detection } from '../models/detection'
import type { FeatureGroups } from '../models/linear-classifier'
import { runNanoDetDetector, type NanoDetOutput } from '../models/nanodet-detector'
import { runSsdDetector } from '../models/ssd-detector'
import type { VisionModels } from '../models/vision-models'
import { measureColorStatistics } from './color-statistics'

export interface FrameFeatures extends Pick<NanoDetOutput, 'detections' | 'objectProposals'> {
  /** The brightness-normalized frame, which every model reads. */
  image: RgbaImage
  sceneFeatures: FeatureGroups
}

const MIN_CATEGORY_BOX_AREA = 0.015

/** The work done for every frame, in training as in production. */
export async function extractFrameFeatures(
  models: VisionModels,
  frame: RgbaImage
): Promise<FrameFeatures> {
  const image = normalizeBrightness(frame)
  const { features: ssdFeatures } = await runSsdDetector(models.ssd, image)
  const { detections, objectProposals, ...coco } = await runNanoDetDetector(models.nanoDet, image)
  const [cocoShallow, cocoDeep, cocoNeck] = coco.pooledFeatures
  const sceneFeatures = {
    ...ssdFeatures,
    cocoShallow,
    cocoDeep,
    cocoNeck,
    cocoClasses: coco.maxClassLogits,
    cocoCategories: COCO_CATEGORIES.flatMap((labels) => summarizeCategory(detections, labels)),
    color: measureColorStatistics(image),
  }
  return { image, detections, objectProposals, sceneFeatures }
}

function summarizeCategory(detections: readonly Detection[], labels: readonly string[]): number[] {
  const matches = detections.filter(
    ({ label, box }) => labels.includes(label) && getRectArea(box) >= MIN_CATEGORY_BOX_AREA
  )
  return [
    Math.max(0, ...matches.map(({ score }) => score ** 2)),
    Math.max(0, ...matches.map((match) => match.score * getProminence(match))),
  ]
}
