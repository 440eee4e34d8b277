import type { RgbaImage } from '@smidge/core/geometry/types'
import { normalizeBrightness } from '../image/normalize-brightness'
import { createThumbnail, type Thumbnail } from '../image/thumbnail'
import type { Detection } from '../models/detection'
import type { OnnxModel } from '../models/onnx-model'
import { runSsdDetector, type SsdLabel } from '../models/ssd-detector'
import { extractBaseFeatures, type SceneFeatures } from './scene-features'

export interface BaseStage {
  /** The brightness-normalised frame, which every later model reads. */
  image: RgbaImage
  thumbnail: Thumbnail
  ssdDetections: Detection<SsdLabel>[]
  features: SceneFeatures
}

/** The work done for every frame, in training as in production. */
export async function runBaseStage(ssdModel: OnnxModel, frame: RgbaImage): Promise<BaseStage> {
  const image = normalizeBrightness(frame)
  const thumbnail = createThumbnail(image)
  const ssdOutput = await runSsdDetector(ssdModel, image)
  const features = extractBaseFeatures(ssdOutput, thumbnail)
  return { image, thumbnail, ssdDetections: ssdOutput.detections, features }
}
