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
 * Resamples `region`, rotated clockwise about its centre by `rotationRadians`, bilinearly into a
 * model's input. Samples outside the image are black.
 */
export function createInputTensor(
  image: RgbaImage,
  format: InputFormat,
  region: NormalizedRect,
  rotationRadians = 0
): InputTensor {
  const { data, width: imageWidth, height: imageHeight } = image
  const { width, height, planes } = format
  const planeLength = width * height
  const values = new Float32Array(3 * planeLength)
  const center = getRectCenter(region)
  const columnStep = (region.width * imageWidth) / width
  const rowStep = (region.height * imageHeight) / height
  const cosine = Math.cos(rotationRadians)
  const sine = Math.sin(rotationRadians)
  const channelIndices = Int32Array.from(planes, (plane) => plane.channelIndex)

  for (let row = 0; row < height; row++) {
    const offsetY = (row + 0.5 - height / 2) * rowStep
    for (let column = 0; column < width; column++) {
      const offsetX = (column + 0.5 - width / 2) * columnStep
      const x = center.x * imageWidth - 0.5 + offsetX * cosine - offsetY * sine
      const y = center.y * imageHeight - 0.5 + offsetX * sine + offsetY * cosine
      if (x < -0.5 || y < -0.5 || x >= imageWidth - 0.5 || y >= imageHeight - 0.5) continue
      const left = x | 0
      const top = y | 0
      const weightX = x < 0 ? 0 : x - left
      const weightY = y < 0 ? 0 : y - top
      const rightStride = left + 1 < imageWidth ? 4 : 0
      const downStride = top + 1 < imageHeight ? 4 * imageWidth : 0
      for (let planeIndex = 0; planeIndex < 3; planeIndex++) {
        const upperOffset = 4 * (top * imageWidth + left) + channelIndices[planeIndex]
        const lowerOffset = upperOffset + downStride
        const upperLeft = data[upperOffset]
        const lowerLeft = data[lowerOffset]
        const upper = upperLeft + weightX * (data[upperOffset + rightStride] - upperLeft)
        const lower = lowerLeft + weightX * (data[lowerOffset + rightStride] - lowerLeft)
        values[planeIndex * planeLength + row * width + column] = upper + weightY * (lower - upper)
      }
    }
  }
  planes.forEach((plane, planeIndex) =>
    standardizePlane(
      values.subarray(planeIndex * planeLength, (planeIndex + 1) * planeLength),
      plane
    )
  )
  return { values, width, height }
}

/** The region centred on `box` that is square in pixels, `scale` times the box's long edge. */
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

function standardizePlane(values: Float32Array, { mean, deviation }: PlaneFormat): void {
  const scale = 1 / deviation
  for (let index = 0; index < values.length; index++) values[index] = (values[index] - mean) * scale
}
