import type { FrameResponse } from '../api/coaching'
import type { CameraState } from '../camera/camera-state'
import type { Cue } from './cue'
import type { FrameSampler } from './metrics/frame-sampler'
import { measureFrame } from './metrics/measure-frame'
import type { CueContext } from './rules/cue-context'
import { evaluateCues, getVerdictCueId } from './rules/evaluate-cues'
import type { SceneAnalysis } from './scene-analysis'
import { estimateSubjectExtent } from './subject-extent'
import { formatTip } from './tips/format-tip'

export interface FrameEvaluation {
  response: FrameResponse
  /** Every fault by priority, or the verdict alone when there is none. */
  cues: Cue[]
}

/** Evaluates one frame with no history and no motion sensor, as the server must. */
export function createFrameResponse(
  sampler: FrameSampler,
  sceneAnalysis: SceneAnalysis,
  cameraState: CameraState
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
    raisedCueIds: [],
  }
  const faults = evaluateCues(context)
  const cues =
    faults.length > 0
      ? faults
      : [{ id: getVerdictCueId(context), errorMagnitude: 0, correction: null }]
  const tip = formatTip(cues[0].id, {
    subjectLabel: subject?.label ?? null,
    sceneType,
    lens: cameraState.lens,
    control: cues[0].correction?.control ?? null,
  })
  return { response: { tip, sceneType, sceneAnalysis }, cues }
}
