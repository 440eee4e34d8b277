import {
  containsPoint,
  createCenteredRect,
  expandRect,
  FULL_FRAME_RECT,
  getRectCenter,
} from '../../geometry/rect'
import type { Correction } from '../cue'
import type { Subject } from '../scene-analysis'
import type { CueContext } from './cue-context'

const DEFAULT_TARGET_BOX = createCenteredRect(getRectCenter(FULL_FRAME_RECT), 0.3, 0.3)
const TAP_TOLERANCE = 0.05

export function createFocusCorrection(subject: Subject | null): Correction {
  const targetBox = subject?.focusBox ?? DEFAULT_TARGET_BOX
  return { control: 'focus', focusPoint: getRectCenter(targetBox), targetBox }
}

/** Whether the focus and metering point is on the subject. Without a subject, any point counts. */
export function isSubjectTapped(
  { subject, cameraState: { focusPoint } }: CueContext,
  region: 'focusBox' | 'box' = 'focusBox'
): boolean {
  const box = subject?.[region] ?? FULL_FRAME_RECT
  return focusPoint !== null && containsPoint(expandRect(box, TAP_TOLERANCE), focusPoint)
}
