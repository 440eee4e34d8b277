import { useSyncExternalStore } from 'react'
import { useRuntime } from '@/lib/runtime/runtime-context'

export function useIsLocked(): boolean {
  const { subscribe, getState } = useRuntime().services.lockStateMonitor
  return useSyncExternalStore(subscribe, () => getState().isLocked)
}
