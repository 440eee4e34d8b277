import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import { Icon } from '@/components/ui/icon'
import { ListSection } from '@/components/ui/list'
import { Text } from '@/components/ui/text'
import { hasDraftContent, type SupportMessage } from '@/lib/support/support-state'
import { APPEARANCE_BY_DELIVERY_STATUS } from './delivery-appearance'
import { useDeliveryStatus } from './support-hooks'

const dateFormat = new Intl.DateTimeFormat(undefined, { day: 'numeric', month: 'short' })

interface EditProps {
  onEdit(messageId: string): void
}

export function MessageList({ onEdit }: EditProps): ReactNode {
  const messages = useStore(useRuntime().supportController.store, (state) => state.messages)
  if (messages.length === 0) return null
  return (
    <ListSection title="Your messages">
      {messages.map((message) => (
        <MessageRow key={message.id} message={message} onEdit={onEdit} />
      ))}
    </ListSection>
  )
}

function MessageRow({ message, onEdit }: EditProps & { message: SupportMessage }): ReactNode {
  const status = useDeliveryStatus(message)
  const { icon, color, title, description } = APPEARANCE_BY_DELIVERY_STATUS[status]
  return (
    <View className="gap-1 py-3">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full flex-row items-center gap-2">
          <Icon icon={icon} size={18} color={color} />
          <Text variant="strong" className="shrink">
            {title}
          </Text>
        </View>
        <Text variant="caption">{dateFormat.format(message.createdAtMs)}</Text>
      </View>
      <Text numberOfLines={2} className="text-sm">
        {message.body}
      </Text>
      {status !== 'sent' && <Text variant="caption">{description}</Text>}
      {status === 'rejected' && <EditButton messageId={message.id} onEdit={onEdit} />}
    </View>
  )
}

function EditButton({ messageId, onEdit }: EditProps & { messageId: string }): ReactNode {
  const { store } = useRuntime().supportController
  const [isDialogOpen, setDialogOpen] = useState(false)

  function requestEdit(): void {
    if (hasDraftContent(store.getState().draft)) setDialogOpen(true)
    else onEdit(messageId)
  }

  return (
    <>
      <Button
        label="Edit message"
        variant="outline"
        size="compact"
        className="mt-1 self-start"
        onPress={requestEdit}
      />
      {isDialogOpen && (
        <Dialog
          title="Replace what you’re writing?"
          description="This message takes the place of the one in the form. To keep that one, send it first."
          onClose={() => setDialogOpen(false)}>
          <Button label="Replace" variant="destructive" onPress={() => onEdit(messageId)} />
        </Dialog>
      )}
    </>
  )
}
