import { containsPoint, getRectCenter } from '../../geometry/rect'
import { CUE_POLICIES, type Cue, type CueId } from '../cue'
import { isPosing, measureLargestGap } from '../metrics/subject-layout'
import { isPetLabel, isWideSceneType, type Face } from '../scene-analysis'
import { findKeypoint, listSubjectFaces } from './body-geometry'
import { type CueContext, selectThreshold, type Threshold } from './cue-context'

type Limit = Record<Threshold, number>

/**
 * Below `minConfidence` a face is often the back of a head; below `minHeight` it is too far to
 * hear.
 */
const POSE_FACE_LIMITS = { minConfidence: 0.6, minHeight: 0.075 }
/** The face mesh underestimates: a head that is turned 30° measures 21° or more. */
const MAX_YAW_DEGREES: Limit = { entry: 20, exit: 14 }
const MAX_GROUP_YAW_DEGREES: Limit = { entry: 30, exit: 22 }
const MAX_PITCH_DEGREES: Limit = { entry: 19, exit: 12 }
/** As a fraction of the frame's height. The pitch of a smaller face is noise. */
const MIN_FACE_HEIGHT_FOR_PITCH = 0.12
/** Face width over shoulder span: about 0.5 from the front, and above 1 from the side. */
const MAX_FACE_TO_SHOULDER_RATIO: Limit = { entry: 1.1, exit: 0.85 }
const MIN_SHOULDER_CONFIDENCE = 0.5
/** In widths of the narrower neighbor. */
const MAX_GROUP_GAP: Limit = { entry: 0.6, exit: 0.25 }
const MAX_PET_DEPRESSION_DEGREES: Limit = { entry: 35, exit: 22 }

export function evaluatePoseCues(context: CueContext): Cue[] {
  const { subject, sceneType, latchedCueIds } = context
  if (!subject || isWideSceneType(sceneType)) return []
  if (isPetLabel(subject.label)) return evaluateCameraHeight(context)
  // While `isLatched` the limits are skipped, so that a drop in `confidence` does not clear the
  // cue.
  const isLatched = latchedCueIds.some((id) => CUE_POLICIES[id].family === 'pose')
  const { minConfidence, minHeight } = POSE_FACE_LIMITS
  const faces = listSubjectFaces(context).filter(
    ({ confidence, box }) => isLatched || (confidence >= minConfidence && box.height >= minHeight)
  )
  return subject.label === 'group'
    ? [...evaluateGroupHeads(context, faces), ...evaluateGroupGaps(context, isLatched)]
    : faces.flatMap((face) => [...evaluateHead(context, face), ...evaluateShoulders(context, face)])
}

/** Every member's face if all are turned less than `maxDegrees` from the camera, otherwise none. */
export function listPosingFaces(context: CueContext, maxDegrees = 22): Face[] {
  const faces = listSubjectFaces(context).filter((face) => isPosing(face, maxDegrees))
  return faces.length === (context.subject?.memberCount ?? 1) ? faces : []
}

/** The cues name the subject's own left and right. */
function evaluateHead(context: CueContext, { box, headAngles }: Face): Cue[] {
  if (!headAngles) return []
  const isMirrored = context.cameraState.lens === 'front'
  const rightwardYawDegrees = (isMirrored ? -1 : 1) * headAngles.yawDegrees
  const pitchDegrees = box.height < MIN_FACE_HEIGHT_FOR_PITCH ? 0 : headAngles.pitchDegrees
  return [
    ...evaluatePoseLimit(context, 'pose_turn_left', rightwardYawDegrees, MAX_YAW_DEGREES),
    ...evaluatePoseLimit(context, 'pose_turn_right', -rightwardYawDegrees, MAX_YAW_DEGREES),
    ...evaluatePoseLimit(context, 'pose_chin_up', -pitchDegrees, MAX_PITCH_DEGREES),
    ...evaluatePoseLimit(context, 'pose_chin_down', pitchDegrees, MAX_PITCH_DEGREES),
  ]
}

function evaluateShoulders(context: CueContext, { box }: Face): Cue[] {
  const left = findKeypoint(context, 'leftShoulder', MIN_SHOULDER_CONFIDENCE)
  const right = findKeypoint(context, 'rightShoulder', MIN_SHOULDER_CONFIDENCE)
  if (!left || !right) return []
  const ratio = box.width / Math.max(Math.abs(left.x - right.x), box.width / 2)
  return evaluatePoseLimit(context, 'pose_turn_shoulders', ratio, MAX_FACE_TO_SHOULDER_RATIO)
}

/** Uses the largest yaw and names no direction, because the members' yaws can differ in sign. */
function evaluateGroupHeads(context: CueContext, faces: Face[]): Cue[] {
  const yawsDegrees = faces.map(({ headAngles }) => Math.abs(headAngles?.yawDegrees ?? 0))
  return evaluatePoseLimit(
    context,
    'pose_look_at_camera',
    Math.max(...yawsDegrees),
    MAX_GROUP_YAW_DEGREES
  )
}

/** Requires one face within `MAX_YAW_DEGREES`, because otherwise the group is not posing. */
function evaluateGroupGaps(context: CueContext, isLatched: boolean): Cue[] {
  const { subjectExtent, sceneAnalysis } = context
  const isPosed = listSubjectFaces(context).some((face) => isPosing(face, MAX_YAW_DEGREES.entry))
  if (!subjectExtent || !sceneAnalysis || !(isPosed || isLatched)) return []
  const boxes = sceneAnalysis.candidateSubjects
    .filter(
      ({ label, box }) => label === 'person' && containsPoint(subjectExtent, getRectCenter(box))
    )
    .map(({ box }) => box)
  return evaluatePoseLimit(context, 'pose_close_gaps', measureLargestGap(boxes), MAX_GROUP_GAP)
}

/** Raises `pose_eye_level` when the back lens points below `MAX_PET_DEPRESSION_DEGREES`. */
function evaluateCameraHeight(context: CueContext): Cue[] {
  const { motion, cameraState } = context
  if (!motion || cameraState.lens === 'front') return []
  return evaluatePoseLimit(
    context,
    'pose_eye_level',
    -motion.pitchDegrees,
    MAX_PET_DEPRESSION_DEGREES
  )
}

function evaluatePoseLimit(
  { latchedCueIds }: CueContext,
  id: CueId,
  value: number,
  limit: Limit
): Cue[] {
  const isExceeded = value > limit[selectThreshold(latchedCueIds, id)]
  return isExceeded ? [{ id, errorMagnitude: value - limit.exit, correction: null }] : []
}
