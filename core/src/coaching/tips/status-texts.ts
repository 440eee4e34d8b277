import type { NoticeId } from '../limits'

export const WAITING_TEXT = 'Let me have a look…'
export const WEAK_CONNECTION_TEXT = 'Weak connection'
export const QUOTA_EXHAUSTED_TEXT = 'You have no coaching sessions left this month.'

export const STATUS_LABELS = { default: 'Coach', ready: 'Ready', unresolved: 'Your call' }

export const UNRESOLVED_SUFFIX = 'Shoot if you need to.'
export const UNMEASURED_TEXTS = {
  focus: `I can’t tell if it’s sharp. ${UNRESOLVED_SUFFIX}`,
  framing: `I can’t check the framing. ${UNRESOLVED_SUFFIX}`,
}

const REFUND_TEXT = 'That session won’t count.'

export const NOTICE_TEXTS: Record<NoticeId, string> = {
  offline: 'Coaching needs a connection',
  start_rejected: 'Coaching couldn’t start. Try again in a moment.',
  no_session: 'Use the Coach button to get tips.',
  failed_before_tip: 'Coaching needs a connection.',
  refunded: `Coaching needs a connection. ${REFUND_TEXT}`,
  interrupted: 'This session has ended. Use Coach to start another.',
  expired: 'Time’s up. Use Coach to start another session.',
  backgrounded: 'Coaching ended when you left the camera.',
}

/** `refunded` replaces `failed_before_tip`, whose sentence has already been spoken. */
export const SPOKEN_NOTICE_TEXTS = { ...NOTICE_TEXTS, refunded: REFUND_TEXT }
