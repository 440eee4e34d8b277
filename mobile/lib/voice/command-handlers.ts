import { selectSessionStatus } from '@smidge/core/coaching/machine/selectors'
import type { VoiceCommand } from '@smidge/core/voice/command-phrases'
import type { CameraController } from '@/lib/camera/camera-controller'
import { selectExposureReadout } from '@/lib/camera/readouts'
import type { CaptureController } from '@/lib/capture/capture-controller'
import type { CoachRunner } from '@/lib/coaching/coach-runner'
import { getFilterName } from '@/lib/filter-catalog/catalog'
import type { FilterController } from '@/lib/filters/filter-controller'
import type { SpeechOutput } from '@/lib/speech/speech-output'
import { formatBrightnessOutcome, OUTCOME_TEXTS } from './outcome-texts'

export interface CommandDependencies {
  speechOutput: SpeechOutput
  cameraController: Pick<CameraController, 'store' | 'stepExposureBias'>
  captureController: Pick<CaptureController, 'store' | 'pressShutter' | 'cancelCountdown'>
  coachRunner: Pick<CoachRunner, 'store' | 'startSession' | 'stopSession' | 'requestTip'>
  filterController: Pick<FilterController, 'selectNextFilter' | 'selectPreviousFilter'>
}

export function createCommandHandlers({
  speechOutput: { speakOutcome },
  cameraController,
  captureController,
  coachRunner,
  filterController,
}: CommandDependencies): Record<VoiceCommand, () => void> {
  function hasSession(): boolean {
    return selectSessionStatus(coachRunner.store.getState()) !== 'idle'
  }

  function stepBrightness(direction: 1 | -1): void {
    const previousReadout = selectExposureReadout(cameraController.store.getState())
    cameraController.stepExposureBias(direction)
    const readout = selectExposureReadout(cameraController.store.getState())
    speakOutcome(formatBrightnessOutcome(previousReadout, readout, direction), 'brightness')
  }

  return {
    start_session() {
      const { isFallback } = cameraController.store.getState()
      if (hasSession()) speakOutcome(OUTCOME_TEXTS.session_already_active)
      else if (isFallback) speakOutcome(OUTCOME_TEXTS.coaching_unavailable)
      else coachRunner.startSession()
    },
    request_tip: () => coachRunner.requestTip(),
    lower_brightness: () => stepBrightness(-1),
    raise_brightness: () => stepBrightness(1),
    next_filter: () => speakOutcome(getFilterName(filterController.selectNextFilter()), 'filter'),
    previous_filter: () =>
      speakOutcome(getFilterName(filterController.selectPreviousFilter()), 'filter'),
    capture_photo() {
      // A second press would cancel the countdown.
      if (captureController.store.getState().remainingSeconds !== null) return
      captureController.pressShutter()
    },
    stop() {
      if (captureController.cancelCountdown()) return speakOutcome(OUTCOME_TEXTS.countdown_canceled)
      const hadSession = hasSession()
      coachRunner.stopSession()
      // The coach speaks its own notice, such as a refund, if the session ends with one.
      const { notice } = coachRunner.store.getState()
      if (hadSession && !notice) speakOutcome(OUTCOME_TEXTS.session_ended)
    },
  }
}
