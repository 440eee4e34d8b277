import type { Correction } from '@smidge/core/coaching/cue'
import type { CoachEffect, CoachInput } from '@smidge/core/coaching/machine/coach-event'
import { QUOTA_EXHAUSTED_TEXT, SPOKEN_NOTICE_TEXTS } from '@smidge/core/coaching/tips/status-texts'
import type { CameraController } from '@/lib/camera/camera-controller'
import { selectCameraState } from '@/lib/camera/camera-store'
import type { FrameReader } from '@/lib/rendering/frame-reader'
import type { Services } from '@/lib/services/services'
import type { SpeechOutput } from '@/lib/speech/speech-output'
import { getFrameFailureReason, getStartFailureReason, type CoachClient } from './coach-client'

export interface EffectDependencies {
  services: Pick<Services, 'haptics'>
  cameraController: CameraController
  frameReader: FrameReader
  speechOutput: SpeechOutput
  openPlans(): void
}

/** Creates the function that runs one effect and reports its outcome through `dispatchInput`. */
export function createEffectExecutor(
  { services, cameraController, frameReader, speechOutput, openPlans }: EffectDependencies,
  coachClient: CoachClient,
  dispatchInput: (input: CoachInput) => void
): (effect: CoachEffect) => void {
  // The state machine has at most one frame request at a time.
  let frameAbortController: AbortController | undefined
  let noticeAbortController = new AbortController()

  async function startSession(sessionId: string): Promise<CoachInput> {
    try {
      await coachClient.startSession(sessionId)
      return { type: 'start_succeeded', sessionId }
    } catch (error) {
      return { type: 'start_failed', sessionId, reason: getStartFailureReason(error) }
    }
  }

  async function sendFrame(sessionId: string, requestId: number): Promise<CoachInput> {
    frameAbortController = new AbortController()
    const { signal } = frameAbortController
    const cameraState = selectCameraState(cameraController.store.getState())
    try {
      const jpegBytes = await frameReader.encodeFrame()
      const response = await coachClient.sendFrame({ sessionId, jpegBytes, cameraState, signal })
      return { type: 'frame_succeeded', requestId, response }
    } catch (error) {
      return { type: 'frame_failed', requestId, reason: getFrameFailureReason(error) }
    }
  }

  function stopSpeech(): void {
    speechOutput.resetTips()
    noticeAbortController.abort()
    noticeAbortController = new AbortController()
  }

  return (effect) => {
    switch (effect.type) {
      case 'start_session':
        return void startSession(effect.sessionId).then(dispatchInput)
      case 'end_session': {
        const { sessionId, endReason, receivedTipCount } = effect
        return coachClient.endSession({ sessionId, endReason, receivedTipCount })
      }
      case 'send_frame':
        return void sendFrame(effect.sessionId, effect.requestId).then(dispatchInput)
      case 'abort_frame':
        return frameAbortController?.abort()
      case 'apply_correction':
        return setCameraControl(cameraController, effect.correction)
      case 'speak_notice': {
        const options = { topic: effect.noticeId, signal: noticeAbortController.signal }
        return void speechOutput.speakText(SPOKEN_NOTICE_TEXTS[effect.noticeId], options)
      }
      case 'stop_speech':
        return stopSpeech()
      case 'play_haptic':
        return services.haptics.playPattern(effect.pattern)
      case 'open_plans':
        void speechOutput.speakText(QUOTA_EXHAUSTED_TEXT, { topic: effect.type })
        return openPlans()
      default:
        return effect satisfies never
    }
  }
}

function setCameraControl(cameraController: CameraController, correction: Correction): void {
  switch (correction.control) {
    case 'focus':
      return cameraController.focusAtPoint(correction.focusPoint)
    case 'exposure':
      return cameraController.setExposureBias(correction.exposureBiasEv)
    case 'zoom':
      return cameraController.setZoomFactor(correction.zoomFactor)
  }
}
