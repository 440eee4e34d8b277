import type { ReactNode } from 'react'
import { CameraScreen } from '@/components/camera/camera-screen'
import { OnboardingGate } from '@/components/onboarding/onboarding-screen'

export default function CameraRoute(): ReactNode {
  return (
    <OnboardingGate>
      <CameraScreen />
    </OnboardingGate>
  )
}
