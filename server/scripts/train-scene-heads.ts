import { CLASSIFIER_FILE_NAMES } from '../src/analysis/models/vision-models'
import { selectClassifier } from './training/cross-validation'
import { equalizePriors } from './training/fit-classifier'
import { createSceneSamples } from './training/scene-samples'
import { trainClassifiers } from './training/train-classifiers'

const SHARED_GROUP_SCALES = { ssdCategories: 5, color: 2 }
const SSD_GROUP_SCALES = { ssdShallow: 1, ssdMiddle: 1, ssdDeep: 1, ssdClasses: 2 }
const COCO_GROUP_SCALES = {
  cocoShallow: 1,
  cocoDeep: 1,
  cocoNeck: 1,
  cocoClasses: 2,
  cocoCategories: 6,
}

await trainClassifiers(CLASSIFIER_FILE_NAMES.scene, async (models, datasetDirectory) => {
  const samples = await createSceneSamples(models, datasetDirectory)
  const fitHead = (groupScales: Record<string, number>): object =>
    equalizePriors(selectClassifier(samples, { ...SHARED_GROUP_SCALES, ...groupScales }), samples)
  return { ssd: fitHead(SSD_GROUP_SCALES), nanoDet: fitHead(COCO_GROUP_SCALES) }
})
