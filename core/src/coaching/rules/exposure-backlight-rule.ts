import type { Correction, Cue } from '../cue'
import { getQuantile } from '../metrics/histogram'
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
import { selectThreshold } from './hysteresis'

/** Luma of the brightest tenth of the frame. */
const MIN_SURROUND_LEVEL = { entry: 165, exit: 155 }
/**
 * Level of the brightest twentieth of the subject. Dark skin and black fur reflect the light that
 * falls on them and so exceed it; a silhouette does not. A clipped frame needs less evidence,
 * because the alternative advice is to darken the subject further.
 */
const SUBJECT_HIGHLIGHT_LEVELS = {
  unclipped: { entry: 100, exit: 120, target: 165 },
  clipped: { entry: 130, exit: 142, target: 170 },
}
/** Level of the darkest quarter of the frame, or the darker half of its centre. */
const FOREGROUND_LEVELS = {
  unclipped: { entry: 46, exit: 50, target: 60 },
  clipped: { entry: 54, exit: 58, target: 68 },
}
/** In these scenes a dark area is usually a table, a backdrop or fur, not a shadow. */
const CLOSE_UP_SCENE_TYPES: readonly (SceneType | null)[] = ['document', 'food', 'pet']

export function evaluateBacklight(context: CueContext): Cue | null {
  const threshold = selectThreshold(context.raisedCueIds, 'backlight')
  const surroundLevel = getQuantile(context.metrics.frameTone.luma, 0.9)
  if (surroundLevel < MIN_SURROUND_LEVEL[threshold]) return null
  if (getBacklightDeficitEv(context, threshold) <= 0) return null
  return {
    id: 'backlight',
    errorMagnitude: getBacklightDeficitEv(context, 'exit'),
    correction: createBacklightCorrection(context),
  }
}

/** The gain that brings the subject, or without one the foreground, out of deep shadow. */
export function getBacklightDeficitEv(context: CueContext, threshold: ExposureThreshold): number {
  const { metrics, subject, sceneType } = context
  const clipping = getHighlightExcessEv(metrics, threshold) > 0 ? 'clipped' : 'unclipped'
  if (subject) {
    const highlightLevel = SUBJECT_HIGHLIGHT_LEVELS[clipping][threshold]
    return getGainToLevelEv(metrics.subjectTone.maxChannel, 0.95, highlightLevel)
  }
  if (CLOSE_UP_SCENE_TYPES.includes(sceneType)) return -Infinity
  const foregroundLevel = FOREGROUND_LEVELS[clipping][threshold]
  return Math.max(
    getGainToLevelEv(metrics.frameTone.maxChannel, 0.25, foregroundLevel),
    getGainToLevelEv(metrics.subjectTone.maxChannel, 0.5, foregroundLevel)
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
