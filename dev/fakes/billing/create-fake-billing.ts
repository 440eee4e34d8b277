import {
  isUpgrade,
  PRODUCT_IDS,
  TRIAL_DURATION_DAYS,
  type ProductId,
} from '@smidge/core/entitlement/products'
import type { StoreApi } from 'zustand'
import type { Billing, StoreProduct, StorePurchase } from '@/lib/services/billing'
import type { NetworkMonitor } from '@/lib/services/device'
import { sendDevRequest } from '../../send-dev-request'
import { encodeFakeReceipt } from '../../server/fake-receipt'
import {
  getActiveSubscription,
  hasTrialOffer,
  startSubscription,
  type StoreAccount,
  type StoreTransaction,
} from './store-account'

export const SHORT_SUBSCRIPTION_SECONDS = 15

const DISPLAY_PRICES: Record<ProductId, string> = {
  'smidge.premium.monthly': '$3.99',
  'smidge.premium.annual': '$29.99',
  'smidge.elite.monthly': '$7.99',
  'smidge.elite.annual': '$59.99',
}

/** `expire` buys a subscription that ends after `SHORT_SUBSCRIPTION_SECONDS`. */
export type PurchaseAnswer = 'buy' | 'pending' | 'fail' | 'expire' | 'cancel'
export type ManagementAnswer = 'renew' | 'expire' | 'cancel'

interface FakeBilling extends Billing {
  /** Starts `productId` without a sheet, as an approval or a purchase on another device does. */
  activateProduct(productId: ProductId): void
  renewSubscription(): void
  expireSubscription(): Promise<void>
}

interface FakeBillingOptions {
  apiUrl: string
  accountStore: StoreApi<StoreAccount>
  networkMonitor: NetworkMonitor
  showPurchaseSheet(product: StoreProduct): Promise<PurchaseAnswer>
  showManagementSheet(subscription: StoreTransaction | null): Promise<ManagementAnswer>
}

export function createFakeBilling(options: FakeBillingOptions): FakeBilling {
  const { apiUrl, accountStore, networkMonitor } = options

  function assertReachable(): void {
    if (!accountStore.getState().isReachable || !networkMonitor.getState().isOnline) {
      throw new Error('The store is unreachable')
    }
  }

  function getProduct(productId: ProductId): StoreProduct {
    const hasTrial = hasTrialOffer(accountStore.getState(), productId)
    const trialDayCount = hasTrial ? TRIAL_DURATION_DAYS : null
    return { productId, displayPrice: DISPLAY_PRICES[productId], trialDayCount }
  }

  function findPurchase(): StorePurchase | null {
    const account = accountStore.getState()
    const subscription = getActiveSubscription(account)
    return subscription && account.isSynced
      ? createPurchase({ ...subscription, scheduledProductId: account.scheduledProductId })
      : null
  }

  function activateProduct(productId: ProductId): void {
    accountStore.setState((account) => startSubscription(account, productId))
  }

  function renewSubscription(): void {
    const { subscription, scheduledProductId } = accountStore.getState()
    if (subscription) activateProduct(scheduledProductId ?? subscription.productId)
  }

  async function expireSubscription(): Promise<void> {
    const activeSubscription = getActiveSubscription(accountStore.getState())
    if (!activeSubscription) return
    const subscription = { ...activeSubscription, expiresAt: new Date().toISOString() }
    // Updates the fake store's backend. The server learns of the change only by querying that.
    await sendDevRequest(`${apiUrl}/dev/store/receipts`, {
      method: 'POST',
      body: JSON.stringify(createPurchase(subscription)),
    })
    accountStore.setState({ subscription, scheduledProductId: null })
  }

  return {
    activateProduct,
    renewSubscription,
    expireSubscription,
    async getProducts() {
      const delayMs = accountStore.getState().priceDelaySeconds * 1000
      await new Promise((resolve) => setTimeout(resolve, delayMs))
      assertReachable()
      return PRODUCT_IDS.map(getProduct)
    },
    async purchase(productId) {
      assertReachable()
      const answer = await options.showPurchaseSheet(getProduct(productId))
      if (answer === 'cancel') return { status: 'canceled' }
      if (answer === 'fail') throw new Error('The payment was declined')
      if (answer === 'pending') {
        accountStore.setState({ pendingProductId: productId })
        return { status: 'pending' }
      }
      const currentProductId = findPurchase()?.productId
      if (currentProductId && !isUpgrade(currentProductId, productId)) {
        accountStore.setState({ scheduledProductId: productId })
        return { status: 'scheduled' }
      }
      activateProduct(productId)
      if (answer === 'expire') setTimeout(expireSubscription, SHORT_SUBSCRIPTION_SECONDS * 1000)
      return { status: 'purchased', purchase: findPurchase()! }
    },
    async restore() {
      assertReachable()
      accountStore.setState({ isSynced: true })
      const purchase = findPurchase()
      return purchase ? { status: 'restored', purchase } : { status: 'not_found' }
    },
    async currentEntitlement() {
      assertReachable()
      return findPurchase()
    },
    async finishPurchase({ transactionId }) {
      assertReachable()
      accountStore.setState({ finishedTransactionId: transactionId })
    },
    async openSubscriptionManagement() {
      assertReachable()
      const subscription = getActiveSubscription(accountStore.getState())
      const answer = await options.showManagementSheet(subscription)
      if (answer === 'renew') renewSubscription()
      if (answer === 'expire') await expireSubscription()
    },
    subscribe: (listener) =>
      accountStore.subscribe(({ subscription }, previousAccount) => {
        if (subscription !== previousAccount.subscription) listener()
      }),
  }
}

function createPurchase({ transactionId, ...subscription }: StoreTransaction): StorePurchase {
  const { productId } = subscription
  return { platform: 'ios', receipt: encodeFakeReceipt(subscription), productId, transactionId }
}
