import { createCenteredRect, FULL_FRAME_RECT, getRectCenter } from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import { clampNumber } from '../../math'
import type { Subject } from '../scene-analysis'
import { measureExposure } from './exposure-error'
import type { FrameMetrics } from './frame-metrics'
import type { FrameSampler } from './frame-sampler'
import { measureNoiseSigma } from './noise'
import { readPatch, type Patch } from './patch'
import { measureSharpness } from './sharpness'
import { readThumbnail } from './thumbnail'

/** The sides and corners of a box are mostly background, so only its centre is measured. */
const PATCH_SCALE = 0.75
const MIN_PATCH_EDGE_PX = 72
const MAX_SUBJECT_PATCH_EDGE_PX = 224

/** Takes two readbacks, and a third when there is a subject. */
export function measureFrame(sampler: FrameSampler, subject: Subject | null): FrameMetrics {
  const thumbnail = readThumbnail(sampler)
  const framePatch = readCentralPatch(sampler, FULL_FRAME_RECT, Infinity)
  const subjectPatch =
    subject && readCentralPatch(sampler, subject.focusBox, MAX_SUBJECT_PATCH_EDGE_PX)
  const noiseSigma = measureNoiseSigma(framePatch)
  return {
    ...measureExposure(thumbnail, subject),
    frameSharpness: measureSharpness(thumbnail, framePatch, noiseSigma),
    subjectSharpness: subjectPatch && measureSharpness(thumbnail, subjectPatch, noiseSigma),
    noiseSigma,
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
    noiseSigma: 0,
    thumbnail,
  }
}

function readCentralPatch(sampler: FrameSampler, box: NormalizedRect, maxEdgePx: number): Patch {
  const getPatchLength = (axis: 'width' | 'height'): number => {
    const frameEdgePx = sampler.frameSize[axis]
    const edgePx = clampNumber(PATCH_SCALE * box[axis] * frameEdgePx, MIN_PATCH_EDGE_PX, maxEdgePx)
    return edgePx / frameEdgePx
  }
  const center = getRectCenter(box)
  return readPatch(
    sampler,
    createCenteredRect(center, getPatchLength('width'), getPatchLength('height'))
  )
}
