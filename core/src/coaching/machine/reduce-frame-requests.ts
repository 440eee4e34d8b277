import { FRAME_TIMEOUT_MS, MAX_UNDELIVERED_TIP_COUNT, MIN_FRAME_INTERVAL_MS } from '../limits'
import type { CoachEvent, FrameReply } from './coach-event'
import type { ActiveSession, CoachState, CoachTransition } from './coach-state'
import { isAdjusting } from './guidance/cue-progress'
import { applyReply } from './reduce-scene'
import { endSession } from './reduce-session'
import { selectViewpoint } from './selectors'
import { isSameView, type Viewpoint } from './tracking/viewpoint'

/** Longest time for which a frame that is due waits for the user to finish a correction. */
const MAX_FRAME_DELAY_MS = 2_000
/** Time after an instruction or progress in which the user is expected to act. */
const RESPONSE_WINDOW_MS = 2_500

/** Keeps at most one frame in flight, and sends the next as soon as the interval allows. */
export function reduceFrameRequests(state: CoachState, event: CoachEvent): CoachTransition {
  const { session } = state
  // A frame that is sent between two measurements would be ahead of the tracked offset.
  if (session.status !== 'active' || event.type === 'motion_changed') return { state, effects: [] }
  const request = session.frameRequest
  if (!request) return sendFrameIfDue(state, session)

  const releasedSession = { ...session, frameRequest: null }
  if (state.timeMs - session.frameSentAtMs >= FRAME_TIMEOUT_MS) {
    const transition = applyFailure(state, releasedSession)
    transition.effects.unshift({ type: 'abort_frame', requestId: request.id })
    return transition
  }
  if (event.type === 'frame_succeeded' && event.requestId === request.id) {
    return applySuccess(state, releasedSession, event.response, request.viewpoint)
  }
  if (event.type === 'frame_failed' && event.requestId === request.id) {
    return event.reason === 'session_closed'
      ? endSession(state, releasedSession, 'failed', 'interrupted')
      : applyFailure(state, releasedSession)
  }
  return { state, effects: [] }
}

function applySuccess(
  state: CoachState,
  session: ActiveSession,
  response: FrameReply,
  viewpoint: Viewpoint
): CoachTransition {
  const connectedSession = { ...session, consecutiveFailureCount: 0 }
  if (!isSameView(viewpoint, selectViewpoint(state))) return sendFrameIfDue(state, connectedSession)
  return sendFrameIfDue(
    { ...state, scene: applyReply(state.scene, response, viewpoint) },
    { ...connectedSession, receivedTipCount: session.receivedTipCount + 1 }
  )
}

/** After the first tip the session is paid for, so it continues on the device's own cues. */
function applyFailure(state: CoachState, session: ActiveSession): CoachTransition {
  const consecutiveFailureCount = session.consecutiveFailureCount + 1
  if (session.receivedTipCount === 0 && session.sentFrameCount >= MAX_UNDELIVERED_TIP_COUNT) {
    return endSession(state, session, 'failed', 'failed_before_tip')
  }
  return sendFrameIfDue(state, { ...session, consecutiveFailureCount })
}

/**
 * A frame sent just before a correction ends would delay the frame that shows its result by up
 * to `MIN_FRAME_INTERVAL_MS`.
 */
function getFrameIntervalMs({ guidance: { stage }, scene, device, timeMs }: CoachState): number {
  const isCorrectionExpected =
    stage.type === 'cue'
      ? stage.cue.correction !== null &&
        stage.clearedAtMs === null &&
        timeMs - stage.progress.atMs < RESPONSE_WINDOW_MS
      : isAdjusting({ ...device, timeMs })
  const hasSceneReply = (scene.observation?.viewpoint.timeMs ?? -Infinity) >= scene.start.timeMs
  return MIN_FRAME_INTERVAL_MS + (hasSceneReply && isCorrectionExpected ? MAX_FRAME_DELAY_MS : 0)
}

function sendFrameIfDue(state: CoachState, session: ActiveSession): CoachTransition {
  // A lens that is still opening has no frame, which must not count as a connection failure.
  const isLensOpening = state.device.metrics === null && session.receivedTipCount > 0
  const isDue = state.timeMs - session.frameSentAtMs >= getFrameIntervalMs(state)
  if (!isDue || isLensOpening || !state.device.isOnline) {
    return { state: { ...state, session }, effects: [] }
  }
  const requestId = state.lastRequestId + 1
  const frameRequest = { id: requestId, viewpoint: selectViewpoint(state) }
  return {
    state: {
      ...state,
      lastRequestId: requestId,
      session: {
        ...session,
        sentFrameCount: session.sentFrameCount + 1,
        frameSentAtMs: state.timeMs,
        frameRequest,
      },
    },
    effects: [{ type: 'send_frame', sessionId: session.id, requestId }],
  }
}
