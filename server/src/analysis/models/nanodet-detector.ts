import { FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import type { NormalizedRect, PixelSize, RgbaImage } from '@smidge/core/geometry/types'
import { applySigmoid, applySoftmax, getLogit } from './linear-classifier'
import { COCO_LABELS, FURNITURE_LABELS, type CocoLabel } from './coco-labels'
import { mergeDetections, type Detection } from './detection'
import type { PlaneFormat } from './input-tensor'
import type { OnnxModel } from './onnx-model'

/** The network is fully convolutional, and its cost is proportional to this area. */
const INPUT_AREA_PX = 192 * 256
const STRIDES_PX = [8, 16, 32]
const MAX_STRIDE_PX = 32
const DISTANCE_BIN_COUNT = 11
const BGR_PLANES: PlaneFormat[] = [
  { planeIndex: 2, mean: 123.675, deviation: 58.395 },
  { planeIndex: 1, mean: 116.28, deviation: 57.12 },
  { planeIndex: 0, mean: 103.53, deviation: 57.375 },
]
const MIN_DETECTION_SCORE = 0.2
const MIN_OBJECTNESS = 0.3
const MIN_CONTRIBUTING_LOGIT = getLogit(0.025)
const MERGE_INTERSECTION_OVER_UNION = 0.5

export interface NanoDetOutput {
  /** Merged within each class, so one object can have a detection for several classes. */
  detections: Detection<CocoLabel>[]
  /** One for each object, with its objectness as the score. Highest score first. */
  objectProposals: Detection<CocoLabel>[]
  /** The highest logit of each class over all cells. */
  maxClassLogits: Float32Array
  /** Globally averaged activations, one array per layer. */
  pooledFeatures: Float32Array[]
}

type DecodedCells = Omit<NanoDetOutput, 'pooledFeatures'>

export async function runNanoDetDetector(
  model: OnnxModel,
  image: RgbaImage
): Promise<NanoDetOutput> {
  const format = { ...getInputSize(image), planes: BGR_PLANES }
  const outputs = await model.runOnRegion(image, format, FULL_FRAME_RECT)
  const maxClassLogits = new Float32Array(COCO_LABELS.length).fill(-Infinity)
  const cells: DecodedCells = { detections: [], objectProposals: [], maxClassLogits }
  for (const stridePx of STRIDES_PX) {
    const gridSize = { width: format.width / stridePx, height: format.height / stridePx }
    decodeLevel(outputs[`head${stridePx}`], gridSize, cells)
  }
  const { detections, objectProposals } = cells
  return {
    detections: [...new Set(detections.map(({ label }) => label))]
      .map((label) => detections.filter((detection) => detection.label === label))
      .flatMap((matches) => mergeDetections(matches, MERGE_INTERSECTION_OVER_UNION)),
    objectProposals: mergeDetections(objectProposals, MERGE_INTERSECTION_OVER_UNION),
    maxClassLogits,
    pooledFeatures: [outputs.pool16, outputs.pool32, outputs.poolNeck],
  }
}

/**
 * Appends to `cells`. The box regression is class-agnostic: an object that COCO lacks gets an
 * accurate box and weak scores for many classes, so objectness is the Euclidean norm of the scores.
 */
function decodeLevel(head: Float32Array, gridSize: PixelSize, cells: DecodedCells): void {
  const { detections, objectProposals, maxClassLogits } = cells
  const cellCount = gridSize.width * gridSize.height
  const squaredNorms = new Float32Array(cellCount)
  const topScores = new Float32Array(cellCount)
  const topClassIndices = new Uint8Array(cellCount)
  for (const [classIndex, label] of COCO_LABELS.entries()) {
    const isFurniture = FURNITURE_LABELS.includes(label)
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
      const logit = head[classIndex * cellCount + cellIndex]
      if (logit > maxClassLogits[classIndex]) maxClassLogits[classIndex] = logit
      if (logit <= MIN_CONTRIBUTING_LOGIT) continue
      const score = applySigmoid(logit)
      if (score >= MIN_DETECTION_SCORE) {
        detections.push({ label, score, box: decodeBox(head, gridSize, cellIndex) })
      }
      if (isFurniture) continue
      squaredNorms[cellIndex] += score * score
      if (score <= topScores[cellIndex]) continue
      topScores[cellIndex] = score
      topClassIndices[cellIndex] = classIndex
    }
  }
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
    const score = Math.min(1, Math.sqrt(squaredNorms[cellIndex]))
    if (score < MIN_OBJECTNESS) continue
    const label = COCO_LABELS[topClassIndices[cellIndex]]
    objectProposals.push({ label, score, box: decodeBox(head, gridSize, cellIndex) })
  }
}

function getInputSize({ width, height }: PixelSize): PixelSize {
  const scale = Math.sqrt(INPUT_AREA_PX / (width * height))
  const scaleEdge = (edgePx: number): number =>
    MAX_STRIDE_PX * Math.max(1, Math.round((edgePx * scale) / MAX_STRIDE_PX))
  return { width: scaleEdge(width), height: scaleEdge(height) }
}

/** Each side's distance from the cell center, in cells, is the expectation over its bins. */
function decodeBox(head: Float32Array, gridSize: PixelSize, cellIndex: number): NormalizedRect {
  const cellCount = gridSize.width * gridSize.height
  const [left, top, right, bottom] = [0, 1, 2, 3].map((sideIndex) => {
    const firstChannel = COCO_LABELS.length + sideIndex * DISTANCE_BIN_COUNT
    const logits: number[] = []
    for (let binIndex = 0; binIndex < DISTANCE_BIN_COUNT; binIndex++) {
      logits.push(head[(firstChannel + binIndex) * cellCount + cellIndex])
    }
    return applySoftmax(logits).reduce((sum, weight, binIndex) => sum + weight * binIndex, 0)
  })
  return {
    x: ((cellIndex % gridSize.width) + 0.5 - left) / gridSize.width,
    y: (Math.floor(cellIndex / gridSize.width) + 0.5 - top) / gridSize.height,
    width: (left + right) / gridSize.width,
    height: (top + bottom) / gridSize.height,
  }
}
