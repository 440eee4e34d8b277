import {
  containsPoint,
  expandRect,
  getBoundingRect,
  getRectCenter,
  intersectRects,
} from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import {
  isAnimalLabel,
  MIN_KEYPOINT_CONFIDENCE,
  type Face,
  type Keypoint,
  type KeypointName,
  type SubjectLabel,
} from '../scene-analysis'
import type { CueContext } from './cue-context'

/** Hair and ears beyond a `focusBox`, as fractions of its size. */
const HEAD_PADDING = { side: 0.1, top: 0.3 }
/** A close-up may crop hair or ears, if the face is this tall and its center this far down. */
const CLOSE_UP_FACE = { minHeight: 0.35, minCenterY: 0.25, margin: 0.005 }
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
 * Bounds the heads of a living subject, with their estimated hidden parts. Where no head was found,
 * `focusBox` reaches the edge that cuts the body, so that cut counts as a cut head.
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
  const headBoxes = [subject, ...members].map(({ focusBox }) => padFaceBox(focusBox))
  return intersectRects(getBoundingRect(headBoxes), extent)
}

/** A portrait may end anywhere above the knees. Below them, the feet belong in the frame. */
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

function padFaceBox(faceBox: NormalizedRect): NormalizedRect {
  const { x, y, width, height } = faceBox
  if (height > CLOSE_UP_FACE.minHeight && y + height / 2 > CLOSE_UP_FACE.minCenterY) {
    return expandRect(faceBox, CLOSE_UP_FACE.margin)
  }
  return {
    x: x - HEAD_PADDING.side * width,
    y: y - HEAD_PADDING.top * height,
    width: (1 + 2 * HEAD_PADDING.side) * width,
    height: (1 + HEAD_PADDING.top) * height,
  }
}
