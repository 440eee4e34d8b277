import type { NormalizedPoint, NormalizedRect } from '../../../geometry/types'
import type { BodyKeypoints, SceneAnalysis, Subject } from '../../scene-analysis'
import { reprojectPoint, reprojectRect, type Viewpoint } from './viewpoint'

/** Maps every coordinate of `analysis` to another viewpoint. Nothing is clipped. */
export function projectSceneAnalysis(
  analysis: SceneAnalysis,
  source: Viewpoint,
  target: Viewpoint
): SceneAnalysis {
  const mapRect = (rect: NormalizedRect): NormalizedRect => reprojectRect(rect, source, target)
  const mapPoint = (point: NormalizedPoint): NormalizedPoint =>
    reprojectPoint(point, source, target)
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
