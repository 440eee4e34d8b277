import type { AspectRatio, Lens } from '@smidge/core/camera/camera-state'
import type { DeviceRotationDegrees } from '@smidge/core/camera/motion'
import type { PixelSize } from '@smidge/core/geometry/types'
import sharp from 'sharp'
import { NEUTRAL_ENVIRONMENT } from '../../dev/camera/optics/optics-state'

const PHOTO_SIZE = { width: 256, height: 256 }
/** From the center, in fractions of the frame. They are clear of the grid, chips and readouts. */
const SAMPLE_OFFSETS = [-0.22, 0.22].flatMap((x) => [-0.22, 0.22].map((y) => ({ x, y })))
/** The simulated front lens is 1.25 times as wide, and opens at 1.5× zoom. */
const FIELD_OF_VIEW_BY_LENS = { back: 1, front: 1.25 / 1.5 }

/**
 * In levels of 255. Chroma quantization alone moves a coaching frame by up to 4.3. A wrong crop
 * is off by more than 10, and a mirrored or rotated frame by more than 30.
 */
export const MAX_FRAMING_ERROR = 7

export interface Framing {
  lens: Lens
  aspect: AspectRatio
  rotationDegrees: DeviceRotationDegrees
}

/** The simulated camera's state for a scene whose red level is x and whose green level is y. */
export async function createGradientScene(): Promise<object> {
  const { width, height } = PHOTO_SIZE
  const levels = Uint8Array.from({ length: width * height * 3 }, (_, offset) => {
    const pixelIndex = Math.floor(offset / 3)
    return [pixelIndex % width, Math.floor(pixelIndex / width), 128][offset % 3]
  })
  const png = await sharp(levels, { raw: { width, height, channels: 3 } })
    .png()
    .toBuffer()
  const uri = `data:image/png;base64,${png.toString('base64')}`
  const source = { kind: 'file', uri, photoSize: PHOTO_SIZE }
  return { ...NEUTRAL_ENVIRONMENT, source, sensorLongEdgePx: 768 }
}

/**
 * The largest difference between `image` and the part of the gradient scene that `framing` selects.
 * The frame is the largest centered rectangle of its ratio, after `image` is turned clockwise.
 */
export async function measureFramingError(
  image: Buffer,
  { lens, aspect, rotationDegrees }: Framing,
  imageRotationDegrees = 0
): Promise<number> {
  // A blur leaves a linear gradient as it is, and averages out sensor noise and JPEG blocks.
  const pipeline = sharp(image).rotate(imageRotationDegrees).blur(3).raw()
  const { data, info } = await pipeline.toBuffer({ resolveWithObject: true })
  const longEdge = PHOTO_SIZE.height * FIELD_OF_VIEW_BY_LENS[lens]
  const sensorSize =
    rotationDegrees % 180 === 0
      ? { width: longEdge * 0.75, height: longEdge }
      : { width: longEdge, height: longEdge * 0.75 }
  const sceneCrop = fitRatio(aspect, sensorSize)
  const imageCrop = fitRatio(aspect, info)
  const mirrorSign = lens === 'front' ? -1 : 1

  const errors = SAMPLE_OFFSETS.flatMap(({ x, y }) => {
    const columnIndex = Math.floor(info.width / 2 + x * imageCrop.width)
    const rowIndex = Math.floor(info.height / 2 + y * imageCrop.height)
    const [red, green] = data.subarray((rowIndex * info.width + columnIndex) * info.channels)
    return [red - 127.5 - mirrorSign * x * sceneCrop.width, green - 127.5 - y * sceneCrop.height]
  })
  return Math.max(...errors.map(Math.abs))
}

/** The mean absolute difference of red and green: near 0 for a black-and-white image. */
export async function measureColorfulness(image: Buffer): Promise<number> {
  const levels = await sharp(image).resize(16, 16).removeAlpha().raw().toBuffer()
  const differences = Array.from({ length: levels.length / 3 }, (_, index) =>
    Math.abs(levels[index * 3] - levels[index * 3 + 1])
  )
  return differences.reduce((sum, difference) => sum + difference) / differences.length
}

function fitRatio(aspect: AspectRatio, bounds: PixelSize): PixelSize {
  const [width, height] = aspect.split(':').map(Number)
  const scale = Math.min(bounds.width / width, bounds.height / height)
  return { width: width * scale, height: height * scale }
}
