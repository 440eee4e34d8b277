import { addDays } from 'date-fns/addDays'
import { addMonths } from 'date-fns/addMonths'
import {
  PLAN_BY_PRODUCT_ID,
  TRIAL_DURATION_DAYS,
  TRIAL_PRODUCT_ID,
  type ProductId,
} from '@smidge/core/entitlement/products'
import type { FakeSubscription } from '../../server/fake-receipt'

export interface StoreTransaction extends FakeSubscription {
  transactionId: string
}

/** The state of the user's account at the fake store. */
export interface StoreAccount {
  isReachable: boolean
  priceDelaySeconds: number
  /** False on a device that learns of the subscription only through a restore. */
  isSynced: boolean
  isTrialEligible: boolean
  subscription: StoreTransaction | null
  pendingProductId: ProductId | null
  /** The product that the next renewal switches to. */
  scheduledProductId: ProductId | null
  finishedTransactionId: string | null
}

export const NEW_STORE_ACCOUNT: StoreAccount = {
  isReachable: true,
  priceDelaySeconds: 0,
  isSynced: true,
  isTrialEligible: true,
  subscription: null,
  pendingProductId: null,
  scheduledProductId: null,
  finishedTransactionId: null,
}

export function getActiveSubscription({ subscription }: StoreAccount): StoreTransaction | null {
  return subscription && Date.parse(subscription.expiresAt) > Date.now() ? subscription : null
}

export function hasTrialOffer(account: StoreAccount, productId: ProductId): boolean {
  return account.isTrialEligible && productId === TRIAL_PRODUCT_ID
}

/** Returns `account` with `productId` active from now. An active subscription is continued. */
export function startSubscription(account: StoreAccount, productId: ProductId): StoreAccount {
  const now = new Date()
  const activeSubscription = getActiveSubscription(account)
  const transactionId = crypto.randomUUID()
  const isTrial = hasTrialOffer(account, productId)
  const monthCount = PLAN_BY_PRODUCT_ID[productId].period === 'annual' ? 12 : 1
  const expiresAt = isTrial ? addDays(now, TRIAL_DURATION_DAYS) : addMonths(now, monthCount)
  return {
    ...account,
    isSynced: true,
    isTrialEligible: account.isTrialEligible && !isTrial,
    pendingProductId: null,
    scheduledProductId: null,
    subscription: {
      transactionId,
      originalTransactionId: activeSubscription?.originalTransactionId ?? transactionId,
      productId,
      purchasedAt: activeSubscription?.purchasedAt ?? now.toISOString(),
      expiresAt: expiresAt.toISOString(),
      isTrial,
    },
  }
}
