import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import type { Permissions } from '@/lib/permissions/permissions'
import { PERMISSION_NAMES, type PermissionName } from '@/lib/services/device'
import type { Services } from '@/lib/services/services'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/storage/persisted-store'

const completionSchema = z.object({ isComplete: z.boolean().catch(false) })

export interface OnboardingState {
  /** Null once onboarding is complete. */
  step: PermissionName | null
  isPromptOpen: boolean
}

export interface OnboardingController {
  store: StoreApi<OnboardingState>
  steps: PermissionName[]
  /** Onboarding asks for every permission in this launch, so no screen may prompt unasked. */
  isFirstLaunch: boolean
  /** Shows the system prompt, and advances whatever the answer is. */
  requestStepPermission(): Promise<void>
  /** Leaves the permission undetermined, so that its feature requests it at first use. */
  skipStep(): void
}

interface OnboardingDependencies {
  permissions: Permissions
  storage: KeyValueStorage
  services: Pick<Services, 'permissionService'>
}

export async function loadOnboardingController({
  permissions,
  services,
  storage,
}: OnboardingDependencies): Promise<OnboardingController> {
  const completionStore = await loadPersistedStore(storage, 'onboarding', completionSchema)
  const steps = PERMISSION_NAMES.filter(
    (name) => name !== 'speech' || services.permissionService.hasSpeechPrompt
  )
  const isFirstLaunch = !completionStore.getState().isComplete
  const store = createStore<OnboardingState>(() => ({
    step: isFirstLaunch ? steps[0] : null,
    isPromptOpen: false,
  }))

  function finishStep(step: PermissionName): void {
    const nextStep = steps.at(steps.indexOf(step) + 1) ?? null
    if (!nextStep) completionStore.setState({ isComplete: true })
    store.setState({ step: nextStep, isPromptOpen: false })
  }

  return {
    store,
    steps,
    isFirstLaunch,
    async requestStepPermission() {
      const { step, isPromptOpen } = store.getState()
      if (!step || isPromptOpen) return
      store.setState({ isPromptOpen: true })
      await permissions.requestPermission(step)
      finishStep(step)
    },
    skipStep() {
      const { step, isPromptOpen } = store.getState()
      if (step && !isPromptOpen) finishStep(step)
    },
  }
}
