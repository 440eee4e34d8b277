import { MEASUREMENT_INTERVAL_MS } from '../limits'
import type { NoticeId } from '../tips/status-texts'
import { isTickEvent, type CoachEvent } from './coach-event'
import type { CoachState } from './coach-state'

const NOTICE_DISPLAY_MS = 8_000

export function reduceNotice(state: CoachState, event: CoachEvent): CoachState {
  if (event.type === 'tip_requested' && state.session.status === 'idle') {
    return showNotice(state, 'no_session')
  }
  if (event.type === 'session_refunded' && state.notice?.id === 'failed_before_tip') {
    const { session } = state
    const isLastSession = session.status === 'idle' && session.lastSession?.id === event.sessionId
    return isLastSession ? showNotice(state, 'refunded') : state
  }
  if (event.type === 'banner_dismissed') return { ...state, notice: null }
  if (!state.notice || !isTickEvent(event)) return state
  const elapsedTickCount = state.notice.elapsedTickCount + 1
  const isExpired = elapsedTickCount * MEASUREMENT_INTERVAL_MS >= NOTICE_DISPLAY_MS
  return { ...state, notice: isExpired ? null : { ...state.notice, elapsedTickCount } }
}

export function showNotice(state: CoachState, id: NoticeId): CoachState {
  return {
    ...state,
    notice: { id, shownAtMs: state.timeMs, elapsedTickCount: 0 },
    // A repeated request is answered again, unless the first answer is still being spoken.
    speech: state.speech.utterance ? state.speech : { ...state.speech, lastText: null },
  }
}
