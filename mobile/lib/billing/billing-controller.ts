import type { ProductId } from '@smidge/core/entitlement/products'
import { createStore, type StoreApi } from 'zustand'
import type { ToastStore } from '@/lib/notices/toast-store'
import type { PurchaseResult, RestoreResult } from '@/lib/services/billing'
import type { KeyValueStorage } from '@/lib/storage/persisted-store'
import { createPlanStore, type PlanStore } from './plan-store'
import { getActivationText } from './plan-texts'
import { loadPurchaseRecordStore } from './purchase-record'
import { createPurchaseSync, type PurchaseSyncDependencies } from './purchase-sync'

/** How long a purchase waits for its sessions. Verification continues after the timeout. */
const VERIFICATION_TIMEOUT_MS = 2_000

/** `rejected`: the server refused the store's receipt. */
export type BillingOutcome = (PurchaseResult | RestoreResult)['status'] | 'rejected'

export interface BillingController {
  planStore: PlanStore
  /** Not persisted, because the App Store reports nothing when an approval is declined. */
  pendingStore: StoreApi<{ pendingProductId: ProductId | null }>
  /** Rejects if the store is unreachable or the payment fails. */
  purchasePlan(productId: ProductId): Promise<BillingOutcome>
  /** Rejects if the store is unreachable. */
  restorePurchases(): Promise<BillingOutcome>
  /** Shows its own failure. */
  manageSubscription(): Promise<void>
}

export async function loadBillingController(
  dependencies: PurchaseSyncDependencies & { storage: KeyValueStorage; toastStore: ToastStore }
): Promise<BillingController> {
  const { services, storage, entitlementCache, toastStore } = dependencies
  const recordStore = await loadPurchaseRecordStore(storage)
  const planStore = createPlanStore(entitlementCache.store, recordStore)
  const purchaseSync = createPurchaseSync(dependencies, recordStore)
  const pendingStore = createStore(() => ({ pendingProductId: null as ProductId | null }))

  planStore.subscribe(({ productId, tier }) => {
    if (!productId || productId !== pendingStore.getState().pendingProductId) return
    pendingStore.setState({ pendingProductId: null })
    toastStore.showToast({ tone: 'success', text: getActivationText(tier) })
  })

  async function applyResult(result: PurchaseResult | RestoreResult): Promise<BillingOutcome> {
    void purchaseSync.refreshPurchase()
    if (!('purchase' in result)) return result.status
    await Promise.race([
      purchaseSync.acceptPurchase(result.purchase),
      new Promise((resolve) => setTimeout(resolve, VERIFICATION_TIMEOUT_MS)),
    ])
    return recordStore.getState().purchaseRecord?.status === 'rejected' ? 'rejected' : result.status
  }

  return {
    planStore,
    pendingStore,
    async purchasePlan(productId) {
      const result = await services.billing.purchase(productId)
      if (result.status !== 'cancelled') {
        pendingStore.setState({ pendingProductId: result.status === 'pending' ? productId : null })
      }
      return applyResult(result)
    },
    restorePurchases: async () => applyResult(await services.billing.restore()),
    async manageSubscription() {
      try {
        await services.billing.openSubscriptionManagement()
        void purchaseSync.refreshPurchase()
      } catch {
        const text = 'We couldn’t open the store. Check your connection and try again.'
        toastStore.showToast({ tone: 'error', text })
      }
    },
  }
}
