import type { Cue } from '../cue'
import { isFeaturelessFrame } from '../metrics/featureless-frame'
import type { SubjectLabel } from '../scene-analysis'
import type { CueContext } from './cue-context'
import { detectBlur, type Blur } from './focus-blur'
import { createFocusCorrection, isSubjectTapped } from './focus-target'
import { selectThreshold } from './hysteresis'

/** Less rotation is needed to explain a visible streak than to predict one. */
const MAX_ANGULAR_SPEED_RAD_PER_S = {
  unstreaked: { entry: 0.35, exit: 0.2 },
  streaked: { entry: 0.15, exit: 0.1 },
}
/** Zoom magnifies shake. Beyond this factor even a steady hand would exceed the thresholds. */
const MAX_SHAKE_MAGNIFICATION = 2
/** The streak of a 26 mm equivalent lens in 1/30 s, on a 512 px frame. */
const STREAK_PX_PER_RAD_PER_S = 13
const MAX_SUBJECT_SPEED_PER_S = { entry: 0.2, exit: 0.1 }
const STREAK_PX_PER_FRAME_LENGTH_PER_S = 17
const ANIMATE_LABELS: readonly SubjectLabel[] = ['person', 'group', 'dog', 'cat', 'pet']
/** The longer side of the focus box, as a fraction of the frame's at 1× zoom. */
const MIN_CLOSE_SUBJECT_SIZE = { entry: 0.5, exit: 0.4 }

/** `unmeasured` supports neither an instruction nor praise. */
export type FocusStatus = 'sharp' | 'blurred' | 'unmeasured'

/** Of the subject's `focusBox`, or of the frame when there is no subject. */
export function getFocusStatus(context: CueContext): FocusStatus {
  const { metrics, subject } = context
  if (isFeaturelessFrame(metrics)) return 'unmeasured'
  if (detectBlur(context)) return 'blurred'
  return subject && !metrics.subjectSharpness ? 'unmeasured' : 'sharp'
}

/** Attributes a blur to one cause: the phone, the subject's movement, or the focus. */
export function evaluateFocusCues(context: CueContext): Cue[] {
  if (isFeaturelessFrame(context.metrics)) return []
  const blur = detectBlur(context)
  const motionCue = evaluateCameraShake(context, blur) ?? evaluateSubjectMotion(context, blur)
  if (motionCue) return [motionCue]
  // With nothing in motion, edges that are sharp in one direction are a horizon or blinds.
  if (!blur || (blur.isDirectional && !blur.isOmnidirectional)) return []
  // Without a gyroscope slight motion cannot be excluded, so the blur is reported until a tap.
  if (blur.hasSharpDirection && (context.motion || isSubjectTapped(context))) return []
  return createDefocusCues(context, blur)
}

function evaluateCameraShake(context: CueContext, blur: Blur | null): Cue | null {
  const { motion, cameraState, latchedCueIds } = context
  if (!motion) {
    if (!blur?.isDirectional || blur.isConfinedToSubject) return null
    return { id: 'camera_shake', errorMagnitude: blur.excessWidthPx, correction: null }
  }
  const maxSpeeds = MAX_ANGULAR_SPEED_RAD_PER_S[blur?.isDirectional ? 'streaked' : 'unstreaked']
  const magnification = Math.min(cameraState.zoomFactor, MAX_SHAKE_MAGNIFICATION)
  const speedRadPerS = motion.angularSpeedRadPerS * magnification
  if (speedRadPerS <= maxSpeeds[selectThreshold(latchedCueIds, 'camera_shake')]) return null
  const excessRadPerS = speedRadPerS - MAX_ANGULAR_SPEED_RAD_PER_S.streaked.exit
  const errorMagnitude = STREAK_PX_PER_RAD_PER_S * excessRadPerS
  return { id: 'camera_shake', errorMagnitude, correction: null }
}

function evaluateSubjectMotion(context: CueContext, blur: Blur | null): Cue | null {
  const { subject, subjectSpeedPerS, latchedCueIds } = context
  if (!subject || !ANIMATE_LABELS.includes(subject.label)) return null
  const maxSpeedPerS = MAX_SUBJECT_SPEED_PER_S[selectThreshold(latchedCueIds, 'subject_motion')]
  const streakPx = blur?.isDirectional && !blur.isOmnidirectional ? blur.excessWidthPx : 0
  if (subjectSpeedPerS <= maxSpeedPerS && streakPx === 0) return null
  const predictedStreakPx =
    STREAK_PX_PER_FRAME_LENGTH_PER_S * (subjectSpeedPerS - MAX_SUBJECT_SPEED_PER_S.exit)
  const errorMagnitude = Math.max(streakPx, predictedStreakPx)
  return { id: 'subject_motion', errorMagnitude, correction: null }
}

function createDefocusCues(context: CueContext, { excessWidthPx: errorMagnitude }: Blur): Cue[] {
  const distanceCue: Cue = { id: 'min_focus_distance', errorMagnitude, correction: null }
  const isClose = isCloseUp(context)
  if (!context.cameraState.capabilities.supportsFocusPoint) {
    return [isClose ? distanceCue : { id: 'subject_defocus', errorMagnitude, correction: null }]
  }
  const correction = createFocusCorrection(context.subject)
  const defocusCue: Cue = { id: 'subject_defocus', errorMagnitude, correction }
  // The tap may predate the blur, so another tap is still advised first.
  return isClose && isSubjectTapped(context) ? [defocusCue, distanceCue] : [defocusCue]
}

function isCloseUp({ subject, sceneType, cameraState, latchedCueIds }: CueContext): boolean {
  // An object that is too close often fills the frame and is not recognised.
  if (!subject) return sceneType !== 'landscape' && sceneType !== 'night'
  const minSize = MIN_CLOSE_SUBJECT_SIZE[selectThreshold(latchedCueIds, 'min_focus_distance')]
  const { width, height } = subject.focusBox
  return Math.max(width, height) / cameraState.zoomFactor >= minSize
}
