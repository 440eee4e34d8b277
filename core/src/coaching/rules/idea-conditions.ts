import { getRectArea, getRectCenter } from '../../geometry/rect'
import type { NormalizedRect, PixelSize } from '../../geometry/types'
import { isBetween } from '../../math'
import type { MeasuredIdea } from '../cues/idea-cues'
import { measureBackground, measurePlainBand } from '../metrics/background-traits'
import { measureColorFractions } from '../metrics/color-fractions'
import {
  measureFaceUniformity,
  measureLumaRange,
  measurePageLight,
} from '../metrics/light-distribution'
import { measureDetailFraction } from '../metrics/region-detail'
import {
  getElevationDegrees,
  isEdgeIntrusion,
  isScenic,
  measureLargestGap,
} from '../metrics/subject-layout'
import { listSubjectFaces } from './body-geometry'
import type { CueContext } from './cue-context'
import { findFramedSubject, isSurroundCroppable } from './framed-subject'
import { findHorizon } from './level-rule'
import { listPosingFaces } from './pose-rules'

const TOP_BAND = { x: 0, y: 0, width: 1, height: 0.35 }
const BANDS = { top: TOP_BAND, bottom: { ...TOP_BAND, y: 0.65 } }
const MIN_BUSY_DETAIL_FRACTION = 0.68

/** Sizes and areas are fractions of the frame. A missing measurement is NaN, which fails. */
export const IDEA_CONDITIONS: Record<MeasuredIdea, (context: CueContext) => boolean> = {
  half_shadowed_face: (context) =>
    context.subject?.label === 'person' &&
    listPosingFaces(context).some(
      (face) => measureFaceUniformity(context.metrics.thumbnail, face) < 0.62
    ),
  heads_apart: (context) => {
    const faces = listPosingFaces(context)
    return faces.length === 2 && isBetween(measureLargestGap(faces.map(({ box }) => box)), 0.9, 3)
  },
  busy_background: (context) => {
    // The background of an `animal` is its habitat, so it is not evaluated.
    const box = context.subject?.label === 'animal' ? null : findDominantBox(context)
    const { detailFraction, edgeFraction } = measureBackground(context.metrics.thumbnail, box)
    return detailFraction > MIN_BUSY_DETAIL_FRACTION && edgeFraction > 0.4
  },
  intrusion_left: (context) => hasIntrusion(context, 'left'),
  intrusion_right: (context) => hasIntrusion(context, 'right'),
  amber_cast: ({ subject, metrics, sceneAnalysis }) => {
    const { lit, amber } = measureColorFractions(metrics.thumbnail)
    return !!subject && !isScenic(sceneAnalysis) && lit > 0.5 && amber > 0.9 * lit
  },
  tall_subject: (context) => isElongated(context, 'height', 'width'),
  wide_subject: (context) => isElongated(context, 'width', 'height'),
  centered_subject: (context) => {
    const box = findDominantBox(context)
    return !!box && box.width < 0.45 && isBetween(getRectCenter(box).x, 0.45, 0.55)
  },
  page_shadow: ({ subject, metrics }) =>
    subject?.label === 'document' &&
    subject.confidence > 0.8 &&
    measureColorFractions(metrics.thumbnail).vivid < 0.12 &&
    measurePageLight(metrics.thumbnail, subject.box, 'maxChannel').uniformity < 0.72,
  plain_sky: ({ subject, metrics }) =>
    !subject && isBetween(measurePlainBand(metrics.thumbnail, 'top'), 0.4, 0.9),
  centered_horizon: (context) =>
    !context.subject && isBetween(findHorizon(context)?.centerY, 0.46, 0.54),
  empty_foreground: ({ subject, metrics }) =>
    !subject && isBetween(measureDetailFraction(metrics.thumbnail, BANDS.bottom), 0, 0.09),
  // Rotating the phone crops the top eighth, which must be plain. The luma limit excludes night
  // skies.
  wide_view: ({ subject, metrics: { thumbnail } }) =>
    !subject &&
    thumbnail.width < thumbnail.height &&
    measurePlainBand(thumbnail, 'top') > 1 / 8 &&
    measureLumaRange(thumbnail).median > 40,
  gray_view: ({ metrics }) => {
    const { lit, colored } = measureColorFractions(metrics.thumbnail)
    return lit > 0.8 && colored < 0.01
  },
  dark_top: (context) => isOnlyBandDark(context, 'top'),
  dark_bottom: (context) => isOnlyBandDark(context, 'bottom'),
  low_phone: (context) => listSubjectFaces(context).length > 0 && getElevationDegrees(context) > 20,
  high_phone: (context) =>
    context.cameraState.lens === 'back' &&
    (context.subject?.label === 'animal' || listSubjectFaces(context).length > 0) &&
    isBetween(getElevationDegrees(context), -65, -28),
  oblique_phone: (context) => {
    const label = context.subject?.label
    // `food` is also photographed obliquely, so only elevations near the overhead view match.
    const maxDegrees = label === 'document' ? -25 : label === 'food' ? -60 : NaN
    return isBetween(getElevationDegrees(context), -74, maxDegrees)
  },
  handheld_in_dark: ({ motion, metrics }) =>
    !!motion &&
    motion.angularSpeedRadPerS > 0.02 &&
    measureLumaRange(metrics.thumbnail).median < 70,
}

/** The subject's box, or null if the surround may be scenery or the rest of the subject. */
function findDominantBox(context: CueContext): NormalizedRect | null {
  const { subject, sceneAnalysis } = context
  const framed = !isScenic(sceneAnalysis) && findFramedSubject(context)
  const minConfidence = subject?.label === 'object' ? 0.65 : 0.4
  if (!subject || !framed || subject.confidence < minConfidence) return null
  const isDominant = getRectArea(subject.box) > 0.12 && isSurroundCroppable(context, framed)
  return isDominant ? framed.extent : null
}

/** Whether `edge` cuts another detection, on a background below `MIN_BUSY_DETAIL_FRACTION`. */
function hasIntrusion(context: CueContext, edge: 'left' | 'right'): boolean {
  const { sceneAnalysis, metrics } = context
  const subjectBox = findDominantBox(context)
  return (
    !!subjectBox &&
    !!sceneAnalysis?.candidateSubjects.some(({ box }) => isEdgeIntrusion(box, subjectBox, edge)) &&
    measureBackground(metrics.thumbnail, subjectBox).detailFraction < MIN_BUSY_DETAIL_FRACTION
  )
}

/** Whether the subject spans the frame's short side and leaves most of its long side unused. */
function isElongated(context: CueContext, along: keyof PixelSize, across: typeof along): boolean {
  const { thumbnail } = context.metrics
  const box = isBetween(thumbnail[across] / thumbnail[along], 1.2, 1.6) && findDominantBox(context)
  return !!box && box[along] > 0.75 && box[across] < 0.4
}

/** Whether the band at `edge` is plain and dark, and the opposite band is lit. */
function isOnlyBandDark({ subject, metrics }: CueContext, edge: keyof typeof BANDS): boolean {
  if (subject || measurePlainBand(metrics.thumbnail, edge) < 0.2) return false
  const opposite = measureLumaRange(metrics.thumbnail, BANDS[edge === 'top' ? 'bottom' : 'top'])
  return opposite.high > 75 && measureLumaRange(metrics.thumbnail, BANDS[edge]).high < 25
}
