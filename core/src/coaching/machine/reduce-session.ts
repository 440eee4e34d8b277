import { SESSION_DURATION_MS, type EndReason } from '../limits'
import type { NoticeId } from '../tips/status-texts'
import type { CoachEffect, CoachEvent, StartFailureReason } from './coach-event'
import {
  createSceneState,
  INITIAL_COACH_STATE,
  type ActiveSession,
  type CoachState,
  type CoachTransition,
  type IdleSession,
  type StartingSession,
} from './coach-state'
import { createGuidanceState } from './guidance/guidance-state'
import { showNotice } from './reduce-idle-banner'
import { selectViewpoint } from './selectors'

const START_TIMEOUT_MS = 2_500
const START_RETRY_DELAY_MS = 250
const MAX_START_ATTEMPT_COUNT = 3

export function reduceSession(state: CoachState, event: CoachEvent): CoachTransition {
  switch (state.session.status) {
    case 'idle':
      return reduceIdleSession(state, state.session, event)
    case 'starting':
      return reduceStartingSession(state, state.session, event)
    case 'active':
      return reduceActiveSession(state, state.session, event)
  }
}

/** `failed` with no received tip asks the server for a refund. */
export function endSession(
  state: CoachState,
  session: StartingSession | ActiveSession,
  endReason: EndReason,
  noticeId: NoticeId | null
): CoachTransition {
  const isActive = session.status === 'active'
  const effects: CoachEffect[] = [{ type: 'stop_speech' }]
  if (isActive && session.frameRequest) {
    effects.push({ type: 'abort_frame', requestId: session.frameRequest.id })
  }
  const receivedTipCount = isActive ? session.receivedTipCount : 0
  effects.push({ type: 'end_session', sessionId: session.id, endReason, receivedTipCount })
  const idleState: CoachState = {
    ...state,
    session: {
      status: 'idle',
      lastSession: { id: session.id, endViewpoint: selectViewpoint(state) },
      abandonedSessionId: isActive ? null : session.id,
    },
    scene: { ...state.scene, observation: null, subjectTrack: null },
  }
  if (!noticeId) return { state: idleState, effects }
  const notice = showNotice(idleState, noticeId)
  return { state: notice.state, effects: [...effects, ...notice.effects] }
}

function reduceIdleSession(
  state: CoachState,
  session: IdleSession,
  event: CoachEvent
): CoachTransition {
  // The first `end_session` may have overtaken the start, which would leave the session charged.
  if (event.type === 'start_succeeded' && event.sessionId === session.abandonedSessionId) {
    return {
      state: { ...state, session: INITIAL_COACH_STATE.session },
      effects: [
        {
          type: 'end_session',
          sessionId: event.sessionId,
          endReason: 'failed',
          receivedTipCount: 0,
        },
      ],
    }
  }
  if (event.type !== 'start_requested') return { state, effects: [] }
  if (!state.device.isOnline) return showNotice(state, 'offline')

  return {
    state: {
      ...state,
      session: {
        status: 'starting',
        id: event.sessionId,
        startedAtMs: state.timeMs,
        attemptCount: 1,
        retryAtMs: state.timeMs + START_TIMEOUT_MS,
      },
      scene: createSceneState(selectViewpoint(state)),
      guidance: createGuidanceState(state.timeMs),
      notice: null,
    },
    effects: [{ type: 'stop_speech' }, { type: 'start_session', sessionId: event.sessionId }],
  }
}

function reduceStartingSession(
  state: CoachState,
  session: StartingSession,
  event: CoachEvent
): CoachTransition {
  if (event.type === 'start_succeeded' && event.sessionId === session.id) {
    return { state: { ...state, session: createActiveSession(session) }, effects: [] }
  }
  if (event.type === 'start_failed' && event.sessionId === session.id) {
    return applyStartFailure(state, session, event.reason)
  }
  // The server may have counted a start whose reply never arrived; `failed` refunds it.
  if (event.type === 'end_requested') return endSession(state, session, 'failed', null)
  if (!state.device.isOnline) return endSession(state, session, 'failed', 'offline')
  if (state.timeMs < session.retryAtMs) return { state, effects: [] }
  if (session.attemptCount >= MAX_START_ATTEMPT_COUNT) {
    return endSession(state, session, 'failed', 'offline')
  }
  const attemptCount = session.attemptCount + 1
  const retryAtMs = state.timeMs + START_TIMEOUT_MS
  return {
    state: { ...state, session: { ...session, attemptCount, retryAtMs } },
    effects: [{ type: 'start_session', sessionId: session.id }],
  }
}

function applyStartFailure(
  state: CoachState,
  session: StartingSession,
  reason: StartFailureReason
): CoachTransition {
  const idleState = { ...state, session: INITIAL_COACH_STATE.session }
  if (reason === 'quota_exhausted') return { state: idleState, effects: [{ type: 'open_plans' }] }
  if (reason === 'rejected') return showNotice(idleState, 'start_rejected')
  const retryAtMs = Math.min(session.retryAtMs, state.timeMs + START_RETRY_DELAY_MS)
  return { state: { ...state, session: { ...session, retryAtMs } }, effects: [] }
}

function reduceActiveSession(
  state: CoachState,
  session: ActiveSession,
  event: CoachEvent
): CoachTransition {
  if (state.timeMs - session.startedAtMs >= SESSION_DURATION_MS) {
    return endSession(state, session, 'expired', 'expired')
  }
  if (event.type === 'end_requested' && event.endReason === 'failed') {
    return endSession(state, session, 'failed', null)
  }
  const hasNoTip = session.receivedTipCount === 0
  // Stopping after a failed frame is refunded like a session that ran until it failed.
  const isAbandoned = event.type === 'end_requested' && session.consecutiveFailureCount > 0
  if (hasNoTip && (isAbandoned || !state.device.isOnline)) {
    return endSession(state, session, 'failed', 'failed_before_tip')
  }
  if (event.type !== 'end_requested') return { state, effects: [] }
  const { endReason } = event
  return endSession(state, session, endReason, endReason === 'backgrounded' ? endReason : null)
}

function createActiveSession({ id, startedAtMs }: StartingSession): ActiveSession {
  return {
    status: 'active',
    id,
    startedAtMs,
    sentFrameCount: 0,
    receivedTipCount: 0,
    consecutiveFailureCount: 0,
    frameSentAtMs: -Infinity,
    frameRequest: null,
  }
}
