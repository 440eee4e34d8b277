export const WAITING_TEXT = 'Let me have a look…'
export const WEAK_CONNECTION_TEXT = 'Weak connection'

export const NOTICE_TEXTS = {
  offline: 'Coaching needs a connection',
  start_rejected: 'Coaching couldn’t start. Try again in a moment.',
  no_session: 'Use the Coach button to get tips.',
  failed_before_tip: 'Coaching needs a connection.',
  refunded: 'Coaching needs a connection. That session won’t count.',
  interrupted: 'This session has ended. Use Coach to start another.',
  expired: 'Time’s up. Use Coach to start another session.',
  backgrounded: 'Coaching ended when you left the camera.',
} as const

export type NoticeId = keyof typeof NOTICE_TEXTS
