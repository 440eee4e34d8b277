import type { CameraState } from '../../camera/camera-state'
import { CUE_POLICIES, type CoachTip, type Cue } from '../cue'
import type { FrameSampler } from '../metrics/image-sampler'
import { measureFrame } from '../metrics/measure-frame'
import type { CueContext } from '../rules/cue-context'
import { evaluateCues } from '../rules/evaluate-cues'
import { evaluateVerdictCue } from '../rules/verdict-rule'
import type { SceneAnalysis, SceneType } from '../scene-analysis'
import { estimateSubjectExtent } from '../subject-extent'
import { createTipContext, formatTip } from '../tips/format-tip'

interface FrameEvaluation {
  response: { tip: CoachTip; sceneType: SceneType; sceneAnalysis: SceneAnalysis }
  /** Every raised cue by priority, and last the verdict if none of them is a fault. */
  cues: Cue[]
}

/** Evaluates one frame with no history and no motion sensor, as the server must. */
export function createFrameResponse(
  sampler: FrameSampler,
  sceneAnalysis: SceneAnalysis,
  cameraState: CameraState,
  latchedCueIds: CueContext['latchedCueIds'] = []
): FrameEvaluation {
  const { sceneType, subject } = sceneAnalysis
  const context: CueContext = {
    metrics: measureFrame(sampler, subject),
    sceneType,
    sceneAnalysis,
    subject,
    subjectExtent: subject && estimateSubjectExtent(subject.box),
    subjectSpeedPerS: 0,
    cameraState,
    motion: null,
    latchedCueIds,
  }
  const cues = evaluateCues(context)
  if (cues.every(({ id }) => CUE_POLICIES[id].role === 'remark')) {
    cues.push(evaluateVerdictCue(context))
  }
  const scene = {
    subjectLabel: subject?.label ?? null,
    memberCount: subject?.memberCount,
    sceneType,
    lens: cameraState.lens,
  }
  const tip = formatTip(cues[0].id, createTipContext(cues[0], scene))
  return { response: { tip, sceneType, sceneAnalysis }, cues }
}
