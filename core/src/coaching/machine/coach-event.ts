import type { CameraState } from '../../camera/camera-state'
import type { FrameCrop } from '../../camera/frame-projection'
import type { MotionState } from '../../camera/motion'
import type { NormalizedPoint } from '../../geometry/types'
import type { Correction, CueId } from '../cue'
import type { EndReason, NoticeId } from '../limits'
import type { FrameMetrics } from '../metrics/measure-frame'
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
  | { type: 'fix_requested' }
  | { type: 'banner_dismissed' }
  /** Any event advances the clock; this one replaces `frame_measured` when there is no frame. */
  | { type: 'clock_ticked' }
  | { type: 'frame_measured'; metrics: FrameMetrics }
  | { type: 'frame_succeeded'; requestId: number; response: FrameReply }
  | { type: 'frame_failed'; requestId: number; reason: FrameFailureReason }
  | { type: 'camera_changed'; cameraState: CameraState; frameCrop: FrameCrop }
  /** `point` is in frame space. */
  | { type: 'preview_tapped'; point: NormalizedPoint }
  | { type: 'motion_changed'; motion: MotionState }
  | { type: 'network_changed'; isOnline: boolean }
  | { type: 'screen_reader_changed'; isEnabled: boolean }
  | { type: 'speech_changed'; isSpeaking: boolean }

/** Work for the caller of `reduceCoachState`, to be run in order. */
export type CoachEffect =
  | { type: 'start_session'; sessionId: string }
  | { type: 'end_session'; sessionId: string; endReason: EndReason; receivedTipCount: number }
  | { type: 'send_frame'; sessionId: string; requestId: number }
  | { type: 'abort_frame'; requestId: number }
  | { type: 'apply_correction'; correction: Correction }
  /** Tips are not effects: `selectSpokenTips` lists the ones that are still worth hearing. */
  | { type: 'speak_notice'; noticeId: NoticeId }
  | { type: 'stop_speech' }
  | { type: 'play_haptic'; pattern: 'selection' | 'impact' | 'success' }
  | { type: 'open_plans' }

/** `unreachable` (no reply, or a 5xx) is retried; `quota_exhausted` is a 402. */
export type StartFailureReason = 'unreachable' | 'quota_exhausted' | 'rejected'

/** `session_closed` is a 401, 404 or 409, after which no frame of this session can succeed. */
export type FrameFailureReason = 'transient' | 'session_closed'

export interface FrameReply {
  /** `cueId` is null for a cue that only a newer server knows. */
  tip: { cueId: CueId | null; text: string }
  sceneAnalysis: SceneAnalysis
  /** The subject's label is unknown to this app, so only `tip.text` can name it. */
  hasUnknownLabel?: boolean
}

/** Whether `event` is the one that arrives every `MEASUREMENT_INTERVAL_MS`. */
export function isTickEvent(event: CoachEvent): boolean {
  return event.type === 'frame_measured' || event.type === 'clock_ticked'
}
