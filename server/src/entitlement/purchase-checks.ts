import { addMinutes } from 'date-fns/addMinutes'
import { eq, inArray, lte, sql } from 'drizzle-orm'
import { runTransaction } from '../db/database'
import { purchases } from '../db/schema'
import type { Dependencies } from '../dependencies'
import { ApiError } from '../http/api-error'
import { BILLING_RECOVERY_MS, recordCheckTime, recordSubscription } from './purchase-records'
import { queryStore } from './stores/query-store'

const CHECK_RETRY_DELAY_MINUTES = 15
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
export async function checkPurchase(
  { database, storeVerifiers }: Dependencies,
  purchaseId: string
): Promise<void> {
  const [purchase] = await database.select().from(purchases).where(eq(purchases.id, purchaseId))
  try {
    const subscription = await queryStore(storeVerifiers, purchase.platform, (verifier) =>
      verifier.fetchSubscription(purchase.currentTransactionId)
    )
    await recordSubscription(database, purchase.platform, subscription)
  } catch (error) {
    // Unlike an outage, a rejection must not extend the plan beyond `expiresAt`.
    const isRejected = error instanceof ApiError && error.code === 'receipt_invalid'
    if (isRejected) await recordCheckTime(database, purchase)
    throw error
  }
}
