import { containsPoint, getRectCenter } from '../../geometry/rect'
import type { Cue, CueId } from '../cue'
import type { Face } from '../scene-analysis'
import { findKeypoint, listSubjectFaces } from './body-geometry'
import type { CueContext } from './cue-context'
import { isWideView } from './framing-targets'
import { selectThreshold, type Threshold } from './hysteresis'

type Limit = Record<Threshold, number>

/** The face mesh underestimates: a head that is turned 30° measures 21° or more. */
const MAX_YAW_DEGREES: Limit = { entry: 20, exit: 14 }
const MAX_GROUP_YAW_DEGREES: Limit = { entry: 30, exit: 22 }
const MAX_PITCH_DEGREES: Limit = { entry: 19, exit: 12 }
/** As a fraction of the frame's height. The pitch of a smaller face is noise. */
const MIN_FACE_HEIGHT_FOR_PITCH = 0.12
/** Face width over shoulder span: about 0.5 from the front, and above 1 from the side. */
const MAX_FACE_TO_SHOULDER_RATIO: Limit = { entry: 1.1, exit: 0.85 }
const MIN_SHOULDER_CONFIDENCE = 0.5
/** In widths of the narrower neighbour. */
const MAX_GROUP_GAP: Limit = { entry: 0.6, exit: 0.25 }
const MAX_PET_DEPRESSION_DEGREES: Limit = { entry: 35, exit: 22 }

export function evaluatePoseCues(context: CueContext): Cue[] {
  if (isWideView(context.sceneType)) return []
  switch (context.subject?.label) {
    case 'person':
      return listSubjectFaces(context).flatMap((face) => [
        ...evaluateHead(context, face),
        ...evaluateShoulders(context, face),
      ])
    case 'group':
      return [...evaluateGroupHeads(context), ...evaluateGroupGaps(context)]
    case 'dog':
    case 'cat':
    case 'pet':
      return evaluateCameraHeight(context)
    default:
      return []
  }
}

/** The cues name the subject's own left and right. */
function evaluateHead(context: CueContext, { box, headAngles }: Face): Cue[] {
  if (!headAngles) return []
  const isMirrored = context.cameraState.lens === 'front'
  const rightwardYawDegrees = (isMirrored ? -1 : 1) * headAngles.yawDegrees
  const pitchDegrees = box.height < MIN_FACE_HEIGHT_FOR_PITCH ? 0 : headAngles.pitchDegrees
  return [
    ...checkLimit(context, 'pose_turn_left', rightwardYawDegrees, MAX_YAW_DEGREES),
    ...checkLimit(context, 'pose_turn_right', -rightwardYawDegrees, MAX_YAW_DEGREES),
    ...checkLimit(context, 'pose_chin_up', -pitchDegrees, MAX_PITCH_DEGREES),
    ...checkLimit(context, 'pose_chin_down', pitchDegrees, MAX_PITCH_DEGREES),
  ]
}

function evaluateShoulders(context: CueContext, { box }: Face): Cue[] {
  const left = findKeypoint(context, 'leftShoulder', MIN_SHOULDER_CONFIDENCE)
  const right = findKeypoint(context, 'rightShoulder', MIN_SHOULDER_CONFIDENCE)
  if (!left || !right) return []
  const ratio = box.width / Math.max(Math.abs(left.x - right.x), box.width / 2)
  return checkLimit(context, 'pose_turn_shoulders', ratio, MAX_FACE_TO_SHOULDER_RATIO)
}

/** A left or a right would be wrong for the members who already face the camera. */
function evaluateGroupHeads(context: CueContext): Cue[] {
  const yawsDegrees = listSubjectFaces(context).map(({ headAngles }) =>
    Math.abs(headAngles?.yawDegrees ?? 0)
  )
  return checkLimit(context, 'pose_look_at_camera', Math.max(...yawsDegrees), MAX_GROUP_YAW_DEGREES)
}

function evaluateGroupGaps(context: CueContext): Cue[] {
  const { subjectExtent, sceneAnalysis } = context
  if (!subjectExtent || !sceneAnalysis) return []
  const boxes = sceneAnalysis.candidateSubjects
    .filter(
      ({ label, box }) => label === 'person' && containsPoint(subjectExtent, getRectCenter(box))
    )
    .map(({ box }) => box)
    .sort((first, second) => first.x - second.x)
  const gaps = boxes.slice(1).map((box, index) => {
    const occupiedRight = Math.max(...boxes.slice(0, index + 1).map(({ x, width }) => x + width))
    return (box.x - occupiedRight) / Math.min(box.width, boxes[index].width)
  })
  return checkLimit(context, 'pose_close_gaps', Math.max(...gaps), MAX_GROUP_GAP)
}

/** A pet takes no directions, so the photographer is the one who moves. */
function evaluateCameraHeight(context: CueContext): Cue[] {
  const { motion, cameraState } = context
  if (!motion || cameraState.lens === 'front') return []
  return checkLimit(context, 'pose_eye_level', -motion.pitchDegrees, MAX_PET_DEPRESSION_DEGREES)
}

function checkLimit({ latchedCueIds }: CueContext, id: CueId, value: number, limit: Limit): Cue[] {
  const isExceeded = value > limit[selectThreshold(latchedCueIds, id)]
  return isExceeded ? [{ id, errorMagnitude: value - limit.exit, correction: null }] : []
}
