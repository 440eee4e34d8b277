import type { Histogram } from './histogram'

/** Pixel statistics of one frame. */
export interface FrameMetrics {
  lumaHistogram: Histogram
  /** Null when the frame has no edge to measure. */
  sharpness: number | null
}
