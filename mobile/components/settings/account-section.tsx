import { router } from 'expo-router'
import CircleUser from 'lucide-react-native/icons/circle-user'
import CreditCard from 'lucide-react-native/icons/credit-card'
import LogOut from 'lucide-react-native/icons/log-out'
import Mail from 'lucide-react-native/icons/mail'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState, type ReactNode } from 'react'
import { SignOutDialog } from '@/components/account/sign-out-dialog'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useAccountEmail } from '@/components/runtime/store-hooks'
import { ListRow, ListSection } from '@/components/ui/list'

export function AccountSection(): ReactNode {
  const { billingController } = useRuntime()
  const email = useAccountEmail()
  const [isDialogOpen, setDialogOpen] = useState(false)

  return (
    <>
      <ListSection title="Account and help">
        {email ? (
          <ListRow
            icon={LogOut}
            title="Sign out"
            description={email}
            onPress={() => setDialogOpen(true)}
          />
        ) : (
          <ListRow
            icon={CircleUser}
            title="Sign in"
            description="Keep your plan on a new phone"
            onPress={() => router.navigate('/sign-in')}
          />
        )}
        <ListRow icon={Sparkles} title="Plans" onPress={() => router.navigate('/plans')} />
        <ListRow
          icon={CreditCard}
          title="Manage subscription"
          onPress={billingController.manageSubscription}
        />
        <ListRow icon={Mail} title="Contact support" onPress={() => router.navigate('/support')} />
      </ListSection>
      {isDialogOpen && <SignOutDialog onClose={() => setDialogOpen(false)} />}
    </>
  )
}
