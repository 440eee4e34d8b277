import { containsPoint, createCenteredRect, intersectRects } from '@smidge/core/geometry/rect'
import type { NormalizedRect, RgbaImage } from '@smidge/core/geometry/types'
import { getSquareRegion, mapRegionPoint } from './input-tensor'
import { getClassProbabilities, type FeatureGroups } from './linear-classifier'
import type { OnnxModel } from './onnx-model'
import { runSsdDetector, type SsdOutput } from './ssd-detector'
import type { Species, VisionModels } from './vision-models'

export interface AnimalClassification extends Pick<SsdOutput, 'dogMargin'> {
  probabilities: Record<Species, number>
  /** Null when no cell reaches `MIN_HEAD_PROBABILITY`, as when the head is out of the frame. */
  headBox: NormalizedRect | null
}

interface CropFeatures extends Omit<SsdOutput, 'featureMap'> {
  region: NormalizedRect
  /** `x` and `y` are the cell's center as fractions of `region`. */
  cells: { x: number; y: number; features: FeatureGroups }[]
}

const CROP_EDGE_PX = 160
const CROP_SCALE = 1.1
const GRID_SIZE = 10
const MIN_HEAD_PROBABILITY = 0.5
const MEAN_SHIFT_ITERATION_COUNT = 5
/** The mean shift window's radius as a fraction of the head's edge. */
const WINDOW_RADIUS_RATIO = 0.8

/** Runs the SSD's backbone on a crop around `box`, so that a distant animal fills its input. */
export async function classifyAnimal(
  { ssd, animalClassifiers: { species, bodyPart } }: VisionModels,
  image: RgbaImage,
  box: NormalizedRect
): Promise<AnimalClassification> {
  const { region, features, dogMargin, cells } = await extractCropFeatures(ssd, image, box)
  const weightedCells = cells
    .filter(({ x, y }) => containsPoint(box, mapRegionPoint(region, x, y)))
    .map((cell) => ({ ...cell, weight: getClassProbabilities([bodyPart], cell.features).head }))
  const headBox = locateHead(weightedCells, region)
  const probabilities = getClassProbabilities([species], features)
  return { probabilities, dogMargin, headBox: headBox && intersectRects(headBox, box) }
}

export async function extractCropFeatures(
  ssd: OnnxModel,
  image: RgbaImage,
  box: NormalizedRect
): Promise<CropFeatures> {
  const region = getSquareRegion(box, image, CROP_SCALE)
  const { featureMap, ...output } = await runSsdDetector(ssd, image, region, CROP_EDGE_PX)
  const cellCount = GRID_SIZE ** 2
  const cells = Array.from({ length: cellCount }, (_, cellIndex) => {
    const activations = new Float32Array(featureMap.length / cellCount)
    for (let channel = 0; channel < activations.length; channel++) {
      activations[channel] = Math.sqrt(featureMap[channel * cellCount + cellIndex])
    }
    const x = ((cellIndex % GRID_SIZE) + 0.5) / GRID_SIZE
    const y = (Math.floor(cellIndex / GRID_SIZE) + 0.5) / GRID_SIZE
    return { x, y, features: { activations } }
  })
  return { ...output, region, cells }
}

/** Mean shift from the peak. The head is a square whose area is the sum of the window's weights. */
function locateHead(
  cells: readonly { x: number; y: number; weight: number }[],
  region: NormalizedRect
): NormalizedRect | null {
  const peak = cells.toSorted((first, second) => second.weight - first.weight).at(0)
  if (!peak || peak.weight < MIN_HEAD_PROBABILITY) return null
  let [x, y, edge] = [peak.x, peak.y, 0]
  for (let iteration = 0; iteration < MEAN_SHIFT_ITERATION_COUNT; iteration++) {
    const radius = Math.max(2 / GRID_SIZE, WINDOW_RADIUS_RATIO * edge)
    const window = cells.filter((cell) => Math.hypot(cell.x - x, cell.y - y) <= radius)
    const totalWeight = window.reduce((sum, { weight }) => sum + weight, 0)
    x = window.reduce((sum, cell) => sum + cell.weight * cell.x, 0) / totalWeight
    y = window.reduce((sum, cell) => sum + cell.weight * cell.y, 0) / totalWeight
    edge = Math.sqrt(totalWeight) / GRID_SIZE
  }
  const center = mapRegionPoint(region, x, y)
  return createCenteredRect(center, edge * region.width, edge * region.height)
}
