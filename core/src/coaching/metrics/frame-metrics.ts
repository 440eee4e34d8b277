import type { EdgeSummary } from './edge-features'
import type { ExposureMetrics } from './exposure-error'
import type { Thumbnail } from './thumbnail'

/** Pixel statistics of one frame. The nullable fields are null from `measureFrameExposure`. */
export interface FrameMetrics extends ExposureMetrics {
  frameSharpness: EdgeSummary | null
  subjectSharpness: EdgeSummary | null
  /** See `estimateBlurSigmaPx`. */
  blurSigmaPx: number | null
  /** Standard deviation of luma noise, in levels. JPEG compression removes most of it. */
  noiseSigma: number
  /** Kept for measuring the movement to the next frame. */
  thumbnail: Thumbnail
}
