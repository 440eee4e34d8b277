import { router } from 'expo-router'
import { createTierStore, type TierStore } from '@/lib/billing/tier-store'
import { createCameraController, type CameraController } from '@/lib/camera/camera-controller'
import { createCoachRunner, type CoachRunner } from '@/lib/coaching/coach-runner'
import { loadFilterController, type FilterController } from '@/lib/filters/filter-controller'
import { createCameraRenderer, type CameraRenderer } from '@/lib/rendering/camera-renderer'
import type { Services } from '@/lib/services/services'
import { createSpeechOutput, type SpeechOutput } from '@/lib/speech/speech-output'
import { loadBaseRuntime, type BaseRuntime } from './base-runtime'

/** The app's long-lived objects. They hold all state and logic; components only render them. */
export interface Runtime extends BaseRuntime {
  cameraController: CameraController
  cameraRenderer: CameraRenderer
  speechOutput: SpeechOutput
  coachRunner: CoachRunner
  tierStore: TierStore
  filterController: FilterController
}

export async function loadRuntime(services: Services): Promise<Runtime> {
  const baseRuntime = await loadBaseRuntime(services)
  const cameraController = createCameraController(baseRuntime)
  const cameraRenderer = createCameraRenderer(cameraController, services.jpegEncoder)
  const speechOutput = createSpeechOutput(baseRuntime)
  const coachRunner = await createCoachRunner({
    ...baseRuntime,
    cameraController,
    frameReader: cameraRenderer,
    speechOutput,
    openPlans: () => router.navigate('/plans'),
  })
  const tierStore = createTierStore(baseRuntime.entitlementCache)
  const filterController = await loadFilterController({
    ...baseRuntime,
    tierStore,
    coachRunner,
    cameraRenderer,
  })
  return {
    ...baseRuntime,
    cameraController,
    cameraRenderer,
    speechOutput,
    coachRunner,
    tierStore,
    filterController,
  }
}
