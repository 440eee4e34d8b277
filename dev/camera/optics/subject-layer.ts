import { getRectCenter } from '@smidge/core/geometry/rect'
import type { NormalizedRect } from '@smidge/core/geometry/types'
import { applyDefocusBlur } from './blur'
import type { LinearImage } from './resample'

/** The layer fades out between these values of x⁴ + y⁴, which is 1 at the sides of `box`. */
const MASK_INNER_BOUND = 0.7
const MASK_OUTER_BOUND = 2

/** How the subject differs from its background. */
export interface SubjectLayer {
  box: NormalizedRect
  gain: number
  blurSigmaPx: number
}

/** Shades and blurs `image` in place, inside a feathered, rounded `box`. */
export function applySubjectLayer(
  image: LinearImage,
  { box, gain, blurSigmaPx }: SubjectLayer,
  scratch: Float32Array
): void {
  const { width, height, data } = image
  const layerData = blurSigmaPx > 0 ? data.slice() : data
  applyDefocusBlur({ width, height, data: layerData }, blurSigmaPx, scratch)

  const center = getRectCenter(box)
  const columnTerms = Float32Array.from(
    { length: width },
    (_, column) => ((2 * ((column + 0.5) / width - center.x)) / box.width) ** 4
  )
  for (let row = 0, offset = 0; row < height; row++) {
    const rowTerm = ((2 * ((row + 0.5) / height - center.y)) / box.height) ** 4
    for (let column = 0; column < width; column++, offset += 3) {
      const depth = MASK_OUTER_BOUND - rowTerm - columnTerms[column]
      if (depth <= 0) continue
      const ramp = Math.min(1, depth / (MASK_OUTER_BOUND - MASK_INNER_BOUND))
      const weight = ramp * ramp * (3 - 2 * ramp)
      for (let index = offset; index < offset + 3; index++) {
        data[index] += weight * (gain * layerData[index] - data[index])
      }
    }
  }
}
