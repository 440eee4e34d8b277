import type { NextFunction, Request, Response } from 'express'
import { z } from 'zod'
import { HTTP_STATUS_BY_ERROR_CODE } from '@smidge/core/api/errors'
import type { ErrorCode, ErrorReason, ErrorResponse } from '@smidge/core/api/errors'

interface ApiErrorOptions extends ErrorOptions {
  reason?: ErrorReason
  retryAfterSeconds?: number
}

/** An error whose code, reason and message are sent to the client. Its `cause` is only logged. */
export class ApiError extends Error {
  readonly reason?: ErrorReason
  readonly retryAfterSeconds?: number

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ApiErrorOptions = {}
  ) {
    super(message, options)
    this.reason = options.reason
    this.retryAfterSeconds = options.retryAfterSeconds
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code
}

export function createBodySizeError(maxBytes: number | undefined): ApiError {
  return new ApiError('request_too_large', `Request body exceeds ${maxBytes} bytes`)
}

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
  const { code, message, reason, cause, retryAfterSeconds } = convertToApiError(error)
  if (cause !== undefined) request.log.error({ err: cause }, message)
  // The user may have paid, so support staff need the explanation.
  else if (code === 'receipt_invalid') request.log.warn(message)
  if (retryAfterSeconds !== undefined) response.set('Retry-After', String(retryAfterSeconds))
  if (code === 'token_invalid') response.set('WWW-Authenticate', 'Bearer')
  response.locals.errorCode = code
  response
    .status(HTTP_STATUS_BY_ERROR_CODE[code])
    .json({ error: { code, message, reason } } satisfies ErrorResponse)
}

function convertToApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  const clientError = clientErrorSchema.safeParse(error).data
  if (!clientError) return new ApiError('internal_error', 'Internal server error', { cause: error })
  return clientError.status === 413
    ? createBodySizeError(clientError.limit)
    : new ApiError('request_invalid', `Malformed request: ${clientError.message}`)
}
