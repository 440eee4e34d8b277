import { projectPoint, projectRect, type FrameScale } from '../../../geometry/frame-projection'
import type { NormalizedPoint, NormalizedRect } from '../../../geometry/types'
import type { BodyKeypoints, SceneAnalysis, Subject } from '../../scene-analysis'

/** Maps every coordinate of `analysis` to another zoom and crop. Nothing is clipped. */
export function projectSceneAnalysis(
  analysis: SceneAnalysis,
  sourceScale: FrameScale,
  targetScale: FrameScale
): SceneAnalysis {
  if (sourceScale.x === targetScale.x && sourceScale.y === targetScale.y) return analysis
  const mapRect = (rect: NormalizedRect): NormalizedRect =>
    projectRect(rect, sourceScale, targetScale)
  const mapPoint = (point: NormalizedPoint): NormalizedPoint =>
    projectPoint(point, sourceScale, targetScale)
  const mapSubject = (subject: Subject): Subject => ({
    ...subject,
    box: mapRect(subject.box),
    focusBox: mapRect(subject.focusBox),
  })

  const { subject, candidateSubjects, faces, bodyKeypoints, horizon } = analysis
  return {
    ...analysis,
    subject: subject && mapSubject(subject),
    candidateSubjects: candidateSubjects.map(mapSubject),
    faces: faces.map((face) => ({ ...face, box: mapRect(face.box) })),
    bodyKeypoints:
      bodyKeypoints &&
      (Object.fromEntries(
        Object.entries(bodyKeypoints).map(([name, point]) => [
          name,
          { ...point, ...mapPoint(point) },
        ])
      ) as BodyKeypoints),
    horizon: horizon && { ...horizon, centerY: mapPoint({ x: 0.5, y: horizon.centerY }).y },
  }
}
