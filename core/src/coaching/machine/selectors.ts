import { getFrameScale } from '../../camera/frame-projection'
import { SESSION_DURATION_MS } from '../limits'
import type { CueContext } from '../rules/cue-context'
import type { SceneAnalysis, SceneType, Subject } from '../scene-analysis'
import type { CoachState } from './coach-state'
import { listLatchedCueIds } from './guidance/raised-cues'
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
  const { reply, viewpoint } = state.scene.observation
  return projectSceneAnalysis(reply.sceneAnalysis, viewpoint, selectViewpoint(state))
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
  return {
    metrics,
    sceneType: selectSceneType(state),
    sceneAnalysis: selectSceneAnalysis(state),
    subject: selectSubject(state),
    subjectExtent: track && projectTrackExtent(track, selectViewpoint(state)),
    subjectSpeedPerS: track?.speedPerS ?? 0,
    cameraState,
    motion,
    latchedCueIds: listLatchedCueIds(state.guidance),
    shownCueIds: state.guidance.cueRecords
      .filter(({ startedAtMs }) => startedAtMs >= state.scene.start.timeMs)
      .map(({ cue }) => cue.id),
    tipHistory: state.tipHistory.map(({ cue }) => cue),
    isTipRequested: state.guidance.isTipRequested,
  }
}
