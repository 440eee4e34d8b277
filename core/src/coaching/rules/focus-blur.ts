import type { Sharpness } from '../metrics/sharpness'
import type { CueContext } from './cue-context'
import { selectThreshold } from './hysteresis'

export interface Blur {
  /** Edge width beyond the exit threshold. */
  excessWidthPx: number
  /** Whether one direction is much softer than another, which indicates motion. */
  isDirectional: boolean
  /** Whether the edges are too wide in every direction. */
  isOmnidirectional: boolean
  /** Whether the edges are clearly sharp in some direction, which defocus does not allow. */
  hasSharpDirection: boolean
  /** Whether the rest of the frame is sharp. */
  isConfinedToSubject: boolean
}

const MAX_EDGE_WIDTH_PX = { entry: 2.4, exit: 2.2 }
const SHARP_DIRECTION_FACTOR = 0.85
/** The fraction of the squared edge width that arises in the lens, which digital zoom magnifies. */
const OPTICAL_VARIANCE_FRACTION = 0.3
/** Fur and skin often have sharp edges in one direction only, so a streak must be this much wider. */
const SUBJECT_STREAK_FACTOR = 1.6
/** A streak is thin across its path. In a heavier blur the widths are too noisy to compare. */
const MAX_STREAK_THICKNESS_PX = 4.5
/** Widest over narrowest edge width, by the cause that other evidence suggests. */
const MIN_ANISOTROPY = { unknown: 1.55, motion: 1.4, defocus: 1.85 }

/** Null when the picture is sharp enough. A sharp subject excuses a blurred background. */
export function detectBlur(context: CueContext): Blur | null {
  const { metrics, cameraState, latchedCueIds } = context
  const frame = metrics.frameSharpness ?? metrics.subjectSharpness
  if (!frame) return null
  const subject = selectSubjectSharpness(context, frame)

  const motionThreshold = selectThreshold(latchedCueIds, 'camera_shake', 'subject_motion')
  const defocusThreshold = selectThreshold(latchedCueIds, 'subject_defocus', 'min_focus_distance')
  const raisedCause =
    defocusThreshold === 'exit' ? 'defocus' : motionThreshold === 'exit' ? 'motion' : 'unknown'
  // Digital zoom widens the edges of a focused picture, and refocusing cannot narrow them.
  const digitalZoomFactor = Math.max(
    1,
    cameraState.zoomFactor / cameraState.capabilities.maxOpticalZoomFactor
  )
  const zoomScale = Math.sqrt(1 + OPTICAL_VARIANCE_FRACTION * (digitalZoomFactor ** 2 - 1))
  const maxWidthPx = zoomScale * MAX_EDGE_WIDTH_PX[raisedCause === 'unknown' ? 'entry' : 'exit']

  // The natural softness of fur or skin is magnified in full.
  const subjectWidthPx =
    Math.max(subject.minEdgeWidthPx, subject.maxEdgeWidthPx / SUBJECT_STREAK_FACTOR) *
    (zoomScale / digitalZoomFactor)
  const widthPx = Math.max(Math.min(frame.maxEdgeWidthPx, subject.maxEdgeWidthPx), subjectWidthPx)
  if (widthPx <= maxWidthPx) return null

  const isConfinedToSubject = frame.maxEdgeWidthPx <= maxWidthPx
  const isOmnidirectional = subject.minEdgeWidthPx > maxWidthPx
  const likelyCause = raisedCause === 'unknown' && isOmnidirectional ? 'defocus' : raisedCause
  const anisotropy = isConfinedToSubject
    ? getAnisotropy(subject)
    : Math.min(getAnisotropy(frame), getAnisotropy(subject))
  return {
    excessWidthPx: widthPx - zoomScale * MAX_EDGE_WIDTH_PX.exit,
    isDirectional:
      subject.minEdgeWidthPx < MAX_STREAK_THICKNESS_PX && anisotropy > MIN_ANISOTROPY[likelyCause],
    isOmnidirectional,
    hasSharpDirection:
      !isOmnidirectional &&
      Math.min(frame.minEdgeWidthPx, subject.minEdgeWidthPx) < SHARP_DIRECTION_FACTOR * maxWidthPx,
    isConfinedToSubject,
  }
}

/** Shake streaks a still object as much as its surround, even if its own edges do not show it. */
function selectSubjectSharpness({ metrics, subject }: CueContext, frame: Sharpness): Sharpness {
  const sharpness = metrics.subjectSharpness ?? frame
  const isFrameStreaked =
    getAnisotropy(frame) > MIN_ANISOTROPY.unknown && frame.maxEdgeWidthPx > sharpness.maxEdgeWidthPx
  return subject?.label === 'object' && isFrameStreaked ? frame : sharpness
}

function getAnisotropy({ minEdgeWidthPx, maxEdgeWidthPx }: Sharpness): number {
  return maxEdgeWidthPx / minEdgeWidthPx
}
