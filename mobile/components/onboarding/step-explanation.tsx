import ShieldCheck from 'lucide-react-native/icons/shield-check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { Heading, Text } from '@/components/ui/text'
import type { PermissionName } from '@/lib/services/device'
import { TEXTS_BY_STEP } from './step-texts'

export function StepExplanation({ step }: { step: PermissionName }): ReactNode {
  const { label, title, reason, privacyNote } = TEXTS_BY_STEP[step]
  return (
    <View className="mt-1 gap-2">
      <Text variant="label" className="text-primary">
        {label}
      </Text>
      <Heading level={1} variant="display">
        {title}
      </Heading>
      <Text className="text-muted-foreground">{reason}</Text>
      <View className="mt-1 flex-row items-center gap-2.5">
        <Icon icon={ShieldCheck} size={18} color="muted-foreground" />
        <Text variant="caption" className="flex-1">
          {privacyNote}
        </Text>
      </View>
    </View>
  )
}
