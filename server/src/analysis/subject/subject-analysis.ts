import type {
  SceneAnalysis,
  SceneType,
  Subject,
  SubjectLabel,
} from '@smidge/core/coaching/scene-analysis'
import { getBoundingRect } from '@smidge/core/geometry/rect'
import type { Detection } from '../models/detection'
import type { FrameFeatures } from '../scene/frame-features'

export interface SubjectEvidence extends Omit<FrameFeatures, 'sceneFeatures'> {
  sceneType: SceneType
  sceneProbabilities: Record<SceneType, number>
}

export type SubjectAnalysis = Pick<
  SceneAnalysis,
  'subject' | 'candidateSubjects' | 'faces' | 'bodyKeypoints'
>

export const EMPTY_SUBJECT_ANALYSIS: SubjectAnalysis = {
  subject: null,
  candidateSubjects: [],
  faces: [],
  bodyKeypoints: null,
}

export function createSubject(
  label: SubjectLabel,
  { box, score }: Omit<Detection, 'label'>,
  focusBox = box
): Subject {
  return { label, box, focusBox, confidence: score }
}

/** One subject that spans all `members` and is focused on the first. */
export function combineSubjects(label: SubjectLabel, members: readonly Subject[]): Subject | null {
  if (members.length === 0) return null
  const box = getBoundingRect(members.map((member) => member.box))
  return { ...members[0], label, box, memberCount: members.length }
}
