import { useFocusEffect } from 'expo-router'
import { type ReactNode, useCallback, useState } from 'react'
import { useStore } from 'zustand'
import { useAnnouncement } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { navigateBack } from '@/components/ui/navigation'
import { Notice } from '@/components/ui/notice'
import { Screen, ScreenBody } from '@/components/ui/screen'
import { ScreenHeader } from '@/components/ui/screen-header'
import type { SupportMessage } from '@/lib/support/support-state'
import { APPEARANCE_BY_DELIVERY_STATUS } from './delivery-appearance'
import { MessageList } from './message-list'
import { SupportForm } from './support-form'
import { useDeliveryStatus } from './support-hooks'

export function SupportScreen(): ReactNode {
  const { store, activityStore, editMessage, setScreenOpen } = useRuntime().supportController
  const [submittedId, setSubmittedId] = useState<string | null>(null)
  const [editedId, setEditedId] = useState<string | null>(null)
  const submittedMessage = useStore(store, ({ messages }) =>
    messages.find(({ id, status }) => id === submittedId && status !== 'rejected')
  )
  const hasStorageFailure = useStore(activityStore, (activity) => activity.hasStorageFailure)

  useFocusEffect(
    useCallback(() => {
      setScreenOpen(true)
      return () => setScreenOpen(false)
    }, [setScreenOpen])
  )

  function startEditing(messageId: string): void {
    editMessage(messageId)
    setEditedId(messageId)
  }

  return (
    <Screen>
      <ScreenHeader title="Contact support" />
      {hasStorageFailure && submittedMessage?.status !== 'sent' && (
        <Notice
          tone="error"
          text="Your phone couldn’t save this message. Keep Smidge open until it’s sent."
          className="mx-4 mb-3"
        />
      )}
      {submittedMessage ? (
        <DeliveryView message={submittedMessage} onNewMessage={() => setSubmittedId(null)} />
      ) : (
        // A new key scrolls back to the form and clears its errors.
        <ScreenBody key={editedId}>
          <SupportForm onSubmitted={setSubmittedId} />
          <MessageList onEdit={startEditing} />
        </ScreenBody>
      )}
    </Screen>
  )
}

interface DeliveryViewProps {
  message: SupportMessage
  onNewMessage(): void
}

/** Replaces the form after Send, and follows the message until it is sent. */
function DeliveryView({ message, onNewMessage }: DeliveryViewProps): ReactNode {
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
