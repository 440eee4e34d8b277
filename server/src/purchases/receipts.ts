import type { VerifyReceiptRequest } from '@smidge/core/api/purchases'
import { lockAccount } from '../accounts/accounts'
import { runTransaction } from '../db/database'
import { ApiError } from '../http/api-error'
import type { Dependencies } from '../services/dependencies'
import type { Principal } from '../services/token-service'
import { queryStore } from '../stores/store-verifier'
import { applySubscription, checkPurchase } from './purchase-checks'
import {
  linkAccountPurchase,
  linkDevicePurchase,
  listActivePurchases,
  markDevicePurchasesWithdrawn,
} from './purchase-links'

/** Verifies the receipt with its store, and links the purchase to the caller's device and account. */
export async function redeemReceipt(
  dependencies: Dependencies,
  principal: Principal,
  { platform, receipt, isRestore }: VerifyReceiptRequest
): Promise<void> {
  const subscription = await queryStore(dependencies.storeVerifiers, platform, (verifier) =>
    verifier.verifyReceipt(receipt)
  )
  const purchaseId = await applySubscription(dependencies, platform, subscription)
  if (!purchaseId || subscription.expiresAt <= new Date()) {
    throw new ApiError('receipt_expired', 'The subscription is expired, revoked or superseded')
  }

  await runTransaction(dependencies.database, async (transaction) => {
    const { id: userId, email } = await lockAccount(transaction, principal)
    await linkDevicePurchase(transaction, principal, purchaseId)
    if (email) await linkAccountPurchase(transaction, { userId, purchaseId }, { isRestore })
  })
}

/**
 * Handles a device whose store lists no subscription. The plan has ended, which the checks confirm
 * for every device, or it belongs to another store account.
 */
export async function withdrawReceipt(
  dependencies: Dependencies,
  principal: Principal
): Promise<void> {
  const { database } = dependencies
  await markDevicePurchasesWithdrawn(database, principal)
  const activePurchases = await listActivePurchases(database, principal, new Date())
  await Promise.all(activePurchases.map(({ id }) => checkPurchase(dependencies, id)))
}
