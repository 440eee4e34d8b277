import ImagePlus from 'lucide-react-native/icons/image-plus'
import X from 'lucide-react-native/icons/x'
import { useState, type ReactNode } from 'react'
import { Keyboard, View } from 'react-native'
import { useStore } from 'zustand'
import { PhotoImage } from '@/components/gallery/photo-image'
import { useAnnouncement } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button, IconButton } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { ErrorText } from '@/components/ui/notice'
import { Text } from '@/components/ui/text'
import type { Photo } from '@/lib/photos/photo'
import { ERROR_TEXT_BY_ATTACHMENT_STATUS } from '@/lib/support/support-texts'
import { PhotoPicker } from './photo-picker'
import { useAttachmentUri } from './support-hooks'

const ATTACHED_TEXT = 'Photo added'

export function AttachmentField({ attachmentId }: { attachmentId: string | null }): ReactNode {
  const { activityStore, attachPhoto } = useRuntime().supportController
  const status = useStore(activityStore, (activity) => activity.attachmentStatus)
  const [isPickerOpen, setPickerOpen] = useState(false)
  const errorText = ERROR_TEXT_BY_ATTACHMENT_STATUS[status]

  function openPicker(): void {
    Keyboard.dismiss()
    setPickerOpen(true)
  }

  function selectPhoto(photo: Photo): void {
    setPickerOpen(false)
    void attachPhoto(photo.localUri)
  }

  return (
    <View className="gap-2">
      {attachmentId && <AttachmentCard attachmentId={attachmentId} />}
      <Button
        label={attachmentId ? 'Change photo' : 'Add a photo (optional)'}
        icon={ImagePlus}
        variant="outline"
        size="compact"
        className="self-start"
        isBusy={status === 'copying'}
        onPress={openPicker}
      />
      {errorText && <ErrorText text={errorText} />}
      {isPickerOpen && <PhotoPicker onSelect={selectPhoto} onClose={() => setPickerOpen(false)} />}
    </View>
  )
}

function AttachmentCard({ attachmentId }: { attachmentId: string }): ReactNode {
  const { removeAttachment } = useRuntime().supportController
  const uri = useAttachmentUri(attachmentId)
  useAnnouncement(ATTACHED_TEXT)
  return (
    <Card className="flex-row items-center gap-3 p-2">
      <View className="size-16 overflow-hidden rounded-lg bg-secondary">
        {uri && <PhotoImage uri={uri} contentFit="cover" />}
      </View>
      <View className="flex-1">
        <Text variant="strong">{ATTACHED_TEXT}</Text>
        <Text variant="caption">With no location data</Text>
      </View>
      <IconButton label="Remove photo" icon={X} variant="ghost" onPress={removeAttachment} />
    </Card>
  )
}
