import Clock from 'lucide-react-native/icons/clock'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import type { ComponentProps, ReactNode } from 'react'
import { View } from 'react-native'
import { useAnnouncement, useIsOnline } from '@/components/runtime/device-hooks'
import { useEntitlement, usePlan } from '@/components/runtime/store-hooks'
import { Notice } from '@/components/ui/notice'
import { getPlanName, getScheduledChangeText, QUOTA_PENDING_TEXT } from '@/lib/billing/plan-texts'
import type { PlanActions } from './use-plan-actions'
import type { StoreProducts } from './use-store-products'

interface PlansNoticeProps {
  actions: PlanActions
  products: StoreProducts
}

/** Shows the most relevant of the screen's messages. */
export function PlansNotice({ actions, products }: PlansNoticeProps): ReactNode {
  const { pendingProductId, isQuotaPending, isBilledElsewhere } = usePlan()
  const scheduledChangeText = getScheduledChangeText(useEntitlement())
  const isOnline = useIsOnline()

  function getNoticeProps(): ComponentProps<typeof Notice> | undefined {
    if (actions.isPurchasing || actions.isRestoring) return undefined
    if (!isOnline)
      return { icon: CloudOff, text: 'You’re offline. Connect to buy or restore a plan.' }
    if (products.status === 'unreachable') {
      const action = { label: 'Try again', onPress: products.reloadProducts }
      return { icon: CloudOff, text: 'We can’t reach the store right now.', action }
    }
    if (actions.resultMessage) return actions.resultMessage
    if (pendingProductId) {
      const text = `Your purchase is waiting for approval. ${getPlanName(pendingProductId)} starts as soon as the store confirms it.`
      return { icon: Clock, text }
    }
    if (isQuotaPending) return { icon: Clock, text: QUOTA_PENDING_TEXT }
    if (!isBilledElsewhere)
      return scheduledChangeText ? { icon: Clock, text: scheduledChangeText } : undefined
    return {
      text: 'Your plan isn’t on this phone’s store account. Change it where you bought it, so you don’t pay twice.',
    }
  }

  const noticeProps = getNoticeProps()
  useAnnouncement(noticeProps?.text)
  return <View role="status">{noticeProps && <Notice className="mb-1" {...noticeProps} />}</View>
}
