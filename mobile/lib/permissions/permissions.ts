import { createStore, type StoreApi } from 'zustand'
import { PERMISSION_NAMES, type PermissionName, type PermissionStatus } from '@/lib/services/device'
import type { Services } from '@/lib/services/services'

type PermissionStatuses = Record<PermissionName, PermissionStatus>

export interface Permissions {
  store: StoreApi<PermissionStatuses>
  /** Prompts if the user has not decided yet, and returns the resulting status. Never rejects. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>
}

export async function loadPermissions({
  permissionService,
  foregroundMonitor,
}: Pick<Services, 'permissionService' | 'foregroundMonitor'>): Promise<Permissions> {
  async function readStatuses(): Promise<PermissionStatuses> {
    const entries = PERMISSION_NAMES.map(async (name) => [
      name,
      await permissionService.getStatus(name),
    ])
    return Object.fromEntries(await Promise.all(entries))
  }

  const initialStatuses = await readStatuses()
  const store = createStore(() => initialStatuses)

  function refreshStatuses(): Promise<void> {
    return readStatuses().then(
      (statuses) => store.setState(statuses),
      (error: unknown) => console.error('Reading the permission statuses failed', error)
    )
  }

  // The user can change a permission in the system settings while the app is in the background.
  foregroundMonitor.subscribe(({ isForeground }) => {
    if (isForeground) void refreshStatuses()
  })

  return {
    store,
    async requestPermission(name) {
      if (store.getState()[name] === 'undetermined') {
        await permissionService
          .requestPermission(name)
          .catch((error: unknown) => console.error(`Requesting permission ${name} failed`, error))
        // One prompt can decide two permissions: Android has no separate one for speech.
        await refreshStatuses()
      }
      return store.getState()[name]
    },
  }
}
