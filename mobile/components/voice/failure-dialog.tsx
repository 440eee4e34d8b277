import Download from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { useRuntime } from '@/components/runtime/runtime-context'
import { Button } from '@/components/ui/button'
import { Dialog } from '@/components/ui/dialog'
import type { ListeningFailureReason } from '@/lib/voice/recognition-loop'

const TEXTS_BY_REASON: Record<ListeningFailureReason, { title: string; description: string }> = {
  download_required: {
    title: 'Get English for voice',
    description:
      'Smidge listens on this phone, so your voice is never uploaded. For that, the phone needs to download English once.',
  },
  unsupported: {
    title: 'Voice isn’t available',
    description:
      'This phone can’t understand English without uploading your voice, and Smidge never does that. The buttons and spoken tips still work.',
  },
  service_disabled: {
    title: 'Voice isn’t ready',
    description:
      'This phone’s speech recognition isn’t answering. Turn on Dictation or voice typing in the phone’s keyboard settings, then try again.',
  },
  microphone_busy: {
    title: 'The microphone is busy',
    description:
      'A call or another app may be using it. When that’s finished, turn the microphone on again.',
  },
  not_allowed: {
    title: 'Smidge can’t listen',
    description: 'Allow the microphone and speech recognition for Smidge, then try again.',
  },
}

export function FailureDialog({ reason }: { reason: ListeningFailureReason }): ReactNode {
  const { voiceController, services } = useRuntime()
  return (
    <Dialog
      {...TEXTS_BY_REASON[reason]}
      closeLabel={reason === 'download_required' ? 'Not now' : 'Close'}
      onClose={voiceController.closeDialog}>
      {reason === 'download_required' && (
        <Button label="Download" icon={Download} onPress={voiceController.downloadLanguage} />
      )}
      {reason === 'not_allowed' && (
        <Button label="Open Settings" onPress={services.permissionService.openSystemSettings} />
      )}
    </Dialog>
  )
}
