import { createCenteredRect } from '@smidge/core/geometry/rect'
import type { NormalizedPoint, NormalizedRect, RgbaImage } from '@smidge/core/geometry/types'
import { applySigmoid, getLogit } from './activation'
import { mergeDetections, type Detection } from './detection'
import { createRgbPlanes, getSquareRegion, mapRegionPoint, type InputFormat } from './input-tensor'
import type { OnnxModel } from './onnx-model'

/** Left and right are anatomical. */
export interface FaceDetection extends Detection<'face'> {
  keypoints: Record<
    'rightEye' | 'leftEye' | 'nose' | 'mouth' | 'rightEar' | 'leftEar',
    NormalizedPoint
  >
}

const INPUT_EDGE_PX = 192
const INPUT_FORMAT: InputFormat = {
  width: INPUT_EDGE_PX,
  height: INPUT_EDGE_PX,
  planes: createRgbPlanes(127.5, 127.5),
}
const SEARCH_REGION_SCALE = 1.1
const GRID_SIZE = 48
const VALUES_PER_ANCHOR = 16
const MIN_LOGIT = getLogit(0.45)
const MERGE_INTERSECTION_OVER_UNION = 0.3

export async function detectFaces(
  model: OnnxModel,
  image: RgbaImage,
  searchBox: NormalizedRect
): Promise<FaceDetection[]> {
  const region = getSquareRegion(searchBox, image, SEARCH_REGION_SCALE)
  const { scores, boxes } = await model.runOnRegion(image, INPUT_FORMAT, region)
  const faces: FaceDetection[] = []
  scores.forEach((logit, anchorIndex) => {
    if (logit >= MIN_LOGIT) faces.push(decodeFace(boxes, anchorIndex, applySigmoid(logit), region))
  })
  return mergeDetections(faces, MERGE_INTERSECTION_OVER_UNION)
}

function decodeFace(
  boxes: Float32Array,
  anchorIndex: number,
  score: number,
  region: NormalizedRect
): FaceDetection {
  const readValue = (valueIndex: number): number =>
    boxes[anchorIndex * VALUES_PER_ANCHOR + valueIndex] / INPUT_EDGE_PX
  const readPoint = (valueIndex: number): NormalizedPoint =>
    mapRegionPoint(
      region,
      ((anchorIndex % GRID_SIZE) + 0.5) / GRID_SIZE + readValue(valueIndex),
      (Math.floor(anchorIndex / GRID_SIZE) + 0.5) / GRID_SIZE + readValue(valueIndex + 1)
    )
  return {
    label: 'face',
    score,
    box: createCenteredRect(
      readPoint(0),
      readValue(2) * region.width,
      readValue(3) * region.height
    ),
    keypoints: {
      rightEye: readPoint(4),
      leftEye: readPoint(6),
      nose: readPoint(8),
      mouth: readPoint(10),
      rightEar: readPoint(12),
      leftEar: readPoint(14),
    },
  }
}
