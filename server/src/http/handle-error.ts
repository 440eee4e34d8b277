import type { NextFunction, Request, Response } from 'express'
import { z } from 'zod'
import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '@smidge/core/api/errors'
import { ApiError, createBodySizeError } from './api-error'

/** The errors that Express's router and body parsers raise for a malformed request. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  message: z.string(),
  limit: z.number().optional(),
})

export function handleError(
  error: unknown,
  request: Request,
  response: Response,
  _next: NextFunction
): void {
  const { code, message, cause, retryAfterSeconds } = convertToApiError(error)
  if (cause !== undefined) request.log.error({ err: cause }, message)
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds))
  if (code === 'token_invalid') response.set('WWW-Authenticate', 'Bearer')
  response.locals.errorCode = code
  response
    .status(HTTP_STATUS_BY_ERROR_CODE[code])
    .json({ error: { code, message } } satisfies ErrorResponse)
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  const clientError = clientErrorSchema.safeParse(error).data
  if (!clientError) return new ApiError('internal_error', 'Internal server error', { cause: error })
  return clientError.status === 413
    ? createBodySizeError(clientError.limit)
    : new ApiError('request_invalid', `Malformed request: ${clientError.message}`)
}
