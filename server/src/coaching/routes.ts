import { randomUUID } from 'node:crypto'
import { Router } from 'express'
import { z } from 'zod'
import { endSessionRequestSchema, startSessionRequestSchema } from '@smidge/core/api/coaching'
import { authenticateRequest } from '../auth/authenticate-request'
import type { Dependencies } from '../dependencies'
import { readJsonBody } from '../http/request-input'
import { analyzeRequestFrame } from './frame-request'
import { loadActiveSession, recordAnalysisFailure, recordTip } from './frames'
import { createSessionNotFoundError } from './session-errors'
import { endSession, startSession } from './sessions'

export function createCoachingRouter(dependencies: Dependencies): Router {
  const { database, rateLimiter, frameAnalyzer } = dependencies
  const router = Router()

  router.post('/coach/sessions', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    await rateLimiter.consumePoint('sessionStartsPerAccount', principal.userId)
    const { id = randomUUID() } = await readJsonBody(startSessionRequestSchema, request, response)
    response.json(await startSession(database, principal, parseSessionId(id)))
  })

  router.post('/coach/sessions/:id/frame', async (request, response) => {
    const { userId } = await authenticateRequest(dependencies, request)
    const session = await loadActiveSession(database, userId, parseSessionId(request.params.id))
    try {
      await rateLimiter.consumePoint('framesPerAccount', userId)
      const frameResponse = await analyzeRequestFrame(frameAnalyzer, request, response)
      // The app aborted the request, so this tip cannot reach it and must not prevent a refund.
      if (response.destroyed) return
      await recordTip(database, session.id, frameResponse)
      response.json(frameResponse)
    } catch (error) {
      // Stopping a session aborts its upload, which is not a failure.
      if (!response.destroyed) await recordAnalysisFailure(database, session)
      throw error
    }
  })

  router.post('/coach/sessions/:id/end', async (request, response) => {
    const principal = await authenticateRequest(dependencies, request)
    const report = await readJsonBody(endSessionRequestSchema, request, response)
    response.json(await endSession(database, principal, parseSessionId(request.params.id), report))
  })

  return router
}

/** Returns the lowercase form, in which PostgreSQL returns UUIDs. */
function parseSessionId(value: string): string {
  if (!z.regexes.guid.test(value)) throw createSessionNotFoundError(value)
  return value.toLowerCase()
}
