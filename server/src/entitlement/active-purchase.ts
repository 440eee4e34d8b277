import { eq, getTableColumns } from 'drizzle-orm'
import { MONTHLY_QUOTA_BY_TIER, type Tier } from '@smidge/core/entitlement/entitlement'
import { PLAN_BY_PRODUCT_ID } from '@smidge/core/entitlement/products'
import type { QueryExecutor } from '../db/database'
import { accountPurchases, purchases, type Purchase } from '../db/schema'
import { BILLING_RECOVERY_MS } from './purchase-records'

/** Returns the account's active purchase of the highest tier. */
export async function findActivePurchase(
  executor: QueryExecutor,
  userId: string,
  now: Date
): Promise<Purchase | undefined> {
  const linkedPurchases = await executor
    .select(getTableColumns(purchases))
    .from(accountPurchases)
    .innerJoin(purchases, eq(purchases.id, accountPurchases.purchaseId))
    .where(eq(accountPurchases.userId, userId))
    .orderBy(purchases.id)
  const getQuota = (purchase: Purchase): number => MONTHLY_QUOTA_BY_TIER[getTier(purchase)]
  return linkedPurchases
    .filter((purchase) => isPurchaseActive(purchase, now))
    .sort((first, second) => getQuota(second) - getQuota(first))
    .at(0)
}

export function getTier(purchase: Purchase | undefined): Tier {
  return purchase ? PLAN_BY_PRODUCT_ID[purchase.productId].tier : 'free'
}

/**
 * A subscription may have renewed while its store was unreachable, so it stays active until a check
 * confirms the expiry or the checks stop.
 */
function isPurchaseActive({ expiresAt, checkedAt }: Purchase, now: Date): boolean {
  const isExpiryConfirmed = checkedAt >= expiresAt
  return !isExpiryConfirmed && now.getTime() < expiresAt.getTime() + BILLING_RECOVERY_MS
}
