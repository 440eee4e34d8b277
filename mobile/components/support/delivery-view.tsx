import type { ReactNode } from 'react'
import { useAnnouncement } from '@/components/runtime/device-hooks'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { navigateBack } from '@/components/ui/navigation'
import type { SupportMessage } from '@/lib/support/support-state'
import { APPEARANCE_BY_DELIVERY_STATUS } from './delivery-appearance'
import { useDeliveryStatus } from './support-hooks'

interface DeliveryViewProps {
  message: SupportMessage
  onNewMessage(): void
}

/** Replaces the form after Send, and follows the message until it is sent. */
export function DeliveryView({ message, onNewMessage }: DeliveryViewProps): ReactNode {
  const { icon, title, description } = APPEARANCE_BY_DELIVERY_STATUS[useDeliveryStatus(message)]
  useAnnouncement(`${title}. ${description}`)
  return (
    <EmptyState
      icon={icon}
      title={title}
      description={`${description} We’ll reply to ${message.email}.`}>
      <Button label="Done" className="min-w-48" onPress={navigateBack} />
      <Button label="Write another" variant="link" size="compact" onPress={onNewMessage} />
    </EmptyState>
  )
}
