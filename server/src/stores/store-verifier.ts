import type { StorePlatform } from '@smidge/core/api/purchases'
import { productIdSchema, type ProductId } from '@smidge/core/entitlement/products'
import { ApiError } from '../http/api-error'

export const STORE_TIMEOUT_MS = 10_000
/** An expiry this close may pass before the subscription is recorded. */
const EXPIRY_MARGIN_MS = 60_000
const PENDING_RENEWAL_EXTENSION_MS = 15 * 60_000

/** The current state of a subscription according to its store. */
export interface StoreSubscription {
  /** The identifier that `fetchSubscription` accepts. Renewals do not change it. */
  transactionId: string
  /** The identifiers that this one replaced through plan changes, newest first. */
  replacedTransactionIds: string[]
  productId: ProductId
  /** The product of the next renewal, if it differs from `productId`. */
  scheduledProductId?: ProductId
  /** The time of the user's purchase, never that of a renewal. */
  purchasedAt: Date
  /** The end of access, including a billing grace period. In the past once expired or revoked. */
  expiresAt: Date
  isTrial: boolean
  /** Present while the store would refund the purchase for lack of an acknowledgment. */
  acknowledgePurchase?(): Promise<void>
}

/** Both methods reject with an `ApiError`: `receipt_invalid` or `store_unavailable`. */
export interface StoreVerifier {
  verifyReceipt(receipt: string): Promise<StoreSubscription>
  fetchSubscription(transactionId: string): Promise<StoreSubscription>
}

export type StoreVerifiers = Record<StorePlatform, StoreVerifier | undefined>

/**
 * Runs `query` on the platform's verifier with one overall timeout. Apple's API client and Google's
 * OAuth request have none, and a check that never completed would block all later ones.
 */
export async function queryStore(
  storeVerifiers: StoreVerifiers,
  platform: StorePlatform,
  query: (verifier: StoreVerifier) => Promise<StoreSubscription>
): Promise<StoreSubscription> {
  const verifier = storeVerifiers[platform]
  if (!verifier) throw new ApiError('store_unavailable', `No store is configured for ${platform}`)

  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(createTimeoutError(platform)), STORE_TIMEOUT_MS)
    void query(verifier)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer))
  })
}

export function parseProductId(value: unknown): ProductId {
  const productId = productIdSchema.safeParse(value).data
  if (!productId) throw new ApiError('receipt_invalid', `Unknown productId ${String(value)}`)
  return productId
}

export function createSandboxError(): ApiError {
  return new ApiError('receipt_invalid', 'Sandbox purchase while ALLOW_SANDBOX_PURCHASES is false')
}

/** A `canceled` subscription lasts until its expiry time and does not renew. */
export type AccessState = 'active' | 'canceled' | 'ended'

/**
 * The store's state takes precedence over its expiry time. That time can be in the future for a
 * revoked subscription, and in the past for an active one whose renewal is being charged.
 */
export function getAccessEnd(expiryTimeMs: number, state: AccessState): Date {
  const nowMs = Date.now()
  if (state === 'ended') return new Date(Math.min(expiryTimeMs, nowMs))
  const isRenewalPending = state === 'active' && expiryTimeMs < nowMs + EXPIRY_MARGIN_MS
  return new Date(isRenewalPending ? nowMs + PENDING_RENEWAL_EXTENSION_MS : expiryTimeMs)
}

export function getScheduledProductId(
  productId: ProductId,
  renewalProductId: unknown
): ProductId | undefined {
  return productIdSchema.exclude([productId]).safeParse(renewalProductId).data
}

function createTimeoutError(platform: StorePlatform): ApiError {
  const message = `The ${platform} store did not respond within ${STORE_TIMEOUT_MS} ms`
  return new ApiError('store_unavailable', message, { cause: new Error('Timeout') })
}
