import { clampNumber } from '@smidge/core/math'
import type { LinearImage } from './resample'

const BOX_PASS_COUNT = 2
const MIN_SIGMA_PX = 0.1
const MAX_MOTION_SAMPLE_COUNT = 16

/** Blurs in place, at a cost that does not depend on `sigmaPx`. `scratch` has the image's length. */
export function applyDefocusBlur(image: LinearImage, sigmaPx: number, scratch: Float32Array): void {
  if (sigmaPx < MIN_SIGMA_PX) return
  // A box with fractionally weighted end taps can have any variance, not only that of an odd width.
  const variance = sigmaPx ** 2 / BOX_PASS_COUNT
  const radius = Math.floor((Math.sqrt(12 * variance + 1) - 1) / 2)
  const endWeight =
    ((2 * radius + 1) * (variance - (radius * (radius + 1)) / 3)) /
    (2 * ((radius + 1) ** 2 - variance))

  const transposed = { width: image.height, height: image.width, data: scratch }
  for (let passIndex = 0; passIndex < BOX_PASS_COUNT; passIndex++) {
    blurRowsAndTranspose(image, transposed.data, radius, endWeight)
    blurRowsAndTranspose(transposed, image.data, radius, endWeight)
  }
}

/** Averages the image in place along the vector `streakPx`. */
export function applyMotionBlur(
  { width, height, data }: LinearImage,
  streakPx: { x: number; y: number },
  scratch: Float32Array
): void {
  const lengthPx = Math.hypot(streakPx.x, streakPx.y)
  const sampleCount = Math.min(MAX_MOTION_SAMPLE_COUNT, Math.round(lengthPx))
  if (sampleCount < 2) return
  scratch.set(data)
  const getShifts = (lengthAlongAxis: number): Int32Array =>
    Int32Array.from({ length: sampleCount }, (_, sampleIndex) =>
      Math.round(((sampleIndex + 0.5) / sampleCount - 0.5) * lengthAlongAxis)
    )
  const columnShifts = getShifts(streakPx.x)
  const rowShifts = getShifts(streakPx.y)

  for (let row = 0, offset = 0; row < height; row++) {
    const rowStarts = rowShifts.map((shift) => clampNumber(row + shift, 0, height - 1) * width)
    for (let column = 0; column < width; column++, offset += 3) {
      let red = 0
      let green = 0
      let blue = 0
      for (let index = 0; index < sampleCount; index++) {
        const sourceColumn = Math.min(width - 1, Math.max(0, column + columnShifts[index]))
        const sourceOffset = 3 * (rowStarts[index] + sourceColumn)
        red += scratch[sourceOffset]
        green += scratch[sourceOffset + 1]
        blue += scratch[sourceOffset + 2]
      }
      data[offset] = red / sampleCount
      data[offset + 1] = green / sampleCount
      data[offset + 2] = blue / sampleCount
    }
  }
}

function blurRowsAndTranspose(
  { width, height, data }: LinearImage,
  target: Float32Array,
  radius: number,
  endWeight: number
): void {
  const scale = 1 / (2 * radius + 1 + 2 * endWeight)
  const radiusOffset = (3 * radius) | 0
  for (let row = 0; row < height; row++) {
    const firstOffset = 3 * row * width
    const lastOffset = firstOffset + 3 * (width - 1)
    let red = 0
    let green = 0
    let blue = 0
    // The sums start as the window of column -1.
    for (let delta = -radiusOffset - 3; delta < radiusOffset; delta += 3) {
      const offset = Math.min(lastOffset, firstOffset + Math.max(0, delta))
      red += data[offset]
      green += data[offset + 1]
      blue += data[offset + 2]
    }
    // Each column's right end tap is the pixel that enters the next column's window.
    let right = Math.min(lastOffset, firstOffset + radiusOffset)
    let rightRed = data[right]
    let rightGreen = data[right + 1]
    let rightBlue = data[right + 2]
    let output = 3 * row
    for (let offset = firstOffset; offset <= lastOffset; offset += 3, output += 3 * height) {
      const left = Math.max(firstOffset, offset - radiusOffset - 3)
      const leftRed = data[left]
      const leftGreen = data[left + 1]
      const leftBlue = data[left + 2]
      red += rightRed - leftRed
      green += rightGreen - leftGreen
      blue += rightBlue - leftBlue
      if (right < lastOffset) right += 3
      rightRed = data[right]
      rightGreen = data[right + 1]
      rightBlue = data[right + 2]
      target[output] = (red + endWeight * (leftRed + rightRed)) * scale
      target[output + 1] = (green + endWeight * (leftGreen + rightGreen)) * scale
      target[output + 2] = (blue + endWeight * (leftBlue + rightBlue)) * scale
    }
  }
}
