import { router } from 'expo-router'
import Download from 'lucide-react-native/icons/download'
import Lock from 'lucide-react-native/icons/lock'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { usePermissionStatus } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { usePlan, useSetting } from '@/components/runtime/store-hooks'
import { Icon } from '@/components/ui/icon'
import { ListRow, ListSection } from '@/components/ui/list'
import { Notice } from '@/components/ui/notice'
import { SegmentedControl } from '@/components/ui/segmented-control'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import { LIBRARY_DENIED_TEXT } from '@/lib/photos/photo-text'
import type { Settings } from '@/lib/settings/settings'

type SyncMode = Settings['syncMode']

const SYNC_MODE_OPTIONS = [
  { value: 'appOnly', text: 'In-app only' },
  { value: 'mirrorDeletes', text: 'Photos too' },
] as const

const DESCRIPTION_BY_SYNC_MODE: Record<SyncMode, string> = {
  appOnly: 'Deleting a photo here leaves its copy in Photos.',
  mirrorDeletes: 'Deleting a photo here also deletes it from Photos.',
}

export function PhotosSection(): ReactNode {
  const { permissions, services, toastStore } = useRuntime()
  const { tier } = usePlan()
  const isLibraryDenied = usePermissionStatus('photoLibrary') === 'denied'
  const [isSavingEnabled, setSavingEnabled] = useSetting('saveToLibraryEnabled')
  // The stored choices are kept, so that they apply again once access is granted.
  const [storedSyncMode, setSyncMode] = useSetting('syncMode')
  const syncMode = isLibraryDenied ? 'appOnly' : storedSyncMode
  const deniedMessage = {
    text: LIBRARY_DENIED_TEXT,
    action: { label: 'Open Settings', onPress: services.permissionService.openSystemSettings },
  }

  async function requestLibraryAccess(): Promise<boolean> {
    if (isLibraryDenied) toastStore.showToast(deniedMessage)
    return (await permissions.requestPermission('photoLibrary')) === 'granted'
  }

  async function changeSaving(isEnabled: boolean): Promise<void> {
    if (!isEnabled || (await requestLibraryAccess())) setSavingEnabled(isEnabled)
  }

  async function changeSyncMode(nextMode: SyncMode): Promise<void> {
    if (nextMode === 'appOnly' || (await requestLibraryAccess())) setSyncMode(nextMode)
  }

  return (
    <ListSection title="Photos">
      {isLibraryDenied && <Notice {...deniedMessage} className="border-0 px-0" />}
      {tier === 'free' ? (
        <ListRow
          icon={Download}
          title="Save to Photos"
          description="With Premium or Elite"
          accessory={<Icon icon={Lock} size={18} color="muted-foreground" />}
          onPress={() => router.navigate('/plans')}
        />
      ) : (
        <SwitchRow
          icon={Download}
          title="Save to Photos"
          description="A copy of each new photo"
          isChecked={isSavingEnabled && !isLibraryDenied}
          onChange={changeSaving}
        />
      )}
      <View className="gap-2.5 py-3.5">
        <Text variant="strong">When you delete</Text>
        <SegmentedControl
          label="When you delete"
          options={SYNC_MODE_OPTIONS}
          value={syncMode}
          onChange={changeSyncMode}
        />
        <Text variant="caption">{DESCRIPTION_BY_SYNC_MODE[syncMode]}</Text>
      </View>
    </ListSection>
  )
}
