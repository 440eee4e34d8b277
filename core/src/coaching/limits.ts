export const SESSION_DURATION_MS = 90_000
export const MIN_FRAME_INTERVAL_MS = 1_500
export const FRAME_TIMEOUT_MS = 4_000
export const MEASUREMENT_INTERVAL_MS = 125
export const FRAME_LONG_EDGE_PX = 512
export const FRAME_JPEG_QUALITY = 0.6
export const MAX_FRAME_BYTES = 256 * 1024
export const MAX_FRAME_EDGE_PX = 1_024
/** The server accepts a `receivedTipCount` of 0 only if it has sent at most this many tips. */
export const MAX_UNDELIVERED_TIP_COUNT = 2

export const END_REASONS = ['stopped', 'captured', 'expired', 'backgrounded', 'failed'] as const
export type EndReason = (typeof END_REASONS)[number]

/** What the banner reports while no session is running. */
export type NoticeId =
  | 'offline'
  | 'start_rejected'
  | 'no_session'
  | 'failed_before_tip'
  | 'refunded'
  | 'interrupted'
  | 'expired'
  | 'backgrounded'
