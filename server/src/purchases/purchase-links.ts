import { subHours } from 'date-fns/subHours'
import { and, eq, gt, inArray, isNull, or } from 'drizzle-orm'
import { union } from 'drizzle-orm/pg-core'
import { MONTHLY_QUOTA_BY_TIER, type Tier } from '@smidge/core/entitlement/entitlement'
import { PLAN_BY_PRODUCT_ID } from '@smidge/core/entitlement/products'
import { acquireAdvisoryLock, type QueryExecutor, type Transaction } from '../db/database'
import { accountPurchases, devicePurchases, purchases, type Purchase } from '../db/schema'
import type { Principal } from '../services/token-service'
import { BILLING_RECOVERY_MS } from './purchase-records'

/** A store can omit an active subscription temporarily, as after its cache was cleared. */
const WITHDRAWN_LINK_LIFETIME_HOURS = 24

/** Makes the purchase available on the caller's device, whichever account is signed in. */
export async function linkDevicePurchase(
  executor: QueryExecutor,
  principal: Principal,
  purchaseId: string
): Promise<void> {
  const deviceId = getDeviceId(principal)
  await executor
    .insert(devicePurchases)
    .values({ deviceId, purchaseId })
    .onConflictDoUpdate({
      target: [devicePurchases.deviceId, devicePurchases.purchaseId],
      set: { withdrawnAt: null },
    })
}

export async function markDevicePurchasesWithdrawn(
  executor: QueryExecutor,
  principal: Principal
): Promise<void> {
  const { deviceId, withdrawnAt } = devicePurchases
  await executor
    .update(devicePurchases)
    .set({ withdrawnAt: new Date() })
    .where(and(eq(deviceId, getDeviceId(principal)), isNull(withdrawnAt)))
}

export async function unlinkDevicePurchases(
  executor: QueryExecutor,
  principal: Principal
): Promise<void> {
  await executor.delete(devicePurchases).where(eq(devicePurchases.deviceId, getDeviceId(principal)))
}

/** Links the purchase to an e-mail account. Only a restore replaces another account's link. */
export async function linkAccountPurchase(
  transaction: Transaction,
  link: { userId: string; purchaseId: string },
  { isRestore = false } = {}
): Promise<void> {
  await acquireAdvisoryLock(transaction, `purchase-account:${link.purchaseId}`)
  const isOfPurchase = eq(accountPurchases.purchaseId, link.purchaseId)
  if (isRestore) await transaction.delete(accountPurchases).where(isOfPurchase)
  const linkCount = await transaction.$count(accountPurchases, isOfPurchase)
  if (linkCount === 0) await transaction.insert(accountPurchases).values(link)
}

/** Lists the active purchases of the caller's device and account, highest tier first. */
export async function listActivePurchases(
  executor: QueryExecutor,
  principal: Principal,
  now: Date
): Promise<Purchase[]> {
  const { withdrawnAt } = devicePurchases
  const isLinkValid = or(
    isNull(withdrawnAt),
    gt(withdrawnAt, subHours(now, WITHDRAWN_LINK_LIFETIME_HOURS))
  )
  const linkedIds = union(
    executor
      .select({ id: devicePurchases.purchaseId })
      .from(devicePurchases)
      .where(and(eq(devicePurchases.deviceId, getDeviceId(principal)), isLinkValid)),
    executor
      .select({ id: accountPurchases.purchaseId })
      .from(accountPurchases)
      .where(eq(accountPurchases.userId, principal.userId))
  )
  const linkedPurchases = await executor
    .select()
    .from(purchases)
    .where(inArray(purchases.id, linkedIds))
    .orderBy(purchases.id)
  const getQuota = (purchase: Purchase): number => MONTHLY_QUOTA_BY_TIER[getTier(purchase)]
  return linkedPurchases
    .filter((purchase) => isPurchaseActive(purchase, now))
    .sort((first, second) => getQuota(second) - getQuota(first))
}

export function getTier(purchase: Purchase | undefined): Tier {
  return purchase ? PLAN_BY_PRODUCT_ID[purchase.productId].tier : 'free'
}

function getDeviceId({ installationId, tokenFamilyId }: Principal): string {
  return installationId ?? tokenFamilyId
}

/**
 * A subscription may have renewed while its store was unreachable, so it stays active until a check
 * confirms the expiry or the checks stop.
 */
function isPurchaseActive({ expiresAt, checkedAt }: Purchase, now: Date): boolean {
  const isExpiryConfirmed = checkedAt >= expiresAt
  return !isExpiryConfirmed && now.getTime() < expiresAt.getTime() + BILLING_RECOVERY_MS
}
