import path from 'node:path'
import { sceneTypeSchema } from '@smidge/core/coaching/scene-analysis'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { loadPhoto } from '../../src/analysis/image/photo-frame'
import { runNanoDetDetector } from '../../src/analysis/models/nanodet-detector'
import type { VisionModels } from '../../src/analysis/models/vision-models'
import { runBaseStage } from '../../src/analysis/scene/base-stage'
import { extractCocoFeatures, type SceneFeatures } from '../../src/analysis/scene/scene-features'
import { readManifest } from '../dataset-manifest'
import { AUGMENTATIONS, augmentPhoto } from './augment-photo'
import type { TrainingSample } from './fit-scene-head'

const PROGRESS_INTERVAL = 50

export async function createTrainingSamples(
  models: VisionModels,
  datasetDirectory: string
): Promise<TrainingSample[]> {
  const entries = (await readManifest(datasetDirectory)).filter(({ set }) => set === 'scenes')
  const samples: TrainingSample[] = []
  for (const [entryIndex, { file, label, sceneGroup = file }] of entries.entries()) {
    if (entryIndex % PROGRESS_INTERVAL === 0)
      console.log(`Extracting features: ${entryIndex}/${entries.length} photos`)
    const sceneType = sceneTypeSchema.parse(label)
    const photo = await loadPhoto(path.join(datasetDirectory, file))
    for (const [index, augmentation] of AUGMENTATIONS.entries()) {
      const frame = await augmentPhoto(photo, augmentation, `${file}:${index}`)
      samples.push({
        features: await extractFeatures(models, frame),
        sceneType,
        groupId: sceneGroup,
      })
    }
  }
  return samples
}

async function extractFeatures(models: VisionModels, frame: RgbaImage): Promise<SceneFeatures> {
  const { image, features } = await runBaseStage(models.ssd, frame)
  return { ...features, ...extractCocoFeatures(await runNanoDetDetector(models.nanoDet, image)) }
}
