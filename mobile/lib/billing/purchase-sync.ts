import { entitlementSchema } from '@smidge/core/entitlement/entitlement'
import { isUpgrade } from '@smidge/core/entitlement/products'
import { noop, QueryObserver, type QueryClient } from '@tanstack/react-query'
import { millisecondsInMinute } from 'date-fns/constants'
import type { AccountSession } from '@/lib/account/account-session'
import type { EntitlementCache, PurchaseRecord } from '@/lib/account/entitlement-cache'
import { hasErrorCode, type ApiRequest } from '@/lib/api/http-client'
import { getRetryDelayMs } from '@/lib/api/query-client'
import type { Billing, StorePurchase } from '@/lib/services/billing'

const STORE_QUERY_KEY = ['store-purchase']
const REPORT_QUERY_KEY = ['purchase-report']
/** Each report makes the server query the store, so an unchanged one is not repeated sooner. */
const REPORT_STALE_TIME_MS = 5 * millisecondsInMinute

type ReportStatus = PurchaseRecord['status']

/** Reports the store's current subscription, or its absence, to the server. */
interface PurchaseSync {
  /** Records `purchase` at once. Resolves when its verification ends, which an outage delays. */
  acceptPurchase(purchase: StorePurchase): Promise<void>
  /** Re-reads the store and repeats the report, for a change that creates no transaction. */
  repeatReport(): void
}

export interface PurchaseSyncDependencies {
  accountSession: AccountSession
  entitlementCache: EntitlementCache
  queryClient: QueryClient
  services: { billing: Billing }
}

export function createPurchaseSync({
  services: { billing },
  accountSession,
  entitlementCache,
  queryClient,
}: PurchaseSyncDependencies): PurchaseSync {
  const getRecord = (): PurchaseRecord | null => entitlementCache.store.getState().purchaseRecord
  /** A purchase of this launch, until the store's list includes it. */
  let unlistedPurchase: StorePurchase | null = null

  function handleStorePurchase(purchase: StorePurchase | null): void {
    if (
      purchase &&
      unlistedPurchase &&
      !isUpgrade(purchase.productId, unlistedPurchase.productId)
    ) {
      unlistedPurchase = null
    }
    const currentPurchase = unlistedPurchase ?? purchase
    if (currentPurchase) void reportPurchase(currentPurchase)
    else reportNoPurchase()
  }

  function reportPurchase(purchase: StorePurchase): Promise<void> {
    if (!isRecorded(purchase)) writeRecord(purchase, 'unverified')
    const { platform, receipt, isRestore } = purchase
    return runReport(purchase, async (signal) => {
      const json = { platform, receipt, isRestore }
      const error = await sendReport({
        method: 'POST',
        path: '/entitlement/verify',
        json,
        signal,
      }).catch((cause: unknown) => {
        if (!hasErrorCode(cause, 'receipt_invalid', 'receipt_expired')) throw cause
        void entitlementCache.refreshEntitlement()
        return cause
      })
      const status = error ? 'rejected' : 'verified'
      if (isRecorded(purchase)) writeRecord(purchase, status)
      // The store redelivers or refunds an unfinished purchase, so an invalid one loses no payment.
      if (!hasErrorCode(error, 'receipt_invalid')) await billing.finishPurchase(purchase)
      return status
    })
  }

  function reportNoPurchase(): void {
    const { entitlement, purchaseRecord } = entitlementCache.store.getState()
    if (purchaseRecord) writeRecord(purchaseRecord, 'ended')
    else if (!entitlement || entitlement.tier === 'free') return
    void runReport(null, async (signal) => {
      await sendReport({ method: 'DELETE', path: '/entitlement/receipt', signal })
      if (getRecord()?.status === 'ended')
        entitlementCache.updatePurchaseData({ purchaseRecord: null })
      return 'ended'
    })
  }

  /** Retries `attemptReport` until it resolves, or a report of another purchase cancels it. */
  function runReport(
    purchase: StorePurchase | null,
    attemptReport: (signal: AbortSignal) => Promise<ReportStatus>
  ): Promise<void> {
    const queryKey = [...REPORT_QUERY_KEY, purchase?.transactionId, purchase?.productId]
    if (!queryClient.getQueryState(queryKey)) clearReports()
    return queryClient
      .query({
        queryKey,
        queryFn: ({ signal }) => attemptReport(signal),
        retry: true,
        retryDelay: getRetryDelayMs,
        staleTime: ({ state }) => (state.data === 'rejected' ? 0 : REPORT_STALE_TIME_MS),
      })
      .then(noop, noop)
  }

  async function sendReport(request: Omit<ApiRequest<unknown>, 'responseSchema'>): Promise<void> {
    entitlementCache.setEntitlement(
      await accountSession.sendRequest({ ...request, responseSchema: entitlementSchema })
    )
  }

  function isRecorded({ productId, transactionId }: StorePurchase): boolean {
    const record = getRecord()
    const isMatch = record?.transactionId === transactionId && record.productId === productId
    return isMatch && record.status !== 'ended'
  }

  function writeRecord(
    { productId, transactionId }: StorePurchase | PurchaseRecord,
    status: ReportStatus
  ): void {
    entitlementCache.updatePurchaseData({ purchaseRecord: { productId, transactionId, status } })
  }

  function clearReports(): void {
    queryClient.removeQueries({ queryKey: REPORT_QUERY_KEY })
  }

  function readStore(): void {
    // Unlike an invalidation, a reset never reuses a read that is already in flight.
    void queryClient.resetQueries({ queryKey: STORE_QUERY_KEY })
  }

  function repeatReport(): void {
    clearReports()
    readStore()
  }

  // A permanent observer reads the store at launch, on reconnect and on return to the foreground.
  // It pauses offline, where a store's cache omits a subscription that renewed in the meantime.
  new QueryObserver(queryClient, {
    queryKey: STORE_QUERY_KEY,
    queryFn: () => billing.currentEntitlement(),
  }).subscribe((result) => {
    if (result.isSuccess && result.fetchStatus === 'idle') handleStorePurchase(result.data)
  })

  billing.subscribe(readStore)

  accountSession.subscribeToAccountChange(() => {
    const record = getRecord()
    if (record?.status === 'verified') writeRecord(record, 'unverified')
    repeatReport()
  })

  return {
    acceptPurchase(purchase) {
      // Only this report may move the purchase to the current account.
      unlistedPurchase = { ...purchase, isRestore: false }
      repeatReport()
      return reportPurchase(purchase)
    },
    repeatReport,
  }
}
