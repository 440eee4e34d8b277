import { addMilliseconds } from 'date-fns/addMilliseconds'
import { min as getEarliestDate } from 'date-fns/min'
import { eq } from 'drizzle-orm'
import type { EndReason } from '@smidge/core/api/coaching'
import { MAX_UNDELIVERED_TIP_COUNT, SESSION_DURATION_MS } from '@smidge/core/coaching/limits'
import { updateUsageCounter } from '../accounts/usage-counters'
import type { Transaction } from '../db/database'
import { coachingSessions, type CoachingSession, type UsageCounter } from '../db/schema'

const MAX_UNVERIFIED_REFUNDS_PER_PERIOD = 3

export interface SettlementContext {
  transaction: Transaction
  now: Date
  /** Locked counters, including all those that the session was charged to. */
  counterById: Record<string, UsageCounter>
}

interface EndReport {
  endReason: EndReason
  receivedTipCount?: number
}

export function getSessionExpiry(session: Pick<CoachingSession, 'startedAt'>): Date {
  return addMilliseconds(session.startedAt, SESSION_DURATION_MS)
}

/**
 * Ends a locked session, and refunds it if it failed or expired before a tip reached the app.
 * Without `report`, the server is ending it: it expired, or a new start or a merge replaces it.
 * The result is applied to the `session` object and to its row.
 */
export async function settleSession(
  context: SettlementContext,
  session: CoachingSession,
  report?: EndReport
): Promise<void> {
  const endedAt = session.endedAt ?? getEarliestDate([context.now, getSessionExpiry(session)])
  const isFailedOrExpired =
    session.hasAnalysisFailure ||
    endedAt >= getSessionExpiry(session) ||
    report?.endReason === 'failed' ||
    report?.endReason === 'expired'
  const isRefundDue =
    !session.isRefunded && isFailedOrExpired && hasNoDeliveredTip(context, session, report)
  if (isRefundDue) await refundSession(context, session)

  const isRefunded = session.isRefunded || isRefundDue
  const changes: Partial<CoachingSession> = {
    state: isRefunded || report?.endReason === 'failed' ? 'failed' : 'ended',
    endReason: report?.endReason ?? null,
    endedAt,
    isRefunded,
  }
  Object.assign(session, changes)
  await context.transaction
    .update(coachingSessions)
    .set(changes)
    .where(eq(coachingSessions.id, session.id))
}

function hasNoDeliveredTip(
  { counterById }: SettlementContext,
  { tipsGiven, chargedCounterIds }: CoachingSession,
  report?: EndReport
): boolean {
  if (tipsGiven === 0) return true
  // A reply can be lost in transit, but the server cannot verify that, so it bounds such claims.
  return (
    report?.receivedTipCount === 0 &&
    tipsGiven <= MAX_UNDELIVERED_TIP_COUNT &&
    chargedCounterIds.every(
      (id) => counterById[id].unverifiedRefundCount < MAX_UNVERIFIED_REFUNDS_PER_PERIOD
    )
  )
}

async function refundSession(
  { transaction, counterById }: SettlementContext,
  session: CoachingSession
): Promise<void> {
  for (const counterId of session.chargedCounterIds) {
    const counter = counterById[counterId]
    // The charged period has ended, and nothing rolls over into the current one.
    if (session.startedAt < counter.periodStartAt) continue
    await updateUsageCounter(transaction, counter, {
      usedCount: Math.max(0, counter.usedCount - 1),
      unverifiedRefundCount: counter.unverifiedRefundCount + (session.tipsGiven > 0 ? 1 : 0),
    })
  }
}
