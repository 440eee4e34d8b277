import type { Cue, CueId } from '../cue'
import { type CueContext, selectThreshold } from './cue-context'
import { isZoomed } from './framed-subject'
import { measureSubjectPlacement, type AxisPlacement } from './subject-placement'

/** Distance to the target, as a fraction of the frame. */
const MIN_SHIFT = { entry: 0.06, exit: 0.045 }

/** Says which way to move or tilt the phone. A mirrored preview moves as an unmirrored one does. */
export function evaluateFramingCues(context: CueContext): Cue[] {
  const placement = measureSubjectPlacement(context)
  if (!placement) return []
  const { anchorPoint, x, y } = placement
  if (x.fault === 'oversized' || y.fault === 'oversized') {
    // While the lens is zoomed, `zoom_out` replaces `move_back`.
    if (isZoomed(context.cameraState, 'entry')) return []
    return [{ id: 'move_back', errorMagnitude: 1, correction: null, guide: { type: 'distance' } }]
  }

  // The phone moves in the direction opposite to the subject's `shift`.
  const horizontalCue = createAimCue(context, x.shift > 0 ? 'move_left' : 'move_right', x)
  const verticalCue = createAimCue(context, y.shift > 0 ? 'tilt_up' : 'tilt_down', y)
  const cues = (
    isMoreSevere(y, x) ? [verticalCue, horizontalCue] : [horizontalCue, verticalCue]
  ).filter((cue) => cue !== null)
  const cue = cues.find(({ id }) => context.latchedCueIds.includes(id)) ?? cues.at(0)
  // The text names one axis and the guide shows both, so that following it corrects both.
  const targetPoint = {
    x: anchorPoint.x + (horizontalCue ? x.shift : 0),
    y: anchorPoint.y + (verticalCue ? y.shift : 0),
  }
  return cue ? [{ ...cue, guide: { type: 'aim', subjectPoint: anchorPoint, targetPoint } }] : []
}

function createAimCue(
  { latchedCueIds }: CueContext,
  id: CueId,
  { shift, fault, isCutOff }: AxisPlacement
): Cue | null {
  const threshold = selectThreshold(latchedCueIds, id)
  const errorMagnitude = Math.abs(shift)
  if (errorMagnitude < MIN_SHIFT[threshold] || (threshold === 'entry' && !fault)) return null
  return { id, errorMagnitude, correction: null, isSubjectCutOff: isCutOff }
}

function isMoreSevere(first: AxisPlacement, second: AxisPlacement): boolean {
  if (first.fault !== second.fault) return first.fault === 'head_cut'
  return first.freeSpace > second.freeSpace
}
