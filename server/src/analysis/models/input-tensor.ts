import type {
  NormalizedPoint,
  NormalizedRect,
  PixelSize,
  RgbaImage,
} from '@smidge/core/geometry/types'
import { createCenteredRect, getRectCenter } from '@smidge/core/geometry/rect'

/** Three planes of float32 values. */
export interface InputTensor extends PixelSize {
  values: Float32Array
}

/** The plane at `planeIndex` holds `(channel value - mean) / deviation`. */
export interface PlaneFormat {
  planeIndex: number
  mean: number
  deviation: number
}

export interface InputFormat extends PixelSize {
  /** Of the red, green and blue channels. */
  planes: readonly PlaneFormat[]
}

export function createRgbPlanes(mean: number, deviation: number): PlaneFormat[] {
  return [0, 1, 2].map((planeIndex) => ({ planeIndex, mean, deviation }))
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
  const { width, height, planes } = format
  const center = getRectCenter(region)
  const columnStepPx = (region.width * image.width) / width
  const rowStepPx = (region.height * image.height) / height
  const cosine = Math.cos(rotationRadians)
  const sine = Math.sin(rotationRadians)
  const pixels = new DataView(image.data.buffer, image.data.byteOffset, image.data.byteLength)
  const [red, green, blue] = planes.map(({ planeIndex, mean, deviation }) => {
    return { plane: values.subarray(planeIndex * width * height), mean, scale: 1 / deviation }
  })
  for (let row = 0; row < height; row++) {
    const offsetX = (0.5 - width / 2) * columnStepPx
    const offsetY = (row + 0.5 - height / 2) * rowStepPx
    let x = center.x * image.width - 0.5 + offsetX * cosine - offsetY * sine
    let y = center.y * image.height - 0.5 + offsetX * sine + offsetY * cosine
    for (let index = row * width; index < (row + 1) * width; index++) {
      const sample = samplePixel(pixels, image, (256 * x) | 0, (256 * y) | 0)
      red.plane[index] = ((sample & 0xff) - red.mean) * red.scale
      green.plane[index] = (((sample >> 8) & 0xff) - green.mean) * green.scale
      blue.plane[index] = ((sample >> 16) - blue.mean) * blue.scale
      x += columnStepPx * cosine
      y += columnStepPx * sine
    }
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

/** The bilinear sample as a little-endian RGB word. `x` and `y` are integers in 1/256 px. */
function samplePixel(pixels: DataView, { width, height }: PixelSize, x: number, y: number): number {
  if (x < -128 || y < -128 || x >= 256 * width - 128 || y >= 256 * height - 128) return 0
  const clampedX = Math.max(0, x)
  const clampedY = Math.max(0, y)
  const offset = 4 * ((clampedY >> 8) * width + (clampedX >> 8))
  const rightStride = clampedX >> 8 < width - 1 ? 4 : 0
  const lowerOffset = clampedY >> 8 < height - 1 ? offset + 4 * width : offset
  const upperRight = pixels.getInt32(offset + rightStride, true)
  const lowerRight = pixels.getInt32(lowerOffset + rightStride, true)
  const upper = blendPixels(pixels.getInt32(offset, true), upperRight, clampedX & 0xff)
  const lower = blendPixels(pixels.getInt32(lowerOffset, true), lowerRight, clampedX & 0xff)
  return blendPixels(upper, lower, clampedY & 0xff)
}

/** `weight` is the share of `second` in 1/256. Red and blue blend in the halves of one word. */
function blendPixels(first: number, second: number, weight: number): number {
  const redBlue = Math.imul(first & 0xff00ff, 256 - weight) + Math.imul(second & 0xff00ff, weight)
  const green = Math.imul(first & 0xff00, 256 - weight) + Math.imul(second & 0xff00, weight)
  return (((redBlue + 0x800080) >> 8) & 0xff00ff) | (((green + 0x8000) >> 8) & 0xff00)
}
