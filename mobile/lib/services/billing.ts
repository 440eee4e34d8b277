import type { VerifyReceiptRequest } from '@smidge/core/api/purchases'
import type { ProductId } from '@smidge/core/entitlement/products'
import type { Unsubscribe } from './device'

export interface StoreProduct {
  productId: ProductId
  /** The recurring price, formatted by the store. */
  displayPrice: string
  /** Null if the product has no free trial or this store account is not eligible. */
  trialDayCount: number | null
}

export interface StorePurchase extends VerifyReceiptRequest {
  productId: ProductId
  transactionId: string
}

export type PurchaseResult =
  | { status: 'purchased'; purchase: StorePurchase }
  /** `scheduled` is a plan change that starts at renewal. `pending` awaits approval or payment. */
  | { status: 'scheduled' | 'pending' | 'canceled' }

export type RestoreResult =
  { status: 'restored'; purchase: StorePurchase } | { status: 'not_found' }

/** The app store. A method rejects if the store is unreachable or the payment fails. */
export interface Billing {
  getProducts(): Promise<StoreProduct[]>
  /** Shows the store's purchase sheet. The product replaces the current subscription, if any. */
  purchase(productId: ProductId): Promise<PurchaseResult>
  /** Syncs with the store account, which can prompt for its password. */
  restore(): Promise<RestoreResult>
  /** The active, paid subscription that this device knows of. */
  currentEntitlement(): Promise<StorePurchase | null>
  /** Confirms delivery to the store. Idempotent. */
  finishPurchase(purchase: StorePurchase): Promise<void>
  openSubscriptionManagement(): Promise<void>
  /** Reports a transaction that changed outside `purchase`, such as an approval or a renewal. */
  subscribe(listener: () => void): Unsubscribe
}
