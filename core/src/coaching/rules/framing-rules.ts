import { getRectCenter } from '../../geometry/rect'
import type { Cue, CueId, FramingGuide } from '../cue'
import type { CueContext } from './cue-context'
import { selectThreshold } from './hysteresis'
import {
  measureSubjectPlacement,
  type AxisPlacement,
  type SubjectPlacement,
} from './subject-placement'
import { isAimedAt, isZoomed } from './zoom-targets'

/** Distance to the target, as a fraction of the frame. */
const MIN_SHIFT = { entry: 0.08, exit: 0.045 }
const MINOR_SHIFT_RATIO = 1.5

/** Says which way to move or tilt the phone. A mirrored preview moves as an unmirrored one does. */
export function evaluateFramingCues(context: CueContext): Cue[] {
  const isTappedRegion = context.subjectExtent === null
  const placement =
    isTappedRegion || isAimedAt(context.subject) ? measureSubjectPlacement(context) : null
  if (!placement) return []
  // While the lens is zoomed, `zoom_out` does the same without walking.
  if (placement.isOversized && !isZoomed(context.cameraState, 'entry')) {
    return [{ id: 'move_back', errorMagnitude: 1, correction: null, guide: { type: 'distance' } }]
  }
  return createAimCues(context, placement)
}

/** One cue for each faulty axis. They share a guide, so that following it corrects both. */
function createAimCues(context: CueContext, { box, x, y }: SubjectPlacement): Cue[] {
  // The subject moves against the phone.
  const horizontalCue = createAimCue(context, x.shift > 0 ? 'move_left' : 'move_right', x)
  const verticalCue = createAimCue(context, y.shift > 0 ? 'tilt_up' : 'tilt_down', y)
  const subjectPoint = getRectCenter(box)
  const targetPoint = {
    x: subjectPoint.x + (horizontalCue ? x.shift : 0),
    y: subjectPoint.y + (verticalCue ? y.shift : 0),
  }
  const guide: FramingGuide = { type: 'aim', subjectPoint, targetPoint }
  // Only one gets a step and the horizontal one has priority, so it yields to a larger fault.
  const isHorizontalMinor =
    verticalCue !== null &&
    Math.abs(y.shift) > MINOR_SHIFT_RATIO * Math.abs(x.shift) &&
    !context.latchedCueIds.some((id) => id === horizontalCue?.id)
  return [isHorizontalMinor ? null : horizontalCue, verticalCue].flatMap((cue) =>
    cue ? [{ ...cue, guide }] : []
  )
}

function createAimCue(
  { latchedCueIds }: CueContext,
  id: CueId,
  { shift, isFaulty, isCutOff }: AxisPlacement
): Cue | null {
  const threshold = selectThreshold(latchedCueIds, id)
  const errorMagnitude = Math.abs(shift)
  if (errorMagnitude < MIN_SHIFT[threshold] || (threshold === 'entry' && !isFaulty)) return null
  return { id, errorMagnitude, correction: null, isSubjectCutOff: isCutOff }
}
