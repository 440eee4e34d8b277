import type { NormalizedPoint } from '../../geometry/types'
import type { CoachEvent, FrameReply } from './coach-event'
import { INITIAL_COACH_STATE, type CoachState, type SceneState } from './coach-state'
import { selectSceneAnalysis, selectViewpoint } from './selectors'
import { filterSceneType } from './tracking/scene-type-filter'
import { selectTappedSubject } from './tracking/select-tapped-subject'
import { updateSubjectTrack } from './tracking/subject-track'
import { isSameView, type Viewpoint } from './tracking/viewpoint'

/** Long enough for a few more photos of the same scene. */
const SCENE_TYPE_RETENTION_MS = 30_000
/** Most of the field of view at 1×. */
const MAX_RETENTION_PAN_RAD = 0.8

/** Forgets what the camera no longer points at, and lets a tap select the subject. */
export function reduceScene(state: CoachState, event: CoachEvent): CoachState {
  const { session, timeMs } = state
  const viewpoint = selectViewpoint(state)
  if (session.status === 'idle') {
    const isRetained =
      session.lastSession && isSceneRetained(session.lastSession.endViewpoint, viewpoint)
    return isRetained ? state : { ...state, scene: INITIAL_COACH_STATE.scene }
  }
  if (session.status !== 'active') return state
  const keepIfInView = <Item extends { viewpoint: Viewpoint }>(item: Item | null): Item | null =>
    item && isSameView(item.viewpoint, viewpoint) ? item : null
  const scene = {
    ...state.scene,
    observation: keepIfInView(state.scene.observation),
    subjectTrack: keepIfInView(state.scene.subjectTrack),
  }

  const isTap = event.type === 'camera_changed' && state.device.tappedAtMs === timeMs
  const tapPoint = isTap ? event.cameraState.focusPoint : null
  return { ...state, scene: tapPoint ? applyTap({ ...state, scene }, tapPoint) : scene }
}

export function applyFrameResponse(
  scene: SceneState,
  { sceneAnalysis: analysis, tip }: FrameReply,
  viewpoint: Viewpoint
): SceneState {
  const typeFilter = filterSceneType(scene.observation && scene.typeFilter, analysis)
  const isSceneTypeDisputed = typeFilter.pendingSceneType !== null
  const subjectTrack = updateSubjectTrack(
    scene.subjectTrack,
    analysis,
    viewpoint,
    isSceneTypeDisputed
  )
  return { typeFilter, observation: { analysis, tip, viewpoint }, subjectTrack }
}

function isSceneRetained(end: Viewpoint, current: Viewpoint): boolean {
  // Rotation about z turns the phone on its side without changing what it points at.
  const panRad = Math.hypot(
    current.orientationRad.x - end.orientationRad.x,
    current.orientationRad.y - end.orientationRad.y
  )
  return (
    current.timeMs - end.timeMs < SCENE_TYPE_RETENTION_MS &&
    current.tracking.lostAtMs <= end.timeMs &&
    panRad < MAX_RETENTION_PAN_RAD
  )
}

function applyTap(state: CoachState, point: NormalizedPoint): SceneState {
  const { scene } = state
  const candidates = selectSceneAnalysis(state)?.candidateSubjects ?? []
  const track = selectTappedSubject(scene.subjectTrack, candidates, point, selectViewpoint(state))
  // A requested tap that hits no detection is aimed at the marker, so it selects nothing new.
  const { step } = state.guidance
  const isRequested = step.type === 'cue' && step.cue.correction?.control === 'focus'
  return isRequested && track.origin === 'tapped_region' ? scene : { ...scene, subjectTrack: track }
}
