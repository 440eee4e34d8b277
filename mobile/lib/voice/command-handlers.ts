import type { VoiceCommand } from '@smidge/core/voice/command-phrases'
import type { CameraController } from '@/lib/camera/camera-controller'
import { selectExposureReadout } from '@/lib/camera/readouts'
import type { CaptureController } from '@/lib/capture/capture-controller'
import type { CoachRunner } from '@/lib/coaching/coach-runner'
import { getFilterName } from '@/lib/filter-catalog/catalog'
import type { FilterController } from '@/lib/filters/filter-controller'
import type { Services } from '@/lib/services/services'
import type { SpeechOutput } from '@/lib/speech/speech-output'

export interface CommandDependencies {
  services: Pick<Services, 'screenReader'>
  speechOutput: SpeechOutput
  cameraController: Pick<CameraController, 'store' | 'stepExposureBias'>
  captureController: Pick<CaptureController, 'store' | 'pressShutter' | 'cancelCountdown'>
  coachRunner: Pick<CoachRunner, 'startSession' | 'stopSession' | 'requestTip'>
  filterController: Pick<FilterController, 'selectNextFilter' | 'selectPreviousFilter'>
}

export function createCommandHandlers({
  services,
  speechOutput,
  cameraController,
  captureController,
  coachRunner,
  filterController,
}: CommandDependencies): Record<VoiceCommand, () => void> {
  // A screen reader reports a control's new value only while that control has the focus.
  function announceValue(text: string): void {
    if (services.screenReader.getState().isEnabled) void speechOutput.speakText(text)
  }

  function stepBrightness(direction: 1 | -1): void {
    cameraController.stepExposureBias(direction)
    announceValue(selectExposureReadout(cameraController.store.getState()).text)
  }

  return {
    start_session: () => coachRunner.startSession(),
    request_tip: () => coachRunner.requestTip(),
    lower_brightness: () => stepBrightness(-1),
    raise_brightness: () => stepBrightness(1),
    next_filter: () => announceValue(getFilterName(filterController.selectNextFilter())),
    previous_filter: () => announceValue(getFilterName(filterController.selectPreviousFilter())),
    capture_photo() {
      // A second press would cancel the countdown.
      if (captureController.store.getState().remainingSeconds !== null) return
      captureController.pressShutter()
    },
    stop() {
      if (!captureController.cancelCountdown()) coachRunner.stopSession()
    },
  }
}
