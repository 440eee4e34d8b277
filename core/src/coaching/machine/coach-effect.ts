import type { EndReason } from '../limits'

/** Work for the caller of `reduceCoachState`, to be run in order. */
export type CoachEffect =
  | { type: 'start_session'; sessionId: string }
  | { type: 'end_session'; sessionId: string; endReason: EndReason; receivedTipCount: number }
  | { type: 'send_frame'; sessionId: string; requestId: number }
  | { type: 'abort_frame'; requestId: number }
  | { type: 'speak_text'; utteranceId: number; text: string }
  /** Replaces `speak_text` while a screen reader is on. It needs no `speech_finished` event. */
  | { type: 'announce_text'; text: string }
  | { type: 'stop_speech' }
  | { type: 'play_haptic'; pattern: 'selection' | 'impact' | 'success' }
  | { type: 'open_plans' }
