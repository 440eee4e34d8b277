import { useSyncExternalStore } from 'react'
import { useRuntime } from '@/lib/runtime/runtime-context'

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useRuntime().services
  return useSyncExternalStore(screenReader.subscribe, () => screenReader.getState().isEnabled)
}
