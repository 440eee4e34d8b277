import { FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { applySigmoid, type FeatureGroups } from './linear-classifier'
import { createRgbPlanes, type InputFormat } from './input-tensor'
import type { OnnxModel } from './onnx-model'

export const SSD_INPUT_FORMAT: InputFormat = {
  width: 224,
  height: 224,
  planes: createRgbPlanes(127.5, 127.5),
}
const CLASS_INDICES = { person: 3, cat: 7, dog: 19 }
/** Each anchor has a background logit and then one for each class. */
const CLASS_COUNT = 23

export interface SsdOutput {
  /** Three layers' mean activations, and each class's highest score over all anchors. */
  features: FeatureGroups
  /** The first of those layers before pooling: one plane per channel, with a 16 px stride. */
  featureMap: Float32Array
  /** The score of `dog` minus that of `cat`. Any other furry animal scores alike for both. */
  dogMargin: number
}

export async function runSsdDetector(
  model: OnnxModel,
  image: RgbaImage,
  region = FULL_FRAME_RECT,
  edgePx = SSD_INPUT_FORMAT.width
): Promise<SsdOutput> {
  const format = { ...SSD_INPUT_FORMAT, width: edgePx, height: edgePx }
  const { scores, pool576, pool960, pool1280, map576 } = await model.runOnRegion(
    image,
    format,
    region
  )
  const maxLogits = new Float32Array(CLASS_COUNT).fill(-Infinity)
  for (let offset = 1; offset < scores.length; offset += CLASS_COUNT + 1) {
    for (let classIndex = 0; classIndex < CLASS_COUNT; classIndex++) {
      maxLogits[classIndex] = Math.max(maxLogits[classIndex], scores[offset + classIndex])
    }
  }
  const ssdClasses = maxLogits.map(applySigmoid)
  const { person, cat, dog } = CLASS_INDICES
  const categoryScores = [ssdClasses[person], Math.max(ssdClasses[cat], ssdClasses[dog])]
  const features = {
    // Mean ReLU activations are heavy-tailed; their square roots are close to normal.
    ssdShallow: pool576.map(Math.sqrt),
    ssdMiddle: pool960.map(Math.sqrt),
    ssdDeep: pool1280.map(Math.sqrt),
    ssdClasses,
    ssdCategories: categoryScores.flatMap((score) => [score, score ** 2]),
  }
  return { features, featureMap: map576, dogMargin: ssdClasses[dog] - ssdClasses[cat] }
}
