import type { ErrorScale } from '../../cues/cue-policy'
import type { CoachState } from '../coach-state'
import type { CueStep } from './guidance-state'

/** Progress after a shorter pause belongs to the same movement, and keeps its phrase. */
const MOVEMENT_PAUSE_MS = 600

/** Progress of a cue that has no control, read from the change of its `errorMagnitude`. */
export function trackErrorProgress(
  { timeMs, scene }: CoachState,
  step: CueStep,
  { minChange, maxNearError }: ErrorScale
): CueStep {
  const { errorMagnitude, guide } = step.cue
  const observedAtMs = scene.observation?.viewpoint.timeMs ?? null
  const rebasedStep = { ...step, acknowledgedErrorMagnitude: errorMagnitude, observedAtMs }
  // A reply replaces the tracked box, and the difference is not the user's doing.
  if (guide?.type === 'aim' && observedAtMs !== step.observedAtMs) return rebasedStep
  const improvement = step.acknowledgedErrorMagnitude - errorMagnitude
  if (Math.abs(improvement) < minChange) return step

  const movedStep = { ...rebasedStep, progressAtMs: timeMs }
  if (improvement < 0) return { ...movedStep, phraseKey: 'wrongDirection' }
  if (errorMagnitude > maxNearError) return { ...movedStep, phraseKey: 'continuing' }
  const wasNear = step.phraseKey === 'improving' || step.phraseKey === 'finishing'
  if (wasNear && timeMs - step.progressAtMs < MOVEMENT_PAUSE_MS) return movedStep
  return { ...movedStep, phraseKey: step.phraseKey === 'improving' ? 'finishing' : 'improving' }
}
