import type { Horizon } from '@smidge/core/coaching/scene-analysis'
import { FULL_FRAME_RECT } from '@smidge/core/geometry/rect'
import type { RgbaImage } from '@smidge/core/geometry/types'
import { RADIANS_PER_DEGREE } from '@smidge/core/math'
import { createInputTensor, createRgbPlanes } from '../models/input-tensor'

const COLUMN_COUNT = 64
const ROW_COUNT = 256
const GRID_FORMAT = { width: COLUMN_COUNT, height: ROW_COUNT, planes: createRgbPlanes(0, 255) }
const EDGE_WINDOW_ROWS = 3
const MIN_EDGE_CONTRAST = 0.025
/** Few enough that texture, which has edges everywhere, cannot support a line by chance. */
const EDGES_PER_COLUMN = 5
const MAX_ANGLE_DEGREES = 15
const ANGLE_STEP_DEGREES = 0.25
const INLIER_TOLERANCE_ROWS = 1
const MIN_CONFIDENCE = 0.55

/** `x` is in columns from the frame's center, and `y` in rows from its top. */
interface EdgePoint {
  x: number
  y: number
}

/** Finds a straight, nearly level boundary across most of the frame. Ridges give null. */
export function detectHorizon(image: RgbaImage): Horizon | null {
  const { values } = createInputTensor(image, GRID_FORMAT, FULL_FRAME_RECT)
  const points = Array.from({ length: COLUMN_COUNT }, (_, column) =>
    findColumnEdges(values, column)
  ).flat()
  const cellAspect = image.width / COLUMN_COUNT / (image.height / ROW_COUNT)
  const inliers = findCollinearPoints(points, cellAspect)
  const confidence = inliers.length / COLUMN_COUNT
  if (confidence < MIN_CONFIDENCE) return null
  const { slope, intercept } = fitLine(inliers)
  return {
    angleDegrees: Math.atan(slope / cellAspect) / RADIANS_PER_DEGREE,
    centerY: intercept / ROW_COUNT,
    confidence,
  }
}

function findColumnEdges(planes: Float32Array, column: number): EdgePoint[] {
  const contrasts = new Float32Array(ROW_COUNT)
  for (let planeIndex = 0; planeIndex < 3; planeIndex++) {
    for (let row = 4 * EDGE_WINDOW_ROWS; row < ROW_COUNT - 4 * EDGE_WINDOW_ROWS; row++) {
      const index = (planeIndex * ROW_COUNT + row) * COLUMN_COUNT + column
      let difference = 0
      for (let distance = 0; distance < EDGE_WINDOW_ROWS; distance++) {
        difference +=
          planes[index + distance * COLUMN_COUNT] - planes[index - (distance + 1) * COLUMN_COUNT]
      }
      contrasts[row] += Math.abs(difference) / (3 * EDGE_WINDOW_ROWS)
    }
  }
  const points: EdgePoint[] = []
  while (points.length < EDGES_PER_COLUMN) {
    let peakRow = 0
    for (let row = 1; row < ROW_COUNT; row++) if (contrasts[row] > contrasts[peakRow]) peakRow = row
    if (contrasts[peakRow] < MIN_EDGE_CONTRAST) break
    points.push({ x: column + 0.5 - COLUMN_COUNT / 2, y: peakRow })
    contrasts.fill(0, peakRow - EDGE_WINDOW_ROWS, peakRow + EDGE_WINDOW_ROWS + 1)
  }
  return points
}

/** A Hough transform over angle and intercept. */
function findCollinearPoints(points: readonly EdgePoint[], cellAspect: number): EdgePoint[] {
  let best = { slope: 0, intercept: 0, voteCount: 0 }
  const votes = new Uint16Array(ROW_COUNT)
  for (let angle = -MAX_ANGLE_DEGREES; angle <= MAX_ANGLE_DEGREES; angle += ANGLE_STEP_DEGREES) {
    const slope = Math.tan(angle * RADIANS_PER_DEGREE) * cellAspect
    votes.fill(0)
    for (const { x, y } of points) {
      const center = Math.round(y - slope * x)
      const lastRow = Math.min(ROW_COUNT - 1, center + INLIER_TOLERANCE_ROWS)
      for (let row = Math.max(0, center - INLIER_TOLERANCE_ROWS); row <= lastRow; row++) {
        if (++votes[row] > best.voteCount) best = { slope, intercept: row, voteCount: votes[row] }
      }
    }
  }
  return points.filter(
    ({ x, y }) => Math.abs(Math.round(y - best.slope * x) - best.intercept) <= INLIER_TOLERANCE_ROWS
  )
}

function fitLine(points: readonly EdgePoint[]): { slope: number; intercept: number } {
  const averageOverPoints = (getValue: (point: EdgePoint) => number): number =>
    points.reduce((sum, point) => sum + getValue(point), 0) / points.length
  const meanX = averageOverPoints(({ x }) => x)
  const meanY = averageOverPoints(({ y }) => y)
  const slope =
    averageOverPoints(({ x, y }) => (x - meanX) * (y - meanY)) /
    averageOverPoints(({ x }) => (x - meanX) ** 2)
  return { slope, intercept: meanY - slope * meanX }
}
