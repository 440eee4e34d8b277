import {
  getQuotaPeriod,
  MONTHLY_QUOTA_BY_TIER,
  type Entitlement,
} from '@smidge/core/entitlement/entitlement'
import { PLAN_BY_PRODUCT_ID } from '@smidge/core/entitlement/products'
import { and, eq, type SQL } from 'drizzle-orm'
import { getInstallationCounter, lockAccount } from '../accounts/accounts'
import { lockUsageCounters } from '../accounts/usage-counters'
import { runTransaction, type Database, type Transaction } from '../db/database'
import {
  coachingSessions,
  type Account,
  type CoachingSession,
  type Purchase,
  type UsageCounter,
} from '../db/schema'
import { getTier, listActivePurchases } from '../purchases/purchase-links'
import type { Principal } from '../services/token-service'
import { getSessionExpiry, settleSession, type SettlementContext } from './session-settlement'

/** An account's quota state, locked until the transaction ends. */
export interface LockedQuota extends SettlementContext {
  account: Account
  purchase?: Purchase
  /** The counters that a new session is charged to. The first one enforces the quota. */
  chargeableCounters: UsageCounter[]
  activeSession?: CoachingSession
  requestedSession?: CoachingSession
}

export function readEntitlement(database: Database, principal: Principal): Promise<Entitlement> {
  return runTransaction(database, async (transaction) =>
    getEntitlement(await lockQuota(transaction, principal))
  )
}

/** Locks the account, its sessions and its counters, in that order, and settles an expired session. */
export async function lockQuota(
  transaction: Transaction,
  principal: Principal,
  requestedSessionId?: string
): Promise<LockedQuota> {
  const account = await lockAccount(transaction, principal)
  const now = new Date()
  const purchase = (await listActivePurchases(transaction, principal, now)).at(0)
  const chargeableIds = purchase
    ? [purchase.usageCounterId]
    : await listFreeCounterIds(transaction, account, principal)

  const unsettledSession = await lockSession(
    transaction,
    account,
    eq(coachingSessions.state, 'active')
  )
  let requestedSession: CoachingSession | undefined
  if (requestedSessionId) {
    requestedSession =
      requestedSessionId === unsettledSession?.id
        ? unsettledSession
        : await lockSession(transaction, account, eq(coachingSessions.id, requestedSessionId))
  }

  const chargedIds = [unsettledSession, requestedSession].flatMap(
    (session) => session?.chargedCounterIds ?? []
  )
  const counterById = await lockUsageCounters(transaction, [...chargeableIds, ...chargedIds], now)
  const context = { transaction, now, counterById }
  if (unsettledSession && getSessionExpiry(unsettledSession) <= now)
    await settleSession(context, unsettledSession)

  return {
    ...context,
    account,
    purchase,
    chargeableCounters: chargeableIds.map((id) => counterById[id]),
    activeSession: unsettledSession?.state === 'active' ? unsettledSession : undefined,
    requestedSession,
  }
}

export function getEntitlement(quota: LockedQuota): Entitlement {
  const { account, purchase } = quota
  const [counter] = quota.chargeableCounters
  const tier = getTier(purchase)
  return {
    userId: account.id,
    tier,
    period: purchase ? PLAN_BY_PRODUCT_ID[purchase.productId].period : null,
    isTrial: purchase?.isTrial ?? false,
    expiresAt: purchase?.expiresAt.toISOString() ?? null,
    monthlyQuota: MONTHLY_QUOTA_BY_TIER[tier],
    usedThisPeriod: counter.usedCount,
    periodResetAt: getQuotaPeriod(counter.anchorAt, counter.periodStartAt).resetAt.toISOString(),
    ...(purchase?.scheduledProductId && {
      scheduledPlan: PLAN_BY_PRODUCT_ID[purchase.scheduledProductId],
    }),
  }
}

/**
 * A free session is charged to both the account and the installation. The installation limits an
 * anonymous account, whose own counter holds only the usage that a sign-in has yet to merge.
 */
async function listFreeCounterIds(
  transaction: Transaction,
  account: Account,
  { installationId }: Principal
): Promise<string[]> {
  if (!installationId) return [account.usageCounterId]
  const { id } = await getInstallationCounter(transaction, installationId)
  return account.email ? [account.usageCounterId, id] : [id, account.usageCounterId]
}

async function lockSession(
  transaction: Transaction,
  account: Account,
  condition: SQL
): Promise<CoachingSession | undefined> {
  const sessions = await transaction
    .select()
    .from(coachingSessions)
    .where(and(eq(coachingSessions.userId, account.id), condition))
    .for('no key update')
  return sessions.at(0)
}
