import { FULL_FRAME_RECT } from '../../geometry/rect'
import type { Subject } from '../scene-analysis'
import { measureExposure } from './exposure-error'
import type { FrameMetrics } from './frame-metrics'
import type { FrameSampler } from './frame-sampler'
import { estimateBlurSigmaPx, measureFrameEdges } from './sharpness'
import { readThumbnail } from './thumbnail'

/** Takes two readbacks: the thumbnail, and the frame at its own size. */
export function measureFrame(sampler: FrameSampler, subject: Subject | null): FrameMetrics {
  const thumbnail = readThumbnail(sampler)
  const frame = sampler.readRegion(FULL_FRAME_RECT, sampler.frameSize)
  const edges = measureFrameEdges(frame, thumbnail, subject)
  return {
    ...measureExposure(thumbnail, subject),
    frameSharpness: edges.frameSharpness,
    subjectSharpness: edges.subjectSharpness,
    blurSigmaPx: estimateBlurSigmaPx(edges),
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
