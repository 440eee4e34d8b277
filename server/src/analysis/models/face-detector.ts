import { createCenteredRect } from '@smidge/core/geometry/rect'
import type { NormalizedPoint, NormalizedRect, RgbaImage } from '@smidge/core/geometry/types'
import { applySigmoid, getLogit } from './linear-classifier'
import { mergeDetections, type Detection } from './detection'
import {
  createInputTensor,
  createRgbPlanes,
  getSquareRegion,
  mapRegionPoint,
  type InputFormat,
} from './input-tensor'
import type { OnnxModel } from './onnx-model'

/** Left and right are anatomical. */
export interface FaceDetection extends Detection<'face'> {
  keypoints: Record<(typeof KEYPOINT_NAMES)[number], NormalizedPoint>
}

const KEYPOINT_NAMES = ['rightEye', 'leftEye', 'nose', 'mouth', 'rightEar', 'leftEar'] as const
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
const MOSAIC_COLUMN_COUNT = 2
export const MOSAIC_TILE_COUNT = MOSAIC_COLUMN_COUNT ** 2

export async function detectFaces(
  model: OnnxModel,
  image: RgbaImage,
  searchBox: NormalizedRect
): Promise<FaceDetection[]> {
  const region = getSquareRegion(searchBox, image, SEARCH_REGION_SCALE)
  return decodeFaces(await model.runOnRegion(image, INPUT_FORMAT, region), [region], 1)
}

/** Searches up to `MOSAIC_TILE_COUNT` square regions in one run. Unused tiles are black. */
export async function detectFacesInMosaic(
  model: OnnxModel,
  image: RgbaImage,
  regions: readonly NormalizedRect[]
): Promise<FaceDetection[]> {
  const edgePx = INPUT_EDGE_PX / MOSAIC_COLUMN_COUNT
  const tileFormat = { ...INPUT_FORMAT, width: edgePx, height: edgePx }
  const values = new Float32Array(3 * INPUT_EDGE_PX ** 2).fill(-1)
  for (const [tileIndex, region] of regions.entries()) {
    const tile = createInputTensor(image, tileFormat, region).values
    const left = (tileIndex % MOSAIC_COLUMN_COUNT) * edgePx
    const top = Math.floor(tileIndex / MOSAIC_COLUMN_COUNT) * edgePx
    for (let row = 0; row < 3 * edgePx; row++) {
      const mosaicRow = Math.floor(row / edgePx) * INPUT_EDGE_PX + top + (row % edgePx)
      values.set(tile.subarray(row * edgePx, (row + 1) * edgePx), mosaicRow * INPUT_EDGE_PX + left)
    }
  }
  return decodeFaces(await model.run({ ...INPUT_FORMAT, values }), regions, MOSAIC_COLUMN_COUNT)
}

/** `regions` are the frame regions of the input's tiles, in rows of `columnCount`. */
function decodeFaces(
  { scores, boxes }: Record<string, Float32Array>,
  regions: readonly NormalizedRect[],
  columnCount: number
): FaceDetection[] {
  const faces: FaceDetection[] = []
  for (let anchorIndex = 0; anchorIndex < scores.length; anchorIndex++) {
    if (scores[anchorIndex] < MIN_LOGIT) continue
    const x = (columnCount * ((anchorIndex % GRID_SIZE) + 0.5)) / GRID_SIZE
    const y = (columnCount * (Math.floor(anchorIndex / GRID_SIZE) + 0.5)) / GRID_SIZE
    const region = regions.at(Math.floor(y) * columnCount + Math.floor(x))
    if (!region) continue
    const values = boxes
      .subarray(anchorIndex * VALUES_PER_ANCHOR, (anchorIndex + 1) * VALUES_PER_ANCHOR)
      .map((valuePx) => (columnCount * valuePx) / INPUT_EDGE_PX)
    faces.push(
      decodeFace(values, { x: x % 1, y: y % 1 }, applySigmoid(scores[anchorIndex]), region)
    )
  }
  return mergeDetections(faces, MERGE_INTERSECTION_OVER_UNION)
}

/** `values` and `anchor` are fractions of `region`. */
function decodeFace(
  values: Float32Array,
  anchor: NormalizedPoint,
  score: number,
  region: NormalizedRect
): FaceDetection {
  const readPoint = (index: number): NormalizedPoint =>
    mapRegionPoint(region, anchor.x + values[index], anchor.y + values[index + 1])
  const box = createCenteredRect(readPoint(0), values[2] * region.width, values[3] * region.height)
  const entries = KEYPOINT_NAMES.map((name, index) => [name, readPoint(4 + 2 * index)])
  return { label: 'face', score, box, keypoints: Object.fromEntries(entries) }
}
