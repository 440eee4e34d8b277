import type { EndReason } from '../limits'
import type { NoticeId } from '../tips/status-texts'
import type { CoachEffect } from './coach-effect'
import type { ActiveSession, CoachState, CoachTransition, StartingSession } from './coach-state'
import { showNotice } from './reduce-notice'
import { cancelSpeech } from './reduce-speech'
import { selectViewpoint } from './selectors'

export function endSession(
  state: CoachState,
  session: StartingSession | ActiveSession,
  endReason: EndReason,
  noticeId: NoticeId | null
): CoachTransition {
  const isActive = session.status === 'active'
  const { state: silentState, effects } = cancelSpeech(state)
  if (isActive && session.frameRequest) {
    effects.push({ type: 'abort_frame', requestId: session.frameRequest.id })
  }
  effects.push(createEndEffect(session.id, endReason, isActive ? session.receivedTipCount : 0))
  const idleState: CoachState = {
    ...silentState,
    session: {
      status: 'idle',
      lastSession: { id: session.id, endViewpoint: selectViewpoint(state) },
      abandonedSessionId: isActive ? null : session.id,
    },
    scene: { ...state.scene, observation: null, subjectTrack: null },
  }
  return { state: noticeId ? showNotice(idleState, noticeId) : idleState, effects }
}

/** Asks for a refund. The notice mentions it only once the server has granted it. */
export function failSessionBeforeTip(state: CoachState, session: ActiveSession): CoachTransition {
  return endSession(state, session, 'failed', 'failed_before_tip')
}

export function createEndEffect(
  sessionId: string,
  endReason: EndReason,
  receivedTipCount: number
): CoachEffect {
  return { type: 'end_session', sessionId, endReason, receivedTipCount }
}
