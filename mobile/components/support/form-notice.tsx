import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { useAnnouncement, useIsOnline } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useAccountEmail } from '@/components/runtime/store-hooks'
import { Notice } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import type { SupportDraft } from '@/lib/support/support-state'
import { TEXT_BY_REJECTION_REASON } from '@/lib/support/support-texts'

/** Shows the first that applies: `rejectionReason`, the offline state or the reply address. */
export function FormNotice({ rejectionReason }: Pick<SupportDraft, 'rejectionReason'>): ReactNode {
  const { updateDraft } = useRuntime().supportController
  const accountEmail = useAccountEmail()
  const isOnline = useIsOnline()
  const rejectionText = rejectionReason && TEXT_BY_REJECTION_REASON[rejectionReason]
  useAnnouncement(rejectionText)

  if (rejectionText) {
    const dismissNotice = (): void => updateDraft({ rejectionReason: null })
    return <Notice tone="error" text={rejectionText} onDismiss={dismissNotice} />
  }
  if (!isOnline) {
    return <Notice icon={WifiOff} text="You’re offline. Messages go out once you’re connected." />
  }
  return (
    <Text className="text-muted-foreground">
      A question, a problem or a suggestion? We’ll reply{' '}
      {accountEmail ? `to ${accountEmail}` : 'by e-mail'}.
    </Text>
  )
}
