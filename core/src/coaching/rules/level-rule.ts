import type { Cue } from '../cue'
import type { Horizon, SceneType } from '../scene-analysis'
import { type CueContext, selectThreshold } from './cue-context'

const MAX_ROLL_DEGREES = { entry: 3, exit: 1.5 }
/** Entry thresholds by scene type. Roll is more visible against a horizon than on a table. */
const ENTRY_ROLL_DEGREES_BY_SCENE_TYPE: Partial<Record<SceneType, number>> = {
  landscape: 2.5,
  food: 5,
}
/** The entry threshold without a sensor. A shore or a tree line can slope this much when level. */
const MAX_HORIZON_SLOPE_DEGREES = 4
/** A larger roll is deliberate, or the phone is being turned on its side. */
const MAX_ACCIDENTAL_ROLL_DEGREES = 30
/** Roll is undefined beyond this `pitchDegrees`. */
const MAX_PITCH_DEGREES = 50
/** Below this the line may be a hillside or a receding shore. */
const MIN_HORIZON_CONFIDENCE = 0.8

export function evaluateLevelCues(context: CueContext): Cue[] {
  const rollDegrees = measureRollDegrees(context)
  if (rollDegrees === null) return []
  const id = rollDegrees > 0 ? 'rotate_left' : 'rotate_right'
  const errorMagnitude = Math.abs(rollDegrees)
  const entryDegrees = context.motion
    ? (ENTRY_ROLL_DEGREES_BY_SCENE_TYPE[context.sceneType ?? 'other'] ?? MAX_ROLL_DEGREES.entry)
    : MAX_HORIZON_SLOPE_DEGREES
  const isRaised =
    selectThreshold(context.latchedCueIds, id) === 'exit'
      ? errorMagnitude > MAX_ROLL_DEGREES.exit
      : errorMagnitude > entryDegrees && errorMagnitude < MAX_ACCIDENTAL_ROLL_DEGREES
  if (!isRaised) return []
  return [{ id, errorMagnitude, correction: null, guide: { type: 'level', rollDegrees } }]
}

/**
 * Positive when the phone's right side is low. On either lens the horizon stays level in the
 * world, so it turns against the phone in the frame.
 */
export function measureRollDegrees(context: CueContext): number | null {
  const { motion } = context
  if (motion) return Math.abs(motion.pitchDegrees) > MAX_PITCH_DEGREES ? null : motion.rollDegrees
  const horizon = findHorizon(context)
  return horizon && -horizon.angleDegrees
}

export function findHorizon({ sceneAnalysis }: CueContext): Horizon | null {
  const horizon = sceneAnalysis?.horizon
  return horizon && horizon.confidence >= MIN_HORIZON_CONFIDENCE ? horizon : null
}
