import { getRectArea, getRectCenter } from '../../geometry/rect'
import type { Cue } from '../cue'
import { PRAISES, sortByLeastRecentUse, type Praise } from '../cues/idea-cues'
import { measureBackground, type Background } from '../metrics/background-traits'
import { measureColorFractions } from '../metrics/color-fractions'
import { isFeaturelessFrame } from '../metrics/featureless-frame'
import {
  measureFaceUniformity,
  measureLumaRange,
  measurePageUniformity,
} from '../metrics/light-distribution'
import { measureLargestGap } from '../metrics/subject-layout'
import { isTruncated } from '../subject-extent'
import type { CueContext } from './cue-context'
import { getFocusStatus } from './focus-rules'
import { getElevationDegrees } from './idea-conditions'
import { findHorizon } from './level-rule'
import { listPosingFaces } from './pose-rules'

/** `getLimit` returns `exit` for the praise on screen, so that noise cannot withdraw it. */
type Condition = (context: CueContext, getLimit: (entry: number, exit: number) => number) => boolean

const PRAISE_CONDITIONS: Record<Praise, Condition> = {
  heads_close: (context, getLimit) =>
    measureLargestGap(listPosingFaces(context, getLimit(30, 45)).map(({ box }) => box)) <
    getLimit(0.35, 0.8),
  dark_backdrop: (context, getLimit) =>
    hasBackground(
      context,
      ({ highLuma, separation }) => highLuma < getLimit(50, 70) && separation > getLimit(45, 25)
    ),
  clean_background: (context, getLimit) =>
    hasBackground(
      context,
      ({ detailFraction, edgeFraction }) => detailFraction + edgeFraction / 2 < getLimit(0.28, 0.45)
    ),
  light_backdrop: (context, getLimit) =>
    hasBackground(
      context,
      ({ lowLuma, separation }) => lowLuma > getLimit(150, 125) && -separation > getLimit(60, 35)
    ),
  even_face_light: (context, getLimit) =>
    context.subject?.label === 'person' &&
    listPosingFaces(context, getLimit(20, 30)).some(
      (face) => measureFaceUniformity(context.metrics.thumbnail, face) > getLimit(0.88, 0.72)
    ),
  facing_camera: (context, getLimit) => listPosingFaces(context, getLimit(15, 25)).length > 0,
  even_page_light: ({ subject, metrics }, getLimit) =>
    subject?.label === 'document' &&
    measurePageUniformity(metrics.thumbnail, subject.box) > getLimit(0.92, 0.85),
  level_horizon: (context, getLimit) =>
    Math.abs(findHorizon(context)?.angleDegrees ?? NaN) < getLimit(1, 2),
  blue_colors: ({ sceneType, metrics }, getLimit) =>
    sceneType === 'landscape' &&
    measureColorFractions(metrics.thumbnail).skyBlue > getLimit(0.25, 0.15),
  warm_colors: ({ sceneType, metrics }, getLimit) => {
    const { amber, vivid } = measureColorFractions(metrics.thumbnail)
    return sceneType === 'landscape' && amber > getLimit(0.45, 0.3) && vivid > getLimit(0.2, 0.1)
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
  // The box of a page may include a light table, and that of several members the gaps between them.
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
  tonal_range: ({ metrics, sceneType }, getLimit) => {
    const { low, high } = measureLumaRange(metrics.thumbnail)
    return (
      sceneType !== 'document' &&
      low > getLimit(18, 10) &&
      high < getLimit(238, 248) &&
      high - low > getLimit(160, 130)
    )
  },
  well_lit: ({ metrics, sceneType }, getLimit) =>
    sceneType !== 'document' && measureLumaRange(metrics.thumbnail).median > getLimit(80, 60),
  all_checks: () => true,
}

/** What to say when there is no fault to coach. `shownCue` is the verdict that is on screen. */
export function evaluateVerdictCue(context: CueContext, shownCue?: Cue): Cue {
  const id = isBlankFrame(context) ? 'no_subject' : 'capture_ready'
  // Every praise also says that the picture is sharp.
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

function hasBackground(
  { subject, metrics }: CueContext,
  isMatch: (background: Background) => boolean
): boolean {
  const background = subject && measureBackground(metrics.thumbnail, subject.box)
  return !!background && isMatch(background)
}
