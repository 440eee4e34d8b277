import type { CameraState } from '../../camera/camera-state'
import type { FrameCrop } from '../../camera/frame-projection'
import type { MotionState } from '../../camera/motion'
import type { CoachTip } from '../cue'
import type { EndReason } from '../limits'
import type { FrameMetrics } from '../metrics/frame-metrics'
import type { SceneAnalysis } from '../scene-analysis'

/** `timeMs` is read from any monotonic clock. */
export type CoachEvent = CoachInput & { timeMs: number }

export type CoachInput =
  | { type: 'start_requested'; sessionId: string }
  | { type: 'start_succeeded'; sessionId: string }
  | { type: 'start_failed'; sessionId: string; reason: StartFailureReason }
  | { type: 'end_requested'; endReason: Exclude<EndReason, 'expired'> }
  /** The server's reply to `end_session` said that the session does not count. */
  | { type: 'session_refunded'; sessionId: string }
  | { type: 'tip_requested' }
  | { type: 'banner_dismissed' }
  /** Any event advances the timers; this one stands in when no frame could be measured. */
  | { type: 'clock_ticked' }
  | { type: 'frame_measured'; metrics: FrameMetrics }
  | { type: 'frame_succeeded'; requestId: number; response: FrameReply }
  | { type: 'frame_failed'; requestId: number; reason: FrameFailureReason }
  /** A new `focusPoint` under an unchanged zoom and crop is a tap, which selects the subject. */
  | { type: 'camera_changed'; cameraState: CameraState; frameCrop: FrameCrop }
  | { type: 'motion_changed'; motion: MotionState }
  | { type: 'network_changed'; isOnline: boolean }
  | { type: 'preferences_changed'; preferences: CoachPreferences }
  | { type: 'speech_finished'; utteranceId: number }

/** `unreachable` (no reply, or a 5xx) is retried; `quota_exhausted` is a 402. */
export type StartFailureReason = 'unreachable' | 'quota_exhausted' | 'rejected'

/** `session_closed` is a 401, 404 or 409, after which no frame of this session can succeed. */
export type FrameFailureReason = 'transient' | 'session_closed'

export interface FrameReply {
  tip: CoachTip
  sceneAnalysis: SceneAnalysis
}

export interface CoachPreferences {
  isVoiceEnabled: boolean
  isScreenReaderEnabled: boolean
  speechRate: number
}

/** Whether `event` is the one that arrives every `MEASUREMENT_INTERVAL_MS`. */
export function isTickEvent(event: CoachEvent): boolean {
  return event.type === 'frame_measured' || event.type === 'clock_ticked'
}
