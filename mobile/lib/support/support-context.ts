import type { QueryClient } from '@tanstack/react-query'
import { createStore, type StoreApi } from 'zustand'
import type { AccountSession } from '@/lib/account/account-session'
import type { ToastStore } from '@/lib/notices/toast-store'
import type { Services } from '@/lib/services/services'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/storage/persisted-store'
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

export interface SupportDependencies {
  accountSession: AccountSession
  queryClient: QueryClient
  storage: KeyValueStorage
  toastStore: ToastStore
  services: Pick<Services, 'attachmentStore'>
  openSupport(): void
}

export interface SupportContext extends SupportDependencies {
  store: StoreApi<SupportState>
  activityStore: StoreApi<SupportActivity>
  /** Resolves to whether the current state of `store` has reached storage. */
  waitForWrite(): Promise<boolean>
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

  let lastWriteResult = Promise.resolve(true)
  const store = await loadPersistedStore(storage, 'support', supportStateSchema, async (result) => {
    lastWriteResult = result
    activityStore.setState({ hasStorageFailure: !(await result) })
  })
  return { ...dependencies, store, activityStore, waitForWrite: () => lastWriteResult }
}
