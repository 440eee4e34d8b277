import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { useIsLocked } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { OnboardingScreen } from './onboarding-screen'

/** Shows onboarding in place of its children until it is complete. */
export function OnboardingGate({ children }: { children: ReactNode }): ReactNode {
  const step = useStore(useRuntime().onboardingController.store, (state) => state.step)
  // The system shows no permission prompt over the Lock Screen.
  const isLocked = useIsLocked()
  return step && !isLocked ? <OnboardingScreen step={step} /> : children
}
