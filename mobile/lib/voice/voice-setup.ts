import type { ToastStore } from '@/lib/notices/toast-store'
import type { Permissions } from '@/lib/permissions/permissions'
import type { Services } from '@/lib/services/services'
import type { SettingsStore } from '@/lib/settings/settings'

const VOICE_PERMISSIONS = ['microphone', 'speech'] as const

const DENIAL_TEXTS = {
  microphone: 'Voice commands need the microphone.',
  speech: 'Voice commands need speech recognition.',
}

export interface VoiceSetupDependencies {
  services: Pick<Services, 'voice' | 'screenReader' | 'permissionService' | 'lockStateMonitor'>
  permissions: Permissions
  settingsStore: SettingsStore
  toastStore: Pick<ToastStore, 'showToast'>
}

export function isVoiceEnabled({ permissions, settingsStore }: VoiceSetupDependencies): boolean {
  const statuses = permissions.store.getState()
  const isDenied = VOICE_PERMISSIONS.some((name) => statuses[name] === 'denied')
  return settingsStore.getState().voiceEnabled && !isDenied
}

/** Resolves to whether all are granted. A denial hides the button, so a toast explains it. */
export async function requestVoicePermissions({
  services,
  permissions,
  toastStore,
}: VoiceSetupDependencies): Promise<boolean> {
  const { lockStateMonitor } = services
  for (const name of VOICE_PERMISSIONS) {
    // The system shows no permission prompt over the Lock Screen.
    const needsUnlock =
      permissions.store.getState()[name] === 'undetermined' && lockStateMonitor.getState().isLocked
    if (needsUnlock && !(await lockStateMonitor.requestUnlock())) return false
    if ((await permissions.requestPermission(name)) === 'granted') continue
    toastStore.showToast({
      text: DENIAL_TEXTS[name],
      action: {
        label: 'Open Settings',
        onPress: () => void services.permissionService.openSystemSettings(),
      },
    })
    return false
  }
  return true
}

export async function downloadLanguage({
  services,
  toastStore,
}: VoiceSetupDependencies): Promise<void> {
  toastStore.showToast({ text: 'Getting English for voice commands. This can take a few minutes.' })
  try {
    if ((await services.voice.recognizer.downloadLanguage()) === 'pending') return
    toastStore.showToast({ tone: 'success', text: 'English is ready. Turn the microphone on.' })
  } catch {
    toastStore.showToast({
      tone: 'error',
      text: 'English didn’t download. Check your connection and try again.',
    })
  }
}
