import { router } from 'expo-router'
import FileText from 'lucide-react-native/icons/file-text'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import UserX from 'lucide-react-native/icons/user-x'
import { type ReactNode, useState } from 'react'
import { DeleteAccountDialog } from '@/components/account/delete-account-dialog'
import { ListRow, ListSection } from '@/components/ui/list'
import { Screen, ScreenBody } from '@/components/ui/screen'
import { ScreenHeader } from '@/components/ui/screen-header'
import { AccountSection } from './account-section'
import { CameraSection } from './camera-section'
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

function LegalSection(): ReactNode {
  const [isDialogOpen, setDialogOpen] = useState(false)
  return (
    <>
      <ListSection title="Terms and your data">
        <ListRow icon={FileText} title="Terms" onPress={() => router.navigate('/terms')} />
        <ListRow icon={ShieldCheck} title="Privacy" onPress={() => router.navigate('/privacy')} />
        <ListRow
          icon={UserX}
          title="Delete account"
          isDestructive
          onPress={() => setDialogOpen(true)}
        />
      </ListSection>
      {isDialogOpen && <DeleteAccountDialog onClose={() => setDialogOpen(false)} />}
    </>
  )
}
