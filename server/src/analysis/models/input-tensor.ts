import type {
  NormalizedPoint,
  NormalizedRect,
  PixelSize,
  RgbaImage,
} from '@smidge/core/geometry/types'
import { createCenteredRect, getRectCenter } from '@smidge/core/geometry/rect'

const WEIGHT_BITS = 8
const WEIGHT_SCALE = 1 << WEIGHT_BITS
const RED_AND_BLUE_MASK = 0xff00ff
const GREEN_MASK = 0x00ff00

export interface PixelVector {
  x: number
  y: number
}

/** Three planes of float32 values. */
export interface InputTensor extends PixelSize {
  values: Float32Array
}

/** A plane holds `(RGBA channel value - mean) / deviation`. */
export interface PlaneFormat {
  channelIndex: number
  mean: number
  deviation: number
}

export interface InputFormat extends PixelSize {
  planes: readonly PlaneFormat[]
}

export function createRgbPlanes(mean: number, deviation: number): PlaneFormat[] {
  return [0, 1, 2].map((channelIndex) => ({ channelIndex, mean, deviation }))
}

/**
 * Resamples `region`, rotated clockwise about its center by `rotationRadians`, bilinearly into a
 * model's input. Samples outside the image are black.
 */
export function createInputTensor(
  image: RgbaImage,
  format: InputFormat,
  region: NormalizedRect,
  rotationRadians = 0,
  values: Float32Array = new Float32Array(3 * format.width * format.height)
): InputTensor {
  const { width, height } = format
  const center = getRectCenter(region)
  const columnStepPx = (region.width * image.width) / width
  const rowStepPx = (region.height * image.height) / height
  const cosine = Math.cos(rotationRadians)
  const sine = Math.sin(rotationRadians)
  const step = { x: columnStepPx * cosine, y: columnStepPx * sine }
  const pixels = new DataView(image.data.buffer, image.data.byteOffset, image.data.byteLength)
  const channels = [0, 1, 2].map((channelIndex) => getOutputChannel(format, values, channelIndex))

  for (let row = 0; row < height; row++) {
    const offsetX = (0.5 - width / 2) * columnStepPx
    const offsetY = (row + 0.5 - height / 2) * rowStepPx
    const start = {
      x: center.x * image.width - 0.5 + offsetX * cosine - offsetY * sine,
      y: center.y * image.height - 0.5 + offsetX * sine + offsetY * cosine,
    }
    sampleLine(pixels, image, start, step, channels, row * width, width)
  }
  return { values, width, height }
}

/** The region centered on `box` that is square in pixels, `scale` times the box's long edge. */
export function getSquareRegion(
  box: NormalizedRect,
  imageSize: PixelSize,
  scale: number
): NormalizedRect {
  const edgePx = scale * Math.max(box.width * imageSize.width, box.height * imageSize.height)
  return createCenteredRect(getRectCenter(box), edgePx / imageSize.width, edgePx / imageSize.height)
}

/** Maps fractions of an unrotated `region` to frame space. */
export function mapRegionPoint(region: NormalizedRect, x: number, y: number): NormalizedPoint {
  return { x: region.x + x * region.width, y: region.y + y * region.height }
}

/** One plane of a tensor. Its value is `sample * scale - bias` for a fixed-point sample. */
interface OutputChannel {
  plane: Float32Array
  scale: number
  bias: number
}

function getOutputChannel(
  { planes, width, height }: InputFormat,
  values: Float32Array,
  channelIndex: number
): OutputChannel {
  const planeIndex = planes.findIndex((plane) => plane.channelIndex === channelIndex)
  const { mean, deviation } = planes[planeIndex]
  return {
    plane: values.subarray(planeIndex * width * height),
    scale: 1 / (WEIGHT_SCALE * deviation),
    bias: mean / deviation,
  }
}

/** Weights are fixed-point, so that red and blue interpolate in the halves of one 32-bit word. */
function sampleLine(
  pixels: DataView,
  { width, height }: PixelSize,
  start: PixelVector,
  { x: stepX, y: stepY }: PixelVector,
  channels: OutputChannel[],
  startIndex: number,
  sampleCount: number
): void {
  const { plane: redPlane, scale: redScale, bias: redBias } = channels[0]
  const { plane: greenPlane, scale: greenScale, bias: greenBias } = channels[1]
  const { plane: bluePlane, scale: blueScale, bias: blueBias } = channels[2]
  const endIndex = startIndex + sampleCount
  let { x, y } = start
  for (let index = startIndex; index < endIndex; index++, x += stepX, y += stepY) {
    if (x < -0.5 || y < -0.5 || x >= width - 0.5 || y >= height - 0.5) {
      redPlane[index] = 0 - redBias
      greenPlane[index] = 0 - greenBias
      bluePlane[index] = 0 - blueBias
      continue
    }
    const fixedX = x < 0 ? 0 : (x * WEIGHT_SCALE) | 0
    const fixedY = y < 0 ? 0 : (y * WEIGHT_SCALE) | 0
    const left = fixedX >> WEIGHT_BITS
    const top = fixedY >> WEIGHT_BITS
    const upperOffset = 4 * (top * width + left)
    const lowerOffset = top + 1 < height ? upperOffset + 4 * width : upperOffset
    const rightStride = left + 1 < width ? 4 : 0
    const upperLeft = pixels.getInt32(upperOffset, true)
    const upperRight = pixels.getInt32(upperOffset + rightStride, true)
    const lowerLeft = pixels.getInt32(lowerOffset, true)
    const lowerRight = pixels.getInt32(lowerOffset + rightStride, true)

    const rightWeight = fixedX & (WEIGHT_SCALE - 1)
    const lowerWeight = fixedY & (WEIGHT_SCALE - 1)
    const lowerRightWeight = (rightWeight * lowerWeight) >> WEIGHT_BITS
    const upperRightWeight = rightWeight - lowerRightWeight
    const lowerLeftWeight = lowerWeight - lowerRightWeight
    const upperLeftWeight = WEIGHT_SCALE - rightWeight - lowerLeftWeight
    const redAndBlue =
      Math.imul(upperLeft & RED_AND_BLUE_MASK, upperLeftWeight) +
      Math.imul(upperRight & RED_AND_BLUE_MASK, upperRightWeight) +
      Math.imul(lowerLeft & RED_AND_BLUE_MASK, lowerLeftWeight) +
      Math.imul(lowerRight & RED_AND_BLUE_MASK, lowerRightWeight)
    const green =
      (upperLeft & GREEN_MASK) * upperLeftWeight +
      (upperRight & GREEN_MASK) * upperRightWeight +
      (lowerLeft & GREEN_MASK) * lowerLeftWeight +
      (lowerRight & GREEN_MASK) * lowerRightWeight
    redPlane[index] = (redAndBlue & 0xffff) * redScale - redBias
    greenPlane[index] = (green >> 8) * greenScale - greenBias
    bluePlane[index] = (redAndBlue >>> 16) * blueScale - blueBias
  }
}
