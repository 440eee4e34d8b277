import { createCenteredRect, FULL_FRAME_RECT, getRectCenter } from '@smidge/core/geometry/rect'
import type { NormalizedRect, RgbaImage } from '@smidge/core/geometry/types'
import { applySigmoid, getLogit } from './activation'
import { mergeDetections, type Detection, type DetectorOutput } from './detection'
import { createRgbPlanes, type InputFormat } from './input-tensor'
import type { OnnxModel } from './onnx-model'

// prettier-ignore
const SSD_LABELS = [
  'background', 'bicycle', 'boot', 'laptop', 'person', 'chair', 'cattle', 'desk', 'cat',
  'computer mouse', 'computer monitor', 'box', 'mug', 'coffee cup', 'stationary bicycle', 'table',
  'bottle', 'high heels', 'vehicle', 'footwear', 'dog', 'book', 'camera', 'car',
] as const

export type SsdLabel = (typeof SSD_LABELS)[number]

export const SSD_INPUT_FORMAT: InputFormat = {
  width: 300,
  height: 300,
  planes: createRgbPlanes(127.5, 127.5),
}

const GRID_SIZES = [19, 10, 5, 3, 2, 1]
const MIN_LOGIT = getLogit(0.2)
const MERGE_INTERSECTION_OVER_UNION = 0.45
const ANCHORS = GRID_SIZES.flatMap(createLayerAnchors)

export async function runSsdDetector(
  model: OnnxModel,
  image: RgbaImage
): Promise<DetectorOutput<SsdLabel>> {
  const { scores, boxes, pool576, pool960, pool1280 } = await model.runOnRegion(
    image,
    SSD_INPUT_FORMAT,
    FULL_FRAME_RECT
  )
  const maxClassLogits = new Float32Array(SSD_LABELS.length).fill(-Infinity)
  const detections: Detection<SsdLabel>[] = []
  for (let anchorIndex = 0; anchorIndex < ANCHORS.length; anchorIndex++) {
    for (let classIndex = 1; classIndex < SSD_LABELS.length; classIndex++) {
      const logit = scores[anchorIndex * SSD_LABELS.length + classIndex]
      if (logit > maxClassLogits[classIndex]) maxClassLogits[classIndex] = logit
      if (logit < MIN_LOGIT) continue
      const box = decodeBox(boxes, anchorIndex)
      detections.push({ label: SSD_LABELS[classIndex], score: applySigmoid(logit), box })
    }
  }
  return {
    detections: mergeDetections(detections, MERGE_INTERSECTION_OVER_UNION),
    maxClassLogits: maxClassLogits.subarray(1),
    pooledFeatures: [pool576, pool960, pool1280],
  }
}

function decodeBox(boxes: Float32Array, anchorIndex: number): NormalizedRect {
  const anchor = ANCHORS[anchorIndex]
  const { x, y } = getRectCenter(anchor)
  const [offsetY, offsetX, logHeight, logWidth] = boxes.subarray(4 * anchorIndex)
  return createCenteredRect(
    { x: x + (offsetX / 10) * anchor.width, y: y + (offsetY / 10) * anchor.height },
    anchor.width * Math.exp(logWidth / 5),
    anchor.height * Math.exp(logHeight / 5)
  )
}

function createLayerAnchors(gridSize: number, layerIndex: number): NormalizedRect[] {
  const scale = 0.2 + 0.15 * layerIndex
  const shapes =
    layerIndex === 0
      ? [{ scale: 0.1, aspect: 1 }, ...[2, 1 / 2].map((aspect) => ({ scale, aspect }))]
      : [
          ...[1, 2, 1 / 2, 3, 1 / 3].map((aspect) => ({ scale, aspect })),
          { scale: Math.sqrt(scale * Math.min(1, scale + 0.15)), aspect: 1 },
        ]
  const centers = Array.from({ length: gridSize ** 2 }, (_, cellIndex) => ({
    x: ((cellIndex % gridSize) + 0.5) / gridSize,
    y: (Math.floor(cellIndex / gridSize) + 0.5) / gridSize,
  }))
  return centers.flatMap((center) =>
    shapes.map((shape) =>
      createCenteredRect(
        center,
        shape.scale * Math.sqrt(shape.aspect),
        shape.scale / Math.sqrt(shape.aspect)
      )
    )
  )
}
