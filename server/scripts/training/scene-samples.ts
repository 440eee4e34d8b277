import path from 'node:path'
import { sceneTypeSchema } from '@smidge/core/coaching/scene-analysis'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { loadPhoto } from '../../src/analysis/image/photo-frame'
import type { SceneClass, VisionModels } from '../../src/analysis/models/vision-models'
import { extractFrameFeatures } from '../../src/analysis/scene/frame-features'
import { getFoldIndex, type ManifestEntry } from '../dataset-manifest'
import { AUGMENTATIONS, augmentPhoto, DEGRADATIONS } from './augment-photo'
import { compositePhoto, COMPOSITES } from './composite-photo'
import type { TrainingSample } from './fit-classifier'
import { readSceneEntries } from './label-files'
import { getRandomNumber } from './random-bytes'

const COPIES_PER_COMPOSITE = 2
const PROGRESS_INTERVAL = 50

export async function createSceneSamples(
  models: VisionModels,
  datasetDirectory: string
): Promise<TrainingSample[]> {
  const entries = await readSceneEntries(datasetDirectory)
  const samples: TrainingSample[] = []
  for (const [entryIndex, entry] of entries.entries()) {
    if (entryIndex % PROGRESS_INTERVAL === 0) {
      console.log(`Extracting features: ${entryIndex}/${entries.length} photos`)
    }
    const addSample = async (label: SceneClass, frame: RgbaImage): Promise<void> => {
      const { sceneFeatures } = await extractFrameFeatures(models, frame)
      samples.push({ label, foldIndex: getFoldIndex(entry), features: sceneFeatures })
    }
    const sceneType = sceneTypeSchema.parse(entry.label)
    const photo = await loadPhoto(path.join(datasetDirectory, entry.file))
    for (const [index, augmentation] of AUGMENTATIONS.entries()) {
      await addSample(sceneType, await augmentPhoto(photo, augmentation, `${entry.file}:${index}`))
    }
    for (const frame of await createComposites(datasetDirectory, entry, entries)) {
      await addSample(sceneType, frame)
    }
    const degradation = DEGRADATIONS[entryIndex % DEGRADATIONS.length]
    await addSample('unrecognizable', await augmentPhoto(photo, degradation, entry.file))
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
    if (matches.length === 0) throw new Error(`Every fold needs a photo labeled "${source}"`)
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
