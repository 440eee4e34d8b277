import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleOff from 'lucide-react-native/icons/circle-off'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { usePermissionStatus } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import type { PermissionName } from '@/lib/services/device'

const APPEARANCE_BY_STATUS = {
  granted: { icon: CircleCheck, color: 'success', text: 'Already allowed' },
  denied: { icon: CircleOff, color: 'muted-foreground', text: 'Off in your phone’s settings' },
} as const

export function StepActions({ step }: { step: PermissionName }): ReactNode {
  const { store, requestStepPermission, skipStep } = useRuntime().onboardingController
  const isBusy = useStore(store, (state) => state.isBusy)
  const status = usePermissionStatus(step)
  return (
    // The state is on the group, because a disabled button would lose the keyboard focus.
    <View role="group" aria-disabled={isBusy} className="mt-auto gap-1">
      <Button label="Continue" onPress={requestStepPermission} />
      {status === 'undetermined' ? (
        <Button label="Not now" variant="ghost" className="min-h-11" onPress={skipStep} />
      ) : (
        <DecidedStatus status={status} />
      )}
    </View>
  )
}

/** Replaces the skip button, because the system does not prompt again for a decided `status`. */
function DecidedStatus({ status }: { status: 'granted' | 'denied' }): ReactNode {
  const { text, ...iconProps } = APPEARANCE_BY_STATUS[status]
  return (
    <View className="min-h-11 flex-row items-center justify-center gap-2">
      <Icon size={18} {...iconProps} />
      <Text variant="caption" className="shrink">
        {text}
      </Text>
    </View>
  )
}
