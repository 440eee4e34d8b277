import {
  CAMERA_STATE_QUERY_PARAMETER,
  frameReplySchema,
  startSessionResponseSchema,
} from '@smidge/core/api/coaching'
import type { CameraState } from '@smidge/core/camera/camera-state'
import type {
  FrameFailureReason,
  FrameReply,
  StartFailureReason,
} from '@smidge/core/coaching/machine/coach-event'
import { getRemainingSessionCount } from '@smidge/core/entitlement/entitlement'
import { ApiError, isTransientError } from '@/lib/api/http-client'
import { runMutation } from '@/lib/api/run-mutation'
import {
  loadSessionEndQueue,
  type SessionEnd,
  type SessionEndQueueDependencies,
} from './session-end-queue'

const SESSION_CLOSED_STATUSES = [401, 404, 409]

export type CoachClientDependencies = SessionEndQueueDependencies

interface FrameRequest {
  sessionId: string
  jpegBytes: Uint8Array<ArrayBuffer>
  cameraState: CameraState
  signal: AbortSignal
}

/** The coaching routes. It keeps the cached entitlement current. */
export interface CoachClient {
  startSession(sessionId: string): Promise<void>
  sendFrame(request: FrameRequest): Promise<FrameReply>
  endSession(sessionEnd: SessionEnd): void
  /** False whenever the cached count may be too low, in which case the server decides. */
  isQuotaExhausted(): boolean
}

export async function loadCoachClient(
  dependencies: CoachClientDependencies,
  onRefund: (sessionId: string) => void
): Promise<CoachClient> {
  const { accountSession, entitlementCache, queryClient } = dependencies
  const endQueue = await loadSessionEndQueue(dependencies, onRefund)
  let currentSessionId: string | null = null

  return {
    async startSession(sessionId) {
      currentSessionId = sessionId
      // An undelivered refund may be the only session that the account has left.
      await endQueue.flushEnds()
      // The flush can outlast the session, and a late start would end any newer one on the server.
      if (currentSessionId !== sessionId) {
        throw new Error(`Session ${sessionId} ended before its start was sent`)
      }
      const { entitlement } = await runMutation(queryClient, () =>
        accountSession.sendRequest({
          method: 'POST',
          path: '/coach/sessions',
          json: { id: sessionId },
          responseSchema: startSessionResponseSchema,
        })
      ).catch((error: unknown) => {
        if (error instanceof ApiError) void entitlementCache.refreshEntitlement()
        throw error
      })
      entitlementCache.setEntitlement(entitlement)
    },
    sendFrame({ sessionId, jpegBytes, cameraState, signal }) {
      const query = new URLSearchParams({
        [CAMERA_STATE_QUERY_PARAMETER]: JSON.stringify(cameraState),
      })
      return runMutation(queryClient, () =>
        accountSession.sendRequest({
          method: 'POST',
          path: `/coach/sessions/${sessionId}/frame?${query}`,
          headers: { 'Content-Type': 'image/jpeg' },
          body: jpegBytes,
          responseSchema: frameReplySchema,
          signal,
        })
      )
    },
    endSession(sessionEnd) {
      if (currentSessionId === sessionEnd.sessionId) currentSessionId = null
      endQueue.enqueueEnd(sessionEnd)
    },
    isQuotaExhausted() {
      const { entitlement } = entitlementCache.store.getState()
      return (
        entitlement !== null &&
        getRemainingSessionCount(entitlement) === 0 &&
        Date.parse(entitlement.periodResetAt) > Date.now() &&
        endQueue.isEmpty()
      )
    },
  }
}

export function getStartFailureReason(error: unknown): StartFailureReason {
  if (!(error instanceof ApiError) || isTransientError(error)) return 'unreachable'
  return error.status === 402 ? 'quota_exhausted' : 'rejected'
}

export function getFrameFailureReason(error: unknown): FrameFailureReason {
  if (!(error instanceof ApiError) || isTransientError(error)) return 'transient'
  return SESSION_CLOSED_STATUSES.includes(error.status) ? 'session_closed' : 'transient'
}
