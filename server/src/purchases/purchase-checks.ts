import { addMinutes } from 'date-fns/addMinutes'
import { eq, inArray, lte, sql } from 'drizzle-orm'
import type { StorePlatform } from '@smidge/core/api/purchases'
import { runTransaction } from '../db/database'
import { purchases } from '../db/schema'
import { hasErrorCode } from '../http/api-error'
import type { Dependencies } from '../services/dependencies'
import { queryStore, type StoreSubscription } from '../stores/store-verifier'
import {
  BILLING_RECOVERY_MS,
  CHECK_RETRY_DELAY_MINUTES,
  recordCheckTime,
  recordSubscription,
} from './purchase-records'

const MAX_ENQUEUED_CHECK_COUNT = 100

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
  const { database, logger, storeVerifiers } = dependencies
  const [purchase] = await database.select().from(purchases).where(eq(purchases.id, purchaseId))
  try {
    const subscription = await queryStore(storeVerifiers, purchase.platform, (verifier) =>
      verifier.fetchSubscription(purchase.currentTransactionId)
    )
    await applySubscription(dependencies, purchase.platform, subscription)
  } catch (error) {
    if (!hasErrorCode(error, 'receipt_invalid')) throw error
    // Unlike an outage, a rejection must not extend the plan beyond `expiresAt`.
    logger.error({ err: error, purchaseId }, 'The store rejected a recorded purchase')
    await recordCheckTime(database, purchase)
  }
}

/** Records the subscription and acknowledges it. Returns the result of `recordSubscription`. */
export async function applySubscription(
  { database, logger }: Dependencies,
  platform: StorePlatform,
  subscription: StoreSubscription
): Promise<string | undefined> {
  const purchaseId = await recordSubscription(database, platform, subscription)
  if (!purchaseId) return undefined
  // A failure does not withhold the plan, because the next check repeats the acknowledgment.
  await subscription.acknowledgePurchase?.().catch((error: unknown) => {
    logger.error({ err: error, purchaseId }, 'Purchase acknowledgment failed')
  })
  return purchaseId
}
