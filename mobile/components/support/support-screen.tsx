import { useFocusEffect } from 'expo-router'
import { useCallback, useState, type ReactNode } from 'react'
import { useStore } from 'zustand'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Notice } from '@/components/ui/notice'
import { Screen, ScreenBody } from '@/components/ui/screen'
import { ScreenHeader } from '@/components/ui/screen-header'
import { DeliveryView } from './delivery-view'
import { MessageList } from './message-list'
import { SupportForm } from './support-form'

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
