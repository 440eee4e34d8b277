import type { CameraState } from '../../camera/camera-state'
import type { MotionState } from '../../camera/motion'
import type { NormalizedRect } from '../../geometry/types'
import type { Cue, CueId } from '../cue'
import type { FrameMetrics } from '../metrics/measure-frame'
import type { SceneAnalysis, SceneType, Subject } from '../scene-analysis'

/** Everything that a cue rule may read. */
export interface CueContext {
  metrics: FrameMetrics
  /** Debounced across replies. Null before the first reply. */
  sceneType: SceneType | null
  /** The latest reply, with its boxes projected into the current frame. */
  sceneAnalysis: SceneAnalysis | null
  /**
   * The subject that `metrics` was measured on: the detected one, or the one the user tapped. Its
   * boxes are clipped to the frame.
   */
  subject: Subject | null
  /** The subject's box before clipping, estimated where it extends beyond the frame. */
  subjectExtent: NormalizedRect | null
  /** Speed of the subject across the frame, in frame lengths per second; 0 when unknown. */
  subjectSpeedPerS: number
  cameraState: CameraState
  /** Null on the server and on a phone without a gyroscope. */
  motion: MotionState | null
  /** Cues that were shown and have stayed raised. A rule applies its exit threshold to these. */
  latchedCueIds: readonly CueId[]
  /** The cues that have been shown and have ended in this scene. Absent on the server. */
  shownCueIds?: readonly CueId[]
  /** The style and verdict cues shown since launch, oldest first. Absent on the server. */
  tipHistory?: readonly Cue[]
  /** Whether the user has asked for a tip in this session. Absent on the server. */
  isTipRequested?: boolean
}

export type Threshold = 'entry' | 'exit'

/** Returns `exit` if one of `cueIds` is latched, so that noise near `entry` cannot toggle a cue. */
export function selectThreshold(latchedCueIds: readonly CueId[], ...cueIds: CueId[]): Threshold {
  return cueIds.some((cueId) => latchedCueIds.includes(cueId)) ? 'exit' : 'entry'
}
