import { createCenteredRect, FULL_FRAME_RECT, getRectCenter } from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import { decodeSrgb, encodeSrgb } from '../../math'
import type { Subject } from '../scene-analysis'
import { createHistogram, LEVEL_COUNT, measureHistogram, type Histogram } from './histogram'
import type { Thumbnail } from './thumbnail'

/** Where an undetected subject is most likely to be. */
const DEFAULT_BOXES = {
  box: scaleRect(FULL_FRAME_RECT, 0.75),
  focusBox: scaleRect(FULL_FRAME_RECT, 0.45),
}
/** The sides and corners of a box are mostly background, so only its center is measured. */
const CENTER_SCALE = 0.55
const OUTLINE_SCALE = 0.8
const GROUND_REGION: NormalizedRect = { x: 0, y: 0.6, width: 1, height: 0.4 }
const MAX_FRAME_SAMPLE_COUNT = 3200
const MAX_REGION_SAMPLE_COUNT = 800

export interface ToneMetrics {
  luma: Histogram
  /** Of the largest of red, green and blue, so that a deep red or blue does not count as dark. */
  maxChannel: Histogram
}

/** Means over the frame, weighted toward its brightest pixels. Gain barely changes them. */
interface HighlightMetrics {
  /** Red minus blue, over the sum of the channels. */
  warmth: number
  saturation: number
  /** Fractions of the frame: from its top, and from its vertical center line. */
  centerY: number
  offsetX: number
}

interface SubjectTones {
  /** The center of the subject's `focusBox`, or of the frame when there is no subject. */
  subjectTone: ToneMetrics
  /** The center of the subject's `box`. */
  bodyTone: ToneMetrics
  /** `maxChannel` of most of the subject's `box`, with the background next to its outline. */
  outlineLevels: Histogram
  /** `maxChannel` outside the ellipse that the subject's `box` encloses. */
  surroundLevels: Histogram
  highlights: HighlightMetrics
  /** Means outside and inside the ellipse of `surroundLevels`. */
  surroundSaturation: number
  subjectSaturation: number
}

export interface FrameTones extends SubjectTones {
  frameTone: ToneMetrics
  /** `maxChannel` of the lower frame, which is usually in the same light as the subject. */
  groundLevels: Histogram
}

export function measureTones(thumbnail: Thumbnail, subject: Subject | null): FrameTones {
  const { luma, maxChannel } = thumbnail
  return {
    frameTone: {
      luma: measureHistogram(luma, thumbnail, FULL_FRAME_RECT),
      maxChannel: measureHistogram(maxChannel, thumbnail, FULL_FRAME_RECT, MAX_FRAME_SAMPLE_COUNT),
    },
    groundLevels: measureHistogram(maxChannel, thumbnail, GROUND_REGION, MAX_REGION_SAMPLE_COUNT),
    ...measureSubjectTones(thumbnail, subject),
  }
}

export function measureSubjectTones(thumbnail: Thumbnail, subject: Subject | null): SubjectTones {
  const { box, focusBox } = subject ?? DEFAULT_BOXES
  const measureRegion = (plane: Uint8Array, region: NormalizedRect): Histogram =>
    measureHistogram(plane, thumbnail, region, MAX_REGION_SAMPLE_COUNT)
  const measureTone = (region: NormalizedRect): ToneMetrics => ({
    luma: measureRegion(thumbnail.luma, region),
    maxChannel: measureRegion(thumbnail.maxChannel, region),
  })
  return {
    subjectTone: measureTone(scaleRect(focusBox, CENTER_SCALE)),
    bodyTone: measureTone(scaleRect(box, CENTER_SCALE)),
    outlineLevels: measureRegion(thumbnail.maxChannel, scaleRect(box, OUTLINE_SCALE)),
    ...measureLightDistribution(thumbnail, box),
  }
}

/** Shifts every histogram by `gainEv`, which must not be negative: clipping cannot be undone. */
export function brightenTones(tones: FrameTones, gainEv: number): FrameTones {
  const sourceLevels = new Uint32Array(LEVEL_COUNT).map((_, level) =>
    level === 255 ? 255 : 255 * encodeSrgb(decodeSrgb((level + 0.5) / 255) / 2 ** gainEv)
  )
  const shiftLevels = ({ cumulativeCounts, sampleCount }: Histogram): Histogram => ({
    cumulativeCounts: sourceLevels.map((level) => cumulativeCounts[level]),
    sampleCount,
  })
  const shiftTone = ({ luma, maxChannel }: ToneMetrics): ToneMetrics => ({
    luma: shiftLevels(luma),
    maxChannel: shiftLevels(maxChannel),
  })
  return {
    ...tones,
    frameTone: shiftTone(tones.frameTone),
    subjectTone: shiftTone(tones.subjectTone),
    bodyTone: shiftTone(tones.bodyTone),
    outlineLevels: shiftLevels(tones.outlineLevels),
    surroundLevels: shiftLevels(tones.surroundLevels),
    groundLevels: shiftLevels(tones.groundLevels),
  }
}

/** One pass for all results, without function calls, which are slow without a JIT. */
function measureLightDistribution(
  { width, height, maxChannel, rgba }: Thumbnail,
  box: NormalizedRect
): Pick<
  SubjectTones,
  'surroundLevels' | 'highlights' | 'surroundSaturation' | 'subjectSaturation'
> {
  const stride = Math.ceil(Math.sqrt((width * height) / MAX_REGION_SAMPLE_COUNT))
  const center = getRectCenter(box)
  const surroundCounts = new Uint32Array(LEVEL_COUNT)
  let [surroundSaturation, subjectSaturation, subjectWeightSum] = [0, 0, Number.EPSILON]
  let [weightSum, warmth, saturation, centerY, offsetX] = [0, 0, 0, 0, 0]
  for (let row = 0; row < height; row += stride) {
    const y = row / height
    const boxY = (y - center.y) / box.height
    for (let column = 0; column < width; column += stride) {
      const index = row * width + column
      const level = maxChannel[index]
      const x = column / width
      const boxX = (x - center.x) / box.width
      const subjectWeight = 0.25 - boxX * boxX - boxY * boxY
      const red = rgba[4 * index]
      const green = rgba[4 * index + 1]
      const blue = rgba[4 * index + 2]
      const redOrGreen = red < green ? red : green
      // The added levels keep the color noise of shadows out of both ratios.
      const pixelSaturation = (level - (redOrGreen < blue ? redOrGreen : blue)) / (level + 14)
      // The first sample always counts as surround, so that its histogram is never empty.
      if (subjectWeight > 0 && index > 0) {
        subjectWeightSum += subjectWeight
        subjectSaturation += subjectWeight * pixelSaturation
      } else {
        surroundCounts[level]++
        surroundSaturation += pixelSaturation
      }
      const weight = (level / 255) * level * level * level + 1
      weightSum += weight
      warmth += (weight * (red - blue)) / (red + green + blue + 42)
      saturation += weight * pixelSaturation
      centerY += weight * y
      offsetX += weight * (x < 0.5 ? 0.5 - x : x - 0.5)
    }
  }
  const surroundLevels = createHistogram(surroundCounts)
  return {
    surroundLevels,
    highlights: {
      warmth: warmth / weightSum,
      saturation: saturation / weightSum,
      centerY: centerY / weightSum,
      offsetX: offsetX / weightSum,
    },
    surroundSaturation: surroundSaturation / surroundLevels.sampleCount,
    subjectSaturation: subjectSaturation / subjectWeightSum,
  }
}

function scaleRect(rect: NormalizedRect, scale: number): NormalizedRect {
  return createCenteredRect(getRectCenter(rect), scale * rect.width, scale * rect.height)
}
