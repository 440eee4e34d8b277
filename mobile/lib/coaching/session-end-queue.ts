import { endSessionRequestSchema, endSessionResponseSchema } from '@smidge/core/api/coaching'
import type { QueryClient } from '@tanstack/react-query'
import { z } from 'zod'
import type { AccountSession } from '@/lib/account/account-session'
import type { EntitlementCache } from '@/lib/account/entitlement-cache'
import { isTransientError } from '@/lib/api/http-client'
import { retryUntilResolved } from '@/lib/api/run-mutation'
import { loadPersistedStore, type KeyValueStorage } from '@/lib/storage/persisted-store'

const sessionEndSchema = endSessionRequestSchema.extend({ sessionId: z.uuid() })
const queueSchema = z.object({ sessionEnds: z.array(sessionEndSchema).catch([]) })

export type SessionEnd = z.infer<typeof sessionEndSchema>

/** An end can carry a refund, so it is stored and retried until the server has answered it. */
interface SessionEndQueue {
  enqueueEnd(sessionEnd: SessionEnd): void
  /** Attempts each stored end once, without waiting for its backoff. Never rejects. */
  flushEnds(): Promise<void>
  isEmpty(): boolean
}

export type SessionEndQueueDependencies = {
  accountSession: AccountSession
  entitlementCache: EntitlementCache
  queryClient: QueryClient
  storage: KeyValueStorage
}

export async function loadSessionEndQueue(
  { accountSession, entitlementCache, queryClient, storage }: SessionEndQueueDependencies,
  onRefund: (sessionId: string) => void
): Promise<SessionEndQueue> {
  const store = await loadPersistedStore(storage, 'session-end-queue', queueSchema)

  async function sendEnd({ sessionId, ...report }: SessionEnd): Promise<void> {
    try {
      const { isRefunded } = await accountSession.sendRequest({
        method: 'POST',
        path: `/coach/sessions/${sessionId}/end`,
        json: report,
        responseSchema: endSessionResponseSchema,
      })
      if (isRefunded) onRefund(sessionId)
    } catch (error) {
      // A 404 is final: the start of this session never reached the server.
      if (isTransientError(error)) throw error
    }
  }

  async function attemptDelivery(sessionEnd: SessionEnd): Promise<void> {
    if (!store.getState().sessionEnds.includes(sessionEnd)) return
    await sendEnd(sessionEnd)
    store.setState(({ sessionEnds }) => ({
      sessionEnds: sessionEnds.filter((otherEnd) => otherEnd !== sessionEnd),
    }))
    // The entitlement in a delayed reply can predate the start of the next session.
    void entitlementCache.refreshEntitlement()
  }

  function deliverEnd(sessionEnd: SessionEnd): void {
    void retryUntilResolved(queryClient, () => attemptDelivery(sessionEnd))
  }

  store.getState().sessionEnds.forEach(deliverEnd)

  return {
    enqueueEnd(sessionEnd) {
      store.setState(({ sessionEnds }) => ({ sessionEnds: [...sessionEnds, sessionEnd] }))
      deliverEnd(sessionEnd)
    },
    async flushEnds() {
      await Promise.allSettled(store.getState().sessionEnds.map(attemptDelivery))
    },
    isEmpty: () => store.getState().sessionEnds.length === 0,
  }
}
