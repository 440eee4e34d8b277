import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import type { Permissions } from '@/lib/permissions/permissions'
import { PERMISSION_NAMES, type PermissionName } from '@/lib/services/device'
import type { Services } from '@/lib/services/services'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/storage/persisted-store'

/** Exceeds the platforms' double-tap timeouts, so that a second tap cannot answer the next step. */
const STEP_DEBOUNCE_MS = 500

const completionSchema = z.object({ isComplete: z.boolean().catch(false) })

interface OnboardingState {
  /** Null once onboarding is complete. */
  step: PermissionName | null
  /** Both commands are ignored while a prompt is open, and for `STEP_DEBOUNCE_MS` after each. */
  isBusy: boolean
}

export interface OnboardingController {
  store: StoreApi<OnboardingState>
  steps: PermissionName[]
  /** Onboarding asks for every permission in this launch, so no screen may prompt unasked. */
  isFirstLaunch: boolean
  /** Shows the system prompt, and advances whatever the answer is. */
  requestStepPermission(): Promise<void>
  /** Leaves the permission undetermined, so that its feature requests it at first use. */
  skipStep(): Promise<void>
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
    isBusy: false,
  }))

  async function answerStep({ shouldPrompt }: { shouldPrompt: boolean }): Promise<void> {
    const { step, isBusy } = store.getState()
    if (!step || isBusy) return
    store.setState({ isBusy: true })
    const debounce = new Promise((resolve) => setTimeout(resolve, STEP_DEBOUNCE_MS))
    if (shouldPrompt) await permissions.requestPermission(step)

    const nextStep = steps.at(steps.indexOf(step) + 1) ?? null
    if (!nextStep) completionStore.setState({ isComplete: true })
    store.setState({ step: nextStep })
    await debounce
    store.setState({ isBusy: false })
  }

  return {
    store,
    steps,
    isFirstLaunch,
    requestStepPermission: () => answerStep({ shouldPrompt: true }),
    skipStep: () => answerStep({ shouldPrompt: false }),
  }
}
