import type { CameraState } from '../../camera/camera-state'
import { getBoundingRect, getFrameMargins } from '../../geometry/rect'
import type { FrameEdge, NormalizedRect } from '../../geometry/types'
import type { Cue, CueId } from '../cue'
import { isTruncated } from '../subject-extent'
import type { CueContext } from './cue-context'
import { evaluateFramingCues } from './framing-rules'
import { isWideView } from './framing-targets'
import { selectThreshold } from './hysteresis'
import { listCompanionBoxes } from './pet-companions'
import {
  ALL_EDGES,
  getProtectedEdges,
  getWidestZoomFactor,
  isAimedAt,
  isZoomed,
  ZOOM_TARGETS,
} from './zoom-targets'

/** Space left between the subject and the frame's edge at the predicted zoom factor. */
const TARGET_MARGIN = { zoomIn: 0.08, zoomOut: 0.11 }
/** Ratios of the predicted zoom factor to the current one. */
const ZOOM_IN_GAIN = { entry: 1.35, exit: 1.2 }
/** A smaller subject that zoom would cut off or degrade is worth walking towards. */
const MIN_SIZE_WITHOUT_ZOOM = { entry: 0.2, exit: 0.26 }
const CUT_OFF_MARGIN = { entry: 0, exit: 0.06 }
/** Ratios of the zoom factor to the largest optical one. An imprecise pinch stays under `entry`. */
const DIGITAL_ZOOM_RATIO = { entry: 4, exit: 3.6, target: 2.5 }

export function evaluateZoomCues(context: CueContext): Cue[] {
  const framingCues = isAimedAt(context.subject)
    ? [evaluateZoomOut(context), evaluateZoomIn(context)]
    : []
  return [...framingCues, evaluateExcessiveZoom(context)].filter((cue) => cue !== null)
}

function evaluateZoomOut(context: CueContext): Cue | null {
  const { subject, subjectExtent, cameraState, latchedCueIds } = context
  if (!subject || !subjectExtent) return null
  const threshold = selectThreshold(latchedCueIds, 'zoom_out')
  if (!isZoomed(cameraState, threshold)) return null
  // The front lens is zoomed to avoid distortion, so a change of aim is preferred where it helps.
  const isAimPreferred = threshold === 'entry' && cameraState.lens === 'front'
  if (isAimPreferred && evaluateFramingCues(context).some((cue) => cue.isSubjectCutOff)) return null

  const margin = getSmallestMargin(subjectExtent, getProtectedEdges(subject, cameraState.lens))
  if (margin >= CUT_OFF_MARGIN[threshold]) return null
  const zoomFactor = Math.max(
    getWidestZoomFactor(cameraState),
    cameraState.zoomFactor * getFittingGain(margin, TARGET_MARGIN.zoomOut)
  )
  return createZoomCue('zoom_out', zoomFactor, cameraState)
}

function evaluateZoomIn(context: CueContext): Cue | null {
  const { subject, subjectExtent, cameraState, latchedCueIds } = context
  if (!subject || !subjectExtent) return null
  if (isWideView(context.sceneType)) return null
  const threshold = selectThreshold(latchedCueIds, 'zoom_in')
  const { minSize, targetSize } = ZOOM_TARGETS[subject.label]
  const wholeCompanionBoxes = listCompanionBoxes(context).filter((box) => !isTruncated(box))
  const extent = getBoundingRect([subjectExtent, ...wholeCompanionBoxes])
  const size = Math.max(extent.width, extent.height)
  if (threshold === 'entry' && size >= minSize) return null

  const gain = Math.min(
    targetSize / size,
    getFittingGain(getSmallestMargin(extent, ALL_EDGES), TARGET_MARGIN.zoomIn),
    getMaxClearZoomFactor(cameraState) / cameraState.zoomFactor
  )
  if (gain >= ZOOM_IN_GAIN[threshold]) {
    return createZoomCue('zoom_in', cameraState.zoomFactor * gain, cameraState)
  }
  if (size >= MIN_SIZE_WITHOUT_ZOOM[threshold]) return null
  return { id: 'zoom_in', errorMagnitude: Math.log2(targetSize / size), correction: null }
}

function evaluateExcessiveZoom({ cameraState, latchedCueIds }: CueContext): Cue | null {
  const threshold = selectThreshold(latchedCueIds, 'zoom_excessive')
  const digitalZoomRatio = cameraState.zoomFactor / cameraState.capabilities.maxOpticalZoomFactor
  if (digitalZoomRatio <= DIGITAL_ZOOM_RATIO[threshold]) return null
  return createZoomCue('zoom_excessive', getMaxClearZoomFactor(cameraState), cameraState)
}

function getSmallestMargin(rect: NormalizedRect, edges: readonly FrameEdge[]): number {
  const margins = getFrameMargins(rect)
  return Math.min(...edges.map((edge) => margins[edge]))
}

/** Zoom scales about the centre, so the side nearest to an edge limits the gain. */
function getFittingGain(smallestMargin: number, targetMargin: number): number {
  return (0.5 - targetMargin) / (0.5 - smallestMargin)
}

function getMaxClearZoomFactor({ capabilities }: CameraState): number {
  const { maxZoomFactor, maxOpticalZoomFactor } = capabilities
  return Math.min(maxZoomFactor, maxOpticalZoomFactor * DIGITAL_ZOOM_RATIO.target)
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
