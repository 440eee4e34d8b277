import { router } from 'expo-router'
import Download from 'lucide-react-native/icons/download'
import type { ReactNode } from 'react'
import { createStore, useStore } from 'zustand'
import { usePlan } from '@/components/runtime/account-hooks'
import { usePermissionStatus } from '@/components/runtime/device-hooks'
import { useRuntime } from '@/components/runtime/runtime-context'
import { useSetting } from '@/components/runtime/store-hooks'
import { Notice } from '@/components/ui/notice'
import { LIBRARY_DENIED_TEXT } from '@/lib/photos/photo-text'

/** A dismissal lasts until the next launch. */
const dismissalStore = createStore(() => ({ isUpgradeDismissed: false, isDenialDismissed: false }))

/** Explains why photos are not being copied to the system library. */
export function LibraryNotice(): ReactNode {
  const { services } = useRuntime()
  const { tier } = usePlan()
  const { isUpgradeDismissed, isDenialDismissed } = useStore(dismissalStore)
  const [isSavingEnabled] = useSetting('saveToLibraryEnabled')
  const isDenied = usePermissionStatus('photoLibrary') === 'denied'
  return (
    <>
      {tier === 'free' && !isUpgradeDismissed && (
        <Notice
          icon={Download}
          text="These photos are only in Smidge."
          action={{ label: 'Upgrade to save to Photos', onPress: () => router.navigate('/plans') }}
          className="mx-4 mb-4"
          onDismiss={() => dismissalStore.setState({ isUpgradeDismissed: true })}
        />
      )}
      {isDenied && isSavingEnabled && !isDenialDismissed && (
        <Notice
          text={LIBRARY_DENIED_TEXT}
          action={{
            label: 'Open Settings',
            onPress: services.permissionService.openSystemSettings,
          }}
          className="mx-4 mb-4"
          onDismiss={() => dismissalStore.setState({ isDenialDismissed: true })}
        />
      )}
    </>
  )
}
