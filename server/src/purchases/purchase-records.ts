import { addMinutes } from 'date-fns/addMinutes'
import { millisecondsInDay } from 'date-fns/constants'
import { min as getEarliestDate } from 'date-fns/min'
import { and, eq, inArray } from 'drizzle-orm'
import type { StorePlatform } from '@smidge/core/api/purchases'
import { insertUsageCounter, restartUsageCounter } from '../accounts/usage-counters'
import { acquireAdvisoryLock, runTransaction } from '../db/database'
import type { Database, Transaction } from '../db/database'
import { purchases, purchaseTransactions, type Purchase } from '../db/schema'
import type { StoreSubscription } from '../stores/store-verifier'

/** Both stores can recover a failed payment for up to 60 days. */
export const BILLING_RECOVERY_MS = 60 * millisecondsInDay
export const CHECK_RETRY_DELAY_MINUTES = 15
/** Exceeds the gap between the two subscriptions of a plan change. */
const MIN_LAPSE_MS = 60_000

/**
 * Stores the state that a store reported, and returns the id of the purchase. Returns undefined
 * for a superseded transaction, and for an expired one that was never recorded.
 */
export function recordSubscription(
  database: Database,
  platform: StorePlatform,
  subscription: StoreSubscription
): Promise<string | undefined> {
  const { transactionId, replacedTransactionIds, expiresAt } = subscription
  const transactionIds = [transactionId, ...replacedTransactionIds]

  return runTransaction(database, async (transaction) => {
    await acquireAdvisoryLock(transaction, `purchase:${platform}:${transactionIds.at(-1)}`)
    const now = new Date()
    const matches = await transaction
      .select({ transactionId: purchaseTransactions.transactionId, purchase: purchases })
      .from(purchaseTransactions)
      .innerJoin(purchases, eq(purchases.id, purchaseTransactions.purchaseId))
      .where(
        and(
          eq(purchaseTransactions.platform, platform),
          inArray(purchaseTransactions.transactionId, transactionIds)
        )
      )
    const exactMatch = matches.find((match) => match.transactionId === transactionId)
    const isObsolete = exactMatch
      ? exactMatch.purchase.currentTransactionId !== transactionId
      : expiresAt <= now
    if (isObsolete) return undefined

    const storedPurchase = (exactMatch ?? matches.at(0))?.purchase
    const purchaseId = storedPurchase
      ? await updatePurchase(transaction, storedPurchase, subscription, now)
      : await insertPurchase(transaction, platform, subscription, now)
    await transaction
      .insert(purchaseTransactions)
      .values(transactionIds.map((id) => ({ platform, transactionId: id, purchaseId })))
      .onConflictDoNothing()
    return purchaseId
  })
}

/** Records a check that changed nothing, so the plan ends at its stored `expiresAt`. */
export async function recordCheckTime(database: Database, purchase: Purchase): Promise<void> {
  const now = new Date()
  await database
    .update(purchases)
    .set({ checkedAt: now, nextCheckAt: getNextCheckTime(purchase.expiresAt, now) })
    .where(eq(purchases.id, purchase.id))
}

async function insertPurchase(
  transaction: Transaction,
  platform: StorePlatform,
  subscription: StoreSubscription,
  now: Date
): Promise<string> {
  const usageCounterId = await insertUsageCounter(transaction, getAnchor(subscription, now))
  const [{ id }] = await transaction
    .insert(purchases)
    .values({ ...getStoreColumns(subscription, now), platform, usageCounterId })
    .returning()
  return id
}

async function updatePurchase(
  transaction: Transaction,
  purchase: Purchase,
  subscription: StoreSubscription,
  now: Date
): Promise<string> {
  // The App Store reuses the original transaction id when a lapsed subscriber buys again.
  const lapseMs = subscription.purchasedAt.getTime() - purchase.expiresAt.getTime()
  if (lapseMs > MIN_LAPSE_MS) {
    await restartUsageCounter(transaction, purchase.usageCounterId, getAnchor(subscription, now))
  }
  await transaction
    .update(purchases)
    .set(getStoreColumns(subscription, now))
    .where(eq(purchases.id, purchase.id))
  return purchase.id
}

/** A store clock that runs ahead must not start the first period after its first session. */
function getAnchor({ purchasedAt }: StoreSubscription, now: Date): Date {
  return getEarliestDate([purchasedAt, now])
}

function getStoreColumns(
  subscription: StoreSubscription,
  now: Date
): Omit<Purchase, 'id' | 'platform' | 'usageCounterId'> {
  const { transactionId, productId, scheduledProductId = null, isTrial, expiresAt } = subscription
  return {
    currentTransactionId: transactionId,
    productId,
    scheduledProductId,
    isTrial,
    expiresAt,
    checkedAt: now,
    nextCheckAt: subscription.acknowledgePurchase
      ? addMinutes(now, CHECK_RETRY_DELAY_MINUTES)
      : getNextCheckTime(expiresAt, now),
  }
}

function getNextCheckTime(expiresAt: Date, now: Date): Date | null {
  const dailyCheckAt = new Date(now.getTime() + millisecondsInDay)
  if (expiresAt > now) return getEarliestDate([expiresAt, dailyCheckAt])
  return now.getTime() - expiresAt.getTime() < BILLING_RECOVERY_MS ? dailyCheckAt : null
}
