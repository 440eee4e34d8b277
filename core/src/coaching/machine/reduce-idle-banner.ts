import { MEASUREMENT_INTERVAL_MS, type NoticeId } from '../limits'
import { evaluateClippingCues } from '../rules/exposure-clipping-rules'
import { isTickEvent, type CoachEvent } from './coach-event'
import type { CoachState, CoachTransition } from './coach-state'
import { CUE_DEBOUNCE_MS } from './guidance/timing'

const NOTICE_DISPLAY_MS = 8_000
/** A dismissed warning can return only after its condition has been absent for this long. */
const DISMISSAL_RESET_MS = 10_000

/** The two exposure checks that run outside a session. They use no quota and no network. */
export function reduceExposureWarning(state: CoachState, event: CoachEvent): CoachState {
  const { idleExposureWarning: warning, device, timeMs } = state
  if (state.session.status !== 'idle') return { ...state, idleExposureWarning: null }
  if (event.type === 'banner_dismissed' && warning && !state.notice) {
    return { ...state, idleExposureWarning: { ...warning, dismissedCueId: warning.cueId } }
  }
  if (event.type !== 'frame_measured') return state

  const cues = evaluateClippingCues({
    metrics: event.metrics,
    cameraState: device.cameraState,
    latchedCueIds: warning?.measuredCueId ? [warning.measuredCueId] : [],
  })
  const id = cues.at(0)?.id
  const measuredCueId = id === 'overexposure' || id === 'underexposure' ? id : undefined
  const isUnchanged = warning && measuredCueId === warning.measuredCueId
  const measuredSinceMs = isUnchanged ? warning.measuredSinceMs : timeMs
  const next: typeof warning = { ...warning, measuredCueId, measuredSinceMs }
  const elapsedMs = timeMs - measuredSinceMs
  if (elapsedMs >= CUE_DEBOUNCE_MS) next.cueId = measuredCueId
  if (elapsedMs >= DISMISSAL_RESET_MS && id !== next.dismissedCueId) delete next.dismissedCueId
  return { ...state, idleExposureWarning: next }
}

export function reduceNotice(state: CoachState, event: CoachEvent): CoachState | CoachTransition {
  const { session, notice } = state
  if (session.status !== 'idle') return state
  if (event.type === 'tip_requested') return showNotice(state, 'no_session')
  if (event.type === 'session_refunded' && notice?.id === 'failed_before_tip') {
    return session.lastSession?.id === event.sessionId ? showNotice(state, 'refunded') : state
  }
  if (event.type === 'banner_dismissed') return { ...state, notice: null }
  if (!notice || !isTickEvent(event)) return state
  const elapsedTickCount = notice.elapsedTickCount + 1
  const isExpired = elapsedTickCount * MEASUREMENT_INTERVAL_MS >= NOTICE_DISPLAY_MS
  return { ...state, notice: isExpired ? null : { ...notice, elapsedTickCount } }
}

export function showNotice(state: CoachState, noticeId: NoticeId): CoachTransition {
  // `backgrounded` occurs after Camera has closed, so only a screen reader announces it.
  const isSpoken = noticeId !== 'backgrounded' || state.device.isScreenReaderEnabled
  return {
    state: { ...state, notice: { id: noticeId, elapsedTickCount: 0 } },
    effects: isSpoken ? [{ type: 'speak_notice', noticeId }] : [],
  }
}
