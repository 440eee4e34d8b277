import type { ExposureMetrics } from './exposure-error'
import type { Sharpness } from './sharpness'
import type { Thumbnail } from './thumbnail'

/** Pixel statistics of one frame. A sharpness is null where there is no edge to measure. */
export interface FrameMetrics extends ExposureMetrics {
  frameSharpness: Sharpness | null
  subjectSharpness: Sharpness | null
  /** Standard deviation of luma noise, in levels. JPEG compression removes most of it. */
  noiseSigma: number
  /** Kept for measuring the movement to the next frame. */
  thumbnail: Thumbnail
}
