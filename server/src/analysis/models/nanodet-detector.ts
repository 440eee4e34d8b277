import { FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import type {
  NormalizedPoint,
  NormalizedRect,
  PixelSize,
  RgbaImage,
} from '@smidge/core/geometry/types'
import { applySigmoid, applySoftmax, getLogit } from './activation'
import { COCO_LABELS, FURNITURE_LABELS, type CocoLabel } from './coco-labels'
import { mergeDetections, type Detection, type DetectorOutput } from './detection'
import { type PlaneFormat } from './input-tensor'
import type { OnnxModel } from './onnx-model'

/**
 * The network is fully convolutional, and its cost is proportional to the input's area. A photo's
 * subject does not need the 416 px square that it was trained on.
 */
export const NANODET_INPUT_AREAS_PX = { standard: 256 * 320, closeUp: 192 * 256 }
const STRIDES_PX = [8, 16, 32]
const MAX_STRIDE_PX = 32
const DISTANCE_BIN_COUNT = 11
const MIN_LOGIT = getLogit(0.2)
const MERGE_INTERSECTION_OVER_UNION = 0.5
const BGR_PLANES: PlaneFormat[] = [
  { channelIndex: 2, mean: 103.53, deviation: 57.375 },
  { channelIndex: 1, mean: 116.28, deviation: 57.12 },
  { channelIndex: 0, mean: 123.675, deviation: 58.395 },
]

const MIN_OBJECTNESS = 0.5
const MIN_CONTRIBUTING_LOGIT = getLogit(0.025)
const OBJECT_CLASS_INDICES = COCO_LABELS.flatMap((label, classIndex) =>
  FURNITURE_LABELS.includes(label) ? [] : [classIndex]
)

export interface NanoDetOutput extends DetectorOutput<CocoLabel> {
  /** Objects of any class, COCO's or not. */
  objectProposals: Detection[]
}

export async function runNanoDetDetector(
  model: OnnxModel,
  image: RgbaImage,
  inputAreaPx = NANODET_INPUT_AREAS_PX.standard
): Promise<NanoDetOutput> {
  const { width, height } = getInputSize(image, inputAreaPx)
  const outputs = await model.runOnRegion(
    image,
    { width, height, planes: BGR_PLANES },
    FULL_FRAME_RECT
  )
  const maxClassLogits = new Float32Array(COCO_LABELS.length).fill(-Infinity)
  const detections: Detection<CocoLabel>[] = []
  const objectProposals: Detection[] = []
  for (const stridePx of STRIDES_PX) {
    const head = outputs[`head${stridePx}`]
    const gridSize = { width: width / stridePx, height: height / stridePx }
    const cellCount = gridSize.width * gridSize.height
    for (let classIndex = 0; classIndex < COCO_LABELS.length; classIndex++) {
      for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
        const logit = head[classIndex * cellCount + cellIndex]
        if (logit > maxClassLogits[classIndex]) maxClassLogits[classIndex] = logit
        if (logit < MIN_LOGIT) continue
        const box = decodeBox(head, gridSize, cellIndex)
        detections.push({ label: COCO_LABELS[classIndex], score: applySigmoid(logit), box })
      }
    }
    objectProposals.push(...decodeObjectProposals(head, gridSize))
  }
  return {
    objectProposals: mergeDetections(objectProposals, MERGE_INTERSECTION_OVER_UNION),
    detections: mergeDetections(detections, MERGE_INTERSECTION_OVER_UNION),
    maxClassLogits,
    pooledFeatures: [outputs.pool16, outputs.pool32, outputs.poolNeck],
  }
}

/**
 * The box regression is class-agnostic. An object that COCO lacks gets an accurate box and weak
 * scores for many classes, so its objectness is the Euclidean norm of the scores.
 */
function decodeObjectProposals(head: Float32Array, gridSize: PixelSize): Detection[] {
  const cellCount = gridSize.width * gridSize.height
  const squaredNorms = new Float32Array(cellCount)
  for (const classIndex of OBJECT_CLASS_INDICES) {
    for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
      const logit = head[classIndex * cellCount + cellIndex]
      if (logit > MIN_CONTRIBUTING_LOGIT) squaredNorms[cellIndex] += applySigmoid(logit) ** 2
    }
  }
  const proposals: Detection[] = []
  for (let cellIndex = 0; cellIndex < cellCount; cellIndex++) {
    const score = Math.min(1, Math.sqrt(squaredNorms[cellIndex]))
    if (score < MIN_OBJECTNESS) continue
    proposals.push({ label: 'object', score, box: decodeBox(head, gridSize, cellIndex) })
  }
  return proposals
}

function getCellCenter({ width, height }: PixelSize, cellIndex: number): NormalizedPoint {
  return {
    x: ((cellIndex % width) + 0.5) / width,
    y: (Math.floor(cellIndex / width) + 0.5) / height,
  }
}

function getInputSize({ width, height }: PixelSize, areaPx: number): PixelSize {
  const scale = Math.sqrt(areaPx / (width * height))
  const scaleEdge = (edgePx: number): number =>
    MAX_STRIDE_PX * Math.max(1, Math.round((edgePx * scale) / MAX_STRIDE_PX))
  return { width: scaleEdge(width), height: scaleEdge(height) }
}

/** Each side's distance from the cell centre, in cells, is the expectation over its bins. */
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
  const center = getCellCenter(gridSize, cellIndex)
  return {
    x: center.x - left / gridSize.width,
    y: center.y - top / gridSize.height,
    width: (left + right) / gridSize.width,
    height: (top + bottom) / gridSize.height,
  }
}
