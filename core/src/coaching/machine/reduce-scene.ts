import { getIntersectionOverUnion } from '../../geometry/rect'
import type { CoachEvent, FrameReply } from './coach-event'
import { createSceneState, type CoachState, type SceneState } from './coach-state'
import { selectSceneAnalysis, selectViewpoint } from './selectors'
import { filterSceneType } from './tracking/scene-type-filter'
import { projectTrackExtent, selectTappedTrack, updateSubjectTrack } from './tracking/subject-track'
import { hasPannedAway, isSameView, type Viewpoint } from './tracking/viewpoint'

/** Long enough for a few more photos of the same scene. */
const SCENE_TYPE_RETENTION_MS = 30_000

/** Discards what the camera no longer points at, and lets a tap select the subject. */
export function reduceScene(state: CoachState, event: CoachEvent): CoachState {
  const { session, scene, tracking } = state
  const viewpoint = selectViewpoint(state)
  if (session.status === 'idle') {
    const end = session.lastSession?.endViewpoint
    const isRetained =
      end &&
      viewpoint.timeMs - end.timeMs < SCENE_TYPE_RETENTION_MS &&
      tracking.lostAtMs <= end.timeMs &&
      !hasPannedAway(end, viewpoint)
    return isRetained ? state : { ...state, scene: createSceneState(viewpoint) }
  }

  const keepIfInView = <Item extends { viewpoint: Viewpoint }>(item: Item | null): Item | null =>
    item && isSameView(item.viewpoint, viewpoint) ? item : null
  const observation = keepIfInView(scene.observation)
  const track = keepIfInView(scene.subjectTrack)
  const tappedTrack =
    event.type === 'preview_tapped' &&
    selectTappedTrack(track, selectSceneAnalysis(state), event.point, viewpoint)
  const isNewScene =
    tappedTrack ||
    tracking.replacedAtMs > scene.start.timeMs ||
    hasPannedAway(scene.start, viewpoint)
  const start = isNewScene ? viewpoint : scene.start
  return { ...state, scene: { ...scene, start, observation, subjectTrack: tappedTrack || track } }
}

/** `viewpoint` is that of the frame that `reply` answers. */
export function applyReply(state: CoachState, reply: FrameReply, viewpoint: Viewpoint): SceneState {
  const { scene, guidance } = state
  const analysis = reply.sceneAnalysis
  const isContinued = isSceneObserved(scene)
  const previousTrack = isContinued || scene.subjectTrack?.isTapped ? scene.subjectTrack : null
  // The first recognized reply after `changedAtMs` resets the scene type filter.
  const isCorrected = guidance.changedAtMs > (scene.observation?.viewpoint.timeMs ?? Infinity)
  const isHistoryReset = !isContinued || (isCorrected && analysis.sceneConfidence > 0)
  const previousFilter = isHistoryReset ? null : scene.typeFilter
  const typeFilter = filterSceneType(previousFilter, analysis)
  const isSceneTypeChangePending = typeFilter.pendingSceneType !== null
  const track = updateSubjectTrack(previousTrack, analysis, viewpoint, {
    isSceneTypeChangePending,
    isHistoryReset,
  })

  const previousExtent = previousTrack && projectTrackExtent(previousTrack, viewpoint)
  const isNewSubject =
    track !== null &&
    (!previousExtent ||
      getIntersectionOverUnion(previousExtent, projectTrackExtent(track, viewpoint)) === 0)
  // A previous `confidence` of 0 is an unrecognized frame, which belongs to the same scene.
  const isNewScene =
    previousFilter?.confidence &&
    (isNewSubject || typeFilter.sceneType !== previousFilter.sceneType)
  return {
    start: isNewScene && viewpoint.timeMs > scene.start.timeMs ? viewpoint : scene.start,
    typeFilter,
    observation: { reply, viewpoint },
    subjectTrack: track,
  }
}

export function isSceneObserved({ observation, start }: SceneState): boolean {
  return observation !== null && observation.viewpoint.timeMs >= start.timeMs
}
