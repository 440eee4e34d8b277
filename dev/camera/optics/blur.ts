import { clampNumber } from '@smidge/core/math/clamp-number'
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
  for (let index = 0; index < data.length; index++) scratch[index] = data[index] / sampleCount
  data.fill(0)

  for (let sampleIndex = 0; sampleIndex < sampleCount; sampleIndex++) {
    const position = (sampleIndex + 0.5) / sampleCount - 0.5
    const shiftX = Math.round(position * streakPx.x) | 0
    const shiftY = Math.round(position * streakPx.y) | 0
    for (let row = 0, offset = 0; row < height; row++) {
      const rowStart = clampNumber(row + shiftY, 0, height - 1) * width
      for (let column = 0; column < width; column++, offset += 3) {
        const sourceOffset = 3 * (rowStart + Math.min(width - 1, Math.max(0, column + shiftX)))
        data[offset] += scratch[sourceOffset]
        data[offset + 1] += scratch[sourceOffset + 1]
        data[offset + 2] += scratch[sourceOffset + 2]
      }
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
    let entering = Math.min(lastOffset, firstOffset + radiusOffset)
    let output = 3 * row
    for (let offset = firstOffset; offset <= lastOffset; offset += 3, output += 3 * height) {
      const left = Math.max(firstOffset, offset - radiusOffset - 3)
      const right = Math.min(lastOffset, entering + 3)
      red += data[entering] - data[left]
      green += data[entering + 1] - data[left + 1]
      blue += data[entering + 2] - data[left + 2]
      target[output] = (red + endWeight * (data[left] + data[right])) * scale
      target[output + 1] = (green + endWeight * (data[left + 1] + data[right + 1])) * scale
      target[output + 2] = (blue + endWeight * (data[left + 2] + data[right + 2])) * scale
      entering = right
    }
  }
}
