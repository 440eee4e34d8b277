import { evaluateClippingCues } from '../rules/exposure-clipping-rules'
import type { CoachEvent } from './coach-event'
import { INITIAL_COACH_STATE, type CoachState } from './coach-state'
import { CUE_HOLD_MS } from './timing'

/** A dismissed advisory can return only after its condition has been absent for this long. */
const REARM_DELAY_MS = 10_000

/** The two exposure checks that run outside a session. They use no quota and no network. */
export function reduceAdvisory(state: CoachState, event: CoachEvent): CoachState {
  const { advisory, device, timeMs } = state
  if (state.session.status !== 'idle') return { ...state, advisory: INITIAL_COACH_STATE.advisory }
  if (event.type === 'banner_dismissed' && !state.notice) {
    return { ...state, advisory: { ...advisory, dismissedCueId: advisory.cueId } }
  }
  if (event.type !== 'frame_measured') return state

  const cues = evaluateClippingCues({
    metrics: event.metrics,
    cameraState: device.cameraState,
    latchedCueIds: advisory.measuredCueId ? [advisory.measuredCueId] : [],
  })
  const measuredCueId =
    cues.map(({ id }) => id).find((id) => id === 'overexposure' || id === 'underexposure') ?? null
  const measuredSinceMs =
    measuredCueId === advisory.measuredCueId ? advisory.measuredSinceMs : timeMs
  const heldMs = timeMs - measuredSinceMs
  const isRearmed = measuredCueId !== advisory.dismissedCueId && heldMs >= REARM_DELAY_MS
  return {
    ...state,
    advisory: {
      measuredCueId,
      measuredSinceMs,
      cueId: heldMs >= CUE_HOLD_MS ? measuredCueId : advisory.cueId,
      dismissedCueId: isRearmed ? null : advisory.dismissedCueId,
    },
  }
}
