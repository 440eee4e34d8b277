import { createCenteredRect, getRectCenter } from '../../geometry/rect'
import type { Cue } from '../cue'
import type { CueContext } from './cue-context'

export function evaluateFocusCues({
  metrics,
  subject,
  cameraState,
  raisedCueIds,
}: CueContext): Cue[] {
  const threshold = raisedCueIds.includes('subject_defocus') ? 0.36 : 0.33
  if (metrics.sharpness === null || metrics.sharpness >= threshold) return []
  if (!cameraState.capabilities.supportsFocusPoint) return []
  const targetBox = subject?.focusBox ?? createCenteredRect({ x: 0.5, y: 0.5 }, 0.3, 0.3)
  return [
    {
      id: 'subject_defocus',
      errorMagnitude: 0.36 - metrics.sharpness,
      correction: { control: 'focus', focusPoint: getRectCenter(targetBox), targetBox },
    },
  ]
}
