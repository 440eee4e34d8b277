import type {
  EndSessionRequest,
  EndSessionResponse,
  StartSessionResponse,
} from '@smidge/core/api/coaching'
import { getRemainingSessionCount } from '@smidge/core/entitlement/entitlement'
import { inArray, lt } from 'drizzle-orm'
import { updateUsageCounter } from '../accounts/usage-counters'
import { runTransaction, type Database } from '../db/database'
import { coachingSessions, type CoachingSession } from '../db/schema'
import { getEntitlement, lockQuota, type LockedQuota } from '../entitlement/quota'
import { getSessionExpiry, settleSession } from '../entitlement/session-settlement'
import { ApiError } from '../http/api-error'
import type { Principal } from '../services/token-service'

const DELETION_BATCH_SIZE = 1_000

/** Idempotent on `sessionId` while that session is active. */
export function startSession(
  database: Database,
  principal: Principal,
  sessionId: string
): Promise<StartSessionResponse> {
  return runTransaction(database, async (transaction) => {
    const quota = await lockQuota(transaction, principal, sessionId)
    const session = quota.requestedSession ?? (await insertChargedSession(quota, sessionId))
    if (session.state !== 'active') throw createSessionEndedError(sessionId)
    return {
      id: session.id,
      expiresAt: getSessionExpiry(session).toISOString(),
      entitlement: getEntitlement(quota),
    }
  })
}

/** Only the first report counts. It may arrive after the server has already ended the session. */
export function endSession(
  database: Database,
  principal: Principal,
  sessionId: string,
  { endReason = 'stopped', receivedTipCount }: EndSessionRequest
): Promise<EndSessionResponse> {
  return runTransaction(database, async (transaction) => {
    const quota = await lockQuota(transaction, principal, sessionId)
    const session = quota.requestedSession
    if (!session) throw createSessionNotFoundError(sessionId)
    if (session.endReason === null) {
      await settleSession(quota, session, { endReason, receivedTipCount })
    }
    return {
      state: session.state,
      isRefunded: session.isRefunded,
      entitlement: getEntitlement(quota),
    }
  })
}

/** Deletes in batches, so that a backlog does not become one long transaction. Tips cascade. */
export async function deleteSessionsBefore(database: Database, cutoff: Date): Promise<void> {
  const batchIds = database
    .select({ id: coachingSessions.id })
    .from(coachingSessions)
    .where(lt(coachingSessions.startedAt, cutoff))
    .limit(DELETION_BATCH_SIZE)
    .for('update', { skipLocked: true })
  const { rowCount } = await database
    .delete(coachingSessions)
    .where(inArray(coachingSessions.id, batchIds))
  if (rowCount) await deleteSessionsBefore(database, cutoff)
}

export function createSessionNotFoundError(sessionId: string): ApiError {
  return new ApiError('session_not_found', `This account has no session with id ${sessionId}`)
}

export function createSessionEndedError(sessionId: string): ApiError {
  return new ApiError('session_ended', `Session ${sessionId} has ended`)
}

async function insertChargedSession(quota: LockedQuota, id: string): Promise<CoachingSession> {
  const { transaction, account, chargeableCounters, activeSession, now } = quota
  // Settlement precedes the quota check because it can refund. A 402 rolls it back.
  if (activeSession) await settleSession(quota, activeSession)

  const entitlement = getEntitlement(quota)
  if (getRemainingSessionCount(entitlement) === 0) {
    throw new ApiError(
      'quota_exhausted',
      `monthlyQuota of ${entitlement.monthlyQuota} is exhausted until ${entitlement.periodResetAt}`
    )
  }

  const chargedCounterIds = chargeableCounters.map((counter) => counter.id)
  const [session] = await transaction
    .insert(coachingSessions)
    .values({ id, userId: account.id, startedAt: now, chargedCounterIds })
    .onConflictDoNothing({ target: coachingSessions.id })
    .returning()
  // The id belongs to another account.
  if (!session) throw createSessionNotFoundError(id)

  for (const counter of chargeableCounters) {
    await updateUsageCounter(transaction, counter, { usedCount: counter.usedCount + 1 })
  }
  return session
}
