import { entitlementSchema, type Entitlement } from '@smidge/core/entitlement/entitlement'
import { QueryObserver, type QueryClient } from '@tanstack/react-query'
import { z } from 'zod'
import type { StoreApi } from 'zustand'
import { restartQuery } from '@/lib/api/restart-query'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/persisted-store'
import type { AccountSession } from './account-session'

const QUERY_KEY = ['entitlement']
const cachedEntitlementSchema = z.object({ entitlement: entitlementSchema.nullable().catch(null) })

/** The server's last known entitlement, which outlives restarts and outages. */
export interface EntitlementCache {
  store: StoreApi<{ entitlement: Entitlement | null }>
  /** Records the entitlement that another route returned. */
  setEntitlement(entitlement: Entitlement): void
  refreshEntitlement(): Promise<void>
}

export async function loadEntitlementCache(
  accountSession: AccountSession,
  queryClient: QueryClient,
  storage: KeyValueStorage
): Promise<EntitlementCache> {
  const store = await loadPersistedStore(storage, 'entitlement', cachedEntitlementSchema)

  // A permanent observer refetches at launch, on reconnect and on return to the foreground.
  new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) =>
      accountSession.sendRequest({
        method: 'GET',
        path: '/entitlement',
        responseSchema: entitlementSchema,
        signal,
      }),
    notifyOnChangeProps: ['data'],
  }).subscribe(({ data }) => data && store.setState({ entitlement: data }))

  accountSession.subscribeToAccountChange((previousClaims) => {
    // An anonymous account's usage and plan carry over to the next account; an e-mail account's do not.
    if (previousClaims.email) store.setState({ entitlement: null })
    void queryClient.resetQueries({ queryKey: QUERY_KEY })
  })

  return {
    store,
    setEntitlement(entitlement) {
      if (entitlement.userId !== accountSession.store.getState().claims?.sub) return
      // A read that is still in flight predates this value.
      void queryClient.cancelQueries({ queryKey: QUERY_KEY }, { revert: false })
      queryClient.setQueryData(QUERY_KEY, entitlement)
    },
    refreshEntitlement: () => restartQuery(queryClient, QUERY_KEY),
  }
}
