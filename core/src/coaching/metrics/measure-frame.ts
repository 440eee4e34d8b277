import { createCenteredRect, FULL_FRAME_RECT, getRectCenter } from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import type { Subject } from '../scene-analysis'
import type { FrameMetrics, ToneMetrics } from './frame-metrics'
import type { FrameSampler } from './frame-sampler'
import { measureHistogram } from './histogram'
import { measureNoiseSigma } from './noise'
import { readPatch, type Patch } from './patch'
import { measureSharpness } from './sharpness'
import { readThumbnail, type Thumbnail } from './thumbnail'

/** The sides and corners of a box are mostly background, so only its centre is measured. */
const PATCH_SCALE = 0.75
const SUBJECT_TONE_SCALE = 0.55
const MIN_PATCH_EDGE_PX = 72

/** Takes two readbacks, and a third when there is a subject. */
export function measureFrame(sampler: FrameSampler, subject: Subject | null): FrameMetrics {
  const thumbnail = readThumbnail(sampler)
  const framePatch = readCentralPatch(sampler, FULL_FRAME_RECT)
  const subjectPatch = subject && readCentralPatch(sampler, subject.focusBox)
  const noiseSigma = measureNoiseSigma(framePatch)
  return {
    frameTone: measureTone(thumbnail, FULL_FRAME_RECT),
    subjectTone: measureCentralTone(thumbnail, subject?.focusBox ?? FULL_FRAME_RECT),
    frameSharpness: measureSharpness(thumbnail, framePatch, noiseSigma),
    subjectSharpness: subjectPatch && measureSharpness(thumbnail, subjectPatch, noiseSigma),
    noiseSigma,
  }
}

/** Histograms only, from one readback: sufficient for `evaluateClippingCues` and no other rule. */
export function measureFrameExposure(sampler: FrameSampler): FrameMetrics {
  const thumbnail = readThumbnail(sampler)
  return {
    frameTone: measureTone(thumbnail, FULL_FRAME_RECT),
    subjectTone: measureCentralTone(thumbnail, FULL_FRAME_RECT),
    frameSharpness: null,
    subjectSharpness: null,
    noiseSigma: 0,
  }
}

function measureTone(thumbnail: Thumbnail, region: NormalizedRect): ToneMetrics {
  return {
    luma: measureHistogram(thumbnail.luma, thumbnail, region),
    maxChannel: measureHistogram(thumbnail.maxChannel, thumbnail, region),
  }
}

function measureCentralTone(thumbnail: Thumbnail, box: NormalizedRect): ToneMetrics {
  const region = createCenteredRect(
    getRectCenter(box),
    SUBJECT_TONE_SCALE * box.width,
    SUBJECT_TONE_SCALE * box.height
  )
  return measureTone(thumbnail, region)
}

function readCentralPatch(sampler: FrameSampler, box: NormalizedRect): Patch {
  const region = createCenteredRect(
    getRectCenter(box),
    Math.max(PATCH_SCALE * box.width, MIN_PATCH_EDGE_PX / sampler.frameSize.width),
    Math.max(PATCH_SCALE * box.height, MIN_PATCH_EDGE_PX / sampler.frameSize.height)
  )
  return readPatch(sampler, region)
}
