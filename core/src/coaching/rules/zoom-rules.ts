import type { CameraState } from '../../camera/camera-state'
import { getFrameMargins } from '../../geometry/rect'
import type { NormalizedRect } from '../../geometry/types'
import type { Cue, CueId } from '../cue'
import { isWideSceneType } from '../scene-analysis'
import { countCutEdges, estimateSubjectExtent, getSubjectSize } from '../subject-extent'
import { isPeopleLabel } from './body-geometry'
import { type CueContext, selectThreshold } from './cue-context'
import {
  findFramedSubject,
  type FramedSubject,
  getTargetSizes,
  getWidestZoomFactor,
  isBelowMinSize,
  isSurroundCroppable,
  isZoomed,
} from './framed-subject'
import { evaluateFramingCues } from './framing-rules'

/** Space left between the subject and the frame's edge at the predicted zoom factor. */
const TARGET_MARGIN = 0.08
/** Ratios of the predicted zoom factor to the current one. */
const ZOOM_IN_GAIN = { entry: 1.25, exit: 1.2 }
/** Below this `getSubjectSize`, `zoom_in` is raised even if it has no zoom correction. */
const MIN_SIZE_WITHOUT_ZOOM = { entry: 0.26, exit: 0.3 }
const CUT_OFF_MARGIN = { entry: 0, exit: 0.03 }
const MIN_HEADSHOT_WIDTH = 0.3
const MIN_DOMINANT_SIZE = 0.8
/** Ratios of the zoom factor to the largest optical one. `justified` allows for an imprecise pinch. */
const DIGITAL_ZOOM_RATIOS = {
  justified: { entry: 4, exit: 3.6, target: 2.5 },
  unjustified: { entry: 2.4, exit: 1.9, target: 1.4 },
}

export function evaluateZoomCues(context: CueContext): Cue[] {
  const subject = findFramedSubject(context)
  const cues = [evaluateZoomOut(context, subject), evaluateExcessiveZoom(context)]
  if (subject && !cues.some(Boolean)) cues.push(evaluateZoomIn(context, subject))
  return cues.filter((cue) => cue !== null)
}

function evaluateZoomOut(context: CueContext, subject: FramedSubject | null): Cue | null {
  const { cameraState, latchedCueIds } = context
  const threshold = selectThreshold(latchedCueIds, 'zoom_out')
  const extent = subject?.extent ?? findDominantExtent(context)
  if (!extent || !isZoomed(cameraState, threshold)) return null
  // The front lens is zoomed to avoid distortion, so a change of aim is preferred where it helps.
  const isFrontLens = cameraState.lens === 'front'
  const isAimPreferred = isFrontLens && threshold === 'entry'
  if (isAimPreferred && evaluateFramingCues(context).some((cue) => cue.isSubjectCutOff)) return null

  const protectedBox = subject?.protectedBox ?? extent
  // On the front lens `extent` cannot fit at arm's length, so the target is `protectedBox`.
  const targetBox = isFrontLens ? protectedBox : extent
  // A portrait of people may be cut at the bottom, and only a headshot at the sides too.
  const isHeadshot =
    subject?.label === 'person' && (subject.headBox?.width ?? 0) >= MIN_HEADSHOT_WIDTH
  const isPortrait = isPeopleLabel(subject?.label) && countCutEdges(extent) < 2
  const isCropAllowed = threshold === 'entry' && (isHeadshot || isPortrait)
  const margin = getSmallestMargin(isCropAllowed ? protectedBox : targetBox)
  if (margin >= CUT_OFF_MARGIN[threshold]) return null
  const gain = getFittingGain(targetBox)
  const zoomFactor = Math.max(getWidestZoomFactor(cameraState), cameraState.zoomFactor * gain)
  return createZoomCue('zoom_out', zoomFactor, cameraState)
}

/** A subject that overflows the frame is often detected without being selected as `subject`. */
function findDominantExtent({ sceneType, sceneAnalysis }: CueContext): NormalizedRect | null {
  const candidate = sceneAnalysis?.candidateSubjects.find(
    ({ box }) => getSubjectSize(box) >= MIN_DOMINANT_SIZE
  )
  return candidate && !isWideSceneType(sceneType) ? estimateSubjectExtent(candidate.box) : null
}

function evaluateZoomIn(context: CueContext, subject: FramedSubject): Cue | null {
  const { cameraState, latchedCueIds } = context
  const threshold = selectThreshold(latchedCueIds, 'zoom_in')
  const { targetSize } = getTargetSizes(subject.label)
  const size = getSubjectSize(subject.extent)
  const isTooSmall = isBelowMinSize(subject) && isSurroundCroppable(context, subject)
  if (threshold === 'entry' && !isTooSmall) return null

  const gain = Math.min(
    targetSize / size,
    getFittingGain(subject.extent),
    getMaxClearZoomFactor(cameraState) / cameraState.zoomFactor
  )
  if (gain >= ZOOM_IN_GAIN[threshold]) {
    return createZoomCue('zoom_in', cameraState.zoomFactor * gain, cameraState)
  }
  if (size >= MIN_SIZE_WITHOUT_ZOOM[threshold]) return null
  return { id: 'zoom_in', errorMagnitude: Math.log2(targetSize / size), correction: null }
}

/** Without a subject or a wide scene, the lower `unjustified` limit of digital zoom applies. */
function evaluateExcessiveZoom(context: CueContext): Cue | null {
  const { subject, sceneType, cameraState, latchedCueIds, shownCueIds = [] } = context
  const isJustified =
    subject !== null ||
    isWideSceneType(sceneType) ||
    [...shownCueIds, ...latchedCueIds].includes('zoom_in')
  const ratios = DIGITAL_ZOOM_RATIOS[isJustified ? 'justified' : 'unjustified']
  const { maxOpticalZoomFactor } = cameraState.capabilities
  const maxRatio = ratios[selectThreshold(latchedCueIds, 'zoom_excessive')]
  if (cameraState.zoomFactor <= maxRatio * maxOpticalZoomFactor) return null
  return createZoomCue('zoom_excessive', ratios.target * maxOpticalZoomFactor, cameraState)
}

function getSmallestMargin(rect: NormalizedRect): number {
  return Math.min(...Object.values(getFrameMargins(rect)))
}

/** Zoom scales about the center, so the side of `rect` nearest to an edge limits the gain. */
function getFittingGain(rect: NormalizedRect): number {
  return (0.5 - TARGET_MARGIN) / (0.5 - getSmallestMargin(rect))
}

function getMaxClearZoomFactor({ capabilities }: CameraState): number {
  const { maxZoomFactor, maxOpticalZoomFactor } = capabilities
  return Math.min(maxZoomFactor, maxOpticalZoomFactor * DIGITAL_ZOOM_RATIOS.justified.target)
}

function createZoomCue(id: CueId, targetZoomFactor: number, cameraState: CameraState): Cue {
  // Floating-point error must not produce a value that the camera rejects.
  const zoomFactor = Math.min(targetZoomFactor, cameraState.capabilities.maxZoomFactor)
  return {
    id,
    errorMagnitude: Math.abs(Math.log2(zoomFactor / cameraState.zoomFactor)),
    correction: { control: 'zoom', zoomFactor },
  }
}
