import type { ReactNode } from 'react'
import { Screen, ScreenBody } from '@/components/ui/screen'
import { ScreenHeader } from '@/components/ui/screen-header'
import { AccountSection } from './account-section'
import { CameraSection } from './camera-section'
import { LegalSection } from './legal-section'
import { PermissionsSection } from './permissions-section'
import { PhotosSection } from './photos-section'
import { UsageCard } from './usage-card'
import { VoiceSection } from './voice-section'

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenBody>
        <UsageCard />
        <VoiceSection />
        <CameraSection />
        <PhotosSection />
        <AccountSection />
        <PermissionsSection />
        <LegalSection />
      </ScreenBody>
    </Screen>
  )
}
