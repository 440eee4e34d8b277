import { entitlementSchema, type Entitlement } from '@smidge/core/entitlement/entitlement'
import { noop, QueryObserver, type QueryClient } from '@tanstack/react-query'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/storage/persisted-store'
import type { AccountSession } from './account-session'

const QUERY_KEY = ['entitlement']
const cachedEntitlementSchema = z.object({ entitlement: entitlementSchema.nullable().catch(null) })

/** The server's last known entitlement, which outlives restarts and outages. */
export interface EntitlementCache {
  store: StoreApi<{ entitlement: Entitlement | null }>
  statusStore: StoreApi<{ hasRefreshFailed: boolean }>
  /** Records the entitlement that another route returned, unless it is another account's. */
  setEntitlement(entitlement: Entitlement): void
  refreshEntitlement(): Promise<void>
}

export async function loadEntitlementCache(
  accountSession: AccountSession,
  queryClient: QueryClient,
  storage: KeyValueStorage
): Promise<EntitlementCache> {
  const store = await loadPersistedStore(storage, 'entitlement', cachedEntitlementSchema)
  const statusStore = createStore(() => ({ hasRefreshFailed: false }))

  function recordEntitlement(entitlement: Entitlement): void {
    store.setState({ entitlement })
    statusStore.setState({ hasRefreshFailed: false })
  }

  // Unlike an invalidation, a reset never reuses a read that is already in flight.
  const refreshEntitlement = (): Promise<void> => queryClient.resetQueries({ queryKey: QUERY_KEY })

  // A permanent observer refetches at launch, on reconnect and on return to the foreground.
  new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    async queryFn({ signal }) {
      try {
        const entitlement = await accountSession.sendRequest({
          method: 'GET',
          path: '/entitlement',
          responseSchema: entitlementSchema,
          signal,
        })
        if (!signal.aborted) recordEntitlement(entitlement)
        return null
      } catch (error) {
        if (!signal.aborted) statusStore.setState({ hasRefreshFailed: true })
        throw error
      }
    },
  }).subscribe(noop)

  accountSession.subscribeToAccountChange((previousClaims) => {
    // Only an anonymous account passes its usage and plan on to the next account.
    if (previousClaims.email) store.setState({ entitlement: null })
    void refreshEntitlement()
  })

  return {
    store,
    statusStore,
    setEntitlement(entitlement) {
      if (entitlement.userId !== accountSession.store.getState().claims?.sub) return
      // A read that is still in flight predates this value.
      void queryClient.cancelQueries({ queryKey: QUERY_KEY })
      recordEntitlement(entitlement)
    },
    refreshEntitlement,
  }
}
