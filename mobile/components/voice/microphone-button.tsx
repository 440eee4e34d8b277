import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Mic from 'lucide-react-native/icons/mic'
import MicOff from 'lucide-react-native/icons/mic-off'
import Radio from 'lucide-react-native/icons/radio'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useVoiceState } from '@/components/runtime/store-hooks'
import { IconButton } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { useThemeColors } from '@/components/ui/theme'
import type { ColorToken } from '@/components/ui/tokens'
import type { VoiceState } from '@/lib/voice/voice-controller'
import { COMMAND_APPEARANCES } from './command-appearance'
import { CommandListDialog } from './command-list-dialog'
import { FailureDialog } from './failure-dialog'

interface ButtonAppearance {
  stateLabel: string
  icon: LucideIcon
  badge?: { icon: LucideIcon; color: ColorToken }
}

export function MicrophoneButton(): ReactNode {
  const { toggleListening } = useRuntime().voiceController
  const state = useVoiceState((voiceState) => voiceState)
  const colors = useThemeColors()
  if (!state.isEnabled) return null

  const { stateLabel, icon, badge } = getButtonAppearance(state)
  return (
    <View>
      <IconButton
        label={`Microphone, ${stateLabel}`}
        icon={icon}
        className="size-12"
        onPress={toggleListening}
      />
      {badge && (
        <View
          className="pointer-events-none absolute inset-0 rounded-full border-2"
          style={{ borderColor: colors[badge.color] }}>
          <View
            className="absolute -right-1 -top-2 size-[22px] items-center justify-center rounded-full border-2 border-background"
            style={{ backgroundColor: colors[badge.color] }}>
            <Icon icon={badge.icon} color="primary-foreground" size={12} strokeWidth={2.6} />
          </View>
        </View>
      )}
      {state.dialog === 'commands' && <CommandListDialog />}
      {state.dialog === 'failure' && state.failureReason && (
        <FailureDialog reason={state.failureReason} />
      )}
    </View>
  )
}

function getButtonAppearance({ status, caption, failureReason }: VoiceState): ButtonAppearance {
  if (failureReason) return { stateLabel: 'unavailable', icon: MicOff }
  if (status === 'off') return { stateLabel: status, icon: Mic }
  if (status === 'starting') {
    return { stateLabel: status, icon: Mic, badge: { icon: Ellipsis, color: 'muted-foreground' } }
  }
  if (caption?.kind !== 'command') {
    return { stateLabel: status, icon: Mic, badge: { icon: Radio, color: 'primary' } }
  }
  const { icon } = COMMAND_APPEARANCES[caption.command]
  return { stateLabel: status, icon, badge: { icon: Check, color: 'success' } }
}
