import { projectRect } from '../../../camera/frame-projection'
import {
  clipRectToFrame,
  containsPoint,
  expandRect,
  getIntersectionOverUnion,
  getRectArea,
} from '../../../geometry/rect'
import type { NormalizedPoint, NormalizedRect } from '../../../geometry/types'
import { isAnimalLabel, isPetLabel, type SceneAnalysis, type Subject } from '../../scene-analysis'
import { estimateSubjectExtent, isTruncated } from '../../subject-extent'
import { getPanAngleRad, reprojectRect, type Viewpoint } from './viewpoint'

/** The detector misses a subject in single frames, so a track survives this many replies. */
const MAX_MISS_COUNT = 1
/** The limit while the frame is unrecognizable, or the subject's region has not changed. */
const MAX_UNCERTAIN_MISS_COUNT = 4
const TAP_TOLERANCE = 0.04
const MIN_MATCH_OVERLAP = 0.2
const MAX_STEADY_PAN_RAD = 0.03

/** Boxes are in the frame space of `viewpoint`. */
export interface SubjectTrack {
  /** Whether the user chose this subject instead of the one that the replies name. */
  isTapped: boolean
  subject: Subject
  extent: NormalizedRect
  /** The last frame that showed the whole subject. While it is null, `extent` is an estimate. */
  wholeView: Viewpoint | null
  viewpoint: Viewpoint
  speedPerS: number
  missCount: number
}

/** Associates `track` with the analysis of the frame that was taken from `viewpoint`. */
export function updateSubjectTrack(
  track: SubjectTrack | null,
  analysis: SceneAnalysis,
  viewpoint: Viewpoint,
  {
    isSceneTypeChangePending,
    isHistoryReset,
  }: Record<'isSceneTypeChangePending' | 'isHistoryReset', boolean>
): SubjectTrack | null {
  const defaultTrack = analysis.subject && createTrack(false, analysis.subject, viewpoint)
  if (!track) return defaultTrack

  const previousExtent = projectTrackExtent(track, viewpoint)
  const match = findBestOverlap(analysis.candidateSubjects, clipRectToFrame(previousExtent))
  // While `isSceneTypeChangePending`, a tracked subject that is still detected is retained.
  const isRetained = isSceneTypeChangePending && match?.label === track.subject.label
  const subject = track.isTapped || isRetained ? match : analysis.subject
  if (!subject) {
    const isRegionUnchanged = viewpoint.tracking.subjectMovedAtMs <= track.viewpoint.timeMs
    const maxMissCount =
      analysis.sceneConfidence === 0 || isRegionUnchanged
        ? MAX_UNCERTAIN_MISS_COUNT
        : MAX_MISS_COUNT
    // After `isHistoryReset`, a missing `object` counts as a false detection in the faulty frame.
    const isArtifact = isHistoryReset && track.subject.label === 'object'
    if (isArtifact || track.missCount >= maxMissCount) return defaultTrack
    return { ...track, speedPerS: 0, missCount: track.missCount + 1 }
  }

  const { wholeView, subject: previous } = track
  const nextTrack = createTrack(track.isTapped, subject, viewpoint)
  // If only the zoom has increased since `wholeView`, its extent replaces a truncated box.
  const isOnlyZoomed =
    wholeView !== null &&
    viewpoint.scale.x > wholeView.scale.x &&
    viewpoint.tracking.subjectMovedAtMs <= wholeView.timeMs &&
    getIntersectionOverUnion(previousExtent, subject.box) >= MIN_MATCH_OVERLAP
  if (isOnlyZoomed && !nextTrack.wholeView)
    return { ...nextTrack, wholeView, extent: previousExtent }
  const isSamePet = isPetLabel(previous.label) && isPetLabel(subject.label)
  if (subject.label !== previous.label && !isSamePet) return nextTrack
  return {
    ...nextTrack,
    // The generic label `pet` keeps `previous.label`, because a new name would repeat the tip.
    subject: subject.label === 'pet' ? { ...subject, label: previous.label } : subject,
    extent: estimateSubjectExtent(subject.box, wholeView && previousExtent),
    wholeView: nextTrack.wholeView ?? wholeView,
    speedPerS: estimateSpeed(track, subject.box, viewpoint),
  }
}

/** Returns null when the subject has left the frame. */
export function projectTrackSubject(track: SubjectTrack, viewpoint: Viewpoint): Subject | null {
  const box = clipRectToFrame(projectTrackExtent(track, viewpoint))
  if (getRectArea(box) === 0) return null
  const focusBox = clipRectToFrame(
    reprojectRect(track.subject.focusBox, track.viewpoint, viewpoint)
  )
  return { ...track.subject, box, focusBox: getRectArea(focusBox) > 0 ? focusBox : box }
}

export function projectTrackExtent(track: SubjectTrack, viewpoint: Viewpoint): NormalizedRect {
  return reprojectRect(track.extent, track.viewpoint, viewpoint)
}

/** Returns null when `point` is on the current subject or on no detection. */
export function selectTappedTrack(
  track: SubjectTrack | null,
  projectedAnalysis: SceneAnalysis | null,
  point: NormalizedPoint,
  viewpoint: Viewpoint
): SubjectTrack | null {
  const isHit = (box: NormalizedRect): boolean =>
    containsPoint(expandRect(box, TAP_TOLERANCE), point)
  const candidate = projectedAnalysis?.candidateSubjects
    .filter(({ box }) => isHit(box))
    .sort((first, second) => getRectArea(first.box) - getRectArea(second.box))
    .at(0)
  if (!candidate) return null
  const current = track && projectTrackSubject(track, viewpoint)
  if (current && isHit(current.box)) {
    const memberLabel = current.label === 'group' ? 'person' : current.label
    // The detector also reports an animal's eye or collar as an object.
    const isBodyPart = candidate.label === 'object' && isAnimalLabel(current.label)
    if (candidate.label === memberLabel || isBodyPart || isHit(current.focusBox)) return null
  }
  return createTrack(true, candidate, viewpoint)
}

function createTrack(isTapped: boolean, subject: Subject, viewpoint: Viewpoint): SubjectTrack {
  const extent = estimateSubjectExtent(subject.box)
  const wholeView = isTruncated(subject.box) ? null : viewpoint
  return { isTapped, subject, extent, wholeView, viewpoint, speedPerS: 0, missCount: 0 }
}

function findBestOverlap(candidates: readonly Subject[], box: NormalizedRect): Subject | undefined {
  const getOverlap = (candidate: Subject): number => getIntersectionOverUnion(candidate.box, box)
  return candidates
    .filter((candidate) => getOverlap(candidate) >= MIN_MATCH_OVERLAP)
    .sort((first, second) => getOverlap(second) - getOverlap(first))
    .at(0)
}

/** Returns 0 when the displacement may be the phone's, or a jump to another detection. */
function estimateSpeed(track: SubjectTrack, box: NormalizedRect, viewpoint: Viewpoint): number {
  const previousBox = projectRect(track.subject.box, track.viewpoint.scale, viewpoint.scale)
  const elapsedS = (viewpoint.timeMs - track.viewpoint.timeMs) / 1000
  const isSteady =
    getPanAngleRad(track.viewpoint, viewpoint) <= MAX_STEADY_PAN_RAD &&
    viewpoint.tracking.pannedAtMs <= track.viewpoint.timeMs
  if (elapsedS <= 0 || !isSteady || getIntersectionOverUnion(previousBox, box) === 0) return 0
  const shiftX = getRigidShift(box.x - previousBox.x, box.width - previousBox.width)
  const shiftY = getRigidShift(box.y - previousBox.y, box.height - previousBox.height)
  return Math.hypot(shiftX, shiftY) / elapsedS
}

/** The shift that both opposite sides share, so that a box that only changes size has none. */
function getRigidShift(startShift: number, sizeChange: number): number {
  const endShift = startShift + sizeChange
  return startShift * endShift > 0 ? Math.min(Math.abs(startShift), Math.abs(endShift)) : 0
}
