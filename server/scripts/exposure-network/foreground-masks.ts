import { getLuma } from '@smidge/core/coaching/metrics/thumbnail'
import type { Subject } from '@smidge/core/coaching/scene-analysis'
import { getRectCenter } from '@smidge/core/geometry/rect'
import type { NormalizedRect, PixelSize, RgbaImage } from '@smidge/core/geometry/types'
import { clampNumber } from '@smidge/core/math'

/** One value for each pixel: 1 in the foreground and 0 in the background. */
export type Mask = Float32Array

/** Three bits of each channel. */
const COLOR_BIN_COUNT = 512
const SEGMENTATION_PASS_COUNT = 3
const SMOOTHING_RADIUS_PX = 1

/** A rounded box with a soft edge, like a shadow that falls on a subject and what is around it. */
export function createBoxMask({ width, height }: PixelSize, box: NormalizedRect): Mask {
  const center = getRectCenter(box)
  return new Float32Array(width * height).map((_, index) => {
    const x = (2 * (((index % width) + 0.5) / width - center.x)) / box.width
    const y = (2 * ((Math.floor(index / width) + 0.5) / height - center.y)) / box.height
    return clampNumber(1.85 - x * x * x * x - y * y * y * y, 0, 1)
  })
}

/** The subject's outline: the colors that are more frequent inside its box than outside. */
export function createOutlineMask(image: RgbaImage, { box, focusBox }: Subject): Mask {
  const boxMask = createBoxMask(image, box)
  const focusMask = createBoxMask(image, focusBox)
  const colorBins = mapPixels(
    image,
    (red, green, blue) => (red >> 5) * 64 + (green >> 5) * 8 + (blue >> 5)
  )
  let mask = boxMask
  for (let passIndex = 0; passIndex < SEGMENTATION_PASS_COUNT; passIndex++) {
    const inside = measureColorFrequencies(colorBins, mask)
    const outside = measureColorFrequencies(
      colorBins,
      mask.map((value) => 1 - value)
    )
    const probabilities = colorBins.map((bin, index) => {
      const likelihood = inside[bin] * boxMask[index] * (1 + focusMask[index])
      return likelihood / (likelihood + outside[bin])
    })
    mask = smoothPlane(probabilities, image).map((value) => clampNumber(8 * value - 3.5, 0, 1))
  }
  return mask
}

/**
 * Everything but a sky or window: the `backgroundFraction` of the image that is brightest and
 * highest, outside `subjectMask`.
 */
export function createShadeMask(
  image: RgbaImage,
  subjectMask: Mask | null,
  backgroundFraction: number
): Mask {
  const scores = smoothPlane(mapPixels(image, getLuma), image).map(
    (luma, index, { length }) => luma - (80 * index) / length - 255 * (subjectMask?.[index] ?? 0)
  )
  const minScore = scores.slice().sort()[Math.floor((1 - backgroundFraction) * scores.length)]
  return scores.map((score) => clampNumber(0.5 + (minScore - score) / 8, 0, 1))
}

/**
 * Cuts gaps into `mask` outside `focusBox`, because real subjects fill less of their box than
 * `createOutlineMask` finds. `gapLevel` is in [-1, 1]: -1 cuts nothing and 0 half of the mask.
 */
export function cutMaskGaps(
  mask: Mask,
  size: PixelSize,
  focusBox: NormalizedRect | null,
  gapLevel: number
): Mask {
  const focusMask = focusBox && createBoxMask(size, focusBox)
  return mask.map((value, index) => {
    const wave = Math.sin(0.6 * (index % size.width) + 0.2 * Math.floor(index / size.width))
    return wave >= gapLevel ? value : value * (focusMask?.[index] ?? 0)
  })
}

function mapPixels(
  { data }: RgbaImage,
  getValue: (red: number, green: number, blue: number) => number
): Float32Array {
  return new Float32Array(data.length / 4).map((_, index) =>
    getValue(data[4 * index], data[4 * index + 1], data[4 * index + 2])
  )
}

function measureColorFrequencies(colorBins: Float32Array, weights: Mask): Float32Array {
  const counts = new Float32Array(COLOR_BIN_COUNT).fill(0.1)
  colorBins.forEach((bin, index) => (counts[bin] += weights[index]))
  const totalCount = counts.reduce((sum, count) => sum + count)
  return counts.map((count) => count / totalCount)
}

function smoothPlane(plane: Float32Array, { width }: PixelSize): Float32Array {
  return [1, width].reduce(
    (source, stride) =>
      source.map((_, index) => {
        let sum = 0
        for (let offset = -SMOOTHING_RADIUS_PX; offset <= SMOOTHING_RADIUS_PX; offset++) {
          sum += source[clampNumber(index + offset * stride, 0, source.length - 1)]
        }
        return sum / (2 * SMOOTHING_RADIUS_PX + 1)
      }),
    plane
  )
}
