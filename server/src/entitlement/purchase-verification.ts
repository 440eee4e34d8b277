import { addMinutes } from 'date-fns/addMinutes'
import { eq, inArray, lte, sql } from 'drizzle-orm'
import type { StorePlatform, VerifyReceiptRequest } from '@smidge/core/api/purchases'
import type { Entitlement } from '@smidge/core/entitlement/entitlement'
import { lockAccount } from '../auth/accounts'
import type { Principal } from '../auth/token-service'
import { runTransaction } from '../db/database'
import { accountPurchases, purchases } from '../db/schema'
import type { Dependencies } from '../dependencies'
import { ApiError } from '../http/api-error'
import { BILLING_RECOVERY_MS, recordSubscription } from './purchase-records'
import { getEntitlement, lockQuota } from './quota'
import type { StoreVerifier } from './stores/store-verifier'

const CHECK_RETRY_DELAY_MINUTES = 15
const MAX_ENQUEUED_CHECK_COUNT = 100

/** Verifies the receipt with its store and gives the account access to that purchase. */
export async function redeemReceipt(
  dependencies: Dependencies,
  principal: Principal,
  { platform, receipt }: VerifyReceiptRequest
): Promise<Entitlement> {
  const { database } = dependencies
  const subscription = await getStoreVerifier(dependencies, platform).verifyReceipt(receipt)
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

/** Enqueues a check of each due purchase. One becomes due again unless its check succeeds. */
export function enqueueDuePurchaseChecks({ database, jobQueue }: Dependencies): Promise<void> {
  const now = new Date()
  const recoveryCutoff = new Date(now.getTime() - BILLING_RECOVERY_MS)
  const retryAt = addMinutes(now, CHECK_RETRY_DELAY_MINUTES)

  return runTransaction(database, async (transaction) => {
    const duePurchases = await transaction
      .select({ id: purchases.id })
      .from(purchases)
      .where(lte(purchases.nextCheckAt, now))
      .orderBy(purchases.nextCheckAt)
      .limit(MAX_ENQUEUED_CHECK_COUNT)
      .for('no key update', { skipLocked: true })
    const purchaseIds = duePurchases.map(({ id }) => id)
    if (purchaseIds.length === 0) return

    const isRecoverable = sql`${purchases.expiresAt} > ${recoveryCutoff}`
    await transaction
      .update(purchases)
      .set({ nextCheckAt: sql`case when ${isRecoverable} then ${retryAt}::timestamptz end` })
      .where(inArray(purchases.id, purchaseIds))
    await jobQueue.enqueueJobs(transaction, 'purchase-check', purchaseIds)
  })
}

/** Applies renewals, plan changes and refunds that the app has not reported. */
export async function checkPurchase(dependencies: Dependencies, purchaseId: string): Promise<void> {
  const { database } = dependencies
  const [{ platform, currentTransactionId }] = await database
    .select()
    .from(purchases)
    .where(eq(purchases.id, purchaseId))
  const verifier = getStoreVerifier(dependencies, platform)
  await recordSubscription(
    database,
    platform,
    await verifier.fetchSubscription(currentTransactionId)
  )
}

function getStoreVerifier(
  { storeVerifiers }: Dependencies,
  platform: StorePlatform
): StoreVerifier {
  const verifier = storeVerifiers[platform]
  if (!verifier) throw new ApiError('store_unavailable', `No store is configured for ${platform}`)
  return verifier
}
