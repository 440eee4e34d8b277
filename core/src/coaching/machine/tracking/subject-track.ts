import { projectRect } from '../../../camera/frame-projection'
import {
  clipRectToFrame,
  containsPoint,
  getIntersectionOverUnion,
  getRectArea,
  getRectCenter,
} from '../../../geometry/rect'
import type { NormalizedRect } from '../../../geometry/types'
import { clampNumber } from '../../../math'
import {
  isPetLabel,
  type SceneAnalysis,
  type Subject,
  type SubjectLabel,
} from '../../scene-analysis'
import { estimateSubjectExtent, isTruncated } from '../../subject-extent'
import { getPanAngleRad, reprojectRect, type Viewpoint } from './viewpoint'

/** The detector misses a subject in single frames, so a track survives this many replies. */
const MAX_MISS_COUNT = 1
/** A frame that is too blurred to recognise says little about whether the subject has left. */
const MAX_UNRECOGNIZED_MISS_COUNT = 4
const MIN_MATCH_OVERLAP = 0.2
const MAX_AREA_GROWTH = 2
const MAX_STEADY_PAN_RAD = 0.03
const MAX_SPECIES_VOTE = 3
/** Indexed by the sign of the species vote, plus one. */
const PET_LABELS: readonly SubjectLabel[] = ['cat', 'pet', 'dog']

/** Boxes are in the frame space of `viewpoint`. */
export interface SubjectTrack {
  /** `tapped_region` is a tap where nothing was detected, so its size is not the subject's. */
  origin: 'detected' | 'tapped_candidate' | 'tapped_region'
  subject: Subject
  extent: NormalizedRect
  /** Whether `extent` comes from a frame that showed the whole subject. */
  isExtentKnown: boolean
  viewpoint: Viewpoint
  /** Replies that said dog, less those that said cat. */
  speciesVote: number
  speedPerS: number
  missCount: number
}

/** Associates `track` with the analysis of the frame that was taken from `viewpoint`. */
export function updateSubjectTrack(
  track: SubjectTrack | null,
  analysis: SceneAnalysis,
  viewpoint: Viewpoint,
  isSceneTypeDisputed: boolean
): SubjectTrack | null {
  const defaultTrack = analysis.subject && createTrack('detected', analysis.subject, viewpoint)
  if (!track) return defaultTrack
  if (track.origin === 'tapped_region') return track

  const previousExtent = projectTrackExtent(track, viewpoint)
  const match = findBestOverlap(analysis.candidateSubjects, clipRectToFrame(previousExtent))
  // With a dog and its owner both in view, the subject changes no sooner than the scene type.
  const isRetained = isSceneTypeDisputed && match?.label === track.subject.label
  const subject = track.origin === 'detected' && !isRetained ? analysis.subject : match
  if (!subject) {
    const maxMissCount =
      analysis.sceneConfidence === 0 ? MAX_UNRECOGNIZED_MISS_COUNT : MAX_MISS_COUNT
    if (track.missCount >= maxMissCount) return defaultTrack
    return { ...track, speedPerS: 0, missCount: track.missCount + 1 }
  }

  if (hasMergedWithSurround(track, subject, viewpoint)) {
    return { ...track, speedPerS: 0, missCount: track.missCount + 1 }
  }

  const previousLabel = track.subject.label
  const isSamePet = isPetLabel(previousLabel) && isPetLabel(subject.label)
  if (subject.label !== previousLabel && !isSamePet) {
    return createTrack(track.origin, subject, viewpoint)
  }
  // A changed name would make the same tip be spoken again, so replies vote on the species.
  const speciesVote = clampNumber(
    track.speciesVote + getSpeciesVote(subject),
    -MAX_SPECIES_VOTE,
    MAX_SPECIES_VOTE
  )
  const label = isSamePet ? PET_LABELS[Math.sign(speciesVote) + 1] : subject.label
  return {
    ...createTrack(track.origin, { ...subject, label }, viewpoint),
    extent: estimateSubjectExtent(subject.box, track.isExtentKnown ? previousExtent : null),
    isExtentKnown: track.isExtentKnown || !isTruncated(subject.box),
    speciesVote,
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

export function createTrack(
  origin: SubjectTrack['origin'],
  subject: Subject,
  viewpoint: Viewpoint
): SubjectTrack {
  const extent = estimateSubjectExtent(subject.box)
  const isExtentKnown = !isTruncated(subject.box)
  return {
    origin,
    subject,
    extent,
    isExtentKnown,
    viewpoint,
    speciesVote: getSpeciesVote(subject),
    speedPerS: 0,
    missCount: 0,
  }
}

/**
 * Whether the detector has joined the subject to its support or its reflection. A person may be
 * approaching instead, which the next reply shows. An object grows only if the phone moves.
 */
function hasMergedWithSurround(
  track: SubjectTrack,
  { label, box }: Subject,
  viewpoint: Viewpoint
): boolean {
  if (!track.isExtentKnown || label !== track.subject.label) return false
  const extent = projectTrackExtent(track, viewpoint)
  const hasGrown = getRectArea(box) > MAX_AREA_GROWTH * getRectArea(extent)
  if (!hasGrown || !containsPoint(box, getRectCenter(extent))) return false
  if (label === 'person') return track.missCount < MAX_MISS_COUNT
  return label === 'object' && viewpoint.tracking.pannedAtMs <= track.viewpoint.timeMs
}

function getSpeciesVote({ label }: Subject): number {
  return isPetLabel(label) ? PET_LABELS.indexOf(label) - 1 : 0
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
