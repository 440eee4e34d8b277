import type { VerifyReceiptRequest } from '@smidge/core/api/purchases'
import type { Entitlement } from '@smidge/core/entitlement/entitlement'
import { lockAccount } from '../auth/accounts'
import type { Principal } from '../auth/token-service'
import { runTransaction } from '../db/database'
import { accountPurchases } from '../db/schema'
import type { Dependencies } from '../dependencies'
import { ApiError } from '../http/api-error'
import { recordSubscription } from './purchase-records'
import { getEntitlement, lockQuota } from './quota'
import { queryStore } from './stores/query-store'

/** Verifies the receipt with its store and gives the account access to that purchase. */
export async function redeemReceipt(
  { database, storeVerifiers }: Dependencies,
  principal: Principal,
  { platform, receipt }: VerifyReceiptRequest
): Promise<Entitlement> {
  const subscription = await queryStore(storeVerifiers, platform, (verifier) =>
    verifier.verifyReceipt(receipt)
  )
  const purchaseId = await recordSubscription(database, platform, subscription)
  if (!purchaseId || subscription.expiresAt <= new Date()) {
    throw new ApiError('receipt_expired', 'The subscription is expired, revoked or superseded')
  }

  return runTransaction(database, async (transaction) => {
    const { id: userId } = await lockAccount(transaction, principal.userId)
    await transaction.insert(accountPurchases).values({ userId, purchaseId }).onConflictDoNothing()
    return getEntitlement(await lockQuota(transaction, principal))
  })
}
