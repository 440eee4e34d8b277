import { getQuotaPeriod } from '@smidge/core/entitlement/entitlement'
import { eq, inArray } from 'drizzle-orm'
import type { Transaction } from '../db/database'
import { usageCounters, type UsageCounter } from '../db/schema'

const ZERO_COUNTS = { usedCount: 0, unverifiedRefundCount: 0 }

export async function insertUsageCounter(
  transaction: Transaction,
  anchorAt: Date
): Promise<string> {
  const [{ id }] = await transaction
    .insert(usageCounters)
    .values({ anchorAt, periodStartAt: anchorAt })
    .returning({ id: usageCounters.id })
  return id
}

/**
 * Returns the counters by id, advanced to the period that contains `now`. Accounts share
 * counters, so one statement locks them in id order to prevent deadlocks.
 */
export async function lockUsageCounters(
  transaction: Transaction,
  counterIds: string[],
  now: Date
): Promise<Record<string, UsageCounter>> {
  const counters = await transaction
    .select()
    .from(usageCounters)
    .where(inArray(usageCounters.id, counterIds))
    .orderBy(usageCounters.id)
    .for('no key update')
  return Object.fromEntries(counters.map((counter) => [counter.id, advancePeriod(counter, now)]))
}

/** Applies `changes` to the locked `counter` object and to its row. */
export async function updateUsageCounter(
  transaction: Transaction,
  counter: UsageCounter,
  changes: Partial<Omit<UsageCounter, 'id'>>
): Promise<void> {
  const { id, ...values } = Object.assign(counter, changes)
  await transaction.update(usageCounters).set(values).where(eq(usageCounters.id, id))
}

export async function restartUsageCounter(
  transaction: Transaction,
  counterId: string,
  anchorAt: Date
): Promise<void> {
  await transaction
    .update(usageCounters)
    .set({ ...ZERO_COUNTS, anchorAt, periodStartAt: anchorAt })
    .where(eq(usageCounters.id, counterId))
}

function advancePeriod(counter: UsageCounter, now: Date): UsageCounter {
  const { startAt } = getQuotaPeriod(counter.anchorAt, now)
  if (startAt <= counter.periodStartAt) return counter
  return { ...counter, ...ZERO_COUNTS, periodStartAt: startAt }
}
