import { MEASUREMENT_INTERVAL_MS } from '../limits'
import { evaluateClippingCues } from '../rules/exposure-clipping-rules'
import type { NoticeId } from '../tips/status-texts'
import { isTickEvent, type CoachEvent } from './coach-event'
import { INITIAL_COACH_STATE, type CoachState, type CoachTransition } from './coach-state'
import { CUE_DEBOUNCE_MS } from './guidance/timing'

const NOTICE_DISPLAY_MS = 8_000
/** A dismissed warning can return only after its condition has been absent for this long. */
const DISMISSAL_RESET_MS = 10_000

/** The two exposure checks that run outside a session. They use no quota and no network. */
export function reduceExposureWarning(state: CoachState, event: CoachEvent): CoachState {
  const { idleExposureWarning: warning, device, timeMs } = state
  if (state.session.status !== 'idle') {
    return { ...state, idleExposureWarning: INITIAL_COACH_STATE.idleExposureWarning }
  }
  if (event.type === 'banner_dismissed' && !state.notice) {
    return { ...state, idleExposureWarning: { ...warning, dismissedCueId: warning.cueId } }
  }
  if (event.type !== 'frame_measured') return state

  const cues = evaluateClippingCues({
    metrics: event.metrics,
    cameraState: device.cameraState,
    latchedCueIds: warning.measuredCueId ? [warning.measuredCueId] : [],
  })
  const measuredCueId =
    cues.map(({ id }) => id).find((id) => id === 'overexposure' || id === 'underexposure') ?? null
  const measuredSinceMs = measuredCueId === warning.measuredCueId ? warning.measuredSinceMs : timeMs
  const elapsedMs = timeMs - measuredSinceMs
  const isReset = measuredCueId !== warning.dismissedCueId && elapsedMs >= DISMISSAL_RESET_MS
  return {
    ...state,
    idleExposureWarning: {
      measuredCueId,
      measuredSinceMs,
      cueId: elapsedMs >= CUE_DEBOUNCE_MS ? measuredCueId : warning.cueId,
      dismissedCueId: isReset ? null : warning.dismissedCueId,
    },
  }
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
  // A user who has left the camera is no longer listening to it.
  const isSpoken = noticeId !== 'backgrounded' || state.device.isScreenReaderEnabled
  return {
    state: { ...state, notice: { id: noticeId, elapsedTickCount: 0 } },
    effects: isSpoken ? [{ type: 'speak_notice', noticeId }] : [],
  }
}
