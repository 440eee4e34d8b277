import { useSyncExternalStore } from 'react'
import { useRuntime } from '@/lib/runtime/runtime-context'

export function useIsOnline(): boolean {
  const { networkMonitor } = useRuntime().services
  return useSyncExternalStore(networkMonitor.subscribe, () => networkMonitor.getState().isOnline)
}
