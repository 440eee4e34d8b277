import { eq, sql } from 'drizzle-orm'
import { deleteAccountRows, getInstallationCounter } from '../accounts/accounts'
import { lockUsageCounters, updateUsageCounter } from '../accounts/usage-counters'
import type { Transaction } from '../db/database'
import { coachingSessions, supportMessages, type Account } from '../db/schema'
import { lockQuota } from '../entitlement/quota'
import { settleSession } from '../entitlement/session-settlement'
import type { Principal } from '../services/token-service'

/** Moves an anonymous account's usage, sessions and messages into `target`, and deletes it. */
export async function mergeAnonymousAccount(
  transaction: Transaction,
  anonymousPrincipal: Principal & { installationId: string },
  target: Account
): Promise<void> {
  const quota = await lockQuota(transaction, anonymousPrincipal)
  const source = quota.account
  // An account has one active session, and the target may already have its own.
  if (quota.activeSession) await settleSession(quota, quota.activeSession)
  await transferFreeUsage(transaction, anonymousPrincipal.installationId, target, source)

  const { chargedCounterIds } = coachingSessions
  await transaction
    .update(coachingSessions)
    .set({
      userId: target.id,
      chargedCounterIds: sql`array_replace(${chargedCounterIds}, ${source.usageCounterId}, ${target.usageCounterId})`,
    })
    .where(eq(coachingSessions.userId, source.id))
  await transaction
    .update(supportMessages)
    .set({ userId: target.id })
    .where(eq(supportMessages.userId, source.id))
  await deleteAccountRows(transaction, source)
}

/**
 * Adds the usage of `source` to `target`. The installation's usage is the minimum result, so
 * signing in with another address on the same installation does not reset the usage.
 */
export async function transferFreeUsage(
  transaction: Transaction,
  installationId: string,
  target: Account,
  source?: Account
): Promise<void> {
  const installationCounterId = (await getInstallationCounter(transaction, installationId)).id
  const summedIds = [target.usageCounterId, ...(source ? [source.usageCounterId] : [])]
  const counterById = await lockUsageCounters(
    transaction,
    [installationCounterId, ...summedIds],
    new Date()
  )
  const installationCounter = counterById[installationCounterId]
  const targetCounter = counterById[target.usageCounterId]
  // Otherwise the installation's usage may precede the target's last reset, and would count twice.
  const isWithinTargetPeriod = installationCounter.periodStartAt >= targetCounter.periodStartAt
  const getTotal = (field: 'usedCount' | 'unverifiedRefundCount'): number =>
    Math.max(
      isWithinTargetPeriod ? installationCounter[field] : 0,
      summedIds.reduce((sum, id) => sum + counterById[id][field], 0)
    )
  await updateUsageCounter(transaction, targetCounter, {
    usedCount: getTotal('usedCount'),
    unverifiedRefundCount: getTotal('unverifiedRefundCount'),
  })
}
