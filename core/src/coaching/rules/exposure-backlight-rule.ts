import { createCenteredRect, getRectCenter } from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import type { Correction, Cue } from '../cue'
import { getFractionAbove, getQuantile, measureHistogram } from '../metrics/histogram'
import type { FrameMetrics } from '../metrics/frame-metrics'
import type { SceneType } from '../scene-analysis'
import type { CueContext } from './cue-context'
import {
  createExposureCorrection,
  getGainToLevelEv,
  getHighlightExcessEv,
  getHighlightHeadroomEv,
  MIN_EXPOSURE_STEP_EV,
  type ExposureThreshold,
} from './exposure-levels'
import { createFocusCorrection, isSubjectTapped } from './focus-target'
import { selectThreshold, type Threshold } from './hysteresis'

/** Luma of the brightest blocks. A subject may be dark by nature, so it needs a larger light. */
const LIGHT_SOURCE_LEVELS = {
  subject: { quantile: 0.9, entry: 162, exit: 152 },
  foreground: { quantile: 0.95, entry: 180, exit: 170 },
}
/** A sunset or a lamplit wall is bright in one channel only. */
const COLORED_LIGHT_LEVEL = { entry: 195, exit: 185 }
/**
 * Level of the subject's highlights. Dark skin and black fur reflect the light that falls on them
 * and so exceed it, fur only in small glints; a silhouette does not. A clipped frame needs less
 * evidence, because the alternative advice is to darken the subject further.
 */
const SUBJECT_HIGHLIGHT_LEVELS = {
  face: { quantile: 0.95, entry: 100, exit: 120, target: 165 },
  other: { quantile: 0.99, entry: 130, exit: 142, target: 180 },
  clipped: { quantile: 0.95, entry: 130, exit: 142, target: 170 },
}
/**
 * The highlights in a small head box can be background, so such a face is also judged by whether
 * its median is lost in black.
 */
const MAX_SMALL_FACE_WIDTH = 0.15
const FACE_MEDIAN_LEVEL = { entry: 32, exit: 38, target: 60 }
const TORSO_HIGHLIGHT_LEVEL = { entry: 25, exit: 30, target: 45 }
/** Level of the darkest fifth of the blocks. */
const FOREGROUND_LEVELS = {
  unclipped: { entry: 48, exit: 52, target: 62 },
  clipped: { entry: 60, exit: 64, target: 72 },
}
/** Median of the frame's centre, where an unrecognised subject is too small to be a fifth of it. */
const CENTER_MEDIAN_LEVEL = { entry: 58, exit: 64, target: 80 }
const MIN_FRAME_TO_CENTER_RATIO = 2
const MAX_SHADOW_LEVEL = 60
const MIDTONE_LEVELS = { min: 70, max: 160 }
/** Forest and rock are dark by nature, so a landscape needs more shadow. */
const MIN_SHADOW_TO_MIDTONE_RATIO = { landscape: 1.4, other: 0.85 }
/** Level of the darkest tenth of the frame's centre. */
const MAX_CENTRAL_SHADOW_LEVEL = 48
/** In these scenes a large dark area is usually a table or fur, not a shadow. */
const CLOSE_UP_SCENE_TYPES: readonly (SceneType | null)[] = ['document', 'pet']

export function evaluateBacklight(context: CueContext): Cue | null {
  const threshold = selectThreshold(context.latchedCueIds, 'backlight')
  if (!hasLightSource(context, threshold)) return null
  if (getBacklightDeficitEv(context, threshold) <= 0) return null
  if (!context.subject && threshold === 'entry' && isOrdinaryContrast(context)) return null
  return {
    id: 'backlight',
    errorMagnitude: getBacklightDeficitEv(context, 'exit'),
    correction: createBacklightCorrection(context),
  }
}

/** The gain that brings the subject, or without one the foreground, out of deep shadow. */
export function getBacklightDeficitEv(context: CueContext, threshold: ExposureThreshold): number {
  const { metrics, subject, sceneType } = context
  const isClipped = getHighlightExcessEv(metrics, threshold) > 0
  if (!subject) {
    if (CLOSE_UP_SCENE_TYPES.includes(sceneType)) return -Infinity
    const foregroundLevel = FOREGROUND_LEVELS[isClipped ? 'clipped' : 'unclipped'][threshold]
    return Math.max(
      getGainToLevelEv(metrics.blockTone.maxChannel, 0.2, foregroundLevel),
      hasDarkCenter(metrics)
        ? getGainToLevelEv(metrics.subjectTone.maxChannel, 0.5, CENTER_MEDIAN_LEVEL[threshold])
        : -Infinity
    )
  }
  const { maxChannel } = metrics.subjectTone
  const isFace = subject.label === 'person' || subject.label === 'group'
  const highlights = SUBJECT_HIGHLIGHT_LEVELS[isClipped ? 'clipped' : isFace ? 'face' : 'other']
  return Math.max(
    getGainToLevelEv(maxChannel, highlights.quantile, highlights[threshold]),
    isFace && subject.focusBox.width < MAX_SMALL_FACE_WIDTH
      ? getGainToLevelEv(maxChannel, 0.5, FACE_MEDIAN_LEVEL[threshold])
      : -Infinity,
    isFace && context.sceneAnalysis?.faces.length === 0
      ? getSilhouetteDeficitEv(metrics, subject.box, threshold)
      : -Infinity
  )
}

/** A silhouette has no detectable face, and its estimated head box may be mostly sky. */
function getSilhouetteDeficitEv(
  { thumbnail }: FrameMetrics,
  bodyBox: NormalizedRect,
  threshold: ExposureThreshold
): number {
  const torsoBox = createCenteredRect(getRectCenter(bodyBox), bodyBox.width / 2, bodyBox.height / 2)
  return getGainToLevelEv(
    measureHistogram(thumbnail.maxChannel, thumbnail, torsoBox),
    0.9,
    TORSO_HIGHLIGHT_LEVEL[threshold]
  )
}

function hasLightSource({ metrics, subject }: CueContext, threshold: Threshold): boolean {
  const { luma, maxChannel } = metrics.blockTone
  const levels = LIGHT_SOURCE_LEVELS[subject ? 'subject' : 'foreground']
  return (
    getQuantile(luma, levels.quantile) >= levels[threshold] ||
    (subject !== null && getQuantile(maxChannel, levels.quantile) >= COLORED_LIGHT_LEVEL[threshold])
  )
}

function hasDarkCenter({ blockTone, subjectTone }: FrameMetrics): boolean {
  const centerLevel = getQuantile(subjectTone.maxChannel, 0.5)
  return getQuantile(blockTone.maxChannel, 0.5) >= MIN_FRAME_TO_CENTER_RATIO * centerLevel
}

/** A sunlit view has deep shadows too, but more midtones than shadows, or a lit centre. */
function isOrdinaryContrast({ metrics, sceneType }: CueContext): boolean {
  if (getHighlightExcessEv(metrics, 'entry') > 0 || hasDarkCenter(metrics)) return false
  const { maxChannel } = metrics.blockTone
  const shadowFraction = 1 - getFractionAbove(maxChannel, MAX_SHADOW_LEVEL)
  const midtoneFraction =
    getFractionAbove(maxChannel, MIDTONE_LEVELS.min) -
    getFractionAbove(maxChannel, MIDTONE_LEVELS.max)
  const minRatio = MIN_SHADOW_TO_MIDTONE_RATIO[sceneType === 'landscape' ? 'landscape' : 'other']
  return (
    shadowFraction < minRatio * midtoneFraction ||
    getQuantile(metrics.subjectTone.maxChannel, 0.1) > MAX_CENTRAL_SHADOW_LEVEL
  )
}

function createBacklightCorrection(context: CueContext): Correction | null {
  const { metrics, subject, cameraState } = context
  const changeEv = getBacklightDeficitEv(context, 'target')
  if (subject) {
    return cameraState.capabilities.supportsMeteringPoint && !isSubjectTapped(context)
      ? createFocusCorrection(subject)
      : createExposureCorrection(cameraState, changeEv)
  }
  // A subject justifies a clipped background. A foreground does not justify a clipped sky.
  const headroomEv = getHighlightHeadroomEv(metrics)
  if (headroomEv < MIN_EXPOSURE_STEP_EV) return null
  return createExposureCorrection(cameraState, Math.min(changeEv, headroomEv))
}
