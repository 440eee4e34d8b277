import { randomUUID } from 'node:crypto'
import express, { Router, type Request, type Response } from 'express'
import { z } from 'zod'
import {
  CAMERA_STATE_QUERY_PARAMETER,
  endSessionRequestSchema,
  startSessionRequestSchema,
} from '@smidge/core/api/coaching'
import { cameraStateSchema, DEFAULT_CAMERA_STATE } from '@smidge/core/camera/camera-state'
import { MAX_FRAME_BYTES } from '@smidge/core/coaching/limits'
import type { FrameAnalysisRequest } from '../analysis/frame-analyzer'
import { authenticateRequest } from '../auth/authenticate-request'
import type { Dependencies } from '../dependencies'
import { ApiError } from '../http/api-error'
import { exceedsContentLength, parseInput, readBody, readJsonBody } from '../http/request-input'
import { jsonTextSchema } from '../text-schemas'
import { analyzeSessionFrame, loadActiveSession, recordTip } from './frames'
import { createSessionNotFoundError } from './session-errors'
import { endSession, startSession } from './sessions'

const jpegParser = express.raw({ type: 'image/jpeg', limit: MAX_FRAME_BYTES })
const frameQuerySchema = z.object({
  [CAMERA_STATE_QUERY_PARAMETER]: jsonTextSchema
    .pipe(cameraStateSchema)
    .default(DEFAULT_CAMERA_STATE),
})

export function createCoachingRouter(dependencies: Dependencies): Router {
  const { database, rateLimiter } = dependencies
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
    await rateLimiter.consumePoint('framesPerAccount', userId)
    const analysisRequest = await readFrameRequest(request, response)
    const frameResponse = await analyzeSessionFrame(dependencies, session, analysisRequest)
    // The app aborted the request, so this tip cannot reach it and must not prevent a refund.
    if (response.destroyed) return
    await recordTip(database, session.id, frameResponse)
    response.json(frameResponse)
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

async function readFrameRequest(
  request: Request,
  response: Response
): Promise<FrameAnalysisRequest> {
  const cameraState = parseInput(frameQuerySchema, request.query)[CAMERA_STATE_QUERY_PARAMETER]
  if (exceedsContentLength(request, MAX_FRAME_BYTES)) {
    throw new ApiError('request_too_large', `The frame exceeds ${MAX_FRAME_BYTES} bytes`)
  }
  const jpegBytes = await readBody(jpegParser, request, response)
  if (!Buffer.isBuffer(jpegBytes) || jpegBytes.length === 0) {
    throw new ApiError('frame_not_jpeg', 'Expected a non-empty body with Content-Type image/jpeg')
  }
  return { jpegBytes, cameraState }
}
