import type { Histogram } from './histogram'
import type { Sharpness } from './sharpness'
import type { Thumbnail } from './thumbnail'

export interface ToneMetrics {
  luma: Histogram
  /** Of the largest of red, green and blue, so that a deep red or blue does not count as dark. */
  maxChannel: Histogram
}

/** Pixel statistics of one frame. A sharpness is null where there is no edge to measure. */
export interface FrameMetrics {
  frameTone: ToneMetrics
  /** Of the means of 32 px blocks, in which only large shadows and large light sources remain. */
  blockTone: ToneMetrics
  /** The centre of the subject's focus box, or of the frame when there is no subject. */
  subjectTone: ToneMetrics
  frameSharpness: Sharpness | null
  subjectSharpness: Sharpness | null
  /** Standard deviation of luma noise, in levels. JPEG compression removes most of it. */
  noiseSigma: number
  /** Kept for measuring the movement to the next frame. */
  thumbnail: Thumbnail
}
