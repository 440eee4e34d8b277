import { containsPoint, getBoundingRect, getRectCenter, intersectRects } from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import {
  isAnimalLabel,
  MIN_KEYPOINT_CONFIDENCE,
  type Face,
  type Keypoint,
  type KeypointName,
  type Subject,
  type SubjectLabel,
} from '../scene-analysis'
import type { CueContext } from './cue-context'

/** Hair, ears and chin beyond a `focusBox`, as fractions of its size. A close-up may crop them. */
const HEAD_PADDING = { side: 0.1, top: 0.3, bottom: 0.03 }
const CLOSE_UP_PADDING = { side: 0.01, top: 0.01, bottom: 0.01 }
const CLOSE_UP_FACE = { minHeight: 0.35, minCenterY: 0.25 }
const MAX_HEAD_AREA_RATIO = 0.9
/** The pose model puts a keypoint that is outside the frame on its edge. */
const MAX_VISIBLE_KEYPOINT_Y = 0.93

export function isPeopleLabel(label: SubjectLabel | undefined): boolean {
  return label === 'person' || label === 'group'
}

/** The faces of the tracked subject, who may not be the reply's after a tap. The main one is first. */
export function listSubjectFaces({ subject, subjectExtent, sceneAnalysis }: CueContext): Face[] {
  if (!subjectExtent || !isPeopleLabel(subject?.label)) return []
  const faces = (sceneAnalysis?.faces ?? []).filter(({ box }) =>
    containsPoint(subjectExtent, getRectCenter(box))
  )
  return subject?.label === 'group' ? faces : faces.slice(0, 1)
}

/**
 * Bounds the heads of a living subject, with their estimated hidden parts. Where a person's or a
 * pet's was not found, `focusBox` reaches the edge that cuts the body, which counts as a cut head.
 */
export function findHeadBox(context: CueContext): NormalizedRect | null {
  const { subject, subjectExtent: extent, sceneAnalysis } = context
  if (!subject || !extent) return null
  const isSameKind = [isPeopleLabel, isAnimalLabel].find((isKind) => isKind(subject.label))
  if (!isSameKind) return null
  const { memberCount = 1 } = subject
  const members = (sceneAnalysis?.candidateSubjects ?? [])
    .filter(({ label, box }) => isSameKind(label) && containsPoint(extent, getRectCenter(box)))
    .slice(0, memberCount > 1 ? memberCount : 0)
  const headBoxes = [subject, ...members]
    .filter((member) => hasLocatedHead(member) || (member === subject && member.label !== 'animal'))
    .map(({ focusBox }) => padFaceBox(focusBox))
  return headBoxes.length > 0 ? intersectRects(getBoundingRect(headBoxes), extent) : null
}

/** Whether both knee keypoints are in the frame, in which case the feet must not be cut off. */
export function isFullLength(context: CueContext): boolean {
  return (['leftKnee', 'rightKnee'] as const).every(
    (name) => (findKeypoint(context, name)?.y ?? Infinity) < MAX_VISIBLE_KEYPOINT_Y
  )
}

export function findKeypoint(
  { sceneAnalysis }: CueContext,
  name: KeypointName,
  minConfidence = MIN_KEYPOINT_CONFIDENCE
): Keypoint | null {
  const keypoint = sceneAnalysis?.bodyKeypoints?.[name]
  return keypoint && keypoint.confidence >= minConfidence ? keypoint : null
}

function hasLocatedHead({ box, focusBox }: Subject): boolean {
  return focusBox.width * focusBox.height < MAX_HEAD_AREA_RATIO * box.width * box.height
}

function padFaceBox({ x, y, width, height }: NormalizedRect): NormalizedRect {
  const isCloseUp = height > CLOSE_UP_FACE.minHeight && y + height / 2 > CLOSE_UP_FACE.minCenterY
  const { side, top, bottom } = isCloseUp ? CLOSE_UP_PADDING : HEAD_PADDING
  return {
    x: x - side * width,
    y: y - top * height,
    width: (1 + 2 * side) * width,
    height: (1 + top + bottom) * height,
  }
}
