import path from 'node:path'
import { sceneTypeSchema } from '@smidge/core/coaching/scene-analysis'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { loadPhoto } from '../../src/analysis/image/photo-frame'
import { runNanoDetDetector } from '../../src/analysis/models/nanodet-detector'
import type { VisionModels } from '../../src/analysis/models/vision-models'
import { runBaseStage } from '../../src/analysis/scene/base-stage'
import { extractCocoFeatures, type SceneFeatures } from '../../src/analysis/scene/scene-features'
import { readManifest, type ManifestEntry } from '../dataset-manifest'
import { AUGMENTATIONS, augmentPhoto } from './augment-photo'
import { compositePhoto, COMPOSITES } from './composite-photo'
import { getFoldIndex } from './cross-validation'
import type { TrainingSample } from './fit-scene-head'
import { getRandomNumber } from './random-bytes'

const COPIES_PER_COMPOSITE = 2
const PROGRESS_INTERVAL = 50

export async function createTrainingSamples(
  models: VisionModels,
  datasetDirectory: string
): Promise<TrainingSample[]> {
  const entries = (await readManifest(datasetDirectory)).filter(({ set }) => set === 'scenes')
  const samples: TrainingSample[] = []
  for (const [entryIndex, entry] of entries.entries()) {
    if (entryIndex % PROGRESS_INTERVAL === 0) {
      console.log(`Extracting features: ${entryIndex}/${entries.length} photos`)
    }
    const sample = { sceneType: sceneTypeSchema.parse(entry.label), foldIndex: getFoldIndex(entry) }
    const photo = await loadPhoto(path.join(datasetDirectory, entry.file))
    for (const [index, augmentation] of AUGMENTATIONS.entries()) {
      const frame = await augmentPhoto(photo, augmentation, `${entry.file}:${index}`)
      samples.push({ ...sample, features: await extractFeatures(models, frame) })
    }
    for (const frame of await createComposites(datasetDirectory, entry, entries)) {
      samples.push({ ...sample, features: await extractFeatures(models, frame) })
    }
  }
  return samples
}

/** Layers come from the photo's own fold, so that no fold contains pixels of another. */
async function createComposites(
  datasetDirectory: string,
  entry: ManifestEntry,
  entries: readonly ManifestEntry[]
): Promise<RgbaImage[]> {
  const foldEntries = entries.filter((other) => getFoldIndex(other) === getFoldIndex(entry))
  const loadSource = (source: string, seed: string): Promise<RgbaImage> => {
    const matches =
      source === 'self' ? [entry] : foldEntries.filter(({ label }) => label === source)
    if (matches.length === 0) throw new Error(`Every fold needs a photo labelled "${source}"`)
    const { file } = matches[Math.floor(getRandomNumber(`${seed}:source`, 0, matches.length))]
    return loadPhoto(path.join(datasetDirectory, file))
  }
  const frames: RgbaImage[] = []
  for (const composite of COMPOSITES[sceneTypeSchema.parse(entry.label)]) {
    for (let copyIndex = 0; copyIndex < COPIES_PER_COMPOSITE; copyIndex++) {
      frames.push(
        await compositePhoto(composite, loadSource, `${entry.file}:composite${frames.length}`)
      )
    }
  }
  return frames
}

async function extractFeatures(models: VisionModels, frame: RgbaImage): Promise<SceneFeatures> {
  const { image, features } = await runBaseStage(models.ssd, frame)
  return { ...features, ...extractCocoFeatures(await runNanoDetDetector(models.nanoDet, image)) }
}
