import type { RgbaImage } from '@smidge/core/geometry/types'

const GRID_SIZE = 16
const SAMPLES_PER_CELL_EDGE = 12
/** In 8-bit levels. JPEG quantisation of a smooth gradient stays below it. */
const MIN_CURVATURE = 6

/**
 * False for a covered lens or a blank wall, in which the models would recognise something at
 * random. Cell means remove sensor noise, and their second differences remove uneven lighting.
 */
export function hasVisibleStructure(image: RgbaImage): boolean {
  const means = averageCells(image)
  for (let line = 0; line < GRID_SIZE; line++) {
    for (let position = 1; position < GRID_SIZE - 1; position++) {
      const horizontal = getCurvature(means, line * GRID_SIZE + position, 1)
      const vertical = getCurvature(means, position * GRID_SIZE + line, GRID_SIZE)
      if (Math.max(horizontal, vertical) >= MIN_CURVATURE) return true
    }
  }
  return false
}

function averageCells({ data, width, height }: RgbaImage): Float32Array {
  const sampleCount = GRID_SIZE * SAMPLES_PER_CELL_EDGE
  const sums = new Float32Array(GRID_SIZE ** 2)
  for (let row = 0; row < sampleCount; row++) {
    const rowOffset = width * Math.floor((row * height) / sampleCount)
    const cellOffset = GRID_SIZE * Math.floor(row / SAMPLES_PER_CELL_EDGE)
    for (let column = 0; column < sampleCount; column++) {
      const offset = 4 * (rowOffset + Math.floor((column * width) / sampleCount))
      const cellIndex = cellOffset + Math.floor(column / SAMPLES_PER_CELL_EDGE)
      sums[cellIndex] += data[offset] + data[offset + 1] + data[offset + 2]
    }
  }
  return sums.map((sum) => sum / (3 * SAMPLES_PER_CELL_EDGE ** 2))
}

function getCurvature(means: Float32Array, index: number, stride: number): number {
  return Math.abs(means[index - stride] - 2 * means[index] + means[index + stride])
}
