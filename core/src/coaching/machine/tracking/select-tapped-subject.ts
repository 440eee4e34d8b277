import {
  clipRectToFrame,
  containsPoint,
  createCenteredRect,
  expandRect,
  getRectArea,
} from '../../../geometry/rect'
import type { NormalizedPoint, NormalizedRect } from '../../../geometry/types'
import type { Subject } from '../../scene-analysis'
import { createTrack, projectTrackSubject, type SubjectTrack } from './subject-track'
import type { Viewpoint } from './viewpoint'

const TAP_TOLERANCE = 0.04
const TAP_REGION_SIZE = 0.25

/** Returns the track that a tap selects. `candidates` are in the frame space of `viewpoint`. */
export function selectTappedSubject(
  track: SubjectTrack | null,
  candidates: readonly Subject[],
  point: NormalizedPoint,
  viewpoint: Viewpoint
): SubjectTrack {
  const isHit = (box: NormalizedRect): boolean =>
    containsPoint(expandRect(box, TAP_TOLERANCE), point)
  const candidate = candidates
    .filter(({ box }) => isHit(box))
    .sort((first, second) => getRectArea(first.box) - getRectArea(second.box))
    .at(0)

  const current = track && projectTrackSubject(track, viewpoint)
  if (track && current && isHit(current.box)) {
    const memberLabel = current.label === 'group' ? 'person' : current.label
    if (!candidate || candidate.label === memberLabel || isHit(current.focusBox)) return track
  }
  if (candidate) return createTrack('tapped_candidate', candidate, viewpoint)

  const box = clipRectToFrame(createCenteredRect(point, TAP_REGION_SIZE, TAP_REGION_SIZE))
  const region: Subject = { label: 'object', box, focusBox: box, confidence: 0 }
  return createTrack('tapped_region', region, viewpoint)
}
