import { FULL_FRAME_RECT, getRectArea, getRectCenter } from '../../geometry/rect'
import type { Cue } from '../cue'
import { PRAISES, sortByLeastRecentUse, type Praise } from '../cues/idea-cues'
import { measureBackground, measureEdgeFraction } from '../metrics/background-traits'
import { measureColorFractions } from '../metrics/color-fractions'
import { isFeaturelessFrame } from '../metrics/featureless-frame'
import {
  measureFaceUniformity,
  measureLumaRange,
  measurePageLight,
} from '../metrics/light-distribution'
import { getElevationDegrees, measureLargestGap } from '../metrics/subject-layout'
import { isTruncated } from '../subject-extent'
import { isWideSceneType } from '../scene-analysis'
import type { CueContext } from './cue-context'
import { getFocusStatus } from './focus-rules'
import { findHorizon } from './level-rule'
import { listPosingFaces } from './pose-rules'

/** `getLimit` returns `exit` for the praise on screen. A missing measurement is NaN, which fails. */
type Condition = (context: CueContext, getLimit: (entry: number, exit: number) => number) => boolean

const PRAISE_CONDITIONS: Record<Praise, Condition> = {
  heads_close: (context, getLimit) =>
    measureLargestGap(listPosingFaces(context, getLimit(30, 45)).map(({ box }) => box)) <
    getLimit(0.35, 0.8),
  dark_backdrop: ({ subject, metrics }, getLimit) => {
    const { highLuma, separation } = measureBackground(metrics.thumbnail, subject?.box)
    return highLuma < getLimit(50, 70) && separation > getLimit(45, 25)
  },
  clean_background: ({ subject, metrics }, getLimit) => {
    const { detailFraction, edgeFraction } = measureBackground(metrics.thumbnail, subject?.box)
    return detailFraction + edgeFraction / 2 < getLimit(0.28, 0.45)
  },
  light_backdrop: ({ subject, metrics }, getLimit) => {
    const { lowLuma, separation } = measureBackground(metrics.thumbnail, subject?.box)
    return lowLuma > getLimit(150, 125) && -separation > getLimit(60, 35)
  },
  even_face_light: (context, getLimit) =>
    context.subject?.label === 'person' &&
    listPosingFaces(context, getLimit(20, 30)).some(
      (face) => measureFaceUniformity(context.metrics.thumbnail, face) > getLimit(0.88, 0.72)
    ),
  facing_camera: (context, getLimit) => listPosingFaces(context, getLimit(15, 25)).length > 0,
  even_page_light: ({ subject, metrics }, getLimit) =>
    subject?.label === 'document' &&
    measurePageLight(metrics.thumbnail, subject.box).uniformity > getLimit(0.89, 0.8),
  page_contrast: ({ subject, metrics }, getLimit) =>
    subject?.label === 'document' &&
    measurePageLight(metrics.thumbnail, subject.box).inkContrast > getLimit(0.45, 0.25),
  level_horizon: (context, getLimit) =>
    Math.abs(findHorizon(context)?.angleDegrees ?? NaN) < getLimit(1, 2),
  blue_colors: ({ sceneType, metrics }, getLimit) =>
    sceneType === 'landscape' &&
    measureColorFractions(metrics.thumbnail).skyBlue > getLimit(0.25, 0.15),
  green_colors: ({ sceneType, metrics }, getLimit) =>
    sceneType === 'landscape' &&
    measureColorFractions(metrics.thumbnail).green > getLimit(0.2, 0.12),
  warm_colors: ({ sceneType, metrics }, getLimit) => {
    const { amber, vivid } = measureColorFractions(metrics.thumbnail)
    return isWideSceneType(sceneType) && amber > getLimit(0.3, 0.2) && vivid > getLimit(0.12, 0.06)
  },
  rich_colors: ({ metrics, sceneType }, getLimit) => {
    const { lit, amber, vivid } = measureColorFractions(metrics.thumbnail)
    return (
      sceneType !== 'document' && vivid > getLimit(0.22, 0.14) && amber < getLimit(0.8, 0.9) * lit
    )
  },
  night_contrast: ({ sceneType, metrics }, getLimit) => {
    const { median, high } = measureLumaRange(metrics.thumbnail)
    return sceneType === 'night' && median < getLimit(45, 65) && high > getLimit(140, 100)
  },
  overhead: (context, getLimit) =>
    (context.sceneType === 'food' || context.sceneType === 'document') &&
    getElevationDegrees(context) < getLimit(-79, -74),
  // The box of a `document` or of several members includes background, so its area is unreliable.
  close_view: ({ subject }, getLimit) =>
    !!subject &&
    !['object', 'document'].includes(subject.label) &&
    (subject.memberCount ?? 1) === 1 &&
    getRectArea(subject.box) > getLimit(0.55, 0.45),
  balanced: ({ subject }, getLimit) => {
    if (!subject || subject.confidence < getLimit(0.5, 0.3) || isTruncated(subject.box))
      return false
    const { x, y } = getRectCenter(subject.box)
    return (
      subject.box.width > getLimit(0.5, 0.4) && Math.hypot(x - 0.5, y - 0.5) < getLimit(0.08, 0.15)
    )
  },
  detailed_view: ({ subject, metrics }, getLimit) =>
    !subject && measureEdgeFraction(metrics.thumbnail) > getLimit(0.5, 0.35),
  tonal_range: ({ metrics, sceneType }, getLimit) => {
    const { low, high } = measureLumaRange(metrics.thumbnail)
    return (
      sceneType !== 'document' &&
      low > getLimit(18, 10) &&
      high < getLimit(238, 248) &&
      high - low > getLimit(160, 130)
    )
  },
  // The area limit excludes an incidental subject, which the text would otherwise name.
  well_lit: ({ subject, metrics }, getLimit) =>
    subject?.label !== 'document' &&
    getRectArea(subject?.box ?? FULL_FRAME_RECT) > getLimit(0.08, 0.05) &&
    measureLumaRange(metrics.thumbnail, subject?.box).high < getLimit(250, 255) &&
    measureLumaRange(metrics.thumbnail).median > getLimit(80, 60),
  all_checks: () => true,
}

/** What to say when there is no fault to coach. `shownCue` is the verdict that is on screen. */
export function evaluateVerdictCue(context: CueContext, shownCue?: Cue): Cue {
  const id = isBlankFrame(context) ? 'no_subject' : 'capture_ready'
  // Every praise text claims sharpness, so it requires the focus status `sharp`.
  const praise = getFocusStatus(context) === 'sharp' ? selectPraise(context, shownCue) : undefined
  return { id, praise, errorMagnitude: 0, correction: null }
}

export function isBlankFrame({ subject, metrics }: CueContext): boolean {
  return !subject && isFeaturelessFrame(metrics)
}

/** A shown praise that stops being true becomes `all_checks`, so the text changes at most once. */
function selectPraise(context: CueContext, shownCue?: Cue): Praise | undefined {
  if (shownCue?.praise) {
    const isTrue = PRAISE_CONDITIONS[shownCue.praise](context, (_entry, exit) => exit)
    return isTrue ? shownCue.praise : 'all_checks'
  }
  const history = (context.tipHistory ?? []).map(({ praise }) => praise)
  return sortByLeastRecentUse(PRAISES, history).find((praise) =>
    PRAISE_CONDITIONS[praise](context, (entry) => entry)
  )
}
