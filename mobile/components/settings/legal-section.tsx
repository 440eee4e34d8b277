import { router } from 'expo-router'
import FileText from 'lucide-react-native/icons/file-text'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import UserX from 'lucide-react-native/icons/user-x'
import { useState, type ReactNode } from 'react'
import { DeleteAccountDialog } from '@/components/account/delete-account-dialog'
import { ListRow } from '@/components/ui/list-row'
import { ListSection } from '@/components/ui/list-section'

export function LegalSection(): ReactNode {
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
