import type { ToastStore } from '@/lib/notices/toast-store'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/persisted-store'
import { settingsSchema, type SettingsStore } from './settings'

export function loadSettingsStore(
  storage: KeyValueStorage,
  toastStore: ToastStore
): Promise<SettingsStore> {
  return loadPersistedStore(storage, 'settings', settingsSchema, async (writeResult) => {
    if (await writeResult) return
    toastStore.showToast({
      tone: 'error',
      text: 'That setting wasn’t saved for next time. Check that your phone has free storage.',
    })
  })
}
