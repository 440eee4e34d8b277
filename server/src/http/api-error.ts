import type { ErrorCode } from '@smidge/core/api/errors'

interface ApiErrorOptions extends ErrorOptions {
  retryAfterSeconds?: number
}

/** An error whose code and message are sent to the client. Its `cause` is only logged. */
export class ApiError extends Error {
  readonly retryAfterSeconds?: number

  constructor(
    readonly code: ErrorCode,
    message: string,
    options: ApiErrorOptions = {}
  ) {
    super(message, options)
    this.retryAfterSeconds = options.retryAfterSeconds
  }
}

export function createBodySizeError(maxBytes: number | undefined): ApiError {
  return new ApiError('request_too_large', `Request body exceeds ${maxBytes} bytes`)
}
