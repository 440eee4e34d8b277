import path from 'node:path'
import {
  containsPoint,
  createCenteredRect,
  getBoundingRect,
  getRectCenter,
} from '@smidge/core/geometry/rect'
import type { NormalizedRect, RgbaImage } from '@smidge/core/geometry/types'
import { readRgbaImage } from '../../src/analysis/image/decode-frame'
import { applyGain, normalizeBrightness } from '../../src/analysis/image/normalize-brightness'
import { loadPhoto, openImage } from '../../src/analysis/image/photo-frame'
import { extractCropFeatures } from '../../src/analysis/models/animal-classifier'
import { sortByProminence } from '../../src/analysis/models/detection'
import { mapRegionPoint } from '../../src/analysis/models/input-tensor'
import { runNanoDetDetector } from '../../src/analysis/models/nanodet-detector'
import type { VisionModels } from '../../src/analysis/models/vision-models'
import { getFoldIndex, readManifest } from '../dataset-manifest'
import type { TrainingSample } from './fit-classifier'
import { readHeadLabels, type HeadLabel } from './label-files'
import { getRandomNumber } from './random-bytes'

const CROPS_PER_ANIMAL = 14
const CROPS_PER_OTHER_PHOTO = 2
/** Neighboring cells are nearly redundant, so only this fraction of them is kept. */
const CELL_SAMPLING_RATE = 0.2

/** A `scenes` photo that has no `HeadLabel` gives samples of the species `none`. */
export async function createAnimalSamples(
  models: VisionModels,
  datasetDirectory: string
): Promise<Record<'species' | 'bodyPart', TrainingSample[]>> {
  const labels = await readHeadLabels()
  const species: TrainingSample[] = []
  const bodyPart: TrainingSample[] = []
  for (const entry of await readManifest(datasetDirectory)) {
    const heads = labels.filter(({ file }) => file === entry.file)
    if (heads.length === 0 && entry.set !== 'scenes') continue
    const foldIndex = getFoldIndex(entry)
    const photo = normalizeBrightness(await loadPhoto(path.join(datasetDirectory, entry.file)))
    for (const [cropIndex, box] of (await listCropBoxes(models, photo, heads)).entries()) {
      const seed = `${entry.file}:${cropIndex}`
      const isMirrored = cropIndex % 2 === 1
      const mirrorBox = (rect: NormalizedRect): NormalizedRect =>
        isMirrored ? { ...rect, x: 1 - rect.x - rect.width } : rect
      const image = await degradePhoto(photo, box, isMirrored, seed)
      const crop = await extractCropFeatures(models.ssd, image, mirrorBox(jitterBox(box, seed)))
      const label = heads.at(0)?.species ?? 'none'
      species.push({ label, foldIndex, features: crop.features })
      for (const { x, y, features } of heads.length > 0 ? crop.cells : []) {
        if (getRandomNumber(`${seed}:${x}:${y}`) > CELL_SAMPLING_RATE) continue
        const point = mapRegionPoint(crop.region, x, y)
        const isHead = heads.some((head) => containsPoint(mirrorBox(head.box), point))
        bodyPart.push({ label: isHead ? 'head' : 'other', foldIndex, features })
      }
    }
  }
  return { species, bodyPart }
}

/** The boxes come from the detector, as in production. */
async function listCropBoxes(
  models: VisionModels,
  photo: RgbaImage,
  heads: readonly HeadLabel[]
): Promise<NormalizedRect[]> {
  const { objectProposals } = await runNanoDetDetector(models.nanoDet, photo)
  const boxes = sortByProminence(objectProposals).map(({ box }) => box)
  if (heads.length === 0) return boxes.slice(0, CROPS_PER_OTHER_PHOTO)
  return Array.from({ length: CROPS_PER_ANIMAL }, (_, cropIndex) => {
    const headBox = heads[cropIndex % heads.length].box
    const bodyBox = boxes.find((box) => containsPoint(box, getRectCenter(headBox)))
    return getBoundingRect([headBox, bodyBox ?? headBox])
  })
}

function jitterBox(box: NormalizedRect, seed: string): NormalizedRect {
  const scale = getRandomNumber(`${seed}:scale`, 0.85, 1.3)
  const [x, y] = ['x', 'y'].map((axis) => getRandomNumber(`${seed}:${axis}`, 0.38, 0.62))
  return createCenteredRect(mapRegionPoint(box, x, y), scale * box.width, scale * box.height)
}

/** Reduces `photo` until `box` spans as few pixels as a distant or defocused animal would. */
async function degradePhoto(
  photo: RgbaImage,
  box: NormalizedRect,
  isMirrored: boolean,
  seed: string
): Promise<RgbaImage> {
  const boxEdgePx = Math.max(box.width * photo.width, box.height * photo.height)
  const scale = Math.min(1, 2 ** getRandomNumber(`${seed}:edge`, 5.2, 9) / boxEdgePx)
  const pipeline = openImage(photo)
    .removeAlpha()
    .resize(Math.round(scale * photo.width))
    .flop(isMirrored)
  return applyGain(await readRgbaImage(pipeline), getRandomNumber(`${seed}:gain`, -2, 1))
}
