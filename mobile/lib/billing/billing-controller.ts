import type { ProductId } from '@smidge/core/entitlement/products'
import type { ToastStore } from '@/lib/notices/toast-store'
import type { PurchaseResult, RestoreResult } from '@/lib/services/billing'
import { selectPlan, type PlanStore } from './plan-store'
import { getActivationText } from './plan-texts'
import { createPurchaseSync, type PurchaseSyncDependencies } from './purchase-sync'

/** How long a purchase waits for its sessions. Verification continues after the timeout. */
const VERIFICATION_TIMEOUT_MS = 2_000

/** `rejected`: the server refused the store's receipt. */
export type BillingOutcome = (PurchaseResult | RestoreResult)['status'] | 'rejected'

export interface BillingController {
  planStore: PlanStore
  /** Rejects if the store is unreachable or the payment fails. */
  purchasePlan(productId: ProductId): Promise<BillingOutcome>
  /** Rejects if the store is unreachable. */
  restorePurchases(): Promise<BillingOutcome>
  /** Shows its own failure. */
  manageSubscription(): Promise<void>
}

export async function loadBillingController(
  dependencies: PurchaseSyncDependencies & { toastStore: ToastStore }
): Promise<BillingController> {
  const { services, entitlementCache, toastStore } = dependencies
  const planStore = entitlementCache.deriveStore(selectPlan)
  const purchaseSync = createPurchaseSync(dependencies)

  planStore.subscribe(({ productId, pendingProductId, tier }) => {
    if (!productId || productId !== pendingProductId) return
    entitlementCache.updatePurchaseData({ pendingProductId: null })
    toastStore.showToast({ tone: 'success', text: getActivationText(tier) })
  })

  async function applyResult(result: PurchaseResult | RestoreResult): Promise<BillingOutcome> {
    if (!('purchase' in result)) {
      purchaseSync.repeatReport()
      return result.status
    }
    await Promise.race([
      purchaseSync.acceptPurchase({ ...result.purchase, isRestore: result.status === 'restored' }),
      new Promise((resolve) => setTimeout(resolve, VERIFICATION_TIMEOUT_MS)),
    ])
    return planStore.getState().isReceiptRejected ? 'rejected' : result.status
  }

  return {
    planStore,
    async purchasePlan(productId) {
      const result = await services.billing.purchase(productId)
      if (result.status !== 'canceled') {
        entitlementCache.updatePurchaseData({
          pendingProductId: result.status === 'pending' ? productId : null,
        })
      }
      return applyResult(result)
    },
    restorePurchases: async () => applyResult(await services.billing.restore()),
    async manageSubscription() {
      try {
        await services.billing.openSubscriptionManagement()
        purchaseSync.repeatReport()
      } catch {
        const text = 'We couldn’t open the store. Check your connection and try again.'
        toastStore.showToast({ tone: 'error', text })
      }
    },
  }
}
