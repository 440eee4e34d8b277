import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { useAnnouncement } from '@/components/runtime/device-hooks'
import type { Toast } from '@/lib/notices/toast-store'
import { IconButton } from './button'
import { Card } from './card'
import { Icon } from './icon'
import { Text } from './text'
import { mergeClassNames } from './theme'

const APPEARANCE_BY_TONE = {
  info: { icon: Info, color: 'foreground' },
  success: { icon: CircleCheck, color: 'success' },
  error: { icon: CircleAlert, color: 'destructive' },
} as const

interface NoticeProps extends Toast {
  /** Defaults to the icon of `tone`. */
  icon?: LucideIcon
  className?: string
  onDismiss?(): void
}

/** A message card with an optional next action. */
export function Notice({
  text,
  tone = 'info',
  icon,
  action,
  className,
  onDismiss,
}: NoticeProps): ReactNode {
  const appearance = APPEARANCE_BY_TONE[tone]
  return (
    <Card className={mergeClassNames('flex-row items-center gap-3 py-3', className)}>
      <Icon icon={icon ?? appearance.icon} color={appearance.color} />
      <View className="flex-1">
        <Text className="text-sm">{text}</Text>
        {action && (
          <Pressable
            role="button"
            className="-mx-2 -my-3 min-h-11 justify-center rounded-lg px-2 py-3 active:opacity-70"
            onPress={action.onPress}>
            <Text className="font-sans-semibold text-sm text-primary underline">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          label="Dismiss"
          icon={X}
          variant="ghost"
          className="-my-2 -mr-3"
          onPress={onDismiss}
        />
      )}
    </Card>
  )
}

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
