import type { CoachEffect, CoachEvent } from './coach-event'
import type { CoachState, CoachTransition } from './coach-state'
import { reduceDevice } from './reduce-device'
import { reduceFrameRequest, reduceFrameResult } from './reduce-frame-requests'
import { reduceAutoCorrection, reduceGuidance } from './reduce-guidance'
import { reduceExposureWarning, reduceNotice } from './reduce-idle-banner'
import { reduceScene } from './reduce-scene'
import { reduceActiveSession, reduceIdleSession, reduceStartingSession } from './reduce-session'
import { reduceTracking } from './reduce-tracking'

type Reducer = (state: CoachState, event: CoachEvent) => CoachState | CoachTransition

/** Each reducer sees the state that the ones above it produced for the same event. */
const REDUCERS: readonly Reducer[] = [
  reduceTracking,
  reduceDevice,
  reduceScene,
  reduceExposureWarning,
  reduceNotice,
  reduceIdleSession,
  reduceStartingSession,
  reduceActiveSession,
  reduceFrameResult,
  reduceGuidance,
  reduceFrameRequest,
  reduceAutoCorrection,
]

/** The whole coach as a pure function. It has no timers: every event advances its clock. */
export function reduceCoachState(
  previousState: CoachState,
  event: CoachEvent
): Required<CoachTransition> {
  let state = { ...previousState, timeMs: Math.max(previousState.timeMs, event.timeMs) }
  const effects: CoachEffect[] = []
  for (const reduce of REDUCERS) {
    const result = reduce(state, event)
    state = 'state' in result ? result.state : result
    if ('effects' in result) effects.push(...(result.effects ?? []))
  }
  return { state, effects }
}
