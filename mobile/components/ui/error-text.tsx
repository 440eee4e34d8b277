import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useAnnouncement } from '@/components/runtime/device-hooks'
import { Icon } from './icon'
import { Text } from './text'

/** An error beside the control that caused it. */
export function ErrorText({ id, text }: { id?: string; text: string }): ReactNode {
  useAnnouncement(text)
  return (
    <View id={id} role="alert" className="flex-row items-center gap-2">
      <Icon icon={CircleAlert} size={16} color="destructive" />
      <Text className="flex-1 text-sm text-destructive">{text}</Text>
    </View>
  )
}
