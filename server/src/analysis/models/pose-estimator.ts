import { KEYPOINT_NAMES, type BodyKeypoints } from '@smidge/core/coaching/scene-analysis'
import type { NormalizedRect, RgbaImage } from '@smidge/core/geometry/types'
import { createRgbPlanes, getSquareRegion, mapRegionPoint, type InputFormat } from './input-tensor'
import type { OnnxModel } from './onnx-model'

const INPUT_FORMAT: InputFormat = { width: 192, height: 192, planes: createRgbPlanes(0, 1) }
const REGION_SCALE = 1.25
const GRID_SIZE = 48
const CELL_COUNT = GRID_SIZE ** 2
const DISTANCE_OFFSET_CELLS = 1.8

export async function estimateBodyKeypoints(
  model: OnnxModel,
  image: RgbaImage,
  personBox: NormalizedRect
): Promise<BodyKeypoints> {
  const region = getSquareRegion(personBox, image, REGION_SCALE)
  const { center, heatmap, regress, offset } = await model.runOnRegion(image, INPUT_FORMAT, region)
  const centerCellIndex = findWeightedPeak(center, [GRID_SIZE / 2, GRID_SIZE / 2])
  const entries = KEYPOINT_NAMES.map((name, keypointIndex) => {
    const scores = heatmap.subarray(keypointIndex * CELL_COUNT)
    const expectedPosition = displaceCell(regress, keypointIndex, centerCellIndex)
    const cellIndex = findWeightedPeak(scores, expectedPosition)
    const [row, column] = displaceCell(offset, keypointIndex, cellIndex)
    const point = mapRegionPoint(region, column / GRID_SIZE, row / GRID_SIZE)
    return [name, { ...point, confidence: scores[cellIndex] }]
  })
  return Object.fromEntries(entries)
}

type GridPosition = [row: number, column: number]

/** `displacements` holds a (y, x) pair of planes for each keypoint. */
function displaceCell(
  displacements: Float32Array,
  keypointIndex: number,
  cellIndex: number
): GridPosition {
  const offset = 2 * keypointIndex * CELL_COUNT + cellIndex
  return [
    Math.floor(cellIndex / GRID_SIZE) + displacements[offset],
    (cellIndex % GRID_SIZE) + displacements[offset + CELL_COUNT],
  ]
}

/** Dividing by the distance from the expected position keeps a neighbor's joints out. */
function findWeightedPeak(scores: Float32Array, [row, column]: GridPosition): number {
  let peakIndex = 0
  let peakValue = -Infinity
  for (let cellIndex = 0; cellIndex < CELL_COUNT; cellIndex++) {
    const rowDistance = Math.floor(cellIndex / GRID_SIZE) - row
    const columnDistance = (cellIndex % GRID_SIZE) - column
    const distance = Math.sqrt(rowDistance * rowDistance + columnDistance * columnDistance)
    const value = scores[cellIndex] / (distance + DISTANCE_OFFSET_CELLS)
    if (value > peakValue) {
      peakIndex = cellIndex
      peakValue = value
    }
  }
  return peakIndex
}
