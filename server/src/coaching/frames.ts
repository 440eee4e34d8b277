import { and, eq, sql } from 'drizzle-orm'
import type { FrameResponse } from '@smidge/core/api/coaching'
import type { Database } from '../db/database'
import { coachingSessions, coachTips, type CoachingSession } from '../db/schema'
import { getSessionExpiry } from '../entitlement/session-settlement'
import { createSessionEndedError, createSessionNotFoundError } from './sessions'

export async function loadActiveSession(
  database: Database,
  userId: string,
  sessionId: string
): Promise<CoachingSession> {
  const [session] = await database
    .select()
    .from(coachingSessions)
    .where(eq(coachingSessions.id, sessionId))
  if (session?.userId !== userId) throw createSessionNotFoundError(sessionId)
  if (session.state !== 'active' || getSessionExpiry(session) <= new Date()) {
    throw createSessionEndedError(sessionId)
  }
  return session
}

/** Rejects if the session ended during analysis, so a refunded session never yields a tip. */
export async function recordTip(
  database: Database,
  sessionId: string,
  { tip, sceneType }: FrameResponse
): Promise<void> {
  // A single statement is atomic without the round trips of a transaction.
  const { rowCount } = await database.execute(sql`
    with updated_session as (
      update ${coachingSessions}
      set tips_given = tips_given + 1, scene_type = ${sceneType}
      where id = ${sessionId} and state = 'active'
      returning id
    )
    insert into ${coachTips} (session_id, kind, cue_id, text, spoken_at)
    select id, ${tip.kind}, ${tip.cueId}, ${tip.text}, ${new Date()} from updated_session
  `)
  if (rowCount === 0) throw createSessionEndedError(sessionId)
}

/** Marks a failure before the first tip, which is refundable even if the user then stops. */
export async function recordAnalysisFailure(
  database: Database,
  session: CoachingSession
): Promise<void> {
  if (session.tipsGiven > 0 || session.hasAnalysisFailure) return
  await database
    .update(coachingSessions)
    .set({ hasAnalysisFailure: true })
    .where(and(eq(coachingSessions.id, session.id), eq(coachingSessions.state, 'active')))
}
