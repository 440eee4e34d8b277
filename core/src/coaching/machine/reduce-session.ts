import { SESSION_DURATION_MS } from '../limits'
import type { CoachEvent, StartFailureReason } from './coach-event'
import {
  INITIAL_COACH_STATE,
  type ActiveSession,
  type CoachState,
  type CoachTransition,
  type IdleSession,
  type StartingSession,
} from './coach-state'
import { createEndEffect, endSession, failSessionBeforeTip } from './end-session'
import { createGuidanceState } from './guidance/guidance-state'
import { showNotice } from './reduce-notice'
import { cancelSpeech } from './reduce-speech'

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

function reduceIdleSession(
  state: CoachState,
  session: IdleSession,
  event: CoachEvent
): CoachTransition {
  // The first `end_session` may have overtaken the start, which would leave the session charged.
  if (event.type === 'start_succeeded' && event.sessionId === session.abandonedSessionId) {
    return {
      state: { ...state, session: INITIAL_COACH_STATE.session },
      effects: [createEndEffect(event.sessionId, 'failed', 0)],
    }
  }
  if (event.type !== 'start_requested') return { state, effects: [] }
  if (!state.device.isOnline) return { state: showNotice(state, 'offline'), effects: [] }

  const { state: silentState, effects } = cancelSpeech(state)
  return {
    state: {
      ...silentState,
      session: {
        status: 'starting',
        id: event.sessionId,
        startedAtMs: state.timeMs,
        attemptCount: 1,
        retryAtMs: state.timeMs + START_TIMEOUT_MS,
      },
      scene: INITIAL_COACH_STATE.scene,
      guidance: createGuidanceState(state.timeMs),
      notice: null,
    },
    effects: [...effects, { type: 'start_session', sessionId: event.sessionId }],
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
  if (reason === 'rejected') return { state: showNotice(idleState, 'start_rejected'), effects: [] }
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
  // A user who gives up on a failing session is refunded as if it had run until it failed.
  const isAbandoned = event.type === 'end_requested' && session.consecutiveFailureCount > 0
  if (hasNoTip && (isAbandoned || !state.device.isOnline)) {
    return failSessionBeforeTip(state, session)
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
