import { useStore } from 'zustand'
import { useRuntime } from '@/lib/runtime/runtime-context'
import type { PermissionName, PermissionStatus } from '@/lib/services/permission-service'

export function usePermissionStatus(name: PermissionName): PermissionStatus {
  return useStore(useRuntime().permissions.store, (statuses) => statuses[name])
}
