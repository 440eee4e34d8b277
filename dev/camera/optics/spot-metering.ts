import type { NormalizedPoint } from '@smidge/core/geometry/types'
import { clampNumber } from '@smidge/core/math'
import { FOCUS_REGION_SIZE } from './lens-response'
import { resampleView, type MipLevel } from './resample'
import type { ViewTransform } from './view-transform'

const MIDDLE_GRAY = 0.18
/** Phones weight the tapped region against the whole frame, so a tap corrects only this fraction. */
const SPOT_WEIGHT = 0.5
const MAX_CHANGE_EV = 2
const SAMPLE_EDGE_PX = 12

/** The exposure change that moves the region around `photoPoint` towards `MIDDLE_GRAY`. */
export function measureSpotChangeEv(
  mipLevels: MipLevel[],
  view: ViewTransform,
  photoPoint: NormalizedPoint
): number {
  const [xAxis, yAxis] = [view.xAxis, view.yAxis].map(({ x, y }) => ({
    x: x * FOCUS_REGION_SIZE,
    y: y * FOCUS_REGION_SIZE,
  }))
  const data = new Float32Array(3 * SAMPLE_EDGE_PX ** 2)
  const samples = { width: SAMPLE_EDGE_PX, height: SAMPLE_EDGE_PX, data }
  resampleView(mipLevels, { center: photoPoint, xAxis, yAxis }, null, samples)
  const meanLight = data.reduce((sum, light) => sum + light, 0) / data.length
  const changeEv = SPOT_WEIGHT * Math.log2(MIDDLE_GRAY / meanLight)
  return clampNumber(changeEv, -MAX_CHANGE_EV, MAX_CHANGE_EV)
}
