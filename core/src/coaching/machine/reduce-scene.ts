import type { FrameResponse } from '../../api/coaching'
import type { NormalizedPoint } from '../../geometry/types'
import type { CoachEvent } from './coach-event'
import { INITIAL_COACH_STATE, type CoachState, type SceneState } from './coach-state'
import { selectSceneAnalysis, selectViewpoint } from './selectors'
import { filterSceneType } from './tracking/scene-type-filter'
import { selectTappedSubject } from './tracking/select-tapped-subject'
import { updateSubjectTrack } from './tracking/subject-track'
import { isSameView, type Viewpoint } from './tracking/viewpoint'

/** Long enough for a few more photos of the same scene. */
const SCENE_TYPE_RETENTION_MS = 30_000

/** Forgets what the camera no longer points at, and lets a tap select the subject. */
export function reduceScene(state: CoachState, event: CoachEvent): CoachState {
  const { session, timeMs } = state
  if (session.status === 'idle' && timeMs - session.endedAtMs >= SCENE_TYPE_RETENTION_MS) {
    return { ...state, scene: INITIAL_COACH_STATE.scene }
  }
  if (session.status !== 'active') return state
  const viewpoint = selectViewpoint(state)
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
  { sceneAnalysis: analysis, tip }: FrameResponse,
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
  const isSubjectObscured = subjectTrack !== null && analysis.sceneConfidence === 0
  return {
    typeFilter: isSubjectObscured ? scene.typeFilter : typeFilter,
    observation: { analysis, tip, viewpoint },
    subjectTrack,
  }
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
