import { expandRect, FULL_FRAME_RECT } from '../../geometry/rect'
import type { NormalizedPoint, NormalizedRect } from '../../geometry/types'
import { isFeaturelessFrame } from '../metrics/featureless-frame'
import { estimateImageShift } from '../metrics/image-shift'
import type { CoachEvent } from './coach-event'
import type { CoachState } from './coach-state'
import { selectSubject, selectViewpoint } from './selectors'

/** Added around the subject's box, so that the tracked region contains its outline. */
const REGION_MARGIN = 0.08
/** Time after an adjustment in which the frames still expand, which would measure as a shift. */
const ADJUSTMENT_LAG_MS = 400
/** Per measurement, as a fraction of the unzoomed frame. Hand tremor stays below it. */
const MIN_PAN_DISTANCE = 0.008

/** Follows the subject, or else the whole picture, from each measurement to the next. */
export function reduceTracking(state: CoachState, event: CoachEvent): CoachState {
  const { device, tracking, timeMs } = state
  const isIdle = state.session.status === 'idle'
  if (event.type !== 'frame_measured' || (isIdle && !state.scene.typeFilter)) return state
  const previous = device.metrics?.thumbnail
  const current = event.metrics.thumbnail
  if (previous?.width !== current.width) return state
  const lostState = { ...state, tracking: { ...tracking, lostAtMs: timeMs } }
  // Outside a session `lostAtMs` expires the scene type, so an adjustment does not set it.
  if (timeMs - device.adjustedAtMs < ADJUSTMENT_LAG_MS) return isIdle ? state : lostState

  const { scale } = selectViewpoint(state)
  const measureShift = (region: NormalizedRect): NormalizedPoint | null => {
    const shift = estimateImageShift(previous, current, region)
    return shift && { x: shift.x / scale.x, y: shift.y / scale.y }
  }
  const subject = selectSubject(state)
  const subjectShift = subject && measureShift(expandRect(subject.box, REGION_MARGIN))
  const isSubjectStill = subjectShift !== null && !isPan(subjectShift)
  const frameShift = isSubjectStill ? subjectShift : measureShift(FULL_FRAME_RECT)
  const shift = subjectShift ?? frameShift
  if (!shift) {
    // Featureless frames never correlate, so their mismatch does not set `replacedAtMs`.
    if (isFeaturelessFrame(event.metrics)) return lostState
    return { ...state, tracking: { ...lostState.tracking, replacedAtMs: timeMs } }
  }
  return {
    ...state,
    tracking: {
      ...tracking,
      offset: { x: tracking.offset.x + shift.x, y: tracking.offset.y + shift.y },
      pannedAtMs: frameShift && isPan(frameShift) ? timeMs : tracking.pannedAtMs,
      subjectMovedAtMs: subject && !isSubjectStill ? timeMs : tracking.subjectMovedAtMs,
    },
  }
}

function isPan({ x, y }: NormalizedPoint): boolean {
  return Math.hypot(x, y) >= MIN_PAN_DISTANCE
}
