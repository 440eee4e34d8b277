import { VOICE_COMMANDS } from '@smidge/core/voice/command-phrases'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Dialog } from '@/components/ui/dialog'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { COMMAND_APPEARANCES, formatCommand } from './command-appearance'

export function CommandListDialog(): ReactNode {
  const { closeDialog } = useRuntime().voiceController
  return (
    <Dialog
      title="Things you can say"
      description="Your voice never leaves this phone."
      closeLabel="Done"
      onClose={closeDialog}>
      <View role="list" className="gap-2.5 pb-3">
        {VOICE_COMMANDS.map((command) => {
          const { icon, hint } = COMMAND_APPEARANCES[command]
          return (
            <View key={command} accessible role="listitem" className="flex-row items-center gap-3">
              <View className="size-9 items-center justify-center rounded-lg bg-secondary">
                <Icon icon={icon} color="primary" size={18} />
              </View>
              <View className="flex-1">
                <Text variant="strong">“{formatCommand(command)}”</Text>
                {hint && <Text variant="caption">{hint}</Text>}
              </View>
            </View>
          )
        })}
      </View>
    </Dialog>
  )
}
