import type { StorePlatform } from '@smidge/core/api/purchases'
import { productIdSchema, type ProductId } from '@smidge/core/entitlement/products'
import { ApiError } from '../../http/api-error'

export const STORE_TIMEOUT_MS = 10_000

/** The current state of a subscription according to its store. */
export interface StoreSubscription {
  /** The identifier that `fetchSubscription` accepts. Renewals do not change it. */
  transactionId: string
  /** The identifiers that this one replaced through plan changes, newest first. */
  replacedTransactionIds: string[]
  productId: ProductId
  /** The time of the user's purchase, never that of a renewal. */
  purchasedAt: Date
  /** The end of access, including a billing grace period. In the past once expired or revoked. */
  expiresAt: Date
  isTrial: boolean
}

/** Both methods reject with an `ApiError`: `receipt_invalid` or `store_unavailable`. */
export interface StoreVerifier {
  verifyReceipt(receipt: string): Promise<StoreSubscription>
  fetchSubscription(transactionId: string): Promise<StoreSubscription>
}

export type StoreVerifiers = Record<StorePlatform, StoreVerifier | undefined>

export function parseProductId(value: unknown): ProductId {
  const productId = productIdSchema.safeParse(value).data
  if (!productId) throw new ApiError('receipt_invalid', `Unknown productId ${String(value)}`)
  return productId
}

export function createSandboxError(): ApiError {
  return new ApiError('receipt_invalid', 'A sandbox purchase requires ALLOW_SANDBOX_PURCHASES')
}

/** A revoked or suspended subscription can still report an expiry time in the future. */
export function getAccessEnd(expiryTimeMs: number, hasAccess: boolean): Date {
  return new Date(hasAccess ? expiryTimeMs : Math.min(expiryTimeMs, Date.now()))
}
