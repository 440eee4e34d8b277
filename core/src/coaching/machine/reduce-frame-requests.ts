import { FRAME_TIMEOUT_MS, MAX_UNDELIVERED_TIP_COUNT, MIN_FRAME_INTERVAL_MS } from '../limits'
import type { CoachEffect, CoachEvent } from './coach-event'
import type { CoachState, CoachTransition } from './coach-state'
import { isAdjusting } from './guidance/cue-progress'
import { applyReply, isSceneObserved } from './reduce-scene'
import { endSession } from './reduce-session'
import { selectViewpoint } from './selectors'
import { isSameView } from './tracking/viewpoint'

/** Longest time for which a frame that is due waits for the user to finish a correction. */
const MAX_FRAME_DELAY_MS = 2_000
/** Time after an instruction or progress in which the user is expected to act. */
const RESPONSE_WINDOW_MS = 2_500

/** Handles the reply, failure or timeout of the one frame in flight. */
export function reduceFrameResult(state: CoachState, event: CoachEvent): CoachTransition {
  if (state.session.status !== 'active' || !state.session.frameRequest) return { state }
  const { id: requestId, viewpoint } = state.session.frameRequest
  const session = { ...state.session, frameRequest: null }
  const isTimedOut = state.timeMs - session.frameSentAtMs >= FRAME_TIMEOUT_MS
  const result = !isTimedOut && 'requestId' in event && event.requestId === requestId ? event : null
  if (!result && !isTimedOut) return { state }

  if (result?.type === 'frame_succeeded') {
    const isInView = isSameView(viewpoint, selectViewpoint(state))
    session.consecutiveFailureCount = 0
    session.receivedTipCount += isInView ? 1 : 0
    const scene = isInView ? applyReply(state, result.response, viewpoint) : state.scene
    return { state: { ...state, session, scene } }
  }
  if (result?.reason === 'session_closed') return endSession(state, 'failed', 'interrupted')
  // A session is not refundable once `receivedTipCount` > 0, so it continues with on-device cues.
  if (session.receivedTipCount === 0 && session.sentFrameCount >= MAX_UNDELIVERED_TIP_COUNT) {
    return endSession(state, 'failed', 'failed_before_tip')
  }
  session.consecutiveFailureCount += 1
  const effects: CoachEffect[] = isTimedOut ? [{ type: 'abort_frame', requestId }] : []
  return { state: { ...state, session }, effects }
}

/** Sends the next frame as soon as none is in flight and the interval allows. */
export function reduceFrameRequest(state: CoachState, event: CoachEvent): CoachTransition {
  const { session, device, timeMs } = state
  // `tracking.offset` updates only at a measurement, so no frame is sent on `motion_changed`.
  if (session.status !== 'active' || event.type === 'motion_changed') return { state }
  // A lens that is still opening has no frame, which must not count as a connection failure.
  const isLensOpening = device.metrics === null && session.receivedTipCount > 0
  const isDue = timeMs - session.frameSentAtMs >= MIN_FRAME_INTERVAL_MS + getFrameDelayMs(state)
  if (session.frameRequest || !isDue || isLensOpening || !device.isOnline) return { state }

  const requestId = state.lastRequestId + 1
  const frameRequest = { id: requestId, viewpoint: selectViewpoint(state) }
  const frames = { frameRequest, frameSentAtMs: timeMs, sentFrameCount: session.sentFrameCount + 1 }
  return {
    state: { ...state, lastRequestId: requestId, session: { ...session, ...frames } },
    effects: [{ type: 'send_frame', sessionId: session.id, requestId }],
  }
}

/** A frame sent just before a correction ends would delay the frame that shows its result. */
function getFrameDelayMs({ guidance: { stage }, scene, device, timeMs }: CoachState): number {
  const isCorrectionExpected =
    stage.type === 'cue' && stage.cue.correction
      ? stage.clearedAtMs === null && timeMs - stage.progress.atMs < RESPONSE_WINDOW_MS
      : isAdjusting({ ...device, timeMs })
  return isCorrectionExpected && isSceneObserved(scene) ? MAX_FRAME_DELAY_MS : 0
}
