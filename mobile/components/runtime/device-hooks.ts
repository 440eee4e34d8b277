import { useEffect, useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import type { PermissionName, PermissionStatus } from '@/lib/services/device'
import { useRuntime } from './runtime-context'

export function useIsOnline(): boolean {
  const { networkMonitor } = useRuntime().services
  return useSyncExternalStore(networkMonitor.subscribe, () => networkMonitor.getState().isOnline)
}

export function useIsLocked(): boolean {
  const { subscribe, getState } = useRuntime().services.lockStateMonitor
  return useSyncExternalStore(subscribe, () => getState().isLocked)
}

export function usePermissionStatus(name: PermissionName): PermissionStatus {
  return useStore(useRuntime().permissions.store, (statuses) => statuses[name])
}

export function useIsScreenReaderEnabled(): boolean {
  const { screenReader } = useRuntime().services
  return useSyncExternalStore(screenReader.subscribe, () => screenReader.getState().isEnabled)
}

/**
 * Has the screen reader announce each new `text`, because iOS has no live regions. A new
 * `occurrenceKey` repeats the same text. A text that is replaced while it waits is dropped.
 */
export function useAnnouncement(text: string | null | undefined, occurrenceKey?: unknown): void {
  const { services, speechOutput } = useRuntime()
  useEffect(() => {
    if (!text || !services.screenReader.getState().isEnabled) return
    const abortController = new AbortController()
    void speechOutput.speakText(text, { signal: abortController.signal })
    return () => abortController.abort()
  }, [text, occurrenceKey, services, speechOutput])
}
