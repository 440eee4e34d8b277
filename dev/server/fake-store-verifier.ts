import type { StoreSubscription, StoreVerifier } from '@smidge/server/stores/store-verifier'
import { ApiError } from '@smidge/server/http/api-error'
import { decodeFakeReceipt, type FakeReceipt } from './fake-receipt'

/** Like a real store, it returns a subscription's newest known state for any of its receipts. */
export function createFakeStoreVerifier(): StoreVerifier {
  const newestReceiptById = new Map<string, FakeReceipt>()

  async function fetchSubscription(transactionId: string): Promise<StoreSubscription> {
    const receipt = newestReceiptById.get(transactionId)
    if (!receipt) {
      throw new ApiError(
        'store_unavailable',
        `No receipt for ${transactionId} since the last restart`
      )
    }
    return {
      transactionId,
      replacedTransactionIds: [],
      productId: receipt.productId,
      scheduledProductId: receipt.scheduledProductId ?? undefined,
      purchasedAt: new Date(receipt.purchasedAt),
      expiresAt: new Date(receipt.expiresAt),
      isTrial: receipt.isTrial,
    }
  }

  async function verifyReceipt(encodedReceipt: string): Promise<StoreSubscription> {
    const receipt = decodeFakeReceipt(encodedReceipt)
    if (!receipt) throw new ApiError('receipt_invalid', 'receipt is not from the fake store')
    const { originalTransactionId, issuedAtMs } = receipt
    if (issuedAtMs >= (newestReceiptById.get(originalTransactionId)?.issuedAtMs ?? 0)) {
      newestReceiptById.set(originalTransactionId, receipt)
    }
    return fetchSubscription(originalTransactionId)
  }

  return { verifyReceipt, fetchSubscription }
}
