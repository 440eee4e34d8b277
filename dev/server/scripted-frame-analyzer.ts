import type { FrameResponse } from '@smidge/core/api/coaching'
import type { CoachTip } from '@smidge/core/coaching/cue'
import type { SceneAnalysis, Subject } from '@smidge/core/coaching/scene-analysis'
import type { FrameAnalysisRequest, FrameAnalyzer } from '@smidge/server/analysis/frame-analyzer'
import { decodeFrame } from '@smidge/server/analysis/image/image-codec'

const CANNED_SUBJECT: Subject = {
  label: 'dog',
  box: { x: 0.2, y: 0.2, width: 0.6, height: 0.6 },
  focusBox: { x: 0.3, y: 0.25, width: 0.4, height: 0.3 },
  confidence: 0.9,
}

const CANNED_SCENE_ANALYSIS: SceneAnalysis = {
  sceneType: 'pet',
  sceneConfidence: 0.9,
  subject: CANNED_SUBJECT,
  candidateSubjects: [CANNED_SUBJECT],
  faces: [],
  bodyKeypoints: null,
  horizon: null,
}

export const CANNED_TIPS: CoachTip[] = [
  { kind: 'exposure', cueId: 'underexposure', text: 'Too dark. Slide up to brighten.' },
  { kind: 'control', cueId: 'subject_defocus', text: 'Tap your dog to make it sharp.' },
  { kind: 'control', cueId: 'zoom_in', text: 'Spread two fingers to get closer.' },
  { kind: 'composition', cueId: 'capture_ready', text: 'Sharp and well lit. Go ahead.' },
]

/** A fixed reply, or a function that can delay or reject it. */
type ScriptedReply = FrameResponse | ((request: FrameAnalysisRequest) => Promise<FrameResponse>)

interface ScriptedFrameAnalyzer extends FrameAnalyzer {
  /** Replaces the script and restarts it. The default is the canned tips. */
  setScript(replies?: ScriptedReply[]): void
}

/** Validates each frame as the real analyzer does, then returns the next reply, cyclically. */
export function createScriptedFrameAnalyzer(script = createCannedScript()): ScriptedFrameAnalyzer {
  let replyIndex = 0
  return {
    async analyzeFrame(request) {
      await decodeFrame(request.jpegBytes)
      const reply = script[replyIndex++ % script.length]
      return typeof reply === 'function' ? reply(request) : reply
    },
    setScript(replies = createCannedScript()) {
      script = replies
      replyIndex = 0
    },
    close: () => Promise.resolve(),
  }
}

export function createCannedResponse(
  tip: CoachTip,
  analysisOverrides: Partial<SceneAnalysis> = {}
): FrameResponse {
  const sceneAnalysis = { ...CANNED_SCENE_ANALYSIS, ...analysisOverrides }
  return { tip, sceneType: sceneAnalysis.sceneType, sceneAnalysis }
}

function createCannedScript(): ScriptedReply[] {
  return CANNED_TIPS.map((tip) => createCannedResponse(tip))
}
