import { getFrameScale } from '../../camera/frame-projection'
import type { Cue, CueId } from '../cue'
import { SESSION_DURATION_MS } from '../limits'
import type { CueContext } from '../rules/cue-context'
import type { SceneAnalysis, SceneType, Subject } from '../scene-analysis'
import type { TipContext } from '../tips/types'
import type { CoachState } from './coach-state'
import { findShownCueId, getExclusionGroup } from './guidance/exclusion-groups'
import type { GuidanceState } from './guidance/guidance-state'
import { projectSceneAnalysis } from './tracking/project-analysis'
import { projectTrackExtent, projectTrackSubject } from './tracking/subject-track'
import type { Viewpoint } from './tracking/viewpoint'

const WEAK_CONNECTION_FAILURE_COUNT = 2

export function selectSessionStatus(state: CoachState): CoachState['session']['status'] {
  return state.session.status
}

export function selectRemainingSeconds({ session, timeMs }: CoachState): number | null {
  if (session.status !== 'active') return null
  return Math.ceil((SESSION_DURATION_MS - (timeMs - session.startedAtMs)) / 1000)
}

export function selectIsConnectionWeak({ session, device }: CoachState): boolean {
  if (session.status !== 'active') return false
  return !device.isOnline || session.consecutiveFailureCount >= WEAK_CONNECTION_FAILURE_COUNT
}

/** Outlasts the session, for the photo that ends it and the filter suggestion. */
export function selectSceneType(state: CoachState): SceneType | null {
  return state.scene.typeFilter?.sceneType ?? null
}

/** The subject in the current frame, to pass to `measureFrame`. */
export function selectSubject(state: CoachState): Subject | null {
  const { subjectTrack } = state.scene
  return subjectTrack && projectTrackSubject(subjectTrack, selectViewpoint(state))
}

export function selectSceneAnalysis(state: CoachState): SceneAnalysis | null {
  if (!state.scene.observation) return null
  const { analysis, viewpoint } = state.scene.observation
  return projectSceneAnalysis(analysis, viewpoint, selectViewpoint(state))
}

export function selectViewpoint({ device, tracking, timeMs }: CoachState): Viewpoint {
  return {
    timeMs,
    generation: device.viewGeneration,
    orientationRad: device.orientationRad,
    scale: getFrameScale(device.cameraState.zoomFactor, device.frameCrop),
    tracking,
  }
}

/** Returns null until a frame of the current lens has been measured. */
export function selectCueContext(state: CoachState): CueContext | null {
  const { metrics, cameraState, motion } = state.device
  if (!metrics) return null
  const track = state.scene.subjectTrack
  const hasExtent = track !== null && track.origin !== 'tapped_region'
  return {
    metrics,
    sceneType: selectSceneType(state),
    sceneAnalysis: selectSceneAnalysis(state),
    subject: selectSubject(state),
    subjectExtent: hasExtent ? projectTrackExtent(track, selectViewpoint(state)) : null,
    subjectSpeedPerS: track?.speedPerS ?? 0,
    cameraState,
    motion,
    latchedCueIds: listLatchedCueIds(state.guidance),
  }
}

export function selectTipContext(state: CoachState, cue: Cue | null): TipContext {
  return {
    ...cue,
    subjectLabel: state.scene.subjectTrack?.subject.label ?? null,
    sceneType: selectSceneType(state),
    lens: state.device.cameraState.lens,
    control: cue?.correction?.control ?? null,
  }
}

/** Exit thresholds apply once a cue has been shown, so that one noisy frame cannot latch it. */
function listLatchedCueIds(guidance: GuidanceState): CueId[] {
  const { step, ruleCueIds, dismissedCueIds, ineffectiveCues } = guidance
  return ruleCueIds.filter(
    (id) =>
      (step.type === 'cue' && step.cue.id === id) ||
      dismissedCueIds.includes(id) ||
      findShownCueId(guidance, getExclusionGroup(id)) !== undefined ||
      ineffectiveCues.some((cue) => cue.id === id)
  )
}
