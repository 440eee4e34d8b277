import type { SceneHead, SceneHeads } from '../../src/analysis/scene/scene-head'
import { crossValidate } from './cross-validation'
import { fitSceneHead, type Hyperparameters, type TrainingSample } from './fit-scene-head'

const PENALTIES = [0.03, 0.1, 0.3, 1]
const FINAL_EPOCH_COUNT = 20
const SHARED_GROUP_SCALES = { ssdCategories: 5, color: 2 }
const SSD_GROUP_SCALES = { ssdShallow: 1, ssdMiddle: 1, ssdDeep: 1, ssdClasses: 2 }
const COCO_GROUP_SCALES = {
  cocoShallow: 1,
  cocoDeep: 1,
  cocoNeck: 1,
  cocoClasses: 2,
  cocoCategories: 6,
}

/** Fits each head with the penalty that has the lowest cross-validated log loss. */
export function selectSceneHeads(samples: readonly TrainingSample[]): SceneHeads {
  return {
    ssd: selectSceneHead(samples, { ...SHARED_GROUP_SCALES, ...SSD_GROUP_SCALES }),
    nanoDet: selectSceneHead(samples, { ...SHARED_GROUP_SCALES, ...COCO_GROUP_SCALES }),
  }
}

function selectSceneHead(
  samples: readonly TrainingSample[],
  groupScales: Hyperparameters['groupScales']
): SceneHead {
  const results = PENALTIES.map((penalty) => ({
    penalty,
    ...crossValidate(samples, { penalty, groupScales }),
  }))
  console.table(results)
  const [{ penalty }] = results.toSorted((first, second) => first.logLoss - second.logLoss)
  return fitSceneHead(samples, { penalty, groupScales }, FINAL_EPOCH_COUNT)
}
