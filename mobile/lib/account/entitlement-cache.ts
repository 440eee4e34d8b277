import { entitlementSchema, type Entitlement } from '@smidge/core/entitlement/entitlement'
import { QueryObserver, type QueryClient } from '@tanstack/react-query'
import { z } from 'zod'
import type { StoreApi } from 'zustand'
import type { ApiClient } from '@/lib/api/http-client'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/persisted-store'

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
  apiClient: ApiClient,
  queryClient: QueryClient,
  storage: KeyValueStorage
): Promise<EntitlementCache> {
  const store = await loadPersistedStore(storage, 'entitlement', cachedEntitlementSchema)

  // A permanent observer refetches at launch, on reconnect and on return to the foreground.
  new QueryObserver(queryClient, {
    queryKey: QUERY_KEY,
    queryFn: ({ signal }) =>
      apiClient.sendRequest({
        method: 'GET',
        path: '/entitlement',
        responseSchema: entitlementSchema,
        signal,
      }),
    notifyOnChangeProps: ['data'],
  }).subscribe(({ data }) => data && store.setState({ entitlement: data }))

  return {
    store,
    setEntitlement(entitlement) {
      // A read that is still in flight predates this value.
      void queryClient.cancelQueries({ queryKey: QUERY_KEY }, { revert: false })
      queryClient.setQueryData(QUERY_KEY, entitlement)
    },
    refreshEntitlement: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  }
}
