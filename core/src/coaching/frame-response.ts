import type { FrameResponse } from '../api/coaching'
import type { CameraState } from '../camera/camera-state'
import { CUE_POLICIES, type Cue } from './cue'
import type { FrameSampler } from './metrics/frame-sampler'
import { measureFrame } from './metrics/measure-frame'
import type { CueContext } from './rules/cue-context'
import { evaluateCues, getVerdictCueId } from './rules/evaluate-cues'
import type { SceneAnalysis } from './scene-analysis'
import { estimateSubjectExtent } from './subject-extent'
import { formatTip } from './tips/format-tip'

export interface FrameEvaluation {
  response: FrameResponse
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
    cues.push({ id: getVerdictCueId(context), errorMagnitude: 0, correction: null })
  }
  const tip = formatTip(cues[0].id, {
    subjectLabel: subject?.label ?? null,
    sceneType,
    lens: cameraState.lens,
    control: cues[0].correction?.control ?? null,
    isSubjectCutOff: cues[0].isSubjectCutOff,
    // A checksum differs between any two camera frames, yet keeps this function pure.
    variantIndex: context.metrics.thumbnail.luma.reduce((sum, level) => sum + level, 0),
  })
  return { response: { tip, sceneType, sceneAnalysis }, cues }
}
