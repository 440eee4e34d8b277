import express, { type Request, type Response } from 'express'
import { z } from 'zod'
import { CAMERA_STATE_QUERY_PARAMETER, type FrameResponse } from '@smidge/core/api/coaching'
import { cameraStateSchema, DEFAULT_CAMERA_STATE } from '@smidge/core/camera/camera-state'
import { MAX_FRAME_BYTES } from '@smidge/core/coaching/limits'
import { AnalyzerOverloadedError, InvalidFrameError } from '../analysis/frame-analyzer'
import type { FrameAnalyzer } from '../analysis/frame-analyzer'
import { ApiError } from '../http/api-error'
import { createBodyReader, parseInput } from '../http/request-input'
import { jsonTextSchema } from '../text-schemas'

const readFrameBytes = createBodyReader(express.raw, MAX_FRAME_BYTES)
const frameQuerySchema = z.object({
  [CAMERA_STATE_QUERY_PARAMETER]: jsonTextSchema
    .pipe(cameraStateSchema)
    .default(DEFAULT_CAMERA_STATE),
})

export async function analyzeRequestFrame(
  frameAnalyzer: FrameAnalyzer,
  request: Request,
  response: Response
): Promise<FrameResponse> {
  const cameraState = parseInput(frameQuerySchema, request.query)[CAMERA_STATE_QUERY_PARAMETER]
  const jpegBytes = await readFrameBytes(request, response)
  if (!Buffer.isBuffer(jpegBytes) || jpegBytes.length === 0 || request.is('multipart')) {
    throw new ApiError('frame_not_jpeg', 'Expected the raw bytes of a JPEG as the request body')
  }
  return frameAnalyzer.analyzeFrame({ jpegBytes, cameraState }).catch(throwAnalysisError)
}

function throwAnalysisError(error: unknown): never {
  if (error instanceof InvalidFrameError) throw new ApiError(error.code, error.message)
  if (!(error instanceof AnalyzerOverloadedError)) throw error
  throw new ApiError('analyzer_overloaded', 'The frame analysis queue is full', {
    retryAfterSeconds: 1,
  })
}
