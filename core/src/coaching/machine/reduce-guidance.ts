import { FULL_FRAME_RECT, getIntersectionOverUnion } from '../../geometry/rect'
import { CUE_POLICIES, isSameFamily } from '../cue'
import { isTickEvent, type CoachEffect, type CoachEvent } from './coach-event'
import type { CoachState, CoachTransition } from './coach-state'
import { advanceGuidance } from './guidance/advance-guidance'
import { createGuidanceState, type GuidanceInput, type SceneReply } from './guidance/guidance-state'
import { FOLLOW_UP_WINDOW_MS } from './guidance/timing'
import { isRepeatedVerdict } from './guidance/verdict-stage'
import { isSceneObserved } from './reduce-scene'
import { selectCueContext, selectIsConnectionWeak, selectViewpoint } from './selectors'
import { reprojectRect } from './tracking/viewpoint'

type Stage = CoachState['guidance']['stage']

/** Intersection over union of a reply's frame and the current one. */
const MIN_UNCHANGED_OVERLAP = 0.96
const MAX_TIP_HISTORY_LENGTH = 50
const MAX_AUTO_CORRECTION_COUNT = 3
/** The camera reports an applied correction within this time, so later input is the user's. */
const CONTROL_REPORT_DELAY_MS = 100
/** Time until the picture reflects an applied correction. */
const AUTO_CORRECTION_INTERVAL_MS = 600

export function reduceGuidance(state: CoachState, event: CoachEvent): CoachState | CoachTransition {
  if (state.session.status !== 'active') return state
  if (event.type === 'tip_requested') {
    return { ...state, guidance: createGuidanceState(state.timeMs, true) }
  }
  if (!isTickEvent(event)) return state
  const guidance = advanceGuidance(state.guidance, selectGuidanceInput(state))
  const [previous, stage] = [state.guidance.stage, guidance.stage]
  if (stage.type === previous.type && stage.startedAtMs === previous.startedAtMs) {
    return { ...state, guidance }
  }
  const tipHistory = [...state.tipHistory, ...listHistoryTips(stage)].slice(-MAX_TIP_HISTORY_LENGTH)
  return { state: { ...state, guidance, tipHistory }, effects: listHaptics(stage) }
}

/**
 * Fix it. A correction is a prediction, so the ones that follow in its family are applied too,
 * until the user touches a control.
 */
export function reduceAutoCorrection(
  state: CoachState,
  event: CoachEvent
): CoachState | CoachTransition {
  const { guidance, device, autoCorrection: previous, timeMs } = state
  if (state.session.status !== 'active' || guidance.stage.type !== 'cue') return state
  const { cue, clearedAtMs } = guidance.stage
  const isContinued =
    previous !== null &&
    isTickEvent(event) &&
    isSameFamily(cue, previous.cue) &&
    cue.correction?.control !== 'focus' &&
    clearedAtMs === null &&
    previous.count < MAX_AUTO_CORRECTION_COUNT &&
    timeMs - previous.appliedAtMs >= AUTO_CORRECTION_INTERVAL_MS &&
    timeMs - previous.appliedAtMs < FOLLOW_UP_WINDOW_MS &&
    Math.max(device.adjustedAtMs, device.tappedAtMs, state.scene.start.timeMs, guidance.readyAtMs) <
      previous.appliedAtMs + CONTROL_REPORT_DELAY_MS
  if (!cue.correction || !(isContinued || event.type === 'fix_requested')) return state
  const count = isContinued ? previous.count + 1 : 1
  return {
    state: { ...state, autoCorrection: { cue, appliedAtMs: timeMs, count } },
    effects: [{ type: 'apply_correction', correction: cue.correction }],
  }
}

function selectGuidanceInput(state: CoachState): GuidanceInput {
  const { timeMs, device, scene, tracking } = state
  return {
    ...device,
    timeMs,
    context: selectCueContext(state),
    movedAtMs: Math.max(tracking.pannedAtMs, tracking.replacedAtMs),
    sceneStartedAtMs: scene.start.timeMs,
    sceneType: scene.typeFilter?.confidence ? scene.typeFilter.sceneType : null,
    isExtentKnown: Boolean(scene.subjectTrack?.wholeView),
    reply: selectSceneReply(state),
    isConnectionWeak: selectIsConnectionWeak(state),
  }
}

function selectSceneReply(state: CoachState): SceneReply | null {
  const { observation, subjectTrack, typeFilter } = state.scene
  if (!observation || !isSceneObserved(state.scene)) return null
  const { reply, viewpoint } = observation
  const { cueId, text } = reply.tip
  const replyFrame = reprojectRect(FULL_FRAME_RECT, viewpoint, selectViewpoint(state))
  const isFormattedOnDevice =
    state.device.metrics &&
    cueId &&
    CUE_POLICIES[cueId].isMeasuredOnDevice &&
    !reply.hasUnknownLabel
  // The server has no history, so it repeats a style tip in every session.
  const isRepeated =
    !reply.hasUnknownLabel && state.tipHistory.some((tip) => tip.serverText === text)
  return {
    cueId,
    text: isFormattedOnDevice ? null : text,
    sentAtMs: viewpoint.timeMs,
    isCurrent:
      !isRepeated &&
      !subjectTrack?.isTapped &&
      reply.sceneAnalysis.sceneType === typeFilter?.sceneType &&
      getIntersectionOverUnion(replyFrame, FULL_FRAME_RECT) >= MIN_UNCHANGED_OVERLAP,
  }
}

function listHistoryTips(stage: Stage): CoachState['tipHistory'] {
  if (stage.type === 'verdict') return stage.verdict.type === 'ready' ? [stage.verdict] : []
  return stage.type === 'cue' && CUE_POLICIES[stage.cue.id].role === 'remark' ? [stage.initial] : []
}

function listHaptics(stage: Stage): CoachEffect[] {
  if (stage.type === 'verdict' && stage.verdict.type === 'ready' && !isRepeatedVerdict(stage)) {
    return [{ type: 'play_haptic', pattern: 'success' }]
  }
  const phase = 'phase' in stage ? stage.phase : null
  if (phase === 'overshot') return [{ type: 'play_haptic', pattern: 'impact' }]
  const isConfirmation = phase === 'confirmation' || phase === 'chained'
  return isConfirmation ? [{ type: 'play_haptic', pattern: 'selection' }] : []
}
