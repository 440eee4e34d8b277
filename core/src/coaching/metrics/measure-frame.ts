import { FULL_FRAME_RECT } from '../../geometry/rect'
import type { Subject } from '../scene-analysis'
import type { EdgeSummary } from './edge-features'
import { measureExposure, type ExposureMetrics } from './exposure-error'
import type { FrameSampler } from './image-sampler'
import { estimateBlurSigmaPx, measureFrameEdges } from './sharpness'
import { readThumbnail, type Thumbnail } from './thumbnail'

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

/** Takes two readbacks: the thumbnail, and the frame at its own size. */
export function measureFrame(sampler: FrameSampler, subject: Subject | null): FrameMetrics {
  const thumbnail = readThumbnail(sampler)
  const frame = sampler.readRegion(FULL_FRAME_RECT, sampler.frameSize)
  const edges = measureFrameEdges(frame, thumbnail, subject)
  const blurVariance = estimateBlurSigmaPx(edges) ** 2 - (sampler.reductionSigmaPx ?? 0) ** 2
  return {
    ...measureExposure(thumbnail, subject),
    frameSharpness: edges.frameSharpness,
    subjectSharpness: edges.subjectSharpness,
    blurSigmaPx: Math.sqrt(Math.max(0, blurVariance)),
    noiseSigma: edges.noiseSigma,
    thumbnail,
  }
}

/** Histograms only, from one readback: sufficient for `evaluateClippingCues` and no other rule. */
export function measureFrameExposure(sampler: FrameSampler): FrameMetrics {
  const thumbnail = readThumbnail(sampler)
  return {
    ...measureExposure(thumbnail, null),
    frameSharpness: null,
    subjectSharpness: null,
    blurSigmaPx: null,
    noiseSigma: 0,
    thumbnail,
  }
}
