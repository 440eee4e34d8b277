import { router } from 'expo-router'
import { openDatabase } from '@/db/open-database'
import { watchSignOut } from '@/lib/account/watch-sign-out'
import { loadBillingController, type BillingController } from '@/lib/billing/billing-controller'
import { createCameraController, type CameraController } from '@/lib/camera/camera-controller'
import { createCaptureController, type CaptureController } from '@/lib/capture/capture-controller'
import { loadCoachRunner, type CoachRunner } from '@/lib/coaching/coach-runner'
import { loadLut } from '@/lib/filter-catalog/catalog'
import { loadFilterController, type FilterController } from '@/lib/filters/filter-controller'
import { watchLockedCaptures } from '@/lib/lock-screen/capture-import'
import {
  loadOnboardingController,
  type OnboardingController,
} from '@/lib/onboarding/onboarding-controller'
import { createPhotoStorage, type PhotoStorage } from '@/lib/photos/photo-storage'
import { createCameraRenderer, type CameraRenderer } from '@/lib/rendering/camera-renderer'
import type { Services } from '@/lib/services/services'
import { createSpeechOutput, watchToasts, type SpeechOutput } from '@/lib/speech/speech-output'
import { createStillRenderer } from '@/lib/stills/still-renderer'
import { loadSupportController, type SupportController } from '@/lib/support/support-controller'
import { createVoiceController, type VoiceController } from '@/lib/voice/voice-controller'
import { loadBaseRuntime, type BaseRuntime } from './base-runtime'

/** The app's long-lived objects. They hold all state and logic; components only render them. */
export interface Runtime extends BaseRuntime {
  cameraController: CameraController
  cameraRenderer: CameraRenderer
  speechOutput: SpeechOutput
  coachRunner: CoachRunner
  billingController: BillingController
  filterController: FilterController
  photoStorage: PhotoStorage
  captureController: CaptureController
  voiceController: VoiceController
  onboardingController: OnboardingController
  supportController: SupportController
}

export async function loadRuntime(services: Services): Promise<Runtime> {
  const baseRuntime = await loadBaseRuntime(services)
  const cameraController = createCameraController(baseRuntime)
  const cameraRenderer = createCameraRenderer(cameraController, services.jpegEncoder)
  const speechOutput = createSpeechOutput(baseRuntime)
  watchToasts(baseRuntime.toastStore, speechOutput)
  const coachRunner = await loadCoachRunner({
    ...baseRuntime,
    cameraController,
    frameReader: cameraRenderer,
    speechOutput,
    openPlans: () => router.navigate('/plans'),
  })
  const billingController = await loadBillingController(baseRuntime)
  const { planStore } = billingController
  watchSignOut(baseRuntime, () => router.navigate('/sign-in'))
  const filterController = await loadFilterController({
    ...baseRuntime,
    planStore,
    coachRunner,
    cameraRenderer,
  })
  const stillRenderer = createStillRenderer(services, loadLut)
  const photoStorage = createPhotoStorage({
    ...baseRuntime,
    planStore,
    stillRenderer,
    openDatabase,
  })
  watchLockedCaptures({ ...baseRuntime, photoStorage })
  const captureController = createCaptureController({
    ...baseRuntime,
    cameraController,
    cameraRenderer,
    coachRunner,
    filterController,
    speechOutput,
    photoStorage,
    stillRenderer,
  })
  const voiceController = createVoiceController({
    ...baseRuntime,
    speechOutput,
    cameraController,
    captureController,
    coachRunner,
    filterController,
  })
  const onboardingController = await loadOnboardingController(baseRuntime)
  const supportController = await loadSupportController({
    ...baseRuntime,
    openSupport: () => router.navigate('/support'),
  })
  return {
    ...baseRuntime,
    cameraController,
    cameraRenderer,
    speechOutput,
    coachRunner,
    billingController,
    filterController,
    photoStorage,
    captureController,
    voiceController,
    onboardingController,
    supportController,
  }
}
