import { entitlementSchema } from '@smidge/core/entitlement/entitlement'
import { noop, QueryObserver, type QueryClient } from '@tanstack/react-query'
import { millisecondsInHour } from 'date-fns/constants'
import type { AccountSession } from '@/lib/account/account-session'
import type { EntitlementCache } from '@/lib/account/entitlement-cache'
import { hasErrorCode } from '@/lib/api/http-client'
import { getRetryDelayMs } from '@/lib/api/query-client'
import type { Billing, StorePurchase } from '@/lib/services/billing'
import type { PurchaseRecord, PurchaseRecordStore } from './purchase-record'

const STORE_QUERY_KEY = ['store-purchase']
const VERIFICATION_QUERY_KEY = ['receipt-verification']

/** Keeps the purchase record and the server up to date with the store. */
export interface PurchaseSync {
  /** Records `purchase` at once. Resolves when its verification ends, which an outage delays. */
  acceptPurchase(purchase: StorePurchase): Promise<void>
  /** Re-reads the store. Never rejects. */
  refreshPurchase(): Promise<void>
}

export interface PurchaseSyncDependencies {
  accountSession: AccountSession
  entitlementCache: EntitlementCache
  queryClient: QueryClient
  services: { billing: Billing }
}

export function createPurchaseSync(
  {
    services: { billing },
    accountSession,
    entitlementCache,
    queryClient,
  }: PurchaseSyncDependencies,
  recordStore: PurchaseRecordStore
): PurchaseSync {
  function findRecord({ productId, transactionId }: StorePurchase): PurchaseRecord | null {
    const { purchaseRecord: record } = recordStore.getState()
    const isMatch = record?.transactionId === transactionId && record.productId === productId
    return isMatch && record.status !== 'ended' ? record : null
  }

  function writeRecord(
    { productId, transactionId }: StorePurchase | PurchaseRecord,
    status: PurchaseRecord['status']
  ): void {
    recordStore.setState({ purchaseRecord: { productId, transactionId, status } })
  }

  async function sendReceipt(
    { platform, receipt }: StorePurchase,
    signal: AbortSignal
  ): Promise<'verified' | 'rejected'> {
    try {
      const entitlement = await accountSession.sendRequest({
        method: 'POST',
        path: '/entitlement/verify',
        json: { platform, receipt },
        responseSchema: entitlementSchema,
        signal,
      })
      entitlementCache.setEntitlement(entitlement)
      return 'verified'
    } catch (error) {
      if (!hasErrorCode(error, 'receipt_invalid', 'receipt_expired')) throw error
      void entitlementCache.refreshEntitlement()
      return 'rejected'
    }
  }

  function verifyPurchase(purchase: StorePurchase): Promise<void> {
    if (!findRecord(purchase)) writeRecord(purchase, 'unverified')
    const verification = queryClient.query({
      queryKey: getVerificationKey(purchase),
      async queryFn({ signal }) {
        const status = await sendReceipt(purchase, signal)
        if (findRecord(purchase)) writeRecord(purchase, status)
        // The store redelivers or refunds an unfinished purchase, so no payment is lost.
        if (status === 'verified') await billing.finishPurchase(purchase)
        return status
      },
      retry: true,
      retryDelay: getRetryDelayMs,
      staleTime: millisecondsInHour,
      gcTime: millisecondsInHour,
    })
    // It rejects only when a newer verification cancels it.
    return verification.then(noop, noop)
  }

  function clearVerifications(): void {
    queryClient.removeQueries({ queryKey: VERIFICATION_QUERY_KEY })
  }

  function endPurchase(): void {
    const { purchaseRecord } = recordStore.getState()
    if (!purchaseRecord) return
    // The store's list can lag behind a purchase, so the server's pending answer takes precedence.
    const verification = queryClient.getQueryState(getVerificationKey(purchaseRecord))
    if (purchaseRecord.status === 'unverified' && verification?.status === 'pending') return
    writeRecord(purchaseRecord, 'ended')
    clearVerifications()
    void entitlementCache.refreshEntitlement()
  }

  // Unlike an invalidation, a reset never reuses a read that is already in flight.
  const refreshPurchase = (): Promise<void> =>
    queryClient.resetQueries({ queryKey: STORE_QUERY_KEY })

  // A permanent observer reads the store at launch, on reconnect and on return to the foreground.
  // It pauses offline, where a store's cache omits a subscription that renewed in the meantime.
  new QueryObserver(queryClient, {
    queryKey: STORE_QUERY_KEY,
    async queryFn({ signal }) {
      const purchase = await billing.currentEntitlement()
      if (signal.aborted) return null
      if (purchase) void verifyPurchase(purchase)
      else endPurchase()
      return null
    },
  }).subscribe(noop)

  billing.subscribe(refreshPurchase)

  accountSession.subscribeToAccountChange(() => {
    const { purchaseRecord } = recordStore.getState()
    if (purchaseRecord?.status === 'verified') writeRecord(purchaseRecord, 'unverified')
    clearVerifications()
    void refreshPurchase()
  })

  // An ended record only overrides an entitlement that was cached before it.
  entitlementCache.store.subscribe(() => {
    const isEnded = recordStore.getState().purchaseRecord?.status === 'ended'
    if (isEnded) recordStore.setState({ purchaseRecord: null })
  })

  return {
    acceptPurchase(purchase) {
      clearVerifications()
      return verifyPurchase(purchase)
    },
    refreshPurchase,
  }
}

function getVerificationKey(purchase: StorePurchase | PurchaseRecord): string[] {
  return [...VERIFICATION_QUERY_KEY, purchase.transactionId, purchase.productId]
}
