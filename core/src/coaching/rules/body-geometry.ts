import { containsPoint, getRectCenter } from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import {
  MIN_KEYPOINT_CONFIDENCE,
  type Face,
  type Keypoint,
  type KeypointName,
} from '../scene-analysis'
import type { CueContext } from './cue-context'

/** Hair and ears beyond a detected face, as fractions of its size. */
const HEAD_PADDING = { side: 0.15, top: 0.35 }

/** The faces of the tracked subject, who may not be the reply's after a tap. The main one is first. */
export function listSubjectFaces({ subject, subjectExtent, sceneAnalysis }: CueContext): Face[] {
  if (!subjectExtent || (subject?.label !== 'person' && subject?.label !== 'group')) return []
  const faces = (sceneAnalysis?.faces ?? []).filter(({ box }) =>
    containsPoint(subjectExtent, getRectCenter(box))
  )
  return subject.label === 'group' ? faces : faces.slice(0, 1)
}

export function getHeadBox({ x, y, width, height }: NormalizedRect): NormalizedRect {
  return {
    x: x - HEAD_PADDING.side * width,
    y: y - HEAD_PADDING.top * height,
    width: (1 + 2 * HEAD_PADDING.side) * width,
    height: (1 + HEAD_PADDING.top) * height,
  }
}

export function findKeypoint(
  { sceneAnalysis }: CueContext,
  name: KeypointName,
  minConfidence = MIN_KEYPOINT_CONFIDENCE
): Keypoint | null {
  const keypoint = sceneAnalysis?.bodyKeypoints?.[name]
  return keypoint && keypoint.confidence >= minConfidence ? keypoint : null
}
