import { createCenteredRect, FULL_FRAME_RECT, getRectCenter } from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import type { Subject } from '../scene-analysis'
import { measureHistogram, type Histogram } from './histogram'
import { averageBlocks, type Thumbnail } from './thumbnail'

/** The sides and corners of `focusBox` are mostly background, so only its center is measured. */
const SUBJECT_TONE_SCALE = 0.55

export interface ToneMetrics {
  luma: Histogram
  /** Of the largest of red, green and blue, so that a deep red or blue does not count as dark. */
  maxChannel: Histogram
}

export interface FrameTones {
  frameTone: ToneMetrics
  /** Of the means of 32 px blocks, in which only large shadows and large light sources remain. */
  blockTone: ToneMetrics
  /** The center of the subject's focus box, or of the frame when there is no subject. */
  subjectTone: ToneMetrics
}

export function measureTones(thumbnail: Thumbnail, subject: Subject | null): FrameTones {
  const subjectBox = subject?.focusBox ?? FULL_FRAME_RECT
  const subjectRegion = createCenteredRect(
    getRectCenter(subjectBox),
    SUBJECT_TONE_SCALE * subjectBox.width,
    SUBJECT_TONE_SCALE * subjectBox.height
  )
  return {
    frameTone: measureTone(thumbnail, FULL_FRAME_RECT),
    blockTone: measureTone(averageBlocks(thumbnail), FULL_FRAME_RECT),
    subjectTone: measureTone(thumbnail, subjectRegion),
  }
}

function measureTone(thumbnail: Thumbnail, region: NormalizedRect): ToneMetrics {
  return {
    luma: measureHistogram(thumbnail.luma, thumbnail, region),
    maxChannel: measureHistogram(thumbnail.maxChannel, thumbnail, region),
  }
}
