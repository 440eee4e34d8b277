import { createStore, type StoreApi } from 'zustand'
import { loadPersistedStore } from '@/lib/persisted-store'
import type { BaseRuntime } from '@/lib/runtime/base-runtime'
import type { Services } from '@/lib/services/services'
import { supportStateSchema, type SupportState } from './support-state'

export type RetryReason = 'server_unreachable' | 'rate_limited'

/** The state that does not outlive a launch. */
export interface SupportActivity {
  attachmentStatus: 'idle' | 'copying' | 'failed' | 'too_large'
  /** Why the last attempt at a queued message failed. */
  retryReasonById: Partial<Record<string, RetryReason>>
  /** The last write failed, so the draft and the queue exist only in memory. */
  hasStorageFailure: boolean
  isScreenOpen: boolean
}

export interface SupportDependencies extends Pick<
  BaseRuntime,
  'accountSession' | 'queryClient' | 'storage' | 'toastStore'
> {
  services: Pick<Services, 'attachmentStore'>
  openSupport(): void
}

export interface SupportContext extends SupportDependencies {
  store: StoreApi<SupportState>
  activityStore: StoreApi<SupportActivity>
}

export async function loadSupportContext(
  dependencies: SupportDependencies
): Promise<SupportContext> {
  const { storage } = dependencies
  const activityStore = createStore<SupportActivity>(() => ({
    attachmentStatus: 'idle',
    retryReasonById: {},
    hasStorageFailure: false,
    isScreenOpen: false,
  }))

  function setItem(key: string, value: string): Promise<void> {
    return storage.setItem(key, value).then(
      () => activityStore.setState({ hasStorageFailure: false }),
      () => activityStore.setState({ hasStorageFailure: true })
    )
  }

  const store = await loadPersistedStore({ ...storage, setItem }, 'support', supportStateSchema)
  return { ...dependencies, store, activityStore }
}
