import { randomUUID } from 'node:crypto'
import express, { Router, type Request, type Response } from 'express'
import { z } from 'zod'
import {
  CAMERA_STATE_QUERY_PARAMETER,
  endSessionRequestSchema,
  startSessionRequestSchema,
  type FrameResponse,
} from '@smidge/core/api/coaching'
import { cameraStateSchema, DEFAULT_CAMERA_STATE } from '@smidge/core/camera/camera-state'
import { MAX_FRAME_BYTES } from '@smidge/core/coaching/limits'
import { AnalyzerOverloadedError, InvalidFrameError } from '../analysis/frame-analyzer'
import type { FrameAnalyzer } from '../analysis/frame-analyzer'
import { authenticateRequest } from '../auth/authentication'
import { loadActiveSession, recordAnalysisFailure, recordTip } from '../coaching/frames'
import { createSessionNotFoundError, endSession, startSession } from '../coaching/sessions'
import { ApiError } from '../http/api-error'
import { jsonTextSchema, parseInput } from '../http/input-schemas'
import { createBodyReader, readJsonBody } from '../http/request-input'
import type { Dependencies } from '../services/dependencies'

const readFrameBytes = createBodyReader(express.raw, MAX_FRAME_BYTES)
const frameQuerySchema = z.object({
  [CAMERA_STATE_QUERY_PARAMETER]: jsonTextSchema
    .pipe(cameraStateSchema)
    .default(DEFAULT_CAMERA_STATE),
})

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
      // Stopping a session aborts its request, which is not a failure.
      if (response.destroyed) return
      await recordAnalysisFailure(database, session)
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

async function analyzeRequestFrame(
  frameAnalyzer: FrameAnalyzer,
  request: Request,
  response: Response
): Promise<FrameResponse> {
  const controller = new AbortController()
  response.once('close', () => controller.abort())
  const cameraState = parseInput(frameQuerySchema, request.query)[CAMERA_STATE_QUERY_PARAMETER]
  const jpegBytes = await readFrameBytes(request, response)
  if (!Buffer.isBuffer(jpegBytes) || jpegBytes.length === 0 || request.is('multipart')) {
    throw new ApiError('frame_not_jpeg', 'Expected the raw bytes of a JPEG as the request body')
  }
  return frameAnalyzer
    .analyzeFrame({ jpegBytes, cameraState }, controller.signal)
    .catch(throwAnalysisError)
}

function throwAnalysisError(error: unknown): never {
  if (error instanceof InvalidFrameError) throw new ApiError(error.code, error.message)
  if (!(error instanceof AnalyzerOverloadedError)) throw error
  throw new ApiError('analyzer_overloaded', 'The frame analysis queue is full', {
    retryAfterSeconds: 1,
  })
}
