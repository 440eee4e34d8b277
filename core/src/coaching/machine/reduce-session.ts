import { SESSION_DURATION_MS, type EndReason, type NoticeId } from '../limits'
import type { CoachEffect, CoachEvent } from './coach-event'
import { createSceneState, type CoachState, type CoachTransition } from './coach-state'
import { createGuidanceState } from './guidance/guidance-state'
import { showNotice } from './reduce-idle-banner'
import { selectViewpoint } from './selectors'

const START_TIMEOUT_MS = 2_500
const START_RETRY_DELAY_MS = 250
const MAX_START_ATTEMPT_COUNT = 3

export function reduceIdleSession(state: CoachState, event: CoachEvent): CoachTransition {
  const { session, timeMs } = state
  if (session.status !== 'idle') return { state }
  // The first `end_session` may have overtaken the start, which would leave the session charged.
  if (event.type === 'start_succeeded' && event.sessionId === session.abandonedSessionId) {
    const report = { sessionId: event.sessionId, endReason: 'failed', receivedTipCount: 0 } as const
    const effects: CoachEffect[] = [{ type: 'end_session', ...report }]
    return { state: { ...state, session: { status: 'idle' } }, effects }
  }
  if (event.type !== 'start_requested') return { state }
  if (!state.device.isOnline) return showNotice(state, 'offline')
  const start = { id: event.sessionId, startedAtMs: timeMs, attemptCount: 0, attemptAtMs: timeMs }
  return {
    state: {
      ...state,
      session: { status: 'starting', ...start },
      scene: createSceneState(selectViewpoint(state)),
      guidance: createGuidanceState(timeMs),
      notice: null,
    },
    effects: [{ type: 'stop_speech' }],
  }
}

export function reduceStartingSession(state: CoachState, event: CoachEvent): CoachTransition {
  const { session, timeMs } = state
  if (session.status !== 'starting') return { state }
  const { id, startedAtMs, attemptCount } = session
  if (event.type === 'start_succeeded' && event.sessionId === id) {
    const counts = { sentFrameCount: 0, receivedTipCount: 0, consecutiveFailureCount: 0 }
    const frames = { ...counts, frameSentAtMs: -Infinity, frameRequest: null }
    return { state: { ...state, session: { status: 'active', id, startedAtMs, ...frames } } }
  }
  if (event.type === 'start_failed' && event.sessionId === id) {
    const idleState: CoachState = { ...state, session: { status: 'idle' } }
    const { reason } = event
    if (reason === 'quota_exhausted') return { state: idleState, effects: [{ type: 'open_plans' }] }
    if (reason === 'rejected') return showNotice(idleState, 'start_rejected')
    const attemptAtMs = Math.min(session.attemptAtMs, timeMs + START_RETRY_DELAY_MS)
    return { state: { ...state, session: { ...session, attemptAtMs } } }
  }
  // The server may have counted a start whose reply never arrived; `failed` refunds it.
  if (event.type === 'end_requested') return endSession(state, 'failed')
  if (!state.device.isOnline) return endSession(state, 'failed', 'offline')
  if (timeMs < session.attemptAtMs) return { state }
  if (attemptCount >= MAX_START_ATTEMPT_COUNT) return endSession(state, 'failed', 'offline')
  const nextAttempt = { attemptCount: attemptCount + 1, attemptAtMs: timeMs + START_TIMEOUT_MS }
  return {
    state: { ...state, session: { ...session, ...nextAttempt } },
    effects: [{ type: 'start_session', sessionId: id }],
  }
}

export function reduceActiveSession(state: CoachState, event: CoachEvent): CoachTransition {
  const { session, timeMs } = state
  if (session.status !== 'active') return { state }
  const isExpired = timeMs - session.startedAtMs >= SESSION_DURATION_MS
  if (isExpired) return endSession(state, 'expired', 'expired')
  const endReason = event.type === 'end_requested' ? event.endReason : null
  if (endReason === 'failed') return endSession(state, 'failed', 'interrupted')
  // Stopping after a failed frame is refunded like a session that ran until it failed.
  const isAbandoned = endReason !== null && session.consecutiveFailureCount > 0
  if (session.receivedTipCount === 0 && (isAbandoned || !state.device.isOnline)) {
    return endSession(state, 'failed', 'failed_before_tip')
  }
  if (endReason === 'backgrounded') return endSession(state, endReason, 'backgrounded')
  return endReason ? endSession(state, endReason) : { state }
}

/** `failed` with no received tip asks the server for a refund. */
export function endSession(
  state: CoachState,
  endReason: EndReason,
  noticeId?: NoticeId
): CoachTransition {
  const { session, scene } = state
  if (session.status === 'idle') return { state }
  const isActive = session.status === 'active'
  const { frameRequest, receivedTipCount = 0 } = isActive ? session : {}
  const effects: CoachEffect[] = [{ type: 'stop_speech' }]
  if (frameRequest) effects.push({ type: 'abort_frame', requestId: frameRequest.id })
  effects.push({ type: 'end_session', sessionId: session.id, endReason, receivedTipCount })
  const lastSession = { id: session.id, endViewpoint: selectViewpoint(state) }
  const idleState: CoachState = {
    ...state,
    session: { status: 'idle', lastSession, abandonedSessionId: isActive ? undefined : session.id },
    scene: { ...scene, observation: null, subjectTrack: null },
  }
  const transition = noticeId ? showNotice(idleState, noticeId) : { state: idleState }
  return { ...transition, effects: [...effects, ...(transition.effects ?? [])] }
}
