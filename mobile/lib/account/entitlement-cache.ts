import { entitlementSchema, type Entitlement } from '@smidge/core/entitlement/entitlement'
import { productIdSchema, type ProductId } from '@smidge/core/entitlement/products'
import { QueryObserver, replaceEqualDeep, type QueryClient } from '@tanstack/react-query'
import { z } from 'zod'
import { createStore, type StoreApi } from 'zustand'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/storage/persisted-store'
import type { AccountSession } from './account-session'

const QUERY_KEY = ['entitlement']

const purchaseRecordSchema = z.object({
  productId: productIdSchema,
  transactionId: z.string(),
  /** The server's answer, or `ended` from the store's last report until the server has answered. */
  status: z.enum(['unverified', 'verified', 'rejected', 'ended']),
})
const persistedDataSchema = z.object({
  entitlement: entitlementSchema.nullable().catch(null),
  purchaseRecord: purchaseRecordSchema.nullish().catch(null),
})

export type PurchaseRecord = z.infer<typeof purchaseRecordSchema>

/** The data of the entitlement query, from which the plan is derived. */
export interface EntitlementData {
  /** The server's last answer. */
  entitlement: Entitlement | null
  /** The last subscription that this device's store listed. The receipt is not stored. */
  purchaseRecord: PurchaseRecord | null
  /** Awaits approval. Not persisted, because the App Store does not report a declined approval. */
  pendingProductId: ProductId | null
}

type EntitlementState = EntitlementData & { hasRefreshFailed: boolean }

/** A read-only selection from the query. */
export type DerivedStore<State> = Omit<StoreApi<State>, 'setState'>

/** The one query that holds plan state. It is persisted, so it outlives restarts and outages. */
export interface EntitlementCache {
  store: DerivedStore<EntitlementState>
  deriveStore<State>(selectState: (state: EntitlementState) => State): DerivedStore<State>
  /** Records the entitlement that another route returned, unless it is another account's. */
  setEntitlement(entitlement: Entitlement): void
  updatePurchaseData(changes: Partial<Omit<EntitlementData, 'entitlement'>>): void
  refreshEntitlement(): Promise<void>
}

export async function loadEntitlementCache(
  accountSession: AccountSession,
  queryClient: QueryClient,
  storage: KeyValueStorage
): Promise<EntitlementCache> {
  const { initialData, persistData } = await loadPersistedData(storage)
  const getData = (): EntitlementData => observer.getCurrentResult().data ?? initialData

  // While it has subscribers, it refetches on reconnect and on return to the foreground.
  const observer = new QueryObserver<EntitlementData>(queryClient, {
    queryKey: QUERY_KEY,
    initialData,
    async queryFn({ signal }) {
      const entitlement = await accountSession.sendRequest({
        method: 'GET',
        path: '/entitlement',
        responseSchema: entitlementSchema,
        signal,
      })
      return { ...getData(), entitlement }
    },
  })

  function deriveStore<State>(
    selectState: (state: EntitlementState) => State
  ): DerivedStore<State> {
    function readState(): State {
      const { isError, failureCount } = observer.getCurrentResult()
      return selectState({ ...getData(), hasRefreshFailed: isError || failureCount > 0 })
    }
    const store = createStore(readState)
    observer.subscribe(() => store.setState((state) => replaceEqualDeep(state, readState()), true))
    return store
  }

  function updateData(changes: Partial<EntitlementData>): void {
    queryClient.setQueryData(QUERY_KEY, { ...getData(), ...changes })
  }

  const refreshEntitlement = (): Promise<void> =>
    queryClient.refetchQueries({ queryKey: QUERY_KEY })

  const store = deriveStore((state) => state)
  store.subscribe(persistData)
  accountSession.subscribeToAccountChange((previousClaims) => {
    // Only an anonymous account passes its usage and plan on to the next account.
    if (previousClaims.email) updateData({ entitlement: null })
    void refreshEntitlement()
  })

  return {
    store,
    deriveStore,
    setEntitlement(entitlement) {
      if (entitlement.userId !== accountSession.store.getState().claims?.sub) return
      // A read that is still in flight predates this value.
      void queryClient.cancelQueries({ queryKey: QUERY_KEY })
      updateData({ entitlement })
    },
    updatePurchaseData: updateData,
    refreshEntitlement,
  }
}

async function loadPersistedData(
  storage: KeyValueStorage
): Promise<{ initialData: EntitlementData; persistData(data: EntitlementData): void }> {
  const persistedStore = await loadPersistedStore(storage, 'entitlement', persistedDataSchema)
  // Version 1.0 stored `purchaseRecord` under its own key.
  const legacyStore = await loadPersistedStore(storage, 'purchase', persistedDataSchema)
  const { purchaseRecord: legacyRecord = null } = legacyStore.getState()
  const { entitlement, purchaseRecord = legacyRecord } = persistedStore.getState()
  return {
    initialData: { entitlement, purchaseRecord, pendingProductId: null },
    persistData: (data) => persistedStore.setState(persistedDataSchema.parse(data)),
  }
}
